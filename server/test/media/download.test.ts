import { rm } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { insertTeam } from "../support/builders";
import {
  buildJpeg,
  buildUndecodableJpeg,
  buildVideo,
  createTemporaryDirectory,
  readBytes,
  uploadFile,
} from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";

const mediaDirectory = await createTemporaryDirectory();
const server = await createTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
const { manager } = await insertTeam(server);
const video = buildVideo(1000);
const videoPath = await uploadFile(server, manager, video);

async function downloadFile(remotePath: string, headers = {}, method = "GET") {
  return server.app.request(`/media/${remotePath}`, {
    method,
    headers: { ...(await server.getAuthHeaders(manager)), ...headers },
  });
}

describe("GET /media/{org}/{fileName}", () => {
  it("returns the uploaded bytes", async () => {
    expect(await readBytes(await downloadFile(videoPath))).toEqual(video.content);
  });

  it("serves a checked type that is cached privately", async () => {
    const response = await downloadFile(videoPath, {}, "HEAD");

    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "video/mp4",
      "content-length": "1000",
      "accept-ranges": "bytes",
      "x-content-type-options": "nosniff",
      "cache-control": "private, max-age=31536000, immutable",
    });
  });

  it.each([
    ["bytes=0-1", 0, 1],
    ["bytes=900-", 900, 999],
    ["bytes=-10", 990, 999],
    ["bytes=990-5000", 990, 999],
    ["bytes=-5000", 0, 999],
  ])("serves the range %s", async (range, start, end) => {
    const response = await downloadFile(videoPath, { range });

    expect(response.status).toBe(206);
    expect(response.headers.get("content-range")).toBe(`bytes ${start}-${end}/1000`);
    expect(await readBytes(response)).toEqual(video.content.subarray(start, end + 1));
  });

  it("answers 416 for a range past the end", async () => {
    const response = await downloadFile(videoPath, { range: "bytes=1000-" });

    expect([response.status, response.headers.get("content-range")]).toEqual([416, "bytes */1000"]);
  });

  it.each(["bytes=a-b", "lines=0-1", "bytes=0-1,10-11"])("ignores the range %s", async (range) => {
    const response = await downloadFile(videoPath, { range });

    expect([response.status, (await readBytes(response)).length]).toEqual([200, 1000]);
  });

  it("answers 404 when the store has lost the file", async () => {
    const remotePath = await uploadFile(server, manager, buildVideo());
    await rm(path.join(mediaDirectory, remotePath));

    expect((await downloadFile(remotePath)).status).toBe(404);
  });

  it("refuses an unknown size", async () => {
    expect((await downloadFile(`${videoPath}?size=huge`)).status).toBe(422);
  });
});

describe("thumbnails", () => {
  async function getThumbnailMetadata(remotePath: string) {
    return sharp(await readBytes(await downloadFile(`${remotePath}?size=thumbnail`))).metadata();
  }

  it("scales a photo to 320 pixels", async () => {
    const photo = await buildJpeg({ width: 1600, height: 1200 });

    const metadata = await getThumbnailMetadata(await uploadFile(server, manager, photo));

    expect(metadata).toMatchObject({ format: "jpeg", width: 320, height: 240 });
  });

  it("field case: a portrait JPEG with EXIF orientation 6 is upright", async () => {
    const photo = await buildJpeg({ width: 1600, height: 1200, orientation: 6 });

    const { width, height, orientation } = await getThumbnailMetadata(
      await uploadFile(server, manager, photo),
    );

    expect({ width, height, orientation }).toEqual({ width: 240, height: 320 });
  });

  it("serves a second request without reading the original", async () => {
    const remotePath = await uploadFile(server, manager, await buildJpeg());
    await getThumbnailMetadata(remotePath);
    await rm(path.join(mediaDirectory, remotePath));

    expect(await getThumbnailMetadata(remotePath)).toMatchObject({ format: "jpeg" });
  });

  it("answers 422 for an image that cannot be decoded", async () => {
    const remotePath = await uploadFile(server, manager, buildUndecodableJpeg());

    const response = await downloadFile(`${remotePath}?size=thumbnail`);

    expect([response.status, (await response.json()).code]).toEqual([422, "undecodable_image"]);
  });

  it("answers 422 for a video", async () => {
    expect((await downloadFile(`${videoPath}?size=thumbnail`)).status).toBe(422);
  });
});
