import {
  indexAnswersByStepId,
  type FieldDef,
  type StepAnswers,
  type TemplateStep,
} from "./checklist";

/** One measurement of a completed work order, kept in its summary for trends. */
export interface Reading {
  /** Equal for the same measurement in every template version. See `getMeasurementFields`. */
  key: string;
  label: string;
  value: number;
  unit?: string;
  passMin?: number;
  passMax?: number;
}

export interface MeasurementField {
  step: TemplateStep;
  field: FieldDef;
  readingKey: string;
}

function normalizeLabel(label: string): string {
  return label.trim().replace(/\s+/g, " ").toLowerCase();
}

// The unit keeps its case, because mV and MV are different units.
function getLabelAndUnitKey(field: FieldDef): string {
  return `${normalizeLabel(field.label)}|${field.unit?.trim() ?? ""}`;
}

/**
 * Lists the number fields of a checklist with their reading keys. A key is the label and the unit,
 * since field IDs can change between template versions. Fields that share both in one checklist
 * (a "Temperature" in two steps) also get their step title, so their trends stay separate.
 */
export function getMeasurementFields(steps: readonly TemplateStep[]): MeasurementField[] {
  const numberFields = steps.flatMap((step) =>
    step.fields
      .filter((field) => field.type === "number")
      .map((field) => ({ step, field, readingKey: getLabelAndUnitKey(field) })),
  );

  const fieldCountByKey = new Map<string, number>();
  for (const { readingKey } of numberFields) {
    fieldCountByKey.set(readingKey, (fieldCountByKey.get(readingKey) ?? 0) + 1);
  }

  return numberFields.map((entry) =>
    fieldCountByKey.get(entry.readingKey) === 1
      ? entry
      : { ...entry, readingKey: `${entry.readingKey}|${normalizeLabel(entry.step.title)}` },
  );
}

export function extractReadings(
  steps: readonly TemplateStep[],
  stepResults: readonly StepAnswers[],
): Reading[] {
  const answersByStepId = indexAnswersByStepId(stepResults);
  return getMeasurementFields(steps).flatMap(({ step, field, readingKey }) => {
    const value = answersByStepId.get(step.id)?.values[field.id];
    if (typeof value !== "number") return [];
    const { label, unit, passMin, passMax } = field;
    return [{ key: readingKey, label, value, unit, passMin, passMax }];
  });
}
