import { act, screen } from "@testing-library/react-native";

import { saveAsset } from "@/services/assets/assetCommands";
import { findAssetByCode } from "@/services/assets/assetQueries";
import { assetFormScreen, assetsScreen, scanScreen } from "@/test/support/pages/assetScreens";
import { fillField, findField, findText, pressButton } from "@/test/support/pages/controls";
import type { Phone } from "@/test/support/phone";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

/** The organization has one asset. */
async function openAppAsManager() {
  const scenario = await createScenario();
  await scenario.createAsset({ serial: "AB-1", qrValue: "NG-1" });
  const phone = await scenario.signIn(scenario.team.manager);
  renderApp(phone);
  return { scenario, phone };
}

async function openNewAssetForm() {
  const app = await openAppAsManager();
  await assetFormScreen.openNew();
  return app;
}

function findAsset({ workspace: { database, orgId } }: Phone, code: string) {
  return database.read((reader) => findAssetByCode(reader, orgId, code));
}

describe("saving", () => {
  it("registers an asset offline and shows its generated QR value", async () => {
    const { phone } = await openNewAssetForm();
    await act(async () => phone.device.setOffline(true));
    await assetFormScreen.fillRequiredFields("HM4-1");

    await assetFormScreen.save();

    expect(await findText(/^TM-[0-9A-F]{12}$/)).toBeOnTheScreen();
  });

  it("sends the photo, so that another phone gets it with the asset", async () => {
    const { scenario, phone } = await openNewAssetForm();
    await assetFormScreen.fillRequiredFields("HM4-1");
    await pressButton("Take photo");
    await findField("Asset photo");

    await assetFormScreen.save();
    await findText("Asset registered");
    await act(() => phone.sync());

    expect((await findAsset(await scenario.signIn(), "HM4-1"))?.photoPath).toMatch(/\.jpg$/);
  });

  it("shows an edit on the asset's screen", async () => {
    await openAppAsManager();
    await assetsScreen.openFirstAsset();
    await pressButton("Edit asset");

    await fillField("Location", "Pump room B");
    await assetFormScreen.save();

    expect(await findText("Equipment · Pump room B")).toBeOnTheScreen();
  });

  it("keeps a change that a sync brought while the form was open", async () => {
    const { scenario, phone } = await openAppAsManager();
    const asset = (await findAsset(phone, "AB-1"))!;
    await assetsScreen.openFirstAsset();
    await pressButton("Edit asset");
    await fillField("Location", "Pump room B");
    const otherPhone = await scenario.signIn(scenario.team.admin);
    await saveAsset(otherPhone.workspace, {
      assetId: asset.id,
      fields: { ...asset, name: "Chiller 2" },
    });
    await otherPhone.sync();
    await act(() => phone.sync());

    await assetFormScreen.save();
    await findText("Asset saved");

    expect(await findAsset(phone, "AB-1")).toMatchObject({
      name: "Chiller 2",
      location: "Pump room B",
    });
  });

  it("keeps the entries when the disk is full", async () => {
    const { phone } = await openNewAssetForm();
    await assetFormScreen.fillRequiredFields("HM4-1");
    phone.device.disk.isFull = true;

    await assetFormScreen.save();

    await findText(/out of storage/);
    expect(await findField("Serial")).toHaveDisplayValue("HM4-1");
  });
});

describe("validation", () => {
  it.each([
    ["Brand", "  ", "Enter the brand"],
    ["Serial", "9".repeat(201), "Use at most 200 characters"],
    ["Serial", " ab-1", "Corvane CX-30 compressor already has this serial."],
    ["QR value", "NG-1", "Corvane CX-30 compressor already has this QR value."],
  ])("refuses an invalid %s (%#)", async (label, text, expectedMessage) => {
    await openNewAssetForm();
    await assetFormScreen.fillRequiredFields("HM4-1");
    await fillField(label, text);

    await assetFormScreen.save();

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });

  it("leads from a duplicate serial to the existing asset", async () => {
    await openNewAssetForm();
    await assetFormScreen.fillRequiredFields("ab-1");
    await assetFormScreen.save();

    await pressButton("Open the existing asset");

    expect(await findText("NG-1")).toBeOnTheScreen();
  });
});

it("fills the QR value from a scan", async () => {
  const { phone } = await openNewAssetForm();

  await pressButton("Scan QR value");
  await scanScreen.scanCode(phone, "https://labels.example.com/7");

  expect(await findField("QR value")).toHaveDisplayValue("https://labels.example.com/7");
});

it("asks before it drops typed text", async () => {
  await openNewAssetForm();
  await fillField("Brand", "Halden");

  await pressButton("Go back");

  expect(await findText("Discard your changes?")).toBeOnTheScreen();
});

it("explains a blocked camera instead of opening it", async () => {
  const { phone } = await openNewAssetForm();
  phone.device.camera.permission = "blocked";

  await pressButton("Take photo");

  expect(await findText("Camera access is off")).toBeOnTheScreen();
});

it("closes the form to a manager who has become a technician", async () => {
  const { scenario, phone } = await openNewAssetForm();
  scenario.organization.updateMember(scenario.team.manager.uid, { role: "technician" });

  await act(() => phone.sync());

  await findText("Only managers can do this");
  expect(screen.queryByRole("button", { name: "Save asset" })).toBeNull();
});
