import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { createInvalidRequestError } from "../../errors";
import { listAssets } from "../imports/importAssets";
import { ROOT_CAUSE_COLUMNS, type RootCauseColumn } from "../imports/importRootCauses";
import { ASSET_COLUMNS, type AssetColumn } from "../imports/planAssetChanges";
import { listRootCauses } from "../rootCauses/service";
import { getNameKey } from "../spreadsheets/sheet";
import type { ExportTable } from "../spreadsheets/writeTable";
import {
  CHECKLIST_COLUMNS,
  toChecklistRows,
  type ChecklistColumn,
} from "../templates/checklistTable";
import { listTemplates } from "../templates/service";

export async function exportAssets(
  transaction: OrganizationTransaction,
): Promise<ExportTable<AssetColumn>> {
  const assets = await listAssets(transaction);
  const rows = assets.map((asset) => ({
    ...asset,
    qr_value: asset.qrValue,
    customer_name: asset.customerName,
  }));
  return { sheetName: "Assets", columns: ASSET_COLUMNS, rows };
}

export async function exportRootCauses(
  transaction: OrganizationTransaction,
): Promise<ExportTable<RootCauseColumn>> {
  const causes = await listRootCauses(transaction);
  const rows = causes.map((cause) => ({ ...cause, active: cause.active ? "yes" : "no" }));
  return { sheetName: "Root causes", columns: ROOT_CAUSE_COLUMNS, rows };
}

/** Exports the latest version of every checklist, or only of the one called `name`. */
export async function exportTemplates(
  transaction: OrganizationTransaction,
  name?: string,
): Promise<ExportTable<ChecklistColumn>> {
  const allTemplates = await listTemplates(transaction);
  const templates = allTemplates.filter(
    (template) => name === undefined || getNameKey(template.name) === getNameKey(name),
  );
  if (name !== undefined && templates.length === 0) {
    const names = allTemplates.map((template) => template.name).join(", ");
    throw createInvalidRequestError(`No checklist is named "${name}". There are: ${names}.`);
  }
  const rows = templates.flatMap((template) =>
    toChecklistRows(template.steps).map((row) => ({ checklist: template.name, ...row })),
  );
  return { sheetName: "Checklists", columns: CHECKLIST_COLUMNS, rows };
}
