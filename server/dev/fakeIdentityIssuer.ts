import { generateKeyPair, SignJWT } from "jose";
import { z } from "zod";

import type { IdentityProviders } from "../src/modules/identities/identityProviders";
import { APPLE_ISSUER } from "../src/modules/identities/identityTokens";
import { identityProviderSchema } from "../src/schemas/account";

const ALGORITHM = "RS256";
const CLIENT_ID = "torquemark-dev";
const ISSUERS = { apple: APPLE_ISSUER, google: "https://accounts.google.com" };

export const identityRequestSchema = z.object({
  provider: identityProviderSchema,
  email: z.email(),
  nonce: z.string().optional(),
  name: z.string().optional(),
});

/** Stands in for Apple and Google, with a key pair that lasts as long as the process. */
export interface FakeIdentityIssuer {
  identityProviders: IdentityProviders;
  /** The same `email` always gets the same subject. */
  issueToken(request: z.infer<typeof identityRequestSchema>): Promise<string>;
}

export function createFakeIdentityIssuer(): FakeIdentityIssuer {
  const keyPair = generateKeyPair(ALGORITHM);
  const settings = { keySet: async () => (await keyPair).publicKey, clientIds: [CLIENT_ID] };
  return {
    identityProviders: { apple: settings, google: settings, appleGrants: null },
    async issueToken({ provider, email, nonce, name }) {
      return new SignJWT({ email, email_verified: true, nonce, name })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuer(ISSUERS[provider])
        .setAudience(CLIENT_ID)
        .setSubject(`${provider}:${email}`)
        .setIssuedAt()
        .setExpirationTime("10m")
        .sign((await keyPair).privateKey);
    },
  };
}
