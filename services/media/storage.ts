import type { Reader } from "@/services/database/database";
import type { StoredFile } from "@/services/device/fileStore";
import type { UserContext } from "@/services/workspace";

import {
  getMediaDirectory,
  getMediaFilePath,
  getThumbnailDirectory,
  getUserDirectory,
} from "./mediaFiles";

const LOW_STORAGE_BYTES = 500 * 1024 * 1024;

export interface StorageUsage {
  totalBytes: number;
  /** Files that the server holds and that no open work needs. */
  removableBytes: number;
  availableBytes: number | null;
}

/** Lists the media paths that the queue, an active order, a pending capture or a report needs. */
async function listRequiredMediaPaths(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(`
    WITH open_evidence AS (
      SELECT evidence.data FROM evidence JOIN work_orders ON work_orders.id = evidence.wo_id
      WHERE work_orders.server_data ->> 'status' IS NOT 'completed'
        AND evidence.data ->> 'deletedAt' IS NULL
    )
    SELECT entity_id AS path FROM queue_prerequisites
    UNION SELECT data ->> 'remotePath' FROM open_evidence
    UNION SELECT data ->> 'posterPath' FROM open_evidence
    UNION SELECT data ->> '$.prepared.file.mediaPath' FROM settings WHERE key = 'pendingCapture'
    UNION SELECT data ->> '$.prepared.poster.mediaPath' FROM settings WHERE key = 'pendingCapture'
    UNION SELECT data ->> 'logoPath' FROM organizations
  `);
  return rows.map((row) => row.path);
}

async function listRemovableFiles({ uid, device, database }: UserContext): Promise<StoredFile[]> {
  const requiredMediaPaths = await database.read(listRequiredMediaPaths);
  const requiredFilePaths = new Set(requiredMediaPaths.map((path) => getMediaFilePath(uid, path)));
  const mediaFiles = await device.files.listFiles(getMediaDirectory(uid));
  return [
    ...mediaFiles.filter((file) => !requiredFilePaths.has(file.relativePath)),
    ...(await device.files.listFiles(getThumbnailDirectory(uid))),
  ];
}

function sumBytes(files: readonly StoredFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.byteSize, 0);
}

export async function getStorageUsage(context: UserContext): Promise<StorageUsage> {
  const { files } = context.device;
  return {
    totalBytes: sumBytes(await files.listFiles(getUserDirectory(context.uid))),
    removableBytes: sumBytes(await listRemovableFiles(context)),
    availableBytes: await files.getAvailableBytes(),
  };
}

/** Deletes the removable files, or only those among `mediaPaths`. Returns the bytes freed. */
export function freeStorage(context: UserContext, mediaPaths?: readonly string[]): Promise<number> {
  const filePaths = mediaPaths?.map((path) => getMediaFilePath(context.uid, path));
  return context.mediaMutex.runExclusive(async () => {
    const removableFiles = await listRemovableFiles(context);
    const files = removableFiles.filter((file) => filePaths?.includes(file.relativePath) ?? true);
    for (const file of files) await context.device.files.deleteFile(file.relativePath);
    return sumBytes(files);
  });
}

export async function isStorageLow({ device }: UserContext): Promise<boolean> {
  const availableBytes = await device.files.getAvailableBytes();
  return availableBytes !== null && availableBytes < LOW_STORAGE_BYTES;
}
