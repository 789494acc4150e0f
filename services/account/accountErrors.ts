import { ApiError, hasErrorCode } from "@/services/api/apiError";
import { getErrorMessage } from "@/services/userError";

/** Account requests are not queued, so the message of a failed one tells the user to repeat it. */
export function getAccountErrorMessage(error: unknown): string {
  const message = getErrorMessage(error);
  if (hasErrorCode(error, "server_error")) return `${message} Try again in a moment.`;
  const isUnreachable = error instanceof ApiError && error.isUnreachable;
  return isUnreachable ? `${message} Check your connection and try again.` : message;
}
