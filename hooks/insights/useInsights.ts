import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { LOCAL_QUERY_KEY } from "@/contexts/RuntimeContext";
import { useDownloadState } from "@/hooks/useDownloadState";
import { useLocalList, useLocalQuery, type LocalList } from "@/hooks/useLocalQuery";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus, useWorkspace } from "@/hooks/useSession";
import {
  getPeriodStart,
  type InsightFilter,
  type InsightScope,
  type PeriodDayCount,
} from "@/services/insights/insightConditions";
import {
  countInsightOrders,
  listInsightOrders,
  type InsightOrder,
} from "@/services/insights/insightOrders";
import { loadInsights, type Insights } from "@/services/insights/loadInsights";

function useInsightScope(dayCount: PeriodDayCount): InsightScope {
  return { orgId: useWorkspace().orgId, closedSince: getPeriodStart(dayCount, useNow()) };
}

/**
 * Unlike `useLocalQuery`, it reloads once when a sync ends and not after each of its transactions,
 * because the aggregates read every order of the period and would hold the sync up.
 */
export function useInsights(dayCount: PeriodDayCount): UseQueryResult<Insights> {
  const { uid, database } = useWorkspace();
  const scope = useInsightScope(dayCount);
  // In the key, so that partial figures are replaced as soon as the first download ends.
  const isDownloadComplete = useDownloadState().isComplete;
  const isFocused = useIsFocused();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, uid, "insights", scope, isDownloadComplete],
    queryFn: () => database.read((reader) => loadInsights(reader, scope)),
    enabled: (query) => isFocused && (!isSyncing || query.state.data === undefined),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

export function useInsightOrders(
  dayCount: PeriodDayCount,
  filter: InsightFilter,
): LocalList<InsightOrder> & { totalCount: number | undefined } {
  const scope = useInsightScope(dayCount);
  const list = useLocalList(["insightOrders", scope, filter], (reader, limit) =>
    listInsightOrders(reader, scope, filter, limit),
  );
  const countQuery = useLocalQuery(["insightOrderCount", scope, filter], (reader) =>
    countInsightOrders(reader, scope, filter),
  );
  return { ...list, totalCount: countQuery.data };
}
