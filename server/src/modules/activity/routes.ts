import { createRoute, z } from "@hono/zod-openapi";

import { runOrganizationRead } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonResponse,
  orgRecordParamsSchema,
} from "../../http/router";
import { auditEventSchema } from "../../schemas/auditEvent";
import { listActivity } from "./listActivity";

export const activityRoutes = createRouter();

activityRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/work-orders/{id}/activity",
    summary: "List who did what on a work order",
    request: { params: orgRecordParamsSchema },
    responses: {
      200: describeJsonResponse(z.object({ events: z.array(auditEventSchema) }), "Oldest first."),
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { org, id } = c.req.valid("param");
    const events = await runOrganizationRead(c.var.dependencies, getAccess(c, org), (transaction) =>
      listActivity(transaction, id),
    );
    return c.json({ events }, 200);
  },
);
