import { createHash } from "node:crypto";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { extractReadings } from "@domain/readings";
import { serializeReportContent } from "@domain/reportContent";
import { getStepStatuses } from "@domain/stepStatus";
import { getCloseBlocker, type CloseBlocker } from "@domain/workOrder";

import { ApiError, createInvalidRequestError } from "../../errors";
import type { WorkOrderWrite } from "../../schemas/workOrder";
import { requireMedia } from "../sync/mediaReferences";
import { capDeviceTime, type WorkOrderState, type WriteBatch } from "../sync/writeBatch";
import { insertNextRecurrence } from "./createWorkOrder";
import { changeWorkOrder } from "./workOrderChanges";
import type { WorkOrderRow } from "./workOrderRecord";
import { getResults } from "./workOrderState";

const CLOSE_BLOCKER_MESSAGES: Record<CloseBlocker, string> = {
  steps_incomplete: "Complete every step before closing the order.",
  root_cause_missing: "Choose a root cause before closing the order.",
};

/** True when `body` is the close that completed the order, sent again without its key. */
export function isRepeatedClose(row: WorkOrderRow, body: WorkOrderWrite, uid: string): boolean {
  return (
    body.status === "completed" &&
    row.closedBy === uid &&
    row.reportPath === body.reportPath &&
    row.reportDigest === body.reportDigest
  );
}

/** Throws unless `body` closes `workOrder` with a report that shows its stored results. */
export function assertClosable(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  { reportPath, reportDigest, signatures = [] }: WorkOrderWrite,
): void {
  const { row, checklist } = workOrder;
  const { stepResults, evidence } = getResults(workOrder);

  const stepStatuses = getStepStatuses(checklist.steps, stepResults, evidence);
  const blocker = getCloseBlocker(stepStatuses, row.rootCauseId);
  if (blocker) throw new ApiError(422, blocker, CLOSE_BLOCKER_MESSAGES[blocker]);

  if (!reportPath || !reportDigest) {
    throw createInvalidRequestError("Closing a work order needs reportPath and reportDigest.");
  }
  if (new Set(signatures.map(({ role }) => role)).size < signatures.length) {
    throw createInvalidRequestError("signatures must have different roles.");
  }
  requireMedia(batch, reportPath, "report");

  const reportContent = serializeReportContent({ workOrder: row, stepResults, evidence });
  if (createHash("sha256").update(reportContent).digest("hex") !== reportDigest) {
    const message = "This order changed after the report was made. Review it and close it again.";
    throw new ApiError(409, SYNC_ERROR_CODES.reportConflict, message);
  }
}

export function closeWorkOrder(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  { updatedAt, closedAt = updatedAt, reportPath, reportDigest, signatures = [] }: WorkOrderWrite,
): void {
  const { actor, now } = batch.transaction;
  changeWorkOrder(
    batch,
    workOrder,
    updatedAt,
    { status: "completed", closedAt: capDeviceTime(batch, closedAt), reportPath },
    {
      closedBy: actor.uid,
      closeReceivedAt: now.toISOString(),
      reportDigest,
      signatures,
      readings: extractReadings(workOrder.checklist.steps, getResults(workOrder).stepResults),
    },
  );
  insertNextRecurrence(batch, workOrder);
}
