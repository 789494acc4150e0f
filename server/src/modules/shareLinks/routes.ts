import { createRoute, z } from "@hono/zod-openapi";

import { runOrganizationWrite } from "../../database/organizationTransaction";
import { getWorkOrderOrgId } from "../../database/workOrderOrganization";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import { createRouter, describeErrors, describeJsonResponse } from "../../http/router";
import { shareLinkSchema } from "../../schemas/media";
import { idSchema } from "../../schemas/primitives";
import { ensureShareToken, revokeShareToken } from "./service";

const params = z.object({ id: idSchema });

export const shareLinkRoutes = createRouter();

shareLinkRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/work-orders/{id}/share",
    summary: "Get or create the customer's link to a completed order's report",
    request: { params },
    responses: {
      200: describeJsonResponse(shareLinkSchema, "The same link until it is revoked."),
      ...describeErrors(401, 403, 409, 422),
    },
  }),
  async (c) => {
    const { dependencies, auth } = c.var;
    const { id } = c.req.valid("param");
    const orgId = await getWorkOrderOrgId(dependencies, auth.uid, id);
    const token = await runOrganizationWrite(dependencies, getAccess(c, orgId), (transaction) =>
      ensureShareToken(transaction, id),
    );
    const url = `${dependencies.getPublicUrl(c.req.url)}/r/${token}`;
    return c.json({ token, url, detailsUrl: `${url}/details` }, 200);
  },
);

shareLinkRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "delete",
    path: "/work-orders/{id}/share",
    summary: "Revoke the customer's link",
    request: { params },
    responses: {
      204: { description: "The order has no live link." },
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { dependencies, auth } = c.var;
    const { id } = c.req.valid("param");
    const orgId = await getWorkOrderOrgId(dependencies, auth.uid, id);
    await runOrganizationWrite(dependencies, getAccess(c, orgId, "manager"), (transaction) =>
      revokeShareToken(transaction, id),
    );
    return c.body(null, 204);
  },
);
