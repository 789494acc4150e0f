import type { Page } from "@playwright/test";

import { getInput, pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { savePdf } from "../support/pdf";

const SEARCH_LABEL = "Search serial, model or location";

async function chooseFile(page: Page, buttonName: string, content: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const file = { name: "site-survey.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test("browsing assets", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await expect(page.getByTestId("asset-card").first().locator("img")).toBeVisible();
  await capture("list");

  await page.getByLabel(SEARCH_LABEL).fill("turbine");
  await expect(page.getByText("No matching assets")).toBeVisible();
  await capture("list-no-results");

  await page.getByLabel(SEARCH_LABEL).fill("00417-B");
  await page.getByTestId("asset-card").filter({ hasText: "00417-B" }).click();
  await expect(page.getByAltText("Asset photo")).toBeVisible();
  await capture("detail");
  await capture("detail-history", {
    prepare: () =>
      page.getByText("History", { exact: true }).evaluate((title) => title.scrollIntoView()),
  });

  await pressButton(page, "Edit asset");
  await capture("edit");
  await capture("edit-photo", {
    prepare: () => page.getByRole("button", { name: "Retake" }).scrollIntoViewIfNeeded(),
  });
});

test("scanning and registering", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await pressButton(page, "Scan");
  await expect(page.getByText("Point at a QR code or barcode")).toBeVisible();
  await capture("scan");

  await app.scanCode("https://labels.example.com/equipment/site-4/line-2/8841?revision=3");
  await expect(page.getByText("No asset found")).toBeVisible();
  await capture("scan-no-match");

  await pressButton(page, "Register asset");
  await pressButton(page, "Save asset");
  await expect(page.getByText("Enter the brand")).toBeVisible();
  await capture("form-errors");

  await getInput(page, "Brand").fill("Corvane");
  await getInput(page, "Model").fill("CX-45 rotary screw compressor with integrated dryer");
  await getInput(page, "Serial").fill("00417-b");
  await pressButton(page, "Save asset");
  const existingAssetButton = page.getByRole("button", { name: "Open the existing asset" });
  await capture("form-duplicate", { prepare: () => existingAssetButton.scrollIntoViewIfNeeded() });

  await pressButton(page, "Scan serial");
  await capture("form-scan");

  await app.setOffline(true);
  await app.scanCode("00892-A");
  await pressButton(page, "Save asset");
  await expect(page.getByText("No past work orders")).toBeVisible();
  await capture("detail-new-offline");
});

test("a technician without the camera", async ({ app, page, capture }) => {
  await app.updateSettings({ isCameraDenied: true });
  await app.signIn("technician");
  await pressButton(page, "Scan");
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await capture("scan-denied");

  await pressButton(page, "Go back");
  await page.getByRole("tab", { name: "Assets" }).click();
  await pressButton(page, "Parts");
  await expect(page.getByTestId("asset-card").first()).toContainText("Part");
  await capture("list-technician");

  await page.getByTestId("asset-card").first().click();
  await pressButton(page, "Open work order");
  await capture("detail-no-order");
});

test("importing", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await pressButton(page, "Import");
  await capture("import");

  await chooseFile(page, "Choose file", "brand,model,serial\n,M7,A-1\nHalden,M7,8.93901E+18\n");
  await expect(page.getByText(/problems in this file/)).toBeVisible();
  await capture("import-errors");

  await chooseFile(
    page,
    "Choose corrected file",
    "brand,model,serial,location,color\nHalden,M7 fan motor,A-1,,\nBrisk,20 kW chiller,A-2,Roof,\n,,00417-B,Hall 2,\n",
  );
  await expect(page.getByRole("button", { name: "Import 3 assets" })).toBeVisible();
  await capture("import-preview");

  await app.setOffline(true);
  await pressButton(page, "Import 3 assets");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("import-offline");

  await app.setOffline(false);
  await pressButton(page, "Import 3 assets");
  await expect(page.getByText("Import complete")).toBeVisible();
  await capture("import-done");
});

test("printed labels", async ({ app, page }) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await pressButton(page, "Print 28 QR labels");
  await savePdf("assets", "labels.pdf", (await app.takeSharedPdf()).bytes);
});

test("an organization with no assets", async ({ app, api, page, capture }) => {
  await api.runSql("TRUNCATE assets CASCADE");
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await expect(page.getByText("No assets yet")).toBeVisible();
  await capture("list-empty");
});
