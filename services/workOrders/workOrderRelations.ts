import type { Group, Member, RootCause } from "@/services/api/types";
import { countPastWorkOrders } from "@/services/assets/assetHistory";
import type { Reader } from "@/services/database/database";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { listRootCauses } from "@/services/database/referenceRecords";
import { selectRecord } from "@/services/database/sql";

/** The records that a work order refers to by ID, apart from its asset and its checklist. */
export interface WorkOrderRelations {
  assigneeName: string | null;
  groupName: string | null;
  closedByName: string | null;
  rootCause: RootCause | null;
  /** The asset's other completed orders. */
  pastOrderCount: number;
}

export async function findMemberName(
  reader: Reader,
  orgId: string,
  uid: string | null,
): Promise<string | null> {
  const sql = "SELECT data FROM members WHERE org_id = ? AND uid = ?";
  return (await selectRecord<Member>(reader, sql, [orgId, uid]))?.displayName ?? null;
}

export function findRootCause(reader: Reader, id: string | null): Promise<RootCause | null> {
  return selectRecord(reader, "SELECT data FROM root_causes WHERE id = ?", [id]);
}

export async function loadWorkOrderRelations(
  reader: Reader,
  workOrder: LocalWorkOrder,
): Promise<WorkOrderRelations> {
  const { orgId, assetId, groupId, status } = workOrder;
  const groupSql = "SELECT data FROM member_groups WHERE id = ?";
  const completedCount = await countPastWorkOrders(reader, assetId);
  return {
    assigneeName: await findMemberName(reader, orgId, workOrder.assigneeUid),
    groupName: (await selectRecord<Group>(reader, groupSql, [groupId]))?.name ?? null,
    closedByName: await findMemberName(reader, orgId, workOrder.closedBy),
    rootCause: await findRootCause(reader, workOrder.rootCauseId),
    pastOrderCount: status === "completed" ? completedCount - 1 : completedCount,
  };
}

export interface CauseOption extends RootCause {
  /** How many of the asset's completed orders name this cause. */
  occurrenceCount: number;
}

/** Lists the active causes, and the order's own cause even if it has been deactivated. */
export async function listCauseOptions(
  reader: Reader,
  { orgId, assetId, rootCauseId }: LocalWorkOrder,
): Promise<CauseOption[]> {
  const rows = await reader.getAll<{ id: string; count: number }>(
    `SELECT root_cause_id AS id, count(*) AS count FROM work_orders
     WHERE asset_id = ? AND status = 'completed' GROUP BY root_cause_id`,
    [assetId],
  );
  const countById = new Map(rows.map(({ id, count }) => [id, count]));
  return (await listRootCauses(reader, orgId))
    .filter((cause) => cause.active || cause.id === rootCauseId)
    .map((cause) => ({ ...cause, occurrenceCount: countById.get(cause.id) ?? 0 }));
}
