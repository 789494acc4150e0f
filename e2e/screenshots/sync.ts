import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { fillField, openSettings, waitForText } from "../support/accountActions";
import { createApiClient } from "../support/apiClient";
import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { InspectionPage } from "../support/inspectionPage";

const openQueue = (page: Page) => page.getByRole("tab", { name: /^Sync/ }).click();

async function recordMeasurements(page: Page) {
  const inspection = new InspectionPage(page);
  await inspection.openOrder(1073);
  await inspection.pressButton("Continue step 4");
  await inspection.getInput("Discharge pressure").fill("8.2");
  await inspection.getInput("Control voltage").fill("24");
  await inspection.takePhoto();
  await inspection.pressButton("Go back");
  await inspection.pressButton("Go back");
}

test("sync: from offline to sent", async ({ app, page, capture }) => {
  await app.signIn("technician");
  await openQueue(page);
  await waitForText(page, /Last synced/);
  await capture("empty");

  await page.getByRole("tab", { name: "Panel" }).click();
  await app.setOffline(true);
  await recordMeasurements(page);
  await openQueue(page);
  await waitForText(page, /Next try in/);
  await capture("offline");

  await openSettings(page);
  await pressButton(page, "Sign out");
  await capture("sign-out-warning");
  await pressButton(page, "Cancel");

  const session = await page.context().newCDPSession(page);
  const limitUploadRate = (uploadThroughput: number) =>
    session.send("Network.emulateNetworkConditions", {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send("Network.enable");
  await limitUploadRate(2000);
  await openQueue(page);
  await app.setOffline(false);
  await expect(page.getByRole("progressbar", { name: "Upload" })).toBeVisible();
  await capture("uploading");

  await limitUploadRate(-1);
  await waitForText(page, "Nothing to send");
  await capture("sent");
});

test("sync: closed elsewhere and removed", async ({ app, api, page, capture }) => {
  await app.signIn("technician");
  await expect(page.getByTestId("work-order-card").first()).toBeVisible();
  await app.setOffline(true);
  await recordMeasurements(page);

  await api.runSql(
    "UPDATE work_orders SET status = 'completed', closed_at = now() WHERE number = 1073",
  );
  await app.setOffline(false);
  await pressButton(page, /^Needs attention/);
  await waitForText(page, "8.2 bar");
  await capture("closed-elsewhere");

  await api.runSql("UPDATE members SET active = false WHERE role = 'technician'");
  await pressButton(page, "Retry now");
  await waitForText(page, /no longer a member/);
  await capture("membership-removed");
});

test("sync: refused upload", async ({ app, page, capture }) => {
  await app.signIn("technician");
  await page.route(/\/media\?/, (route) =>
    route.fulfill({ status: 413, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await recordMeasurements(page);

  await openQueue(page);
  await waitForText(page, /Waits for an item/);
  await capture("blocked-item");
});

test("sync: duplicate serial", async ({ app, api, page, capture }) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await expect(page.getByTestId("asset-card").first()).toBeVisible();
  await app.setOffline(true);
  await pressButton(page, "New asset");
  await fillField(page, "Brand", "Corvane");
  await fillField(page, "Model", "CX-45 rotary screw compressor with integrated dryer");
  await fillField(page, "Serial", "ab-1");
  await pressButton(page, "Save asset");

  const admin = await createApiClient(api.url, "admin");
  const asset = { kind: "equipment", brand: "Corvane", model: "CX-45", serial: "AB-1" };
  await admin.request("PUT", `/orgs/{org}/assets/${randomUUID()}`, {
    ...asset,
    updatedAt: new Date().toISOString(),
  });
  await app.setOffline(false);
  await expect(page.getByRole("button", { name: /^Needs attention/ })).toBeVisible();
  await capture("attention-banner");

  await pressButton(page, /^Needs attention/);
  await capture("duplicate-serial");

  await pressButton(page, "Discard");
  await capture("discard");
});
