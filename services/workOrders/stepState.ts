import type { SlotEvidence, StepValues, TemplateStep } from "@/domain/checklist";
import { parseFieldInput } from "@/domain/fieldValidation";
import { getStepStatus, type StepStatus } from "@/domain/stepStatus";
import { getStepResultId } from "@/services/database/editableRecords";
import type { SyncState } from "@/services/database/queueItems";
import type { WorkOrderResults } from "@/services/database/results";

import type { Inspection } from "./inspection";
import type { StepInputs } from "./stepInputs";

export function getStepValues({ stepResults }: WorkOrderResults, stepId: string): StepValues {
  return stepResults.find((result) => result.stepId === stepId)?.values ?? {};
}

/** Returns the status that the step will have once `inputs` are saved. */
export function getDraftStatus(
  step: TemplateStep,
  inputs: Partial<StepInputs>,
  evidence: readonly SlotEvidence[],
): StepStatus {
  const values: StepValues = {};
  const rejectedInputs: Record<string, string> = {};
  for (const field of step.fields) {
    const parsed = parseFieldInput(field, inputs[field.id]);
    if (parsed.state === "valid") values[field.id] = parsed.value;
    if (parsed.state === "rejected") rejectedInputs[field.id] = String(inputs[field.id]);
  }
  return getStepStatus(step, { stepId: step.id, values, rejectedInputs }, evidence);
}

/** Covers the step's values and its evidence. Returns null while the step has neither. */
export function getStepSyncState(inspection: Inspection, stepId: string): SyncState | null {
  const recordIds = [
    ...inspection.stepResults.filter((result) => result.stepId === stepId).map(getStepResultId),
    ...inspection.evidence.filter((item) => item.stepId === stepId).map((item) => item.id),
  ];
  if (recordIds.length === 0) return null;

  const states = recordIds.map((id) => inspection.pendingStates[id]);
  if (states.includes("syncing")) return "syncing";
  return states.includes("local") ? "local" : "synced";
}
