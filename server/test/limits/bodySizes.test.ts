import { request } from "node:http";

import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { LIMITS } from "@domain/limits";

import { createDependencies } from "../../src/dependencies";
import { startServer } from "../../src/server";
import { insertSharedOrder } from "../sharing/sharedOrders";
import { insertTeam } from "../support/builders";
import { createTemporaryDirectory } from "../support/mediaFiles";
import { openUpload } from "../support/streamingUpload";
import { createTestServer } from "../support/testServer";

const CHUNK = Buffer.alloc(1024 * 1024, " ");

const server = await createTestServer({
  environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
});
const instance = await startServer(createDependencies(server.dependencies.config));
afterAll(instance.stop);

const origin = `http://127.0.0.1:${instance.port}`;
const team = await insertTeam(server);
const authHeaders = await server.getAuthHeaders(team.manager);
const mediaPath = `/media?orgId=${team.orgId}&sha256=${"0".repeat(64)}`;
const { detailsPath } = await insertSharedOrder(server, team);

// No request in this file ends, so a response proves that the server did not wait for the body.
describe.each([
  ["a photo", mediaPath, "image/jpeg", LIMITS.photoBytes],
  ["a video", mediaPath, "video/mp4", LIMITS.videoBytes],
  ["a report", mediaPath, "application/pdf", LIMITS.reportBytes],
  ["a PDF to check", detailsPath, "application/pdf", LIMITS.reportBytes],
  ["an import", `/orgs/${team.orgId}/assets/import?dryRun=true`, "text/csv", LIMITS.importBytes],
])("%s over its limit", (_, path, contentType, maxBytes) => {
  function startUpload(headers = {}) {
    const request = openUpload(`${origin}${path}`, contentType, { ...authHeaders, ...headers });
    onTestFinished(() => void request.upload.destroy());
    return request;
  }

  it("is refused by its Content-Length", async () => {
    const { status, upload } = startUpload({ "content-length": maxBytes + CHUNK.length });

    upload.write("first bytes");

    expect(await status).toBe(413);
  });

  it("is refused without Content-Length once the limit has arrived", async () => {
    const { status, writeContent } = startUpload();

    for (let byteCount = 0; byteCount <= maxBytes; byteCount += CHUNK.length) {
      await Promise.race([writeContent(CHUNK), status]);
    }

    expect(await status).toBe(413);
  });
});

describe("a JSON body over its limit", () => {
  function sendUnfinishedBody(content: string, headers = {}) {
    return new Promise((resolve, reject) => {
      const login = request(
        `${origin}/auth/login`,
        { method: "POST", headers: { "content-type": "application/json", ...headers } },
        (response) => resolve(response.resume().statusCode),
      );
      onTestFinished(() => void login.destroy());
      login.on("error", reject).write(content);
    });
  }

  it("is refused by its Content-Length", async () => {
    expect(await sendUnfinishedBody("{", { "content-length": LIMITS.jsonBodyBytes + 1 })).toBe(413);
  });

  it("is refused without Content-Length once the limit has arrived", async () => {
    expect(await sendUnfinishedBody(" ".repeat(LIMITS.jsonBodyBytes + 1))).toBe(413);
  });
});
