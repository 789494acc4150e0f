import { randomUUID } from "node:crypto";
import { open, rm, writeFile, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Readable } from "node:stream";

import {
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";

import type { MediaStore } from "./mediaStore";

interface S3Settings {
  bucket: string;
  region: string;
  /** The address of an S3-compatible store. Absent for Amazon S3. */
  endpoint?: string;
  /** Absent to use the AWS SDK's default credential chain. */
  credentials?: { accessKeyId: string; secretAccessKey: string };
}

const CONNECTION_TIMEOUT_MS = 10_000;
/** A download holds its socket for as long as the client reads, so the default of 50 is too low. */
const MAX_SOCKET_COUNT = 1000;

/** The file has no name, so the system frees it when it is closed or the process is killed. */
async function openAnonymousFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `torquemark-upload-${randomUUID()}`);
  const file = await open(filePath, "wx+", 0o600);
  await rm(filePath);
  return file;
}

export function createS3Client({ region, endpoint, credentials }: S3Settings): S3Client {
  return new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Many S3-compatible stores reject the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKET_COUNT },
      httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
    },
  });
}

export function createS3MediaStore(settings: S3Settings): MediaStore {
  const client = createS3Client(settings);
  const { bucket } = settings;

  async function uploadFile(key: string, file: FileHandle): Promise<number> {
    const { size } = await file.stat();
    const body = file.createReadStream({ start: 0 });
    try {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: body, ContentLength: size }),
      );
      return size;
    } finally {
      body.destroy();
    }
  }

  return {
    // PutObject needs the length in advance, so the content goes to a temporary file first.
    async write(key, content) {
      const file = await openAnonymousFile();
      try {
        await writeFile(file, content);
        return await uploadFile(key, file);
      } finally {
        await file.close();
      }
    },

    async getSize(key) {
      try {
        const head = await client.send(new HeadObjectCommand({ Bucket: bucket, Key: key }));
        return head.ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    async read(key, range) {
      const { Body } = await client.send(
        new GetObjectCommand({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      );
      // The SDK's type also covers browsers; on Node the body is always a Readable.
      return Body as Readable;
    },
  };
}
