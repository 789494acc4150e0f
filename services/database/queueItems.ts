import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type {
  AssetWrite,
  EvidenceWrite,
  StepResultWrite,
  WorkOrderWrite,
} from "@/services/api/types";
import type { SqlValue } from "@/services/device/sqlite";

import type { Reader, Transaction } from "./database";
import { insertRows, LIST, toList } from "./sql";

export type SyncState = "local" | "syncing" | "synced";

/** For `media`, the entity ID is the media path. */
export type QueuedChange =
  | { entity: "media"; action: "upload"; payload: { byteSize: number | null } }
  | { entity: "asset"; action: "create" | "update"; payload: AssetWrite }
  | { entity: "workOrder"; action: "create" | "update" | "close"; payload: WorkOrderWrite }
  | { entity: "stepResult"; action: "update"; payload: StepResultWrite }
  | { entity: "evidence"; action: "update"; payload: EvidenceWrite };

export type QueueEntity = QueuedChange["entity"];
export type QueueAction = QueuedChange["action"];

export type NewQueueItem = QueuedChange & {
  orgId: string;
  entityId: string;
  woId: string | null;
  /** What the queue screen calls the item, such as the title of its step. */
  subject: string;
  /** Media paths and record IDs that must reach the server first. */
  prerequisites: readonly string[];
};

export type QueueItem = QueuedChange & {
  id: number;
  orgId: string;
  entityId: string;
  woId: string | null;
  subject: string;
  /** Changes with each edit, so it also tells whether the item was edited while in flight. */
  idempotencyKey: string;
  state: Exclude<SyncState, "synced">;
  /** True once a request has carried the item, whether or not it arrived. */
  wasSent: boolean;
  attempts: number;
  nextAttemptAt: number;
  isRefused: boolean;
  errorCode: string | null;
  lastError: string | null;
  existingAssetId: string | null;
  payloadLength: number;
};

type QueueRow = Omit<QueueItem, "payload" | "payloadLength"> & { payload: string };

/** `condition` is the SQL after `WHERE`, and can refer to the table as `item`. */
export async function selectQueueItems(
  reader: Reader,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<QueueItem[]> {
  const rows = await reader.getAll<QueueRow>(
    `SELECT id, org_id AS orgId, entity, entity_id AS entityId, action, wo_id AS woId, subject,
       idempotency_key AS idempotencyKey, state, was_sent AS wasSent, attempts,
       next_attempt_at AS nextAttemptAt, is_refused AS isRefused, error_code AS errorCode,
       last_error AS lastError, existing_asset_id AS existingAssetId, payload
     FROM queue_items AS item WHERE ${condition}`,
    parameters,
  );
  return rows.map(
    (row) =>
      ({
        ...row,
        wasSent: Boolean(row.wasSent),
        isRefused: Boolean(row.isRefused),
        payload: JSON.parse(row.payload),
        payloadLength: row.payload.length,
      }) as QueueItem,
  );
}

export async function findQueueItem<Entity extends QueueEntity>(
  reader: Reader,
  entity: Entity,
  entityId: string,
  action?: QueueAction,
): Promise<Extract<QueueItem, { entity: Entity }> | null> {
  const [item] = await selectQueueItems(
    reader,
    "entity_id = ? AND entity = ? AND action = coalesce(?, action)",
    [entityId, entity, action ?? null],
  );
  return (item as Extract<QueueItem, { entity: Entity }> | undefined) ?? null;
}

/** The server holds the item's values in its audit log and will never apply them. */
export function isClosedElsewhere(item: Pick<QueueItem, "errorCode">): boolean {
  return item.errorCode === SYNC_ERROR_CODES.orderClosed;
}

/** Adds an item, or replaces the payload of the pending item for the same record and action. */
export async function saveQueueItem(
  transaction: Transaction,
  item: NewQueueItem,
  version: { idempotencyKey: string; createdAt: string },
): Promise<void> {
  await transaction.run(
    `INSERT INTO queue_items
       (org_id, entity, entity_id, action, wo_id, subject, payload, idempotency_key, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (entity_id, entity, action) DO UPDATE SET
       subject = excluded.subject, payload = excluded.payload,
       idempotency_key = excluded.idempotency_key, state = 'local', next_attempt_at = 0,
       is_refused = 0, error_code = NULL, last_error = NULL, existing_asset_id = NULL`,
    [
      item.orgId,
      item.entity,
      item.entityId,
      item.action,
      item.woId,
      item.subject,
      JSON.stringify(item.payload),
      version.idempotencyKey,
      version.createdAt,
    ],
  );

  const saved = await transaction.getFirst<{ id: number }>(
    "SELECT id FROM queue_items WHERE entity_id = ? AND entity = ? AND action = ?",
    [item.entityId, item.entity, item.action],
  );
  const itemId = saved?.id ?? null;
  await transaction.run("DELETE FROM queue_prerequisites WHERE item_id = ?", [itemId]);
  await insertRows(
    transaction,
    (values) => `INSERT OR IGNORE INTO queue_prerequisites (item_id, entity_id) ${values}`,
    item.prerequisites.map((entityId) => [itemId, entityId]),
  );
}

export function deleteQueueItems(transaction: Transaction, ids: readonly number[]): Promise<void> {
  return transaction.run(`DELETE FROM queue_items WHERE id IN ${LIST}`, [toList(ids)]);
}

export function listDependentItems(reader: Reader, entityId: string): Promise<QueueItem[]> {
  return selectQueueItems(
    reader,
    "id IN (SELECT item_id FROM queue_prerequisites WHERE entity_id = ?) ORDER BY id",
    [entityId],
  );
}

/** Cancels the uploads that no queued record refers to any more. */
export function deleteUnusedUploads(transaction: Transaction): Promise<void> {
  return transaction.run(
    `DELETE FROM queue_items WHERE entity = 'media' AND NOT EXISTS
       (SELECT 1 FROM queue_prerequisites WHERE entity_id = queue_items.entity_id)`,
  );
}

/** SQL for the `SyncState` of the queue items that match `condition`. */
export function getSyncStateSql(condition: string): string {
  return `(
    SELECT CASE WHEN count(*) = 0 THEN 'synced'
      WHEN sum(state = 'syncing') > 0 THEN 'syncing' ELSE 'local' END
    FROM queue_items WHERE ${condition}
  )`;
}
