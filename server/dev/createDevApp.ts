import { Hono, type Context } from "hono";
import { cors } from "hono/cors";

import { createApp } from "../src/app";
import type { Dependencies } from "../src/dependencies";
import { createValidationError } from "../src/errors";
import type { ConsoleMailer } from "./consoleMailer";
import { identityRequestSchema, type FakeIdentityIssuer } from "./fakeIdentityIssuer";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** The preview runs on this machine, on a port that varies. Other sites get no access. */
function getAllowedOrigin(origin: string, c: Context): string | null {
  const hostnames = [...LOOPBACK_HOSTNAMES, new URL(c.req.url).hostname];
  return URL.canParse(origin) && hostnames.includes(new URL(origin).hostname) ? origin : null;
}

/** The production app, with CORS for the browser preview and routes that expose the stand-ins. */
export function createDevApp(
  dependencies: Dependencies,
  mailer: ConsoleMailer,
  identityIssuer: FakeIdentityIssuer,
): Hono {
  const productionApp = createApp(dependencies);
  return new Hono()
    .use(cors({ origin: getAllowedOrigin, maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
    .get("/dev/mail", (c) => c.json({ messages: mailer.sentMessages }))
    .post("/dev/identity-token", async (c) => {
      const request = identityRequestSchema.safeParse(await c.req.json().catch(() => null));
      if (!request.success) return c.json(createValidationError(request.error).toBody(), 422);
      return c.json({ identityToken: await identityIssuer.issueToken(request.data) });
    })
    .all("*", (c) => productionApp.fetch(c.req.raw, c.env));
}
