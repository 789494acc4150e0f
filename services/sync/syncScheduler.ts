import { Mutex } from "async-mutex";

/** Lets a burst of edits share one sync. */
const REQUEST_DELAY_MS = 500;

export interface SyncScheduler {
  /** Runs a sync that starts after this call. Calls that wait at the same time share one. */
  syncNow(): Promise<void>;
  /** Schedules a sync shortly. Does nothing unless the scheduler is started. */
  requestSync(): void;
  start(): void;
  stop(): void;
}

/** `sync` never rejects, and resolves to the delay until it should run again. */
export function createSyncScheduler(sync: () => Promise<number>): SyncScheduler {
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  let requestTimer: ReturnType<typeof setTimeout> | undefined;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  function clearTimers(): void {
    clearTimeout(requestTimer);
    clearTimeout(repeatTimer);
    requestTimer = undefined;
  }

  function syncNow(): Promise<void> {
    queuedSync ??= mutex.runExclusive(async () => {
      queuedSync = null;
      clearTimers();
      const delayMs = await sync();
      if (isStarted) repeatTimer = setTimeout(syncNow, delayMs);
    });
    return queuedSync;
  }

  return {
    syncNow,
    requestSync() {
      if (isStarted) requestTimer ??= setTimeout(syncNow, REQUEST_DELAY_MS);
    },
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      clearTimers();
    },
  };
}
