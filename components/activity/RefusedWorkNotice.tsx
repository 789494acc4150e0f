import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { canManage } from "@/domain/permissions";
import { useActivityDownload, useTimeline } from "@/hooks/activity/useActivity";
import { useWorkspace } from "@/hooks/useSession";
import type { Inspection } from "@/services/workOrders/inspection";
import { getDistinctValues } from "@/utils/collections";
import { formatCount } from "@/utils/formatNumber";

interface RefusedWorkNoticeProps {
  inspection: Inspection;
  onOpen: () => void;
}

function RefusedWorkSummary({ inspection, onOpen }: RefusedWorkNoticeProps): ReactElement | null {
  useActivityDownload(inspection);
  const refusedEntries = useTimeline(inspection).entries.filter(
    (entry) => entry.outcome === "refused",
  );
  if (refusedEntries.length === 0) return null;

  const names = getDistinctValues(refusedEntries.map((entry) => entry.actorName)).join(", ");
  return (
    <Notice
      tone="primary"
      title={`${formatCount(refusedEntries.length, "change")} arrived after the close`}
      message={`This work by ${names} is not in the report.`}
      action={{ label: "See what was not applied", onPress: onOpen }}
    />
  );
}

/** Tells a manager that a closed order has work which the server refused. */
export function RefusedWorkNotice({
  inspection,
  onOpen,
}: RefusedWorkNoticeProps): ReactElement | null {
  const isManager = canManage(useWorkspace().actor.role);
  if (!isManager || inspection.workOrder.status !== "completed") return null;
  return <RefusedWorkSummary inspection={inspection} onOpen={onOpen} />;
}
