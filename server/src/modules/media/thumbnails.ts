import { buffer } from "node:stream/consumers";

import sharp from "sharp";

import { MEDIA_FORMATS, type MediaIdentity } from "@domain/media";

import { ApiError, createInvalidRequestError } from "../../errors";
import type { MediaStore } from "./mediaStore";
import { getStoredObject, type StoredObject } from "./mediaResponse";

const THUMBNAIL_SIZE_PIXELS = 320;
const THUMBNAIL_QUALITY = 78;
/** Above any phone photo that fits the upload limit, and low enough to bound decoding time. */
const MAX_INPUT_PIXEL_COUNT = 120_000_000;

async function renderThumbnail(image: Buffer): Promise<Buffer> {
  try {
    // Some phone cameras write JPEGs that decode correctly but raise a warning.
    return await sharp(image, { failOn: "error", limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .autoOrient()
      .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .jpeg({ quality: THUMBNAIL_QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError(422, "undecodable_image", "This image can't be displayed.");
  }
}

/** Renders the thumbnail into the store on first use. */
export async function ensureThumbnail(
  mediaStore: MediaStore,
  identity: MediaIdentity,
): Promise<StoredObject> {
  if (MEDIA_FORMATS[identity.contentType].kind !== "photo") {
    throw createInvalidRequestError("Only an image has a thumbnail.");
  }

  const key = `thumbnails/${identity.orgId}/${identity.sha256}.jpg`;
  const cachedSize = await mediaStore.getSize(key);
  if (cachedSize !== null) return { key, contentType: "image/jpeg", byteSize: cachedSize };

  const original = await getStoredObject(mediaStore, identity);
  const thumbnail = await renderThumbnail(await buffer(await mediaStore.read(original.key)));
  return { key, contentType: "image/jpeg", byteSize: await mediaStore.write(key, [thumbnail]) };
}
