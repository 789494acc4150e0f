import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { MEDIA_FORMATS, parseMediaPath, type MediaIdentity, type MediaKind } from "@domain/media";

import { ApiError, createInvalidRequestError } from "../../errors";
import type { WriteBatch } from "./writeBatch";

/** Throws 422 unless the organization holds a file of `expectedKind` at `mediaPath`. */
export function requireMedia(
  batch: WriteBatch,
  mediaPath: string,
  expectedKind: MediaKind,
): MediaIdentity {
  const identity = parseMediaPath(mediaPath);
  if (identity === null || !batch.references.mediaPaths.has(mediaPath)) {
    throw new ApiError(422, SYNC_ERROR_CODES.mediaMissing, "The file has not been uploaded yet.");
  }
  if (MEDIA_FORMATS[identity.contentType].kind !== expectedKind) {
    throw createInvalidRequestError(`The file is not a ${expectedKind}.`);
  }
  return identity;
}
