import type { FileStore } from "@/services/device/fileStore";

import { toHex } from "../hex";
import { readBlob } from "./blobs";

const KEY_PREFIX = "https://documents.invalid/";
const AVAILABLE_BYTES = 32 * 1024 ** 3;

/** Keeps files in the browser's cache storage, where they survive a reload. */
export function createFakeFileStore(): FileStore {
  const openCache = (): Promise<Cache> => caches.open("documents");
  const urisByPath = new Map<string, string>();

  async function readDocument(relativePath: string): Promise<Blob | undefined> {
    const response = await (await openCache()).match(KEY_PREFIX + relativePath);
    return response?.blob();
  }

  async function listPaths(relativeDirectory: string): Promise<string[]> {
    const prefix = relativeDirectory.replace(/([^/])$/, "$1/");
    const requests = await (await openCache()).keys();
    return requests
      .map(({ url }) => decodeURI(url.slice(KEY_PREFIX.length)))
      .filter((relativePath) => relativePath.startsWith(prefix));
  }

  async function deleteFile(relativePath: string): Promise<void> {
    await (await openCache()).delete(KEY_PREFIX + relativePath);
    urisByPath.delete(relativePath);
  }

  return {
    async getDigest(uri) {
      const bytes = await (await readBlob(uri)).arrayBuffer();
      const sha256 = toHex(await crypto.subtle.digest("SHA-256", bytes));
      return { sha256, byteSize: bytes.byteLength };
    },
    async moveIn(uri, relativePath) {
      await (await openCache()).put(KEY_PREFIX + relativePath, new Response(await readBlob(uri)));
      urisByPath.delete(relativePath);
      URL.revokeObjectURL(uri);
    },
    async getUri(relativePath) {
      if (!urisByPath.has(relativePath)) {
        const blob = await readDocument(relativePath);
        if (blob) urisByPath.set(relativePath, URL.createObjectURL(blob));
      }
      return urisByPath.get(relativePath) ?? null;
    },
    async listFiles(relativeDirectory) {
      const relativePaths = await listPaths(relativeDirectory);
      return Promise.all(
        relativePaths.map(async (relativePath) => ({
          relativePath,
          byteSize: (await readDocument(relativePath))?.size ?? 0,
        })),
      );
    },
    deleteFile,
    async deleteDirectory(relativeDirectory) {
      await Promise.all((await listPaths(relativeDirectory)).map(deleteFile));
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    getAvailableBytes: async () => AVAILABLE_BYTES,
  };
}
