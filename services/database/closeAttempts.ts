import type { Reader, Transaction } from "./database";
import type { LocalWorkOrder } from "./editableRecords";
import type { WorkOrderResults } from "./results";

export type ClosedContent = WorkOrderResults & { workOrder: LocalWorkOrder };

/** A close that the server refused. The order is in progress again and needs a new report. */
export interface WithdrawnClose {
  reason: string;
  /** The results that the withdrawn report shows, to compare with the current ones. */
  content: ClosedContent;
  wasPdfShared: boolean;
}

export function saveCloseAttempt(transaction: Transaction, content: ClosedContent): Promise<void> {
  return transaction.run("INSERT OR REPLACE INTO close_attempts (wo_id, content) VALUES (?, ?)", [
    content.workOrder.id,
    JSON.stringify(content),
  ]);
}

export function markPdfShared(transaction: Transaction, woId: string): Promise<void> {
  return transaction.run("UPDATE close_attempts SET was_pdf_shared = 1 WHERE wo_id = ?", [woId]);
}

export function markCloseWithdrawn(
  transaction: Transaction,
  woId: string,
  reason: string,
): Promise<void> {
  const sql = "UPDATE close_attempts SET refusal_message = ? WHERE wo_id = ?";
  return transaction.run(sql, [reason, woId]);
}

export function deleteCloseAttempt(transaction: Transaction, woId: string): Promise<void> {
  return transaction.run("DELETE FROM close_attempts WHERE wo_id = ?", [woId]);
}

export async function findWithdrawnClose(
  reader: Reader,
  woId: string,
): Promise<WithdrawnClose | null> {
  const row = await reader.getFirst<{ reason: string; content: string; wasPdfShared: number }>(
    `SELECT refusal_message AS reason, content, was_pdf_shared AS wasPdfShared
     FROM close_attempts WHERE wo_id = ? AND refusal_message IS NOT NULL`,
    [woId],
  );
  if (row === null) return null;
  return {
    reason: row.reason,
    content: JSON.parse(row.content),
    wasPdfShared: Boolean(row.wasPdfShared),
  };
}
