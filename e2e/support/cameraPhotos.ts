import type { PreviewApp } from "./previewApp";

/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise to display. */
const EXIF_ORIENTATION_6 = [
  ...Buffer.from("ffe100224578696600004d4d002a00000008000101120003000000010006000000000000", "hex"),
];

/** The next photo has landscape pixels, red on the left and blue on the right, and orientation 6. */
export async function queueRotatedPhoto(app: PreviewApp) {
  const cameraPhotoUri = await app.page.evaluate(async (exifSegment) => {
    const canvas = new OffscreenCanvas(1600, 1200);
    const context = canvas.getContext("2d")!;
    context.fillStyle = "blue";
    context.fillRect(0, 0, 1600, 1200);
    context.fillStyle = "red";
    context.fillRect(0, 0, 800, 1200);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
    const parts = [jpeg.slice(0, 2), new Uint8Array(exifSegment), jpeg.slice(2)];
    return URL.createObjectURL(new Blob(parts, { type: jpeg.type }));
  }, EXIF_ORIENTATION_6);
  await app.updateSettings({ cameraPhotoUri });
}

/** The next photo has 12 megapixels of random detail, which compresses worse than a real scene. */
export async function queueDetailedPhoto(app: PreviewApp) {
  const cameraPhotoUri = await app.page.evaluate(async () => {
    const noise = new ImageData(336, 252);
    for (let index = 0; index < noise.data.length; index += 1) {
      noise.data[index] = index % 4 === 3 ? 255 : Math.random() * 255;
    }
    const canvas = new OffscreenCanvas(4032, 3024);
    const context = canvas.getContext("2d", { willReadFrequently: true })!;
    context.imageSmoothingEnabled = false;
    context.drawImage(await createImageBitmap(noise), 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 }));
  });
  await app.updateSettings({ cameraPhotoUri });
}
