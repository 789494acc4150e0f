import { isLatestWrite } from "@domain/timestamps";

import { getReplacedFields, hasFields } from "../sync/fieldChanges";
import {
  recordAuditEvent,
  type AuditSubject,
  type WorkOrderState,
  type WriteBatch,
} from "../sync/writeBatch";
import type { WorkOrderRow } from "./workOrderRecord";
import { storeWorkOrder } from "./workOrderState";

export function getAuditSubject(workOrderId: string, deviceTime: string): AuditSubject {
  return { woId: workOrderId, entity: "workOrder", entityId: workOrderId, deviceTime };
}

/** Stores and audits `changes`. `internalChanges` are stored without an audit entry. */
export function changeWorkOrder(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  deviceTime: string,
  changes: Partial<WorkOrderRow>,
  internalChanges: Partial<WorkOrderRow> = {},
): void {
  const { row } = workOrder;
  if (hasFields(changes)) {
    const oldValues = getReplacedFields(row, changes);
    recordAuditEvent(batch, getAuditSubject(row.id, deviceTime), "applied", changes, oldValues);
  }
  const updatedAt = isLatestWrite(deviceTime, row.updatedAt) ? deviceTime : row.updatedAt;
  storeWorkOrder(batch, workOrder, { ...changes, ...internalChanges, updatedAt });
}

/**
 * Marks the order as gained or lost for the change feed, and tells those who gained it. `previous`
 * is absent for a new order.
 */
export function publishAssignment(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  previous?: WorkOrderRow,
): void {
  const { orgId, actor, takeRevision, notify } = batch.transaction;
  const { id, assigneeUid, groupId } = workOrder.row;
  const hasNewAssignee = assigneeUid !== previous?.assigneeUid;
  const hasNewGroup = groupId !== previous?.groupId;
  if (!hasNewAssignee && !hasNewGroup) return;

  storeWorkOrder(batch, workOrder, { assignmentRevision: takeRevision() });
  notify({
    type: "assigned",
    orgId,
    workOrderId: id,
    assigneeUid: hasNewAssignee ? assigneeUid : null,
    groupId: hasNewGroup || assigneeUid === null ? groupId : null,
    actorUid: actor.uid,
  });
}
