import { createStore, type StoreApi } from "zustand/vanilla";

import type { Account } from "@/services/auth/account";
import type { UserSession } from "@/services/auth/userSession";

export interface SignedInState extends Account {
  status: "signedIn";
  userSession: UserSession;
}

export type SessionState =
  | { status: "loading" }
  /** The secure store or the database could not be opened. Nobody has been signed out. */
  | { status: "unavailable"; errorMessage: string }
  /** `expiredEmail` is set when the server ended the sign-in. That user's work is kept. */
  | { status: "signedOut"; expiredEmail: string | null }
  | SignedInState;

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: "loading" }));
}
