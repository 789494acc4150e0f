import { defineBulkWrite } from "../../database/bulkWrite";
import { assets } from "../../database/schema/assets";
import { auditEvents } from "../../database/schema/audit";
import { evidence, stepResults } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import type { WriteBatch } from "./writeBatch";

const upsertAssets = defineBulkWrite(assets, [assets.id]);
const upsertWorkOrders = defineBulkWrite(workOrders, [workOrders.id]);
const upsertStepResults = defineBulkWrite(stepResults, [stepResults.woId, stepResults.stepId]);
const upsertEvidence = defineBulkWrite(evidence, [evidence.id]);
const insertAuditEvents = defineBulkWrite(auditEvents);

export async function saveWriteBatch(batch: WriteBatch): Promise<void> {
  const { client } = batch.transaction;
  // One connection runs its statements in the order they are sent, which the foreign keys need.
  await Promise.all([
    upsertAssets(client, [...batch.changedAssets.values()]),
    upsertWorkOrders(client, [...batch.changedWorkOrders.values()]),
    upsertStepResults(client, [...batch.changedStepResults.values()]),
    upsertEvidence(client, [...batch.changedEvidence.values()]),
    insertAuditEvents(client, batch.auditEvents),
  ]);
}
