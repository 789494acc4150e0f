import type { Page } from "@playwright/test";

import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

/** One value for each of the asset's five completed orders, oldest first. */
const UNUSUAL_SERIES = [
  {
    label: "Evaporator",
    unit: "°C",
    passMin: -30,
    passMax: -10,
    values: [-22, -18.5, -9, -21, -6],
  },
  { label: "Insulation", unit: "MΩ", passMin: 100, values: [1250, 980, 640, 85, 410] },
  { label: "Vibration", unit: "mm/s", passMax: 4.5, values: [2.1, 2.1, 2.1, 2.1, 2.1] },
  {
    label: "Belt tension",
    unit: "N",
    passMin: 300,
    passMax: 400,
    values: [null, null, null, null, 355],
  },
  {
    label: "Running hours since the last overhaul of the air end and its bearings",
    unit: "h",
    values: [118250.5, 120100, 122400, 124020, 126310.25],
  },
  { label: "Drain count", values: [0, 0, null, null, 0] },
];

async function openAsset(page: Page, serial: string) {
  await page.getByRole("tab", { name: "Assets" }).click();
  await page.getByLabel("Search serial, model or location").fill(serial);
  await page.getByTestId("asset-card").filter({ hasText: serial }).click();
  await expect(page.getByTestId("trend-card").first()).toBeAttached();
}

const scrollToCard = (page: Page, index: number) => () =>
  page
    .getByTestId("trend-card")
    .nth(index)
    .evaluate((card) => card.scrollIntoView());

test("an asset's trends", async ({ app, page, capture }) => {
  await app.signIn("technician");
  await openAsset(page, "HM4-002918");
  await capture("trends", {
    prepare: () => page.getByText("Trends").evaluate((title) => title.scrollIntoView()),
  });

  await page.getByTestId("trend-card").first().click();
  await capture("readings");
});

test("unusual series", async ({ app, page, api, capture }) => {
  for (const orderIndex of [0, 1, 2, 3, 4]) {
    const readings = UNUSUAL_SERIES.map(({ values, ...measurement }) => ({
      ...measurement,
      key: measurement.label,
      value: values[orderIndex],
    })).filter(({ value }) => value !== null);
    await api.runSql(
      `UPDATE work_orders SET readings = $1 WHERE id = (
         SELECT work_orders.id FROM work_orders JOIN assets ON assets.id = asset_id
         WHERE serial = '00417-B' AND status = 'completed' ORDER BY closed_at OFFSET $2 LIMIT 1)`,
      [JSON.stringify(readings), orderIndex],
    );
  }
  await app.signIn("technician");
  await openAsset(page, "00417-B");
  await pressButton(page, "Show all 6 measurements");
  await capture("negative-and-one-sided", { prepare: scrollToCard(page, 0) });
  await capture("flat-and-long-label", { prepare: scrollToCard(page, 2) });
  await capture("single-reading", { prepare: scrollToCard(page, 4) });
});
