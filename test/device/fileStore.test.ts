import ReactNativeBlobUtil from "react-native-blob-util";

import { expoFileStore } from "@/services/device/expo/fileStore";
import { files, resetFileSystem } from "@/test/support/nativeModules/expoFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/nativeModules/expoFileSystem"),
);
jest.mock("react-native-blob-util", () => ({
  __esModule: true,
  default: { fs: { hash: jest.fn() } },
}));

beforeEach(resetFileSystem);

async function storeFile(relativePath: string, content: string) {
  files.set("file:///cache/capture.jpg", content);
  await expoFileStore.moveIn("file:///cache/capture.jpg", relativePath);
}

it("moves a capture out of the cache into directories that do not exist yet", async () => {
  await storeFile("user/org/photo.jpg", "pixels");

  expect([...files]).toEqual([["file:///documents/user/org/photo.jpg", "pixels"]]);
});

it("replaces an existing file", async () => {
  await storeFile("photo.jpg", "old");

  await storeFile("photo.jpg", "new");

  expect(files.get("file:///documents/photo.jpg")).toBe("new");
});

it("keeps the stored file when its replacement has been purged from the cache", async () => {
  await storeFile("photo.jpg", "pixels");

  await expect(expoFileStore.moveIn("file:///cache/purged.jpg", "photo.jpg")).rejects.toThrow();

  expect(files.get("file:///documents/photo.jpg")).toBe("pixels");
});

it("has no URI for a missing file", async () => {
  expect(await expoFileStore.getUri("missing.jpg")).toBeNull();
});

it("lists nested files by relative path", async () => {
  await storeFile("user/org/photo.jpg", "pixels");

  const storedFiles = await expoFileStore.listFiles("user");

  expect(storedFiles).toEqual([{ relativePath: "user/org/photo.jpg", byteSize: 6 }]);
});

it("lists nothing in a missing directory", async () => {
  expect(await expoFileStore.listFiles("missing")).toEqual([]);
});

it.each(["deleteFile", "deleteDirectory"] as const)("%s ignores a missing path", async (method) => {
  await expect(expoFileStore[method]("missing")).resolves.toBeUndefined();
});

it.each(["../secret", "user/../../secret", "/etc/secret", "file:///secret"])(
  "refuses the path %s, which leaves the documents directory",
  async (relativePath) => {
    await expect(expoFileStore.getUri(relativePath)).rejects.toThrow("relativePath must stay");
  },
);

it("hashes natively, by decoded file path", async () => {
  files.set("file:///cache/my%20clip.mov", "frames");
  const hash = jest.mocked(ReactNativeBlobUtil.fs.hash).mockResolvedValue("ab12");

  const digest = await expoFileStore.getDigest("file:///cache/my%20clip.mov");

  expect(hash).toHaveBeenCalledWith("/cache/my clip.mov", "sha256");
  expect(digest).toEqual({ sha256: "ab12", byteSize: 6 });
});
