import { z } from "@hono/zod-openapi";

import { LIMITS } from "@domain/limits";

import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import { nameSchema } from "../../schemas/primitives";
import { secretSchema } from "../auth/credentialSchemas";
import {
  verifyAppleToken,
  verifyGoogleToken,
  type IdentityTokenSettings,
  type VerifiedIdentity,
} from "./identityTokens";
import { obtainAppleGrant } from "./storedAppleGrants";

export const PROVIDER_LABELS = { apple: "Apple", google: "Google" };

type Provider = keyof typeof PROVIDER_LABELS;

export const googleCredentialSchema = z.object({
  identityToken: z.string().min(1).max(LIMITS.textLength),
  displayName: z.string().max(LIMITS.nameLength).optional(),
});

export const appleCredentialSchema = googleCredentialSchema.extend({
  nonce: secretSchema,
  authorizationCode: secretSchema.optional(),
});

/** A verified identity at Apple or Google. */
export interface ProviderIdentity {
  provider: Provider;
  subject: string;
  email: string;
  displayName: string;
  encryptedRefreshToken?: string;
}

export async function verifyAppleCredential(
  dependencies: Dependencies,
  { identityToken, nonce, authorizationCode, displayName }: z.infer<typeof appleCredentialSchema>,
): Promise<ProviderIdentity> {
  const identity = await verifyCredential(dependencies, "apple", displayName, (settings) =>
    verifyAppleToken(settings, identityToken, nonce),
  );
  const encryptedRefreshToken = await obtainAppleGrant(dependencies, authorizationCode);
  return { ...identity, encryptedRefreshToken };
}

export function verifyGoogleCredential(
  dependencies: Dependencies,
  { identityToken, displayName }: z.infer<typeof googleCredentialSchema>,
): Promise<ProviderIdentity> {
  return verifyCredential(dependencies, "google", displayName, (settings) =>
    verifyGoogleToken(settings, identityToken),
  );
}

async function verifyCredential(
  { identityProviders, logger }: Dependencies,
  provider: Provider,
  suggestedName: string | undefined,
  verifyToken: (settings: IdentityTokenSettings) => Promise<VerifiedIdentity | null>,
): Promise<ProviderIdentity> {
  const label = PROVIDER_LABELS[provider];
  const settings = identityProviders[provider];
  if (!settings) {
    const message = `Sign-in with ${label} isn't set up on this server. Use your email and password.`;
    throw new ApiError(409, "provider_unavailable", message);
  }

  const identity = await verifyToken(settings).catch((error: unknown) => {
    logger.error({ err: error, provider }, "Identity provider key set could not be loaded");
    throw new ApiError(503, "unavailable", `${label} can't be reached. Try again shortly.`);
  });
  if (!identity) {
    const message = `${label} didn't confirm this sign-in. Try again.`;
    throw new ApiError(401, "invalid_identity_token", message);
  }

  const { subject, email, name } = identity;
  const displayName = findValidName([suggestedName, name, email.split("@")[0]]) ?? `${label} user`;
  return { provider, subject, email, displayName };
}

function findValidName(candidates: (string | undefined)[]): string | undefined {
  return candidates.map((candidate) => nameSchema.safeParse(candidate).data).find(Boolean);
}
