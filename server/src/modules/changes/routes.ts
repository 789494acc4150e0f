import { createRoute, z } from "@hono/zod-openapi";

import { runOrganizationRead } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { changesPageSchema } from "../../schemas/changes";
import { readChanges } from "./readChanges";
import { serializePage } from "./records";

export const changeRoutes = createRouter();

changeRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/changes",
    summary: "Get one page of what changed since a cursor",
    description:
      "Without `since`, the pages hold everything: first reference data and the caller's active " +
      "orders, then all assets, then summaries of completed orders. Repeat while `hasMore`.",
    request: { params: orgParamsSchema, query: z.object({ since: z.string().optional() }) },
    responses: {
      200: describeJsonResponse(changesPageSchema, "One page."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const page = await runOrganizationRead(
      c.var.dependencies,
      getAccess(c, c.req.valid("param").org),
      (transaction) => readChanges(transaction, c.req.valid("query").since),
    );
    // The route's types accept only `c.json`, which would serialize the text again.
    return c.body(serializePage(page), 200, { "Content-Type": "application/json" }) as never;
  },
);
