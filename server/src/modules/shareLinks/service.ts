import { randomBytes } from "node:crypto";

import { eq } from "drizzle-orm";

import { canCreateShareToken, canReadShareToken } from "@domain/permissions";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import { auditEvents } from "../../database/schema/audit";
import { workOrders } from "../../database/schema/workOrders";
import { ApiError, createForbiddenError } from "../../errors";

const SHARE_TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, because messaging apps drop a trailing `-` or `_` when they detect a link. */
function generateShareToken(): string {
  return randomBytes(SHARE_TOKEN_BYTE_COUNT).toString("hex");
}

async function getWorkOrder(
  { db }: OrganizationWriteTransaction,
  workOrderId: string,
): Promise<typeof workOrders.$inferSelect> {
  const [workOrder] = await db.select().from(workOrders).where(eq(workOrders.id, workOrderId));
  if (!workOrder) throw createForbiddenError();
  return workOrder;
}

/** A null `shareToken` revokes the link. The audit log never holds the token. */
async function saveShareToken(
  { db, orgId, actor, now, takeRevision }: OrganizationWriteTransaction,
  workOrderId: string,
  shareToken: string | null,
): Promise<void> {
  const shared = shareToken !== null;
  await db
    .update(workOrders)
    .set({ shareToken, shareRevoked: !shared, revision: takeRevision() })
    .where(eq(workOrders.id, workOrderId));
  await db.insert(auditEvents).values({
    orgId,
    woId: workOrderId,
    entity: "shareLink",
    entityId: workOrderId,
    outcome: "applied",
    actorUid: actor.uid,
    deviceTime: now.toISOString(),
    serverTime: now.toISOString(),
    oldValues: { shared: !shared },
    newValues: { shared },
  });
}

/** Returns the work order's live token, and creates one when it has none. */
export async function ensureShareToken(
  transaction: OrganizationWriteTransaction,
  workOrderId: string,
): Promise<string> {
  const workOrder = await getWorkOrder(transaction, workOrderId);
  if (!canReadShareToken(transaction.actor, workOrder)) throw createForbiddenError();
  if (workOrder.shareToken !== null) return workOrder.shareToken;

  if (!canCreateShareToken(transaction.actor, workOrder)) {
    throw createForbiddenError("This link was revoked. Only a manager can create a new one.");
  }
  if (workOrder.status !== "completed") {
    throw new ApiError(409, "order_not_closed", "Close the work order before sharing its report.");
  }
  const shareToken = generateShareToken();
  await saveShareToken(transaction, workOrderId, shareToken);
  return shareToken;
}

/** Does nothing when the work order has no live token. */
export async function revokeShareToken(
  transaction: OrganizationWriteTransaction,
  workOrderId: string,
): Promise<void> {
  const { shareToken } = await getWorkOrder(transaction, workOrderId);
  if (shareToken !== null) await saveShareToken(transaction, workOrderId, null);
}
