import type { Transaction } from "@/services/database/database";
import {
  EVIDENCE,
  saveServerRecords,
  STEP_RESULTS,
  WORK_ORDERS,
} from "@/services/database/editableRecords";
import { deleteSignatures, saveSignature } from "@/services/database/signatures";
import type { OrganizationContext } from "@/services/workspace";

import { rebuildWorkOrders } from "./rebuildWorkOrders";

export function markDetailLoaded(transaction: Transaction, woId: string): Promise<void> {
  return transaction.run("UPDATE work_orders SET is_detail_loaded = 1 WHERE id = ?", [woId]);
}

/** Downloads and caches an order's results, of which a completed order has only a summary. */
export async function downloadWorkOrderDetail(
  context: OrganizationContext,
  woId: string,
): Promise<void> {
  const { stepResults, evidence, signatures, ...workOrder } = await context.api.request(
    "get",
    "/orgs/{org}/work-orders/{id}",
    { params: { org: context.orgId, id: woId } },
  );

  await context.database.write(async (transaction) => {
    await saveServerRecords(transaction, WORK_ORDERS, [workOrder]);
    await saveServerRecords(transaction, STEP_RESULTS, stepResults);
    await saveServerRecords(transaction, EVIDENCE, evidence);
    await rebuildWorkOrders(transaction, context.uid, [woId]);
    if (workOrder.status !== "completed") return;

    await deleteSignatures(transaction, woId);
    for (const signature of signatures) await saveSignature(transaction, woId, signature, null);
    await markDetailLoaded(transaction, woId);
  });
}
