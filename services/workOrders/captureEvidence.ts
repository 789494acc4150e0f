import type { MediaType } from "@/domain/checklist";
import { defineSetting } from "@/services/database/settings";
import type { Capture } from "@/services/device/camera";
import type { Coordinates } from "@/services/device/locationProvider";
import { enqueueUpload, storeFiles } from "@/services/media/mediaFiles";
import { prepareCapture, type PreparedCapture } from "@/services/media/prepareCapture";
import type { OrganizationContext, UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import { removeEvidence, saveEvidence, updateEvidence } from "./evidenceCommands";
import { getStep } from "./inspection";
import { editWorkOrder, startIfOpen } from "./workOrderEdit";

export interface CaptureTarget {
  woId: string;
  stepId: string;
  slotId: string;
  mediaType: MediaType;
  /** For a retake: the evidence to delete once the new one is saved. */
  replacedEvidenceId?: string;
}

/** Saved after each stage, so that a capture continues if the app dies during any of them. */
interface PendingCapture extends CaptureTarget {
  orgId: string;
  evidenceId: string;
  capture?: Capture;
  prepared?: PreparedCapture;
}

const pendingCapture = defineSetting<PendingCapture>("pendingCapture");

function savePendingCapture(context: UserContext, pending: PendingCapture): Promise<void> {
  return context.database.write((transaction) => pendingCapture.save(transaction, pending));
}

function commitEvidence(
  context: OrganizationContext,
  { evidenceId, woId, stepId, slotId, replacedEvidenceId }: PendingCapture,
  { file, poster, ...metadata }: PreparedCapture,
  position: Coordinates | null,
): Promise<void> {
  const files = getDistinctValues([file, poster]);
  return storeFiles(context, files, () =>
    editWorkOrder(context, woId, async (edit) => {
      const subject = getStep(edit.inspection, stepId).title;
      const capturedAt = new Date(edit.nowMs).toISOString();

      await startIfOpen(edit);
      if (replacedEvidenceId) await removeEvidence(edit, replacedEvidenceId);
      for (const storedFile of files) {
        await enqueueUpload(edit, storedFile, { orgId: context.orgId, woId, subject });
      }
      await saveEvidence(edit, {
        ...metadata,
        id: evidenceId,
        woId,
        stepId,
        slotId,
        assetId: edit.inspection.workOrder.assetId,
        remotePath: file.mediaPath,
        sha256: file.sha256,
        posterPath: poster?.mediaPath ?? null,
        marks: [],
        capturedAt,
        capturedBy: context.uid,
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
        deletedAt: null,
        updatedAt: capturedAt,
        revision: 0,
      });
      await pendingCapture.clear(edit.transaction);
    }),
  );
}

/** Returns the recent position that was stored with the evidence, if there was one. */
async function saveCapture(
  context: OrganizationContext,
  pending: PendingCapture,
  capture: Capture,
): Promise<Coordinates | null> {
  await savePendingCapture(context, { ...pending, capture });
  const prepared = pending.prepared ?? (await prepareCapture(context, capture));
  await savePendingCapture(context, { ...pending, capture, prepared });

  const position = await context.device.location.getRecentPosition();
  await commitEvidence(context, pending, prepared, position);
  await context.device.files.deleteTemporaryFile(capture.uri);
  return position;
}

/** A position is optional, so one that arrives after the order has closed is dropped. */
async function addLatePosition(
  context: OrganizationContext,
  pending: PendingCapture,
): Promise<void> {
  const position = await context.device.location.getCurrentPosition();
  if (position === null) return;
  const key = { id: pending.evidenceId, woId: pending.woId };
  await updateEvidence(context, key, position).catch(() => undefined);
}

/**
 * Opens the camera and saves the result into a slot. The caller has obtained the camera
 * permission. Returns the evidence ID, or null when the user cancelled.
 */
export async function captureEvidence(
  context: OrganizationContext,
  target: CaptureTarget,
): Promise<string | null> {
  const { device, database, orgId } = context;
  const pending = { ...target, orgId, evidenceId: device.cryptography.createId() };
  await savePendingCapture(context, pending);
  try {
    await device.location.requestPermission();
    const capture = await device.camera.capture(target.mediaType);
    if (capture === null) return null;

    const position = await saveCapture(context, pending, capture);
    if (position === null) void addLatePosition(context, pending);
    return pending.evidenceId;
  } finally {
    await database.write(pendingCapture.clear);
  }
}

/** Finishes a capture that the end of the app interrupted. Returns its target if it was saved. */
export async function recoverCapture(context: UserContext): Promise<CaptureTarget | null> {
  const pending = await context.database.read(pendingCapture.load);
  if (pending === null) return null;
  try {
    const capture = pending.capture ?? (await context.device.camera.takePendingCapture());
    if (capture?.mediaType !== pending.mediaType) return null;

    await saveCapture({ ...context, orgId: pending.orgId }, pending, capture);
    return pending;
  } finally {
    await context.database.write(pendingCapture.clear);
  }
}
