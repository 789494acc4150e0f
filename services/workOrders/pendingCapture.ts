import type { MediaType } from "@/domain/checklist";
import { defineSetting } from "@/services/database/settings";
import type { Capture } from "@/services/device/camera";
import type { PreparedCapture } from "@/services/media/prepareCapture";
import { freeStorage } from "@/services/media/storage";
import type { UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

export interface CaptureTarget {
  woId: string;
  stepId: string;
  slotId: string;
  mediaType: MediaType;
  /** For a retake: the evidence to delete once the new one is saved. */
  replacedEvidenceId?: string;
}

/** Saved after each stage, so that a capture continues if the app dies during any of them. */
export interface PendingCapture extends CaptureTarget {
  orgId: string;
  evidenceId: string;
  capture?: Capture;
  prepared?: PreparedCapture;
}

export const pendingCapture = defineSetting<PendingCapture>("pendingCapture");

export function savePendingCapture(context: UserContext, pending: PendingCapture): Promise<void> {
  return context.database.write((transaction) => pendingCapture.save(transaction, pending));
}

/** Deletes a capture that has not been saved as evidence, with its files. */
export async function discardCapture(
  context: UserContext,
  { capture, prepared }: PendingCapture,
): Promise<void> {
  const preparedFiles = getDistinctValues([prepared?.file, prepared?.poster]);
  // Files go first: on a full disk, that makes room for the transaction.
  for (const { uri } of getDistinctValues([capture, ...preparedFiles])) {
    await context.device.files.deleteTemporaryFile(uri);
  }
  await context.database.write(pendingCapture.clear);
  if (prepared)
    await freeStorage(
      context,
      preparedFiles.map((file) => file.mediaPath),
    );
}
