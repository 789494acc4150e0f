import { eq } from "drizzle-orm";

import { authenticators } from "../../database/schema/credentials";
import { users } from "../../database/schema/users";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import { listMemberships } from "../account/profile";
import { decryptText, encryptText } from "../auth/encryption";
import { endUserSessions } from "../auth/sessions";
import { lockSignedInUser, type Caller } from "../auth/users";
import { consumeCurrentCode, createInvalidCodeError, limitCodeAttempts } from "./codes";
import { generateRecoveryCodes, hashRecoveryCode } from "./recoveryCodes";
import { findTotpStep, formatOtpauthUri, generateTotpSecret } from "./totp";

/** An authenticator that is already enrolled keeps working until the new one is confirmed. */
export function startEnrollment(
  dependencies: Dependencies,
  caller: Caller,
  currentCode: string | undefined,
): Promise<{ otpauthUri: string; secret: string }> {
  const { uid } = caller;
  return limitCodeAttempts(dependencies, uid, async (transaction) => {
    const user = await lockSignedInUser(transaction, caller);
    if (user.totpEnrolled) await consumeCurrentCode(dependencies, transaction, uid, currentCode);

    const secret = generateTotpSecret();
    const encryptedPendingSecret = await encryptText(secret, dependencies.config.SECRET_KEY);
    await transaction.db
      .insert(authenticators)
      .values({ uid, encryptedPendingSecret })
      .onConflictDoUpdate({ target: authenticators.uid, set: { encryptedPendingSecret } });
    return { otpauthUri: formatOtpauthUri(secret, user.email || user.displayName), secret };
  });
}

/** Returns new recovery codes, and ends the other sign-ins, which never passed this factor. */
export function confirmEnrollment(
  dependencies: Dependencies,
  caller: Caller,
  code: string,
): Promise<string[]> {
  const { uid } = caller;
  return limitCodeAttempts(dependencies, uid, async (transaction) => {
    const { db, now } = transaction;
    await lockSignedInUser(transaction, caller);
    const [row] = await db.select().from(authenticators).where(eq(authenticators.uid, uid));
    if (!row?.encryptedPendingSecret) {
      throw new ApiError(409, "enrollment_not_started", "Start the two-factor setup again.");
    }
    const secret = await decryptText(row.encryptedPendingSecret, dependencies.config.SECRET_KEY);
    const step = findTotpStep(secret, code, now);
    if (step === null) throw createInvalidCodeError();

    const recoveryCodes = generateRecoveryCodes();
    await db
      .update(authenticators)
      .set({
        encryptedSecret: row.encryptedPendingSecret,
        encryptedPendingSecret: null,
        lastUsedStep: step,
        recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode),
      })
      .where(eq(authenticators.uid, uid));
    await db.update(users).set({ totpEnrolled: true }).where(eq(users.id, uid));
    await endUserSessions(transaction, uid, caller.sessionId);
    return recoveryCodes;
  });
}

export function removeEnrollment(
  dependencies: Dependencies,
  caller: Caller,
  currentCode: string,
): Promise<void> {
  const { uid } = caller;
  return limitCodeAttempts(dependencies, uid, async (transaction) => {
    await lockSignedInUser(transaction, caller);
    const memberships = await listMemberships(transaction, uid);
    const requiringOrgName = memberships.find((membership) => membership.requireTotp)?.orgName;
    if (requiringOrgName !== undefined) {
      const message = `${requiringOrgName} requires two-factor authentication. You can replace your authenticator, but not remove it.`;
      throw new ApiError(409, "totp_mandatory", message);
    }
    await consumeCurrentCode(dependencies, transaction, uid, currentCode);
    await transaction.db.delete(authenticators).where(eq(authenticators.uid, uid));
    await transaction.db.update(users).set({ totpEnrolled: false }).where(eq(users.id, uid));
  });
}
