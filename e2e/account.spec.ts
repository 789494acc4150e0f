import { fillField, openSettings, signOut, waitForText } from "./support/accountActions";
import { getCredentials } from "./support/accounts";
import { readAuthenticator } from "./support/authenticator";
import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("a user secures their account, signs in with each new credential, and deletes it", async ({
  app,
  page,
}) => {
  const { email, password } = getCredentials("technician");
  const newPassword = "a much longer password";
  await app.signIn("technician");
  await openSettings(page);

  await test.step("change the password and link Google", async () => {
    await pressButton(page, "Change password");
    await fillField(page, "Current password", password);
    await fillField(page, "New password", newPassword);
    await pressButton(page, "Save password");
    await pressButton(page, /Link Google/);
    await app.chooseIdentity("personal@example.com");
    await waitForText(page, "Linked");
  });

  const [firstRecoveryCode, secondRecoveryCode] = await test.step("enroll", async () => {
    await pressButton(page, /Two-factor authentication/);
    await fillField(page, "6-digit code", (await readAuthenticator(page)).getCode());
    await pressButton(page, "Turn on two-factor");
    const recoveryCodes = await page.getByTestId("recovery-codes").innerText();
    await pressButton(page, "I have saved them");
    return recoveryCodes.split("\n");
  });

  await test.step("sign in with Google and a recovery code", async () => {
    await signOut(page);
    await pressButton(page, "Sign in with Google");
    await app.chooseIdentity("personal@example.com");
    await pressButton(page, "Use a recovery code");
    await fillField(page, "Recovery code", firstRecoveryCode!);
    await pressButton(page, "Verify");
    await openSettings(page);
  });

  await test.step("turn two-factor off and sign in with the new password", async () => {
    await pressButton(page, /Two-factor authentication/);
    await pressButton(page, /Turn off two-factor/);
    await fillField(page, "Authenticator or recovery code", secondRecoveryCode!);
    await pressButton(page, "Turn off");
    await signOut(page);
    await app.signIn({ email, password: newPassword });
    await openSettings(page);
  });

  await test.step("delete the account", async () => {
    await pressButton(page, "Delete account");
    await fillField(page, "Password", newPassword);
    await pressButton(page, "Delete my account");
    await pressButton(page, "Delete forever");
    await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  });
});
