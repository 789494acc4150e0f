import { canManage, isAssignedTo, type Actor } from "./permissions";
import type { WorkOrderStatus } from "./workOrder";

/** A technician sees assigned orders, and every completed order as asset history. */
export function canViewWorkOrder(
  actor: Actor,
  workOrder: { status: WorkOrderStatus; assigneeUid: string | null; groupId: string | null },
): boolean {
  return (
    canManage(actor.role) || workOrder.status === "completed" || isAssignedTo(actor, workOrder)
  );
}
