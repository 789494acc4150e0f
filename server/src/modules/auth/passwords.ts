import { hash, verify } from "@node-rs/argon2";

// OWASP's minimum for argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does the same work when `passwordHash` is null, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}

/** Keyboards differ in whether they send "é" as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize("NFKC");
}
