import type { Reader } from "@/services/database/database";

/** An order that is in progress again, because the server refused its close. */
export interface ReopenedWorkOrder {
  id: string;
  number: number | null;
  reason: string;
}

export function listReopenedWorkOrders(
  reader: Reader,
  orgId: string | null,
): Promise<ReopenedWorkOrder[]> {
  return reader.getAll(
    `SELECT id, number, refusal_message AS reason
     FROM close_attempts CROSS JOIN work_orders ON work_orders.id = close_attempts.wo_id
     WHERE org_id = ? AND is_listed = 1 AND refusal_message IS NOT NULL
       AND data ->> 'status' <> 'completed'`,
    [orgId],
  );
}
