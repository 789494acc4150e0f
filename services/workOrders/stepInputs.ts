import type { FieldDef, StepValues, TemplateStep } from "@/domain/checklist";
import { parseFieldInput, type FieldInput } from "@/domain/fieldValidation";
import { getStepStatus } from "@/domain/stepStatus";
import { toStorableText } from "@/domain/text";
import { getNextUpdatedAt } from "@/domain/timestamps";
import {
  getStepResultId,
  saveLocalRecords,
  STEP_RESULTS,
} from "@/services/database/editableRecords";
import { saveTypedInputs, type TypedInput } from "@/services/database/results";
import type { OrganizationContext } from "@/services/workspace";
import { formatMeasurement } from "@/utils/formatNumber";

import { getStep, type Inspection } from "./inspection";
import { editWorkOrder, startIfOpen, type WorkOrderEdit } from "./workOrderEdit";

/** Inputs keyed by field ID. An empty string clears a field of any type. */
export type StepInputs = Record<string, FieldInput>;

function getFieldInput(inspection: Inspection, stepId: string, field: FieldDef): FieldInput {
  const value = inspection.stepResults.find((result) => result.stepId === stepId)?.values[field.id];
  const typed = inspection.typedInputs.find(
    (input) => input.stepId === stepId && input.fieldId === field.id,
  );

  if (typed) {
    // The typed text is outdated when someone else's value has replaced the one that it gave.
    const parsed = parseFieldInput(field, typed.text);
    if (typed.isRejected || (parsed.state === "valid" && parsed.value === value)) return typed.text;
  }
  return typeof value === "number" ? formatMeasurement(value) : (value ?? "");
}

/** Returns what each control of the step should hold, with numbers as they were typed. */
export function getStepInputs(inspection: Inspection, step: TemplateStep): StepInputs {
  return Object.fromEntries(
    step.fields.map((field) => [field.id, getFieldInput(inspection, step.id, field)]),
  );
}

async function saveValues(
  edit: WorkOrderEdit,
  step: TemplateStep,
  values: StepValues,
  previousUpdatedAt: string | undefined,
): Promise<void> {
  const { workOrder, evidence } = edit.inspection;
  const key = { woId: workOrder.id, stepId: step.id };
  const updatedAt = getNextUpdatedAt(edit.nowMs, previousUpdatedAt);
  const complete = getStepStatus(step, { ...key, values }, evidence).isComplete;

  await saveLocalRecords(edit.transaction, STEP_RESULTS, [
    { ...key, values, complete, updatedAt, updatedBy: edit.uid, revision: 0 },
  ]);
  await edit.enqueue({
    entity: "stepResult",
    action: "update",
    orgId: workOrder.orgId,
    entityId: getStepResultId(key),
    woId: workOrder.id,
    subject: step.title,
    prerequisites: [workOrder.id],
    payload: { values, updatedAt },
  });
}

/**
 * Saves the inputs that the user changed; other fields keep their stored values. A rejected input
 * removes the field's value, and its text is kept on the phone.
 */
export function saveStepInputs(
  context: OrganizationContext,
  { woId, stepId }: { woId: string; stepId: string },
  changedInputs: StepInputs,
): Promise<void> {
  return editWorkOrder(context, woId, async (edit) => {
    const step = getStep(edit.inspection, stepId);
    const previous = edit.inspection.stepResults.find((result) => result.stepId === stepId);
    const values = { ...previous?.values };
    const typedInputs: TypedInput[] = [];
    let hasRejectedInput = false;

    for (const field of step.fields) {
      const rawInput = changedInputs[field.id];
      if (rawInput === undefined) continue;

      const input = typeof rawInput === "string" ? toStorableText(rawInput) : rawInput;
      const parsed = parseFieldInput(field, input);
      if (parsed.state === "valid") values[field.id] = parsed.value;
      else delete values[field.id];

      const isRejected = parsed.state === "rejected";
      hasRejectedInput ||= isRejected;
      if (field.type === "number" || field.type === "text") {
        typedInputs.push({ woId, stepId, fieldId: field.id, text: String(input), isRejected });
      }
    }
    await saveTypedInputs(edit.transaction, typedInputs);

    const hasChangedValue = step.fields.some(({ id }) => values[id] !== previous?.values[id]);
    // Rejected text is attached to a step result, so the first one creates an empty result.
    if (hasChangedValue || (hasRejectedInput && !previous)) {
      await startIfOpen(edit);
      await saveValues(edit, step, values, previous?.updatedAt);
    }
  });
}
