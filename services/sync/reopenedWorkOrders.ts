import { deleteCloseAttempt } from "@/services/database/closeAttempts";
import type { Reader } from "@/services/database/database";
import type { UserContext } from "@/services/workspace";

/** An order that is in progress again, because the server refused its close. */
export interface ReopenedWorkOrder {
  id: string;
  orgId: string;
  number: number | null;
  reason: string;
  /** The user has lost access to the order, so they cannot close it again. */
  isRevoked: boolean;
  wasPdfShared: boolean;
}

/** Covers all organizations, since a sync also sends the closes of those that are not selected. */
export async function listReopenedWorkOrders(reader: Reader): Promise<ReopenedWorkOrder[]> {
  const rows = await reader.getAll<ReopenedWorkOrder>(
    `SELECT id, org_id AS orgId, number, refusal_message AS reason, is_revoked AS isRevoked,
       was_pdf_shared AS wasPdfShared
     FROM close_attempts CROSS JOIN work_orders ON work_orders.id = close_attempts.wo_id
     WHERE refusal_message IS NOT NULL AND data ->> 'status' <> 'completed'`,
  );
  return rows.map((row) => ({
    ...row,
    isRevoked: Boolean(row.isRevoked),
    wasPdfShared: Boolean(row.wasPdfShared),
  }));
}

export function dismissWithdrawnClose({ database }: UserContext, woId: string): Promise<void> {
  return database.write((transaction) => deleteCloseAttempt(transaction, woId));
}
