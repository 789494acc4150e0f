import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";

import type { AppEnvironment } from "../../http/environment";

/**
 * Each proxy appends the address that it was called from to `X-Forwarded-For`. Only the last
 * `TRUSTED_PROXY_COUNT` entries are believed, because the client can write the earlier ones.
 */
export function getClientAddress(c: Context<AppEnvironment>): string {
  const bindings = c.env as HttpBindings | undefined;
  const socketAddress = bindings?.incoming.socket.remoteAddress ?? "unknown";
  const forwardedAddresses = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const proxyCount = c.var.dependencies.config.TRUSTED_PROXY_COUNT;
  return forwardedAddresses[forwardedAddresses.length - proxyCount]?.trim() ?? socketAddress;
}
