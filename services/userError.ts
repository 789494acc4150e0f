/** An error whose message is a sentence for the user. */
export class UserError extends Error {}

const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export const STORAGE_FULL_MESSAGE =
  "This phone is out of storage. Your earlier work is safe. Free up some space and try again.";

export function isStorageFullError(error: unknown): boolean {
  if (error instanceof UserError) return error.message === STORAGE_FULL_MESSAGE;
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns a sentence that can be shown for any error. It never exposes technical text. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isStorageFullError(error)) return STORAGE_FULL_MESSAGE;
  return "Something went wrong. Your saved work is safe. Try again.";
}
