import { createRoute } from "@hono/zod-openapi";

import { runOrganizationWrite } from "../../database/organizationTransaction";
import { createValidationError } from "../../errors";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { batchRequestSchema, batchResponseSchema, batchWriteSchema } from "../../schemas/batch";
import { applyWrites, toRefusal } from "./applyWrites";
import { replaceWithReceipts } from "./receipts";

export const batchRoutes = createRouter();

batchRoutes.openAPIRegistry.register("BatchWrite", batchWriteSchema);

batchRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/batch",
    summary: "Apply many writes in order, with one result for each",
    request: { params: orgParamsSchema, body: describeJsonBody(batchRequestSchema) },
    responses: {
      200: describeJsonResponse(batchResponseSchema, "The results, in the order of the writes."),
      ...describeErrors(400, 401, 403, 413, 422),
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { writes, preferReceipts } = c.req.valid("json");
    const parsedWrites = writes.map((write) => batchWriteSchema.safeParse(write));
    const validWrites = parsedWrites.flatMap(({ data }) => data ?? []);

    const fullResults = await runOrganizationWrite(
      dependencies,
      getAccess(c, c.req.valid("param").org),
      (transaction) => applyWrites(transaction, validWrites),
    );

    const results = preferReceipts ? replaceWithReceipts(fullResults, validWrites) : fullResults;
    parsedWrites.forEach(({ error }, index) => {
      if (error) results.splice(index, 0, toRefusal(createValidationError(error)));
    });
    return c.json({ results, serverTime: dependencies.clock().toISOString() }, 200);
  },
);
