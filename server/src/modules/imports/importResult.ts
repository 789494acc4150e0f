import type { ImportAction, ImportError } from "../../schemas/imports";

/** Keeps a batch of causes under PostgreSQL's limit of 65,535 parameters a statement. */
const BATCH_SIZE = 5000;

export interface ImportOptions {
  isDryRun: boolean;
  onProgress?: (savedCount: number, totalCount: number) => void;
}

/** What the import does with one record of the file, and the record after the import. */
export interface ImportChange<Value> {
  rowNumber: number;
  action: ImportAction;
  record: Value;
}

export interface ImportResult<Value> {
  isApplied: boolean;
  changes: ImportChange<Value>[];
  /** In row order. With any error, nothing is applied. */
  errors: ImportError[];
  warnings: string[];
}

export function countChanges(
  changes: readonly ImportChange<unknown>[],
  action: ImportAction,
): number {
  return changes.filter((change) => change.action === action).length;
}

/** Calls `saveRecords` with the creates and updates, unless this is a dry run or there are errors. */
export async function completeImport<Value>(
  { errors, warnings }: { errors: ImportError[]; warnings: string[] },
  changes: ImportChange<Value>[],
  { isDryRun, onProgress }: ImportOptions,
  saveRecords: (records: Value[]) => Promise<void>,
): Promise<ImportResult<Value>> {
  const isApplied = !isDryRun && errors.length === 0;
  const records = changes
    .filter(({ action }) => action !== "unchanged")
    .map(({ record }) => record);
  for (let offset = 0; isApplied && offset < records.length; offset += BATCH_SIZE) {
    const batch = records.slice(offset, offset + BATCH_SIZE);
    await saveRecords(batch);
    onProgress?.(offset + batch.length, records.length);
  }

  const sortedErrors = errors.toSorted((first, second) => (first.row ?? 0) - (second.row ?? 0));
  return { isApplied, changes, errors: sortedErrors, warnings };
}
