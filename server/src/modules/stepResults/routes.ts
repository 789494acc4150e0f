import { createRoute } from "@hono/zod-openapi";

import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { checklistItemIdSchema, idSchema } from "../../schemas/primitives";
import { stepResultSchema, stepResultWriteSchema } from "../../schemas/stepResult";
import { applySingleWrite, idempotencyHeadersSchema } from "../sync/singleWrite";

export const stepResultRoutes = createRouter();

stepResultRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "put",
    path: "/orgs/{org}/step-results/{woId}/{stepId}",
    summary: "Save the values of a step",
    request: {
      params: orgParamsSchema.extend({ woId: idSchema, stepId: checklistItemIdSchema }),
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(stepResultWriteSchema),
    },
    responses: {
      200: describeJsonResponse(stepResultSchema, "The stored record."),
      ...describeErrors(400, 401, 403, 409, 413, 422),
    },
  }),
  async (c) => {
    const { org, woId, stepId } = c.req.valid("param");
    const body = c.req.valid("json");
    return c.json(
      await applySingleWrite(c, org, { entity: "stepResult", woId, stepId, body }),
      200,
    );
  },
);
