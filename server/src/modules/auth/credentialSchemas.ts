import { z } from "@hono/zod-openapi";

import { normalizeEmail } from "@domain/account";
import { LIMITS } from "@domain/limits";

import { tokenPairSchema } from "../../schemas/account";

const EMAIL_MAX_LENGTH = 254;

export const emailSchema = z
  .string()
  .max(EMAIL_MAX_LENGTH)
  .overwrite(normalizeEmail)
  .regex(z.regexes.html5Email, "must be an email address");

/** A password to check. The length rule is not applied, so a short guess is simply wrong. */
export const passwordSchema = z.string().min(1).max(LIMITS.passwordMaxLength);

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, `must have at least ${LIMITS.passwordMinLength} characters`)
  .max(LIMITS.passwordMaxLength);

/** A token or secret that this server generated. */
export const secretSchema = z.string().min(1).max(LIMITS.codeLength);

export const twoFactorCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/\s/g, ""))
  .min(1)
  .openapi({ description: "The authenticator's 6 digits, or a recovery code." });

export const signInResultSchema = z
  .union([tokenPairSchema, z.object({ totpChallenge: z.string() })])
  .openapi("SignInResult", {
    description: "A user with two-factor gets a challenge to pass to `POST /auth/totp/verify`.",
  });

export type SignInResult = z.infer<typeof signInResultSchema>;
