import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { z } from "zod";

interface ErrorBody {
  code: string;
  message: string;
  existingAssetId?: string;
}

/** An expected failure. The API answers with its status and body; the CLI prints its message. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    /** Further fields of the response body. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function createUnauthorizedError(message = "Sign in to continue."): ApiError {
  return new ApiError(401, "unauthorized", message);
}

/** Also the answer for an ID that does not exist, so that IDs cannot be probed. */
export function createForbiddenError(message = "You don't have access to this."): ApiError {
  return new ApiError(403, "forbidden", message);
}

export function createInvalidRequestError(message: string): ApiError {
  return new ApiError(422, "invalid_request", message);
}

const MAX_REPORTED_ISSUE_COUNT = 3;

/** `pathPrefix` says where in the request the invalid values are. */
export function createValidationError(error: z.core.$ZodError, pathPrefix = ""): ApiError {
  const problems = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) =>
      path.length > 0 ? `${pathPrefix}${path.join(".")}: ${message}` : message,
    );
  return createInvalidRequestError(problems.join("; "));
}
