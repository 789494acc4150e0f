export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ScaleOptions {
  /** The limit of the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
  /** Defaults to JPEG, in which transparent pixels turn black. */
  format?: "jpeg" | "png";
}

/** Every result is upright: EXIF orientation is applied to the pixels. */
export interface ImageProcessor {
  /** Writes a temporary file and leaves the source unchanged. */
  scaleToFile(uri: string, options: ScaleOptions): Promise<ImageFile>;
  scaleToBase64(uri: string, options: ScaleOptions): Promise<string>;
  /** Writes a still of the video to a temporary file, and reads the video's duration. */
  createVideoPoster(
    uri: string,
    options: ScaleOptions,
  ): Promise<ImageFile & { durationMs: number | null }>;
}
