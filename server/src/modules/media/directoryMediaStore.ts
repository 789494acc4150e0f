import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import type { MediaStore } from "./mediaStore";

/** Inside the store, because `rename` is atomic only within one file system. */
const PARTIAL_DIRECTORY_NAME = ".partial";

/** A new directory entry survives a power failure only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory handle; NTFS journals directory entries itself.
  if (process.platform === "win32") return;
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDirectoryMediaStore(directory: string): MediaStore {
  const rootDirectory = path.resolve(directory);
  const partialDirectory = path.join(rootDirectory, PARTIAL_DIRECTORY_NAME);

  async function moveIntoStore(partialPath: string, key: string): Promise<void> {
    const filePath = path.join(rootDirectory, key);
    const parentDirectory = path.dirname(filePath);
    const createdDirectory = await mkdir(parentDirectory, { recursive: true });
    if (createdDirectory) await syncDirectory(path.dirname(createdDirectory));
    await rename(partialPath, filePath);
    await syncDirectory(parentDirectory);
  }

  return {
    async write(key, content) {
      await mkdir(partialDirectory, { recursive: true });
      const partialPath = path.join(partialDirectory, randomUUID());
      const partialFile = await open(partialPath, "wx");
      try {
        await writeFile(partialFile, content);
        await partialFile.sync();
        const { size } = await partialFile.stat();
        await partialFile.close();
        await moveIntoStore(partialPath, key);
        return size;
      } catch (error) {
        await partialFile.close();
        await rm(partialPath, { force: true });
        throw error;
      }
    },

    async getSize(key) {
      try {
        return (await stat(path.join(rootDirectory, key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },

    async read(key, range) {
      const file = await open(path.join(rootDirectory, key), "r");
      return file.createReadStream(range);
    },
  };
}
