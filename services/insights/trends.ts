import { isWithinRange } from "@/domain/fieldValidation";
import type { Reader } from "@/services/database/database";
import {
  loadReadingSeries,
  type ReadingPoint,
  type ReadingSeries,
} from "@/services/readings/readingSeries";

/** More points than this overlap on a phone's chart. */
const MAX_POINT_COUNT = 24;

export interface TrendPoint extends ReadingPoint {
  /** Judged by the pass range of the latest reading, which is the band that the chart draws. */
  isOutOfTolerance: boolean;
}

export interface Trend extends ReadingSeries {
  /** The latest readings, oldest first. */
  points: TrendPoint[];
  readingCount: number;
  /** In lower case. Null unless another measurement has the same label and unit. */
  stepTitle: string | null;
}

/** The key of a measurement that shares its label and unit ends in its step title. */
function findStepTitle(series: ReadingSeries, allSeries: readonly ReadingSeries[]): string | null {
  const isAmbiguous = allSeries.some(
    (other) => other !== series && other.label === series.label && other.unit === series.unit,
  );
  const [, , stepTitle = null] = series.key.split("|");
  return isAmbiguous ? stepTitle : null;
}

function toTrend(series: ReadingSeries, allSeries: readonly ReadingSeries[]): Trend {
  return {
    ...series,
    readingCount: series.points.length,
    stepTitle: findStepTitle(series, allSeries),
    points: series.points.slice(-MAX_POINT_COUNT).map((point) => ({
      ...point,
      isOutOfTolerance: !isWithinRange(point.value, series.passMin, series.passMax),
    })),
  };
}

/** 0: the latest reading is out of tolerance. 1: an earlier one is. 2: none is. */
function getAttentionRank({ points }: Trend): number {
  if (points.at(-1)?.isOutOfTolerance) return 0;
  return points.some((point) => point.isOutOfTolerance) ? 1 : 2;
}

/** Lists an asset's measurements by `getAttentionRank`, and then in checklist order. */
export async function listTrends(reader: Reader, assetId: string): Promise<Trend[]> {
  const allSeries = Object.values(await loadReadingSeries(reader, assetId));
  return allSeries
    .map((series) => toTrend(series, allSeries))
    .sort((first, second) => getAttentionRank(first) - getAttentionRank(second));
}
