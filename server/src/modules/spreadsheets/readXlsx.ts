import { once } from "node:events";
import { finished } from "node:stream/promises";
import { Worker } from "node:worker_threads";

import { SSF, type CellObject } from "@e965/xlsx";
import { fromBufferPromise } from "yauzl";

import { ApiError } from "../../errors";
import { createDecompressedSizeError, MAX_DECOMPRESSED_BYTES } from "./importLimits";
import { createTextCell, UnreadableFileError, type Cell, type Sheet } from "./sheet";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
/** Spreadsheets keep 15 significant digits and replace the rest with zeros. */
const FIRST_INEXACT_INTEGER = 1e15;
const WORKER_URL = new URL("./workbookWorker.js", import.meta.url);
const WORKER_HEAP_LIMIT_MB = 512;
const WORKER_TIMEOUT_MS = 60_000;

/** What the worker returns for each visible sheet. */
interface SourceSheet {
  name: string;
  rows: { rowNumber: number; cells: (string | CellObject)[] }[];
}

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

/**
 * Parsing takes seconds, and a small file can describe a range of billions of cells. In a worker,
 * neither stops the server from answering other requests.
 */
async function parseInWorker(bytes: Buffer): Promise<SourceSheet[]> {
  const worker = new Worker(WORKER_URL, {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  try {
    const [sheets] = await once(worker, "message", {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    return sheets as SourceSheet[];
  } finally {
    await worker.terminate();
  }
}

async function readSourceSheets(bytes: Buffer): Promise<SourceSheet[]> {
  try {
    await assertDecompressedSize(bytes);
    return await parseInWorker(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new UnreadableFileError(
      "The file is damaged, too complex or not an XLSX workbook. Save its table as CSV.",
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

function toCell(source: string | CellObject): Cell | undefined {
  if (typeof source === "string") return createTextCell(source);
  if (source.t !== "e") return toNumberCell(Number(source.v), source);
  const text = source.w ?? "an error";
  return {
    type: "invalid",
    text,
    message: `The cell's formula gives ${text}. Correct it or type the value.`,
  };
}

/** Returns the visible sheets in the order of their tabs. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  return (await readSourceSheets(bytes)).map(({ name, rows }) => ({
    name,
    rows: rows
      .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(toCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
    hasDecimalPoint: false,
  }));
}
