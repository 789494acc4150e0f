const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/u;

/** PostgreSQL's `text` and `jsonb` hold neither a NUL character nor an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !UNSTORABLE_PATTERN.test(text);
}

/** Removes what `isStorableText` rejects. A length limit can cut an emoji in half, for example. */
export function toStorableText(text: string): string {
  return text.replace(new RegExp(UNSTORABLE_PATTERN, "gu"), "");
}
