import {
  getMediaPath,
  MEDIA_CONTENT_TYPES,
  MEDIA_FORMATS,
  type MediaContentType,
  type MediaIdentity,
} from "@domain/media";

import {
  runOrganizationWrite,
  type OrganizationAccess,
  type OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { media } from "../../database/schema/media";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { StoredMedia } from "../../schemas/media";
import type { MediaStore } from "./mediaStore";
import type { MultipartFile } from "./multipartFile";
import { verifyContent } from "./verifyContent";

export const MAX_UPLOAD_BYTES = Math.max(
  ...Object.values(MEDIA_FORMATS).map((format) => format.maxBytes),
);

export type StoredFile = StoredMedia & { contentType: MediaContentType };

function parseContentType(declaredType: string): MediaContentType {
  const contentType = MEDIA_CONTENT_TYPES.find((candidate) => candidate === declaredType);
  if (contentType) return contentType;
  const message = `The file's content type must be one of ${MEDIA_CONTENT_TYPES.join(", ")}.`;
  throw new ApiError(415, "unsupported_media_type", message);
}

/** Writes verified content to the store. Records can refer to it after `recordStoredFiles`. */
export async function storeFile(
  mediaStore: MediaStore,
  identity: MediaIdentity,
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<StoredFile> {
  const remotePath = getMediaPath(identity);
  const byteSize = await mediaStore.write(remotePath, verifyContent(chunks, identity));
  return { remotePath, byteSize, sha256: identity.sha256, contentType: identity.contentType };
}

export async function recordStoredFiles(
  { db, orgId, actor, now }: OrganizationWriteTransaction,
  files: readonly StoredFile[],
): Promise<void> {
  const rows = files.map(({ remotePath, ...file }) => ({
    ...file,
    orgId,
    path: remotePath,
    uploadedBy: actor.uid,
    createdAt: now.toISOString(),
  }));
  await db.insert(media).values(rows).onConflictDoNothing();
}

/** Holds no database connection during the transfer. Repeating an upload changes nothing. */
export async function uploadMedia(
  dependencies: Dependencies,
  access: OrganizationAccess,
  sha256: string,
  file: MultipartFile,
): Promise<StoredMedia> {
  const contentType = parseContentType(file.contentType);
  const storedFile = await storeFile(
    dependencies.mediaStore,
    { orgId: access.orgId, sha256, contentType },
    file.readChunks(MEDIA_FORMATS[contentType].maxBytes),
  );
  await runOrganizationWrite(dependencies, access, (transaction) =>
    recordStoredFiles(transaction, [storedFile]),
  );
  return { remotePath: storedFile.remotePath, sha256, byteSize: storedFile.byteSize };
}
