import { createHash } from "node:crypto";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import type { MediaContentType, MediaIdentity } from "@domain/media";

import { ApiError } from "../../errors";

const SIGNATURE_LENGTH = 8;

/** Each pattern matches the first bytes of a file, decoded as Latin-1. */
const SIGNATURE_PATTERNS: Record<MediaContentType, RegExp> = {
  "image/jpeg": /^\xff\xd8\xff/,
  "image/png": /^\x89PNG\r\n\x1a\n/,
  "video/mp4": /^.{4}ftyp/s,
  "video/quicktime": /^.{4}(ftyp|moov|mdat|wide|free|skip)/s,
  "application/pdf": /^%PDF-/,
};

/** Yields `chunks` unchanged, and throws at the end unless they have the declared hash and type. */
export async function* verifyContent(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  { sha256, contentType }: MediaIdentity,
): AsyncGenerator<Buffer> {
  const hash = createHash("sha256");
  let signature = "";
  for await (const chunk of chunks) {
    hash.update(chunk);
    signature += chunk.toString("latin1", 0, SIGNATURE_LENGTH - signature.length);
    yield chunk;
  }

  if (hash.digest("hex") !== sha256) {
    const message = "The file arrived damaged or incomplete. Send it again.";
    throw new ApiError(422, SYNC_ERROR_CODES.checksumMismatch, message);
  }
  if (!SIGNATURE_PATTERNS[contentType].test(signature)) {
    throw new ApiError(422, "content_mismatch", `The file's content is not ${contentType}.`);
  }
}
