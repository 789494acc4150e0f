import type { stepResults } from "../../database/schema/results";
import type { StepResult } from "../../schemas/stepResult";

export type StepResultRow = typeof stepResults.$inferSelect;

export function toStepResult({ orgId, ...stepResult }: StepResultRow): StepResult {
  return stepResult;
}
