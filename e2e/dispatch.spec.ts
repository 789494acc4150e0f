import type { Page } from "@playwright/test";

import { getInput, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { InspectionPage } from "./support/inspectionPage";

const getOrderCard = (page: Page) =>
  page.getByTestId("work-order-card").filter({ hasText: "Brisk 40 kW chiller" });

test("an assigned order reaches the technician, and their progress reaches the manager", async ({
  app: managerApp,
  page: manager,
  api,
  openApp,
}) => {
  const technicianApp = await openApp(api.url);
  const technician = technicianApp.page;
  await technicianApp.signIn("technician");
  await expect(technician.getByTestId("work-order-card").first()).toBeVisible();
  await managerApp.signIn("manager");

  await test.step("the manager registers an asset with a photo", async () => {
    await manager.getByRole("tab", { name: "Assets" }).click();
    await pressButton(manager, "New asset");
    await getInput(manager, "Brand").fill("Brisk");
    await getInput(manager, "Model").fill("40 kW chiller");
    await getInput(manager, "Serial").fill("BR-40-0007");
    await pressButton(manager, "Take photo");
    await expect(manager.getByAltText("Asset photo")).toBeVisible();
    await pressButton(manager, "Save asset");
  });

  await test.step("the manager assigns an order for it", async () => {
    await pressButton(manager, "Open work order");
    await pressButton(manager, /^Checklist,/);
    await manager.getByRole("radio", { name: /No cooling/ }).click();
    await pressButton(manager, /^Assign to,/);
    await manager.getByRole("radio", { name: /Demo Technician/ }).click();
    await manager.getByRole("radio", { name: "Emergency" }).click();
    await pressButton(manager, "Create work order");
    await expect(manager.getByText(/^Work order #\d+$/)).toBeVisible();
    await pressButton(manager, "Go back");
    await pressButton(manager, "Go back");
    await manager.getByRole("tab", { name: "Panel" }).click();
    await manager.getByLabel("Search number, asset or serial").fill("BR-40");
  });

  await test.step("it appears on the technician's Panel with no refresh", async () => {
    await expect(getOrderCard(technician)).toContainText("Emergency");
    await expect(getOrderCard(technician).locator("img")).toBeVisible();
  });

  await test.step("the technician's first step shows on the manager's Panel", async () => {
    await getOrderCard(technician).click();
    const inspection = new InspectionPage(technician);
    await inspection.pressButton(/^Start/);
    await inspection.chooseAnswer("Supply on and controller lit", "Yes");
    await inspection.takePhoto();
    await expect(getOrderCard(manager)).toContainText(/In progress.*33%/);
  });
});
