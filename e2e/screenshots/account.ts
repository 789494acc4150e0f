import { getCredentials } from "../support/accounts";
import {
  fillField,
  inviteTechnician,
  openInvitation,
  openSettings,
  readMailedCode,
  waitForText,
} from "../support/accountActions";
import { readAuthenticator } from "../support/authenticator";
import { pressButton } from "../support/controls";
import { expect, test } from "../support/fixtures";

const LONG_NAME =
  "Demo Technician for Compressors, Chillers and Everything Else on the Night Shift";

test("account: sign-in", async ({ app, page, capture }) => {
  await waitForText(page, "Sign in with Google");
  await capture("sign-in");

  await pressButton(page, "Sign in");
  await capture("sign-in-incomplete");

  await app.setOffline(true);
  await fillField(page, "Email", getCredentials("technician").email);
  await fillField(page, "Password", getCredentials("technician").password);
  await pressButton(page, "Sign in");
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
  await pressButton(app.page, "Forgot password?");
  await fillField(page, "Email", email);
  await capture("password-forgot");

  await pressButton(page, "Send reset link");
  await waitForText(page, "Check your email");
  await capture("password-mail-sent");

  await pressButton(page, "Enter the code");
  await fillField(page, "Code from the email", await readMailedCode(api, email));
  await fillField(page, "New password", "short");
  await pressButton(page, "Set new password");
  await capture("password-reset");

  await fillField(page, "New password", "a longer password");
  await pressButton(page, "Set new password");
  await openSettings(page);
});

test("account: organizations", async ({ app, page, capture }) => {
  await app.signIn("newcomer");
  await capture("no-membership");
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");

  await app.signIn("contractor");
  await capture("organization-picker");

  await pressButton(page, /Northgate/);
  await openSettings(page);
  await pressButton(page, "Switch organization");
  await capture("organization-switch");
});

test("account: invitations", async ({ app, api, page, capture }) => {
  const code = await inviteTechnician(api, "invited@example.com");
  await pressButton(app.page, "I have an invitation");
  await capture("invitation-code");

  await openInvitation(page, await inviteTechnician(api, getCredentials("newcomer").email));
  await waitForText(page, "Sign in to accept");
  await capture("invitation-existing-account");

  await api.runSql("UPDATE invitations SET status = 'revoked' WHERE email LIKE 'newcomer@%'");
  await app.restart();
  await waitForText(page, "withdrawn");
  await capture("invitation-revoked");

  await pressButton(page, "Enter another code");
  await openInvitation(page, code);
  await fillField(page, "Your name", "Invited Technician");
  await capture("invitation-new-account");

  await pressButton(page, "Use another way to sign in");
  await pressButton(page, "Sign in with Google");
  await app.chooseIdentity("personal@example.com");
  await waitForText(page, "Accept invitation");
  await capture("invitation-signed-in");

  await pressButton(page, "Accept invitation");
  await waitForText(page, "Join with another email?");
  await capture("invitation-other-email");

  await pressButton(page, "Join with this account");
  await openSettings(page);
  await pressButton(page, "Join with an invitation");
  await openInvitation(page, code);
  await waitForText(page, "already used");
  await capture("invitation-used");

  await pressButton(page, "Enter another code");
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

  await fillField(page, "6-digit code", authenticator.getCode());
  await pressButton(page, "Turn on two-factor");
  await waitForText(page, "Save your recovery codes");
  await capture("two-factor-recovery-codes");

  await pressButton(page, "I have saved them");
  await openSettings(page);
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");
  await app.signIn("technician");
  await fillField(page, "6-digit code", "000000");
  await pressButton(page, "Verify");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("two-factor-wrong-code");

  await fillField(page, "6-digit code", authenticator.getNextCode());
  await pressButton(page, "Verify");
  await openSettings(page);
  await pressButton(page, /Two-factor authentication/);
  await capture("two-factor-on");

  await pressButton(page, /Replace authenticator/);
  await capture("two-factor-replace");
});

test("account: settings", async ({ app, page, capture }) => {
  await app.signIn("manager");
  await openSettings(page);
  await capture("settings");
  await capture("settings-end", {
    prepare: () => page.getByText(/^Torquemark/).scrollIntoViewIfNeeded(),
  });

  await pressButton(page, "Sign out");
  await capture("sign-out");
  await pressButton(page, "Cancel");

  await pressButton(page, "Change password");
  await capture("change-password");
  await pressButton(page, "Go back");

  await pressButton(page, "Delete account");
  await capture("delete-account");
  await pressButton(page, "Go back");

  await pressButton(page, "Edit name");
  await fillField(page, "Your name", LONG_NAME);
  await capture("edit-name");
  await pressButton(page, "Save name");
  await waitForText(page, LONG_NAME);

  await app.setOffline(true);
  await capture("settings-offline-long-name");

  await pressButton(page, /Two-factor authentication/);
  await waitForText(page, "Setup couldn’t start");
  await capture("two-factor-offline");
});
