import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { BatchResult, BatchWrite } from "@/services/api/types";

import { HttpError } from "./http";
import { writeAsset, writeEvidence, writeStepResult } from "./recordWrites";
import { writeWorkOrder } from "./workOrderWrites";
import type { WriteContext } from "./writeContext";

function executeWrite(context: WriteContext, write: BatchWrite): Omit<BatchResult, "status"> {
  switch (write.entity) {
    case "asset":
      return { asset: writeAsset(context, write.id, write.body) };
    case "workOrder":
      return { workOrder: writeWorkOrder(context, write.id, write.body) };
    case "stepResult":
      return { stepResult: writeStepResult(context, write, write.body) };
    case "evidence":
      return { evidence: writeEvidence(context, write.id, write.body) };
  }
}

export function applyWrite(context: WriteContext, write: BatchWrite): BatchResult {
  const { resultsByIdempotencyKey } = context.organization;
  const key = `${context.actor.uid}/${write.idempotencyKey ?? context.createId()}`;
  const firstResult = resultsByIdempotencyKey.get(key);
  if (firstResult) return firstResult;

  let result: BatchResult;
  try {
    result = { status: 200, ...executeWrite(context, write) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    result = { status: error.status, error: error.body };
  }

  const isFinal = result.status === 200 || result.error?.code === SYNC_ERROR_CODES.orderClosed;
  if (isFinal) resultsByIdempotencyKey.set(key, result);
  return result;
}

export function replaceWithReceipt(result: BatchResult, write: BatchWrite): BatchResult {
  if (write.entity !== "stepResult" || result.stepResult?.values !== write.body.values)
    return result;
  const { woId, stepId, values, ...stepResultReceipt } = result.stepResult;
  return { status: result.status, stepResultReceipt };
}
