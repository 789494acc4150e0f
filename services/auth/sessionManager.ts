import { Mutex } from "async-mutex";

import { authorizeAnonymously, createApiClient } from "@/services/api/apiClient";
import type { TokenPair } from "@/services/api/types";
import type { DeviceServices } from "@/services/device/deviceServices";
import { getErrorMessage } from "@/services/userError";
import type { SessionStore, SignedInState } from "@/stores/sessionStore";

import { buildAccount, cachedAccount, fetchProfile, type Account } from "./account";
import {
  createCredentials,
  deleteSignIn,
  getBearerHeaders,
  loadSignIn,
  saveSignIn,
  type StoredSignIn,
} from "./credentials";
import { createUserDataStore } from "./userData";
import { createUserSession, type UserSession } from "./userSession";

export interface SessionManager {
  /** Opens the stored sign-in without the network. Does nothing once that has succeeded. */
  restore(): Promise<void>;
  /** Takes the tokens that any way of signing in returned. */
  completeSignIn(tokens: TokenPair, preferredOrgId?: string): Promise<void>;
  /** Reloads the profile and memberships, and selects `preferredOrgId` if it is one of them. */
  refreshAccount(preferredOrgId?: string): Promise<void>;
  selectOrganization(orgId: string): Promise<void>;
  /** Removes the user's tokens, database and files from the phone, unsent work included. */
  signOut(): Promise<void>;
}

export function createSessionManager(device: DeviceServices, store: SessionStore): SessionManager {
  const userData = createUserDataStore(device);
  // Serializes the changes of state, so that a slow one cannot undo a later one.
  const mutex = new Mutex();

  function getSignedInState(): SignedInState | null {
    const state = store.getState();
    return state.status === "signedIn" ? state : null;
  }

  function endUserSession(): void {
    const userSession = getSignedInState()?.userSession;
    userSession?.scheduler.stop();
    userSession?.credentials.invalidate();
  }

  function expireSignIn(): void {
    const expiredEmail = getSignedInState()?.user.email ?? null;
    endUserSession();
    store.setState({ status: "signedOut", expiredEmail }, true);
    // If the tokens cannot be deleted, the server refuses them again at the next start.
    mutex.runExclusive(() => deleteSignIn(device)).catch(() => undefined);
  }

  async function beginUserSession(signIn: StoredSignIn, account: Account): Promise<void> {
    const userSession: UserSession = createUserSession({
      uid: signIn.uid,
      device,
      database: await userData.open(signIn.uid),
      credentials: createCredentials(device, signIn, expireSignIn),
      getSelectedOrgId: () => getSignedInState()?.orgId ?? null,
      refreshAccount: () => refreshAccountOf(userSession),
    });
    store.setState({ status: "signedIn", ...account, userSession }, true);
  }

  async function restoreSignIn(): Promise<void> {
    const signIn = await loadSignIn(device);
    const account = signIn && (await (await userData.open(signIn.uid)).read(cachedAccount.load));
    if (signIn && account) return beginUserSession(signIn, account);

    // Tokens with no account were left by an earlier installation: the iOS keychain outlives it.
    if (signIn) await deleteSignIn(device);
    store.setState({ status: "signedOut", expiredEmail: null }, true);
  }

  function updateAccount(
    userSession: UserSession | undefined,
    getAccount: (current: Account) => Account,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const state = getSignedInState();
      if (!state || state.userSession !== userSession) return;

      const current = { user: state.user, memberships: state.memberships, orgId: state.orgId };
      const account = getAccount(current);
      if (JSON.stringify(account) === JSON.stringify(current)) return;

      const { database } = userSession.context;
      await database.write((transaction) => cachedAccount.save(transaction, account));
      if (getSignedInState()) store.setState({ ...state, ...account }, true);
    });
  }

  async function refreshAccountOf(
    userSession: UserSession,
    preferredOrgId?: string,
  ): Promise<void> {
    const profile = await fetchProfile(userSession.context.api);
    await updateAccount(userSession, ({ orgId }) => buildAccount(profile, preferredOrgId ?? orgId));
  }

  return {
    restore: () =>
      mutex.runExclusive(async () => {
        if (!["loading", "unavailable"].includes(store.getState().status)) return;
        try {
          await restoreSignIn();
        } catch (error) {
          store.setState({ status: "unavailable", errorMessage: getErrorMessage(error) }, true);
        }
      }),

    async completeSignIn(tokens, preferredOrgId) {
      const api = createApiClient(device, (send) => send(getBearerHeaders(tokens)));
      const account = buildAccount(await fetchProfile(api), preferredOrgId ?? null);
      const { accessToken, refreshToken } = tokens;
      const signIn = { uid: account.user.uid, accessToken, refreshToken };

      await mutex.runExclusive(async () => {
        const database = await userData.open(signIn.uid);
        await database.write((transaction) => cachedAccount.save(transaction, account));
        endUserSession();
        await saveSignIn(device, signIn);
        await beginUserSession(signIn, account);
      });
    },

    async refreshAccount(preferredOrgId) {
      const state = getSignedInState();
      if (state) await refreshAccountOf(state.userSession, preferredOrgId);
    },

    selectOrganization: (orgId) =>
      updateAccount(getSignedInState()?.userSession, (account) => buildAccount(account, orgId)),

    signOut: () =>
      mutex.runExclusive(async () => {
        const state = getSignedInState();
        if (!state) return;

        await deleteSignIn(device);
        endUserSession();
        store.setState({ status: "signedOut", expiredEmail: null }, true);
        // Signing out works offline. The refresh token is gone from the phone either way.
        const body = { refreshToken: state.userSession.credentials.getTokens().refreshToken };
        createApiClient(device, authorizeAnonymously)
          .request("post", "/auth/logout", { body })
          .catch(() => undefined);
        await userData.delete(state.user.uid);
      }),
  };
}
