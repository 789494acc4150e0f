import { canReadShareToken, type Actor } from "@domain/permissions";

import type { workOrders } from "../../database/schema/workOrders";
import type { WorkOrder } from "../../schemas/workOrder";

export type WorkOrderRow = typeof workOrders.$inferSelect;

/** Returns the order as `actor` may see it. Columns that only the server uses are left out. */
export function toWorkOrder(row: Pick<WorkOrderRow, keyof WorkOrder>, actor: Actor): WorkOrder {
  return {
    id: row.id,
    orgId: row.orgId,
    number: row.number,
    assetId: row.assetId,
    templateId: row.templateId,
    templateVersion: row.templateVersion,
    assigneeUid: row.assigneeUid,
    groupId: row.groupId,
    priority: row.priority,
    deadline: row.deadline,
    status: row.status,
    flagged: row.flagged,
    failed: row.failed,
    description: row.description,
    progress: row.progress,
    rootCauseId: row.rootCauseId,
    diagnosisNotes: row.diagnosisNotes,
    reportPath: row.reportPath,
    shareToken: canReadShareToken(actor, row) ? row.shareToken : null,
    shareRevoked: row.shareRevoked,
    recurrence: row.recurrence,
    followUpOfId: row.followUpOfId,
    readings: row.readings,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    startedAt: row.startedAt,
    closedBy: row.closedBy,
    closedAt: row.closedAt,
    updatedAt: row.updatedAt,
    revision: row.revision,
  };
}
