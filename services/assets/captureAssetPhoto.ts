import { defineSetting } from "@/services/database/settings";
import type { Capture } from "@/services/device/camera";
import type { PreparedFile } from "@/services/media/mediaFiles";
import { prepareCapture } from "@/services/media/prepareCapture";
import type { OrganizationContext } from "@/services/workspace";

import type { AssetFormValues } from "./assetFormSchema";

/** An unsaved asset form. The fields mean what they do in `AssetSubmission`. */
export interface AssetDraft {
  assetId?: string;
  fields: AssetFormValues;
  initialFields: AssetFormValues;
  photo?: PreparedFile | null;
}

/** Android can destroy the app while the camera is open, so the form is stored for that long. */
const storedDraft = defineSetting<{ orgId: string; draft: AssetDraft }>("assetDraft");

async function preparePhoto(context: OrganizationContext, capture: Capture): Promise<PreparedFile> {
  const { file } = await prepareCapture(context, capture);
  await context.device.files.deleteTemporaryFile(capture.uri);
  return file;
}

/** Opens the camera, whose permission the caller has obtained. Null means the user cancelled. */
export function captureAssetPhoto(
  context: OrganizationContext,
  draft: AssetDraft,
): Promise<PreparedFile | null> {
  const { database, device, orgId } = context;
  return context.captureMutex.runExclusive(async () => {
    await database.write((transaction) => storedDraft.save(transaction, { orgId, draft }));
    try {
      const capture = await device.camera.capture("photo");
      return capture && (await preparePhoto(context, capture));
    } finally {
      await database.write(storedDraft.clear);
    }
  });
}

/** Returns, once, the form that the end of the app interrupted, with the photo if there is one. */
export function takeAssetDraft(context: OrganizationContext): Promise<AssetDraft | null> {
  const { database, device, orgId } = context;
  return context.captureMutex.runExclusive(async () => {
    const stored = await database.read(storedDraft.load);
    if (stored?.orgId !== orgId) return null;

    // The entries are worth restoring even when the photo cannot be read.
    const photo = await device.camera
      .takePendingCapture()
      .then((capture) => capture && preparePhoto(context, capture))
      .catch(() => null);
    await database.write(storedDraft.clear);
    return photo ? { ...stored.draft, photo } : stored.draft;
  });
}
