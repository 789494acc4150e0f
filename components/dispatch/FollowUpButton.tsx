import type { ReactElement } from "react";

import { Button } from "@/components/ui";
import { canManage } from "@/domain/permissions";
import { useFollowUp } from "@/hooks/dispatch/useFollowUp";
import { useWorkspace } from "@/hooks/useSession";
import type { Inspection } from "@/services/workOrders/inspection";

/** Renders nothing unless the user is a manager and the order has failed. */
export function FollowUpButton({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { actor } = useWorkspace();
  const followUpAction = useFollowUp(inspection.workOrder);
  if (!canManage(actor.role) || !inspection.workOrder.failed) return null;
  return <Button {...followUpAction} variant="secondary" icon="return-down-forward" />;
}
