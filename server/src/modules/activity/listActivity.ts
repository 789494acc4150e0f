import { eq } from "drizzle-orm";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { auditEvents } from "../../database/schema/audit";
import type { AuditEvent } from "../../schemas/auditEvent";
import { requireVisibleWorkOrder } from "../workOrders/workOrderAccess";

/** Returns the order's audit events in the order that the server received them. */
export async function listActivity(
  transaction: OrganizationTransaction,
  workOrderId: string,
): Promise<AuditEvent[]> {
  await requireVisibleWorkOrder(transaction, workOrderId);
  const rows = await transaction.db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.woId, workOrderId))
    .orderBy(auditEvents.id);
  return rows.map(({ id, orgId, woId, ...event }) => ({ id: String(id), ...event }));
}
