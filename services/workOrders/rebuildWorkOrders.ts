import { serializeReportContent } from "@/domain/reportContent";
import type { Reader, Transaction } from "@/services/database/database";
import {
  clearLocalRecords,
  saveLocalRecords,
  WORK_ORDERS,
  type LocalWorkOrder,
} from "@/services/database/editableRecords";
import { isClosedElsewhere, selectQueueItems } from "@/services/database/queueItems";
import { findTemplates, getTemplateKey } from "@/services/database/referenceRecords";
import { deleteTypedInputs, loadResults } from "@/services/database/results";
import { deleteSignatures, listSignedContents } from "@/services/database/signatures";
import { LIST, selectRecords, toList } from "@/services/database/sql";
import { getDistinctValues } from "@/utils/collections";

import {
  applyResults,
  applyWorkOrderWrite,
  buildUnsentWorkOrder,
  type WorkOrderCreation,
} from "./localWorkOrder";

async function loadServerCopies(
  reader: Reader,
  woIds: readonly string[],
): Promise<Map<string, LocalWorkOrder>> {
  const workOrders = await selectRecords<LocalWorkOrder>(
    reader,
    `SELECT server_data AS data FROM work_orders WHERE id IN ${LIST} AND server_data IS NOT NULL`,
    [toList(woIds)],
  );
  return new Map(workOrders.map((workOrder) => [workOrder.id, workOrder]));
}

/** Returns the orders that the server has not completed, with their queued writes applied. */
async function applyQueuedWrites(
  reader: Reader,
  uid: string,
  woIds: readonly string[],
  serverCopies: ReadonlyMap<string, LocalWorkOrder>,
): Promise<LocalWorkOrder[]> {
  const items = await selectQueueItems(
    reader,
    `entity = 'workOrder' AND entity_id IN ${LIST} ORDER BY id`,
    [toList(woIds)],
  );

  const workOrders = new Map(serverCopies);
  for (const item of items) {
    if (item.entity !== "workOrder" || isClosedElsewhere(item)) continue;
    const { entityId: id, orgId } = item;
    const current = workOrders.get(id);
    if (current && item.action !== "create") {
      workOrders.set(id, applyWorkOrderWrite(current, item.payload, uid));
    } else if (!current && item.action === "create") {
      const creation = item.payload as WorkOrderCreation;
      workOrders.set(id, buildUnsentWorkOrder({ id, orgId, createdBy: uid }, creation));
    }
  }
  return [...workOrders.values()].filter(({ id }) => serverCopies.get(id)?.status !== "completed");
}

/**
 * Recomputes the local copy of each order from its server copy, its queued writes and the results
 * on the phone. Call it whenever one of the three has changed.
 */
export async function rebuildWorkOrders(
  transaction: Transaction,
  uid: string,
  woIds: readonly string[],
): Promise<void> {
  if (woIds.length === 0) return;

  const serverCopies = await loadServerCopies(transaction, woIds);
  const editedOrders = await applyQueuedWrites(transaction, uid, woIds, serverCopies);
  const editedIds = editedOrders.map(({ id }) => id);
  const getResults = await loadResults(transaction, editedIds);
  const getKey = (order: LocalWorkOrder): string =>
    getTemplateKey(order.templateId, order.templateVersion);
  const templates = await findTemplates(transaction, getDistinctValues(editedOrders.map(getKey)));

  const rebuiltOrders = editedOrders.map((workOrder) => {
    const steps = templates.get(getKey(workOrder))?.steps;
    return steps ? applyResults(workOrder, steps, getResults(workOrder.id)) : workOrder;
  });

  const localCopies = rebuiltOrders.filter(
    (workOrder) => JSON.stringify(workOrder) !== JSON.stringify(serverCopies.get(workOrder.id)),
  );
  const localCopyIds = new Set(localCopies.map(({ id }) => id));
  await saveLocalRecords(transaction, WORK_ORDERS, localCopies);
  await clearLocalRecords(
    transaction,
    WORK_ORDERS,
    woIds.filter((id) => !localCopyIds.has(id)),
  );

  for (const { woId, signedContent } of await listSignedContents(transaction, editedIds)) {
    const workOrder = rebuiltOrders.find(({ id }) => id === woId);
    const content = workOrder && serializeReportContent({ workOrder, ...getResults(woId) });
    if (content !== signedContent) await deleteSignatures(transaction, woId);
  }

  await deleteTypedInputs(
    transaction,
    woIds.filter((id) => serverCopies.get(id)?.status === "completed"),
  );
  await updateListing(transaction, woIds);
}

/** An order that the user has lost access to stays listed only while it has queue items. */
export function updateListing(transaction: Transaction, woIds: readonly string[]): Promise<void> {
  const isListed =
    "(is_revoked = 0 OR EXISTS (SELECT 1 FROM queue_items WHERE wo_id = work_orders.id))";
  return transaction.run(
    `UPDATE work_orders SET is_listed = ${isListed} WHERE id IN ${LIST} AND is_listed <> ${isListed}`,
    [toList(woIds)],
  );
}
