import type { APIRequestContext } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { InspectionPage, signInWithPhotos } from "./support/inspectionPage";
import { readPdf } from "./support/pdf";
import type { PreviewApp } from "./support/previewApp";

const NOTES = `<img src=x> & "ñ" 温度`;

/** Reconnects, waits for the close to sync, and returns the links of the shared message. */
async function shareLink(app: PreviewApp) {
  const inspection = new InspectionPage(app.page);
  await expect(inspection.getButton("Waiting for sync")).toBeDisabled();
  await app.setOffline(false);
  await inspection.pressButton("Share link");
  const [url, detailsUrl] = (await app.takeSharedMessage()).match(/http\S+/g)!;
  return { url, detailsUrl: detailsUrl! };
}

async function downloadPdf(signedOutRequest: APIRequestContext, url: string) {
  const response = await signedOutRequest.get(url);
  expect(response.headers()["content-type"]).toBe("application/pdf");
  return response.body();
}

test("acceptance 8: an order completed offline across a reload reaches the customer's link", async ({
  app,
  page,
  request,
}) => {
  const inspection = new InspectionPage(page);
  await app.signIn("technician");
  await inspection.openOrder(1075);
  await app.setOffline(true);

  await inspection.pressButton("Start");
  await inspection.chooseAnswer("Supply on and controller lit", "Yes");
  await inspection.takePhoto();
  await inspection.pressButton("Next");
  await inspection.getInput("Suction pressure").fill("2.2");
  await expect(inspection.getText("Step 2 of 3 · Saved locally")).toBeVisible();

  await app.restart();
  await inspection.openOrder(1075);
  await inspection.pressButton("Continue step 2");
  await expect(inspection.getInput("Suction pressure")).toHaveValue("2.2");
  await inspection.finishCoolingOrder();
  await inspection.getInput("Notes").fill(NOTES);
  await inspection.pressButton("Review and close");
  await inspection.closeOrder();

  const { url } = await shareLink(app);
  const { text, images } = await readPdf(await downloadPdf(request, url));
  expect(text).toContain("Evaporating temperature -18.5 °C");
  expect(text).toContain("Suction pressure 2.25 bar");
  expect(text).toContain("M-06 Refrigerant leak");
  expect(text).toContain(NOTES);
  expect(images.map(({ width, height }) => Math.max(width, height))).toEqual([1000, 1000]);
});

test("a report signed offline passes the customer's check, and an altered copy fails it", async ({
  app,
  page,
  request,
  api,
  browser,
}) => {
  const inspection = new InspectionPage(page);
  await signInWithPhotos(app, api, 1073);
  await inspection.openOrder(1073);
  await app.setOffline(true);

  await inspection.pressButton("Continue step 4");
  await inspection.getInput("Discharge pressure").fill("9.1");
  await expect(inspection.getText("Out of tolerance")).toBeVisible();
  const trendText = await inspection.getText(/^Last time .* bar/).innerText();
  await expect(page.getByTestId("sparkline")).toHaveCount(2);
  await inspection.getInput("Control voltage").fill("24");
  await inspection.takePhoto();
  await inspection.pressButton(/^Photo 1,/);
  await inspection.pressButton("Draw");
  await inspection.drawMark("Arrow", [0.2, 0.8], [0.5, 0.5]);
  await inspection.pressButton("Save");
  await expect(inspection.getButton("Retake")).toBeVisible();
  await inspection.pressButton("Go back");
  await inspection.pressButton("Next");
  await inspection.getInput("Vibration").fill("3.1");
  await inspection.pressButton("Record video");
  await inspection.pressButton("Next");
  await inspection.chooseAnswer("Unit back in service", "Yes");
  await inspection.pressButton("Next");
  await inspection.chooseCause("Seal or gasket leak");
  await expect(inspection.getText("Found twice before on this asset")).toBeVisible();
  await inspection.pressButton("Review and close");
  await inspection.addSignature("Technician", "Demo Technician");
  await inspection.addSignature("Customer", "Site supervisor");
  await inspection.closeOrder();

  const { url, detailsUrl } = await shareLink(app);
  const original = await downloadPdf(request, url);
  const { text } = await readPdf(original);
  expect(text).toContain("Discharge pressure 9.1 bar out of tolerance");
  expect(text).toContain(`previous ${/[\d.]+ bar/.exec(trendText)![0]}`);
  expect(text).toContain("Site supervisor Customer");
  expect(text).toContain("Video · 0:04");

  const customerPage = await browser.newPage();
  async function checkPdf(buffer: Buffer) {
    await customerPage.goto(detailsUrl);
    const file = { name: "report.pdf", mimeType: "application/pdf", buffer };
    await customerPage.locator("#file").setInputFiles(file);
    await customerPage.getByRole("button", { name: "Check this PDF" }).click();
  }
  await checkPdf(original);
  await expect(customerPage.getByText("This is the original")).toBeVisible();

  const altered = Buffer.from(original);
  altered[altered.length >> 1]! ^= 1;
  await checkPdf(altered);
  await expect(customerPage.getByText("This is not the original")).toBeVisible();
  await customerPage.close();
});
