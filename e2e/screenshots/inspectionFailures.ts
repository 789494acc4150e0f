import type { Page } from "@playwright/test";

import { createApiClient } from "../support/apiClient";
import { expect, test } from "../support/fixtures";
import { InspectionPage } from "../support/inspectionPage";

/** Fails each database statement that starts with `sqlPrefix`, or leaves it unanswered. */
function breakStatements(page: Page, sqlPrefix: string, errorMessage: string | null) {
  return page.evaluate(
    ([prefix, message]) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (request) {
        if (!request.data?.source?.startsWith(prefix)) return postMessage.call(this, request);
        if (message !== null) throw new Error(message);
      };
    },
    [sqlPrefix, errorMessage] as const,
  );
}

test("inspection failures: a full disk", async ({ app, page, capture }) => {
  const inspection = new InspectionPage(page);
  await app.signIn("technician");
  await inspection.openOrder(1073);
  await inspection.pressButton("Continue step 4");

  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error("ENOSPC"));
  });
  await inspection.pressButton("Take photo");
  await expect(inspection.getText("The photo is not saved yet")).toBeVisible();
  await capture("photo-not-saved");
  await inspection.pressButton("Discard photo");

  await breakStatements(page, "BEGIN", "database or disk is full");
  await inspection.getInput("Discharge pressure").fill("8.2");
  await expect(inspection.getText("Your last change is not saved")).toBeVisible();
  await capture("autosave-failed");

  await inspection.pressButton("Go back");
  await expect(inspection.getText("Leave without saving?")).toBeVisible();
  await capture("leave-without-saving");
});

test("inspection failures: an unreadable order", async ({ app, page, capture }) => {
  const inspection = new InspectionPage(page);
  const inspectionQuery = "SELECT data, server_data ->> 'status'";
  await app.signIn("technician");

  await breakStatements(page, inspectionQuery, "disk I/O error");
  await page.getByTestId("work-order-card").first().click();
  await expect(inspection.getText("This didn’t load")).toBeVisible();
  await capture("order-unreadable");

  await inspection.pressButton("Go back");
  await breakStatements(page, inspectionQuery, null);
  await page.getByTestId("work-order-card").first().click();
  await capture("order-loading");
});

test("inspection failures: a photo deleted elsewhere", async ({ app, api, page, capture }) => {
  const inspection = new InspectionPage(page);
  await app.signIn("technician");
  await inspection.openOrder(1073);
  await inspection.pressButton(/Isolate and lock out/);
  await inspection.pressButton(/^Photo 1,/);

  const manager = await createApiClient(api.url, "manager");
  const [{ id: woId }] = await api.runSql("SELECT id FROM work_orders WHERE number = 1073");
  const { evidence } = await manager.request("GET", `/orgs/{org}/work-orders/${woId}`);
  const now = new Date().toISOString();
  for (const photo of evidence) {
    const deletion = { ...photo, deletedAt: now, updatedAt: now };
    await manager.request("PUT", `/orgs/{org}/evidence/${photo.id}`, deletion);
  }
  await expect(inspection.getText("This evidence was deleted")).toBeVisible();
  await capture("evidence-deleted");
});
