import { randomInt } from "node:crypto";

import { hashSecret } from "../auth/secrets";

const RECOVERY_CODE_COUNT = 10;

// 16 of these characters give 79 bits. 0, 1, I, L and O are left out because they look alike.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

export function generateRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    Array.from({ length: GROUP_COUNT }, generateGroup).join("-"),
  );
}

/** Ignores case and hyphens. */
export function hashRecoveryCode(code: string): string {
  return hashSecret(code.toUpperCase().replaceAll("-", ""));
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}
