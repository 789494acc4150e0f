import { getSyncState } from "@/services/database/syncStates";

import { useLocalQuery } from "./useLocalQuery";
import { useSignedInState, useSyncStatus, useWorkspace } from "./useSession";

export interface DownloadState {
  isActiveWorkLoaded: boolean;
  /** The first download has ended, so a record that is not on the phone does not exist. */
  isComplete: boolean;
  /** The first download is known not to have ended. Like `isComplete`, it is false while loading. */
  isPartial: boolean;
  /** Null unless a first download is partly done. */
  percent: number | null;
  /** These two say why a partial download has stopped. */
  isOffline: boolean;
  errorMessage: string | null;
  syncNow(): Promise<void>;
}

/** Describes the selected organization's first download. */
export function useDownloadState(): DownloadState {
  const { orgId } = useWorkspace();
  const { data } = useLocalQuery(["downloadState"], (reader) => getSyncState(reader, orgId));
  const isActiveWorkLoaded = data?.isActiveWorkLoaded ?? false;
  const percent = data?.downloadPercent ?? null;
  const isComplete = isActiveWorkLoaded && percent === null;
  const isPartial = data !== undefined && !isComplete;
  const isOffline = useSyncStatus((status) => status.isOffline);
  const errorMessage = useSyncStatus((status) => status.errorMessage);

  return {
    isActiveWorkLoaded,
    isComplete,
    isPartial,
    percent,
    isOffline: isPartial && isOffline,
    errorMessage: isPartial ? errorMessage : null,
    syncNow: useSignedInState().userSession.syncNow,
  };
}
