import { webcrypto } from "node:crypto";

import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";

import type { Clock } from "../clock";
import { deriveKey } from "../keys";

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const ALGORITHM = "HS256";
const CACHED_TOKEN_COUNT = 10_000;

export interface AccessTokenClaims {
  uid: string;
  sessionId: string;
  expiresAt: Date;
}

export interface AccessTokens {
  sign(subject: { uid: string; sessionId: string }): Promise<string>;
  /** Returns null when `token` is malformed, forged or expired. */
  verify(token: string): Promise<AccessTokenClaims | null>;
}

export function createAccessTokens(secretKey: string, clock: Clock): AccessTokens {
  // Given raw bytes, jose would import the key again for every request.
  const importedKey = webcrypto.subtle.importKey(
    "raw",
    deriveKey(secretKey, "access-token"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );
  // A device sends the same token with every request, and each signature check is a thread pool job.
  const claimsByToken = new LRUCache<string, AccessTokenClaims>({ max: CACHED_TOKEN_COUNT });

  return {
    async sign({ uid, sessionId }) {
      const nowSeconds = Math.floor(clock().getTime() / 1000);
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(uid)
        .setIssuedAt(nowSeconds)
        .setExpirationTime(nowSeconds + ACCESS_TOKEN_LIFETIME_SECONDS)
        .sign(await importedKey);
    },

    async verify(token) {
      const cachedClaims = claimsByToken.get(token);
      if (cachedClaims) return cachedClaims.expiresAt > clock() ? cachedClaims : null;

      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
          token,
          await importedKey,
          { algorithms: [ALGORITHM], currentDate: clock(), requiredClaims: ["sub", "sid", "exp"] },
        );
        const expiresAt = new Date(payload.exp * 1000);
        const claims = { uid: payload.sub, sessionId: payload.sid, expiresAt };
        claimsByToken.set(token, claims);
        return claims;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
