export const INVITATION_STATES = ["pending", "expired", "revoked", "accepted"] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];

/** The `code` values of API errors that the account screens act on. */
export const ACCOUNT_ERROR_CODES = {
  /** 401: wrong email or password. */
  invalidCredentials: "invalid_credentials",
  /** 401: wrong, expired or already used authenticator code or recovery code. */
  invalidCode: "invalid_code",
  /** 401: the `totpChallenge` is unknown, used or expired, so the sign-in starts again. */
  challengeExpired: "challenge_expired",
  /** 422: the password reset code is unknown, used or expired. */
  invalidResetCode: "invalid_reset_code",
  /** 404: no invitation has this ID and secret. */
  invitationNotFound: "invitation_not_found",
  /** 409: the invited email has an account, and the caller is signed out. */
  signInRequired: "sign_in_required",
  /** 409: the invited email has an account, and the caller is signed in to another one. */
  wrongAccount: "wrong_account",
  /** 409: the caller's email differs from the invited one, and `confirmOtherEmail` is not set. */
  confirmationRequired: "confirmation_required",
  /** 409: the account is already an active member of the organization. */
  alreadyMember: "already_member",
  /** 409: the change would leave an organization without an admin. */
  lastAdmin: "last_admin",
} as const;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
