import {
  indexAnswersByStepId,
  type FieldDef,
  type FieldValue,
  type StepAnswers,
  type TemplateStep,
} from "./checklist";
import { isWithinRange } from "./fieldValidation";

/** An answered field that passes or fails: a pass check, or a number with a pass range. */
export interface CheckResult {
  step: TemplateStep;
  stepIndex: number;
  field: FieldDef;
  value: FieldValue;
  isFailed: boolean;
}

export function isCheckField(field: FieldDef): boolean {
  if (field.type === "bool") return field.passCheck === true;
  return field.type === "number" && (field.passMin !== undefined || field.passMax !== undefined);
}

export function isFailingValue(field: FieldDef, value: FieldValue | undefined): boolean {
  if (!isCheckField(field)) return false;
  if (typeof value === "number") return !isWithinRange(value, field.passMin, field.passMax);
  return value === false;
}

export function getCheckResults(
  steps: readonly TemplateStep[],
  stepResults: readonly StepAnswers[],
): CheckResult[] {
  const answersByStepId = indexAnswersByStepId(stepResults);
  return steps.flatMap((step, stepIndex) =>
    step.fields.filter(isCheckField).flatMap((field) => {
      const value = answersByStepId.get(step.id)?.values[field.id];
      if (value === undefined) return [];
      return [{ step, stepIndex, field, value, isFailed: isFailingValue(field, value) }];
    }),
  );
}

export function getFailedChecks(
  steps: readonly TemplateStep[],
  stepResults: readonly StepAnswers[],
): CheckResult[] {
  return getCheckResults(steps, stepResults).filter((check) => check.isFailed);
}

export function isWorkOrderFailed(
  flagged: boolean,
  steps: readonly TemplateStep[],
  stepResults: readonly StepAnswers[],
): boolean {
  return flagged || getFailedChecks(steps, stepResults).length > 0;
}
