import type { Reading } from "@/domain/readings";
import type { Reader } from "@/services/database/database";

export interface ReadingPoint {
  woId: string;
  closedAt: string;
  value: number;
}

/** One measurement of one asset over time, with the label and pass range of its latest reading. */
export interface ReadingSeries extends Omit<Reading, "value"> {
  /** Oldest first, and never empty. */
  points: ReadingPoint[];
}

export type ReadingSeriesByKey = Record<string, ReadingSeries>;

/**
 * Collects the readings of an asset's completed orders. With `closedBefore`, it leaves out the
 * orders that closed at that time or later.
 */
export async function loadReadingSeries(
  reader: Reader,
  assetId: string,
  closedBefore: string | null = null,
): Promise<ReadingSeriesByKey> {
  const rows = await reader.getAll<{ woId: string; closedAt: string; readings: string }>(
    `SELECT id AS woId, closed_at AS closedAt, data -> 'readings' AS readings FROM work_orders
     WHERE asset_id = ? AND status = 'completed' AND (? IS NULL OR closed_at < ?)
     ORDER BY closed_at`,
    [assetId, closedBefore, closedBefore],
  );

  const seriesByKey: ReadingSeriesByKey = {};
  for (const { woId, closedAt, readings } of rows) {
    for (const { value, ...measurement } of JSON.parse(readings) as Reading[]) {
      const points = seriesByKey[measurement.key]?.points ?? [];
      points.push({ woId, closedAt, value });
      seriesByKey[measurement.key] = { ...measurement, points };
    }
  }
  return seriesByKey;
}
