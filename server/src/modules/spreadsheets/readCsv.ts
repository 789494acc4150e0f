import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, parse, type Options } from "csv-parse/sync";
import { chardet } from "jschardet";

import { LIMITS } from "@domain/limits";

import { unescapeFormula } from "./formulaEscaping";
import { createRowCountError } from "./importLimits";
import {
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  UnreadableFileError,
  type Sheet,
  type SheetRow,
} from "./sheet";

const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "windows-1252"];
const DELIMITERS = [",", ";", "\t"];
const MAX_ROW_COUNT = LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT;
/** Excel's last row. It bounds the work spent on rows that hold only delimiters. */
const MAX_ROW_NUMBER = 1_048_576;

const PARSE_OPTIONS: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: LIMITS.importBytes,
  });
  if (encoding === null) {
    throw new UnreadableFileError(
      "This is not a CSV or XLSX file. Save it in one of these formats, without a password.",
    );
  }
  return legacyHookDecode(bytes, encoding);
}

/** Returns the delimiter that splits the leading rows into the most known column names. */
function findDelimiter(text: string, isColumnName: (text: string) => boolean): string {
  const matchCounts = DELIMITERS.map((delimiter) => {
    const records = parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return Math.max(0, ...records.map((record) => record.filter(isColumnName).length));
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))] ?? ",";
}

export function readCsv(bytes: Buffer, isColumnName: (text: string) => boolean): Sheet {
  const text = decodeText(bytes);
  const delimiter = findDelimiter(text, isColumnName);
  const rows: SheetRow[] = [];
  let recordCount = 0;

  try {
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      on_record: (record, { empty_lines: emptyLineCount }) => {
        recordCount += 1;
        const rowNumber = recordCount + emptyLineCount;
        const cells = record.map((value) => createTextCell(unescapeFormula(value)));
        if (cells.some(Boolean)) rows.push({ rowNumber, cells });
        if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) throw createRowCountError();
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = recordCount + Number(error.empty_lines) + 1;
    throw new UnreadableFileError(
      `Row ${rowNumber} opens a quotation mark (") that is not closed.`,
      { cause: error },
    );
  }
  return { name: "", rows, hasDecimalPoint: delimiter === "," };
}
