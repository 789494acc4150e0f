import * as z from "zod/mini";

import { parseInvitationCode, parsePasswordResetCode } from "@/domain/accountLinks";
import { LIMITS } from "@/domain/limits";

const TOTP_CODE_LENGTH = 6;
export const NEW_PASSWORD_HINT = `At least ${LIMITS.passwordMinLength} characters.`;

const emailSchema = z.pipe(
  z.string().check(z.trim(), z.minLength(1, "Enter your email")),
  z.email("Enter an email like name@example.com"),
);

const currentPasswordSchema = z.string().check(z.minLength(1, "Enter your password"));

const newPasswordSchema = z
  .string()
  .check(
    z.minLength(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`),
    z.maxLength(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters`),
  );

const displayNameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, "Enter your name"),
    z.maxLength(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`),
  );

// Authenticator apps show a code as "123 456", and some copy the space too.
const totpCodeSchema = z.string().check(
  z.overwrite((text: string) => text.replace(/\s/g, "")),
  z.regex(new RegExp(`^\\d{${TOTP_CODE_LENGTH}}$`), `Enter the ${TOTP_CODE_LENGTH}-digit code`),
);

/** A code from the authenticator app, or a recovery code. */
const secondFactorSchema = z.string().check(z.trim(), z.minLength(1, "Enter the code"));

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .check(
      z.refine((text) => parsePasswordResetCode(text) !== null, "Paste the whole code or link"),
    ),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const editNameSchema = z.object({ displayName: displayNameSchema });

export const newAccountSchema = z.object({
  displayName: displayNameSchema,
  password: newPasswordSchema,
});

export const invitationCodeSchema = z.object({
  code: z
    .string()
    .check(z.refine((text) => parseInvitationCode(text) !== null, "Paste the whole code or link")),
});

export const totpCodeFormSchema = z.object({ code: totpCodeSchema });

export const secondFactorFormSchema = z.object({ code: secondFactorSchema });

/** Requires only the credentials that the account has. */
export function createDeleteAccountSchema(user: {
  hasPassword: boolean;
  totpEnrolled: boolean;
}): z.ZodMiniObject<Record<"password" | "code", z.ZodMiniString<string>>> {
  return z.object({
    password: user.hasPassword ? currentPasswordSchema : z.string(),
    code: user.totpEnrolled ? secondFactorSchema : z.string(),
  });
}
