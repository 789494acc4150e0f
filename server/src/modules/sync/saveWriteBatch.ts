import { defineBulkWrite, executeBulkWrites } from "../../database/bulkWrite";
import { assets } from "../../database/schema/assets";
import { auditEvents, idempotencyRecords } from "../../database/schema/audit";
import { evidence, stepResults } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import type { IdempotencyRecord } from "./idempotency";
import type { WriteBatch } from "./writeBatch";

const upsertAssets = defineBulkWrite(assets, [assets.id]);
const upsertWorkOrders = defineBulkWrite(workOrders, [workOrders.id]);
const upsertStepResults = defineBulkWrite(stepResults, [stepResults.woId, stepResults.stepId]);
const upsertEvidence = defineBulkWrite(evidence, [evidence.id]);
const insertAuditEvents = defineBulkWrite(auditEvents);
const insertIdempotencyRecords = defineBulkWrite(idempotencyRecords);

export function saveWriteBatch(
  batch: WriteBatch,
  newIdempotencyRecords: readonly IdempotencyRecord[],
): Promise<void> {
  return executeBulkWrites(batch.transaction.client, [
    upsertAssets([...batch.changedAssets.values()]),
    upsertWorkOrders([...batch.changedWorkOrders.values()]),
    upsertStepResults([...batch.changedStepResults.values()]),
    upsertEvidence([...batch.changedEvidence.values()]),
    insertAuditEvents(batch.auditEvents),
    insertIdempotencyRecords(newIdempotencyRecords),
  ]);
}
