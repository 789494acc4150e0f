import { getSyncState } from "@/services/database/syncStates";

import { useLocalQuery } from "./useLocalQuery";
import { useSignedInState, useSyncStatus, useWorkspace } from "./useSession";

export interface DownloadState {
  isActiveWorkLoaded: boolean;
  /** The first download has ended, so a record that is not on the phone does not exist. */
  isComplete: boolean;
  /** Null unless a first download is partly done. */
  percent: number | null;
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
  const isOffline = useSyncStatus((status) => status.isOffline);
  const errorMessage = useSyncStatus((status) => status.errorMessage);

  return {
    isActiveWorkLoaded,
    isComplete: isActiveWorkLoaded && percent === null,
    percent,
    // Until the state has been read, a failed sync says nothing about the first download.
    isOffline: data !== undefined && isOffline,
    errorMessage: data === undefined ? null : errorMessage,
    syncNow: useSignedInState().userSession.syncNow,
  };
}
