import type { PreparedFile } from "@/services/media/mediaFiles";
import { prepareCapture } from "@/services/media/prepareCapture";
import type { OrganizationContext } from "@/services/workspace";

/** Opens the camera, whose permission the caller has obtained. Null means the user cancelled. */
export async function captureAssetPhoto(
  context: OrganizationContext,
): Promise<PreparedFile | null> {
  const capture = await context.device.camera.capture("photo");
  if (capture === null) return null;

  const { file } = await prepareCapture(context, capture);
  await context.device.files.deleteTemporaryFile(capture.uri);
  return file;
}
