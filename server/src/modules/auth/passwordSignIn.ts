import { ACCOUNT_ERROR_CODES } from "@domain/account";

import { runAccountTransaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { SignInResult } from "./credentialSchemas";
import { verifyPassword } from "./passwords";
import { startSessionOrChallenge } from "./sessions";
import { findPasswordUser, lockUser } from "./users";

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

export function createInvalidCredentialsError(message = "Wrong email or password."): ApiError {
  return new ApiError(401, ACCOUNT_ERROR_CODES.invalidCredentials, message);
}

export async function signInWithPassword(
  dependencies: Dependencies,
  attempt: PasswordAttempt,
): Promise<SignInResult> {
  const user = await runAccountTransaction(dependencies, null, (transaction) =>
    findPasswordUser(transaction, attempt.email),
  );
  const isCorrect = await checkPassword(dependencies, user?.passwordHash ?? null, attempt);
  if (!user || !isCorrect) throw createInvalidCredentialsError();

  return runAccountTransaction(dependencies, user.id, async (transaction) => {
    const lockedUser = await lockUser(transaction, user.id);
    // The password may have changed while the hash was being checked.
    if (lockedUser.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return startSessionOrChallenge(dependencies, transaction, lockedUser);
  });
}

/**
 * Verifies a password under the rate limits. Only failures count, so a team that signs in from
 * one address never locks itself out.
 */
export async function checkPassword(
  { rateLimits }: Dependencies,
  passwordHash: string | null,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<boolean> {
  async function assertAttemptsRemaining(): Promise<void> {
    await rateLimits.assertRemaining("wrongPasswordsByAddress", clientAddress);
    await rateLimits.assertRemaining("wrongPasswordsByEmail", email);
  }

  await assertAttemptsRemaining();
  if (!(await verifyPassword(passwordHash, password))) {
    await rateLimits.consume("wrongPasswordsByEmail", email);
    await rateLimits.consume("wrongPasswordsByAddress", clientAddress);
    return false;
  }
  // Parallel guesses all pass the first check, so a correct one must pass it again.
  await assertAttemptsRemaining();
  await rateLimits.reset("wrongPasswordsByEmail", email);
  return true;
}
