import { isStorableText } from "@domain/text";

import type { ImportError } from "../../schemas/imports";
import { parseNumberText } from "./parseNumberText";
import type { Cell, SheetRow } from "./sheet";

interface TableContext<Column> {
  columnIndexes: Map<Column, number>;
  hasDecimalPoint: boolean;
  errors: ImportError[];
}

const TRUE_WORDS = ["yes", "y", "true", "1", "x"];
const FALSE_WORDS = ["no", "n", "false", "0"];
const MAX_QUOTED_LENGTH = 60;

function quoteText(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

/**
 * One data row. Each `read` method returns undefined for an empty cell or an absent column. For an
 * invalid value it also records an error, so one pass finds every error in the file.
 */
export class TableRow<Column extends string> {
  readonly rowNumber: number;
  private readonly invalidColumns: (Column | null)[] = [];

  constructor(
    private readonly source: SheetRow,
    private readonly context: TableContext<Column>,
  ) {
    this.rowNumber = source.rowNumber;
  }

  get hasErrors(): boolean {
    return this.invalidColumns.length > 0;
  }

  /** Records the first error of each cell. A later one is usually its consequence. */
  addError(column: Column | null, message: string): undefined {
    if (this.invalidColumns.includes(column)) return;
    this.invalidColumns.push(column);
    this.context.errors.push({ row: this.rowNumber, column, message });
  }

  hasValue(column: Column): boolean {
    return this.getCell(column) !== undefined;
  }

  requireValues(columns: readonly Column[]): void {
    for (const column of columns) {
      if (!this.hasValue(column)) this.addError(column, `The ${column} is missing.`);
    }
  }

  /** `rowNumberByKey` is shared by the table's rows and collects the keys seen so far. */
  requireUnique(column: Column, key: string, rowNumberByKey: Map<string, number>): void {
    const earlierRowNumber = rowNumberByKey.get(key);
    if (earlierRowNumber === undefined) rowNumberByKey.set(key, this.rowNumber);
    else this.addError(column, `Row ${earlierRowNumber} has the same ${column}.`);
  }

  readText(column: Column, maxLength: number): string | undefined {
    const text = this.readCell(column)?.text;
    if (text === undefined) return undefined;
    if (text.length > maxLength) {
      return this.addError(
        column,
        `The text has ${text.length} characters. Use at most ${maxLength}.`,
      );
    }
    if (!isStorableText(text)) {
      return this.addError(
        column,
        `${quoteText(text)} contains an invisible character that cannot be stored.`,
      );
    }
    return text;
  }

  /** Ignores letter case, and reads `Pass check` and `yes/no` as `pass_check` and `yes_no`. */
  readKeyword<Keyword extends string>(
    column: Column,
    keywords: readonly Keyword[],
  ): Keyword | undefined {
    const text = this.readCell(column)?.text;
    if (text === undefined) return undefined;
    const normalizedText = text.toLowerCase().replace(/[\s/-]+/g, "_");
    return (
      keywords.find((keyword) => keyword === normalizedText) ??
      this.addError(column, `${quoteText(text)} is not one of: ${keywords.join(", ")}.`)
    );
  }

  readBoolean(column: Column): boolean | undefined {
    const text = this.readCell(column)?.text;
    if (text === undefined) return undefined;
    if (TRUE_WORDS.includes(text.toLowerCase())) return true;
    if (FALSE_WORDS.includes(text.toLowerCase())) return false;
    return this.addError(column, `${quoteText(text)} is not yes or no.`);
  }

  readNumber(column: Column): number | undefined {
    const cell = this.readCell(column);
    if (cell === undefined) return undefined;
    if (cell.type === "number" && !cell.text.endsWith("%")) return cell.value;
    // A cell that displays 80% holds 0.8. Parsing its text refuses it.
    const parsed = parseNumberText(cell.text, this.context.hasDecimalPoint);
    return "value" in parsed ? parsed.value : this.addError(column, parsed.message);
  }

  private getCell(column: Column): Cell | undefined {
    const columnIndex = this.context.columnIndexes.get(column);
    return columnIndex === undefined ? undefined : this.source.cells[columnIndex];
  }

  private readCell(column: Column): Cell | undefined {
    const cell = this.getCell(column);
    return cell?.type === "invalid" ? this.addError(column, cell.message) : cell;
  }
}
