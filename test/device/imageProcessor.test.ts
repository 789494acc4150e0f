import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";

import { expoImageProcessor } from "@/services/device/expo/imageProcessor";
import { files, resetFileSystem } from "@/test/support/nativeModules/expoFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/nativeModules/expoFileSystem"),
);
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

const OPTIONS = { maxDimension: 1920, quality: 0.7 };
const unreleasedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  const sharedObject = { ...members, release: () => void unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** The size is that of the upright image: the native module applies the orientation as it loads. */
function mockSourceImage(uprightSize: { width: number; height: number }) {
  let size = uprightSize;
  const saveAsync = async () => {
    files.set("file:///cache/scaled.jpg", "jpeg");
    return { uri: "file:///cache/scaled.jpg", ...size };
  };
  const context = createSharedObject({
    resize({ width, height }: { width?: number; height?: number }) {
      const scale = width ? width / size.width : (height ?? 0) / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return this;
    },
    renderAsync: async () => createSharedObject({ ...size, saveAsync }),
  });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
}

/** As on iOS, the player has no duration and no frames until it has loaded. */
function mockVideo(loadedStatus: string, durationSeconds: number) {
  const player = createSharedObject({
    status: "loading",
    duration: 0,
    addListener(_eventName: string, listener: () => void) {
      setTimeout(() => {
        Object.assign(this, { status: loadedStatus, duration: durationSeconds });
        listener();
      });
    },
    async generateThumbnailsAsync() {
      return this.status === "readyToPlay" ? [createSharedObject({})] : [];
    },
  });
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
}

beforeEach(() => {
  resetFileSystem();
  unreleasedObjects.clear();
});

it.each([
  ["a landscape photo by its width", { width: 4032, height: 3024 }, { width: 1920, height: 1440 }],
  ["a portrait photo by its height", { width: 3024, height: 4032 }, { width: 1440, height: 1920 }],
  ["a small photo not at all", { width: 800, height: 600 }, { width: 800, height: 600 }],
])("scales %s", async (_title, uprightSize, expectedSize) => {
  mockSourceImage(uprightSize);

  const image = await expoImageProcessor.scaleToFile("file:///cache/a.jpg", OPTIONS);

  expect(image).toMatchObject(expectedSize);
});

it("releases every native bitmap", async () => {
  mockSourceImage({ width: 4032, height: 3024 });

  await expoImageProcessor.scaleToFile("file:///cache/a.jpg", OPTIONS);

  expect(unreleasedObjects.size).toBe(0);
});

it("leaves no temporary file behind a base64 result", async () => {
  mockSourceImage({ width: 4032, height: 3024 });

  const base64 = await expoImageProcessor.scaleToBase64("file:///cache/a.jpg", OPTIONS);

  expect(base64).toBe(btoa("jpeg"));
  expect(files.size).toBe(0);
});

it("reads a video's still and duration once the player has loaded", async () => {
  mockSourceImage({ width: 960, height: 540 });
  mockVideo("readyToPlay", 12.345);

  const poster = await expoImageProcessor.createVideoPoster("file:///cache/a.mov", OPTIONS);

  expect(poster).toMatchObject({ width: 960, durationMs: 12_345 });
});

it("releases the player of a video that cannot be decoded", async () => {
  mockVideo("error", 0);

  const poster = expoImageProcessor.createVideoPoster("file:///cache/a.mov", OPTIONS);

  await expect(poster).rejects.toThrow("could not be decoded");
  expect(unreleasedObjects.size).toBe(0);
});
