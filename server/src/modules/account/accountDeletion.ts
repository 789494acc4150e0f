import { eq } from "drizzle-orm";

import { ACCOUNT_ERROR_CODES } from "@domain/account";

import { users } from "../../database/schema/users";
import type { Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import { loadUser, lockSignedInUser, runSignedInTransaction, type Caller } from "../auth/users";
import { findStoredAppleGrant, revokeStoredAppleGrant } from "../identities/storedAppleGrants";
import { consumeCurrentCode, limitCodeAttempts } from "../twoFactor/codes";
import { assertCurrentPassword } from "./currentPassword";

interface DeletionRequest {
  password?: string;
  code?: string;
  clientAddress: string;
}

/** Deletes the user and their credentials. Their member records stay, so history keeps the name. */
export async function deleteAccount(
  dependencies: Dependencies,
  caller: Caller,
  { password = "", code, clientAddress }: DeletionRequest,
): Promise<void> {
  const { uid } = caller;
  const user = await runSignedInTransaction(dependencies, caller, (transaction) =>
    loadUser(transaction, uid),
  );
  if (user.passwordHash !== null) {
    await assertCurrentPassword(dependencies, user, password, clientAddress);
  }

  const appleGrant = await limitCodeAttempts(dependencies, uid, async (transaction) => {
    const { totpEnrolled } = await lockSignedInUser(transaction, caller);
    await leaveOrganizations(transaction);
    if (totpEnrolled) await consumeCurrentCode(dependencies, transaction, uid, code);
    const storedGrant = await findStoredAppleGrant(transaction, uid);
    await transaction.db.delete(users).where(eq(users.id, uid));
    return storedGrant;
  });

  if (appleGrant) await revokeStoredAppleGrant(dependencies, appleGrant);
}

async function leaveOrganizations({ client }: Transaction): Promise<void> {
  const { rows } = await client.query<{ name: string }>("select leave_organizations() as name");
  if (rows.length === 0) return;
  const orgNames = new Intl.ListFormat("en").format(rows.map((row) => row.name));
  const message = `You are the only admin of ${orgNames}. Have another member made an admin first, then delete your account.`;
  throw new ApiError(409, ACCOUNT_ERROR_CODES.lastAdmin, message);
}
