import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { UserError } from "@/services/userError";

import type { ApiErrorBody } from "./types";

/** Failures in which the server gave no verdict on the request, so repeating it can succeed. */
const TRANSIENT_MESSAGES = {
  offline: "No answer from the server.",
  timeout: "The server took too long to answer.",
  server_error: "The server had a problem.",
  unexpected_response: "The answer did not come from the server. This Wi-Fi may need a login.",
  signed_out: "Your sign-in has ended. Sign in again.",
} as const;

export type TransientErrorCode = keyof typeof TRANSIENT_MESSAGES;

export class ApiError extends UserError {
  readonly code: string;
  readonly existingAssetId?: string;

  /** `status` is null unless the server itself answered with a 4xx status. */
  constructor(
    readonly status: number | null,
    body: ApiErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.existingAssetId = body.existingAssetId;
  }

  get isUnreachable(): boolean {
    return ["offline", "timeout", "unexpected_response"].includes(this.code);
  }

  get isTransient(): boolean {
    if (this.status === null || [401, 408, 429].includes(this.status)) return true;
    return this.code === SYNC_ERROR_CODES.incompleteUpload;
  }
}

export function createTransientError(code: TransientErrorCode): ApiError {
  return new ApiError(null, { code, message: TRANSIENT_MESSAGES[code] });
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  const { code, message } = (body ?? {}) as Partial<ApiErrorBody>;
  return typeof code === "string" && typeof message === "string";
}

/** Only a 4xx status with the API's own error body is a verdict; a proxy's page is not. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (status >= 500) return createTransientError("server_error");
  if (status >= 400 && isErrorBody(body)) return new ApiError(status, body);
  if (status === 413) {
    const message = "This is too large for the server to accept. Tell your administrator.";
    return new ApiError(status, { code: "too_large", message });
  }
  return createTransientError("unexpected_response");
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
