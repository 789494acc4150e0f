import { createApiClient } from "../support/apiClient";
import { expect, test } from "../support/fixtures";
import { InspectionPage, signInWithPhotos } from "../support/inspectionPage";
import { savePdf } from "../support/pdf";
import { getRunEnvironment } from "../support/runEnvironment";

const LONG_TEXT = "The unit trips on high temperature after twenty minutes under load. ";

test("steps, evidence and close", async ({ app, page, api, capture }) => {
  const inspection = new InspectionPage(page);
  await signInWithPhotos(app, api, 1073);
  await inspection.openOrder(1073);
  await expect(inspection.getText(/past orders/)).toBeVisible();
  await inspection.pressButton(/Visual inspection/);
  await expect(page.locator("img:visible")).toHaveCount(2);
  await capture("step-failed-check");
  await inspection.pressButton("Go back");
  await app.setOffline(true);
  await capture("work-order");

  await inspection.pressButton("Continue step 4");
  await inspection.getInput("Discharge pressure").fill("8.2");
  await inspection.getInput("Control voltage").fill("80");
  await inspection.takePhoto();
  await capture("step-range-error");
  await inspection.takePhoto(2);
  await inspection.getInput("Control voltage").fill("27.5");
  await expect(inspection.getText("Step 4 of 6 · Saved locally")).toBeVisible();
  await capture("step-out-of-tolerance");

  await inspection.pressButton(/^Photo 1,/);
  await inspection.pressButton("Draw");
  await inspection.drawMark("Arrow", [0.15, 0.85], [0.4, 0.62]);
  await inspection.drawMark("Circle", [0.3, 0.3], [0.7, 0.6]);
  await capture("photo-drawing");
  await inspection.pressButton("Save");
  await expect(inspection.getButton("Retake")).toBeVisible();
  await capture("photo");
  await inspection.pressButton("Delete photo");
  await capture("photo-delete");
  await inspection.pressButton("Cancel");
  await inspection.pressButton("Go back");
  await inspection.pressButton("Next");

  await inspection.getInput("Vibration").fill("3.1");
  await app.updateSettings({ isCameraDenied: true });
  await inspection.pressButton("Record video");
  await expect(inspection.getButton("Not now")).toBeVisible();
  await capture("camera-denied-prompt");
  await inspection.pressButton("Not now");
  await capture("camera-denied");
  await app.updateSettings({ isCameraDenied: false, isStorageLow: true, isVideoTooLong: true });
  await inspection.pressButton("Record video");
  await capture("low-storage");
  await inspection.pressButton("Record anyway");
  await expect(inspection.getText("The video was not saved")).toBeVisible();
  await capture("video-too-long");
  await app.updateSettings({ isStorageLow: false, isVideoTooLong: false });
  await inspection.pressButton("Try again");
  await expect(inspection.getButton(/^Video 1,/)).toBeVisible();
  await capture("step-video");
  await inspection.pressButton(/^Video 1,/);
  await capture("video");
  await inspection.pressButton("Go back");
  await inspection.pressButton("Next");
  await inspection.chooseAnswer("Unit back in service", "Yes");
  await inspection.pressButton("Next");

  await page.getByRole("searchbox", { name: "Search causes" }).fill("lightning");
  await capture("diagnosis-no-match");
  await inspection.chooseCause("Seal or gasket leak");
  await inspection.chooseAnswer("Category", "Mechanical");
  await inspection
    .getInput("Notes")
    .fill("Shaft seal weeping at the drive end. Replaced the seal and topped up 0.4 L of oil.");
  await capture("diagnosis", {
    prepare: () => page.getByRole("searchbox").scrollIntoViewIfNeeded(),
  });
  await inspection.pressButton("Review and close");
  await inspection.addSignature("Technician", "Demo Technician");
  await expect(inspection.getButton("Close order")).toBeVisible();
  await capture("close-review");
  await inspection.pressButton(/Customer signature/);
  await inspection.drawSignature("Site supervisor");
  await capture("signature");
  await inspection.pressButton("Save signature");
  await inspection.closeOrder();
  await capture("closed-offline");

  await inspection.pressButton("Share PDF");
  await savePdf("inspection", "report.pdf", (await app.takeSharedPdf()).bytes);
  await inspection.pressButton("Go back");
  await capture("work-order-closed");
  await inspection.pressButton(/Pressure and voltage/);
  await capture("step-read-only");
});

test("work order states", async ({ app, page, api, capture }) => {
  const inspection = new InspectionPage(page);
  const manager = await createApiClient(api.url, "manager");
  const getOrderId = async (orderNumber: number) =>
    (await api.runSql("SELECT id FROM work_orders WHERE number = $1", [orderNumber]))[0].id;
  const updateOrder = async (orderNumber: number, fields: object) =>
    manager.request("PUT", `/orgs/{org}/work-orders/${await getOrderId(orderNumber)}`, {
      ...fields,
      updatedAt: new Date().toISOString(),
    });
  const openLink = (linkPath: string) => page.goto(new URL(linkPath, page.url()).href);

  await updateOrder(1079, { description: LONG_TEXT.repeat(12) });
  await signInWithPhotos(app, api, 1078);
  await inspection.openOrder(1079);
  await capture("work-order-group-long-text");
  await updateOrder(1079, { groupId: null });
  await expect(inspection.getText("This order was reassigned")).toBeVisible();
  await capture("work-order-reassigned");

  await openLink(`/work-orders/${await getOrderId(1075)}/steps/circuit`);
  await expect(inspection.getText("This step is locked")).toBeVisible();
  await capture("step-locked");
  await inspection.pressButton("Go to step 1");
  await capture("step-empty");
  await inspection.chooseAnswer("Supply on and controller lit", "Yes");
  await inspection.takePhoto();
  await inspection.pressButton("Next");
  await inspection.getInput("Evaporating temperature").fill("18.5");
  await inspection.pressButton("Change the sign of Evaporating temperature");
  await capture("step-negative-range");

  await openLink(`/work-orders/${await getOrderId(1080)}`);
  await expect(inspection.getText("This order is not on this phone")).toBeVisible();
  await capture("work-order-missing");

  await app.setOffline(true);
  await openLink(`/work-orders/${await getOrderId(1060)}`);
  await expect(inspection.getText("Only the summary is on this phone")).toBeVisible();
  const lastReading = inspection.getText(/ mm\/s$/).last();
  await capture("work-order-summary-offline", {
    prepare: () => lastReading.scrollIntoViewIfNeeded(),
  });

  await openLink(`/work-orders/${await getOrderId(1078)}`);
  const closeRow = inspection.getButton(/Close & report/);
  await capture("work-order-steps-done", { prepare: () => closeRow.scrollIntoViewIfNeeded() });
  await closeRow.click();
  await capture("close-without-cause");
  await inspection.pressButton("Close order");
  await inspection.chooseCause("No fault found");
  await inspection.pressButton("Review and close");
  const printUrl = `${getRunEnvironment().printUrl}/**`;
  await page.route(printUrl, (route) => route.abort(), { times: 1 });
  await inspection.pressButton("Close order");
  await expect(inspection.getText("The order is not closed")).toBeVisible();
  await capture("close-failed");
  let releasePrinter = () => {};
  const printerRelease = new Promise<void>((resolve) => (releasePrinter = resolve));
  await page.route(printUrl, (route) => printerRelease.then(() => route.continue()), { times: 1 });
  await inspection.pressButton("Close order");
  await capture("closing");
  releasePrinter();
  await inspection.pressButton("Share PDF");
  await app.takeSharedPdf();
  await updateOrder(1078, { flagged: true });
  await app.setOffline(false);
  await expect(inspection.getText("A manager flagged the order as failed")).toBeVisible();
  await capture("close-withdrawn");
});

test("manager's link", async ({ app, page, capture }) => {
  const inspection = new InspectionPage(page);
  await app.signIn("manager");
  await page.getByRole("tab", { name: /^Completed,/ }).click();
  await inspection.openOrder(1060);
  await inspection.pressButton("View report");
  await inspection.pressButton("Share link");
  await app.takeSharedMessage();
  const revokeButton = inspection.getButton("Revoke link");
  await capture("closed-manager", { prepare: () => revokeButton.scrollIntoViewIfNeeded() });
  await revokeButton.click();
  await capture("revoke-link");
  await inspection.pressButton("Revoke");
  await expect(inspection.getText("The link was revoked.")).toBeVisible();
  await capture("link-revoked");
});

test("photos that are not on the phone", async ({ app, page, capture }) => {
  const inspection = new InspectionPage(page);
  await app.signIn("manager");
  await inspection.openOrder(1078);
  await app.setOffline(true);
  await inspection.pressButton(/Isolate and prove dead/);
  await inspection.pressButton(/^Photo 1,/);
  await expect(inspection.getText("This photo is not on this phone")).toBeVisible();
  await capture("photo-offline");
  await inspection.pressButton("Go back");
  await inspection.pressButton("Go back");
  await inspection.pressButton(/Close & report/);
  await expect(inspection.getButton("Close order")).toBeDisabled();
  await capture("close-photos-missing");
});
