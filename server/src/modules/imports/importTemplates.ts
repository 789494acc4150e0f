import { randomUUID } from "node:crypto";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import type { ChecklistTemplate } from "../../schemas/template";
import type { Table } from "../spreadsheets/readTable";
import { getNameKey } from "../spreadsheets/sheet";
import {
  CHECKLIST_COLUMNS,
  hasSameContent,
  toChecklistRows,
  type ChecklistColumn,
} from "../templates/checklistTable";
import { insertTemplateVersions, listTemplates } from "../templates/service";
import {
  completeImport,
  type ImportChange,
  type ImportOptions,
  type ImportResult,
} from "./importResult";
import { parseChecklists, type ParsedChecklist } from "./parseChecklists";

/** What a row gets from an empty cell. Without the column, such a value is not lost. */
const DEFAULT_VALUES: Partial<Record<ChecklistColumn, string | number>> = {
  instructions: "",
  required: "yes",
  min_count: 1,
};

/** A file replaces the whole checklist, so a missing column would remove its values unnoticed. */
function rejectMissingColumns(
  table: Table<ChecklistColumn>,
  { firstRow }: ParsedChecklist,
  latest: ChecklistTemplate,
): void {
  const storedRows = toChecklistRows(latest.steps);
  for (const column of CHECKLIST_COLUMNS.filter(
    (candidate) => !table.columns.includes(candidate),
  )) {
    if (
      storedRows.some((row) => row[column] !== undefined && row[column] !== DEFAULT_VALUES[column])
    ) {
      firstRow.addError(
        column,
        `"${latest.name}" has ${column} values and the file has no such column. Add the column, with empty cells to remove the values.`,
      );
    }
  }
}

/** `defaultName` names the checklist of rows that have no `checklist` value. */
export async function importTemplates(
  transaction: OrganizationWriteTransaction,
  table: Table<ChecklistColumn>,
  options: ImportOptions & { defaultName: string },
): Promise<ImportResult<ChecklistTemplate>> {
  const templates = await listTemplates(transaction);
  const latestByName = new Map(templates.map((template) => [getNameKey(template.name), template]));

  const changes = parseChecklists(table, options.defaultName).map(
    (checklist): ImportChange<ChecklistTemplate> => {
      const {
        name,
        steps,
        firstRow: { rowNumber },
      } = checklist;
      const latest = latestByName.get(getNameKey(name));
      if (!latest) {
        const record = { id: randomUUID(), orgId: transaction.orgId, name, version: 1, steps };
        return { rowNumber, action: "create", record };
      }
      if (hasSameContent(steps, latest.steps))
        return { rowNumber, action: "unchanged", record: latest };

      rejectMissingColumns(table, checklist, latest);
      return {
        rowNumber,
        action: "update",
        record: { ...latest, steps, version: latest.version + 1 },
      };
    },
  );
  return completeImport(table, changes, options, (batch) =>
    insertTemplateVersions(transaction, batch),
  );
}
