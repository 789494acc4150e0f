import { getLeadingCauses } from "@/services/insights/failureRanking";
import {
  getPeriodStart,
  type InsightFilter,
  type PeriodDayCount,
} from "@/services/insights/insightConditions";
import { countInsightOrders, listInsightOrders } from "@/services/insights/insightOrders";
import { loadInsights } from "@/services/insights/loadInsights";
import { addPastOrder, addYearOfOrders } from "@/test/support/orderHistory";
import { createScenario, type Scenario } from "@/test/support/scenario";
import { formatShare } from "@/utils/formatShare";

const HOUR_MS = 3_600_000;

async function signInManager(scenario: Scenario) {
  const { database, orgId } = (await scenario.signIn(scenario.team.manager)).workspace;
  const getScope = (dayCount: PeriodDayCount) => ({
    orgId,
    closedSince: getPeriodStart(dayCount, Date.now()),
  });
  return {
    database,
    getScope,
    loadPeriod: (dayCount: PeriodDayCount) =>
      database.read((reader) => loadInsights(reader, getScope(dayCount))),
    async listOrderNumbers(filter: InsightFilter, limit = 50) {
      const orders = await database.read((reader) =>
        listInsightOrders(reader, getScope(90), filter, limit),
      );
      return orders.map(({ number }) => number);
    },
  };
}

/** Every expected figure is worked out from the table in `addYearOfOrders`. */
async function createYearOfOrders() {
  const scenario = await createScenario();
  const assets = await addYearOfOrders(scenario);
  return { scenario, ...assets, ...(await signInManager(scenario)) };
}

describe("figures", () => {
  it.each([
    [30, 4, 1],
    [90, 7, 3],
    [365, 9, 3],
  ] as const)(
    "counts in %i days %i closed orders, %i late",
    async (days, closedCount, lateCount) => {
      const { loadPeriod } = await createYearOfOrders();

      expect(await loadPeriod(days)).toMatchObject({ closedCount, lateCount });
    },
  );

  it.each([
    [30, 7], // 2 [4 10] 30
    [90, 10], // 1 2 4 [10] 20 30 100
    [365, 12], // 1 2 4 10 [12] 20 30 40 100
  ] as const)("gives for %i days a median time to close of %i h", async (days, hourCount) => {
    const { loadPeriod } = await createYearOfOrders();

    expect((await loadPeriod(days)).medianTimeToCloseMs).toBe(hourCount * HOUR_MS);
  });

  it("counts failures by category without No fault found", async () => {
    const { loadPeriod } = await createYearOfOrders();

    expect((await loadPeriod(365)).categories).toEqual([
      { category: "mechanical", failureCount: 4 },
      { category: "electrical", failureCount: 2 },
      { category: "environmental", failureCount: 1 },
      { category: "operational", failureCount: 0 },
    ]);
  });

  it("ranks causes by count and then by code, with their cumulative share", async () => {
    const { loadPeriod } = await createYearOfOrders();

    expect((await loadPeriod(365)).causes).toMatchObject([
      { rootCause: { code: "M-01" }, failureCount: 3, cumulativeShare: 3 / 7 },
      { rootCause: { code: "E-01" }, failureCount: 2, cumulativeShare: 5 / 7 },
      { rootCause: { code: "M-03" }, failureCount: 1, cumulativeShare: 6 / 7 },
      { rootCause: { code: "V-01" }, failureCount: 1, cumulativeShare: 1 },
    ]);
  });

  it("ends the leading causes at the one that reaches exactly 80%", async () => {
    const { loadPeriod } = await createYearOfOrders();

    const leadingCauses = getLeadingCauses((await loadPeriod(90)).causes);

    expect(leadingCauses.map(({ rootCause }) => rootCause.code)).toEqual(["M-01", "E-01"]);
  });

  it("lists the assets with two or more failures, the most first", async () => {
    const { loadPeriod, pump, motor } = await createYearOfOrders();

    expect(await loadPeriod(365)).toMatchObject({
      repeatAssetCount: 2,
      repeatAssets: [
        { asset: { id: pump.id }, failureCount: 4 },
        { asset: { id: motor.id }, failureCount: 2 },
      ],
    });
  });

  it("still counts a cause that has been deactivated", async () => {
    const scenario = await createScenario();
    await addYearOfOrders(scenario);
    scenario.organization.rootCauses.save({ ...scenario.team.rootCauses[0]!, active: false });
    const { loadPeriod } = await signInManager(scenario);

    expect((await loadPeriod(365)).failureCount).toBe(7);
  });

  it("counts nothing of another organization", async () => {
    const { database, getScope } = await createYearOfOrders();
    const scope = { ...getScope(365), orgId: "other" };

    expect(await database.read((reader) => loadInsights(reader, scope))).toMatchObject({
      closedCount: 0,
      failureCount: 0,
      medianTimeToCloseMs: null,
      repeatAssets: [],
    });
  });

  it("takes a close that a slow clock dated before the creation as no time", async () => {
    const scenario = await createScenario();
    const assetId = (await scenario.createAsset()).id;
    await addPastOrder(scenario, { assetId, daysAgo: 1, hoursToClose: -2 });
    const { loadPeriod } = await signInManager(scenario);

    expect((await loadPeriod(30)).medianTimeToCloseMs).toBe(0);
  });

  it("starts a 30-day period at local midnight 29 days ago", () => {
    const nowMs = new Date(2027, 2, 31, 15, 30).getTime();

    expect(getPeriodStart(30, nowMs)).toBe(new Date(2027, 2, 2).toISOString());
  });

  it.each([
    [0, "0%"],
    [0.001, "<1%"],
    [2 / 3, "67%"],
    [0.999, "99%"],
    [1, "100%"],
  ])("formats the share %d as %s", (share, expected) => {
    expect(formatShare(share)).toBe(expected);
  });
});

describe("the orders behind a figure", () => {
  it("lists a category's failures in the period, the latest first", async () => {
    const { listOrderNumbers } = await createYearOfOrders();

    const numbers = await listOrderNumbers({ type: "category", category: "mechanical" });

    expect(numbers).toEqual([1001, 1002, 1006, 1007]);
  });

  it("lists the failures of several causes", async () => {
    const { scenario, listOrderNumbers } = await createYearOfOrders();
    const rootCauseIds = scenario.team.rootCauses
      .filter(({ code }) => code === "M-03" || code === "E-01")
      .map(({ id }) => id);

    expect(await listOrderNumbers({ type: "causes", rootCauseIds })).toEqual([1004, 1006]);
  });

  it("leaves No fault found out of an asset's failures", async () => {
    const { motor, listOrderNumbers } = await createYearOfOrders();

    expect(await listOrderNumbers({ type: "asset", assetId: motor.id })).toEqual([1004]);
  });

  it("lists late orders whatever their cause", async () => {
    const { listOrderNumbers } = await createYearOfOrders();

    expect(await listOrderNumbers({ type: "late" })).toEqual([1002, 1005, 1007]);
  });

  it("returns no more than a page", async () => {
    const { listOrderNumbers } = await createYearOfOrders();

    expect(await listOrderNumbers({ type: "late" }, 2)).toEqual([1002, 1005]);
  });

  it("counts all of them", async () => {
    const { database, getScope } = await createYearOfOrders();

    const orderCount = await database.read((reader) =>
      countInsightOrders(reader, getScope(90), { type: "late" }),
    );

    expect(orderCount).toBe(3);
  });
});
