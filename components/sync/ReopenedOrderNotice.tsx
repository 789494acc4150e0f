import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import type { ReopenedWorkOrder } from "@/services/sync/reopenedWorkOrders";

export interface ReopenedOrderActions {
  selectedOrgId: string | null;
  onOpenWorkOrder: (workOrderId: string) => void;
  onSwitchOrganization: (orgId: string) => Promise<void>;
  onDismissWithdrawnClose: (workOrderId: string) => Promise<void>;
}

export function ReopenedOrderNotice({
  workOrder,
  selectedOrgId,
  onOpenWorkOrder,
  onSwitchOrganization,
  onDismissWithdrawnClose,
}: ReopenedOrderActions & { workOrder: ReopenedWorkOrder }): ReactElement {
  const { id, orgId, reason, isRevoked, wasPdfShared } = workOrder;
  const orderLabel = `Order ${formatWorkOrderNumber(workOrder)}`;

  if (isRevoked) {
    const pdfWarning = wasPdfShared ? " The PDF that you shared is out of date." : "";
    return (
      <Notice
        tone="danger"
        title={`${orderLabel} was not closed`}
        message={`It is no longer assigned to you, so someone else must close it.${pdfWarning}`}
        action={{ label: "Dismiss", onPress: () => onDismissWithdrawnClose(id) }}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={`${orderLabel} must be closed again`}
      message={reason}
      action={
        orgId === selectedOrgId
          ? { label: "Open order", onPress: () => onOpenWorkOrder(id) }
          : { label: "Switch to its organization", onPress: () => onSwitchOrganization(orgId) }
      }
    />
  );
}
