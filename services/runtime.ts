import { shallow } from "zustand/vanilla/shallow";

import { createSessionStore, type SessionState, type SessionStore } from "@/stores/sessionStore";

import { authorizeAnonymously, createApiClient, type ApiClient } from "./api/apiClient";
import { isEnrollmentRequired } from "./auth/account";
import { createSessionManager, type SessionManager } from "./auth/sessionManager";
import type { DeviceServices } from "./device/deviceServices";
import type { Unsubscribe } from "./device/syncTriggers";
import { startAutomaticSync } from "./sync/automaticSync";

/** The app without its screens. The background task uses it with no React tree. */
export interface Runtime {
  device: DeviceServices;
  /** Sends the access token of whoever is signed in, or none. */
  api: ApiClient;
  session: SessionManager;
  sessionStore: SessionStore;
  /** Restores the sign-in and keeps it synced until the returned function is called. */
  start(): Unsubscribe;
  /** Runs one sync, under the same lock as the open app. Resolves to false when it failed. */
  syncInBackground(): Promise<boolean>;
}

function getSyncTarget(state: SessionState): unknown[] {
  if (state.status !== "signedIn") return [null];
  return [state.userSession, state.orgId, isEnrollmentRequired(state)];
}

export function createRuntime(device: DeviceServices): Runtime {
  const sessionStore = createSessionStore();
  const session = createSessionManager(device, sessionStore);

  const api = createApiClient(device, (send) => {
    const state = sessionStore.getState();
    if (state.status !== "signedIn") return authorizeAnonymously(send);
    return state.userSession.credentials.authorize(send);
  });

  function start(): Unsubscribe {
    let stopAutomaticSync: Unsubscribe | null = null;

    function restartAutomaticSync(state: SessionState): void {
      stopAutomaticSync?.();
      stopAutomaticSync =
        state.status === "signedIn" ? startAutomaticSync(state.userSession, state.orgId) : null;
    }

    const unsubscribeFromSession = sessionStore.subscribe((state, previousState) => {
      if (!shallow(getSyncTarget(state), getSyncTarget(previousState))) restartAutomaticSync(state);
    });
    // A phone that was locked at launch can read its secure store once it is in the foreground.
    const unsubscribeFromAppState = device.syncTriggers.onAppStateChange(() => session.restore());
    restartAutomaticSync(sessionStore.getState());
    void session.restore();

    return () => {
      unsubscribeFromSession();
      unsubscribeFromAppState();
      stopAutomaticSync?.();
    };
  }

  async function syncInBackground(): Promise<boolean> {
    await session.restore();
    const state = sessionStore.getState();
    if (state.status !== "signedIn") return state.status === "signedOut";

    await state.userSession.syncNow();
    return state.userSession.syncStore.getState().errorMessage === null;
  }

  return { device, api, session, sessionStore, start, syncInBackground };
}
