import { createHash, randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";
import { afterAll } from "vitest";

import type { TestServer } from "./testServer";

export interface TestFile {
  content: Buffer;
  contentType: string;
}

interface Uploader {
  uid: string;
  orgId: string;
}

/** Call at the top level of a test file, or of a `describe`. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "torquemark-test-"));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export function computeSha256(content: Uint8Array) {
  return createHash("sha256").update(content).digest("hex");
}

/** A decodable image whose bytes differ in every call. */
export async function buildJpeg({ width = 64, height = 48, orientation = 1 } = {}) {
  const image = await sharp({ create: { width, height, channels: 3, background: "teal" } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { content: Buffer.concat([image, randomBytes(8)]), contentType: "image/jpeg" };
}

function buildFile(signature: string, contentType: string, byteSize: number): TestFile {
  const content = randomBytes(byteSize);
  content.write(signature, "latin1");
  return { content, contentType };
}

export function buildUndecodableJpeg(byteSize = 1000) {
  return buildFile("\xff\xd8\xff", "image/jpeg", byteSize);
}

export function buildPdf(byteSize = 1000) {
  return buildFile("%PDF-1.7\n", "application/pdf", byteSize);
}

export function buildVideo(byteSize = 1000, contentType = "video/mp4") {
  return buildFile("\0\0\0\x18ftypisom", contentType, byteSize);
}

export function buildForm({ content, contentType }: TestFile, fieldName = "file") {
  const form = new FormData();
  form.set(fieldName, new Blob([new Uint8Array(content)], { type: contentType }), "upload");
  return form;
}

export async function requestUpload(
  server: TestServer,
  uploader: Uploader,
  file: TestFile,
  sha256 = computeSha256(file.content),
) {
  const response = await server.app.request(`/media?orgId=${uploader.orgId}&sha256=${sha256}`, {
    method: "POST",
    headers: await server.getAuthHeaders(uploader),
    body: buildForm(file),
  });
  return { status: response.status, body: await response.json() };
}

/** Returns the file's `remotePath`. */
export async function uploadFile(server: TestServer, uploader: Uploader, file: TestFile) {
  const { status, body } = await requestUpload(server, uploader, file);
  if (status !== 200) throw new Error(`POST /media answered ${status}: ${body.message}`);
  return body.remotePath as string;
}

export async function readBytes(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}
