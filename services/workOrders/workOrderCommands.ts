import { getAssetTitle } from "@/domain/asset";
import { LIMITS } from "@/domain/limits";
import { toStorableText } from "@/domain/text";
import type { WorkOrderWrite } from "@/services/api/types";
import { ASSETS, findRecord } from "@/services/database/editableRecords";
import { commitEdit, type LocalEdit } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import type { WorkOrderCreation } from "./localWorkOrder";
import { rebuildWorkOrders } from "./rebuildWorkOrders";
import {
  editWorkOrder,
  enqueueWorkOrderChanges,
  startIfOpen,
  type WorkOrderChanges,
  type WorkOrderEdit,
} from "./workOrderEdit";

export type ManagerChanges = Pick<
  WorkOrderWrite,
  "assigneeUid" | "groupId" | "priority" | "deadline" | "description" | "flagged" | "recurrence"
>;

export type NewWorkOrder = ManagerChanges &
  Pick<
    WorkOrderCreation,
    "assetId" | "templateId" | "templateVersion" | "priority" | "deadline" | "followUpOfId"
  >;

export type Diagnosis = Pick<WorkOrderWrite, "rootCauseId" | "diagnosisNotes">;

/** Drops undefined fields, and makes each text one that the server accepts. */
function normalizeFields<Fields extends WorkOrderChanges>(fields: Fields): Fields {
  const entries = Object.entries(fields).flatMap(([name, value]) => {
    if (typeof value !== "string") return value === undefined ? [] : [[name, value]];
    if (value.length > LIMITS.textLength) {
      throw new UserError(`Use at most ${LIMITS.textLength} characters.`);
    }
    return [[name, toStorableText(value)]];
  });
  return Object.fromEntries(entries);
}

export async function enqueueWorkOrderCreation(
  edit: LocalEdit,
  { orgId, woId }: { orgId: string; woId: string },
  creation: WorkOrderCreation,
): Promise<void> {
  const asset = await findRecord(edit.transaction, ASSETS, creation.assetId);
  if (asset === null) throw new UserError("This asset is no longer on this phone.");

  await edit.enqueue({
    entity: "workOrder",
    action: "create",
    orgId,
    entityId: woId,
    woId,
    subject: getAssetTitle(asset),
    prerequisites: getDistinctValues([creation.assetId, creation.followUpOfId]),
    payload: creation,
  });
  await rebuildWorkOrders(edit.transaction, edit.uid, [woId]);
}

/** Returns the new order's ID. */
export async function createWorkOrder(
  context: OrganizationContext,
  fields: NewWorkOrder,
): Promise<string> {
  const woId = context.device.cryptography.createId();
  await commitEdit(context, (edit) =>
    enqueueWorkOrderCreation(
      edit,
      { orgId: context.orgId, woId },
      { ...normalizeFields(fields), updatedAt: new Date(edit.nowMs).toISOString() },
    ),
  );
  return woId;
}

/** Queues only the fields that differ, so it overwrites nothing that someone else changed. */
async function enqueueDifferences(edit: WorkOrderEdit, fields: WorkOrderChanges): Promise<boolean> {
  const current: Record<string, unknown> = edit.inspection.workOrder;
  const differences = Object.entries(normalizeFields(fields)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(current[name]),
  );
  if (differences.length > 0) await enqueueWorkOrderChanges(edit, Object.fromEntries(differences));
  return differences.length > 0;
}

export function updateWorkOrder(
  context: OrganizationContext,
  woId: string,
  changes: ManagerChanges,
): Promise<void> {
  return editWorkOrder(context, woId, async (edit) => {
    const { assigneeUid, groupId } = changes;
    const isAssignmentChanged = await enqueueDifferences(edit, { assigneeUid, groupId });
    // An assignment is sent whole: the server may have made a group's first starter the assignee.
    if (isAssignmentChanged) {
      await enqueueWorkOrderChanges(edit, normalizeFields({ assigneeUid, groupId }));
    }
    await enqueueDifferences(edit, changes);
  });
}

export function startWorkOrder(context: OrganizationContext, woId: string): Promise<void> {
  return editWorkOrder(context, woId, startIfOpen);
}

export function saveDiagnosis(
  context: OrganizationContext,
  woId: string,
  diagnosis: Diagnosis,
): Promise<void> {
  return editWorkOrder(context, woId, async (edit) => {
    if (await enqueueDifferences(edit, diagnosis)) await startIfOpen(edit);
  });
}
