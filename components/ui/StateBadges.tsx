import type { ReactElement } from "react";

import { PRIORITY_APPEARANCE, STATUS_APPEARANCE, SYNC_STATE_APPEARANCE } from "@/constants/labels";
import type { Priority, WorkOrderStatus } from "@/domain/workOrder";

import { Badge } from "./Badge";

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  return <Badge {...PRIORITY_APPEARANCE[priority]} />;
}

export function StatusBadge({ status }: { status: WorkOrderStatus }): ReactElement {
  return <Badge {...STATUS_APPEARANCE[status]} />;
}

export function FailedBadge(): ReactElement {
  return <Badge label="Failed" tone="danger" icon="warning" isSolid />;
}

export function SyncBadge({ state }: { state: keyof typeof SYNC_STATE_APPEARANCE }): ReactElement {
  return <Badge {...SYNC_STATE_APPEARANCE[state]} />;
}
