import { LIMITS } from "@/domain/limits";
import { createTransientError } from "@/services/api/apiError";
import type { BatchWrite } from "@/services/api/types";
import type { Transaction } from "@/services/database/database";
import { listDueRecordItems, markFailed, markSyncing } from "@/services/database/queueDelivery";
import type { QueueItem } from "@/services/database/queueItems";
import type { OrganizationContext } from "@/services/workspace";

import { applyBatchResults } from "./applyBatchResults";
import { saveServerTime } from "./serverClock";
import { isItemError, SYNC_REQUEST_TIMEOUT_MS } from "./syncErrors";

/** Far below `LIMITS.jsonBodyBytes`, so that concurrent batches meet the timeout on a weak signal. */
const MAX_BATCH_CHARACTER_COUNT = 500_000;

/** While the database stores one batch, the server parses a second and the phone handles a third. */
const CONCURRENT_BATCH_COUNT = 3;

/** Failures of a whole request that one of its items, or its size, may have caused. */
const ISOLATING_ERROR_CODES = ["server_error", "timeout", "too_large"];

/** Items share a batch only when their keys are equal, so one order cannot block another. */
function getBatchKey(item: QueueItem): string {
  const isIsolated = ISOLATING_ERROR_CODES.includes(item.errorCode ?? "");
  return isIsolated ? (item.woId ?? item.entityId) : "";
}

function selectBatch(dueItems: readonly QueueItem[]): QueueItem[] {
  const [firstItem] = dueItems;
  if (!firstItem) return [];

  const batch: QueueItem[] = [];
  let characterCount = 0;
  for (const item of dueItems) {
    if (getBatchKey(item) !== getBatchKey(firstItem)) continue;
    characterCount += item.payloadLength;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    batch.push(item);
  }
  return batch;
}

function toBatchWrite(item: QueueItem): BatchWrite {
  const { entityId: id, idempotencyKey } = item;
  switch (item.entity) {
    case "asset":
      return { entity: "asset", id, idempotencyKey, body: item.payload };
    case "workOrder":
      return { entity: "workOrder", id, idempotencyKey, body: item.payload };
    case "evidence":
      return { entity: "evidence", id, idempotencyKey, body: item.payload };
    case "stepResult": {
      const [woId = "", stepId = ""] = id.split("/");
      return { entity: "stepResult", woId, stepId, idempotencyKey, body: item.payload };
    }
    case "media":
      throw new Error(`item ${item.id} is an upload and cannot be part of a batch`);
  }
}

async function sendBatch(context: OrganizationContext, items: QueueItem[]): Promise<void> {
  const { orgId, device, api, database } = context;
  const sentAtMs = device.getTime();
  try {
    const { results, serverTime } = await api.request("post", "/orgs/{org}/batch", {
      params: { org: orgId },
      body: { writes: items.map(toBatchWrite), preferReceipts: true },
      timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
    });
    if (results?.length !== items.length) throw createTransientError("unexpected_response");

    const receivedAtMs = device.getTime();
    await database.write(async (transaction) => {
      await saveServerTime(transaction, serverTime, { sentAtMs, receivedAtMs });
      await applyBatchResults(transaction, context, { items, results, serverTime });
    });
  } catch (error) {
    if (!isItemError(error)) throw error;
    await database.write(async (transaction) => {
      for (const item of items) await markFailed(transaction, item, error, device.getTime());
    });
  }
}

/** Sends batches until no record is due. Each batch can unblock the items that depend on it. */
export async function pushRecords(context: OrganizationContext): Promise<void> {
  const { orgId, device, database } = context;
  const cutoffMs = device.getTime();
  const batchesInFlight = new Set<QueueItem[]>();

  async function takeBatch(transaction: Transaction): Promise<QueueItem[]> {
    const filter = { orgId, cutoffMs, nowMs: device.getTime() };
    const itemsInFlight = [...batchesInFlight].flat();
    const batch = selectBatch(
      await listDueRecordItems(transaction, filter, itemsInFlight, LIMITS.batchWriteCount),
    );
    if (batch.length === 0) return batch;
    await markSyncing(transaction, batch);
    batchesInFlight.add(batch);
    return batch;
  }

  async function sendDueBatches(): Promise<void> {
    for (;;) {
      const batch = await database.write(takeBatch);
      if (batch.length === 0) return;
      // After an error the batch stays in the set, so that nothing overtakes it.
      await sendBatch(context, batch);
      batchesInFlight.delete(batch);
    }
  }

  // Every sender ends before an error is thrown, so that none runs into the next sync.
  const senders = Array.from({ length: CONCURRENT_BATCH_COUNT }, sendDueBatches);
  await Promise.allSettled(senders);
  await Promise.all(senders);
}
