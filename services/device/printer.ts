/** An A4 page, in points. The HTML must declare the same values in CSS `@page` for Android. */
export const PAGE = { width: 595, height: 842, margin: 36 } as const;

/** Prints one document at a time, and rejects after a timeout. */
export interface Printer {
  /** Returns the URI of a temporary PDF file. Images in `html` must be data URIs. */
  printToFile(html: string): Promise<string>;
}
