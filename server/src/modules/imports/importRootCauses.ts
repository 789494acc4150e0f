import { randomUUID } from "node:crypto";

import { LIMITS } from "@domain/limits";
import { ROOT_CAUSE_CATEGORIES } from "@domain/rootCause";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import { listRootCauses, saveRootCauses, type RootCauseValues } from "../rootCauses/service";
import type { Table, TableFormat } from "../spreadsheets/readTable";
import { getNameKey, mergeText } from "../spreadsheets/sheet";
import {
  completeImport,
  type ImportChange,
  type ImportOptions,
  type ImportResult,
} from "./importResult";

export const ROOT_CAUSE_COLUMNS = ["category", "code", "label", "active"] as const;
export type RootCauseColumn = (typeof ROOT_CAUSE_COLUMNS)[number];

export const ROOT_CAUSE_FORMAT: TableFormat<RootCauseColumn> = {
  columns: ROOT_CAUSE_COLUMNS,
  requiredColumns: ["category", "code", "label"],
};

/** Matches rows to `storedCauses` by code, ignoring case. A row with an error yields no change. */
function planRootCauseChanges(
  table: Table<RootCauseColumn>,
  storedCauses: readonly RootCauseValues[],
): ImportChange<RootCauseValues>[] {
  const storedByCode = new Map(storedCauses.map((cause) => [getNameKey(cause.code), cause]));
  const codeRowNumbers = new Map<string, number>();

  return table.rows.flatMap((row): ImportChange<RootCauseValues>[] => {
    row.requireValues(ROOT_CAUSE_FORMAT.requiredColumns);
    const category = row.readKeyword("category", ROOT_CAUSE_CATEGORIES);
    const code = row.readText("code", LIMITS.nameLength) ?? "";
    const label = row.readText("label", LIMITS.nameLength) ?? "";
    const active = row.readBoolean("active");
    row.requireUnique("code", getNameKey(code), codeRowNumbers);
    if (row.hasErrors || category === undefined) return [];

    const { rowNumber } = row;
    const stored = storedByCode.get(getNameKey(code));
    if (!stored) {
      const record = { id: randomUUID(), category, code, label, active: active ?? true };
      return [{ rowNumber, action: "create", record }];
    }
    const record = {
      ...stored,
      category,
      label: mergeText(label, stored.label),
      active: active ?? stored.active,
    };
    const isUnchanged =
      category === stored.category &&
      record.label === stored.label &&
      record.active === stored.active;
    return [{ rowNumber, action: isUnchanged ? "unchanged" : "update", record }];
  });
}

export async function importRootCauses(
  transaction: OrganizationWriteTransaction,
  table: Table<RootCauseColumn>,
  options: ImportOptions,
): Promise<ImportResult<RootCauseValues>> {
  const changes = planRootCauseChanges(table, await listRootCauses(transaction));
  return completeImport(table, changes, options, (batch) => saveRootCauses(transaction, batch));
}
