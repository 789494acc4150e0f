import { ApiError } from "@/services/api/apiError";
import { listOrgIdsWithPendingItems, resetSyncingItems } from "@/services/database/queueDelivery";
import { getSyncState, pauseOrganization } from "@/services/database/syncStates";
import { getErrorMessage } from "@/services/userError";
import type { OrganizationContext, UserContext } from "@/services/workspace";
import type { SyncStore } from "@/stores/syncStore";
import { getDistinctValues } from "@/utils/collections";

import { prefetchMedia } from "./prefetchMedia";
import { createPagePuller } from "./pullChanges";
import { pushRecords } from "./pushRecords";
import { pushUploads } from "./pushUploads";
import { isPauseError } from "./syncErrors";

export interface SyncOutcome {
  /** The user's role, groups or access may have changed. */
  isAccountStale: boolean;
  isSuccessful: boolean;
}

/** Returns true when the sync showed that the account is stale. */
async function syncOrganization(
  context: OrganizationContext,
  syncStore: SyncStore,
): Promise<boolean> {
  const { uid, orgId, database } = context;
  const { cursor, pauseCode } = await database.read((reader) => getSyncState(reader, orgId));
  const pullPage = createPagePuller(context, cursor);
  // A paused organization sends nothing until a pull has proved that access is back.
  if (pauseCode !== null) await pullPage();

  let isAccountStale = pauseCode !== null;
  let hasMore = true;
  // Pushing between pages keeps a long download from delaying the user's own work.
  while (hasMore) {
    await pushUploads(context, (upload) => syncStore.setState({ upload }));
    await pushRecords(context);
    const page = await pullPage();
    isAccountStale ||= page.organization !== null || page.members.some((item) => item.uid === uid);
    hasMore = page.hasMore;
  }
  await prefetchMedia(context);
  return isAccountStale;
}

/**
 * Syncs the selected organization and every other one that has queue items. It never rejects, and
 * the caller must not run two at once.
 */
export async function runSync(
  context: UserContext,
  selectedOrgId: string | null,
  syncStore: SyncStore,
): Promise<SyncOutcome> {
  const { database } = context;
  const errors: unknown[] = [];
  let isAccountStale = false;

  async function syncOrPause(orgId: string): Promise<void> {
    try {
      if (await syncOrganization({ ...context, orgId }, syncStore)) isAccountStale = true;
    } catch (error) {
      if (!isPauseError(error)) throw error;
      await database.write((transaction) => pauseOrganization(transaction, orgId, error.code));
      isAccountStale = true;
    }
  }

  syncStore.setState({ isSyncing: true });
  try {
    await database.write(resetSyncingItems);
    const pendingOrgIds = await database.read(listOrgIdsWithPendingItems);
    for (const orgId of getDistinctValues([selectedOrgId, ...pendingOrgIds])) {
      await syncOrPause(orgId).catch((error) => errors.push(error));
    }
    await database.write(resetSyncingItems);
  } catch (error) {
    errors.push(error);
  }

  syncStore.setState({
    isSyncing: false,
    isOffline: errors.some((error) => error instanceof ApiError && error.isUnreachable),
    errorMessage: errors.length > 0 ? getErrorMessage(errors[0]) : null,
  });
  return { isAccountStale, isSuccessful: errors.length === 0 };
}
