import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { batchResponseSchema } from "../../src/schemas/batch";
import { insertMedia } from "../support/builders";
import {
  buildAssetBody,
  buildEvidenceBody,
  buildWorkOrderBody,
  createScenario,
  getTime,
} from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

function buildReadingWrite(woId: string, voltage: unknown, idempotencyKey?: string) {
  const body = { values: { voltage }, updatedAt: getTime(1) };
  return { entity: "stepResult", woId, stepId: "measure", idempotencyKey, body };
}

function getStatuses(response) {
  return batchResponseSchema.parse(response.body).results.map(({ status }) => status);
}

describe("a batch", () => {
  it("lets a write depend on earlier ones", async () => {
    const { team, manager } = await createScenario(server);
    const [assetId, woId] = [randomUUID(), randomUUID()];
    const photo = await insertMedia(server, team.orgId);

    await manager.postBatch([
      { entity: "asset", id: assetId, body: buildAssetBody() },
      { entity: "workOrder", id: woId, body: buildWorkOrderBody(team, { assetId }) },
      buildReadingWrite(woId, 24),
      { entity: "evidence", id: randomUUID(), body: buildEvidenceBody(woId, photo.path) },
    ]);

    expect(await manager.getWorkOrder(woId)).toMatchObject({
      progress: 50,
      evidence: [{ assetId }],
    });
  });

  it("field case: applies the other writes when some are refused", async () => {
    const { manager, technician, woId } = await createScenario(server);
    const otherId = (await manager.createWorkOrder()).id;

    const response = await technician.postBatch([
      "not a write",
      buildReadingWrite(woId, 80),
      buildReadingWrite(otherId, 24),
      buildReadingWrite(woId, null),
      buildReadingWrite(randomUUID(), 24),
    ]);

    expect(getStatuses(response)).toEqual([422, 422, 200, 422, 403]);
    expect((await technician.getWorkOrder(otherId)).progress).toBe(50);
  });

  it("refuses a write that follows the close in the same batch", async () => {
    const { technician, woId } = await createScenario(server);
    const close = { entity: "workOrder", id: woId, body: await technician.prepareClose(woId) };

    const response = await technician.postBatch([close, buildReadingWrite(woId, 29)]);

    expect(getStatuses(response)).toEqual([200, 409]);
  });

  it("applies the same role checks as the single routes", async () => {
    const { technician } = await createScenario(server);

    const response = await technician.postBatch([
      { entity: "asset", id: randomUUID(), body: buildAssetBody() },
    ]);

    expect(getStatuses(response)).toEqual([403]);
  });

  it.each([
    [0, 200],
    [500, 200],
    [501, 422],
  ])("of %i writes answers %i", async (writeCount, expectedStatus) => {
    const { technician, woId } = await createScenario(server);

    const response = await technician.postBatch(
      Array(writeCount).fill(buildReadingWrite(woId, 24)),
    );

    expect(response.status).toBe(expectedStatus);
  });
});

describe("an idempotency key", () => {
  it("field case: returns the first result when the response was lost", async () => {
    const { manager, technician, woId } = await createScenario(server);
    const writes = [buildReadingWrite(woId, 21, "key")];
    const first = await technician.postBatch(writes);
    await manager.putStepResult(woId, "measure", { voltage: 25 });

    const replay = await technician.postBatch(writes);

    expect(replay.body.results).toEqual(first.body.results);
    expect((await manager.getWorkOrder(woId)).stepResults[0].values).toEqual({ voltage: 25 });
  });

  it("returns the first result after the order has closed", async () => {
    const { technician, woId } = await createScenario(server);
    const writes = [buildReadingWrite(woId, 21, "key")];
    await technician.postBatch(writes);
    await technician.closeWorkOrder(woId);

    expect(getStatuses(await technician.postBatch(writes))).toEqual([200]);
  });

  it("applies concurrent replays once", async () => {
    const { manager, woId } = await createScenario(server);
    const descriptions = ["a", "b", "c", "d", "e"];

    await Promise.all(
      descriptions.map((description) => manager.putWorkOrder(woId, { description }, "key")),
    );

    const events = await manager.getActivity(woId);
    expect(events.filter(({ oldValues }) => oldValues !== null)).toHaveLength(1);
  });

  it("is shared by the header and the batch field", async () => {
    const { technician, woId } = await createScenario(server);
    await technician.postBatch([buildReadingWrite(woId, 21, "key")]);

    const response = await technician.put(
      `/step-results/${woId}/measure`,
      buildReadingWrite(woId, 25).body,
      "key",
    );

    expect(response.body.values).toEqual({ voltage: 21 });
  });

  it("belongs to one user", async () => {
    const { manager, technician, woId } = await createScenario(server);
    await technician.postBatch([buildReadingWrite(woId, 21, "key")]);

    const response = await manager.postBatch([buildReadingWrite(woId, 25, "key")]);

    expect(response.body.results[0].stepResult.values).toEqual({ voltage: 25 });
  });

  it("does not remember a refusal that can succeed later", async () => {
    const { team, manager } = await createScenario(server);
    const [assetId, woId] = [randomUUID(), randomUUID()];
    const body = buildWorkOrderBody(team, { assetId });
    await manager.putWorkOrder(woId, body, "key");
    await manager.put(`/assets/${assetId}`, buildAssetBody());

    expect((await manager.putWorkOrder(woId, body, "key")).status).toBe(200);
  });

  it("audits a replayed write to a closed order once", async () => {
    const { technician, woId } = await createScenario(server);
    await technician.closeWorkOrder(woId);

    await technician.postBatch([buildReadingWrite(woId, 29, "key")]);
    await technician.postBatch([buildReadingWrite(woId, 29, "key")]);

    const events = await technician.getActivity(woId);
    expect(events.filter(({ outcome }) => outcome === "refused")).toHaveLength(1);
  });

  it("is refused for a second record", async () => {
    const { manager, woId } = await createScenario(server);
    await manager.postBatch([buildReadingWrite(woId, 21, "key")]);

    const response = await manager.putWorkOrder(woId, { priority: "low" }, "key");

    expect(response).toMatchObject({ status: 422, body: { code: "idempotency_key_reused" } });
  });
});
