import type { EvidenceDef, FieldDef, MediaType, TemplateStep } from "@domain/checklist";
import { LIMITS } from "@domain/limits";

import type { Table, TableFormat } from "../spreadsheets/readTable";
import { getNameKey } from "../spreadsheets/sheet";
import type { TableRow } from "../spreadsheets/tableRow";
import {
  CHECKLIST_COLUMNS,
  CHECKLIST_ROW_TYPES,
  type ChecklistColumn,
  type ChecklistRowType,
} from "../templates/checklistTable";
import { OPTION_SEPARATOR, validateSteps } from "../templates/validateSteps";

type ChecklistRow = TableRow<ChecklistColumn>;

export interface ParsedChecklist {
  name: string;
  steps: TemplateStep[];
  firstRow: ChecklistRow;
}

export const CHECKLIST_FORMAT: TableFormat<ChecklistColumn> = {
  columns: CHECKLIST_COLUMNS,
  requiredColumns: ["step", "type", "label"],
};

const NUMBER_COLUMNS = ["unit", "min", "max", "pass_min", "pass_max"] as const;

const COLUMN_BY_PROPERTY: Partial<Record<keyof FieldDef, ChecklistColumn>> = {
  label: "label",
  min: "min",
  passMin: "pass_min",
  passMax: "pass_max",
  options: "options",
};

function isMediaType(type: ChecklistRowType): type is MediaType {
  return type === "photo" || type === "video";
}

function rejectUnusedValues(row: ChecklistRow, type: ChecklistRowType): void {
  const unusedColumns: ChecklistColumn[] = type === "number" ? [] : [...NUMBER_COLUMNS];
  if (type !== "choice") unusedColumns.push("options");
  if (!isMediaType(type)) unusedColumns.push("min_count");
  for (const column of unusedColumns) {
    if (row.hasValue(column))
      row.addError(column, `A ${type} row has no ${column}. Empty the cell or change the type.`);
  }
}

function parseEvidence(row: ChecklistRow, id: string, mediaType: MediaType): EvidenceDef {
  const isRequired = row.readBoolean("required");
  const minCount = row.readNumber("min_count") ?? (isRequired === false ? 0 : 1);
  if (!Number.isInteger(minCount) || minCount < 0 || minCount > LIMITS.evidenceMinCount) {
    row.addError(
      "min_count",
      `${minCount} is not a whole number from 0 to ${LIMITS.evidenceMinCount}.`,
    );
  } else if (isRequired !== undefined && isRequired !== minCount > 0) {
    row.addError(
      "required",
      `This contradicts a min_count of ${minCount}. Empty one of the two cells.`,
    );
  }
  return { id, mediaType, hint: row.readText("label", LIMITS.codeLength) ?? "", minCount };
}

function parseField(
  row: ChecklistRow,
  id: string,
  type: Exclude<ChecklistRowType, MediaType>,
): FieldDef {
  const field = {
    id,
    label: row.readText("label", LIMITS.nameLength) ?? "",
    required: row.readBoolean("required") ?? true,
  };
  switch (type) {
    case "text":
      return { ...field, type };
    case "yes_no":
      return { ...field, type: "bool" };
    case "pass_check":
      return { ...field, type: "bool", passCheck: true };
    case "choice": {
      const options = row.readText("options", LIMITS.textLength)?.split(OPTION_SEPARATOR) ?? [];
      return { ...field, type, options: options.map((option) => option.trim()).filter(Boolean) };
    }
    case "number":
      return {
        ...field,
        type,
        unit: row.readText("unit", LIMITS.nameLength),
        min: row.readNumber("min"),
        max: row.readNumber("max"),
        passMin: row.readNumber("pass_min"),
        passMax: row.readNumber("pass_max"),
      };
  }
}

/** Appends the row's field or evidence slot to `step` and returns it. */
function addItem(step: TemplateStep, row: ChecklistRow): FieldDef | EvidenceDef | undefined {
  const instructions = row.readText("instructions", LIMITS.textLength);
  if (instructions && step.instructions && instructions !== step.instructions) {
    row.addError(
      "instructions",
      "An earlier row gives this step other instructions. Keep one text.",
    );
  }
  step.instructions ||= instructions ?? "";

  row.requireValues(["type", "label"]);
  const type = row.readKeyword("type", CHECKLIST_ROW_TYPES);
  if (type === undefined) return undefined;
  rejectUnusedValues(row, type);

  if (isMediaType(type)) {
    step.evidence.push(parseEvidence(row, `evidence-${step.evidence.length + 1}`, type));
    return step.evidence.at(-1);
  }
  step.fields.push(parseField(row, `field-${step.fields.length + 1}`, type));
  return step.fields.at(-1);
}

function parseChecklist(
  name: string,
  firstRow: ChecklistRow,
  rows: ChecklistRow[],
): ParsedChecklist {
  const steps: TemplateStep[] = [];
  const rowBySource = new Map<object | undefined, ChecklistRow>();

  for (const row of rows) {
    const title = row.readText("step", LIMITS.nameLength);
    if (title !== undefined && getNameKey(title) !== getNameKey(steps.at(-1)?.title ?? "")) {
      steps.push({
        id: `step-${steps.length + 1}`,
        order: steps.length,
        title,
        instructions: "",
        fields: [],
        evidence: [],
      });
      rowBySource.set(steps.at(-1), row);
    }
    const step = steps.at(-1);
    if (step) rowBySource.set(addItem(step, row), row);
    else row.requireValues(["step"]);
  }

  for (const { step, item, property, message } of validateSteps(steps)) {
    const row = (step && rowBySource.get(item ?? step)) ?? firstRow;
    // A step whose only row is invalid is also empty; the row's own error is the cause.
    if (step && !item && row.hasErrors) continue;
    row.addError((property && COLUMN_BY_PROPERTY[property]) ?? "step", message);
  }
  return { name, steps, firstRow };
}

/** An empty `checklist` or `step` cell continues the row above, as a merged cell does. */
export function parseChecklists(
  table: Table<ChecklistColumn>,
  defaultName: string,
): ParsedChecklist[] {
  const groupByName = new Map<
    string,
    { name: string; firstRow: ChecklistRow; rows: ChecklistRow[] }
  >();
  let name = defaultName;
  for (const row of table.rows) {
    name = row.readText("checklist", LIMITS.nameLength) ?? name;
    const group = groupByName.get(getNameKey(name)) ?? { name, firstRow: row, rows: [] };
    group.rows.push(row);
    groupByName.set(getNameKey(name), group);
  }
  return [...groupByName.values()].map((group) =>
    parseChecklist(group.name, group.firstRow, group.rows),
  );
}
