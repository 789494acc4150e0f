import { isWorkOrderFailed } from "@domain/checks";
import { getProgress, getStepStatus, getStepStatuses } from "@domain/stepStatus";

import type { EvidenceRow } from "../evidence/evidenceRecord";
import type { StepResultRow } from "../stepResults/stepResultRecord";
import type { WorkOrderState, WriteBatch } from "../sync/writeBatch";
import { requireStep } from "./checklists";
import type { WorkOrderRow } from "./workOrderRecord";

export function getResults(workOrder: WorkOrderState): {
  stepResults: StepResultRow[];
  evidence: EvidenceRow[];
} {
  return {
    stepResults: [...workOrder.stepResultsByStepId.values()],
    evidence: [...workOrder.evidenceById.values()],
  };
}

function appendUnique(ids: string[], id: string | null): string[] {
  return id === null || ids.includes(id) ? ids : [...ids, id];
}

/** Applies `changes` to the order under a new revision. */
export function storeWorkOrder(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  changes: Partial<WorkOrderRow>,
): void {
  const row = { ...workOrder.row, ...changes, revision: batch.transaction.takeRevision() };
  row.pastAssigneeUids = appendUnique(row.pastAssigneeUids, row.assigneeUid);
  row.pastGroupIds = appendUnique(row.pastGroupIds, row.groupId);
  workOrder.row = row;
  batch.workOrdersById.set(row.id, workOrder);
  batch.changedWorkOrders.set(row.id, row);
}

/** Recomputes `progress` and `failed`. It reads every step, so it runs once after many writes. */
export function refreshDerivedFields(batch: WriteBatch, workOrder: WorkOrderState): void {
  const { row, checklist } = workOrder;
  if (row.status === "completed") return;

  const { stepResults, evidence } = getResults(workOrder);
  const progress = getProgress(getStepStatuses(checklist.steps, stepResults, evidence));
  const failed = isWorkOrderFailed(row.flagged, checklist.steps, stepResults);
  if (progress !== row.progress || failed !== row.failed) {
    storeWorkOrder(batch, workOrder, { progress, failed });
  }
}

function isStepComplete(
  workOrder: WorkOrderState,
  answers: Pick<StepResultRow, "stepId" | "values">,
): boolean {
  const step = requireStep(workOrder.checklist, answers.stepId);
  return getStepStatus(step, answers, [...workOrder.evidenceById.values()]).isComplete;
}

export function storeStepResult(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  fields: Omit<StepResultRow, "complete" | "revision">,
): StepResultRow {
  const complete = isStepComplete(workOrder, fields);
  const row = { ...fields, complete, revision: batch.transaction.takeRevision() };
  workOrder.stepResultsByStepId.set(row.stepId, row);
  batch.changedStepResults.set(`${row.woId}/${row.stepId}`, row);
  return row;
}

/** Also updates `complete` on the result of the evidence's step. */
export function storeEvidence(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  fields: Omit<EvidenceRow, "revision">,
): EvidenceRow {
  const row = { ...fields, revision: batch.transaction.takeRevision() };
  workOrder.evidenceById.set(row.id, row);
  batch.workOrderIdsByEvidenceId.set(row.id, row.woId);
  batch.changedEvidence.set(row.id, row);

  const stepResult = workOrder.stepResultsByStepId.get(row.stepId);
  if (stepResult && stepResult.complete !== isStepComplete(workOrder, stepResult)) {
    storeStepResult(batch, workOrder, stepResult);
  }
  return row;
}
