import type { StepStatus } from "./stepStatus";

/** In the order of the status flow. */
export const WORK_ORDER_STATUSES = ["open", "in_progress", "completed"] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

/** From most to least urgent. */
export const PRIORITIES = ["emergency", "high", "normal", "low"] as const;
export type Priority = (typeof PRIORITIES)[number];

export type CloseBlocker = "steps_incomplete" | "root_cause_missing";

/** Status never moves backward: returns whichever of the two is later in the flow. */
export function getLaterStatus(first: WorkOrderStatus, second: WorkOrderStatus): WorkOrderStatus {
  return WORK_ORDER_STATUSES.indexOf(second) > WORK_ORDER_STATUSES.indexOf(first) ? second : first;
}

/** Returns why the work order cannot be closed, or null when it can. */
export function getCloseBlocker(
  steps: readonly Pick<StepStatus, "isComplete">[],
  rootCauseId: string | null,
): CloseBlocker | null {
  if (steps.some((step) => !step.isComplete)) return "steps_incomplete";
  return rootCauseId === null ? "root_cause_missing" : null;
}

/**
 * Folds the first three Panel sort keys (failed and not completed, in progress, priority) into
 * one indexable integer. Lower ranks come first; ties sort by deadline, then by number.
 */
export function getPanelRank(workOrder: {
  status: WorkOrderStatus;
  failed: boolean;
  priority: Priority;
}): number {
  const failureRank = workOrder.failed && workOrder.status !== "completed" ? 0 : 1;
  const statusRank = workOrder.status === "in_progress" ? 0 : 1;
  return failureRank * 100 + statusRank * 10 + PRIORITIES.indexOf(workOrder.priority);
}

/** Identifies a work order before the server has numbered it, as in `7F3A-91C2`. */
export function getShortReference(workOrderId: string): string {
  const digits = workOrderId.slice(0, 8).toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}

/** Returns `#1042`, or the short reference while `number` is null. */
export function formatWorkOrderNumber(workOrder: { id: string; number: number | null }): string {
  return workOrder.number === null ? getShortReference(workOrder.id) : `#${workOrder.number}`;
}

export const RECURRENCE_UNITS = ["day", "week", "month"] as const;
export type RecurrenceUnit = (typeof RECURRENCE_UNITS)[number];
