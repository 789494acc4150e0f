import { createHash } from "node:crypto";

import sharp from "sharp";

import { LIMITS } from "@domain/limits";

import { storeFile, type StoredFile } from "../modules/media/uploadMedia";
import { CommandError } from "./commandError";
import { readInputFile } from "./files";
import type { OperatorSession } from "./operatorSession";

/** Every phone downloads the logo and every report embeds it. */
const MAX_LOGO_SIZE_PX = 512;

/** Writes the image at `path` to the media store as an upright, scaled-down PNG. */
export async function storeLogo(
  session: OperatorSession,
  orgId: string,
  path: string,
): Promise<StoredFile> {
  const source = await readInputFile(session.terminal, path, LIMITS.photoBytes);
  let png: Buffer;
  try {
    png = await sharp(source)
      .rotate()
      .resize(MAX_LOGO_SIZE_PX, MAX_LOGO_SIZE_PX, { fit: "inside", withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch {
    throw new CommandError(`${path} is not a readable image. Use a PNG or JPEG file.`);
  }

  const { mediaStore } = await session.getDependencies();
  const sha256 = createHash("sha256").update(png).digest("hex");
  return storeFile(mediaStore, { orgId, sha256, contentType: "image/png" }, [png]);
}
