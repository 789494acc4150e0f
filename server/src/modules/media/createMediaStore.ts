import { createDirectoryMediaStore } from "./directoryMediaStore";
import type { MediaStore } from "./mediaStore";
import { createS3MediaStore, type S3Settings } from "./s3MediaStore";

export type MediaSettings =
  { type: "directory"; directory: string } | ({ type: "s3" } & S3Settings);

export function createMediaStore(settings: MediaSettings): MediaStore {
  return settings.type === "s3"
    ? createS3MediaStore(settings)
    : createDirectoryMediaStore(settings.directory);
}
