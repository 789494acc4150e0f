import { screen } from "@testing-library/react-native";

import type { Reading } from "@/domain/readings";
import { setInitialLink } from "@/test/support/links";
import { addReadingHistory, buildReading } from "@/test/support/orderHistory";
import { findButton, findText, pressButton } from "@/test/support/pages/controls";
import { assetTrends } from "@/test/support/pages/insightsScreen";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

async function openAssetOffline(readingsByOrder: Reading[][]) {
  const scenario = await createScenario();
  const asset = await addReadingHistory(scenario, readingsByOrder);
  const phone = await scenario.signIn();
  phone.device.setOffline(true);
  setInitialLink(`torquemark://assets/${asset.id}`);
  renderApp(phone);
  await findText("History");
}

it("describes a chart by its latest value, pass range and readings", async () => {
  await openAssetOffline([[buildReading(8)], [buildReading(9.1)]]);

  const label =
    "Pressure, latest 9.1 bar, out of tolerance. Pass: 7 to 8.5 bar. 2 readings. 1 out of tolerance";
  expect(await findButton(label)).toBeVisible();
});

it("shows the other measurements on request", async () => {
  await openAssetOffline([["Inlet", "Outlet", "Oil"].map((label) => buildReading(8, { label }))]);
  expect(await assetTrends.findCharts()).toHaveLength(2);

  await pressButton("Show all 3 measurements");

  expect(await assetTrends.findCharts()).toHaveLength(3);
});

it("opens the order that took a reading", async () => {
  await openAssetOffline([[buildReading(7.2)], [buildReading(8)]]);
  await pressButton(/^Pressure, latest/);

  await pressButton(/^7.2 bar/);

  expect(await findText("Work order #1001")).toBeVisible();
});

it("has no section for an asset with no readings", async () => {
  await openAssetOffline([[]]);

  expect(screen.queryByText("Trends")).toBeNull();
});
