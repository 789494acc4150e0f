import { createRoute, z } from "@hono/zod-openapi";

import { createRouter, describeErrors, describeJsonResponse } from "../../http/router";

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: "get",
    path: "/health",
    summary: "Check that the server and its database answer",
    responses: {
      200: describeJsonResponse(z.object({ status: z.literal("ok") }), "The database answered."),
      ...describeErrors(503),
    },
  }),
  async (c) => {
    await c.var.dependencies.pool.query("select 1");
    return c.json({ status: "ok" as const }, 200);
  },
);
