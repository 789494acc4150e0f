import { CompactEncrypt, compactDecrypt } from "jose";

import { deriveKey } from "../../keys";

const KEY_PURPOSE = "encryption-at-rest";

/** Encrypts `plaintext` for storage, as a JWE with AES-256-GCM. */
export function encryptText(plaintext: string, secretKey: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveKey(secretKey, KEY_PURPOSE));
}

export async function decryptText(ciphertext: string, secretKey: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, deriveKey(secretKey, KEY_PURPOSE));
  return Buffer.from(plaintext).toString();
}
