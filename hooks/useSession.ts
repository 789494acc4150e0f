import { useContext, useMemo } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import { SignedInContext } from "@/contexts/SignedInContext";
import { getSelectedMembership } from "@/services/auth/account";
import type { Workspace } from "@/services/workspace";
import type { SessionState, SignedInState } from "@/stores/sessionStore";
import type { SyncStatus } from "@/stores/syncStore";

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessionStore);
}

export function useSignedInState(): SignedInState {
  const state = useContext(SignedInContext);
  if (state === null) throw new Error("useSignedInState must be called under a SignedInContext");
  return state;
}

export function useWorkspace(): Workspace {
  const state = useSignedInState();
  const { context } = state.userSession;
  const membership = getSelectedMembership(state);
  if (membership === null) throw new Error("useWorkspace requires a selected organization");

  return useMemo(() => {
    const { orgId, role, groupIds } = membership;
    return { ...context, orgId, actor: { uid: context.uid, role, groupIds } };
  }, [context, membership]);
}

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSignedInState().userSession.syncStore, selector);
}
