import { ApiError } from "@/services/api/apiError";
import type { Evidence } from "@/services/api/types";
import type { ScaleOptions } from "@/services/device/imageProcessor";
import { findLocalMediaUri, loadMediaUri } from "@/services/media/mediaFiles";
import { getStep, type Inspection } from "@/services/workOrders/inspection";
import type { UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";
import { formatCount } from "@/utils/formatNumber";

/** Leaves room for text and fonts in a PDF of 10 MB. */
const IMAGE_BUDGET_BYTES = 8_500_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Tried in order until an image fits its share of the budget. */
const IMAGE_SCALES: readonly ScaleOptions[] = [
  { maxDimension: 1000, quality: 0.7 },
  { maxDimension: 1000, quality: 0.5 },
  { maxDimension: 800, quality: 0.5 },
  { maxDimension: 640, quality: 0.4 },
  { maxDimension: 480, quality: 0.4 },
];

/** Returns the path of the photo, or of the video's still. */
export function getImagePath(evidence: Evidence): string | null {
  return evidence.mediaType === "photo" ? evidence.remotePath : evidence.posterPath;
}

async function downloadImages(context: UserContext, evidence: readonly Evidence[]): Promise<void> {
  for (const mediaPath of getDistinctValues(evidence.map(getImagePath))) {
    try {
      await loadMediaUri(context, mediaPath);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isTransient) return;
    }
  }
}

/**
 * Downloads the images that the phone lacks. Returns the reason why the order cannot be closed if
 * a photo is still missing, and otherwise null.
 */
export async function checkReportPhotos(
  context: UserContext,
  inspection: Inspection,
): Promise<string | null> {
  await downloadImages(context, inspection.evidence);

  const missingPhotos: Evidence[] = [];
  for (const photo of inspection.evidence.filter(({ mediaType }) => mediaType === "photo")) {
    if ((await findLocalMediaUri(context, photo.remotePath)) === null) missingPhotos.push(photo);
  }
  if (missingPhotos.length === 0) return null;

  const stepTitles = getDistinctValues(
    missingPhotos.map(({ stepId }) => getStep(inspection, stepId).title),
  );
  const [verb, pronoun] = missingPhotos.length === 1 ? ["is", "it"] : ["are", "them"];
  return (
    `${formatCount(missingPhotos.length, "photo")} ${verb} not on this phone ` +
    `(${stepTitles.join(", ")}). Connect to download ${pronoun}, or retake ${pronoun}.`
  );
}

async function scaleToFit(context: UserContext, uri: string, maxBytes: number): Promise<string> {
  let base64 = "";
  for (const scale of IMAGE_SCALES) {
    base64 = await context.device.imageProcessor.scaleToBase64(uri, scale);
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= maxBytes) break;
  }
  return base64;
}

/**
 * Returns a base64 JPEG for each of `mediaPaths` that is on the phone. It scales one image at a
 * time, because several decoded photos at once can exhaust the memory.
 */
export async function scaleReportImages(
  context: UserContext,
  mediaPaths: readonly string[],
  onImageScaled: (scaledCount: number) => void,
): Promise<Map<string, string>> {
  const maxBytes = IMAGE_BUDGET_BYTES / mediaPaths.length;
  const images = new Map<string, string>();
  for (const [index, mediaPath] of mediaPaths.entries()) {
    const uri = await findLocalMediaUri(context, mediaPath);
    if (uri !== null) images.set(mediaPath, await scaleToFit(context, uri, maxBytes));
    onImageScaled(index + 1);
  }
  return images;
}
