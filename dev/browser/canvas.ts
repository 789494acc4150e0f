import type { ImageFile } from "@/services/device/imageProcessor";

export function drawToCanvas(source: ImageBitmap, maxDimension: number): CanvasRenderingContext2D {
  const scale = Math.min(1, maxDimension / Math.max(source.width, source.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(source.width * scale);
  canvas.height = Math.round(source.height * scale);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser has no 2D canvas context");
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return context;
}

export async function saveJpeg(canvas: HTMLCanvasElement, quality: number): Promise<ImageFile> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", quality),
  );
  const { width, height } = canvas;
  if (!blob) throw new Error(`Could not encode a canvas of ${width} by ${height} pixels`);
  return { uri: URL.createObjectURL(blob), width, height };
}
