import type { RootCause } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import type { LocalWorkOrder } from "@/services/database/editableRecords";

export interface AssetWorkOrder {
  workOrder: LocalWorkOrder;
  checklistName: string | null;
  rootCause: RootCause | null;
}

interface AssetWorkOrderRow {
  workOrder: string;
  checklistName: string | null;
  rootCause: string | null;
}

const PAST_CONDITION = "asset_id = ? AND is_listed = 1 AND status = 'completed'";

async function selectWorkOrders(
  reader: Reader,
  clauses: string,
  parameters: readonly (string | number)[],
): Promise<AssetWorkOrder[]> {
  const rows = await reader.getAll<AssetWorkOrderRow>(
    `SELECT data AS workOrder,
       (SELECT name FROM templates
        WHERE template_id = work_orders.template_id AND version = template_version) AS checklistName,
       (SELECT data FROM root_causes WHERE id = root_cause_id) AS rootCause
     FROM work_orders ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    workOrder: JSON.parse(row.workOrder),
    rootCause: row.rootCause === null ? null : JSON.parse(row.rootCause),
  }));
}

/** Returns the asset's active orders that the user can see, the most urgent first. */
export function listActiveWorkOrders(reader: Reader, assetId: string): Promise<AssetWorkOrder[]> {
  return selectWorkOrders(
    reader,
    "WHERE asset_id = ? AND is_listed = 1 AND status <> 'completed' ORDER BY panel_rank, deadline",
    [assetId],
  );
}

/** Returns the asset's completed orders, the latest first. */
export function listPastWorkOrders(
  reader: Reader,
  assetId: string,
  limit: number,
): Promise<AssetWorkOrder[]> {
  const clauses = `WHERE ${PAST_CONDITION} ORDER BY closed_at DESC LIMIT ?`;
  return selectWorkOrders(reader, clauses, [assetId, limit]);
}

export async function countPastWorkOrders(reader: Reader, assetId: string): Promise<number> {
  const row = await reader.getFirst<{ orderCount: number }>(
    `SELECT count(*) AS orderCount FROM work_orders WHERE ${PAST_CONDITION}`,
    [assetId],
  );
  return row?.orderCount ?? 0;
}
