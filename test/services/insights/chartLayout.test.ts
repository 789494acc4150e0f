import { getParetoColumns } from "@/components/insights/paretoColumns";
import { getTrendGeometry } from "@/components/trends/trendGeometry";
import { rankCauses } from "@/services/insights/failureRanking";

/** Points can lie from 14 to 114 on both axes. */
const PLOT_AREA = { left: 0, width: 128, height: 128 };

function getGeometry(valuesByDay: Record<number, number>, passRange = {}) {
  const points = Object.entries(valuesByDay).map(([day, value]) => {
    const closedAt = new Date(Date.UTC(2027, 0, Number(day))).toISOString();
    return { woId: day, closedAt, value, isOutOfTolerance: false };
  });
  return getTrendGeometry({ points, ...passRange }, PLOT_AREA, 14);
}

describe("a trend chart", () => {
  it("spaces points by their dates", () => {
    expect(getGeometry({ 1: 5, 2: 6, 5: 7 }).points.map(({ x }) => x)).toEqual([14, 39, 114]);
  });

  it("centers a single reading", () => {
    expect(getGeometry({ 1: 5 }).points).toMatchObject([{ x: 64, y: 64 }]);
  });

  it("draws a flat series at half height", () => {
    expect(getGeometry({ 1: 0, 2: 0 }).points).toMatchObject([{ y: 64 }, { y: 64 }]);
  });

  it("scales negative values and their band together", () => {
    const geometry = getGeometry({ 1: -20, 2: 10 }, { passMin: -30, passMax: -10 });

    expect(geometry).toMatchObject({
      band: { top: 64, bottom: 114 },
      points: [{ y: 89 }, { y: 14 }],
    });
  });

  it.each([
    [{ passMin: 5 }, { top: 0, bottom: 64 }],
    [{ passMax: 5 }, { top: 64, bottom: 128 }],
    [{}, null],
  ])("draws the pass range %j as the band %j", (passRange, band) => {
    expect(getGeometry({ 1: 0, 2: 10 }, passRange).band).toEqual(band);
  });

  it("leaves out the tick of an extreme that would overlap a limit", () => {
    const { ticks } = getGeometry({ 1: 0, 2: 10 }, { passMax: 9.5 });

    expect(ticks.map(({ value }) => value)).toEqual([9.5, 0]);
  });
});

describe("a Pareto chart", () => {
  function getColumns(failureCounts: number[]) {
    const causeCounts = failureCounts.map((failureCount, index) => {
      const code = `M-${index}`;
      const rootCause = { id: code, orgId: "org", code, label: "Wear", active: true };
      return { failureCount, rootCause: { ...rootCause, category: "mechanical" as const } };
    });
    return getParetoColumns(rankCauses(causeCounts));
  }

  it("gives each of six causes a column", () => {
    expect(getColumns([6, 5, 4, 3, 2, 1]).at(-1)).toMatchObject({ label: "M-5", failureCount: 1 });
  });

  it("sums the causes after the fifth when there are more", () => {
    expect(getColumns([7, 6, 5, 4, 3, 2, 1]).slice(5)).toMatchObject([
      { label: "Other", rootCauseIds: ["M-5", "M-6"], failureCount: 3, cumulativeShare: 1 },
    ]);
  });
});
