// The app, the PDF and the report page show these alike.

/** Returns the first letters of the first and the last word, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return [letters[0], letters.length > 1 ? letters[letters.length - 1] : ""].join("").toUpperCase();
}

/** Returns a video's length, as in `0:42`. */
export function formatClipDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
