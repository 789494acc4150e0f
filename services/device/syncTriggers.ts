export type Unsubscribe = () => void;

/** System events after which a sync is worth trying. None proves that the server is reachable. */
export interface SyncTriggers {
  onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onAppStateChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Asks the system to run the background sync task periodically. Never rejects. */
  scheduleBackgroundSync(): Promise<void>;
}
