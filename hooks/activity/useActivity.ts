import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useNow } from "@/hooks/useNow";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import type { ActivityEntry } from "@/services/activity/activityEntry";
import {
  downloadActivityLog,
  findActivityLog,
  type ActivityLog,
} from "@/services/activity/activityLog";
import { buildTimeline } from "@/services/activity/buildTimeline";
import type { Inspection } from "@/services/workOrders/inspection";

export interface Timeline {
  /** The data is null until the activity has been downloaded once. */
  query: UseQueryResult<ActivityLog | null>;
  entries: ActivityEntry[];
}

/** Reads the order's activity from the phone. See `useActivityDownload`. */
export function useTimeline({ workOrder, template }: Inspection): Timeline {
  const { orgId, id } = workOrder;
  const query = useLocalQuery(["activityLog", id], (reader) => findActivityLog(reader, orgId, id));
  const log = query.data;
  const nowMs = useNow();

  const entries = useMemo(
    () =>
      log ? buildTimeline({ ...log, workOrder, steps: template.steps, nowMs }, log.events) : [],
    [log, workOrder, template, nowMs],
  );
  return { query, entries };
}

/**
 * Downloads the activity when the screen gains focus, and again after each sync. The order's
 * revision cannot be the trigger, because a refused write leaves it unchanged.
 */
export function useActivityDownload({ workOrder }: Inspection): UseQueryResult<null> {
  const workspace = useWorkspace();
  const { syncStore } = useSignedInState().userSession;
  const isEnabled = useIsFocused() && workOrder.number !== null;
  const query = useQuery({
    queryKey: ["activityDownload", workspace.uid, workOrder.id],
    queryFn: () => downloadActivityLog(workspace, workOrder.id).then(() => null),
    enabled: isEnabled,
  });

  const { refetch } = query;
  useEffect(() => {
    if (!isEnabled) return;
    return syncStore.subscribe((status, previousStatus) => {
      if (previousStatus.isSyncing && !status.isSyncing) void refetch();
    });
  }, [isEnabled, syncStore, refetch]);

  return query;
}
