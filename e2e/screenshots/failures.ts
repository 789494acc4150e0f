import type { Page } from "@playwright/test";

import { getCredentials } from "../support/accounts";
import {
  fillField,
  inviteTechnician,
  openInvitation,
  openSettings,
  waitForText,
} from "../support/accountActions";
import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

const openAssets = (page: Page) => page.getByRole("tab", { name: "Assets" }).click();

test("failures: unreadable data and a crash", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await expect(page.getByRole("tab", { name: /^Completed, \d/ })).toBeVisible();

  await page.evaluate(() => {
    const parse = JSON.parse;
    JSON.parse = (text) => parse(text.includes('"brand"') ? "corrupt" : text);
  });
  await openAssets(page);
  await waitForText(page, "This didn’t load");
  await capture("list-unreadable");

  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: null });
  });
  await pressButton(page, "Parts");
  await waitForText(page, "Something went wrong");
  await capture("crash");

  await page.addInitScript(() => {
    const getItem = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith("secure-store.")) throw new Error(`key ${key} is locked`);
      return getItem.call(this, key);
    };
  });
  await app.restart();
  await waitForText(page, "Your data couldn’t be opened");
  await capture("data-unavailable");
});

test("failures: invitations", async ({ app, api, page, capture }) => {
  const code = await inviteTechnician(api, getCredentials("newcomer").email);
  await app.signIn("technician");
  await openSettings(page);
  await pressButton(page, "Join with an invitation");

  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(/\/preview$/, (route) => failure.then(() => route.abort()));
  await openInvitation(page, code);
  await waitForText(page, "Opening your invitation");
  await capture("invitation-loading");

  failRequest();
  await waitForText(page, "The invitation didn’t load");
  await capture("invitation-unreachable");

  await page.unroute(/\/preview$/);
  await pressButton(page, "Try again");
  await pressButton(page, "Accept invitation");
  await waitForText(page, "This invitation is for another account");
  await capture("invitation-wrong-account");
});

test("failures: leaving a form and losing a role", async ({ app, api, page, capture }) => {
  await app.signIn("manager");
  await openAssets(page);
  await pressButton(page, "New asset");
  await fillField(page, "Brand", "Corvane");
  await pressButton(page, "Go back");
  await capture("discard-changes");

  await pressButton(page, "Keep editing");
  await app.setOffline(true);
  await api.runSql("UPDATE members SET role = 'technician' WHERE role = 'manager'");
  await app.setOffline(false);
  await waitForText(page, "Only managers can do this");
  await capture("managers-only");
});
