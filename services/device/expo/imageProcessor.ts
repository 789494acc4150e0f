import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";

import type { ImageFile, ImageProcessor, ScaleOptions } from "../imageProcessor";
import { deleteIfExists } from "./fileStore";
import { rejectAfterTimeout } from "./timeout";

const VIDEO_LOAD_TIMEOUT_MS = 15_000;

async function scaleImage(
  source: string | VideoThumbnail,
  { maxDimension, quality, format }: ScaleOptions,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  // A 12 megapixel bitmap holds 48 MB, which the garbage collector does not hurry to free.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The first render applies the EXIF orientation, which decides the longer side.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxDimension) {
      const size = image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** Until the player is ready its duration is 0, and iOS returns no thumbnails. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const checkStatus = (): void => {
      if (player.status === "readyToPlay") resolve();
      if (player.status === "error") reject(new Error("The video could not be decoded"));
    };
    player.addListener("statusChange", checkStatus);
    checkStatus();
  });
}

export const expoImageProcessor: ImageProcessor = {
  scaleToFile: scaleImage,

  async scaleToBase64(uri, options) {
    const file = new File((await scaleImage(uri, options)).uri);
    try {
      return await file.base64();
    } finally {
      deleteIfExists(file);
    }
  },

  async createVideoPoster(uri, options) {
    const player = createVideoPlayer(uri);
    let thumbnail: VideoThumbnail | undefined;
    try {
      await rejectAfterTimeout(waitUntilReady(player), "Loading the video", VIDEO_LOAD_TIMEOUT_MS);
      // The first frames are often dark or blurred.
      [thumbnail] = await player.generateThumbnailsAsync([Math.min(1, player.duration / 2)]);
      if (!thumbnail) throw new Error(`The video at uri ${uri} has no frame`);
      const durationMs = player.duration > 0 ? Math.round(player.duration * 1000) : null;
      return { ...(await scaleImage(thumbnail, options)), durationMs };
    } finally {
      thumbnail?.release();
      player.release();
    }
  },
};
