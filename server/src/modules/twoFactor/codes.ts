import { eq } from "drizzle-orm";

import { ACCOUNT_ERROR_CODES } from "@domain/account";

import { authenticators } from "../../database/schema/credentials";
import { runAccountTransaction, type Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import { decryptText } from "../auth/encryption";
import { hashRecoveryCode } from "./recoveryCodes";
import { findTotpStep, isTotpCode } from "./totp";

const CODE_RATE_LIMITS = ["codeAttemptsByUser", "dailyCodeAttemptsByUser"] as const;

export function createInvalidCodeError(
  message = "That code isn't right. Check it and try again.",
): ApiError {
  return new ApiError(401, ACCOUNT_ERROR_CODES.invalidCode, message);
}

/**
 * Runs `operation`, which checks a code, in an account transaction. The attempt is counted first,
 * so that parallel guesses cannot exceed the limit, and success clears the count.
 */
export async function limitCodeAttempts<Result>(
  dependencies: Dependencies,
  uid: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (const name of CODE_RATE_LIMITS) await dependencies.rateLimits.consume(name, uid);
  const result = await runAccountTransaction(dependencies, uid, operation);
  for (const name of CODE_RATE_LIMITS) await dependencies.rateLimits.reset(name, uid);
  return result;
}

/**
 * Uses up an authenticator code or a recovery code, or throws 401. Call it inside
 * `limitCodeAttempts`, with the user locked.
 */
export async function consumeCurrentCode(
  { config }: Dependencies,
  { db, now }: Transaction,
  uid: string,
  code: string | undefined,
): Promise<void> {
  if (code === undefined) {
    throw createInvalidCodeError("Enter a code from your authenticator, or a recovery code.");
  }
  const userFilter = eq(authenticators.uid, uid);
  const [authenticator] = await db.select().from(authenticators).where(userFilter);
  if (!authenticator?.encryptedSecret) throw createInvalidCodeError();

  if (isTotpCode(code)) {
    const secret = await decryptText(authenticator.encryptedSecret, config.SECRET_KEY);
    const step = findTotpStep(secret, code, now);
    if (step === null) throw createInvalidCodeError();
    if (step <= authenticator.lastUsedStep) {
      throw createInvalidCodeError("That code was already used. Wait for the next one.");
    }
    await db.update(authenticators).set({ lastUsedStep: step }).where(userFilter);
    return;
  }

  const codeHash = hashRecoveryCode(code);
  if (!authenticator.recoveryCodeHashes.includes(codeHash)) throw createInvalidCodeError();
  const recoveryCodeHashes = authenticator.recoveryCodeHashes.filter((hash) => hash !== codeHash);
  await db.update(authenticators).set({ recoveryCodeHashes }).where(userFilter);
}
