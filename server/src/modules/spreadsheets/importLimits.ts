import { LIMITS, MEBIBYTE } from "@domain/limits";

import { ApiError } from "../../errors";

/** A workbook of `LIMITS.importRowCount` assets decompresses to about half of this. */
export const MAX_DECOMPRESSED_BYTES = 128 * MEBIBYTE;

function createLimitError(reason: string): ApiError {
  return new ApiError(413, "too_large", `${reason} Split it and import each part.`);
}

export function createFileSizeError(): ApiError {
  return createLimitError(`The file is larger than ${LIMITS.importBytes / MEBIBYTE} MB.`);
}

export function createDecompressedSizeError(): ApiError {
  return createLimitError(
    `The workbook holds more than ${MAX_DECOMPRESSED_BYTES / MEBIBYTE} MB of data.`,
  );
}

export function createRowCountError(): ApiError {
  return createLimitError(
    `The file has more than ${LIMITS.importRowCount.toLocaleString("en-US")} rows.`,
  );
}
