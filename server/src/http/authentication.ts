import type { Context } from "hono";
import { createMiddleware } from "hono/factory";

import { createUnauthorizedError } from "../errors";
import type { AccessTokenClaims } from "./accessTokens";
import type { AppEnvironment } from "./environment";

export const BEARER_SCHEME_NAME = "bearerAuth";

/** Returns null when the request has no `Authorization` header. Throws 401 on an invalid one. */
export async function readAccessToken(
  c: Context<AppEnvironment>,
): Promise<AccessTokenClaims | null> {
  const header = c.req.header("authorization");
  if (header === undefined) return null;

  const token = /^Bearer (\S+)$/i.exec(header)?.[1];
  const claims = token && (await c.var.dependencies.accessTokens.verify(token));
  if (!claims) throw createUnauthorizedError();
  return claims;
}

const requireAccessToken = createMiddleware<AppEnvironment>(async (c, next) => {
  const claims = await readAccessToken(c);
  if (claims === null) throw createUnauthorizedError();
  c.set("auth", claims);
  await next();
});

/** Spread into `createRoute` to require an access token and to document that requirement. */
export const authenticated = {
  middleware: requireAccessToken,
  security: [{ [BEARER_SCHEME_NAME]: [] }],
};
