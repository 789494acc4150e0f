import type { ImageProcessor } from "@/services/device/imageProcessor";

import { readBlob } from "./blobs";
import { drawToCanvas, saveJpeg } from "./canvas";

/** `createImageBitmap` applies the EXIF orientation. */
async function scaleImage(uri: string, maxDimension: number): Promise<HTMLCanvasElement> {
  return drawToCanvas(await createImageBitmap(await readBlob(uri)), maxDimension).canvas;
}

function loadVideoFrame(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement("video");
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => (video.currentTime = 1);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Could not decode the video at uri ${uri}`));
    video.preload = "auto";
    video.src = uri;
  });
}

export const fakeImageProcessor: ImageProcessor = {
  scaleToFile: async (uri, { maxDimension, quality }) =>
    saveJpeg(await scaleImage(uri, maxDimension), quality),

  async scaleToBase64(uri, { maxDimension, quality, format = "jpeg" }) {
    const dataUri = (await scaleImage(uri, maxDimension)).toDataURL(`image/${format}`, quality);
    return dataUri.slice(dataUri.indexOf(",") + 1);
  },

  async createVideoPoster(uri, { maxDimension, quality }) {
    const video = await loadVideoFrame(uri);
    const { canvas } = drawToCanvas(await createImageBitmap(video), maxDimension);
    return { ...(await saveJpeg(canvas, quality)), durationMs: Math.round(video.duration * 1000) };
  },
};
