import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { evidenceSchema } from "../../src/schemas/evidence";
import { insertMedia } from "../support/builders";
import { buildEvidenceBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const MARKS = [
  {
    tool: "arrow",
    points: [
      [0.1, 0.2],
      [0.5, 0.6],
    ],
  },
];

async function createPhotoScenario() {
  const scenario = await createScenario(server);
  const { technician, woId } = scenario;
  await technician.putStepResult(woId, "visual", { intact: true });
  const { id, requestBody, response } = await technician.addPhoto(woId);
  const editPhoto = (changes: object) =>
    technician.put(`/evidence/${id}`, { ...requestBody, updatedAt: getTime(5), ...changes });
  return { ...scenario, photo: response.body, editPhoto };
}

it("ties a photo to its asset, author and hash", async () => {
  const { team, photo } = await createPhotoScenario();

  expect(evidenceSchema.strict().parse(photo)).toMatchObject({
    assetId: team.asset.id,
    capturedBy: team.technician.uid,
    remotePath: `${team.orgId}/${photo.sha256}.jpg`,
  });
});

it("starts the order", async () => {
  const { technician, woId } = await createScenario(server);

  await technician.addPhoto(woId);

  expect((await technician.getWorkOrder(woId)).status).toBe("in_progress");
});

it("completes the step that waited for it", async () => {
  const { technician, woId } = await createPhotoScenario();

  expect(await technician.getWorkOrder(woId)).toMatchObject({
    progress: 50,
    stepResults: [{ complete: true }],
  });
});

it("makes the step incomplete again when it is deleted", async () => {
  const { technician, woId, editPhoto } = await createPhotoScenario();

  await editPhoto({ deletedAt: getTime(5) });

  expect(await technician.getWorkOrder(woId)).toMatchObject({
    progress: 0,
    stepResults: [{ complete: false }],
  });
});

it("stores marks and coordinates that arrive later", async () => {
  const { technician, woId, editPhoto } = await createPhotoScenario();
  const changes = { marks: MARKS, lat: -23.5505199, lng: 0 };

  await editPhoto(changes);

  expect((await technician.getWorkOrder(woId)).evidence).toMatchObject([changes]);
});

it("keeps newer marks", async () => {
  const { editPhoto } = await createPhotoScenario();
  await editPhoto({ marks: MARKS, updatedAt: getTime(9) });

  const response = await editPhoto({ marks: [], updatedAt: getTime(5) });

  expect(response.body.marks).toEqual(MARKS);
});

it("stays deleted after a later edit", async () => {
  const { editPhoto } = await createPhotoScenario();
  await editPhoto({ deletedAt: getTime(5) });

  const response = await editPhoto({ marks: MARKS, updatedAt: getTime(9) });

  expect(response.body.deletedAt).toBe(getTime(5));
});

it("applies a deletion that arrives after a later edit", async () => {
  const { editPhoto } = await createPhotoScenario();
  await editPhoto({ marks: MARKS, updatedAt: getTime(9) });

  const response = await editPhoto({ deletedAt: getTime(5) });

  expect(response.body.deletedAt).toBe(getTime(5));
});

it("refuses to replace the file", async () => {
  const { orgId, editPhoto } = await createPhotoScenario();

  const response = await editPhoto({ remotePath: (await insertMedia(server, orgId)).path });

  expect(response.status).toBe(422);
});

it("forbids moving it to another order", async () => {
  const { manager, editPhoto } = await createPhotoScenario();

  const response = await editPhoto({ woId: (await manager.createWorkOrder()).id });

  expect(response.status).toBe(403);
});

it("refuses a file that has not been uploaded", async () => {
  const { orgId, technician, woId } = await createScenario(server);

  const { response } = await technician.addPhoto(woId, {
    remotePath: `${orgId}/${"0".repeat(64)}.jpg`,
  });

  expect(response).toMatchObject({ status: 422, body: { code: "media_missing" } });
});

it("refuses a video in a photo slot", async () => {
  const { orgId, technician, woId } = await createScenario(server);
  const video = await insertMedia(server, orgId, { contentType: "video/mp4" });

  const { response } = await technician.addPhoto(woId, {
    mediaType: "video",
    remotePath: video.path,
  });

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

it.each([{ slotId: "unknown" }, { lat: 91 }])("refuses the invalid field %j", async (overrides) => {
  const { technician, woId } = await createScenario(server);

  const { response } = await technician.addPhoto(woId, overrides);

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

it("answers 403 for an unknown order", async () => {
  const { orgId, technician } = await createScenario(server);
  const body = buildEvidenceBody(randomUUID(), (await insertMedia(server, orgId)).path);

  expect((await technician.put(`/evidence/${randomUUID()}`, body)).status).toBe(403);
});
