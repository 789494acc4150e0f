import type { Trend } from "@/services/insights/trends";
import { getDistinctValues } from "@/utils/collections";

/** Keeps a point inside the plot, and leaves part of a one-sided band in view. */
const PLOT_INSET = 14;

export interface PlotArea {
  left: number;
  width: number;
  height: number;
}

export interface TrendGeometry {
  points: { x: number; y: number; isOutOfTolerance: boolean }[];
  /** Null without a pass range. An open side extends to the edge of the plot. */
  band: { top: number; bottom: number } | null;
  ticks: { value: number; y: number; isLimit: boolean }[];
}

type TrendValues = Pick<Trend, "points" | "passMin" | "passMax">;

/** Maps the extent of `values` onto `start`..`end`. With no extent, all map to the middle. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minValue = Math.min(...values);
  const extent = Math.max(...values) - minValue;
  return (value) => start + (extent === 0 ? 0.5 : (value - minValue) / extent) * (end - start);
}

/** Returns the values for the axis in order of priority: the pass limits, then the extremes. */
export function getTickValues({ points, passMin, passMax }: TrendValues): number[] {
  const values = points.map(({ value }) => value);
  return getDistinctValues([passMax, passMin, Math.max(...values), Math.min(...values)]);
}

/** A tick closer than `minTickGap` to one of higher priority is left out. */
export function getTrendGeometry(
  trend: TrendValues,
  { left, width, height }: PlotArea,
  minTickGap: number,
): TrendGeometry {
  const { points, passMin, passMax } = trend;
  const tickValues = getTickValues(trend);
  const times = points.map(({ closedAt }) => Date.parse(closedAt));
  const getX = createScale(times, left + PLOT_INSET, left + width - PLOT_INSET);
  const getY = createScale(tickValues, height - PLOT_INSET, PLOT_INSET);

  const ticks: TrendGeometry["ticks"] = [];
  for (const value of tickValues) {
    const y = getY(value);
    if (ticks.some((tick) => Math.abs(tick.y - y) < minTickGap)) continue;
    ticks.push({ value, y, isLimit: value === passMin || value === passMax });
  }

  const band = {
    top: passMax === undefined ? 0 : getY(passMax),
    bottom: passMin === undefined ? height : getY(passMin),
  };
  return {
    ticks,
    band: passMin === undefined && passMax === undefined ? null : band,
    points: points.map(({ closedAt, value, isOutOfTolerance }) => ({
      x: getX(Date.parse(closedAt)),
      y: getY(value),
      isOutOfTolerance,
    })),
  };
}
