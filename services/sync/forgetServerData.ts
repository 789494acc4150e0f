import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { Transaction } from "@/services/database/database";
import { LIST, toList } from "@/services/database/sql";
import { deleteWorkOrders, setWorkOrdersRevoked } from "@/services/workOrders/revokedWorkOrders";

async function listOrderIds(
  transaction: Transaction,
  orgId: string,
  condition: string,
): Promise<string[]> {
  const rows = await transaction.getAll<{ id: string }>(
    `SELECT id FROM work_orders WHERE org_id = ? AND server_data IS NOT NULL AND ${condition}`,
    [orgId],
  );
  return rows.map((row) => row.id);
}

/**
 * An order that may hold unsent work is revoked and not deleted. The download lists it again if the
 * server has it; otherwise it stays for as long as it has queue items.
 */
async function forgetWorkOrders(transaction: Transaction, orgId: string): Promise<void> {
  const isFinished = `server_data ->> 'status' = 'completed'
    AND NOT EXISTS (SELECT 1 FROM queue_items WHERE wo_id = work_orders.id)`;
  await deleteWorkOrders(transaction, await listOrderIds(transaction, orgId, isFinished));

  const woIds = await listOrderIds(transaction, orgId, "true");
  await setWorkOrdersRevoked(transaction, woIds, true);
  const parameters = [toList(woIds)];
  await transaction.run(
    `UPDATE work_orders SET revision = 0, is_detail_loaded = 0 WHERE id IN ${LIST}`,
    parameters,
  );
  // A signature without signed content came from the server with a completed order.
  await transaction.run(
    `DELETE FROM signatures WHERE wo_id IN ${LIST} AND signed_content IS NULL`,
    parameters,
  );
  for (const tableName of ["step_results", "evidence"]) {
    await transaction.run(
      `DELETE FROM ${tableName} WHERE wo_id IN ${LIST} AND local_data IS NULL`,
      parameters,
    );
    await transaction.run(
      `UPDATE ${tableName} SET revision = 0, server_data = NULL WHERE wo_id IN ${LIST}`,
      parameters,
    );
  }
}

/** Queued work can refer to these records, so they stay readable but are no longer offered. */
async function deactivateReferenceRecords(transaction: Transaction, orgId: string): Promise<void> {
  for (const tableName of ["members", "member_groups", "root_causes"]) {
    await transaction.run(
      `UPDATE ${tableName} SET data = json_set(data, '$.active', json('false')) WHERE org_id = ?`,
      [orgId],
    );
  }
  await transaction.run("UPDATE templates SET is_active = 0 WHERE org_id = ?", [orgId]);
}

/** The server may have lost the close, and the audit events in which it kept the refused values. */
function resendClosedElsewhereItems(transaction: Transaction, orgId: string): Promise<void> {
  return transaction.run(
    `UPDATE queue_items SET is_refused = 0, error_code = NULL, last_error = NULL
     WHERE org_id = ? AND error_code = ?`,
    [orgId, SYNC_ERROR_CODES.orderClosed],
  );
}

/**
 * Discards what the server sent before it was restored from a backup, ahead of the download that
 * replaces it. Every queue item and local copy stays.
 */
export async function forgetServerData(transaction: Transaction, orgId: string): Promise<void> {
  await forgetWorkOrders(transaction, orgId);
  await deactivateReferenceRecords(transaction, orgId);
  await transaction.run("UPDATE assets SET revision = 0 WHERE org_id = ?", [orgId]);
  await resendClosedElsewhereItems(transaction, orgId);
}
