import { LIMITS } from "./limits";

/** Every content type that the server stores. None of them can run as a web page. */
export const MEDIA_FORMATS = {
  "image/jpeg": { extension: "jpg", kind: "photo", maxBytes: LIMITS.photoBytes },
  "image/png": { extension: "png", kind: "photo", maxBytes: LIMITS.photoBytes },
  "video/mp4": { extension: "mp4", kind: "video", maxBytes: LIMITS.videoBytes },
  "video/quicktime": { extension: "mov", kind: "video", maxBytes: LIMITS.videoBytes },
  "application/pdf": { extension: "pdf", kind: "report", maxBytes: LIMITS.reportBytes },
} as const;

export type MediaContentType = keyof typeof MEDIA_FORMATS;
export type MediaKind = (typeof MEDIA_FORMATS)[MediaContentType]["kind"];

export const MEDIA_CONTENT_TYPES = Object.keys(MEDIA_FORMATS) as MediaContentType[];

export interface MediaIdentity {
  orgId: string;
  sha256: string;
  contentType: MediaContentType;
}

const MEDIA_PATH_PATTERN = /^([0-9a-f-]{36})\/([0-9a-f]{64})\.([a-z0-9]+)$/;

/**
 * Media is content-addressed: the device knows a file's path before the upload, and uploading the
 * same bytes twice stores one file.
 */
export function getMediaPath({ orgId, sha256, contentType }: MediaIdentity): string {
  return `${orgId}/${sha256}.${MEDIA_FORMATS[contentType].extension}`;
}

/** Returns null when `mediaPath` is not a value that `getMediaPath` can return. */
export function parseMediaPath(mediaPath: string): MediaIdentity | null {
  const [, orgId, sha256, extension] = MEDIA_PATH_PATTERN.exec(mediaPath) ?? [];
  const contentType = MEDIA_CONTENT_TYPES.find(
    (candidate) => MEDIA_FORMATS[candidate].extension === extension,
  );
  return orgId && sha256 && contentType ? { orgId, sha256, contentType } : null;
}
