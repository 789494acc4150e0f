import type { FieldDef, TemplateStep } from "@domain/checklist";

import { normalizeCellText } from "../spreadsheets/sheet";
import type { ExportRow } from "../spreadsheets/writeTable";
import { OPTION_SEPARATOR } from "./validateSteps";

export const CHECKLIST_COLUMNS = [
  "checklist",
  "step",
  "instructions",
  "type",
  "label",
  "unit",
  "min",
  "max",
  "pass_min",
  "pass_max",
  "options",
  "required",
  "min_count",
] as const;
export type ChecklistColumn = (typeof CHECKLIST_COLUMNS)[number];

export const CHECKLIST_ROW_TYPES = [
  "number",
  "text",
  "yes_no",
  "pass_check",
  "choice",
  "photo",
  "video",
] as const;
export type ChecklistRowType = (typeof CHECKLIST_ROW_TYPES)[number];

function getRowType(field: FieldDef): ChecklistRowType {
  if (field.type !== "bool") return field.type;
  return field.passCheck ? "pass_check" : "yes_no";
}

function toStepRows(step: TemplateStep): ExportRow<ChecklistColumn>[] {
  const fieldRows = step.fields.map((field) => ({
    type: getRowType(field),
    label: field.label,
    unit: field.unit,
    min: field.min,
    max: field.max,
    pass_min: field.passMin,
    pass_max: field.passMax,
    options: field.options?.join(OPTION_SEPARATOR),
    required: field.required ? "yes" : "no",
  }));
  const evidenceRows = step.evidence.map((slot) => ({
    type: slot.mediaType,
    label: slot.hint,
    min_count: slot.minCount,
  }));
  return [...fieldRows, ...evidenceRows].map((row, index) => ({
    step: step.title,
    instructions: index === 0 ? step.instructions : "",
    ...row,
  }));
}

/** One row for each field and evidence slot. It holds everything but the IDs. */
export function toChecklistRows(steps: readonly TemplateStep[]): ExportRow<ChecklistColumn>[] {
  return steps.flatMap(toStepRows);
}

function serializeContent(steps: readonly TemplateStep[]): string {
  return JSON.stringify(toChecklistRows(steps), (_key, value: unknown) =>
    typeof value === "string" ? normalizeCellText(value) : value,
  );
}

/** True when a technician would see no difference between the two. */
export function hasSameContent(
  first: readonly TemplateStep[],
  second: readonly TemplateStep[],
): boolean {
  return serializeContent(first) === serializeContent(second);
}
