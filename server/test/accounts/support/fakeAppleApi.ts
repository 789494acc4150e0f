import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";
import { afterAll } from "vitest";

import { CLIENT_ID } from "./fakeIdentityProvider";

const TEAM_ID = "TEAM123456";
const KEY_ID = "KEY1234567";

/** Serves the two documented routes of the Sign in with Apple REST API on loopback. */
export async function startFakeAppleApi() {
  const { privateKey, publicKey } = await generateKeyPair("ES256", { extractable: true });
  const state = { isAvailable: true, revokedTokens: [] as string[] };
  const app = new Hono();

  app.use(async (c, next) => {
    if (!state.isAvailable) return c.body(null, 503);
    const form = await c.req.parseBody();
    const clientSecret = await jwtVerify(String(form.client_secret), publicKey, {
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: "https://appleid.apple.com",
      requiredClaims: ["iat", "exp"],
    }).catch(() => null);
    const isValid = form.client_id === CLIENT_ID && clientSecret?.protectedHeader.kid === KEY_ID;
    return isValid ? next() : c.json({ error: "invalid_client" }, 400);
  });
  app.post("/auth/token", async (c) => {
    const { grant_type, code } = await c.req.parseBody();
    if (grant_type !== "authorization_code")
      return c.json({ error: "unsupported_grant_type" }, 400);
    return c.json({ refresh_token: `refresh-for-${code}` });
  });
  app.post("/auth/revoke", async (c) => {
    state.revokedTokens.push(String((await c.req.parseBody()).token));
    return c.body(null, 200);
  });

  const httpServer = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(httpServer, "listening");
  afterAll(() => void httpServer.close());

  const settings = {
    apiUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    clientId: CLIENT_ID,
    teamId: TEAM_ID,
    keyId: KEY_ID,
    privateKey: await exportPKCS8(privateKey),
  };
  return { settings, state };
}
