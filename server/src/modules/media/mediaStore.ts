import type { Readable } from "node:stream";

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Stores immutable objects. A key is a relative path with `/` separators, built by the server. */
export interface MediaStore {
  /**
   * Resolves with the size in bytes once the object is durable. When `content` throws, the promise
   * rejects with that error and the store is unchanged.
   */
  write(key: string, content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<number>;
  /** Returns the size in bytes, or null when `key` does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Rejects when `key` does not exist. The caller must consume or destroy the stream. */
  read(key: string, range?: ByteRange): Promise<Readable>;
}
