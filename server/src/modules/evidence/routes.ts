import { createRoute } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgRecordParamsSchema,
} from "../../http/router";
import { evidenceSchema, evidenceWriteSchema } from "../../schemas/evidence";
import { applySingleWrite, idempotencyHeadersSchema } from "../sync/singleWrite";

export const evidenceRoutes = createRouter();

evidenceRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "put",
    path: "/orgs/{org}/evidence/{id}",
    summary: "Add, mark up or delete a photo or video",
    request: {
      params: orgRecordParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(evidenceWriteSchema),
    },
    responses: {
      200: describeJsonResponse(evidenceSchema, "The stored record."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const body = c.req.valid("json");
    return c.json(await applySingleWrite(c, org, { entity: "evidence", id, body }), 200);
  },
);
