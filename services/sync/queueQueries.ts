import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import type { Reader } from "@/services/database/database";
import {
  selectQueueItems,
  type QueueAction,
  type QueueEntity,
  type QueueItem,
} from "@/services/database/queueItems";
import { LIST, toList } from "@/services/database/sql";
import type { PauseCode } from "@/services/database/syncStates";
import { getDistinctValues } from "@/utils/collections";

export interface OrganizationQueueCount {
  orgId: string;
  orgName: string | null;
  /** Includes the refused items. */
  pendingCount: number;
  refusedCount: number;
  pauseCode: PauseCode | null;
}

export interface SyncedItem {
  id: number;
  entity: QueueEntity;
  entityId: string;
  action: QueueAction;
  woId: string | null;
  subject: string;
  syncedAt: string;
}

/** `workOrderLabel` is `#1042` or a short reference, and null for an asset's items. */
export type Labeled<Item> = Item & { workOrderLabel: string | null };

/** Lists the organizations that have queue items. */
export function listQueueCounts(reader: Reader): Promise<OrganizationQueueCount[]> {
  return reader.getAll(`
    SELECT counts.*, organizations.data ->> 'name' AS orgName, pause_code AS pauseCode
    FROM (
      SELECT org_id AS orgId, count(*) AS pendingCount, sum(is_refused) AS refusedCount
      FROM queue_items GROUP BY org_id
    ) AS counts
    LEFT JOIN organizations ON organizations.id = counts.orgId
    LEFT JOIN sync_states ON sync_states.org_id = counts.orgId
  `);
}

async function addWorkOrderLabels<Item extends { woId: string | null }>(
  reader: Reader,
  items: readonly Item[],
): Promise<Labeled<Item>[]> {
  const workOrders = await reader.getAll<{ id: string; number: number | null }>(
    `SELECT id, number FROM work_orders WHERE id IN ${LIST}`,
    [toList(getDistinctValues(items.map((item) => item.woId)))],
  );
  const labels = new Map(workOrders.map((order) => [order.id, formatWorkOrderNumber(order)]));
  return items.map((item) => ({ ...item, workOrderLabel: labels.get(item.woId ?? "") ?? null }));
}

/** Lists refused items first, then the others in about the order in which they are sent. */
export async function listPendingItems(
  reader: Reader,
  orgId: string,
  limit: number,
): Promise<Labeled<QueueItem>[]> {
  const condition = "org_id = ? ORDER BY is_refused DESC, entity <> 'media', id LIMIT ?";
  return addWorkOrderLabels(reader, await selectQueueItems(reader, condition, [orgId, limit]));
}

/** Returns the items that wait for a refused item, directly or through other items. */
export async function listBlockedItemIds(reader: Reader): Promise<Set<number>> {
  const rows = await reader.getAll<{ id: number }>(
    `WITH RECURSIVE blockers (id, entity_id, action, wo_id, is_refused) AS (
       SELECT id, entity_id, action, wo_id, is_refused FROM queue_items
       WHERE is_refused = 1 AND error_code <> ?
       UNION
       SELECT item.id, item.entity_id, item.action, item.wo_id, item.is_refused
       FROM blockers JOIN queue_prerequisites AS prerequisite USING (entity_id)
       JOIN queue_items AS item ON item.id = prerequisite.item_id
       WHERE blockers.action IN ('upload', 'create')
       UNION
       SELECT item.id, item.entity_id, item.action, item.wo_id, item.is_refused
       FROM blockers JOIN queue_items AS item ON item.wo_id = blockers.wo_id AND item.action = 'close'
     )
     SELECT id FROM blockers WHERE is_refused = 0`,
    [SYNC_ERROR_CODES.orderClosed],
  );
  return new Set(rows.map((row) => row.id));
}

/** Lists the latest item of each record that was synced at or after `since`, newest first. */
export async function listSyncedItems(
  reader: Reader,
  orgId: string,
  since: string,
): Promise<Labeled<SyncedItem>[]> {
  const items = await reader.getAll<SyncedItem>(
    `SELECT max(id) AS id, entity, entity_id AS entityId, action, wo_id AS woId, subject,
       synced_at AS syncedAt
     FROM synced_items WHERE org_id = ? AND synced_at >= ?
     GROUP BY entity_id, action ORDER BY 1 DESC`,
    [orgId, since],
  );
  return addWorkOrderLabels(reader, items);
}
