import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { WorkOrder, WorkOrderDetail } from "@/services/api/types";

import { createApiClient } from "../support/apiClient";
import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { InspectionPage } from "../support/inspectionPage";

const getTimeAgo = (minuteCount: number) =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

/** Loads an order as the manager, with its first step result that holds a number. */
async function loadOrder(apiUrl: string, orderNumber: number) {
  const manager = await createApiClient(apiUrl, "manager");
  let page = await manager.request("GET", "/orgs/{org}/changes");
  const findOrder = () => page.workOrders.find((order: WorkOrder) => order.number === orderNumber);
  while (!findOrder()) {
    const since = encodeURIComponent(page.cursor);
    page = await manager.request("GET", `/orgs/{org}/changes?since=${since}`);
  }
  const path = `/orgs/{org}/work-orders/${findOrder().id}`;
  const order: WorkOrderDetail = await manager.request("GET", path);
  const { stepId, values } = order.stepResults.find((result) =>
    Object.values(result.values).some((value) => typeof value === "number"),
  )!;
  const fieldId = Object.keys(values).find((id) => typeof values[id] === "number")!;

  const buildStepWrite = (increase: number, updatedAt: string) => ({
    entity: "stepResult",
    woId: order.id,
    stepId,
    body: { updatedAt, values: { ...values, [fieldId]: Math.round(+values[fieldId]!) + increase } },
  });
  return { manager, order, path, buildStepWrite };
}

async function openActivity(page: Page) {
  await pressButton(page, /^Activity/);
  await expect(page.getByTestId("activity-entry").first()).toBeVisible();
}

test("an order in progress", async ({ app, page, api, capture }) => {
  const { manager, path, buildStepWrite } = await loadOrder(api.url, 1073);
  const technician = await createApiClient(api.url, "technician");
  await technician.request("POST", "/orgs/{org}/batch", {
    writes: [buildStepWrite(9, getTimeAgo(3)), buildStepWrite(2, getTimeAgo(2))],
  });
  await manager.request("POST", "/orgs/{org}/batch", {
    writes: [buildStepWrite(1, getTimeAgo(8))],
  });
  await manager.request("PUT", path, { priority: "emergency", updatedAt: getTimeAgo(0) });

  await app.signIn("manager");
  await new InspectionPage(page).openOrder(1073);
  await capture("link", {
    prepare: () => page.getByRole("button", { name: /^Activity/ }).scrollIntoViewIfNeeded(),
  });
  await openActivity(page);
  await capture("timeline");

  await pressButton(page, "Go back");
  await app.setOffline(true);
  await openActivity(page);
  await expect(page.getByText("Anything newer couldn’t be downloaded.")).toBeVisible();
  await capture("offline");
});

test("a closed order with refused work", async ({ app, page, api, capture }) => {
  const { order, buildStepWrite } = await loadOrder(api.url, 1072);
  const { woId, stepId, slotId, mediaType, remotePath } = order.evidence.find(
    (evidence) => evidence.mediaType === "photo",
  )!;
  const times = { capturedAt: getTimeAgo(90), updatedAt: getTimeAgo(90) };
  const photo = { woId, stepId, slotId, mediaType, remotePath, ...times };
  const admin = await createApiClient(api.url, "admin");
  await admin.request("POST", "/orgs/{org}/batch", {
    writes: [
      buildStepWrite(20, getTimeAgo(95)),
      { entity: "evidence", id: randomUUID(), body: photo },
    ],
  });

  await app.signIn("manager");
  await page.getByRole("tab", { name: /^Completed/ }).click();
  await new InspectionPage(page).openOrder(1072);
  await expect(page.getByText("2 changes arrived after the close")).toBeVisible();
  await capture("refused-notice");

  await pressButton(page, "See what was not applied");
  await expect(page.getByRole("button", { name: "Open photo" }).locator("img")).toBeVisible();
  await capture("refused");

  await pressButton(page, "Open photo");
  await expect(page.getByAltText(/added a photo/)).toBeVisible();
  await capture("refused-photo");

  await pressButton(page, "Go back");
  await pressButton(page, "All");
  await capture("closed", {
    prepare: () => page.getByText("closed the order").evaluate((text) => text.scrollIntoView()),
  });
});

test("activity that does not load", async ({ app, page, api, capture }) => {
  const activityUrl = `${api.url}/orgs/*/work-orders/*/activity`;
  await app.signIn("technician");
  await new InspectionPage(page).openOrder(1073);
  await app.setOffline(true);
  await pressButton(page, /^Activity/);
  await expect(page.getByText("Connect to see the activity")).toBeVisible();
  await capture("never-downloaded");

  await page.route(activityUrl, (route) =>
    route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await app.setOffline(false);
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await capture("error");

  await page.route(activityUrl, () => {});
  await pressButton(page, "Try again");
  await expect(page.getByLabel("Loading")).toBeVisible();
  await capture("loading");
});
