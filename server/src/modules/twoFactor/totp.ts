import { Secret, TOTP } from "otpauth";

export function generateTotpSecret(): string {
  return new Secret({ size: 20 }).base32;
}

export function formatOtpauthUri(secret: string, email: string): string {
  return new TOTP({ issuer: "Torquemark", label: email, secret }).toString();
}

export function isTotpCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

/**
 * Returns the 30-second time step whose code is `code`, accepting one step either side of `now`.
 * Returns null when there is none.
 */
export function findTotpStep(secret: string, code: string, now: Date): number | null {
  if (!isTotpCode(code)) return null;
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
