import type { Context } from "hono";

import type { OrganizationAccess } from "../../database/organizationTransaction";
import type { AppEnvironment } from "../../http/environment";

/** The access that an admin-only route asks its transaction to check. */
export function getAdminAccess(c: Context<AppEnvironment>, orgId: string): OrganizationAccess {
  return { orgId, uid: c.var.auth.uid, minimumRole: "admin" };
}
