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
  reopenedWorkOrders: ReopenedWorkOrder[];
  isOffline: boolean;
  isSyncing: boolean;
  /** Why the last sync ended early. */
  errorMessage: string | null;
}

export function useQueueSummary(): QueueSummary {
  const { memberships } = useSignedInState();
  const { data } = useLocalQuery(["queueSummary"], async (reader) => ({
    organizations: await listQueueCounts(reader),
    reopenedWorkOrders: await listReopenedWorkOrders(reader),
  }));
  const organizations = data?.organizations ?? [];
  const reopenedWorkOrders = (data?.reopenedWorkOrders ?? []).filter((workOrder) =>
    memberships.some(({ orgId }) => orgId === workOrder.orgId),
  );

  return {
    isLoaded: data !== undefined,
    pendingCount: organizations.reduce((total, { pendingCount }) => total + pendingCount, 0),
    needsAttention:
      reopenedWorkOrders.length > 0 || organizations.some(({ refusedCount }) => refusedCount > 0),
    organizations,
    reopenedWorkOrders,
    // The flag clears at the first response, but an upload in progress already proves a connection.
    isOffline: useSyncStatus((status) => status.isOffline && status.upload === null),
    isSyncing: useSyncStatus((status) => status.isSyncing),
    errorMessage: useSyncStatus((status) => status.errorMessage),
  };
}
