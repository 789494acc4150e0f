import type { Context } from "hono";

import type { OrganizationAccess } from "../database/organizationTransaction";
import type { AppEnvironment } from "./environment";

/** Returns what a route asks its transaction to check about the signed-in caller. */
export function getAccess(
  c: Context<AppEnvironment>,
  orgId: string,
  minimumRole?: OrganizationAccess["minimumRole"],
): OrganizationAccess {
  const { uid, sessionId } = c.var.auth;
  return { orgId, uid, sessionId, minimumRole };
}
