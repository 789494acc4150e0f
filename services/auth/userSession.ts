import { Mutex } from "async-mutex";

import { createApiClient } from "@/services/api/apiClient";
import type { Database } from "@/services/database/database";
import { clearRetryDelays, getNextAttemptTime } from "@/services/database/queueDelivery";
import type { DeviceServices } from "@/services/device/deviceServices";
import { purgeFormerOrganizations } from "@/services/sync/formerOrganizations";
import { releaseQueue } from "@/services/sync/queueCommands";
import { runSync } from "@/services/sync/runSync";
import { createSyncScheduler, type SyncScheduler } from "@/services/sync/syncScheduler";
import { getErrorMessage } from "@/services/userError";
import { recoverCapture } from "@/services/workOrders/captureEvidence";
import type { CaptureTarget } from "@/services/workOrders/pendingCapture";
import { purgeRevokedWorkOrders } from "@/services/workOrders/revokedWorkOrders";
import type { UserContext } from "@/services/workspace";
import { createSyncStore, type SyncStore } from "@/stores/syncStore";

import type { Credentials } from "./credentials";

/** The longest time between two syncs while the app is open. */
const SYNC_INTERVAL_MS = 60_000;

/** The outcome of a capture that the end of the app interrupted. */
export type CaptureRecovery = { target: CaptureTarget } | { errorMessage: string } | null;

export interface UserSession {
  context: UserContext;
  credentials: Credentials;
  scheduler: SyncScheduler;
  syncStore: SyncStore;
  /** Syncs at once, ignoring retry delays. Refused items stay refused. Never rejects. */
  syncNow(): Promise<void>;
  /** "Retry now": syncs at once and also sends refused items again. */
  retryNow(): Promise<void>;
  /** Finishes what the previous run of the app left unfinished. It runs once and never rejects. */
  recoverInterruptedWork(): Promise<CaptureRecovery>;
}

interface UserSessionOptions {
  uid: string;
  device: DeviceServices;
  database: Database;
  credentials: Credentials;
  getSelectedOrgId(): string | null;
  /** Reloads the profile and memberships from the server. */
  refreshAccount(): Promise<void>;
}

export function createUserSession(options: UserSessionOptions): UserSession {
  const { uid, device, database, credentials } = options;
  const syncStore = createSyncStore();
  const scheduler = createSyncScheduler(syncAndGetDelay);
  const context: UserContext = {
    uid,
    device,
    database,
    api: createApiClient(device, async (send) => {
      const result = await credentials.authorize(send);
      if (syncStore.getState().isOffline) syncStore.setState({ isOffline: false });
      return result;
    }),
    mediaMutex: new Mutex(),
    captureMutex: new Mutex(),
    requestSync: scheduler.requestSync,
  };
  let isAccountStale = true;
  let recovery: Promise<CaptureRecovery> | undefined;

  async function syncAndGetDelay(): Promise<number> {
    const startedAtMs = device.getTime();
    const orgId = options.getSelectedOrgId();
    const didPreviousSyncFail = syncStore.getState().errorMessage !== null;
    const outcome = await runSync(context, orgId, syncStore);
    // With no organization selected, only the account can tell of a new membership.
    isAccountStale ||= outcome.isAccountStale || orgId === null;
    try {
      if (isAccountStale && outcome.isSuccessful) {
        await options.refreshAccount();
        isAccountStale = false;
      }
      // The server answers again, so the retry delays from its outage have no purpose.
      if (didPreviousSyncFail && outcome.isSuccessful) {
        await database.write(clearRetryDelays);
        return 0;
      }
      const nextAttemptMs = await database.read((reader) =>
        getNextAttemptTime(reader, startedAtMs),
      );
      return Math.min((nextAttemptMs ?? Infinity) - device.getTime(), SYNC_INTERVAL_MS);
    } catch {
      // The next sync repeats these steps.
      return SYNC_INTERVAL_MS;
    }
  }

  async function recoverAndPurge(): Promise<CaptureRecovery> {
    try {
      const target = await recoverCapture(context);
      await database.write(purgeRevokedWorkOrders);
      await purgeFormerOrganizations(context);
      return target && { target };
    } catch (error) {
      return { errorMessage: getErrorMessage(error) };
    }
  }

  return {
    context,
    credentials,
    scheduler,
    syncStore,
    async syncNow() {
      isAccountStale = true;
      // If this write fails, so do the writes of the sync, which reports the error.
      await database.write(clearRetryDelays).catch(() => undefined);
      await scheduler.syncNow();
    },
    async retryNow() {
      await releaseQueue(context);
      await scheduler.syncNow();
    },
    recoverInterruptedWork: () => (recovery ??= recoverAndPurge()),
  };
}
