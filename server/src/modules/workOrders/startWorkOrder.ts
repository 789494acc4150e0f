import type { Actor } from "@domain/permissions";
import { isLatestWrite } from "@domain/timestamps";

import type { WorkOrderState, WriteBatch } from "../sync/writeBatch";
import { changeWorkOrder } from "./workOrderChanges";
import type { WorkOrderRow } from "./workOrderRecord";

function canClaim(actor: Actor, row: WorkOrderRow, editedAt: string): boolean {
  if (row.assigneeUid !== null || row.groupId === null) return false;
  if (!actor.groupIds.includes(row.groupId)) return false;
  // A manager can hand a started order back to its group. Only work done after that claims it.
  return row.status === "open" || isLatestWrite(editedAt, row.fieldUpdatedAt.assigneeUid);
}

/** Starts an open order, and assigns a group order with no assignee to the member who edits it. */
export function startOnEdit(batch: WriteBatch, workOrder: WorkOrderState, editedAt: string): void {
  const { actor } = batch.transaction;
  const { row } = workOrder;
  const isOpen = row.status === "open";
  const isClaim = canClaim(actor, row, editedAt);
  if (!isOpen && !isClaim) return;

  changeWorkOrder(
    batch,
    workOrder,
    editedAt,
    { ...(isOpen && { status: "in_progress" }), ...(isClaim && { assigneeUid: actor.uid }) },
    { startedAt: row.startedAt ?? editedAt, isClaimed: isClaim || row.isClaimed },
  );
}

/** Applies an explicit start. The earliest start time stays, whichever write arrives first. */
export function startWorkOrder(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  startedAt: string,
): void {
  startOnEdit(batch, workOrder, startedAt);
  if (!isLatestWrite(startedAt, workOrder.row.startedAt ?? undefined)) {
    changeWorkOrder(batch, workOrder, startedAt, {}, { startedAt });
  }
}
