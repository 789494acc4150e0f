import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from "@/domain/backoff";
import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { ApiError } from "@/services/api/apiError";
import { getDistinctValues } from "@/utils/collections";

import type { Reader, Transaction } from "./database";
import { deleteQueueItems, selectQueueItems, type QueueItem } from "./queueItems";
import { LIST, toList } from "./sql";

const SYNCED_ITEM_RETENTION_COUNT = 50;

// A next attempt further ahead than the longest delay means that the clock was set back.
const IS_DUE = `
  org_id = ? AND state = 'local' AND is_refused = 0
  AND (next_attempt_at <= ? OR next_attempt_at > ? + ${MAX_RETRY_DELAY_MS})`;

const HAS_NO_PENDING_PREREQUISITE = `NOT EXISTS (
  SELECT 1 FROM queue_prerequisites AS prerequisite
  JOIN queue_items AS pending ON pending.entity_id = prerequisite.entity_id
  WHERE prerequisite.item_id = item.id AND pending.action IN ('upload', 'create')
)`;

const IS_NOT_AN_EARLY_CLOSE = `(action <> 'close' OR NOT EXISTS (
  SELECT 1 FROM queue_items AS other
  WHERE other.wo_id = item.wo_id AND other.id <> item.id AND other.entity <> 'media'
    AND other.error_code IS NOT '${SYNC_ERROR_CODES.orderClosed}'
))`;

/** An item is due when its next attempt is at or before `cutoffMs`. */
export interface DueFilter {
  orgId: string;
  cutoffMs: number;
  nowMs: number;
}

export async function findDueUpload(
  reader: Reader,
  { orgId, cutoffMs, nowMs }: DueFilter,
): Promise<QueueItem | null> {
  const condition = `${IS_DUE} AND entity = 'media' ORDER BY id LIMIT 1`;
  const [item] = await selectQueueItems(reader, condition, [orgId, cutoffMs, nowMs]);
  return item ?? null;
}

/**
 * Lists the record items that wait for nothing, oldest first. The items of one order, and those of
 * all assets, must arrive in order, so they also wait while one of them is in `itemsInFlight`.
 */
export function listDueRecordItems(
  reader: Reader,
  { orgId, cutoffMs, nowMs }: DueFilter,
  itemsInFlight: readonly QueueItem[],
  limit: number,
): Promise<QueueItem[]> {
  const busyOrderIds = getDistinctValues(itemsInFlight.map((item) => item.woId ?? ""));
  return selectQueueItems(
    reader,
    `${IS_DUE} AND entity <> 'media' AND coalesce(wo_id, '') NOT IN ${LIST}
     AND ${HAS_NO_PENDING_PREREQUISITE} AND ${IS_NOT_AN_EARLY_CLOSE} ORDER BY id LIMIT ?`,
    [orgId, cutoffMs, nowMs, toList(busyOrderIds), limit],
  );
}

export async function listOrgIdsWithPendingItems(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ orgId: string }>(
    "SELECT DISTINCT org_id AS orgId FROM queue_items",
  );
  return rows.map((row) => row.orgId);
}

/** Returns the earliest attempt that is scheduled after `afterMs`. */
export async function getNextAttemptTime(reader: Reader, afterMs: number): Promise<number | null> {
  const row = await reader.getFirst<{ time: number | null }>(
    `SELECT min(next_attempt_at) AS time FROM queue_items
     WHERE is_refused = 0 AND next_attempt_at > ?`,
    [afterMs],
  );
  return row?.time ?? null;
}

export function markSyncing(transaction: Transaction, items: readonly QueueItem[]): Promise<void> {
  return transaction.run(
    `UPDATE queue_items SET state = 'syncing', was_sent = 1 WHERE id IN ${LIST}`,
    [toList(items.map((item) => item.id))],
  );
}

/** Returns to `local` the items whose request was interrupted. */
export function resetSyncingItems(transaction: Transaction): Promise<void> {
  return transaction.run("UPDATE queue_items SET state = 'local' WHERE state = 'syncing'");
}

/** Returns the IDs of the sent items that have been neither edited nor removed since. */
export async function getUnchangedItemIds(
  reader: Reader,
  sentItems: readonly QueueItem[],
): Promise<Set<number>> {
  const rows = await reader.getAll<{ id: number; idempotencyKey: string }>(
    `SELECT id, idempotency_key AS idempotencyKey FROM queue_items WHERE id IN ${LIST}`,
    [toList(sentItems.map((item) => item.id))],
  );
  const currentKeys = new Map(rows.map((row) => [row.id, row.idempotencyKey]));
  return new Set(
    sentItems
      .filter((item) => currentKeys.get(item.id) === item.idempotencyKey)
      .map(({ id }) => id),
  );
}

export async function markSynced(
  transaction: Transaction,
  itemIds: readonly number[],
  syncedAt: string,
): Promise<void> {
  await transaction.run(
    `INSERT INTO synced_items (org_id, entity, entity_id, action, wo_id, subject, synced_at)
     SELECT org_id, entity, entity_id, action, wo_id, subject, ?
     FROM queue_items WHERE id IN ${LIST} ORDER BY id`,
    [syncedAt, toList(itemIds.slice(-SYNCED_ITEM_RETENTION_COUNT))],
  );
  await transaction.run(
    "DELETE FROM synced_items WHERE id <= (SELECT max(id) FROM synced_items) - ?",
    [SYNCED_ITEM_RETENTION_COUNT],
  );
  await deleteQueueItems(transaction, itemIds);
}

/** Schedules the next attempt after a transient error, and records any other error as a refusal. */
export function markFailed(
  transaction: Transaction,
  item: QueueItem,
  error: ApiError,
  nowMs: number,
): Promise<void> {
  const attemptCount = item.attempts + 1;
  return transaction.run(
    `UPDATE queue_items SET state = 'local', attempts = ?, next_attempt_at = ?, is_refused = ?,
       error_code = ?, last_error = ?, existing_asset_id = ?
     WHERE id = ? AND idempotency_key = ?`,
    [
      attemptCount,
      error.isTransient ? nowMs + getRetryDelayMs(attemptCount) : 0,
      Number(!error.isTransient),
      error.code,
      error.message,
      error.existingAssetId ?? null,
      item.id,
      item.idempotencyKey,
    ],
  );
}

/** Makes the items that wait for a retry delay due. Refused items stay refused. */
export function clearRetryDelays(transaction: Transaction): Promise<void> {
  return transaction.run("UPDATE queue_items SET next_attempt_at = 0 WHERE next_attempt_at > 0");
}

/** Sending an `order_closed` item again could only give the same answer. */
export function clearRefusals(transaction: Transaction): Promise<void> {
  return transaction.run(
    "UPDATE queue_items SET is_refused = 0 WHERE is_refused = 1 AND error_code <> ?",
    [SYNC_ERROR_CODES.orderClosed],
  );
}
