import { expect, type Page } from "@playwright/test";

import { createApiClient } from "./apiClient";
import type { ApiServer } from "./apiServer";
import { pressButton } from "./controls";

export const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

export const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).last()).toBeVisible();

export const openSettings = (page: Page) => page.getByRole("tab", { name: "Settings" }).click();

export async function readMailedCode(api: ApiServer, email: string) {
  const findMessage = async () => (await api.getMail()).find(({ to }) => to === email);
  await expect.poll(findMessage).toBeDefined();
  return /code=([\w.-]+)/.exec((await findMessage())!.text)![1]!;
}

export async function openInvitation(page: Page, code: string) {
  await fillField(page, "Invitation code", code);
  await pressButton(page, "Continue");
}

export async function inviteTechnician(api: ApiServer, email: string) {
  const admin = await createApiClient(api.url, "admin");
  await admin.request("POST", "/orgs/{org}/invitations", { email, role: "technician" });
  return readMailedCode(api, email);
}

export async function signOut(page: Page) {
  await openSettings(page);
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");
}
