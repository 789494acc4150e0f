import { getAssetTitle } from "@/domain/asset";
import { getNextUpdatedAt } from "@/domain/timestamps";
import type { WorkOrderWrite } from "@/services/api/types";
import { findQueueItem } from "@/services/database/queueItems";
import { commitEdit, type LocalEdit } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";

import { getInspection, type Inspection } from "./inspection";
import { rebuildWorkOrders } from "./rebuildWorkOrders";

export const ORDER_CLOSED_MESSAGE = "This work order is closed and can no longer be changed.";

export interface WorkOrderEdit extends LocalEdit {
  /** The work order as it was before the edit. */
  inspection: Inspection;
}

export type WorkOrderChanges = Omit<WorkOrderWrite, "updatedAt">;

/**
 * Commits an edit to one work order. An order that was just closed on another phone still accepts
 * it: the server then keeps the value or the photo in its audit log, and nothing is lost.
 */
export function editWorkOrder<Result>(
  context: OrganizationContext,
  woId: string,
  callback: (edit: WorkOrderEdit) => Promise<Result>,
): Promise<Result> {
  return commitEdit(context, async (edit) => {
    const inspection = await getInspection(edit.transaction, context.orgId, woId);
    if (inspection.isClosePending) throw new UserError(ORDER_CLOSED_MESSAGE);

    const result = await callback({ ...edit, inspection });
    await rebuildWorkOrders(edit.transaction, context.uid, [woId]);
    return result;
  });
}

/** Merges changed fields into the order's pending update. */
export async function enqueueWorkOrderChanges(
  edit: WorkOrderEdit,
  changes: WorkOrderChanges,
): Promise<void> {
  const { workOrder, asset } = edit.inspection;
  const pending = await findQueueItem(edit.transaction, "workOrder", workOrder.id, "update");
  await edit.enqueue({
    entity: "workOrder",
    action: "update",
    orgId: workOrder.orgId,
    entityId: workOrder.id,
    woId: workOrder.id,
    subject: getAssetTitle(asset),
    prerequisites: [workOrder.id],
    payload: {
      ...pending?.payload,
      ...changes,
      updatedAt: getNextUpdatedAt(edit.nowMs, workOrder.updatedAt),
    },
  });
}

export async function startIfOpen(edit: WorkOrderEdit): Promise<void> {
  if (edit.inspection.workOrder.status !== "open") return;
  const startedAt = new Date(edit.nowMs).toISOString();
  await enqueueWorkOrderChanges(edit, { status: "in_progress", startedAt });
}
