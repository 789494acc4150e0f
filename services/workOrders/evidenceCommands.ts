import { getNextUpdatedAt } from "@/domain/timestamps";
import type { Evidence } from "@/services/api/types";
import { clearLocalRecords, EVIDENCE, saveLocalRecords } from "@/services/database/editableRecords";
import {
  deleteQueueItems,
  deleteUnusedUploads,
  findQueueItem,
} from "@/services/database/queueItems";
import type { Coordinates } from "@/services/device/locationProvider";
import { freeStorage } from "@/services/media/storage";
import type { OrganizationContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import { getStep } from "./inspection";
import { editWorkOrder, type WorkOrderEdit } from "./workOrderEdit";

type EvidenceKey = Pick<Evidence, "id" | "woId">;
type EvidenceChanges = Partial<Pick<Evidence, "marks" | "lat" | "lng" | "deletedAt">>;

export function getEvidenceMediaPaths(evidence: {
  remotePath: string;
  posterPath?: string | null;
}): string[] {
  return getDistinctValues([evidence.remotePath, evidence.posterPath]);
}

export async function saveEvidence(edit: WorkOrderEdit, evidence: Evidence): Promise<void> {
  const { id, assetId, sha256, capturedBy, revision, ...payload } = evidence;
  await saveLocalRecords(edit.transaction, EVIDENCE, [evidence]);
  await edit.enqueue({
    entity: "evidence",
    action: "update",
    orgId: edit.inspection.workOrder.orgId,
    entityId: id,
    woId: evidence.woId,
    subject: getStep(edit.inspection, evidence.stepId).title,
    prerequisites: [evidence.woId, ...getEvidenceMediaPaths(evidence)],
    payload,
  });
}

function saveChanges(
  edit: WorkOrderEdit,
  evidence: Evidence,
  changes: EvidenceChanges,
): Promise<void> {
  const updatedAt = getNextUpdatedAt(edit.nowMs, evidence.updatedAt);
  return saveEvidence(edit, { ...evidence, ...changes, updatedAt });
}

/** Changes the marks. Does nothing when the evidence has been deleted. */
export function updateEvidence(
  context: OrganizationContext,
  { id, woId }: EvidenceKey,
  changes: Pick<Evidence, "marks">,
): Promise<void> {
  return editWorkOrder(context, woId, async (edit) => {
    const evidence = edit.inspection.evidence.find((item) => item.id === id);
    if (evidence) await saveChanges(edit, evidence, changes);
  });
}

/** Does nothing once the order has closed, when the change could only be refused. */
export function addEvidencePosition(
  context: OrganizationContext,
  { id, woId }: EvidenceKey,
  position: Coordinates,
): Promise<void> {
  return editWorkOrder(context, woId, async (edit) => {
    const { workOrder, evidence } = edit.inspection;
    const item = evidence.find((candidate) => candidate.id === id);
    if (item && workOrder.status !== "completed") await saveChanges(edit, item, position);
  });
}

/** Cancels evidence that the server cannot have, and marks any other as deleted. */
export async function removeEvidence(edit: WorkOrderEdit, id: string): Promise<Evidence | null> {
  const evidence = edit.inspection.evidence.find((item) => item.id === id);
  if (!evidence) return null;

  const item = await findQueueItem(edit.transaction, "evidence", id);
  if (item && !item.wasSent && evidence.revision === 0) {
    await deleteQueueItems(edit.transaction, [item.id]);
    await deleteUnusedUploads(edit.transaction);
    await clearLocalRecords(edit.transaction, EVIDENCE, [id]);
  } else {
    await saveChanges(edit, evidence, { deletedAt: new Date(edit.nowMs).toISOString() });
  }
  return evidence;
}

export async function deleteEvidence(
  context: OrganizationContext,
  { id, woId }: EvidenceKey,
): Promise<void> {
  const evidence = await editWorkOrder(context, woId, (edit) => removeEvidence(edit, id));
  if (evidence) await freeStorage(context, getEvidenceMediaPaths(evidence));
}
