import { act, screen } from "@testing-library/react-native";

import { addPastOrder, addYearOfOrders } from "@/test/support/orderHistory";
import { findTab, findText, pressButton } from "@/test/support/pages/controls";
import { insightsScreen } from "@/test/support/pages/insightsScreen";
import { renderApp } from "@/test/support/renderApp";
import { createScenario, type Scenario } from "@/test/support/scenario";

async function openInsightsOffline(scenario: Scenario) {
  const phone = await scenario.signIn(scenario.team.manager);
  phone.device.setOffline(true);
  renderApp(phone);
  await insightsScreen.open();
  return phone;
}

async function openYearOfOrders() {
  const scenario = await createScenario();
  const assets = await addYearOfOrders(scenario);
  const phone = await openInsightsOffline(scenario);
  await findText(/^7 orders closed since/);
  return { scenario, phone, ...assets };
}

it("gives a technician no Insights tab", async () => {
  renderApp(await (await createScenario()).signIn());
  await findTab("Panel");

  expect(screen.queryByRole("tab", { name: /^Insights/ })).toBeNull();
});

it("shows the on-time rate and the time to close offline, with what they count", async () => {
  await openYearOfOrders();

  expect(screen.getByLabelText("On time, 57%. 4 of 7 closed by the deadline")).toBeVisible();
  expect(
    screen.getByLabelText("Time to close, 10 h. Median, from creation to close"),
  ).toBeVisible();
});

it("recomputes the figures for another period", async () => {
  await openYearOfOrders();

  await insightsScreen.choosePeriod("30 days");

  expect(await insightsScreen.findFigure(/^On time, 75%/)).toBeVisible();
});

it.each([
  ["a category's bar", "Mechanical, 4 failures, 80% of all", 4],
  ["a cause's bar", "Bar for M-01 Bearing wear, 3 failures, cumulative 60%", 3],
  ["an asset", /^Tessmar P80 pump, 3 failures/, 3],
  ["the late orders", "3 orders closed late", 3],
])("lists the orders of %s", async (_, buttonName, orderCount) => {
  await openYearOfOrders();

  await pressButton(buttonName);

  expect(await insightsScreen.findOrders()).toHaveLength(orderCount);
});

it("opens an order from the list", async () => {
  await openYearOfOrders();
  await pressButton(/^Electrical,/);

  await insightsScreen.openFirstOrder();

  expect(await findText("Work order #1004")).toBeVisible();
});

it("counts an order that a later sync delivers", async () => {
  const { scenario, phone, pump } = await openYearOfOrders();
  await addPastOrder(scenario, { assetId: pump.id, daysAgo: 1 });

  await act(async () => phone.device.setOffline(false));

  expect(await findText(/^8 orders closed since/)).toBeVisible();
});

it("reloads when a running sync ends, and not before", async () => {
  const { phone } = await openYearOfOrders();
  const { syncStore, context } = phone.state.userSession;
  await act(async () => syncStore.setState({ isSyncing: true }));
  await act(async () => {
    await context.database.write((transaction) =>
      transaction.run("DELETE FROM work_orders WHERE number = 1001"),
    );
    await new Promise((resolve) => setTimeout(resolve, 300));
  });
  expect(screen.getByText(/^7 orders closed since/)).toBeVisible();

  await act(async () => syncStore.setState({ isSyncing: false }));

  expect(await findText(/^6 orders closed since/)).toBeVisible();
});

it("offers a longer period when no order closed", async () => {
  const scenario = await createScenario();
  await addPastOrder(scenario, { assetId: (await scenario.createAsset()).id, daysAgo: 200 });
  await openInsightsOffline(scenario);

  await pressButton("Show 365 days");

  expect(await findText(/^1 order closed since/)).toBeVisible();
});

it("draws no chart when no fault was found", async () => {
  const scenario = await createScenario();
  await addPastOrder(scenario, { assetId: (await scenario.createAsset()).id, daysAgo: 1 });

  await openInsightsOffline(scenario);

  expect(await findText("No failures")).toBeVisible();
  expect(screen.queryByText("Top causes")).toBeNull();
});

it("says that the figures are incomplete during the first download", async () => {
  const { phone } = await openYearOfOrders();

  await act(() =>
    phone.workspace.database.write((transaction) =>
      transaction.run("UPDATE sync_states SET download_percent = 60"),
    ),
  );

  expect(await findText(/^These figures are incomplete/)).toBeVisible();
});

it("shows the figures when the first download ends, before the rest of the sync", async () => {
  const scenario = await createScenario();
  await addYearOfOrders(scenario);
  const phone = await scenario.signIn(scenario.team.manager);
  const setDownloaded = (isDownloaded: boolean) =>
    phone.workspace.database.write(async (transaction) => {
      await transaction.run("UPDATE work_orders SET is_listed = ?", [Number(isDownloaded)]);
      await transaction.run("UPDATE sync_states SET is_active_work_loaded = ?", [
        Number(isDownloaded),
      ]);
    });
  await setDownloaded(false);
  phone.device.setOffline(true);
  renderApp(phone);
  await insightsScreen.open();
  await findText("Connect to download your work");
  act(() => phone.state.userSession.syncStore.setState({ isSyncing: true }));

  await act(() => setDownloaded(true));

  expect(await findText(/^7 orders closed since/)).toBeVisible();
});

it("loads on a retry after the database could not be read", async () => {
  const { phone } = await openYearOfOrders();
  const { database } = phone.workspace;
  const read = jest.spyOn(database, "read").mockRejectedValue(new Error("disk I/O error"));
  await insightsScreen.choosePeriod("30 days");
  await findText("This didn’t load");
  read.mockRestore();

  await pressButton("Try again");

  expect(await findText(/^4 orders closed since/)).toBeVisible();
});
