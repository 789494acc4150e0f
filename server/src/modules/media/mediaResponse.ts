import type { Readable } from "node:stream";

import type { Context } from "hono";
import parseRange from "range-parser";

import { getMediaPath, type MediaContentType, type MediaIdentity } from "@domain/media";

import { ApiError } from "../../errors";
import type { AppEnvironment } from "../../http/environment";
import type { ByteRange, MediaStore } from "./mediaStore";

const RANGE_UNSATISFIABLE = -1;

export interface StoredObject {
  key: string;
  contentType: MediaContentType;
  byteSize: number;
}

/** Documents the responses of `sendStoredObject` for `createRoute`. */
export const STORED_OBJECT_RESPONSES = {
  200: { description: "The file." },
  206: { description: "The part of the file that the `Range` header asks for." },
  416: { description: "The `Range` header starts past the end of the file." },
};

export async function getStoredObject(
  mediaStore: MediaStore,
  identity: MediaIdentity,
): Promise<StoredObject> {
  const key = getMediaPath(identity);
  const byteSize = await mediaStore.getSize(key);
  if (byteSize === null) throw new ApiError(404, "not_found", "This file is no longer stored.");
  return { key, contentType: identity.contentType, byteSize };
}

/** Returns undefined for the whole file, which RFC 9110 allows for malformed or multiple ranges. */
function getRequestedRange(c: Context, byteSize: number): ByteRange | undefined {
  const header = c.req.header("range");
  if (!header?.startsWith("bytes=")) return undefined;

  // range-parser rejects a suffix that is longer than the file; RFC 9110 selects the whole file.
  const suffixLength = Number(/^bytes=-(\d+)$/.exec(header)?.[1]);
  if (suffixLength > byteSize) return { start: 0, end: byteSize - 1 };

  const ranges = parseRange(byteSize, header, { combine: true });
  if (ranges === RANGE_UNSATISFIABLE) {
    c.header("Content-Range", `bytes */${byteSize}`);
    throw new ApiError(416, "range_not_satisfiable", "The range is outside the file.");
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Reads on demand. On Node 20, `Readable.toWeb` reads a whole video ahead of a slow client. */
function toWebStream(stream: Readable): ReadableStream<Uint8Array> {
  const chunks: AsyncIterator<Uint8Array> = stream[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
    cancel: () => void stream.destroy(),
  });
}

/** Streams the object, or the part of it that the request's `Range` header selects. */
export async function sendStoredObject(
  c: Context<AppEnvironment>,
  { key, contentType, byteSize }: StoredObject,
  extraHeaders: Record<string, string>,
): Promise<Response> {
  const range = getRequestedRange(c, byteSize);
  const status = range ? 206 : 200;
  const headers = {
    ...extraHeaders,
    "Content-Type": contentType,
    "Content-Length": String(range ? range.end - range.start + 1 : byteSize),
    "Accept-Ranges": "bytes",
    "X-Content-Type-Options": "nosniff",
    ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${byteSize}` }),
  };
  // Hono discards the body of a HEAD response without closing it, which would leak the stream.
  if (c.req.method === "HEAD") return c.body(null, status, headers);

  const stream = await c.var.dependencies.mediaStore.read(key, range);
  return c.body(toWebStream(stream), status, headers);
}
