import { finished } from "node:stream/promises";

import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from "@e965/xlsx";
import { fromBufferPromise } from "yauzl";

import { ApiError } from "../../errors";
import { createDecompressedSizeError, MAX_DECOMPRESSED_BYTES } from "./importLimits";
import { createTextCell, UnreadableFileError, type Cell, type Sheet, type SheetRow } from "./sheet";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
/** Spreadsheets keep 15 significant digits and replace the rest with zeros. */
const FIRST_INEXACT_INTEGER = 1e15;
const MAX_COLUMN_COUNT = 256;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** yauzl fails an entry as soon as it outgrows its declared size, so the sum can be trusted. */
async function assertDecompressedSize(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes);
  let totalBytes = 0;
  for await (const entry of archive.eachEntry()) {
    totalBytes += entry.uncompressedSize;
    if (totalBytes > MAX_DECOMPRESSED_BYTES) throw createDecompressedSizeError();
    const content = await archive.openReadStreamPromise(entry);
    await finished(content.resume());
  }
}

async function readWorkbook(bytes: Buffer): Promise<WorkBook> {
  try {
    await assertDecompressedSize(bytes);
    return read(bytes, { dense: true, cellNF: true, cellFormula: false, cellHTML: false });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new UnreadableFileError(
      "The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.",
      { cause: error },
    );
  }
}

function toNumberCell(
  value: number,
  { z: format = "General", w: displayedText }: CellObject,
): Cell {
  const text = displayedText?.trim() ?? String(value);
  if (SSF.is_date(format)) {
    const message = `The spreadsheet turned this value into a date (${text}). Format the column as text and type it again.`;
    return { type: "invalid", text, message };
  }
  if (Math.abs(value) >= FIRST_INEXACT_INTEGER) {
    return { type: "number", text: value.toExponential().toUpperCase(), value };
  }
  // The General format displays an exact 12-digit number as 1.23457E+11.
  return { type: "number", text: format === "General" ? String(value) : text, value };
}

function toCell(source: CellObject): Cell | undefined {
  if (source.t === "e") {
    const text = source.w ?? "an error";
    return {
      type: "invalid",
      text,
      message: `The cell's formula gives ${text}. Correct it or type the value.`,
    };
  }
  if (typeof source.v === "number") return toNumberCell(source.v, source);
  return createTextCell(String(source.v ?? ""));
}

function getRows(worksheet: WorkSheet | undefined): SheetRow[] {
  // `!data` and its rows are sparse arrays, whose holes `flatMap` and `map` skip.
  return (worksheet?.["!data"] ?? []).flatMap((sourceCells, rowIndex) => {
    const cells = sourceCells.slice(0, MAX_COLUMN_COUNT).map(toCell);
    return cells.some(Boolean) ? [{ rowNumber: rowIndex + 1, cells }] : [];
  });
}

/** Returns the visible sheets in the order of their tabs. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await readWorkbook(bytes);
  return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({ name, rows: getRows(workbook.Sheets[name]), hasDecimalPoint: false }),
  );
}
