import { ApiError } from "@/services/api/apiError";
import type { Evidence } from "@/services/api/types";
import type { ScaleOptions } from "@/services/device/imageProcessor";
import { findLocalMediaUri, loadMediaUri } from "@/services/media/mediaFiles";
import { isStorageFullError, UserError } from "@/services/userError";
import { getStep, type Inspection } from "@/services/workOrders/inspection";
import type { UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";
import { formatCount } from "@/utils/formatNumber";

import type { ReportRecords } from "./reportData";

/** Leaves room for text and fonts in a PDF of 10 MB. */
const IMAGE_BUDGET_BYTES = 8_500_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Tried in order until an image fits its share of the budget. */
const PHOTO_SCALES: readonly ScaleOptions[] = [
  { maxDimension: 1000, quality: 0.7 },
  { maxDimension: 1000, quality: 0.5 },
  { maxDimension: 800, quality: 0.5 },
  { maxDimension: 640, quality: 0.4 },
  { maxDimension: 480, quality: 0.4 },
];

/** A logo often has a transparent background. */
const LOGO_SCALES: readonly ScaleOptions[] = [{ maxDimension: 400, quality: 1, format: "png" }];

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

/** Returns a data URI. Rejects when the image is not on the phone or cannot be decoded. */
async function scaleToFit(
  context: UserContext,
  mediaPath: string,
  scales: readonly ScaleOptions[],
  maxBytes: number,
): Promise<string> {
  const uri = await findLocalMediaUri(context, mediaPath);
  if (uri === null) throw new Error(`mediaPath ${mediaPath} has no local file`);

  let dataUri = "";
  for (const scale of scales) {
    const base64 = await context.device.imageProcessor.scaleToBase64(uri, scale);
    dataUri = `data:image/${scale.format ?? "jpeg"};base64,${base64}`;
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= maxBytes) break;
  }
  return dataUri;
}

/**
 * Returns data URIs by media path. It scales one image at a time, because several decoded photos
 * at once can exhaust the memory. A report needs every photo, but can do without a logo or a still.
 */
export async function scaleReportImages(
  context: UserContext,
  { inspection, organization }: ReportRecords,
  onProgress: (completedShare: number) => void,
): Promise<Map<string, string>> {
  const { evidence } = inspection;
  const mediaPaths = getDistinctValues([organization.logoPath, ...evidence.map(getImagePath)]);
  const maxBytes = IMAGE_BUDGET_BYTES / mediaPaths.length;

  const images = new Map<string, string>();
  for (const [index, mediaPath] of mediaPaths.entries()) {
    const scales = mediaPath === organization.logoPath ? LOGO_SCALES : PHOTO_SCALES;
    try {
      images.set(mediaPath, await scaleToFit(context, mediaPath, scales, maxBytes));
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      const photo = evidence.find(({ remotePath }) => remotePath === mediaPath);
      if (photo) {
        const { title } = getStep(inspection, photo.stepId);
        throw new UserError(`A photo in “${title}” could not be read. Try again, or retake it.`);
      }
    }
    onProgress((index + 1) / mediaPaths.length);
  }
  return images;
}
