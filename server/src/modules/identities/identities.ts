import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";

import { identities } from "../../database/schema/credentials";
import { users } from "../../database/schema/users";
import { runAccountTransaction, type Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { User } from "../../schemas/account";
import { getProfile } from "../account/profile";
import type { SignInResult } from "../auth/credentialSchemas";
import { startSessionOrChallenge } from "../auth/sessions";
import { lockSignedInUser, lockUser, type Caller } from "../auth/users";
import { PROVIDER_LABELS, type ProviderIdentity } from "./providerCredentials";

/** An unknown identity gets a new account, even when another account has the same email. */
export function signInWithIdentity(
  dependencies: Dependencies,
  identity: ProviderIdentity,
): Promise<SignInResult> {
  return runAccountTransaction(dependencies, null, async (transaction) => {
    const uid =
      (await lockIdentityOwner(transaction, identity)) ?? (await createUser(transaction, identity));
    const user = await lockUser(transaction, uid);
    await saveIdentity(transaction, uid, identity);
    return startSessionOrChallenge(dependencies, transaction, user);
  });
}

export function linkIdentity(
  dependencies: Dependencies,
  caller: Caller,
  identity: ProviderIdentity,
): Promise<User> {
  const label = PROVIDER_LABELS[identity.provider];
  return runAccountTransaction(dependencies, caller.uid, async (transaction) => {
    const ownerUid = await lockIdentityOwner(transaction, identity);
    await lockSignedInUser(transaction, caller);
    if (ownerUid !== undefined && ownerUid !== caller.uid) {
      const message = `This ${label} account signs in to another Torquemark account. To link it here, sign in with it and delete that account first.`;
      throw new ApiError(409, "identity_in_use", message);
    }
    const { providers } = await getProfile(transaction, caller.uid);
    if (ownerUid === undefined && providers.includes(identity.provider)) {
      const message = `Another ${label} account is already linked to yours.`;
      throw new ApiError(409, "provider_already_linked", message);
    }
    await saveIdentity(transaction, caller.uid, identity);
    return getProfile(transaction, caller.uid);
  });
}

/** Returns the uid that the identity signs in to. The lock also covers one with no row yet. */
async function lockIdentityOwner(
  { client, db }: Transaction,
  { provider, subject }: ProviderIdentity,
): Promise<string | undefined> {
  await client.query("select pg_advisory_xact_lock(hashtext($1), hashtext($2))", [
    provider,
    subject,
  ]);
  const [row] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return row?.uid;
}

async function createUser(
  { db }: Transaction,
  { email, displayName }: ProviderIdentity,
): Promise<string> {
  const id = randomUUID();
  await db.insert(users).values({ id, email, displayName });
  return id;
}

/** Keeps the stored refresh token when `identity` has none. */
async function saveIdentity(
  { db }: Transaction,
  uid: string,
  { provider, subject, encryptedRefreshToken }: ProviderIdentity,
): Promise<void> {
  await db
    .insert(identities)
    .values({ provider, subject, uid, encryptedRefreshToken })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { uid, encryptedRefreshToken },
    });
}
