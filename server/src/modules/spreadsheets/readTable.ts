import { LIMITS } from "@domain/limits";

import type { ImportError } from "../../schemas/imports";
import { createFileSizeError, createRowCountError } from "./importLimits";
import { readCsv } from "./readCsv";
import { isZipArchive, readXlsx } from "./readXlsx";
import { HEADER_SEARCH_ROW_COUNT, UnreadableFileError, type Sheet, type SheetRow } from "./sheet";
import { TableRow } from "./tableRow";

export interface TableFormat<Column extends string> {
  columns: readonly Column[];
  requiredColumns: readonly Column[];
  /** Other header names that are accepted for a column. */
  aliases?: Record<string, Column>;
}

export interface Table<Column extends string> {
  /** The columns that the file has. */
  columns: Column[];
  rows: TableRow<Column>[];
  /** The rows append to this array as their cells are read. */
  errors: ImportError[];
  warnings: string[];
}

type ColumnLookup<Column> = (headerText: string | undefined) => Column | undefined;

interface Header<Column> {
  sheet: Sheet;
  row: SheetRow;
  /** Indexed like the row's cells; undefined for an empty or unknown name. */
  columns: (Column | undefined)[];
}

/** `QR value`, `qrValue` and `qr_value` name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function createColumnLookup<Column extends string>(
  format: TableFormat<Column>,
): ColumnLookup<Column> {
  const names = [
    ...format.columns.map((column) => [column, column] as const),
    ...Object.entries(format.aliases ?? {}),
  ];
  const columnByName = new Map(names.map(([name, column]) => [normalizeColumnName(name), column]));
  return (headerText = "") => columnByName.get(normalizeColumnName(headerText));
}

/** The header is the first of the leading rows with the most known column names. */
function findHeader<Column>(
  sheet: Sheet,
  findColumn: ColumnLookup<Column>,
): Header<Column> | undefined {
  const candidates = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ sheet, row, columns: row.cells.map((cell) => findColumn(cell?.text)) }));
  const matchCounts = candidates.map(({ columns }) => new Set(columns.filter(Boolean)).size);
  return candidates[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

function getHeaderErrors<Column extends string>(
  header: Header<Column>,
  format: TableFormat<Column>,
): ImportError[] {
  const row = header.row.rowNumber;
  return format.columns.flatMap((column) => {
    const count = header.columns.filter((candidate) => candidate === column).length;
    if (count > 1)
      return [{ row, column, message: `The header has ${count} ${column} columns. Keep one.` }];
    if (count === 0 && format.requiredColumns.includes(column)) {
      return [{ row, column, message: `The header has no ${column} column.` }];
    }
    return [];
  });
}

function createFailedTable<Column extends string>(errors: ImportError[]): Table<Column> {
  return { columns: [], rows: [], errors, warnings: [] };
}

function createTable<Column extends string>({
  sheet,
  row: headerRow,
  columns,
}: Header<Column>): Table<Column> {
  const dataRows = sheet.rows.filter((row) => row.rowNumber > headerRow.rowNumber);
  if (dataRows.length === 0)
    throw new UnreadableFileError("The file has no rows below its header.");
  if (dataRows.length > LIMITS.importRowCount) throw createRowCountError();

  const columnIndexes = new Map(
    columns.flatMap((column, index) => (column ? [[column, index] as const] : [])),
  );
  const errors: ImportError[] = [];
  const context = { columnIndexes, errors, hasDecimalPoint: sheet.hasDecimalPoint };
  const columnCount = headerRow.cells.findLastIndex(Boolean) + 1;

  const rows = dataRows.flatMap((row) => {
    if (row.cells.findLastIndex(Boolean) < columnCount) return [new TableRow(row, context)];
    const message =
      "The row has more values than the header has columns. In a CSV file, put quotation marks around a value that contains the separator.";
    errors.push({ row: row.rowNumber, column: null, message });
    return [];
  });
  const warnings = headerRow.cells.flatMap((cell, index) =>
    cell && !columns[index] ? [`The column "${cell.text}" is unknown and is not imported.`] : [],
  );
  return { columns: [...columnIndexes.keys()], rows, errors, warnings };
}

async function readFirstTable<Column extends string>(
  bytes: Buffer,
  format: TableFormat<Column>,
): Promise<Table<Column>> {
  const findColumn = createColumnLookup(format);
  const sheets = isZipArchive(bytes)
    ? await readXlsx(bytes)
    : [readCsv(bytes, (text) => findColumn(text) !== undefined)];
  if (sheets.every((sheet) => sheet.rows.length === 0))
    throw new UnreadableFileError("The file is empty.");

  const headers = sheets.flatMap((sheet) => findHeader(sheet, findColumn) ?? []);
  if (!headers[0]) {
    throw new UnreadableFileError(
      `The file has no header row. It needs the columns ${format.requiredColumns.join(", ")}.`,
    );
  }
  const [header, ...skippedHeaders] = headers.filter(
    (candidate) => getHeaderErrors(candidate, format).length === 0,
  );
  if (!header) return createFailedTable(getHeaderErrors(headers[0], format));

  const table = createTable(header);
  for (const { sheet } of skippedHeaders) {
    table.warnings.push(
      `The sheet "${sheet.name}" is not imported. Only "${header.sheet.name}" is.`,
    );
  }
  return table;
}

/**
 * Reads the table in a CSV or XLSX file; the content decides which. A file past a size limit
 * throws `too_large`. Every other defect is returned in `errors`.
 */
export async function readTable<Column extends string>(
  bytes: Buffer,
  format: TableFormat<Column>,
): Promise<Table<Column>> {
  if (bytes.length > LIMITS.importBytes) throw createFileSizeError();
  try {
    return await readFirstTable(bytes, format);
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return createFailedTable([{ row: null, column: null, message: error.message }]);
  }
}
