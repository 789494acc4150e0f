import type { BatchResult, BatchWrite } from "../../schemas/batch";

/**
 * Leaves out the values that the caller has just sent, which are most of a response. A replay or a
 * superseded write returns values loaded from the database, and so stays whole.
 */
export function replaceWithReceipts(
  results: readonly BatchResult[],
  writes: readonly BatchWrite[],
): BatchResult[] {
  return results.map((result, index) => {
    const write = writes[index];
    const { status, stepResult } = result;
    if (write?.entity !== "stepResult" || stepResult?.values !== write.body.values) return result;

    const { complete, updatedAt, updatedBy, revision } = stepResult;
    return { status, stepResultReceipt: { complete, updatedAt, updatedBy, revision } };
  });
}
