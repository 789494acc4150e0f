export const SPREADSHEET_FORMATS = ["csv", "xlsx"] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export type Cell =
  | { type: "text"; text: string }
  /** `text` is what the spreadsheet displays, such as `000123` for the value 123. */
  | { type: "number"; text: string; value: number }
  | { type: "invalid"; text: string; message: string };

export interface SheetRow {
  /** 1-based, as a spreadsheet program numbers it. */
  rowNumber: number;
  /** Indexed by column. An empty cell is undefined. */
  cells: (Cell | undefined)[];
}

export interface Sheet {
  name: string;
  /** Without blank rows. */
  rows: SheetRow[];
  /** True for comma-separated text, which only regions with a decimal point produce. */
  hasDecimalPoint: boolean;
}

/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** The file cannot be read at all. `message` is shown to the user. */
export class UnreadableFileError extends Error {}

/** Removes differences that are invisible in a spreadsheet: padding, NBSP, decomposed accents. */
export function normalizeCellText(text: string): string {
  return text.normalize("NFC").replaceAll("\u00A0", " ").replaceAll("\r\n", "\n").trim();
}

export function createTextCell(rawText: string): Cell | undefined {
  const text = normalizeCellText(rawText);
  return text === "" ? undefined : { type: "text", text };
}

/** Returns `storedText` when the cell is empty or differs from it only invisibly. */
export function mergeText<Stored extends string | null>(
  cellText: string | undefined,
  storedText: Stored,
): string | Stored {
  return cellText === undefined || cellText === normalizeCellText(storedText ?? "")
    ? storedText
    : cellText;
}

/** Returns the form in which checklist names, step titles and cause codes are compared. */
export function getNameKey(name: string): string {
  return normalizeCellText(name).toLowerCase();
}
