import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import { normalizeEmail } from "@domain/account";

export interface IdentityTokenSettings {
  keySet: JWTVerifyGetKey;
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
}

export interface VerifiedIdentity {
  subject: string;
  /** Empty when the provider gave no verified address. */
  email: string;
  name: string | undefined;
}

export const APPLE_ISSUER = "https://appleid.apple.com";
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.string()]).optional(),
  name: z.string().optional(),
});

/** Returns null when the token is invalid. Rejects when the key set cannot be loaded. */
export async function verifyAppleToken(
  settings: IdentityTokenSettings,
  identityToken: string,
  nonce: string,
): Promise<VerifiedIdentity | null> {
  const payload = await verifyToken(settings, identityToken, [APPLE_ISSUER]);
  return payload?.nonce === nonce ? parseIdentity(payload) : null;
}

/** Returns null when the token is invalid. Rejects when the key set cannot be loaded. */
export async function verifyGoogleToken(
  settings: IdentityTokenSettings,
  identityToken: string,
): Promise<VerifiedIdentity | null> {
  const identity = parseIdentity(await verifyToken(settings, identityToken, GOOGLE_ISSUERS));
  return identity?.email ? identity : null;
}

async function verifyToken(
  { keySet, clientIds }: IdentityTokenSettings,
  identityToken: string,
  issuers: string[],
): Promise<JWTPayload | null> {
  try {
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ["RS256"],
      issuer: issuers,
      audience: clientIds,
      requiredClaims: ["exp"],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    if (isInvalidTokenError(error)) return null;
    throw error;
  }
}

function isInvalidTokenError(error: unknown): boolean {
  return [
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSMultipleMatchingKeys,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
  ].some((errorClass) => error instanceof errorClass);
}

function parseIdentity(payload: JWTPayload | null): VerifiedIdentity | null {
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) return null;
  // Apple sends this claim as a boolean or as a string.
  const isEmailVerified = claims.email_verified === true || claims.email_verified === "true";
  const email = isEmailVerified ? normalizeEmail(claims.email ?? "") : "";
  return { subject: claims.sub, email, name: claims.name };
}
