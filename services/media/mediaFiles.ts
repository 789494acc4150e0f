import { getMediaPath, MEDIA_FORMATS, parseMediaPath, type MediaContentType } from "@/domain/media";
import { createTransientError } from "@/services/api/apiError";
import type { LocalEdit } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import type { OrganizationContext, UserContext } from "@/services/workspace";

/** A temporary file whose media path is known. */
export interface PreparedFile {
  uri: string;
  mediaPath: string;
  sha256: string;
  byteSize: number;
}

export function getUserDirectory(uid: string): string {
  return `users/${uid}`;
}

export function getMediaDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/media`;
}

export function getThumbnailDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/thumbnails`;
}

export function getMediaFilePath(uid: string, mediaPath: string): string {
  return `${getMediaDirectory(uid)}/${mediaPath}`;
}

/** Returns null when the file is not on the phone. */
export function findLocalMediaUri(context: UserContext, mediaPath: string): Promise<string | null> {
  return context.device.files.getUri(getMediaFilePath(context.uid, mediaPath));
}

/** Hashes a temporary file. Rejects one that the server would refuse for its size. */
export async function prepareFile(
  context: OrganizationContext,
  uri: string,
  contentType: MediaContentType,
): Promise<PreparedFile> {
  const { sha256, byteSize } = await context.device.files.getDigest(uri);
  const { kind, maxBytes } = MEDIA_FORMATS[contentType];
  if (byteSize > maxBytes) {
    throw new UserError(`This ${kind} is larger than the limit of ${maxBytes / 1024 / 1024} MB.`);
  }
  const mediaPath = getMediaPath({ orgId: context.orgId, sha256, contentType });
  return { uri, mediaPath, sha256, byteSize };
}

/**
 * Moves files into the documents directory, then runs `commit`, which must store the rows that
 * refer to them. It can be repeated after an interruption.
 */
export function storeFiles<Result>(
  context: UserContext,
  files: readonly PreparedFile[],
  commit: () => Promise<Result>,
): Promise<Result> {
  return context.mediaMutex.runExclusive(async () => {
    for (const { uri, mediaPath } of files) {
      if ((await findLocalMediaUri(context, mediaPath)) !== null) continue;
      await context.device.files.moveIn(uri, getMediaFilePath(context.uid, mediaPath));
    }
    return commit();
  });
}

export function enqueueUpload(
  edit: LocalEdit,
  file: { mediaPath: string; byteSize: number | null },
  owner: { orgId: string; woId: string | null; subject: string },
): Promise<void> {
  return edit.enqueue({
    ...owner,
    entity: "media",
    action: "upload",
    entityId: file.mediaPath,
    prerequisites: [],
    payload: { byteSize: file.byteSize },
  });
}

async function cacheDownload(context: UserContext, uri: string, filePath: string): Promise<string> {
  await context.device.files.moveIn(uri, filePath);
  const storedUri = await context.device.files.getUri(filePath);
  if (storedUri === null) throw new Error(`filePath ${filePath} does not exist after the move`);
  return storedUri;
}

/** Returns the URI of a file, which is downloaded, verified and cached if it is not on the phone. */
export async function loadMediaUri(context: UserContext, mediaPath: string): Promise<string> {
  const localUri = await findLocalMediaUri(context, mediaPath);
  if (localUri !== null) return localUri;

  const { files } = context.device;
  const uri = await context.api.downloadMedia(mediaPath);
  if ((await files.getDigest(uri)).sha256 !== parseMediaPath(mediaPath)?.sha256) {
    await files.deleteTemporaryFile(uri);
    throw createTransientError("unexpected_response");
  }
  return cacheDownload(context, uri, getMediaFilePath(context.uid, mediaPath));
}

/** Returns the URI of a small version of an image, or of the original if that is on the phone. */
export async function loadThumbnailUri(context: UserContext, mediaPath: string): Promise<string> {
  const thumbnailPath = `${getThumbnailDirectory(context.uid)}/${mediaPath}`;
  const localUri =
    (await context.device.files.getUri(thumbnailPath)) ??
    (await findLocalMediaUri(context, mediaPath));
  if (localUri !== null) return localUri;

  const uri = await context.api.downloadMedia(mediaPath, "thumbnail");
  return cacheDownload(context, uri, thumbnailPath);
}
