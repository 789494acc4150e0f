import { once } from "node:events";
import { readdir } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { serve } from "@hono/node-server";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { insertTeam } from "../support/builders";
import { buildVideo, computeSha256, createTemporaryDirectory } from "../support/mediaFiles";
import { openUpload } from "../support/streamingUpload";
import { createTestServer } from "../support/testServer";

const mediaDirectory = await createTemporaryDirectory();
const server = await createTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
const team = await insertTeam(server);
const video = buildVideo(200_000);

const httpServer = serve({ fetch: server.app.fetch, hostname: "127.0.0.1", port: 0 });
await once(httpServer, "listening");
afterAll(() => void httpServer.close());

/** Sends the start of a form and the first half of the video, and leaves the request open. */
async function startUpload({ as = team.technician } = {}) {
  const { port } = httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}/media?orgId=${team.orgId}&sha256=${computeSha256(video.content)}`;
  const request = openUpload(url, video.contentType, await server.getAuthHeaders(as));
  onTestFinished(() => void request.upload.destroy());
  request.upload.write(video.content.subarray(0, 100_000));
  return request;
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
    const { upload, status, endForm } = await startUpload();
    await waitForPartialFileCount(1);

    upload.write(video.content.subarray(100_000));
    endForm();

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
});
