import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useSyncStatus, useWorkspace } from "@/hooks/useSession";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { checkReportPhotos } from "@/services/report/reportImages";
import type { Inspection } from "@/services/workOrders/inspection";
import { downloadWorkOrderDetail } from "@/services/workOrders/workOrderDetail";
import {
  listCauseOptions,
  loadWorkOrderRelations,
  type CauseOption,
  type WorkOrderRelations,
} from "@/services/workOrders/workOrderRelations";

export function useWorkOrderRelations(workOrder: LocalWorkOrder): WorkOrderRelations | undefined {
  const { assetId, assigneeUid, groupId, closedBy, rootCauseId, status } = workOrder;
  return useLocalQuery(
    ["workOrderRelations", assetId, assigneeUid, groupId, closedBy, rootCauseId, status],
    (reader) => loadWorkOrderRelations(reader, workOrder),
    { keepsPreviousResult: true },
  ).data;
}

export function useCauseOptions(workOrder: LocalWorkOrder): UseQueryResult<CauseOption[]> {
  return useLocalQuery(
    ["causeOptions", workOrder.assetId, workOrder.rootCauseId],
    (reader) => listCauseOptions(reader, workOrder),
    { keepsPreviousResult: true },
  );
}

/** Downloads the results of a completed order of which the phone has only a summary. */
export function useDetailDownload({ workOrder, hasResults }: Inspection): UseQueryResult<null> {
  const workspace = useWorkspace();
  // In the key, so that a reconnection tries again.
  const isOffline = useSyncStatus((status) => status.isOffline);
  return useQuery({
    queryKey: ["workOrderDetail", workspace.uid, workOrder.id, isOffline],
    queryFn: () => downloadWorkOrderDetail(workspace, workOrder.id).then(() => null),
    enabled: !hasResults,
    staleTime: Infinity,
  });
}

/** The data is the reason why missing photos block the close, or null. */
export function useReportPhotoCheck(inspection: Inspection): UseQueryResult<string | null> {
  const workspace = useWorkspace();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const evidenceIds = inspection.evidence.map(({ id }) => id);
  return useQuery({
    queryKey: ["reportPhotoCheck", workspace.uid, evidenceIds, isOffline],
    queryFn: () => checkReportPhotos(workspace, inspection),
    placeholderData: keepPreviousData,
  });
}
