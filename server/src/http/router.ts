import { OpenAPIHono, z } from "@hono/zod-openapi";
import type { Context } from "hono";

import { checkAccess } from "../database/organizationTransaction";
import { createValidationError } from "../errors";
import { errorSchema, idSchema } from "../schemas/primitives";
import type { AppEnvironment } from "./environment";
import { getAccess } from "./organizationAccess";

export const orgParamsSchema = z.object({ org: idSchema });
export const orgRecordParamsSchema = z.object({ org: idSchema, id: idSchema });

const PATH_PREFIX_BY_TARGET: Record<string, string> = {
  param: "Path parameter ",
  query: "Query parameter ",
  header: "Header ",
};

/** Throws 403 for a caller outside the path's organization, which takes precedence over 422. */
async function assertMembership(c: Context<AppEnvironment>): Promise<void> {
  const orgId = idSchema.safeParse(c.req.param("org")).data;
  if (orgId && c.get("auth")) await checkAccess(c.var.dependencies, getAccess(c, orgId));
}

/** Creates the router of one module. A request that fails its route's schemas gets 422. */
export function createRouter(): OpenAPIHono<AppEnvironment> {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: async (result, c) => {
      if (result.success) return;
      await assertMembership(c);
      throw createValidationError(result.error, PATH_PREFIX_BY_TARGET[result.target]);
    },
  });
}

interface JsonContent<Schema> {
  content: { "application/json": { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { content: { "application/json": { schema } }, required: true };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { content: { "application/json": { schema } }, description };
}

const ERROR_DESCRIPTIONS = {
  400: "The body is malformed.",
  401: "The credentials are missing, wrong or expired.",
  403: "The caller may not do this, or the ID is unknown.",
  404: "Not found.",
  409: "The request conflicts with the stored state.",
  410: "No longer available.",
  413: "The body is too large.",
  415: "The content type is not accepted.",
  422: "The request is invalid.",
  429: "Too many attempts.",
  503: "A service that the server depends on is unavailable.",
};

type ErrorResponse = JsonContent<typeof errorSchema> & { description: string };

/** Documents the errors that a route throws as `ApiError`. Spread it into `responses`. */
export function describeErrors<Status extends keyof typeof ERROR_DESCRIPTIONS>(
  ...statuses: Status[]
): Record<Status, ErrorResponse> {
  return Object.fromEntries(
    statuses.map((status) => [
      status,
      describeJsonResponse(errorSchema, ERROR_DESCRIPTIONS[status]),
    ]),
  ) as Record<Status, ErrorResponse>;
}
