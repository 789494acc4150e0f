import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import { ApiError } from "../../errors";
import type { BatchResult, BatchWrite } from "../../schemas/batch";
import { applyAssetWrite } from "../assets/applyAssetWrite";
import { applyEvidenceWrite } from "../evidence/applyEvidenceWrite";
import { applyStepResultWrite } from "../stepResults/applyStepResultWrite";
import { applyWorkOrderWrite } from "../workOrders/applyWorkOrderWrite";
import { refreshDerivedFields } from "../workOrders/workOrderState";
import { loadIdempotencyLog } from "./idempotency";
import { loadWriteBatch } from "./loadWriteBatch";
import { saveWriteBatch } from "./saveWriteBatch";
import type { WriteBatch } from "./writeBatch";

export function toRefusal(error: ApiError): BatchResult {
  return { status: error.status, error: error.toBody() };
}

/** Each apply function finishes its checks before it changes `batch`, so a refusal stores nothing. */
function applyWrite(batch: WriteBatch, write: BatchWrite): BatchResult {
  try {
    switch (write.entity) {
      case "asset":
        return { status: 200, asset: applyAssetWrite(batch, write.id, write.body) };
      case "workOrder":
        return { status: 200, workOrder: applyWorkOrderWrite(batch, write.id, write.body) };
      case "stepResult":
        return {
          status: 200,
          stepResult: applyStepResultWrite(batch, write.woId, write.stepId, write.body),
        };
      case "evidence":
        return { status: 200, evidence: applyEvidenceWrite(batch, write.id, write.body) };
    }
  } catch (error) {
    if (error instanceof ApiError) return toRefusal(error);
    throw error;
  }
}

/**
 * Applies `writes` in order and returns one result for each. A refusal is a result and not an
 * exception, so the other writes, and the audit event of an `order_closed` refusal, still commit.
 */
export async function applyWrites(
  transaction: OrganizationWriteTransaction,
  writes: readonly BatchWrite[],
): Promise<BatchResult[]> {
  const [idempotencyLog, batch] = await Promise.all([
    loadIdempotencyLog(transaction, writes),
    loadWriteBatch(transaction, writes),
  ]);

  const results = writes.map((write) =>
    idempotencyLog.applyOnce(write, () => applyWrite(batch, write)),
  );
  for (const workOrder of batch.workOrdersById.values()) refreshDerivedFields(batch, workOrder);

  await saveWriteBatch(batch, idempotencyLog.newRecords);
  return results;
}
