import { listQueueCounts, type OrganizationQueueCount } from "@/services/sync/queueQueries";
import { listReopenedWorkOrders, type ReopenedWorkOrder } from "@/services/sync/reopenedWorkOrders";

import { useLocalQuery } from "./useLocalQuery";
import { useSignedInState, useSyncStatus } from "./useSession";

/** The counts cover all of the user's organizations. */
export interface QueueSummary {
  isLoaded: boolean;
  /** Includes the refused items. */
  pendingCount: number;
  needsAttention: boolean;
  organizations: OrganizationQueueCount[];
  /** In the selected organization. */
  reopenedWorkOrders: ReopenedWorkOrder[];
  isOffline: boolean;
  isSyncing: boolean;
  /** Why the last sync ended early. */
  errorMessage: string | null;
}

export function useQueueSummary(): QueueSummary {
  const { orgId } = useSignedInState();
  const { data } = useLocalQuery(["queueSummary"], async (reader) => ({
    organizations: await listQueueCounts(reader),
    reopenedWorkOrders: await listReopenedWorkOrders(reader, orgId),
  }));
  const { organizations = [], reopenedWorkOrders = [] } = data ?? {};

  return {
    isLoaded: data !== undefined,
    pendingCount: organizations.reduce((total, { pendingCount }) => total + pendingCount, 0),
    needsAttention:
      reopenedWorkOrders.length > 0 || organizations.some(({ refusedCount }) => refusedCount > 0),
    organizations,
    reopenedWorkOrders,
    isOffline: useSyncStatus((status) => status.isOffline),
    isSyncing: useSyncStatus((status) => status.isSyncing),
    errorMessage: useSyncStatus((status) => status.errorMessage),
  };
}
