import { importPKCS8, SignJWT } from "jose";
import { z } from "zod";

import { APPLE_ISSUER } from "./identityTokens";

export interface AppleGrantSettings {
  /** The origin of the Sign in with Apple REST API. */
  apiUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
}

const REQUEST_TIMEOUT_MS = 5_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Returns Apple's refresh token, which is kept only to revoke the grant later. */
export async function exchangeAppleAuthorizationCode(
  settings: AppleGrantSettings,
  authorizationCode: string,
): Promise<string> {
  const responseBody = await postForm(settings, "/auth/token", {
    grant_type: "authorization_code",
    code: authorizationCode,
  });
  return tokenResponseSchema.parse(JSON.parse(responseBody)).refresh_token;
}

export async function revokeAppleGrant(
  settings: AppleGrantSettings,
  refreshToken: string,
): Promise<void> {
  await postForm(settings, "/auth/revoke", {
    token: refreshToken,
    token_type_hint: "refresh_token",
  });
}

async function postForm(
  settings: AppleGrantSettings,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(new URL(path, settings.apiUrl), {
    method: "POST",
    body: new URLSearchParams({
      client_id: settings.clientId,
      client_secret: await signClientSecret(settings),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseBody = await response.text();
  if (!response.ok) {
    throw new Error(`Apple answered POST ${path} with ${response.status}: ${responseBody}`);
  }
  return responseBody;
}

async function signClientSecret(settings: AppleGrantSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setSubject(settings.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(settings.privateKey, "ES256"));
}
