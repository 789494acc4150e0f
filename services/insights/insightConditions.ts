import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { NO_FAULT_FOUND_CODE, type RootCauseCategory } from "@/domain/rootCause";
import { LIST, toList } from "@/services/database/sql";
import { joinConditions, type SqlCondition } from "@/services/database/sqlCondition";

export const PERIOD_DAY_COUNTS = [30, 90, 365] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

/** The orders of one organization that closed at `closedSince` or later. */
export interface InsightScope {
  orgId: string;
  closedSince: string;
}

/** Selects the orders behind one figure. */
export type InsightFilter =
  | { type: "late" }
  | { type: "category"; category: RootCauseCategory }
  | { type: "causes"; rootCauseIds: string[] }
  | { type: "asset"; assetId: string };

export const IS_LATE_SQL = "closed_at > deadline";

/** A period is whole calendar days in the device's time zone, and today is its last day. */
export function getPeriodStart(dayCount: PeriodDayCount, nowMs: number): string {
  return startOfDay(subDays(nowMs, dayCount - 1)).toISOString();
}

/** The index `work_orders_by_status` holds these columns and all that the figures read. */
export function getClosedCondition({ orgId, closedSince }: InsightScope): SqlCondition {
  return {
    sql: "org_id = ? AND is_listed = 1 AND status = 'completed' AND closed_at >= ?",
    parameters: [orgId, closedSince],
  };
}

function getCauseCondition(orgId: string, causeSql: string, value: string): SqlCondition {
  return {
    sql: `root_cause_id IN (SELECT id FROM root_causes WHERE org_id = ? AND ${causeSql})`,
    parameters: [orgId, value],
  };
}

/** A failure is a closed order whose root cause is anything but "No fault found". */
export function getFailureCondition(scope: InsightScope): SqlCondition {
  return joinConditions("AND", [
    getClosedCondition(scope),
    getCauseCondition(scope.orgId, "data ->> 'code' <> ?", NO_FAULT_FOUND_CODE),
  ]);
}

export function getFilterCondition(scope: InsightScope, filter: InsightFilter): SqlCondition {
  return joinConditions("AND", [
    filter.type === "late" ? getClosedCondition(scope) : getFailureCondition(scope),
    filter.type === "late" && { sql: IS_LATE_SQL, parameters: [] },
    filter.type === "category" &&
      getCauseCondition(scope.orgId, "data ->> 'category' = ?", filter.category),
    filter.type === "causes" && {
      sql: `root_cause_id IN ${LIST}`,
      parameters: [toList(filter.rootCauseIds)],
    },
    filter.type === "asset" && { sql: "asset_id = ?", parameters: [filter.assetId] },
  ]);
}
