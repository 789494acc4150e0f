import { extname } from "node:path";

import { InvalidArgumentError, type Command } from "commander";

import { LIMITS } from "@domain/limits";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import {
  countChanges,
  type ImportOptions,
  type ImportResult,
} from "../../modules/imports/importResult";
import { readTable, type Table, type TableFormat } from "../../modules/spreadsheets/readTable";
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from "../../modules/spreadsheets/sheet";
import { writeTable, type ExportTable } from "../../modules/spreadsheets/writeTable";
import type { ImportError } from "../../schemas/imports";
import { CommandError } from "../commandError";
import { readInputFile, writeOutputFile } from "../files";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, type OrganizationOption } from "../options";
import { formatCount } from "../terminal";

const MAX_LISTED_CHANGE_COUNT = 20;
const CHANGE_VERBS = { create: "New", update: "Changed", unchanged: "Unchanged" };

export interface ImportCommandOptions extends OrganizationOption {
  dryRun?: boolean;
}

export interface ExportCommandOptions extends OrganizationOption {
  force?: boolean;
}

export interface ExportFile {
  path: string;
  format: SpreadsheetFormat;
}

interface Importer<Column extends string, Value> {
  format: TableFormat<Column>;
  importTable(
    transaction: OrganizationWriteTransaction,
    table: Table<Column>,
    options: ImportOptions,
  ): Promise<ImportResult<Value>>;
  describeRecord(record: Value): string;
}

function parseExportFile(path: string): ExportFile {
  const format = SPREADSHEET_FORMATS.find(
    (candidate) => extname(path).toLowerCase() === `.${candidate}`,
  );
  if (!format) throw new InvalidArgumentError("The name must end in .csv or .xlsx.");
  return { path, format };
}

export function addImportCommand(parent: Command, description: string): Command {
  return addOrganizationCommand(parent, "import", description)
    .argument("<file>", "a CSV or XLSX file")
    .option("--dry-run", "check the file and show what would change");
}

export function addExportCommand(parent: Command, description: string): Command {
  return addOrganizationCommand(parent, "export", description)
    .argument("<file>", "the file to write, ending in .csv or .xlsx", parseExportFile)
    .option("--force", "replace the file if it exists");
}

function formatImportError({ row, column, message }: ImportError): string {
  if (row === null) return message;
  return column === null ? `Row ${row}: ${message}` : `Row ${row}, column ${column}: ${message}`;
}

export async function runImport<Column extends string, Value>(
  session: OperatorSession,
  path: string,
  { organization, dryRun: isDryRun = false }: ImportCommandOptions,
  importer: Importer<Column, Value>,
): Promise<void> {
  const { terminal } = session;
  const orgId = await session.findOrgId(organization);
  const bytes = await readInputFile(terminal, path, LIMITS.importBytes);
  terminal.printMessage(`Reading ${path}`);
  const table = await readTable(bytes, importer.format);
  if (table.rows.length > 0)
    terminal.printMessage(`Checking ${formatCount(table.rows.length, "row")}`);

  const { changes, errors, warnings } = await session.write(orgId, (transaction) =>
    importer.importTable(transaction, table, {
      isDryRun,
      onProgress: (savedCount, totalCount) =>
        terminal.printMessage(`Saving ${savedCount} of ${totalCount}`),
    }),
  );

  for (const warning of warnings) terminal.printMessage(`Warning: ${warning}`);
  for (const error of errors) terminal.printMessage(formatImportError(error));
  if (errors.length > 0)
    throw new CommandError(
      `The file has ${formatCount(errors.length, "error")}. Nothing was imported.`,
    );

  const edits = changes.filter(({ action }) => action !== "unchanged");
  for (const { action, record } of edits.slice(0, MAX_LISTED_CHANGE_COUNT)) {
    terminal.printOutput(`${CHANGE_VERBS[action]}: ${importer.describeRecord(record)}`);
  }
  if (edits.length > MAX_LISTED_CHANGE_COUNT)
    terminal.printOutput(`… and ${edits.length - MAX_LISTED_CHANGE_COUNT} more`);
  const counts = `${countChanges(changes, "create")} new, ${countChanges(changes, "update")} changed, ${countChanges(changes, "unchanged")} unchanged`;
  terminal.printOutput(
    isDryRun ? `Dry run: ${counts}. Nothing was saved.` : `Imported: ${counts}.`,
  );
}

export async function runExport(
  session: OperatorSession,
  file: ExportFile,
  options: ExportCommandOptions,
  exportTable: (transaction: OrganizationTransaction) => Promise<ExportTable>,
): Promise<void> {
  const { terminal } = session;
  const table = await session.writeTo(options, exportTable);
  const rowCountText = formatCount(table.rows.length, "row");
  terminal.printMessage(`Writing ${rowCountText}`);
  const absolutePath = await writeOutputFile(
    terminal,
    file.path,
    writeTable(table, file.format),
    options.force ?? false,
  );
  terminal.printOutput(`Exported ${rowCountText} to ${absolutePath}`);
}
