import type { TemplateStep } from "@/domain/checklist";
import { isWorkOrderFailed } from "@/domain/checks";
import { extractReadings } from "@/domain/readings";
import { getProgress, getStepStatuses } from "@/domain/stepStatus";
import { getLaterStatus } from "@/domain/workOrder";
import type { WorkOrderWrite } from "@/services/api/types";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import type { WorkOrderResults } from "@/services/database/results";

export type WorkOrderCreation = WorkOrderWrite &
  Required<
    Pick<WorkOrderWrite, "assetId" | "templateId" | "templateVersion" | "priority" | "deadline">
  >;

/** Returns the record of an order that the server has not seen yet. */
export function buildUnsentWorkOrder(
  identity: { id: string; orgId: string; createdBy: string },
  creation: WorkOrderCreation,
): LocalWorkOrder {
  return {
    ...identity,
    number: null,
    assigneeUid: null,
    groupId: null,
    status: "open",
    flagged: false,
    failed: false,
    description: "",
    progress: 0,
    rootCauseId: null,
    diagnosisNotes: "",
    reportPath: null,
    shareToken: null,
    shareRevoked: false,
    recurrence: null,
    followUpOfId: null,
    readings: [],
    createdAt: creation.updatedAt,
    startedAt: null,
    closedBy: null,
    closedAt: null,
    revision: 0,
    ...creation,
  };
}

/** Returns the order as it will be once the server has applied `write` from the user `uid`. */
export function applyWorkOrderWrite(
  workOrder: LocalWorkOrder,
  write: WorkOrderWrite,
  uid: string,
): LocalWorkOrder {
  const { reportDigest, signatures, ...fields } = write;
  return {
    ...workOrder,
    ...fields,
    status: getLaterStatus(workOrder.status, write.status ?? workOrder.status),
    startedAt: workOrder.startedAt ?? write.startedAt ?? null,
    closedBy: write.status === "completed" ? uid : workOrder.closedBy,
    updatedAt: write.updatedAt > workOrder.updatedAt ? write.updatedAt : workOrder.updatedAt,
  };
}

export function applyResults(
  workOrder: LocalWorkOrder,
  steps: readonly TemplateStep[],
  { stepResults, evidence }: WorkOrderResults,
): LocalWorkOrder {
  return {
    ...workOrder,
    progress: getProgress(getStepStatuses(steps, stepResults, evidence)),
    failed: isWorkOrderFailed(workOrder.flagged, steps, stepResults),
    readings: workOrder.status === "completed" ? extractReadings(steps, stepResults) : [],
  };
}
