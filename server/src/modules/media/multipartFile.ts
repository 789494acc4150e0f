import { finished, Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";

import type { HttpBindings } from "@hono/node-server";
import busboy, { type Busboy } from "busboy";
import type { Context } from "hono";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { MEBIBYTE } from "@domain/limits";

import { ApiError, createInvalidRequestError } from "../../errors";

const FILE_FIELD_NAME = "file";
/** An upper bound for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Documents the body for `createRoute`. A zod schema would make Hono buffer it for validation. */
export const MULTIPART_FILE_BODY = {
  required: true,
  content: {
    "multipart/form-data": {
      schema: {
        type: "object" as const,
        properties: { [FILE_FIELD_NAME]: { type: "string" as const, format: "binary" } },
        required: [FILE_FIELD_NAME],
      },
    },
  },
};

export interface MultipartFile {
  contentType: string;
  /** Throws 413 when the file exceeds `maxBytes`, and 400 when the request ends before it does. */
  readChunks(maxBytes: number): AsyncIterable<Buffer>;
}

interface FilePart {
  contentType: string;
  stream: Readable;
}

function createTooLargeError(maxBytes: number): ApiError {
  return new ApiError(413, "too_large", `The file is larger than ${maxBytes / MEBIBYTE} MB.`);
}

function createIncompleteUploadError(): ApiError {
  return new ApiError(
    400,
    SYNC_ERROR_CODES.incompleteUpload,
    "The upload was cut short. Send the file again.",
  );
}

function createMissingFileError(): ApiError {
  return createInvalidRequestError(
    `Send the file as multipart/form-data, in a field named "${FILE_FIELD_NAME}".`,
  );
}

function assertContentLength(c: Context, maxBytes: number): void {
  if (Number(c.req.header("content-length")) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError(maxBytes);
  }
}

/** Prefers Node's own stream, because its web adapter buffers thousands of chunks on Node 20. */
function openRequestBody(c: Context): Readable {
  const bindings: Partial<HttpBindings> | undefined = c.env;
  if (bindings?.incoming) return bindings.incoming;
  const body = c.req.raw.body as ReadableStream<Uint8Array> | null;
  return body ? Readable.fromWeb(body) : Readable.from([]);
}

function createParser(c: Context, maxBytes: number): Busboy {
  const contentType = c.req.header("content-type") ?? "";
  if (!/^multipart\/form-data/i.test(contentType)) throw createMissingFileError();
  try {
    // busboy sets `truncated` as soon as a file reaches `fileSize`, even when it ends there.
    const limits = { fileSize: maxBytes + 1, files: 1, fields: 0 };
    return busboy({ headers: { "content-type": contentType }, limits });
  } catch {
    throw createMissingFileError();
  }
}

function waitForFilePart(parser: Busboy): Promise<FilePart> {
  return new Promise((resolve, reject) => {
    parser.on("file", (fieldName, stream, { mimeType }) => {
      // The stream can fail before its reader starts. The reader still receives that error.
      stream.on("error", () => {});
      if (fieldName === FILE_FIELD_NAME) resolve({ contentType: mimeType, stream });
      else reject(createMissingFileError());
    });
    parser.on("error", () => reject(createIncompleteUploadError()));
    parser.on("close", () => reject(createMissingFileError()));
  });
}

async function* readFileChunks(
  stream: Readable & { truncated?: boolean },
  maxBytes: number,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
      yield chunk;
    }
  } catch {
    throw createIncompleteUploadError();
  }
  if (byteCount > maxBytes || stream.truncated) throw createTooLargeError(maxBytes);
}

/**
 * Passes the request's `file` field to `consumeFile` as a stream. `maxBytes` is the limit for any
 * content type, so a larger request is refused before its body is read.
 */
export async function receiveMultipartFile<Result>(
  c: Context,
  maxBytes: number,
  consumeFile: (file: MultipartFile) => Promise<Result>,
): Promise<Result> {
  assertContentLength(c, maxBytes);
  const parser = createParser(c, maxBytes);
  const filePart = waitForFilePart(parser);

  // `pipeline` would destroy the socket on a refusal, before the client has read the response.
  const body = openRequestBody(c);
  body.pipe(parser);
  finished(body, (error) => error && parser.destroy(error));

  try {
    const { contentType, stream } = await filePart;
    return await consumeFile({
      contentType,
      readChunks(maxFileBytes) {
        assertContentLength(c, maxFileBytes);
        return readFileChunks(stream, maxFileBytes);
      },
    });
  } finally {
    body.unpipe(parser);
    parser.destroy();
  }
}
