import { createRoute } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgRecordParamsSchema,
} from "../../http/router";
import { assetSchema, assetWriteSchema } from "../../schemas/asset";
import { applySingleWrite, idempotencyHeadersSchema } from "../sync/singleWrite";

export const assetRoutes = createRouter();

assetRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "put",
    path: "/orgs/{org}/assets/{id}",
    summary: "Register or edit an asset (manager)",
    request: {
      params: orgRecordParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(assetWriteSchema),
    },
    responses: {
      200: describeJsonResponse(assetSchema, "The stored record."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const body = c.req.valid("json");
    return c.json(await applySingleWrite(c, org, { entity: "asset", id, body }), 200);
  },
);
