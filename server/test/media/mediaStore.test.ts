import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";

import { beforeAll, describe, expect, it } from "vitest";

import { createDirectoryMediaStore } from "../../src/modules/media/directoryMediaStore";
import type { MediaStore } from "../../src/modules/media/mediaStore";
import { createS3MediaStore } from "../../src/modules/media/s3MediaStore";
import { createTemporaryDirectory } from "../support/mediaFiles";
import { createBucket, isS3Available, S3_SETTINGS } from "../support/s3";

function createKey() {
  return `${randomUUID()}/file.jpg`;
}

async function* failAfterOneChunk() {
  yield Buffer.from("partial");
  throw new Error("source failed");
}

function defineContract(store: MediaStore) {
  it("reads back what was written in several chunks", async () => {
    const [key, chunks] = [createKey(), [randomBytes(300_000), randomBytes(5)]];

    await store.write(key, chunks);

    expect((await buffer(await store.read(key))).equals(Buffer.concat(chunks))).toBe(true);
  });

  it("reports the size of an object", async () => {
    const key = createKey();

    const writtenSize = await store.write(key, [Buffer.from("0123456789")]);

    expect([writtenSize, await store.getSize(key)]).toEqual([10, 10]);
  });

  it("reads an inclusive range", async () => {
    const key = createKey();
    await store.write(key, [Buffer.from("0123456789")]);

    const content = await buffer(await store.read(key, { start: 2, end: 4 }));

    expect(content.toString()).toBe("234");
  });

  it("has no size for a missing key", async () => {
    expect(await store.getSize(createKey())).toBeNull();
  });

  it("rejects a read of a missing key", async () => {
    await expect(store.read(createKey())).rejects.toThrow();
  });

  it("stores nothing when the content fails", async () => {
    const key = createKey();

    await expect(store.write(key, failAfterOneChunk())).rejects.toThrow("source failed");

    expect(await store.getSize(key)).toBeNull();
  });

  it("keeps an existing object when a second write fails", async () => {
    const key = createKey();
    await store.write(key, [Buffer.from("complete")]);

    await expect(store.write(key, failAfterOneChunk())).rejects.toThrow();

    expect((await buffer(await store.read(key))).toString()).toBe("complete");
  });

  it("accepts concurrent writes of the same object", async () => {
    const [key, content] = [createKey(), randomBytes(100_000)];

    await Promise.all([1, 2, 3].map(() => store.write(key, [content])));

    expect((await buffer(await store.read(key))).equals(content)).toBe(true);
  });
}

describe("directory media store", async () => {
  const directory = await createTemporaryDirectory();

  defineContract(createDirectoryMediaStore(directory));

  it("deletes old partial files after a restart and keeps recent ones", async () => {
    const partialDirectory = path.join(directory, ".partial");
    await mkdir(partialDirectory, { recursive: true });
    await writeFile(path.join(partialDirectory, "recent"), "");
    await writeFile(path.join(partialDirectory, "old"), "");
    await utimes(path.join(partialDirectory, "old"), 0, 0);

    await createDirectoryMediaStore(directory).write(createKey(), []);

    expect(await readdir(partialDirectory)).toEqual(["recent"]);
  });
});

describe.runIf(isS3Available("the S3 media store tests"))("S3 media store", () => {
  beforeAll(createBucket);

  defineContract(createS3MediaStore(S3_SETTINGS));
});
