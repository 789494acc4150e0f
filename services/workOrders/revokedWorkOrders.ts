import type { Transaction } from "@/services/database/database";
import { LIST, toList } from "@/services/database/sql";

import { updateListing } from "./rebuildWorkOrders";

const CHILD_TABLES = [
  "step_results",
  "evidence",
  "typed_inputs",
  "signatures",
  "close_attempts",
  "activity_logs",
];

export async function setWorkOrdersRevoked(
  transaction: Transaction,
  woIds: readonly string[],
  isRevoked: boolean,
): Promise<void> {
  if (woIds.length === 0) return;
  await transaction.run(
    `UPDATE work_orders SET is_revoked = ? WHERE id IN ${LIST} AND is_revoked <> ?`,
    [Number(isRevoked), toList(woIds), Number(isRevoked)],
  );
  await updateListing(transaction, woIds);
}

export async function deleteWorkOrders(
  transaction: Transaction,
  woIds: readonly string[],
): Promise<void> {
  for (const tableName of CHILD_TABLES) {
    await transaction.run(`DELETE FROM ${tableName} WHERE wo_id IN ${LIST}`, [toList(woIds)]);
  }
  await transaction.run(`DELETE FROM work_orders WHERE id IN ${LIST}`, [toList(woIds)]);
}

/** Deletes the assets that the server has not sent since a restore, unless a listed order uses one. */
export function deleteForgottenAssets(transaction: Transaction): Promise<void> {
  return transaction.run(
    `DELETE FROM assets WHERE revision = 0 AND local_data IS NULL AND NOT EXISTS
       (SELECT 1 FROM work_orders WHERE asset_id = assets.id AND is_listed = 1)`,
  );
}

/**
 * Deletes the orders that the user has lost access to and that have nothing left to send and no
 * withdrawn close to report. It runs at start and not during a pull, because the user may be typing
 * in such an order at that moment.
 */
export async function purgeRevokedWorkOrders(transaction: Transaction): Promise<void> {
  const rows = await transaction.getAll<{ id: string }>(
    `SELECT id FROM work_orders WHERE is_revoked = 1 AND is_listed = 0
       AND id NOT IN (SELECT wo_id FROM close_attempts)`,
  );
  if (rows.length === 0) return;
  await deleteWorkOrders(
    transaction,
    rows.map((row) => row.id),
  );
  await deleteForgottenAssets(transaction);
}
