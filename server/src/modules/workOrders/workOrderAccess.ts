import { eq } from "drizzle-orm";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { canManage } from "@domain/permissions";
import { canViewWorkOrder } from "@domain/visibility";

import type {
  OrganizationActor,
  OrganizationTransaction,
} from "../../database/organizationTransaction";
import { workOrders } from "../../database/schema/workOrders";
import { ApiError, createForbiddenError } from "../../errors";
import {
  recordAuditEvent,
  type AuditSubject,
  type WorkOrderState,
  type WriteBatch,
} from "../sync/writeBatch";
import type { WorkOrderRow } from "./workOrderRecord";

export async function requireVisibleWorkOrder(
  { db, actor }: OrganizationTransaction,
  id: string,
): Promise<WorkOrderRow> {
  const [row] = await db.select().from(workOrders).where(eq(workOrders.id, id));
  if (!row || !canViewWorkOrder(actor, row)) throw createForbiddenError();
  return row;
}

/** Past assignments count, so that work done offline survives a reassignment or a group change. */
function canWrite(actor: OrganizationActor, row: WorkOrderRow): boolean {
  if (canManage(actor.role) || row.pastAssigneeUids.includes(actor.uid)) return true;
  // Leaving a group adds the member to `pastAssigneeUids` of its active orders only.
  const groupIds =
    row.status === "completed" ? [...actor.groupIds, ...actor.formerGroupIds] : actor.groupIds;
  return row.pastGroupIds.some((groupId) => groupIds.includes(groupId));
}

export function requireWritableWorkOrder(batch: WriteBatch, id: string): WorkOrderState {
  const workOrder = batch.workOrdersById.get(id);
  if (!workOrder || !canWrite(batch.transaction.actor, workOrder.row)) throw createForbiddenError();
  return workOrder;
}

/** Keeps `values` in the audit log and throws 409 when the order is completed. */
export function refuseIfClosed(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  subject: AuditSubject,
  values: Record<string, unknown>,
): void {
  if (workOrder.row.status !== "completed") return;
  recordAuditEvent(batch, subject, "refused", values);
  throw new ApiError(409, SYNC_ERROR_CODES.orderClosed, "Order closed elsewhere");
}
