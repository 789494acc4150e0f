import type { Evidence } from "@/services/api/types";
import type { Capture } from "@/services/device/camera";
import type { Coordinates } from "@/services/device/locationProvider";
import { enqueueUpload, storeFiles } from "@/services/media/mediaFiles";
import { prepareCapture, type PreparedCapture } from "@/services/media/prepareCapture";
import { freeStorage } from "@/services/media/storage";
import { getErrorMessage, isStorageFullError, UserError } from "@/services/userError";
import type { OrganizationContext, UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import {
  addEvidencePosition,
  getEvidenceMediaPaths,
  removeEvidence,
  saveEvidence,
} from "./evidenceCommands";
import { getStep } from "./inspection";
import {
  discardCapture,
  pendingCapture,
  savePendingCapture,
  type CaptureTarget,
  type PendingCapture,
} from "./pendingCapture";
import { editWorkOrder, startIfOpen } from "./workOrderEdit";

/** A pending capture that the camera has returned. */
export type ReturnedCapture = PendingCapture & { capture: Capture };

/** Saving failed, and the files are kept. Pass `pending` to `resumeCapture` or `discardCapture`. */
export class UnsavedCaptureError extends UserError {
  constructor(
    readonly pending: ReturnedCapture,
    cause: unknown,
  ) {
    super(getErrorMessage(cause));
  }
}

/** Returns the evidence that a retake replaced. */
function commitEvidence(
  context: OrganizationContext,
  { evidenceId, woId, stepId, slotId, replacedEvidenceId }: PendingCapture,
  { file, poster, ...metadata }: PreparedCapture,
  position: Coordinates | null,
): Promise<Evidence | null> {
  const files = getDistinctValues([file, poster]);
  return storeFiles(context, files, () =>
    editWorkOrder(context, woId, async (edit) => {
      const subject = getStep(edit.inspection, stepId).title;
      const capturedAt = new Date(edit.nowMs).toISOString();

      await startIfOpen(edit);
      const replaced = replacedEvidenceId ? await removeEvidence(edit, replacedEvidenceId) : null;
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
      return replaced;
    }),
  );
}

/** Returns the recent position that was stored with the evidence, if there was one. */
async function saveCapture(
  context: OrganizationContext,
  returnedCapture: ReturnedCapture,
): Promise<Coordinates | null> {
  let pending = returnedCapture;
  try {
    await savePendingCapture(context, pending);
    const prepared = pending.prepared ?? (await prepareCapture(context, pending.capture));
    pending = { ...pending, prepared };
    await savePendingCapture(context, pending);

    const position = await context.device.location.getRecentPosition();
    const replaced = await commitEvidence(context, pending, prepared, position);
    await context.device.files.deleteTemporaryFile(pending.capture.uri);
    if (replaced) await freeStorage(context, getEvidenceMediaPaths(replaced));
    return position;
  } catch (error) {
    // A `UserError` is a refusal, such as of a clip that is too long, which a retry would repeat.
    if (!(error instanceof UserError)) throw new UnsavedCaptureError(pending, error);
    await discardCapture(context, pending);
    throw error;
  }
}

/** A position is optional, so a failure to store it is not reported. */
async function addLatePosition(
  context: OrganizationContext,
  { evidenceId: id, woId }: PendingCapture,
): Promise<void> {
  const position = await context.device.location.getCurrentPosition();
  if (position) await addEvidencePosition(context, { id, woId }, position).catch(() => undefined);
}

/** Saves a capture that the camera has just returned, and returns the evidence ID. */
export async function resumeCapture(
  context: OrganizationContext,
  pending: ReturnedCapture,
): Promise<string> {
  const position = await saveCapture(context, pending);
  if (position === null) void addLatePosition(context, pending);
  return pending.evidenceId;
}

/**
 * Opens the camera and saves the result into a slot. The caller has obtained the camera
 * permission. Returns the evidence ID, or null when the user cancelled.
 */
export function captureEvidence(
  context: OrganizationContext,
  target: CaptureTarget,
): Promise<string | null> {
  const { device, orgId } = context;
  return context.captureMutex.runExclusive(async () => {
    const pending = { ...target, orgId, evidenceId: device.cryptography.createId() };
    await savePendingCapture(context, pending);

    let capture: Capture | null = null;
    try {
      await device.location.requestPermission();
      capture = await device.camera.capture(target.mediaType);
    } finally {
      if (capture === null) await discardCapture(context, pending);
    }
    return capture && resumeCapture(context, { ...pending, capture });
  });
}

/**
 * Finishes a capture that the end of the app interrupted. Returns its target if it was saved. While
 * the disk is full, the capture is kept for the next start.
 */
export function recoverCapture(context: UserContext): Promise<CaptureTarget | null> {
  return context.captureMutex.runExclusive(async () => {
    const pending = await context.database.read(pendingCapture.load);
    if (pending === null) return null;

    const capture = pending.capture ?? (await context.device.camera.takePendingCapture());
    if (capture?.mediaType !== pending.mediaType) {
      await discardCapture(context, pending);
      return null;
    }

    try {
      await saveCapture({ ...context, orgId: pending.orgId }, { ...pending, capture });
      return pending;
    } catch (error) {
      if (!(error instanceof UnsavedCaptureError) || isStorageFullError(error)) throw error;
      await discardCapture(context, error.pending);
      throw new UserError(
        `Your last ${pending.mediaType} could not be recovered. Capture it again.`,
      );
    }
  });
}
