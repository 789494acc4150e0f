import type { TotpEnrollment } from "@/services/api/types";
import type { Runtime } from "@/services/runtime";

import { requestCredential, type ProviderName } from "./identityProviders";

export async function updateDisplayName(
  { api, session }: Runtime,
  displayName: string,
): Promise<void> {
  await api.request("patch", "/me", { body: { displayName } });
  await session.refreshAccount();
}

export async function changePassword(
  { api }: Runtime,
  body: { currentPassword: string; newPassword: string },
): Promise<void> {
  await api.request("post", "/me/password", { body });
}

/** Does nothing when the user cancels the provider's prompt. */
export async function linkProvider(
  { api, device, session }: Runtime,
  provider: ProviderName,
): Promise<void> {
  const body = await requestCredential(device, provider);
  if (body === null) return;
  await api.request("post", `/me/identities/${provider}`, { body });
  await session.refreshAccount();
}

/** `password` and `code` are empty when the account has no such credential. */
export async function deleteAccount(
  { api, session }: Runtime,
  { password, code }: { password: string; code: string },
): Promise<void> {
  const body = { password: password || undefined, code: code || undefined };
  await api.request("post", "/me/delete", { body });
  await session.signOut();
}

/** `code` proves the current second factor, and is needed only to replace it. */
export function startTotpEnrollment({ api }: Runtime, code?: string): Promise<TotpEnrollment> {
  return api.request("post", "/auth/totp/enroll", { body: { code } });
}

/** Returns the recovery codes, which the server gives out only this once. */
export async function confirmTotpEnrollment({ api }: Runtime, code: string): Promise<string[]> {
  const { recoveryCodes } = await api.request("post", "/auth/totp/confirm", { body: { code } });
  return recoveryCodes;
}

export async function removeTotp({ api, session }: Runtime, code: string): Promise<void> {
  await api.request("post", "/auth/totp/remove", { body: { code } });
  await session.refreshAccount();
}
