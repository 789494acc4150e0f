import { screen } from "@testing-library/react-native";

import { assetFormScreen } from "@/test/support/pages/assetScreens";
import { findField, findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import { killAndReopenApp, renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

async function fillFormAndOpenCamera(outcome: "hang" | "cancel") {
  const scenario = await createScenario();
  const phone = await scenario.signIn(scenario.team.manager);
  renderApp(phone);
  await assetFormScreen.openNew();
  await assetFormScreen.fillRequiredFields("HM4-1");
  phone.device.camera.queueCapture(outcome);
  await pressButton("Take photo");
  await waitUntil(() => expect(phone.device.camera.captureCount).toBe(1));
  return phone;
}

describe("when the system ends the app while the camera is open", () => {
  it("reopens the form with its entries", async () => {
    const phone = await fillFormAndOpenCamera("hang");

    await killAndReopenApp(phone);

    expect(await findField("Serial")).toHaveDisplayValue("HM4-1");
  });

  it("adds the photo that was taken", async () => {
    const phone = await fillFormAndOpenCamera("hang");
    phone.device.camera.setPendingCapture("photo");

    await killAndReopenApp(phone);

    expect(await findField("Asset photo")).toBeOnTheScreen();
  });

  it("asks before it drops the restored entries", async () => {
    await killAndReopenApp(await fillFormAndOpenCamera("hang"));
    await findField("Serial");

    await pressButton("Go back");

    expect(await findText("Discard your changes?")).toBeOnTheScreen();
  });
});

it("restores nothing once the camera has returned", async () => {
  const phone = await fillFormAndOpenCamera("cancel");
  await waitUntil(() => expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled());

  await killAndReopenApp(phone);

  expect(await findText("No work orders yet.")).toBeOnTheScreen();
});
