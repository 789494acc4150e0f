import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { ApiError, hasErrorCode } from "@/services/api/apiError";
import type { PauseCode } from "@/services/database/syncStates";

/** The user has lost access to a whole organization, for now. */
export function isPauseError(error: unknown): error is ApiError & { code: PauseCode } {
  return hasErrorCode(error, SYNC_ERROR_CODES.totpRequired, SYNC_ERROR_CODES.membershipRemoved);
}

/** True for an error that is recorded on the items sent. Any other error ends the sync. */
export function isItemError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === "signed_out") return false;
  return !isPauseError(error);
}

/** A full batch or page takes much longer than a sign-in on a weak signal. */
export const SYNC_REQUEST_TIMEOUT_MS = 60_000;
