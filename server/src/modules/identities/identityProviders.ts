import { createPrivateKey } from "node:crypto";

import { createRemoteJWKSet } from "jose";

import type { Config } from "../../config";
import type { AppleGrantSettings } from "./appleGrants";
import type { IdentityTokenSettings } from "./identityTokens";

/** A provider that is null is turned off. */
export interface IdentityProviders {
  apple: IdentityTokenSettings | null;
  google: IdentityTokenSettings | null;
  appleGrants: AppleGrantSettings | null;
}

const APPLE_API_URL = "https://appleid.apple.com";
const APPLE_KEY_SET_URL = new URL("/auth/keys", APPLE_API_URL);
const GOOGLE_KEY_SET_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");

export function createIdentityProviders(config: Config): IdentityProviders {
  const appleGrants = getAppleGrantSettings(config);
  const googleClientIds = config.GOOGLE_CLIENT_IDS;
  return {
    apple: appleGrants && {
      keySet: createRemoteJWKSet(APPLE_KEY_SET_URL),
      clientIds: [appleGrants.clientId],
    },
    google:
      googleClientIds.length > 0
        ? { keySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL), clientIds: googleClientIds }
        : null,
    appleGrants,
  };
}

function getAppleGrantSettings(config: Config): AppleGrantSettings | null {
  const {
    IOS_BUNDLE_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = config;
  if (!keyId && !privateKey) return null;
  if (!clientId || !teamId || !keyId || !privateKey) {
    throw new Error(
      "Invalid configuration: Sign in with Apple needs all of IOS_BUNDLE_ID, APPLE_TEAM_ID, " +
        "APPLE_KEY_ID and APPLE_PRIVATE_KEY",
    );
  }
  assertPrivateKey(privateKey);
  return { apiUrl: APPLE_API_URL, clientId, teamId, keyId, privateKey };
}

function assertPrivateKey(pem: string): void {
  try {
    createPrivateKey(pem);
  } catch (cause) {
    throw new Error("Invalid configuration: APPLE_PRIVATE_KEY must be a PKCS #8 key", { cause });
  }
}
