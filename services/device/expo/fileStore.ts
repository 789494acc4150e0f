import { Directory, File, Paths } from "expo-file-system";

import type { FileStore, StoredFile } from "../fileStore";
import { hashFile } from "./blobUtil";

/** The path is resolved at each call, because the documents directory moves with an app update. */
function resolveUri(relativePath: string): string {
  if (/^\/|^\w+:|(^|\/)\.\.(\/|$)/.test(relativePath)) {
    throw new Error(`relativePath must stay in the documents directory, received ${relativePath}`);
  }
  return Paths.join(Paths.document, relativePath);
}

function listFilesRecursively(directory: Directory, relativeDirectory: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const relativePath = [relativeDirectory, entry.name].filter(Boolean).join("/");
    return entry instanceof Directory
      ? listFilesRecursively(entry, relativePath)
      : [{ relativePath, byteSize: entry.size }];
  });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStore: FileStore = {
  getDigest: async (uri) => ({ sha256: await hashFile(uri), byteSize: new File(uri).size }),

  async moveIn(uri, relativePath) {
    const source = new File(uri);
    // `overwrite` deletes the destination first, which must not happen for a purged source.
    if (!source.exists) throw new Error(`No temporary file exists at uri ${uri}`);
    const destination = new File(resolveUri(relativePath));
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(destination, { overwrite: true });
  },

  async getUri(relativePath) {
    const file = new File(resolveUri(relativePath));
    return file.exists ? file.uri : null;
  },

  async listFiles(relativeDirectory) {
    const directory = new Directory(resolveUri(relativeDirectory));
    if (!directory.exists) return [];
    return listFilesRecursively(directory, relativeDirectory.replace(/\/$/, ""));
  },

  deleteFile: async (relativePath) => deleteIfExists(new File(resolveUri(relativePath))),
  deleteDirectory: async (relativeDirectory) =>
    deleteIfExists(new Directory(resolveUri(relativeDirectory))),
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
};
