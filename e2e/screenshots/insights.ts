import type { Page } from "@playwright/test";

import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

const openInsights = (page: Page) => page.getByRole("tab", { name: "Insights" }).click();
const choosePeriod = (page: Page, name: string) => page.getByRole("radio", { name }).click();
const scrollToCard = (page: Page, name: string) => () =>
  page
    .getByRole("heading", { name })
    .evaluate((heading) => heading.parentElement!.parentElement!.scrollIntoView());

test("a year of orders", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await openInsights(page);
  await choosePeriod(page, "365 days");
  await expect(page.getByText("72 orders closed since")).toBeVisible();
  await capture("summary");
  await capture("causes", { prepare: scrollToCard(page, "Top causes") });
  await capture("repeat-failures", { prepare: scrollToCard(page, "Repeat failures") });

  await pressButton(page, /^Mechanical,/);
  await expect(page.getByTestId("insight-order").first()).toBeVisible();
  await capture("orders");

  await pressButton(page, "Go back");
  await choosePeriod(page, "30 days");
  await expect(page.getByText("No asset failed more than once.")).toBeAttached();
  await capture("few-causes", { prepare: scrollToCard(page, "Top causes") });
});

test("periods with no failure and no order", async ({ app, page, api, capture }) => {
  await api.runSql(`UPDATE work_orders SET closed_at = closed_at - interval '31 days',
    root_cause_id = (SELECT id FROM root_causes WHERE code = 'O-00' AND org_id = work_orders.org_id)
    WHERE status = 'completed'`);
  await api.runSql(`UPDATE work_orders SET created_at = closed_at - interval '3 hours'
    WHERE status = 'completed'`);
  await app.signIn("manager");
  await openInsights(page);
  await expect(page.getByText("No failures")).toBeVisible();
  await capture("no-failures");

  await choosePeriod(page, "30 days");
  await expect(page.getByText("No orders closed in 30 days")).toBeVisible();
  await capture("empty");
});

test("the first download", async ({ app, page, api, capture }) => {
  await page.route(`${api.url}/orgs/*/changes*`, (route) => route.abort());
  await page.route(`${api.url}/orgs/*/changes`, (route) => route.continue());
  await app.signIn("manager");
  await openInsights(page);
  await expect(page.getByText("Connect to download your work").last()).toBeVisible();
  await capture("download-incomplete");
});
