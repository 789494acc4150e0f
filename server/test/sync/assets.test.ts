import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { generateQrValue } from "@domain/asset";

import { assetSchema } from "../../src/schemas/asset";
import { insertMedia } from "../support/builders";
import { buildAssetBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

async function createAssetScenario() {
  const scenario = await createScenario(server);
  const putAsset = (id: string, overrides = {}) =>
    scenario.manager.put(`/assets/${id}`, buildAssetBody(overrides));
  return { ...scenario, id: randomUUID(), putAsset };
}

it("registers an asset under the client's ID", async () => {
  const { id, orgId, putAsset } = await createAssetScenario();

  const response = await putAsset(id, { serial: "000123" });

  expect(assetSchema.strict().parse(response.body)).toMatchObject({ id, orgId, serial: "000123" });
});

it("generates a QR value for a new asset without one", async () => {
  const { id, putAsset } = await createAssetScenario();

  const response = await putAsset(id);

  expect(response.body.qrValue).toBe(generateQrValue(id));
});

it("keeps the QR value when an edit omits it", async () => {
  const { team, putAsset } = await createAssetScenario();

  const response = await putAsset(team.asset.id);

  expect(response.body.qrValue).toBe(team.asset.qrValue);
});

it("answers an older edit with the stored asset", async () => {
  const { id, putAsset } = await createAssetScenario();
  await putAsset(id, { brand: "Later", updatedAt: getTime(2) });

  const response = await putAsset(id, { brand: "Earlier", updatedAt: getTime(1) });

  expect(response).toMatchObject({ status: 200, body: { brand: "Later" } });
});

it("field case: names the existing asset when two phones register `ab-1 ` and `AB-1`", async () => {
  const { id, putAsset } = await createAssetScenario();
  await putAsset(id, { serial: "ab-1 " });

  const response = await putAsset(randomUUID(), { serial: "AB-1" });

  expect(response).toMatchObject({
    status: 409,
    body: { code: "duplicate_serial", existingAssetId: id },
  });
});

it("accepts one of several concurrent registrations of a serial", async () => {
  const { putAsset } = await createAssetScenario();

  const responses = await Promise.all([1, 2, 3].map(() => putAsset(randomUUID(), { serial: "S" })));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it("names the existing asset for a duplicate QR value", async () => {
  const { id, team, putAsset } = await createAssetScenario();

  const response = await putAsset(id, { qrValue: team.asset.qrValue });

  expect(response.body).toMatchObject({
    code: "duplicate_qr_value",
    existingAssetId: team.asset.id,
  });
});

it("accepts a serial that another organization uses", async () => {
  const { id, putAsset } = await createAssetScenario();
  const other = await createScenario(server);

  const response = await putAsset(id, { serial: other.team.asset.serial });

  expect(response.status).toBe(200);
});

it("lets one batch exchange the serials of two assets", async () => {
  const { id, team, manager, putAsset } = await createAssetScenario();
  await putAsset(id, { serial: "B" });
  const serials = [
    [id, "temporary"],
    [team.asset.id, "B"],
    [id, team.asset.serial],
  ];

  const response = await manager.postBatch(
    serials.map(([id, serial]) => ({ entity: "asset", id, body: buildAssetBody({ serial }) })),
  );

  expect(response.body.results.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it("refuses a photo that has not been uploaded", async () => {
  const { id, orgId, putAsset } = await createAssetScenario();

  const response = await putAsset(id, { photoPath: `${orgId}/${"0".repeat(64)}.jpg` });

  expect(response).toMatchObject({ status: 422, body: { code: "media_missing" } });
});

it("refuses a PDF as the photo", async () => {
  const { id, orgId, putAsset } = await createAssetScenario();
  const report = await insertMedia(server, orgId, { contentType: "application/pdf" });

  const response = await putAsset(id, { photoPath: report.path });

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

it.each([
  { serial: "  " },
  { kind: "vehicle" },
  { brand: "a\0b" },
  { updatedAt: "0000-01-01T00:00:00Z" },
])("refuses the invalid field %j", async (overrides) => {
  const { id, putAsset } = await createAssetScenario();

  const response = await putAsset(id, overrides);

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

it("forbids a technician to write an asset", async () => {
  const { id, technician } = await createAssetScenario();

  const response = await technician.put(`/assets/${id}`, buildAssetBody());

  expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
});
