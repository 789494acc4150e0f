/** Returns the first letters of the first and the last word, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return [letters[0], letters.length > 1 ? letters[letters.length - 1] : ""].join("").toUpperCase();
}

/** Joins the parts that are present, as in `#1042 · Quarterly inspection`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
