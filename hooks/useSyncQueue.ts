import type { UseQueryResult } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";

import type { Reader } from "@/services/database/database";
import type { QueueItem } from "@/services/database/queueItems";
import { getSyncState, type OrganizationSyncState } from "@/services/database/syncStates";
import {
  listBlockedItemIds,
  listPendingItems,
  listSyncedItems,
  type Labeled,
  type SyncedItem,
} from "@/services/sync/queueQueries";
import { listUnappliedValues, type UnappliedValue } from "@/services/sync/unappliedValues";

import { useLocalList, useLocalQuery, type LocalList } from "./useLocalQuery";
import { useNow } from "./useNow";
import { useWorkspace } from "./useSession";

export interface PendingEntry {
  item: Labeled<QueueItem>;
  /** The item waits for a refused one. */
  isBlocked: boolean;
  unappliedValues: UnappliedValue[];
}

interface SyncHistory {
  syncState: OrganizationSyncState;
  itemsSentToday: Labeled<SyncedItem>[];
}

async function listPendingEntries(
  reader: Reader,
  orgId: string,
  limit: number,
): Promise<PendingEntry[]> {
  const blockedItemIds = await listBlockedItemIds(reader);
  const entries: PendingEntry[] = [];
  for (const item of await listPendingItems(reader, orgId, limit)) {
    entries.push({
      item,
      isBlocked: blockedItemIds.has(item.id),
      unappliedValues: await listUnappliedValues(reader, item),
    });
  }
  return entries;
}

export function usePendingEntries(): LocalList<PendingEntry> {
  const { orgId } = useWorkspace();
  return useLocalList(["pendingItems"], (reader, limit) =>
    listPendingEntries(reader, orgId, limit),
  );
}

export function useSyncHistory(): UseQueryResult<SyncHistory> {
  const { orgId } = useWorkspace();
  const startOfToday = startOfDay(useNow()).toISOString();
  return useLocalQuery(["syncHistory", startOfToday], async (reader) => ({
    syncState: await getSyncState(reader, orgId),
    itemsSentToday: await listSyncedItems(reader, orgId, startOfToday),
  }));
}
