import { createHash } from "node:crypto";

import type { FileStore } from "@/services/device/fileStore";

const CACHE_DIRECTORY = "file:///cache/";
const GIBIBYTE = 1024 ** 3;

/** The phone's storage: a documents directory and a cache, both in memory. */
export class FakeDisk {
  /** While true, writing a new file or a database row fails. */
  isFull = false;
  availableBytes: number | null = 32 * GIBIBYTE;
  /** By relative path. A test may read, replace or delete entries. */
  readonly documents = new Map<string, Buffer>();
  /** By URI. */
  readonly temporaryFiles = new Map<string, Buffer>();
  private containerNumber = 1;
  private temporaryFileCount = 0;

  private get documentsDirectory() {
    return `file:///container-${this.containerNumber}/documents/`;
  }

  /** Invalidates every absolute URI into the documents directory, as an iOS app update does. */
  moveDocumentsDirectory() {
    this.containerNumber += 1;
  }

  purgeCache() {
    this.temporaryFiles.clear();
  }

  writeTemporaryFile(extension: string, bytes: Buffer) {
    if (this.isFull) throw new Error("write failed: ENOSPC (No space left on device)");
    this.temporaryFileCount += 1;
    const uri = `${CACHE_DIRECTORY}${this.temporaryFileCount}.${extension}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readFile(uri: string) {
    const bytes = uri.startsWith(this.documentsDirectory)
      ? this.documents.get(uri.slice(this.documentsDirectory.length))
      : this.temporaryFiles.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  private listDocuments(relativeDirectory: string) {
    const prefix = relativeDirectory.replace(/([^/])$/, "$1/");
    return [...this.documents].filter(([relativePath]) => relativePath.startsWith(prefix));
  }

  createFileStore(): FileStore {
    return {
      getDigest: async (uri) => {
        const bytes = this.readFile(uri);
        return { sha256: createHash("sha256").update(bytes).digest("hex"), byteSize: bytes.length };
      },
      moveIn: async (uri, relativePath) => {
        assertRelativePath(relativePath);
        const bytes = this.temporaryFiles.get(uri);
        if (!bytes) throw new Error(`No temporary file exists at uri ${uri}`);
        if (this.isFull) throw new Error("move failed: ENOSPC (No space left on device)");
        this.documents.set(relativePath, bytes);
        this.temporaryFiles.delete(uri);
      },
      getUri: async (relativePath) => {
        assertRelativePath(relativePath);
        return this.documents.has(relativePath) ? this.documentsDirectory + relativePath : null;
      },
      listFiles: async (relativeDirectory) =>
        this.listDocuments(relativeDirectory).map(([relativePath, bytes]) => ({
          relativePath,
          byteSize: bytes.length,
        })),
      deleteFile: async (relativePath) => void this.documents.delete(relativePath),
      deleteDirectory: async (relativeDirectory) => {
        for (const [path] of this.listDocuments(relativeDirectory)) this.documents.delete(path);
      },
      deleteTemporaryFile: async (uri) => void this.temporaryFiles.delete(uri),
      getAvailableBytes: async () => (this.isFull ? 0 : this.availableBytes),
    };
  }
}

function assertRelativePath(relativePath: string) {
  if (/^\/|^\w+:|(^|\/)\.\.(\/|$)/.test(relativePath)) {
    throw new Error(`relativePath must stay in the documents directory, received ${relativePath}`);
  }
}
