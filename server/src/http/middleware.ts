import { bodyLimit } from "hono/body-limit";
import { createMiddleware } from "hono/factory";
import { routePath } from "hono/route";

import { LIMITS } from "@domain/limits";

import { ApiError } from "../errors";
import type { AppEnvironment } from "./environment";

/** Logs the route pattern and never the URL, which can hold a share or invitation token. */
export const logRequest = createMiddleware<AppEnvironment>(async (c, next) => {
  const startTimeMs = performance.now();
  await next();
  c.var.dependencies.logger.info(
    {
      method: c.req.method,
      route: routePath(c, -1),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
      uid: c.get("auth")?.uid,
    },
    "Request",
  );
});

const BUFFERED_CONTENT_TYPE_PATTERN = /^[^;]*(json|x-www-form-urlencoded)/i;

function throwTooLargeError(): never {
  throw new ApiError(413, "too_large", "The request is larger than 5 MB.");
}

const limitChunkedBody = bodyLimit({ maxSize: LIMITS.jsonBodyBytes, onError: throwTooLargeError });

/** Limits JSON and form bodies. A route that accepts files enforces its own limit. */
export const limitBufferedBody = createMiddleware<AppEnvironment>(async (c, next) => {
  if (!BUFFERED_CONTENT_TYPE_PATTERN.test(c.req.header("content-type") ?? "")) return next();

  // `bodyLimit` opens the body as a web stream, which is slow, so it only gets unknown lengths.
  const contentLength = c.req.header("content-length");
  if (contentLength === undefined) return limitChunkedBody(c, next);
  if (Number(contentLength) > LIMITS.jsonBodyBytes) throwTooLargeError();
  return next();
});
