import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { createResponseError, type ApiError } from "@/services/api/apiError";
import type { BatchResult, StepResultReceipt } from "@/services/api/types";
import { deleteCloseAttempt } from "@/services/database/closeAttempts";
import type { Transaction } from "@/services/database/database";
import {
  ASSETS,
  clearLocalRecords,
  EVIDENCE,
  promoteLocalRecords,
  saveServerRecords,
  STEP_RESULTS,
  WORK_ORDERS,
} from "@/services/database/editableRecords";
import { getUnchangedItemIds, markFailed, markSynced } from "@/services/database/queueDelivery";
import type { QueueItem } from "@/services/database/queueItems";
import { withdrawClose } from "@/services/workOrders/closeCommands";
import { rebuildWorkOrders, updateListing } from "@/services/workOrders/rebuildWorkOrders";
import { markDetailLoaded } from "@/services/workOrders/workOrderDetail";
import type { UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

interface AnsweredBatch {
  items: readonly QueueItem[];
  /** In the order of `items`. */
  results: readonly BatchResult[];
  serverTime: string;
}

function getWorkOrderIds(items: readonly QueueItem[]): string[] {
  return getDistinctValues(items.map((item) => item.woId));
}

/** Returns the records of these items to their server copy. Work orders are rebuilt instead. */
export async function clearLocalCopies(
  transaction: Transaction,
  items: readonly QueueItem[],
): Promise<void> {
  const getIds = (entity: QueueItem["entity"]): string[] =>
    items.filter((item) => item.entity === entity).map((item) => item.entityId);
  await clearLocalRecords(transaction, ASSETS, getIds("asset"));
  await clearLocalRecords(transaction, STEP_RESULTS, getIds("stepResult"));
  await clearLocalRecords(transaction, EVIDENCE, getIds("evidence"));
}

async function saveReturnedRecords(
  transaction: Transaction,
  results: readonly BatchResult[],
): Promise<void> {
  const assets = results.flatMap((result) => result.asset ?? []);
  const workOrders = results.flatMap((result) => result.workOrder ?? []);
  const stepResults = results.flatMap((result) => result.stepResult ?? []);
  const evidence = results.flatMap((result) => result.evidence ?? []);
  await saveServerRecords(transaction, ASSETS, assets);
  await saveServerRecords(transaction, WORK_ORDERS, workOrders);
  await saveServerRecords(transaction, STEP_RESULTS, stepResults);
  await saveServerRecords(transaction, EVIDENCE, evidence);
}

async function applyFailure(
  transaction: Transaction,
  { uid, device }: UserContext,
  item: QueueItem,
  error: ApiError,
): Promise<void> {
  const isOrderClosed = error.code === SYNC_ERROR_CODES.orderClosed;
  if (item.action === "close" && !error.isTransient && !isOrderClosed) {
    await withdrawClose(transaction, { uid, woId: item.entityId, reason: error.message });
    return;
  }

  await markFailed(transaction, item, error, device.getTime());
  // The order then shows what its report shows. The item keeps the refused values.
  if (isOrderClosed) await clearLocalCopies(transaction, [item]);
}

/** An item that was edited while in flight stays pending, and its record keeps the newer edit. */
export async function applyBatchResults(
  transaction: Transaction,
  context: UserContext,
  { items, results, serverTime }: AnsweredBatch,
): Promise<void> {
  const unchangedItemIds = await getUnchangedItemIds(transaction, items);
  const syncedItems: QueueItem[] = [];
  const receiptsById: Record<string, StepResultReceipt> = {};

  for (const [index, { status, error, stepResultReceipt }] of results.entries()) {
    const item = items[index];
    if (!item) continue;

    const isUnchanged = unchangedItemIds.has(item.id);
    if (status !== 200) {
      const apiError = createResponseError(status, error);
      if (isUnchanged) await applyFailure(transaction, context, item, apiError);
    } else if (isUnchanged) {
      syncedItems.push(item);
      if (stepResultReceipt) receiptsById[item.entityId] = stepResultReceipt;
    } else if (item.entity === "asset") {
      // The asset now exists, so its orders need not wait for the newer edit.
      await transaction.run("UPDATE queue_items SET action = 'update' WHERE id = ?", [item.id]);
    }
  }

  const hasNoReceipt = (item: QueueItem): boolean => !(item.entityId in receiptsById);
  await promoteLocalRecords(transaction, STEP_RESULTS, receiptsById);
  await saveReturnedRecords(transaction, results);
  await clearLocalCopies(transaction, syncedItems.filter(hasNoReceipt));
  await markSynced(
    transaction,
    syncedItems.map((item) => item.id),
    serverTime,
  );
  for (const { entityId } of syncedItems.filter((item) => item.action === "close")) {
    // The accepted digest proves that the results on the phone are the final ones.
    await markDetailLoaded(transaction, entityId);
    await deleteCloseAttempt(transaction, entityId);
  }
  // A receipt leaves the values on the phone as they are, and so all that is derived from them.
  await rebuildWorkOrders(transaction, context.uid, getWorkOrderIds(items.filter(hasNoReceipt)));
  await updateListing(transaction, getWorkOrderIds(items));
}
