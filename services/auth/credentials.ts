import { Mutex } from "async-mutex";

import { authorizeAnonymously, createApiClient, type Authorizer } from "@/services/api/apiClient";
import { ApiError, createTransientError, hasErrorCode } from "@/services/api/apiError";
import type { TokenPair } from "@/services/api/types";
import type { DeviceServices } from "@/services/device/deviceServices";

const SECURE_STORE_KEY = "torquemark.signIn";

export interface StoredSignIn extends TokenPair {
  uid: string;
}

export async function loadSignIn(device: DeviceServices): Promise<StoredSignIn | null> {
  const json = await device.secureStore.getItem(SECURE_STORE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveSignIn(device: DeviceServices, signIn: StoredSignIn): Promise<void> {
  return device.secureStore.setItem(SECURE_STORE_KEY, JSON.stringify(signIn));
}

export function deleteSignIn(device: DeviceServices): Promise<void> {
  return device.secureStore.deleteItem(SECURE_STORE_KEY);
}

export function getBearerHeaders(tokens: TokenPair): Record<string, string> {
  return { Authorization: `Bearer ${tokens.accessToken}` };
}

/**
 * The tokens of one sign-in. A sync holds its own credentials, so on a shared phone it can never
 * send one user's work with the next user's token.
 */
export interface Credentials {
  authorize: Authorizer;
  getTokens(): TokenPair;
  /** Makes every request in flight, and every later one, fail with `signed_out`. */
  invalidate(): void;
}

export function createCredentials(
  device: DeviceServices,
  initialSignIn: StoredSignIn,
  onExpired: () => void,
): Credentials {
  const anonymousApi = createApiClient(device, authorizeAnonymously);
  const refreshMutex = new Mutex();
  let signIn = initialSignIn;
  let isValid = true;

  function assertValid(): void {
    if (!isValid) throw createTransientError("signed_out");
  }

  async function requestNewTokens(): Promise<TokenPair> {
    try {
      const body = { refreshToken: signIn.refreshToken };
      return await anonymousApi.request("post", "/auth/refresh", { body });
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null || error.status === 429)
        throw error;
      // Any other answer is a verdict on the refresh, which must not look like one on the request.
      if (error.status !== 401) throw createTransientError("server_error");
      if (isValid) onExpired();
      throw createTransientError("signed_out");
    }
  }

  async function refreshTokens(rejectedSignIn: StoredSignIn): Promise<void> {
    assertValid();
    const wasRefreshedMeanwhile = signIn !== rejectedSignIn;
    if (wasRefreshedMeanwhile) return;

    const nextSignIn = { uid: signIn.uid, ...(await requestNewTokens()) };
    assertValid();
    // Saved before its first use: the server accepts the previous refresh token again only while
    // its successor is unused, so a failed save (a locked phone) signs nobody out.
    await saveSignIn(device, nextSignIn);
    signIn = nextSignIn;
  }

  async function sendWithRefresh<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const usedSignIn = signIn;
    try {
      return await send(getBearerHeaders(usedSignIn));
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
      await refreshMutex.runExclusive(() => refreshTokens(usedSignIn));
      return send(getBearerHeaders(signIn));
    }
  }

  return {
    async authorize(send) {
      assertValid();
      const result = await sendWithRefresh(send);
      // A response that arrives after a sign-out must not put the user's data back on the phone.
      assertValid();
      return result;
    },
    getTokens: () => signIn,
    invalidate() {
      isValid = false;
    },
  };
}
