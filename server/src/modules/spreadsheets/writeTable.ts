import { utils, write, type CellObject } from "@e965/xlsx";
import { stringify } from "csv-stringify/sync";

import { escapeFormula } from "./formulaEscaping";
import type { SpreadsheetFormat } from "./sheet";

type ExportValue = string | number | null | undefined;
export type ExportRow<Column extends string> = Partial<Record<Column, ExportValue>>;

export interface ExportTable<Column extends string = string> {
  sheetName: string;
  columns: readonly Column[];
  rows: ExportRow<Column>[];
}

const COLUMN_WIDTH = 22;
/** Keeps `000123` and `=1+1` as text when the user edits the cell. */
const TEXT_NUMBER_FORMAT = "@";

function writeCsv(records: ExportValue[][]): Buffer {
  const text = stringify(records, {
    // Excel reads a file without a byte-order mark as Windows-1252.
    bom: true,
    record_delimiter: "windows",
    // Excel splits at semicolons in many regions, which would start a new cell with a formula.
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormula },
  });
  return Buffer.from(text);
}

function toXlsxCell(value: ExportValue): CellObject | null {
  if (typeof value === "number") return { t: "n", v: value };
  if (!value) return null;
  // XLSX reads `_x0041_` as the letter A, and SheetJS does not escape that sequence.
  return { t: "s", v: value.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_"), z: TEXT_NUMBER_FORMAT };
}

function writeXlsx(records: ExportValue[][], table: ExportTable): Buffer {
  const worksheet = utils.aoa_to_sheet(
    records.map((record) => record.map(toXlsxCell)),
    { dense: true },
  );
  worksheet["!cols"] = table.columns.map(() => ({ wch: COLUMN_WIDTH }));
  const workbook = utils.book_new(worksheet, table.sheetName);
  return write(workbook, {
    type: "buffer",
    bookType: "xlsx",
    bookSST: true,
    compression: true,
  }) as Buffer;
}

export function writeTable(table: ExportTable, format: SpreadsheetFormat): Buffer {
  const dataRecords = table.rows.map((row) => table.columns.map((column) => row[column]));
  const records = [[...table.columns], ...dataRecords];
  return format === "csv" ? writeCsv(records) : writeXlsx(records, table);
}
