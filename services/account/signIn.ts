import { parsePasswordResetCode } from "@/domain/accountLinks";
import type { SignInResult } from "@/services/api/types";
import type { Runtime } from "@/services/runtime";

import { requestCredential, type ProviderName } from "./identityProviders";

/** The challenge to answer with a second factor, or null when there is nothing left to do. */
export type TotpChallenge = string | null;

async function continueSignIn({ session }: Runtime, result: SignInResult): Promise<TotpChallenge> {
  if ("totpChallenge" in result) return result.totpChallenge;
  await session.completeSignIn(result);
  return null;
}

export async function signInWithPassword(
  runtime: Runtime,
  body: { email: string; password: string },
): Promise<TotpChallenge> {
  return continueSignIn(runtime, await runtime.api.request("post", "/auth/login", { body }));
}

export async function signInWithProvider(
  runtime: Runtime,
  provider: ProviderName,
): Promise<TotpChallenge> {
  const body = await requestCredential(runtime.device, provider);
  if (body === null) return null;
  return continueSignIn(runtime, await runtime.api.request("post", `/auth/${provider}`, { body }));
}

export async function verifySecondFactor(
  { api, session }: Runtime,
  body: { totpChallenge: string; code: string },
): Promise<void> {
  await session.completeSignIn(await api.request("post", "/auth/totp/verify", { body }));
}

export async function requestPasswordReset({ api }: Runtime, email: string): Promise<void> {
  await api.request("post", "/auth/password/forgot", { body: { email } });
}

/** `code` is the emailed code or the whole link. */
export async function resetPassword(
  runtime: Runtime,
  { code, password }: { code: string; password: string },
): Promise<TotpChallenge> {
  const body = { code: parsePasswordResetCode(code) ?? code, password };
  const result = await runtime.api.request("post", "/auth/password/reset", { body });
  return continueSignIn(runtime, result);
}
