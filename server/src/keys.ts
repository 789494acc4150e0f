import { hkdfSync } from "node:crypto";

const KEY_LENGTH_BYTES = 32;

/** Derives an independent 256-bit key for each `purpose` from the configured `SECRET_KEY`. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", secretKey, "torquemark", purpose, KEY_LENGTH_BYTES));
}
