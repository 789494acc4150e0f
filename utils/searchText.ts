const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case and accents, so that `munchen` finds `München`. */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Splits a query into normalized words, each of which must occur in a match. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
