import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { parseMediaPath } from "@/domain/media";
import { getNextUpdatedAt } from "@/domain/timestamps";
import { enqueueAsset } from "@/services/assets/assetCommands";
import { deleteCloseAttempt } from "@/services/database/closeAttempts";
import { ASSETS, EVIDENCE, findRecord } from "@/services/database/editableRecords";
import { clearRefusals, clearRetryDelays } from "@/services/database/queueDelivery";
import {
  deleteQueueItems,
  deleteUnusedUploads,
  listDependentItems,
  selectQueueItems,
  type QueueItem,
} from "@/services/database/queueItems";
import { enqueueUpload } from "@/services/media/mediaFiles";
import { UserError } from "@/services/userError";
import { withdrawClose } from "@/services/workOrders/closeCommands";
import { saveEvidence } from "@/services/workOrders/evidenceCommands";
import { getInspection } from "@/services/workOrders/inspection";
import type { WorkOrderCreation } from "@/services/workOrders/localWorkOrder";
import { rebuildWorkOrders } from "@/services/workOrders/rebuildWorkOrders";
import { deleteWorkOrders } from "@/services/workOrders/revokedWorkOrders";
import { enqueueWorkOrderCreation } from "@/services/workOrders/workOrderCommands";
import type { UserContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import { clearLocalCopies } from "./applyBatchResults";
import { commitEdit, type LocalEdit } from "./localEdit";

async function findRefusedItem(edit: LocalEdit, itemId: number): Promise<QueueItem | undefined> {
  const [item] = await selectQueueItems(edit.transaction, "id = ? AND is_refused = 1", [itemId]);
  return item;
}

async function removeItems(edit: LocalEdit, items: readonly QueueItem[]): Promise<void> {
  const { transaction, uid } = edit;
  await deleteQueueItems(
    transaction,
    items.map((item) => item.id),
  );
  await deleteUnusedUploads(transaction);
  await clearLocalCopies(transaction, items);
  await rebuildWorkOrders(transaction, uid, getDistinctValues(items.map((item) => item.woId)));
}

/** Queues again the files that the server said it lacks. */
async function enqueueMissingMedia(edit: LocalEdit): Promise<void> {
  const rows = await edit.transaction.getAll<{
    mediaPath: string;
    orgId: string;
    woId: string | null;
    subject: string;
  }>(
    `SELECT prerequisite.entity_id AS mediaPath, org_id AS orgId, wo_id AS woId, subject
     FROM queue_items JOIN queue_prerequisites AS prerequisite ON item_id = queue_items.id
     WHERE is_refused = 1 AND error_code = ?`,
    [SYNC_ERROR_CODES.mediaMissing],
  );
  for (const { mediaPath, ...owner } of rows) {
    if (parseMediaPath(mediaPath)) await enqueueUpload(edit, { mediaPath, byteSize: null }, owner);
  }
}

/** Makes every item due, refused ones included. */
export function releaseQueue(context: UserContext): Promise<void> {
  return commitEdit(context, async (edit) => {
    await enqueueMissingMedia(edit);
    await clearRefusals(edit.transaction);
    await clearRetryDelays(edit.transaction);
  });
}

/** A video is still evidence without its still. */
async function removePoster(edit: LocalEdit, item: QueueItem): Promise<void> {
  const evidence = await findRecord(edit.transaction, EVIDENCE, item.entityId);
  if (evidence === null) return;
  const inspection = await getInspection(edit.transaction, item.orgId, evidence.woId);
  await saveEvidence({ ...edit, inspection }, { ...evidence, posterPath: null });
}

/** Drops a file that cannot be uploaded from whatever refers to it, so that it can be redone. */
async function discardUpload(edit: LocalEdit, upload: QueueItem): Promise<void> {
  const { transaction, uid } = edit;
  for (const item of await listDependentItems(transaction, upload.entityId)) {
    if (item.entity === "evidence" && item.payload.posterPath === upload.entityId) {
      await removePoster(edit, item);
      continue;
    }
    if (item.woId !== null) {
      const reason = "A file of this order could not be sent.";
      await withdrawClose(transaction, { uid, woId: item.woId, reason });
    }
    if (item.entity === "evidence") await removeItems(edit, [item]);

    const asset = item.entity === "asset" && (await findRecord(transaction, ASSETS, item.entityId));
    if (asset) {
      const updatedAt = getNextUpdatedAt(edit.nowMs, asset.updatedAt);
      await enqueueAsset(edit, { ...asset, photoPath: null, updatedAt });
    }
  }
  await removeItems(edit, [upload]);
}

/** Also discards what waits for the new record, which could never be sent without it. */
async function discardCreation(edit: LocalEdit, item: QueueItem): Promise<void> {
  const dependentItems = await listDependentItems(edit.transaction, item.entityId);
  const dependentCreations = dependentItems.filter(({ action }) => action === "create");
  if (item.existingAssetId !== null && dependentCreations.length > 0) {
    throw new UserError(
      "A new work order depends on this asset. Correct the asset, or use the existing one.",
    );
  }
  for (const creation of dependentCreations) await discardCreation(edit, creation);
  await removeItems(edit, [item, ...dependentItems]);
  if (item.woId !== null) await deleteWorkOrders(edit.transaction, [item.woId]);
}

/** Removes a refused item at the user's request. An item that is not refused is left as it is. */
export function discardQueueItem(context: UserContext, itemId: number): Promise<void> {
  return commitEdit(context, async (edit) => {
    const item = await findRefusedItem(edit, itemId);
    if (!item) return;

    if (item.action === "upload") return discardUpload(edit, item);
    if (item.action === "create") return discardCreation(edit, item);
    if (item.action === "close") await deleteCloseAttempt(edit.transaction, item.entityId);
    await removeItems(edit, [item]);
  });
}

/** Drops a new asset that was refused as a duplicate, and moves its orders to the existing one. */
export function switchToExistingAsset(context: UserContext, itemId: number): Promise<void> {
  return commitEdit(context, async (edit) => {
    const item = await findRefusedItem(edit, itemId);
    const assetId = item?.existingAssetId;
    if (!item || !assetId) return;

    if ((await findRecord(edit.transaction, ASSETS, assetId)) === null) {
      throw new UserError("The existing asset is not on this phone yet. Sync and try again.");
    }
    for (const dependent of await listDependentItems(edit.transaction, item.entityId)) {
      const { orgId, entityId: woId } = dependent;
      const creation = { ...(dependent.payload as WorkOrderCreation), assetId };
      await enqueueWorkOrderCreation(edit, { orgId, woId }, creation);
      const reason = "The order now belongs to the asset that was already registered.";
      await withdrawClose(edit.transaction, { uid: edit.uid, woId, reason });
    }
    await removeItems(edit, [item]);
  });
}
