import type { MediaType } from "@/domain/checklist";
import { LIMITS } from "@/domain/limits";
import type { Capture } from "@/services/device/camera";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";

import { prepareFile, type PreparedFile } from "./mediaFiles";

const PHOTO_SCALE = { maxDimension: 1920, quality: 0.7 };
const POSTER_SCALE = { maxDimension: 1000, quality: 0.7 };

export interface PreparedCapture {
  mediaType: MediaType;
  file: PreparedFile;
  poster: PreparedFile | null;
  width: number | null;
  height: number | null;
  durationMs: number | null;
}

function assertAllowedDuration(durationMs: number | null): void {
  if (durationMs === null || durationMs <= LIMITS.reportedVideoDurationMs) return;
  throw new UserError(
    `This video is ${Math.round(durationMs / 1000)} s long. ` +
      `Record a clip of at most ${LIMITS.videoDurationMs / 1000} s.`,
  );
}

async function prepareVideo(
  context: OrganizationContext,
  capture: Extract<Capture, { mediaType: "video" }>,
): Promise<PreparedCapture> {
  assertAllowedDuration(capture.durationMs);
  // A clip with no still is better than a lost clip.
  const still = await context.device.imageProcessor
    .createVideoPoster(capture.uri, POSTER_SCALE)
    .catch(() => null);
  const durationMs = capture.durationMs ?? still?.durationMs ?? null;
  assertAllowedDuration(durationMs);

  return {
    mediaType: "video",
    file: await prepareFile(context, capture.uri, capture.contentType),
    poster: still && (await prepareFile(context, still.uri, "image/jpeg")),
    width: still?.width ?? null,
    height: still?.height ?? null,
    durationMs: durationMs === null ? null : Math.round(durationMs),
  };
}

/** Scales a photo and turns it upright, or checks a video and takes its still. */
export async function prepareCapture(
  context: OrganizationContext,
  capture: Capture,
): Promise<PreparedCapture> {
  if (capture.mediaType === "video") return prepareVideo(context, capture);

  const { uri, width, height } = await context.device.imageProcessor.scaleToFile(
    capture.uri,
    PHOTO_SCALE,
  );
  const file = await prepareFile(context, uri, "image/jpeg");
  return { mediaType: "photo", file, poster: null, width, height, durationMs: null };
}
