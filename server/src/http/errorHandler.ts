import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

import { isTransientDatabaseError } from "../database/errors";
import { ApiError, createInvalidRequestError } from "../errors";
import type { AppEnvironment } from "./environment";

/** Hono's validators throw `HTTPException` for a body that they cannot read. */
function convertHttpException({ status, message }: HTTPException): ApiError {
  if (status === 400)
    return new ApiError(400, "invalid_json", "The request body is not valid JSON.");
  if (status === 415) {
    return new ApiError(
      415,
      "unsupported_media_type",
      "Send the body as JSON, with Content-Type: application/json.",
    );
  }
  return createInvalidRequestError(message);
}

function convertError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return convertHttpException(error);
  if (isTransientDatabaseError(error)) {
    return new ApiError(503, "unavailable", "The server is unavailable. Try again shortly.");
  }
  return new ApiError(500, "internal_error", "Something went wrong on the server. Try again.");
}

export function handleError(error: Error, c: Context<AppEnvironment>): Response {
  const apiError = convertError(error);
  if (apiError.status >= 500) c.var.dependencies.logger.error({ err: error }, "Request failed");
  return c.json(apiError.toBody(), apiError.status);
}

export function handleNotFound(c: Context<AppEnvironment>): Response {
  return c.json({ code: "not_found", message: "There is nothing at this address." }, 404);
}
