import { createHash, randomBytes } from "node:crypto";

/** Returns 32 random bytes in base64url. */
export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** For random values only: they cannot be guessed, so a fast hash without salt is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}
