import type { WorkOrderStatus } from "@/domain/workOrder";
import type { Asset } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { getSyncStateSql, type SyncState } from "@/services/database/queueItems";

import {
  getFilterCondition,
  getScopeCondition,
  isFilterEmpty,
  type PanelFilter,
  type PanelScope,
} from "./panelFilter";

export type PanelTab = "active" | WorkOrderStatus;
export type PanelCounts = Record<PanelTab, number>;

export interface PanelView {
  tab: PanelTab;
  filter: PanelFilter;
  isNewestFirst: boolean;
}

export interface PanelItem {
  workOrder: LocalWorkOrder;
  /** Null while a download has delivered the order and not yet its asset. */
  asset: Asset | null;
  checklistName: string | null;
  assigneeName: string | null;
  groupName: string | null;
  syncState: SyncState;
}

type PanelRow = Omit<PanelItem, "workOrder" | "asset"> & {
  workOrder: string;
  asset: string | null;
};

// SQLite uses a partial index only when the query repeats its condition as a literal.
const TAB_CONDITIONS: Record<PanelTab, string> = {
  active: "status <> 'completed'",
  open: "status <> 'completed' AND status = 'open'",
  in_progress: "status <> 'completed' AND status = 'in_progress'",
  completed: "status = 'completed'",
};

/** Each order matches an index, so a page is read without sorting. */
function getSortSql({ tab, isNewestFirst }: PanelView): string {
  if (!isNewestFirst) return "panel_rank, deadline, number IS NULL, number";
  return tab === "completed" ? "closed_at DESC" : "created_at DESC";
}

export async function listPanelItems(
  reader: Reader,
  scope: PanelScope,
  view: PanelView,
  { limit, nowMs }: { limit: number; nowMs: number },
): Promise<PanelItem[]> {
  const condition = getFilterCondition(scope, view.filter, nowMs);
  const rows = await reader.getAll<PanelRow>(
    `SELECT data AS workOrder,
       (SELECT data FROM assets WHERE id = asset_id) AS asset,
       (SELECT name FROM templates
        WHERE template_id = work_orders.template_id AND version = template_version) AS checklistName,
       (SELECT data ->> 'displayName' FROM members
        WHERE org_id = work_orders.org_id AND uid = assignee_uid) AS assigneeName,
       (SELECT data ->> 'name' FROM member_groups WHERE id = group_id) AS groupName,
       ${getSyncStateSql("wo_id = work_orders.id")} AS syncState
     FROM work_orders
     WHERE ${condition.sql} AND ${TAB_CONDITIONS[view.tab]}
     ORDER BY ${getSortSql(view)} LIMIT ?`,
    [...condition.parameters, limit],
  );
  return rows.map((row) => ({
    ...row,
    workOrder: JSON.parse(row.workOrder),
    asset: row.asset === null ? null : JSON.parse(row.asset),
  }));
}

/** The counts follow the filter, so that they show which tab holds a match. */
export async function countPanelItems(
  reader: Reader,
  scope: PanelScope,
  filter: PanelFilter,
  nowMs: number,
): Promise<PanelCounts> {
  const [source, condition] = isFilterEmpty(filter)
    ? ["sum(order_count) AS total FROM work_order_counts", getScopeCondition(scope)]
    : ["count(*) AS total FROM work_orders", getFilterCondition(scope, filter, nowMs)];
  const rows = await reader.getAll<{ status: WorkOrderStatus; total: number }>(
    `SELECT status, ${source} WHERE ${condition.sql} GROUP BY status`,
    condition.parameters,
  );

  const counts = { open: 0, in_progress: 0, completed: 0 };
  for (const { status, total } of rows) counts[status] = total;
  return { ...counts, active: counts.open + counts.in_progress };
}
