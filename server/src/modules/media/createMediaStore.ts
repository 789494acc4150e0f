import type { Config } from "../../config";
import { createDirectoryMediaStore } from "./directoryMediaStore";
import type { MediaStore } from "./mediaStore";
import { createS3MediaStore } from "./s3MediaStore";

export function createMediaStore(config: Config): MediaStore {
  if (config.S3_BUCKET === undefined) return createDirectoryMediaStore(config.MEDIA_DIRECTORY);

  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  return createS3MediaStore({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
  });
}
