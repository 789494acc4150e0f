import { parse } from "node:path";

import { Option, type Command } from "commander";

import { getAssetTitle } from "@domain/asset";
import { LIMITS } from "@domain/limits";
import { WORK_ORDER_STATUSES, type WorkOrderStatus } from "@domain/workOrder";

import {
  exportAssets,
  exportRootCauses,
  exportTemplates,
} from "../../modules/exports/exportCatalog";
import { exportWorkOrders } from "../../modules/exports/exportWorkOrders";
import { importAssets } from "../../modules/imports/importAssets";
import { importRootCauses, ROOT_CAUSE_FORMAT } from "../../modules/imports/importRootCauses";
import { importTemplates } from "../../modules/imports/importTemplates";
import { CHECKLIST_FORMAT } from "../../modules/imports/parseChecklists";
import { ASSET_FORMAT } from "../../modules/imports/planAssetChanges";
import { listTemplates } from "../../modules/templates/service";
import { nameSchema } from "../../schemas/primitives";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, createParser, type OrganizationOption } from "../options";
import { formatCount, printTable } from "../terminal";
import {
  addExportCommand,
  addImportCommand,
  runExport,
  runImport,
  type ExportCommandOptions,
  type ExportFile,
  type ImportCommandOptions,
} from "./spreadsheetCommands";

export function addAssetCommands(program: Command, session: OperatorSession): void {
  const command = program.command("asset").description("import and export assets");

  addImportCommand(command, "add assets, and update those with a known serial").action(
    (path: string, options: ImportCommandOptions) =>
      runImport(session, path, options, {
        format: ASSET_FORMAT,
        importTable: importAssets,
        describeRecord: (asset) => `${getAssetTitle(asset)}, serial ${asset.serial}`,
      }),
  );

  addExportCommand(command, "write every asset to a file").action(
    (file: ExportFile, options: ExportCommandOptions) =>
      runExport(session, file, options, exportAssets),
  );
}

export function addTemplateCommands(program: Command, session: OperatorSession): void {
  const command = program.command("template").description("list, import and export checklists");

  addOrganizationCommand(command, "list", "list the latest version of each checklist").action(
    async (options: OrganizationOption) => {
      const templates = await session.writeTo(options, listTemplates);
      const rows = templates.map(({ name, version, steps, id }) => [
        name,
        `${version}`,
        `${steps.length}`,
        id,
      ]);
      printTable(session.terminal, ["NAME", "VERSION", "STEPS", "ID"], rows);
    },
  );

  addImportCommand(command, "add checklists, or the next version of those with a known name")
    .option(
      "--name <name>",
      "the name, if the file has no checklist column (default: the file's name)",
      createParser(nameSchema),
    )
    .action((path: string, options: ImportCommandOptions & { name?: string }) => {
      const defaultName = options.name ?? parse(path).name.slice(0, LIMITS.nameLength);
      return runImport(session, path, options, {
        format: CHECKLIST_FORMAT,
        importTable: (transaction, table, importOptions) =>
          importTemplates(transaction, table, { ...importOptions, defaultName }),
        describeRecord: ({ name, version, steps }) =>
          `${name}, version ${version}, ${formatCount(steps.length, "step")}`,
      });
    });

  addExportCommand(command, "write the latest version of each checklist to a file")
    .option("--name <name>", "export only this checklist")
    .action((file: ExportFile, options: ExportCommandOptions & { name?: string }) =>
      runExport(session, file, options, (transaction) =>
        exportTemplates(transaction, options.name),
      ),
    );
}

export function addRootCauseCommands(program: Command, session: OperatorSession): void {
  const command = program.command("root-cause").description("import and export the cause catalog");

  addImportCommand(command, "add causes, and update those with a known code").action(
    (path: string, options: ImportCommandOptions) =>
      runImport(session, path, options, {
        format: ROOT_CAUSE_FORMAT,
        importTable: importRootCauses,
        describeRecord: ({ code, label, active }) =>
          `${code} ${label}${active ? "" : " (inactive)"}`,
      }),
  );

  addExportCommand(command, "write every cause to a file").action(
    (file: ExportFile, options: ExportCommandOptions) =>
      runExport(session, file, options, exportRootCauses),
  );
}

export function addWorkOrderCommands(program: Command, session: OperatorSession): void {
  const command = program.command("work-order").description("export work orders");

  addExportCommand(command, "write one row for each work order to a file")
    .addOption(
      new Option("--status <status>", "export only this status").choices(WORK_ORDER_STATUSES),
    )
    .action((file: ExportFile, options: ExportCommandOptions & { status?: WorkOrderStatus }) =>
      runExport(session, file, options, (transaction) =>
        exportWorkOrders(transaction, options.status),
      ),
    );
}
