import { randomUUID } from "node:crypto";

import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";

import { generateEmail } from "./accounts";

export const CLIENT_ID = "com.example.torquemark";

const ISSUERS = { apple: "https://appleid.apple.com", google: "https://accounts.google.com" };

/** Signs identity tokens of both providers with a local key. */
export async function createFakeIdentityProvider() {
  const { privateKey, publicKey } = await generateKeyPair("RS256");
  const keySet = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

  /** Returns the body that the app sends after the provider's sign-in sheet. */
  async function createCredential(provider: keyof typeof ISSUERS, claims: JWTPayload = {}) {
    const nonce = randomUUID();
    const identityToken = await new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      exp: Math.floor(Date.now() / 1000) + 600,
      sub: randomUUID(),
      email: generateEmail(),
      email_verified: true,
      nonce,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
    return { identityToken, nonce };
  }

  return { settings: { keySet, clientIds: [CLIENT_ID] }, createCredential };
}
