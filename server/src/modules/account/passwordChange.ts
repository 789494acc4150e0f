import { eq } from "drizzle-orm";

import { users } from "../../database/schema/users";
import { runAccountTransaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import { hashPassword } from "../auth/passwords";
import { endUserSessions } from "../auth/sessions";
import { loadUser, lockSignedInUser, runSignedInTransaction, type Caller } from "../auth/users";
import { assertCurrentPassword } from "./currentPassword";

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
  clientAddress: string;
}

/** Ends every sign-in except the caller's. */
export async function changePassword(
  dependencies: Dependencies,
  caller: Caller,
  { currentPassword, newPassword, clientAddress }: PasswordChange,
): Promise<void> {
  const user = await runSignedInTransaction(dependencies, caller, (transaction) =>
    loadUser(transaction, caller.uid),
  );
  if (user.passwordHash === null) {
    const message = "This account signs in with Apple or Google and has no password.";
    throw new ApiError(409, "no_password", message);
  }
  await assertCurrentPassword(dependencies, user, currentPassword, clientAddress);
  const passwordHash = await hashPassword(newPassword);

  await runAccountTransaction(dependencies, caller.uid, async (transaction) => {
    await lockSignedInUser(transaction, caller);
    await transaction.db.update(users).set({ passwordHash }).where(eq(users.id, caller.uid));
    await endUserSessions(transaction, caller.uid, caller.sessionId);
  });
}
