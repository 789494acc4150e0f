import { createStore, type StoreApi } from "zustand/vanilla";

export interface UploadProgress {
  itemId: number;
  sentBytes: number;
  totalBytes: number;
}

/** What sync is doing at this moment. The queue itself is in the database. */
export interface SyncStatus {
  isSyncing: boolean;
  /** A sync could not reach the server or the network disconnected, and no request has succeeded since. */
  isOffline: boolean;
  /** Why the last sync ended early. */
  errorMessage: string | null;
  upload: UploadProgress | null;
}

export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: false,
    errorMessage: null,
    upload: null,
  }));
}
