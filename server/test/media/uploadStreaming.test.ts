import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { serve } from "@hono/node-server";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { LIMITS } from "@domain/limits";

import { insertTeam } from "../support/builders";
import { buildVideo, computeSha256, createTemporaryDirectory } from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";

const FORM_END = "\r\n--boundary--\r\n";

const mediaDirectory = await createTemporaryDirectory();
const server = await createTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
const team = await insertTeam(server);
const video = buildVideo(200_000);

const httpServer = serve({ fetch: server.app.fetch, hostname: "127.0.0.1", port: 0 });
await once(httpServer, "listening");
afterAll(() => void httpServer.close());

/** Sends the start of a form and the first half of the video, and leaves the request open. */
async function startUpload({ as = team.technician, contentType = "video/mp4", headers = {} } = {}) {
  const upload = request({
    host: "127.0.0.1",
    port: (httpServer.address() as AddressInfo).port,
    method: "POST",
    path: `/media?orgId=${team.orgId}&sha256=${computeSha256(video.content)}`,
    headers: {
      ...(await server.getAuthHeaders(as)),
      "content-type": "multipart/form-data; boundary=boundary",
      ...headers,
    },
  });
  upload.on("error", () => {});
  onTestFinished(() => void upload.destroy());
  const status = new Promise((resolve) =>
    upload.on("response", (response: IncomingMessage) => resolve(response.resume().statusCode)),
  );
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="clip"\r\n' +
      `Content-Type: ${contentType}\r\n\r\n`,
  );
  upload.write(video.content.subarray(0, 100_000));
  return { upload, status };
}

function waitForPartialFileCount(expectedCount: number) {
  return expect
    .poll(() => readdir(path.join(mediaDirectory, ".partial")), { timeout: 10_000 })
    .toHaveLength(expectedCount);
}

describe("POST /media over a socket", () => {
  it("field case: a dropped connection deletes the partial file", async () => {
    const { upload } = await startUpload();
    await waitForPartialFileCount(1);

    upload.destroy();

    await waitForPartialFileCount(0);
  });

  it("stores a file that arrives in parts", async () => {
    const { upload, status } = await startUpload();
    await waitForPartialFileCount(1);

    upload.write(video.content.subarray(100_000));
    upload.end(FORM_END);

    expect(await status).toBe(200);
  });

  it("holds no database connection during the transfer", async () => {
    await startUpload();
    await waitForPartialFileCount(1);

    const { totalCount, idleCount } = server.dependencies.pool;

    expect(idleCount).toBe(totalCount);
  });

  it("refuses an outsider before the body ends", async () => {
    const { status } = await startUpload({ as: (await insertTeam(server)).admin });

    expect(await status).toBe(403);
  });

  it.each([
    ["video/mp4", LIMITS.videoBytes],
    ["image/jpeg", LIMITS.photoBytes],
    ["application/pdf", LIMITS.reportBytes],
  ])("refuses an oversized %s by its Content-Length", async (contentType, maxBytes) => {
    const headers = { "content-length": maxBytes + 100_000 };

    const { status } = await startUpload({ contentType, headers });

    expect(await status).toBe(413);
  });
});
