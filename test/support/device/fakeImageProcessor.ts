import type { ImageProcessor, ScaleOptions } from "@/services/device/imageProcessor";

import type { FakeDisk } from "./fakeDisk";
import {
  createJpegBytes,
  isImage,
  isVideo,
  type MediaMetadata,
  readMediaMetadata,
} from "./mediaBytes";

function scaleMetadata(source: MediaMetadata, { maxDimension, quality }: ScaleOptions) {
  if (quality < 0 || quality > 1) {
    throw new Error(`quality must be between 0 and 1, received ${quality}`);
  }
  const scale = Math.min(1, maxDimension / Math.max(source.width, source.height));
  return {
    id: source.id,
    width: Math.round(source.width * scale),
    height: Math.round(source.height * scale),
  };
}

export function createFakeImageProcessor(disk: FakeDisk): ImageProcessor {
  const readMetadata = (uri: string, hasExpectedType: (bytes: Buffer) => boolean) => {
    const bytes = disk.readFile(uri);
    if (!hasExpectedType(bytes)) throw new Error(`Could not decode the file at uri ${uri}`);
    return readMediaMetadata(bytes);
  };
  const writeImage = (metadata: MediaMetadata) => ({
    uri: disk.writeTemporaryFile("jpg", createJpegBytes(metadata)),
    width: metadata.width,
    height: metadata.height,
  });

  return {
    scaleToFile: async (uri, options) =>
      writeImage(scaleMetadata(readMetadata(uri, isImage), options)),
    scaleToBase64: async (uri, options) =>
      createJpegBytes(scaleMetadata(readMetadata(uri, isImage), options)).toString("base64"),
    createVideoPoster: async (uri, options) => {
      const video = readMetadata(uri, isVideo);
      return { ...writeImage(scaleMetadata(video, options)), durationMs: video.durationMs ?? null };
    },
  };
}
