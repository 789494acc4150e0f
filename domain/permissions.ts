export const ROLES = ["admin", "manager", "technician"] as const;
export type Role = (typeof ROLES)[number];

export interface Actor {
  uid: string;
  role: Role;
  groupIds: readonly string[];
}

interface Assignment {
  assigneeUid: string | null;
  groupId: string | null;
}

/** An admin can do everything that a manager can. */
export function canManage(role: Role): boolean {
  return role !== "technician";
}

/** True when the work order is assigned to the actor or to one of the actor's groups. */
export function isAssignedTo(actor: Actor, workOrder: Assignment): boolean {
  if (workOrder.assigneeUid === actor.uid) return true;
  return workOrder.groupId !== null && actor.groupIds.includes(workOrder.groupId);
}

export function canReadShareToken(
  actor: Actor,
  workOrder: { assigneeUid: string | null; closedBy: string | null },
): boolean {
  return (
    canManage(actor.role) || workOrder.assigneeUid === actor.uid || workOrder.closedBy === actor.uid
  );
}

/** After a revocation only a manager can create a new link. */
export function canCreateShareToken(
  actor: Actor,
  workOrder: { assigneeUid: string | null; closedBy: string | null; shareRevoked: boolean },
): boolean {
  return workOrder.shareRevoked ? canManage(actor.role) : canReadShareToken(actor, workOrder);
}
