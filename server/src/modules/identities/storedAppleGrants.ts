import { and, eq } from "drizzle-orm";

import { identities } from "../../database/schema/credentials";
import type { Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { decryptText, encryptText } from "../auth/encryption";
import { exchangeAppleAuthorizationCode, revokeAppleGrant } from "./appleGrants";

/** Returns the encrypted refresh token. A failure is only logged: the identity is proved already. */
export async function obtainAppleGrant(
  { config, identityProviders, logger }: Dependencies,
  authorizationCode: string | undefined,
): Promise<string | undefined> {
  const settings = identityProviders.appleGrants;
  if (!settings || !authorizationCode) return undefined;
  try {
    const refreshToken = await exchangeAppleAuthorizationCode(settings, authorizationCode);
    return await encryptText(refreshToken, config.SECRET_KEY);
  } catch (error) {
    logger.warn({ err: error }, "Apple authorization code exchange failed");
    return undefined;
  }
}

export async function findStoredAppleGrant(
  { db }: Transaction,
  uid: string,
): Promise<string | null> {
  const [identity] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.uid, uid), eq(identities.provider, "apple")));
  return identity?.encryptedRefreshToken ?? null;
}

/** A failure is only logged: the account's deletion or reset must go ahead regardless. */
export async function revokeStoredAppleGrant(
  { config, identityProviders, logger }: Dependencies,
  encryptedRefreshToken: string,
): Promise<void> {
  const settings = identityProviders.appleGrants;
  if (!settings) return;
  try {
    await revokeAppleGrant(settings, await decryptText(encryptedRefreshToken, config.SECRET_KEY));
  } catch (error) {
    logger.warn({ err: error }, "Apple token revocation failed");
  }
}
