import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import type { MediaStore } from "./mediaStore";

/** Inside the store, because `rename` is atomic only within one file system. */
const PARTIAL_DIRECTORY_NAME = ".partial";
/** Far longer than a request can last, since another instance may share the directory. */
const ABANDONED_FILE_AGE_MS = 24 * 3_600_000;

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

/** Deletes the partial files of a process that was killed during a write. */
async function deleteAbandonedFiles(partialDirectory: string): Promise<void> {
  const fileNames = await readdir(partialDirectory);
  // A file can disappear meanwhile, and a file that cannot be deleted must not fail the write.
  await Promise.allSettled(
    fileNames.map(async (fileName) => {
      const filePath = path.join(partialDirectory, fileName);
      if (Date.now() - (await stat(filePath)).mtimeMs > ABANDONED_FILE_AGE_MS) await rm(filePath);
    }),
  );
}

export function createDirectoryMediaStore(directory: string): MediaStore {
  const rootDirectory = path.resolve(directory);
  const partialDirectory = path.join(rootDirectory, PARTIAL_DIRECTORY_NAME);
  let nextCleanupMs = 0;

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
      if (Date.now() >= nextCleanupMs) {
        nextCleanupMs = Date.now() + ABANDONED_FILE_AGE_MS;
        await deleteAbandonedFiles(partialDirectory);
      }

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
