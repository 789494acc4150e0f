import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a new work order", async ({ app, page, capture, openApp, api }) => {
  const technician = await openApp(api.url);
  await technician.signIn("technician");
  await app.signIn("manager");
  await pressButton(page, "New order");
  await capture("new-order");

  await pressButton(page, /^Asset,/);
  await page.getByRole("dialog").getByRole("searchbox").fill("compressor");
  await expect(page.getByRole("dialog").locator("img").first()).toBeVisible();
  await capture("asset-picker");

  await page.getByRole("radio", { name: /00417-B/ }).click();
  await pressButton(page, /^Assign to,/);
  await capture("assignee-picker");

  await page.getByRole("radio", { name: /Demo Technician/ }).click();
  await capture("new-order-filled", {
    prepare: () => page.getByText("Asset", { exact: true }).scrollIntoViewIfNeeded(),
  });

  await pressButton(page, /^Deadline,/);
  await capture("deadline");

  await pressButton(page, "Set deadline");
  await pressButton(page, /^Repeat,/);
  await capture("repeat");

  await pressButton(page, "Set repeat");
  await page.getByLabel("Description").fill("Rattling at start-up. Sign in at the gatehouse.");
  await capture("new-order-end", {
    prepare: () => page.getByLabel("Description").scrollIntoViewIfNeeded(),
  });

  await pressButton(page, "Create work order");
  await expect(technician.page.getByText(/^Assigned to you/)).toBeVisible();
  await capture("assigned-notice", { page: technician.page });
});

test("a manager's actions", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await page.getByTestId("work-order-card").filter({ hasText: "#1073" }).click();
  await pressButton(page, "Manage work order");
  await capture("menu");

  await pressButton(page, "Change priority");
  await expect(page.getByRole("radio", { name: "Emergency" })).toBeVisible();
  await capture("priority");

  await pressButton(page, "Close");
  await pressButton(page, "Manage work order");
  await pressButton(page, "Edit description");
  await expect(page.getByRole("button", { name: "Save description" })).toBeVisible();
  await capture("description");

  await page.getByRole("dialog").getByRole("textbox").fill("Bring a ladder.");
  await pressButton(page, "Close");
  await capture("description-discard");

  await pressButton(page, "Discard");
  await pressButton(page, "Manage work order");
  await page.getByRole("dialog").getByRole("button", { name: "Create follow-up" }).click();
  await expect(page.getByText(/^Follow-up of #1073/)).toBeVisible();
  await capture("follow-up");
});
