import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/ui";
import { getAssetTitle } from "@/domain/asset";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { findInspection, type Inspection } from "@/services/workOrders/inspection";

function describeAssignment(inspection: Inspection | null, uid: string): string {
  if (inspection === null) return "You have a new work order.";
  const { workOrder, asset } = inspection;
  const recipient = workOrder.assigneeUid === uid ? "you" : "your group";
  return `Assigned to ${recipient}: ${formatWorkOrderNumber(workOrder)} ${getAssetTitle(asset)}`;
}

/** Shows a notice when the server assigns an order to the user or to one of their groups. */
export function useAssignmentNotice(): void {
  const { device, database, orgId, uid } = useWorkspace();
  const { scheduler } = useSignedInState().userSession;
  const navigation = useNavigation();
  const showToast = useToast();

  const showNotice = useEffectEvent((workOrderId: string, inspection: Inspection | null) => {
    const openWorkOrder = (): void =>
      navigation.dispatch(StackActions.push("WorkOrder", { workOrderId }));
    showToast({
      message: describeAssignment(inspection, uid),
      tone: "primary",
      action: { label: "Open", onPress: openWorkOrder },
    });
  });

  useEffect(() => {
    let isSubscribed = true;
    const unsubscribe = device.pushGateway.onMessage(async (event) => {
      if (event.type !== "assigned" || event.orgId !== orgId) return;
      // The event holds only an ID, so the notice waits for the order itself.
      await scheduler.syncNow();
      const inspection = await database
        .read((reader) => findInspection(reader, orgId, event.workOrderId))
        .catch(() => null);
      if (isSubscribed) showNotice(event.workOrderId, inspection);
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [device, database, orgId, scheduler]);
}
