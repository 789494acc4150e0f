import type { Asset, RootCause } from "@/services/api/types";
import type { Reader } from "@/services/database/database";

import { getFilterCondition, type InsightFilter, type InsightScope } from "./insightConditions";

export interface InsightOrder {
  id: string;
  number: number | null;
  closedAt: string;
  deadline: string;
  asset: Asset | null;
  rootCause: RootCause | null;
}

type InsightOrderRow = Omit<InsightOrder, "asset" | "rootCause"> & {
  asset: string | null;
  rootCause: string | null;
};

/** Lists the orders behind a figure, the latest close first. */
export async function listInsightOrders(
  reader: Reader,
  scope: InsightScope,
  filter: InsightFilter,
  limit: number,
): Promise<InsightOrder[]> {
  const { sql, parameters } = getFilterCondition(scope, filter);
  const rows = await reader.getAll<InsightOrderRow>(
    `SELECT id, number, closed_at AS closedAt, deadline,
       (SELECT data FROM assets WHERE id = asset_id) AS asset,
       (SELECT data FROM root_causes WHERE id = root_cause_id) AS rootCause
     FROM work_orders WHERE ${sql} ORDER BY closed_at DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => ({
    ...row,
    asset: row.asset === null ? null : JSON.parse(row.asset),
    rootCause: row.rootCause === null ? null : JSON.parse(row.rootCause),
  }));
}

export async function countInsightOrders(
  reader: Reader,
  scope: InsightScope,
  filter: InsightFilter,
): Promise<number> {
  const { sql, parameters } = getFilterCondition(scope, filter);
  const row = await reader.getFirst<{ orderCount: number }>(
    `SELECT count(*) AS orderCount FROM work_orders WHERE ${sql}`,
    parameters,
  );
  return row?.orderCount ?? 0;
}
