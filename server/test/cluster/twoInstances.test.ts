import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";

import { RATE_LIMIT_RULES } from "../../src/modules/auth/rateLimits";
import { insertPasswordUser } from "../accounts/support/accounts";
import { insertTeam } from "../support/builders";
import { readEventStream } from "../support/eventStream";
import {
  buildForm,
  buildJpeg,
  buildVideo,
  computeSha256,
  createTemporaryDirectory,
  readBytes,
  type TestFile,
} from "../support/mediaFiles";
import { createBucket, isS3Available, S3_ENVIRONMENT } from "../support/s3";
import { openUpload } from "../support/streamingUpload";
import { buildWorkOrderBody } from "../support/syncClient";
import { createTestServer } from "../support/testServer";
import { startInstance, type Instance } from "./instance";
import { startWriteLoad } from "./writeLoad";

/** Half of it is more than the sockets buffer, so the server has started to store that half. */
const VIDEO_BYTE_SIZE = 40 * 1024 * 1024;

// Vitest runs the body of a skipped `describe`, and this one starts processes.
if (isS3Available("the tests of two instances")) {
  describe("two instances on one database and one S3 store", { timeout: 120_000 }, defineTests);
} else {
  it.skip("two instances on one database and one S3 store");
}

async function defineTests() {
  await createBucket();
  const temporaryDirectory = await createTemporaryDirectory();
  const server = await createTestServer({ environment: S3_ENVIRONMENT });
  const [first, second] = await Promise.all([
    startInstance(server.environment),
    startInstance(server.environment),
  ]);
  afterAll(() => Promise.all([first.kill(), second.kill()]));
  const team = await insertTeam(server);
  const { orgId } = team;
  const headers = await server.getAuthHeaders(team.manager);

  function getUploadUrl({ origin }: Instance, file: TestFile) {
    return `${origin}/media?orgId=${orgId}&sha256=${computeSha256(file.content)}`;
  }

  async function uploadFile(instance: Instance, file: TestFile) {
    const request = { method: "POST", headers, body: buildForm(file) };
    return (await (await fetch(getUploadUrl(instance, file), request)).json()).remotePath;
  }

  function downloadFile({ origin }: Instance, remotePath: string) {
    return fetch(`${origin}/media/${remotePath}`, { headers });
  }

  it("count wrong passwords together", async () => {
    const { email, password } = await insertPasswordUser(server);
    for (let index = 0; index < RATE_LIMIT_RULES.wrongPasswordsByEmail.points; index++) {
      await [first, second][index % 2]!.sendJson("POST", "/auth/login", {
        email,
        password: "wrong",
      });
    }

    const response = await first.sendJson("POST", "/auth/login", { email, password });

    expect(response.status).toBe(429);
  });

  it("end a sign-in together", async () => {
    const login = await first.sendJson("POST", "/auth/login", await insertPasswordUser(server));
    const { accessToken, refreshToken } = await login.json();
    const request = { headers: { authorization: `Bearer ${accessToken}` } };
    const fetchStatus = async () => (await fetch(`${second.origin}/me`, request)).status;
    const statusBefore = await fetchStatus();

    await first.sendJson("POST", "/auth/logout", { refreshToken });

    expect([statusBefore, await fetchStatus()]).toEqual([200, 401]);
  });

  it("deliver each other's events", async () => {
    const request = { headers: await server.getAuthHeaders(team.technician) };
    const { readEvent } = readEventStream(
      await fetch(`${second.origin}/orgs/${orgId}/events`, request),
    );
    await readEvent();
    const workOrderId = randomUUID();

    await first.sendJson(
      "PUT",
      `/orgs/${orgId}/work-orders/${workOrderId}`,
      buildWorkOrderBody(team),
      headers,
    );

    expect(await readEvent()).toEqual({ type: "assigned", orgId, workOrderId });
  });

  it("give concurrent orders distinct numbers", async () => {
    const numbers = await Promise.all(
      Array.from({ length: 20 }, async (_, index) => {
        const path = `/orgs/${orgId}/work-orders/${randomUUID()}`;
        const response = await [first, second][index % 2]!.sendJson(
          "PUT",
          path,
          buildWorkOrderBody(team),
          headers,
        );
        return (await response.json()).number;
      }),
    );

    expect(new Set(numbers).size).toBe(20);
  });

  it("serve each other's uploads", async () => {
    const photo = await buildJpeg();

    const response = await downloadFile(second, await uploadFile(first, photo));

    expect(await readBytes(response)).toEqual(photo.content);
  });

  it("keep every acknowledged write when one is killed, and apply a repeated one once", async () => {
    const instance = await startInstance(server.environment);
    onTestFinished(instance.kill);
    const load = await startWriteLoad(server, [instance, second]);
    await load.waitForWrites(50);

    await instance.kill();
    await load.waitForWrites(50);

    const { acknowledgedIds, deliveredIds, auditedIds } = await load.stop();
    expect(deliveredIds).toEqual(acknowledgedIds);
    expect(auditedIds).toEqual(acknowledgedIds);
  });

  describe("when one is killed during an upload", async () => {
    const photo = await buildJpeg();
    const video = buildVideo(VIDEO_BYTE_SIZE);
    let photoPath: string;

    beforeAll(async () => {
      const instance = await startInstance({ ...server.environment, TMPDIR: temporaryDirectory });
      photoPath = await uploadFile(instance, photo);
      const { writeContent } = openUpload(
        getUploadUrl(instance, video),
        video.contentType,
        headers,
      );
      await writeContent(video.content.subarray(0, VIDEO_BYTE_SIZE / 2));
      await instance.kill();
    });

    it("keep the upload that it had acknowledged", async () => {
      expect(await readBytes(await downloadFile(second, photoPath))).toEqual(photo.content);
    });

    it("store no part of the interrupted file", async () => {
      const key = `${orgId}/${computeSha256(video.content)}.mp4`;

      expect(await server.dependencies.mediaStore.getSize(key)).toBeNull();
    });

    it("leave no temporary file", async () => {
      expect(await readdir(temporaryDirectory)).not.toContainEqual(
        expect.stringContaining("upload"),
      );
    });

    it("accept the file when it is sent again", async () => {
      const response = await downloadFile(first, await uploadFile(second, video));

      expect((await readBytes(response)).equals(video.content)).toBe(true);
    });
  });
}
