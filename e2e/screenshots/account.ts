import type { Page } from "@playwright/test";

import { getCredentials } from "../support/accounts";
import { createApiClient } from "../support/apiClient";
import type { ApiServer } from "../support/apiServer";
import { readAuthenticator } from "../support/authenticator";
import { expect, test } from "../support/fixtures";

const LONG_NAME =
  "Demo Technician for Compressors, Chillers and Everything Else on the Night Shift";

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).last()).toBeVisible();

const openSettings = (page: Page) => page.getByRole("tab", { name: "Settings" }).click();

async function readMailedCode(api: ApiServer, email: string) {
  const findMessage = async () => (await api.getMail()).find(({ to }) => to === email);
  await expect.poll(findMessage).toBeDefined();
  return /code=([\w.-]+)/.exec((await findMessage())!.text)![1]!;
}

async function openInvitation(page: Page, code: string) {
  await fill(page, "Invitation code", code);
  await press(page, "Continue");
}

async function inviteTechnician(api: ApiServer, email: string) {
  const admin = await createApiClient(api.url, "admin");
  await admin.request("POST", "/orgs/{org}/invitations", { email, role: "technician" });
  return readMailedCode(api, email);
}

test("account: sign-in", async ({ app, page, capture }) => {
  await waitForText(page, "Sign in with Google");
  await capture("sign-in");

  await press(page, "Sign in");
  await capture("sign-in-incomplete");

  await app.setOffline(true);
  await fill(page, "Email", getCredentials("technician").email);
  await fill(page, "Password", getCredentials("technician").password);
  await press(page, "Sign in");
  await waitForText(page, "Check your connection");
  await capture("sign-in-unreachable");

  await app.setOffline(false);
  await app.signIn("technician");
  await openSettings(page);
  await page.route(/\/(me|auth\/refresh|changes)\b/, (route) =>
    route.fulfill({
      status: 401,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "unauthorized", message: "Sign in again." },
    }),
  );
  await app.restart();
  await waitForText(page, "Your sign-in expired");
  await capture("sign-in-expired");
});

test("account: password reset", async ({ app, api, page, capture }) => {
  const { email } = getCredentials("technician");
  await press(app.page, "Forgot password?");
  await fill(page, "Email", email);
  await capture("password-forgot");

  await press(page, "Send reset link");
  await waitForText(page, "Check your email");
  await capture("password-mail-sent");

  await press(page, "Enter the code");
  await fill(page, "Code from the email", await readMailedCode(api, email));
  await fill(page, "New password", "short");
  await press(page, "Set new password");
  await capture("password-reset");

  await fill(page, "New password", "a longer password");
  await press(page, "Set new password");
  await openSettings(page);
});

test("account: organizations", async ({ app, page, capture }) => {
  await app.signIn("newcomer");
  await capture("no-membership");
  await press(page, "Sign out");
  await press(page, "Yes, sign out");

  await app.signIn("contractor");
  await capture("organization-picker");

  await press(page, /Northgate/);
  await openSettings(page);
  await press(page, "Switch organization");
  await capture("organization-switch");
});

test("account: invitations", async ({ app, api, page, capture }) => {
  const code = await inviteTechnician(api, "invited@example.com");
  await press(app.page, "I have an invitation");
  await capture("invitation-code");

  await openInvitation(page, await inviteTechnician(api, getCredentials("newcomer").email));
  await waitForText(page, "Sign in to accept");
  await capture("invitation-existing-account");

  await api.runSql("UPDATE invitations SET status = 'revoked' WHERE email LIKE 'newcomer@%'");
  await app.restart();
  await waitForText(page, "withdrawn");
  await capture("invitation-revoked");

  await press(page, "Enter another code");
  await openInvitation(page, code);
  await fill(page, "Your name", "Invited Technician");
  await capture("invitation-new-account");

  await press(page, "Use another way to sign in");
  await press(page, "Sign in with Google");
  await app.chooseIdentity("personal@example.com");
  await waitForText(page, "Accept invitation");
  await capture("invitation-signed-in");

  await press(page, "Accept invitation");
  await waitForText(page, "Join with another email?");
  await capture("invitation-other-email");

  await press(page, "Join with this account");
  await openSettings(page);
  await press(page, "Join with an invitation");
  await openInvitation(page, code);
  await waitForText(page, "already used");
  await capture("invitation-used");

  await press(page, "Enter another code");
  const expiredCode = await inviteTechnician(api, "late@example.com");
  await api.runSql("UPDATE invitations SET expires_at = now() - interval '1 day'");
  await openInvitation(page, expiredCode);
  await waitForText(page, "has expired");
  await capture("invitation-expired");
});

test("account: two-factor", async ({ app, api, page, capture }) => {
  await api.runSql("UPDATE organizations SET require_totp = true");
  await app.signIn("technician");
  const authenticator = await readAuthenticator(page);
  await capture("two-factor-required");

  await fill(page, "6-digit code", authenticator.getCode());
  await press(page, "Turn on two-factor");
  await waitForText(page, "Save your recovery codes");
  await capture("two-factor-recovery-codes");

  await press(page, "I have saved them");
  await openSettings(page);
  await press(page, "Sign out");
  await press(page, "Yes, sign out");
  await app.signIn("technician");
  await fill(page, "6-digit code", "000000");
  await press(page, "Verify");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("two-factor-wrong-code");

  await fill(page, "6-digit code", authenticator.getNextCode());
  await press(page, "Verify");
  await openSettings(page);
  await press(page, /Two-factor authentication/);
  await capture("two-factor-on");

  await press(page, /Replace authenticator/);
  await capture("two-factor-replace");
});

test("account: settings", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await openSettings(page);
  await capture("settings");
  await capture("settings-end", {
    prepare: () => page.getByText(/^Torquemark/).scrollIntoViewIfNeeded(),
  });

  await press(page, "Sign out");
  await capture("sign-out");
  await press(page, "Cancel");

  await press(page, "Change password");
  await capture("change-password");
  await press(page, "Go back");

  await press(page, "Delete account");
  await capture("delete-account");
  await press(page, "Go back");

  await press(page, "Edit name");
  await fill(page, "Your name", LONG_NAME);
  await capture("edit-name");
  await press(page, "Save name");
  await waitForText(page, LONG_NAME);

  await app.setOffline(true);
  await capture("settings-offline-long-name");

  await press(page, /Two-factor authentication/);
  await waitForText(page, "Setup couldn’t start");
  await capture("two-factor-offline");
});
