import { createHash } from "node:crypto";

import type { MediaContentType } from "@domain/media";

import type { MediaStore } from "../../src/modules/media/mediaStore";
import { storeFile, type StoredFile } from "../../src/modules/media/uploadMedia";
import { renderJpeg } from "./pictures/svg";

export interface SeedFile extends StoredFile {
  content: Buffer;
}

/** Writes one organization's files to the media store, each distinct file once. */
export interface SeedFiles {
  addFile(content: Buffer, contentType: MediaContentType): Promise<SeedFile>;
  /** Renders SVG elements as a JPEG. */
  addPicture(drawing: string): Promise<SeedFile>;
  listFiles(): Promise<StoredFile[]>;
}

export function createSeedFiles(mediaStore: MediaStore, orgId: string): SeedFiles {
  const storedFilesBySha256 = new Map<string, Promise<StoredFile>>();
  const picturesByDrawing = new Map<string, Promise<SeedFile>>();

  async function addFile(content: Buffer, contentType: MediaContentType): Promise<SeedFile> {
    const sha256 = createHash("sha256").update(content).digest("hex");
    const storedFile =
      storedFilesBySha256.get(sha256) ??
      storeFile(mediaStore, { orgId, sha256, contentType }, [content]);
    storedFilesBySha256.set(sha256, storedFile);
    return { ...(await storedFile), content };
  }

  function addPicture(drawing: string): Promise<SeedFile> {
    const picture =
      picturesByDrawing.get(drawing) ??
      renderJpeg(drawing).then((jpeg) => addFile(jpeg, "image/jpeg"));
    picturesByDrawing.set(drawing, picture);
    return picture;
  }

  return { addFile, addPicture, listFiles: () => Promise.all(storedFilesBySha256.values()) };
}
