import {
  BucketAlreadyExists,
  BucketAlreadyOwnedByYou,
  CreateBucketCommand,
} from "@aws-sdk/client-s3";

import { createS3Client } from "../../src/modules/media/s3MediaStore";

export const S3_SETTINGS = {
  endpoint: process.env.TEST_S3_ENDPOINT,
  bucket: "torquemark-test",
  region: "us-east-1",
  credentials: {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID || "torquemark",
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY || "torquemark-test",
  },
};

export const S3_ENVIRONMENT = {
  S3_ENDPOINT: S3_SETTINGS.endpoint ?? "",
  S3_BUCKET: S3_SETTINGS.bucket,
  S3_ACCESS_KEY_ID: S3_SETTINGS.credentials.accessKeyId,
  S3_SECRET_ACCESS_KEY: S3_SETTINGS.credentials.secretAccessKey,
};

/** Says that `suiteName` is skipped when no store is configured. */
export function isS3Available(suiteName: string) {
  if (S3_SETTINGS.endpoint) return true;
  // Vitest drops the console output of a file whose tests are all skipped.
  process.stderr.write(`Skipping ${suiteName}: TEST_S3_ENDPOINT is not set.\n`);
  return false;
}

export async function createBucket() {
  try {
    await createS3Client(S3_SETTINGS).send(new CreateBucketCommand({ Bucket: S3_SETTINGS.bucket }));
  } catch (error) {
    const exists = error instanceof BucketAlreadyExists || error instanceof BucketAlreadyOwnedByYou;
    if (!exists) throw error;
  }
}
