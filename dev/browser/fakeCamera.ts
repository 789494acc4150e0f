import type { Camera, Capture } from "@/services/device/camera";

import { useDevSettings } from "../simulation/devSettings";
import { readBlob } from "./blobs";
import { drawToCanvas, saveJpeg } from "./canvas";
import { SAMPLE_MEDIA_URIS } from "./sampleMedia";

const PHOTO_URIS = [SAMPLE_MEDIA_URIS.lockout, SAMPLE_MEDIA_URIS.gauge, SAMPLE_MEDIA_URIS.motor];
const PHOTO_COUNT_KEY = "torquemark-dev-photo-count";
const CLIP_DURATION_MS = 4000;

/** Returns the sample photos in turn, also across a reload. */
async function captureSamplePhoto(): Promise<Capture> {
  const photoCount = Number(localStorage.getItem(PHOTO_COUNT_KEY));
  localStorage.setItem(PHOTO_COUNT_KEY, String(photoCount + 1));
  const sampleUri = PHOTO_URIS[photoCount % PHOTO_URIS.length] ?? SAMPLE_MEDIA_URIS.motor;
  const context = drawToCanvas(await createImageBitmap(await readBlob(sampleUri)), Infinity);
  // Media is stored by hash, so each capture needs pixels of its own.
  context.font = "20px monospace";
  context.fillStyle = "rgba(255, 255, 255, 0.6)";
  context.fillText(`IMG ${crypto.randomUUID().slice(0, 8)}`, 20, context.canvas.height - 20);
  return { mediaType: "photo", ...(await saveJpeg(context.canvas, 0.9)) };
}

async function capturePhoto(): Promise<Capture> {
  const uri = useDevSettings.getState().cameraPhotoUri;
  if (uri === null) return captureSamplePhoto();
  const { width, height } = await createImageBitmap(await readBlob(uri));
  return { mediaType: "photo", uri, width, height };
}

async function captureVideo(): Promise<Capture> {
  // Players skip an MP4 `free` box. This one, of 44 bytes, gives each capture its own hash.
  const freeBox = [new Uint8Array([0, 0, 0, 44]), "free", crypto.randomUUID()];
  const contentType = "video/mp4";
  const blob = new Blob([await readBlob(SAMPLE_MEDIA_URIS.clip), ...freeBox], {
    type: contentType,
  });
  const uri = URL.createObjectURL(blob);
  return { mediaType: "video", uri, contentType, durationMs: CLIP_DURATION_MS };
}

export const fakeCamera: Camera = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  openSettings: async () => {},
  capture: (mediaType) => (mediaType === "photo" ? capturePhoto() : captureVideo()),
  takePendingCapture: async () => null,
};
