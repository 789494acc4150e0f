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
  const checks: CheckResult[] = [];
  for (const [stepIndex, step] of steps.entries()) {
    const values = answersByStepId.get(step.id)?.values ?? {};
    for (const field of step.fields.filter(isCheckField)) {
      const value = values[field.id];
      if (value === undefined) continue;
      checks.push({ step, stepIndex, field, value, isFailed: isFailingValue(field, value) });
    }
  }
  return checks;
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
