import { screen } from "@testing-library/react-native";

import { assetsScreen } from "@/test/support/pages/assetScreens";
import { findButton, findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";
import { createScenario, type Scenario } from "@/test/support/scenario";

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function openFirstAsset(login = scenario.team.technician) {
  const phone = await scenario.signIn(login);
  renderApp(phone);
  await assetsScreen.openFirstAsset();
  await findText("History");
  return phone;
}

describe("Open work order", () => {
  it("opens the asset's most urgent active order", async () => {
    const { assetId } = await scenario.createWorkOrder();
    const { number } = await scenario.createWorkOrder({ assetId, priority: "emergency" });
    await openFirstAsset();

    await pressButton("Open work order");

    expect(await findText(`Work order #${number}`)).toBeOnTheScreen();
  });

  it("tells a technician that none is assigned to them", async () => {
    await scenario.createWorkOrder({ assigneeUid: scenario.team.secondTechnician.uid });
    await openFirstAsset();

    await pressButton("Open work order");

    expect(await findText("No work order assigned")).toBeOnTheScreen();
  });

  it("gives a manager a new order with the asset filled in", async () => {
    await scenario.createAsset();
    await openFirstAsset(scenario.team.manager);

    await pressButton("Open work order");

    expect(await findButton("Asset, Corvane CX-30 compressor")).toBeOnTheScreen();
  });
});

it("does not let a technician edit the asset", async () => {
  await scenario.createAsset();

  await openFirstAsset();

  expect(screen.queryByRole("button", { name: "Edit asset" })).toBeNull();
});

describe("labels", () => {
  it("opens one asset's label as a PDF, offline", async () => {
    await scenario.createAsset();
    const { device } = await openFirstAsset();
    device.network.isOffline = true;

    await pressButton("Print QR label");

    await waitUntil(() =>
      expect(device.sharing.openedPdfs).toMatchObject([{ fileName: "QR labels.pdf" }]),
    );
  });

  it("prints only the assets of the current search", async () => {
    await scenario.createAsset({ model: "Pump" });
    await scenario.createAsset({ model: "Chiller" });
    const phone = await scenario.signIn();
    renderApp(phone);
    await assetsScreen.open();

    await assetsScreen.search("pump");
    await pressButton("Print 1 QR label");

    await waitUntil(() => expect(phone.device.printer.printedHtml[0]).toContain("Pump"));
    expect(phone.device.printer.printedHtml[0]).not.toContain("Chiller");
  });

  it("says so when printing fails", async () => {
    await scenario.createAsset();
    const { device } = await openFirstAsset();
    device.printer.nextOutcome = new Error("ENOSPC");

    await pressButton("Print QR label");

    expect(await findText(/out of storage/)).toBeOnTheScreen();
  });
});
