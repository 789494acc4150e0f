import type { Asset } from "@/services/api/types";
import type { Reader } from "@/services/database/database";

import {
  rankCategories,
  rankCauses,
  sumFailures,
  type CategoryCount,
  type CauseCount,
  type RankedCause,
} from "./failureRanking";
import {
  getClosedCondition,
  getFailureCondition,
  IS_LATE_SQL,
  type InsightScope,
} from "./insightConditions";

export const MIN_REPEAT_FAILURE_COUNT = 2;
const MAX_REPEAT_ASSET_COUNT = 25;

export interface RepeatAsset {
  asset: Asset;
  failureCount: number;
  lastFailedAt: string;
}

export interface ClosingFigures {
  closedCount: number;
  lateCount: number;
  /** The median time from creation to close. Null when no order closed. */
  medianTimeToCloseMs: number | null;
}

export interface RepeatFailures {
  /** The assets with the most failures, up to `MAX_REPEAT_ASSET_COUNT`. */
  repeatAssets: RepeatAsset[];
  repeatAssetCount: number;
}

export interface Insights extends ClosingFigures, RepeatFailures {
  closedSince: string;
  failureCount: number;
  categories: CategoryCount[];
  causes: RankedCause[];
}

async function loadClosingFigures(reader: Reader, scope: InsightScope): Promise<ClosingFigures> {
  const { sql, parameters } = getClosedCondition(scope);
  const counts = await reader.getFirst<{ closedCount: number; lateCount: number }>(
    `SELECT count(*) AS closedCount, total(${IS_LATE_SQL}) AS lateCount
     FROM work_orders WHERE ${sql}`,
    parameters,
  );
  const { closedCount = 0, lateCount = 0 } = counts ?? {};

  // The two times come from different phones, so clock skew can make their difference negative.
  const middleRowCount = closedCount % 2 === 0 ? 2 : 1;
  const median = await reader.getFirst<{ durationMs: number | null }>(
    `SELECT avg(seconds) * 1000 AS durationMs FROM (
       SELECT max(unixepoch(closed_at) - unixepoch(created_at), 0) AS seconds
       FROM work_orders WHERE ${sql} ORDER BY seconds LIMIT ? OFFSET ?)`,
    [...parameters, middleRowCount, (closedCount - middleRowCount) / 2],
  );
  return { closedCount, lateCount, medianTimeToCloseMs: median?.durationMs ?? null };
}

async function countFailuresByCause(reader: Reader, scope: InsightScope): Promise<CauseCount[]> {
  const { sql, parameters } = getFailureCondition(scope);
  const rows = await reader.getAll<{ rootCause: string; failureCount: number }>(
    `SELECT data AS rootCause, failureCount
     FROM (SELECT root_cause_id, count(*) AS failureCount
           FROM work_orders WHERE ${sql} GROUP BY root_cause_id)
     JOIN root_causes ON id = root_cause_id`,
    parameters,
  );
  return rows.map((row) => ({ ...row, rootCause: JSON.parse(row.rootCause) }));
}

async function loadRepeatFailures(reader: Reader, scope: InsightScope): Promise<RepeatFailures> {
  const { sql, parameters } = getFailureCondition(scope);
  const rows = await reader.getAll<Omit<RepeatAsset, "asset"> & { asset: string; total: number }>(
    `SELECT data AS asset, failureCount, lastFailedAt, total
     FROM (SELECT asset_id, count(*) AS failureCount, max(closed_at) AS lastFailedAt,
             count(*) OVER () AS total
           FROM work_orders WHERE ${sql} GROUP BY asset_id HAVING failureCount >= ?
           ORDER BY failureCount DESC, lastFailedAt DESC LIMIT ?)
     JOIN assets ON id = asset_id
     ORDER BY failureCount DESC, lastFailedAt DESC`,
    [...parameters, MIN_REPEAT_FAILURE_COUNT, MAX_REPEAT_ASSET_COUNT],
  );
  return {
    repeatAssets: rows.map(({ asset, failureCount, lastFailedAt }) => ({
      asset: JSON.parse(asset),
      failureCount,
      lastFailedAt,
    })),
    repeatAssetCount: rows[0]?.total ?? 0,
  };
}

export async function loadInsights(reader: Reader, scope: InsightScope): Promise<Insights> {
  const causeCounts = await countFailuresByCause(reader, scope);
  return {
    ...(await loadClosingFigures(reader, scope)),
    ...(await loadRepeatFailures(reader, scope)),
    closedSince: scope.closedSince,
    failureCount: sumFailures(causeCounts),
    categories: rankCategories(causeCounts),
    causes: rankCauses(causeCounts),
  };
}
