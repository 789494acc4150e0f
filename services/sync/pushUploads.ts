import { parseMediaPath } from "@/domain/media";
import { ApiError, createTransientError } from "@/services/api/apiError";
import {
  findDueUpload,
  markFailed,
  markSynced,
  markSyncing,
} from "@/services/database/queueDelivery";
import type { QueueItem } from "@/services/database/queueItems";
import { findLocalMediaUri } from "@/services/media/mediaFiles";
import { updateListing } from "@/services/workOrders/rebuildWorkOrders";
import type { OrganizationContext } from "@/services/workspace";
import type { UploadProgress } from "@/stores/syncStore";
import { getDistinctValues } from "@/utils/collections";

import { getCorrectedTime } from "./serverClock";
import { isItemError } from "./syncErrors";

export const LOCAL_FILE_MISSING = "local_file_missing";

type ProgressListener = (progress: UploadProgress | null) => void;

async function uploadFile(
  context: OrganizationContext,
  item: QueueItem,
  onProgress: ProgressListener,
): Promise<void> {
  const media = parseMediaPath(item.entityId);
  const uri = await findLocalMediaUri(context, item.entityId);
  if (media === null || uri === null) {
    const message = "The file is no longer on this phone.";
    throw new ApiError(404, { code: LOCAL_FILE_MISSING, message });
  }

  const stored = await context.api.upload("/media", {
    query: { orgId: media.orgId, sha256: media.sha256 },
    uri,
    contentType: media.contentType,
    onProgress: (sentBytes, totalBytes) => onProgress({ itemId: item.id, sentBytes, totalBytes }),
  });
  if (stored.remotePath !== item.entityId) throw createTransientError("unexpected_response");
}

/** Uploads each due file once. A file that fails does not stop the others. */
export async function pushUploads(
  context: OrganizationContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { orgId, device, database } = context;
  // Fixed at the start, so that failed files do not come due again before the records have a turn.
  const cutoffMs = device.getTime();

  for (;;) {
    const item = await database.write(async (transaction) => {
      const dueItem = await findDueUpload(transaction, {
        orgId,
        cutoffMs,
        nowMs: device.getTime(),
      });
      if (dueItem) await markSyncing(transaction, [dueItem]);
      return dueItem;
    });
    if (item === null) return;

    try {
      await uploadFile(context, item, onProgress);
      await database.write(async (transaction) => {
        const nowMs = await getCorrectedTime(transaction, device.getTime());
        await markSynced(transaction, [item.id], new Date(nowMs).toISOString());
        await updateListing(transaction, getDistinctValues([item.woId]));
      });
    } catch (error) {
      if (!isItemError(error)) throw error;
      await database.write((transaction) => markFailed(transaction, item, error, device.getTime()));
    } finally {
      onProgress(null);
    }
  }
}
