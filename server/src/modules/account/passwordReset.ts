import { eq } from "drizzle-orm";

import { ACCOUNT_ERROR_CODES } from "@domain/account";
import { formatWebLink } from "@domain/accountLinks";

import { identities } from "../../database/schema/credentials";
import { users } from "../../database/schema/users";
import { runAccountTransaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { SignInResult } from "../auth/credentialSchemas";
import {
  consumeOneTimeToken,
  createOneTimeToken,
  findOneTimeTokenUid,
} from "../auth/oneTimeTokens";
import { hashPassword } from "../auth/passwords";
import { endUserSessions, startSessionOrChallenge } from "../auth/sessions";
import { findPasswordUser, loadUser, lockUser } from "../auth/users";
import { findStoredAppleGrant, revokeStoredAppleGrant } from "../identities/storedAppleGrants";
import type { MailMessage } from "../mail/mailer";
import { renderLinkEmail } from "../mail/renderEmail";
import { requireMailer } from "../mail/requireMailer";

/** Answers alike whether or not `email` has an account. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { config, logger, rateLimits } = dependencies;
  const mailer = requireMailer(dependencies);
  await rateLimits.consume("resetEmailsByAddress", clientAddress);
  await rateLimits.consume("resetEmailsByEmail", email);

  const code = await runAccountTransaction(dependencies, null, async (transaction) => {
    const user = await findPasswordUser(transaction, email);
    return user && createOneTimeToken(transaction, "password_reset", user.id);
  });
  if (!code) return;

  // Not awaited: the time that SMTP takes, or its failure, would reveal that the account exists.
  mailer
    .send(renderPasswordResetEmail(config.PUBLIC_URL, email, code))
    .catch((error: unknown) => logger.error({ err: error }, "Password reset email failed"));
}

/**
 * Sets the password, ends every sign-in and starts a new one. It also unlinks Apple and Google,
 * because whoever had the old password could have linked their own identity to keep access.
 */
export async function resetPassword(
  dependencies: Dependencies,
  code: string,
  password: string,
): Promise<SignInResult> {
  const { id: uid, email } = await runAccountTransaction(
    dependencies,
    null,
    async (transaction) => {
      const tokenUid = await findOneTimeTokenUid(transaction, "password_reset", code);
      if (!tokenUid) throw createInvalidResetCodeError();
      return loadUser(transaction, tokenUid);
    },
  );
  const passwordHash = await hashPassword(password);
  await dependencies.rateLimits.reset("wrongPasswordsByEmail", email);

  const { result, appleGrant } = await runAccountTransaction(
    dependencies,
    uid,
    async (transaction) => {
      const user = await lockUser(transaction, uid);
      if (!(await consumeOneTimeToken(transaction, "password_reset", code))) {
        throw createInvalidResetCodeError();
      }
      await transaction.db.update(users).set({ passwordHash }).where(eq(users.id, uid));
      await endUserSessions(transaction, uid);
      const storedGrant = await findStoredAppleGrant(transaction, uid);
      await transaction.db.delete(identities).where(eq(identities.uid, uid));
      return {
        result: await startSessionOrChallenge(dependencies, transaction, user),
        appleGrant: storedGrant,
      };
    },
  );
  if (appleGrant) await revokeStoredAppleGrant(dependencies, appleGrant);
  return result;
}

function createInvalidResetCodeError(): ApiError {
  const message = "This reset code has expired or was already used. Request a new one.";
  return new ApiError(422, ACCOUNT_ERROR_CODES.invalidResetCode, message);
}

function renderPasswordResetEmail(publicUrl: string, to: string, code: string): MailMessage {
  return renderLinkEmail({
    to,
    subject: "Reset your Torquemark password",
    heading: "Reset your password",
    message: `We received a request to reset the password for ${to}. Open this email on your phone to choose a new one.`,
    actionLabel: "Choose a new password",
    link: formatWebLink(publicUrl, "reset-password", code),
    codeInstructions: "Or tap “Forgot password?” in the app and paste this code:",
    code,
    footnote:
      "The link works once, for 1 hour. After a reset, link Apple or Google again in Settings if you use them. If you didn't ask for it, ignore this email: your password stays the same.",
  });
}
