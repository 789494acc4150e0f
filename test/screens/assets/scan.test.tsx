import { act, screen } from "@testing-library/react-native";

import { createCompletedOrder } from "@/test/support/completedOrder";
import { scanScreen } from "@/test/support/pages/assetScreens";
import { findButton, findField, findText, pressButton } from "@/test/support/pages/controls";
import type { Phone } from "@/test/support/phone";
import { renderApp } from "@/test/support/renderApp";
import { createScenario, type Scenario } from "@/test/support/scenario";

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function openScan(login = scenario.team.technician, arrangePhone?: (phone: Phone) => void) {
  const phone = await scenario.signIn(login);
  arrangePhone?.(phone);
  renderApp(phone);
  await scanScreen.open();
  return phone;
}

describe("finding an asset", () => {
  it("acceptance 10: opens the asset with its history when its QR code is scanned", async () => {
    const asset = await scenario.createAsset({ serial: "HM4-002918", qrValue: "NG-00231" });
    const rootCause = scenario.team.rootCauses[0]!;
    await createCompletedOrder(scenario, { assetId: asset.id }, { rootCauseId: rootCause.id });
    const phone = await openScan(scenario.team.secondTechnician);

    await scanScreen.scanCode(phone, "NG-00231");

    expect(await findText("HM4-002918")).toBeOnTheScreen();
    expect(await findText(rootCause.label)).toBeOnTheScreen();
  });

  it.each([
    ["a URL", "https://labels.example.com/a?id=7&v=2", "7781-C"],
    ["a plain serial barcode", "000123", "000123"],
  ])("field case: opens the asset whose label holds %s, offline", async (_name, code, serial) => {
    await scenario.createAsset({
      serial: "7781-C",
      qrValue: "https://labels.example.com/a?id=7&v=2",
    });
    await scenario.createAsset({ serial: "000123" });
    const phone = await openScan(undefined, ({ device }) => device.setOffline(true));

    await scanScreen.scanCode(phone, code);

    expect(await findText(serial)).toBeOnTheScreen();
  });

  it("handles a code once although the camera reports it repeatedly", async () => {
    const phone = await openScan();

    await scanScreen.scanCode(phone, "UNKNOWN");
    await findText("No asset found");

    expect(phone.device.haptics.played).toHaveLength(1);
  });

  it("opens the asset of a typed serial", async () => {
    await scenario.createAsset({ serial: "AB-1" });
    await openScan();

    await scanScreen.findSerial(" ab-1 ");

    expect(await findButton("Open work order")).toBeOnTheScreen();
  });
});

describe("no match", () => {
  it("does not offer a technician to register the asset", async () => {
    const phone = await openScan();

    await scanScreen.scanCode(phone, "UNKNOWN");

    expect(await findText("No asset found")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Register asset" })).toBeNull();
  });

  it("lets a manager register it with the scanned code as its QR value", async () => {
    const phone = await openScan(scenario.team.manager);

    await scanScreen.scanCode(phone, "NEW-7");
    await pressButton("Register asset");

    expect(await findField("QR value")).toHaveDisplayValue("NEW-7");
  });

  it("lets a manager register it with the typed serial", async () => {
    await openScan(scenario.team.manager);

    await scanScreen.findSerial("SN-7");
    await pressButton("Register asset");

    expect(await findField("Serial")).toHaveDisplayValue("SN-7");
  });
});

describe("camera", () => {
  const openScanBlocked = () =>
    openScan(undefined, ({ device }) => (device.camera.permission = "blocked"));

  it("shows only the typed field when the user refuses the camera", async () => {
    await openScan(undefined, ({ device }) =>
      Object.assign(device.camera, { permission: "undetermined", promptAnswer: "denied" }),
    );

    await findText("Camera access is off");

    expect(screen.queryByTestId("code-scanner")).toBeNull();
    expect(await findField("Serial number")).toBeOnTheScreen();
  });

  it("opens Settings when the system no longer asks", async () => {
    const phone = await openScanBlocked();

    await pressButton(/Open Settings/);

    expect(phone.device.camera.openSettingsCount).toBe(1);
  });

  it("starts the camera on return from Settings", async () => {
    const { device } = await openScanBlocked();
    await findText("Camera access is off");

    device.camera.permission = "granted";
    await act(async () => device.syncTriggers.emitAppStateChange(true));

    expect(await findText("Point at a QR code or barcode")).toBeOnTheScreen();
  });

  it("turns the torch on", async () => {
    const phone = await openScan();

    await pressButton("Turn torch on");

    expect(phone.device.codeScanner.props?.isTorchOn).toBe(true);
  });

  it("says so when the camera fails to start", async () => {
    const phone = await openScan();
    await findText("Point at a QR code or barcode");

    act(() => phone.device.codeScanner.emitError());

    expect(await findText("The camera didn’t start")).toBeOnTheScreen();
  });
});
