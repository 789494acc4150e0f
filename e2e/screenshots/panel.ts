import type { Page } from "@playwright/test";

import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

const SEARCH_LABEL = "Search number, asset or serial";

const getCards = (page: Page) => page.getByTestId("work-order-card");

async function waitForDownload(page: Page) {
  await expect(getCards(page).first().locator("img")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "First download" })).toBeHidden();
}

test("a manager's Panel", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await waitForDownload(page);
  await capture("manager");

  await page.getByRole("tab", { name: /^Completed/ }).click();
  await expect(getCards(page).first()).toContainText("100%");
  await capture("completed");

  // The oldest order is on the second page.
  const scrollToEnd = () =>
    expect(async () => {
      await page.mouse.move(180, 400);
      await page.mouse.wheel(0, 3000);
      await expect(getCards(page).filter({ hasText: "#1001" })).toBeInViewport({ timeout: 500 });
    }).toPass();
  await capture("end-of-list", { prepare: scrollToEnd });

  await page.getByRole("tab", { name: /^Active/ }).click();
  await page.getByLabel(SEARCH_LABEL).fill("#1010");
  await expect(page.getByText("No match in this tab")).toBeVisible();
  await capture("match-in-other-tab");

  await page.getByLabel(SEARCH_LABEL).fill("turbine");
  await expect(page.getByText("No matching work orders")).toBeVisible();
  await capture("no-results");

  await pressButton(page, "Show all orders");
  await pressButton(page, "Sort and filter");
  await pressButton(page, "Overdue");
  await pressButton(page, "Assignee");
  await capture("assignee-filter");

  await page.getByRole("radio", { name: "Demo Technician" }).click();
  await app.setOffline(true);
  await capture("filtered-offline");
});

test("a technician's Panel, with long text", async ({ app, page, api, capture }) => {
  await api.runSql("UPDATE assets SET model = $1 WHERE serial = '00417-B'", [
    "CX-30 oil-injected rotary screw compressor with integrated refrigerant dryer and receiver",
  ]);
  await app.signIn("technician");
  await waitForDownload(page);
  await capture("technician");

  await pressButton(page, "Sort");
  await capture("technician-sort");
});

test("the first download", async ({ app, page, api, capture }) => {
  const changesUrl = `${api.url}/orgs/*/changes*`;
  await page.route(changesUrl, (route) => route.abort());
  await app.signIn("technician");
  await expect(page.getByText("Connect to download your work")).toBeVisible();
  await capture("offline-before-download");

  await page.route(changesUrl, (route) =>
    route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await pressButton(page, "Try again");
  await expect(page.getByText("The download stopped")).toBeVisible();
  await capture("download-failed");

  await page.route(changesUrl, () => {});
  await app.restart();
  await expect(page.getByLabel("Loading")).toBeVisible();
  await capture("loading");

  // Only the first page, which holds the active work, is answered.
  await page.route(`${api.url}/orgs/*/changes`, (route) => route.continue());
  await app.restart();
  await expect(page.getByText("Downloading assets and history")).toBeVisible();
  await capture("downloading-history");
});

test("a technician with no work", async ({ app, page, api, capture }) => {
  await api.runSql("UPDATE work_orders SET assignee_uid = created_by, group_id = NULL");
  await api.runSql("UPDATE work_orders SET closed_by = created_by WHERE closed_by IS NOT NULL");
  await app.signIn("technician2");
  await expect(page.getByText("No work orders yet.")).toBeVisible();
  await capture("empty");
});
