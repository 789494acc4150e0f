import { createHash } from "node:crypto";

/** Returns a number from 0 to 1 that depends only on `key`, so every run seeds the same data. */
export function getStableFraction(key: string): number {
  return createHash("sha256").update(key).digest().readUInt16BE() / 0xffff;
}
