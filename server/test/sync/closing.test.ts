import { describe, expect, it } from "vitest";

import { createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const SIGNATURE = {
  role: "customer",
  name: "Site Contact",
  strokes: [
    [
      [0, 0],
      [1, 1],
    ],
  ],
  signedAt: getTime(20),
};

async function createClosableScenario() {
  const scenario = await createScenario(server);
  const closeBody = await scenario.technician.prepareClose(scenario.woId);
  const close = (overrides = {}) =>
    scenario.technician.putWorkOrder(scenario.woId, { ...closeBody, ...overrides });
  return { ...scenario, closeBody, close };
}

describe("closing", () => {
  it("completes the order with its report", async () => {
    const { team, closeBody, close } = await createClosableScenario();

    const response = await close({ closedAt: getTime(25) });

    expect(response.body).toMatchObject({
      status: "completed",
      progress: 100,
      reportPath: closeBody.reportPath,
      closedBy: team.technician.uid,
      closedAt: getTime(25),
    });
  });

  it("extracts the readings", async () => {
    const { close } = await createClosableScenario();

    const response = await close();

    expect(response.body.readings).toEqual([
      { key: "voltage|V", label: "Voltage", value: 24, unit: "V", passMin: 20, passMax: 30 },
    ]);
  });

  it("stores the signatures", async () => {
    const { technician, woId, close } = await createClosableScenario();

    await close({ signatures: [SIGNATURE] });

    expect((await technician.getWorkOrder(woId)).signatures).toEqual([SIGNATURE]);
  });

  it("refuses two signatures with the same role", async () => {
    const { close } = await createClosableScenario();

    expect((await close({ signatures: [SIGNATURE, SIGNATURE] })).status).toBe(422);
  });

  it("refuses while a step is incomplete", async () => {
    const { technician, woId, close } = await createClosableScenario();
    await technician.putStepResult(woId, "measure", {}, getTime(9));

    expect(await close()).toMatchObject({ status: 422, body: { code: "steps_incomplete" } });
  });

  it("refuses without a root cause", async () => {
    const { technician, woId, close } = await createClosableScenario();
    await technician.putWorkOrder(woId, { rootCauseId: null, updatedAt: getTime(9) });

    expect(await close()).toMatchObject({ status: 422, body: { code: "root_cause_missing" } });
  });

  it("refuses without a digest", async () => {
    const { close } = await createClosableScenario();

    expect((await close({ reportDigest: undefined })).body.code).toBe("invalid_request");
  });

  it("refuses a report that has not been uploaded", async () => {
    const { orgId, close } = await createClosableScenario();

    const response = await close({ reportPath: `${orgId}/${"0".repeat(64)}.pdf` });

    expect(response.body.code).toBe("media_missing");
  });

  it("refuses a report without the completed status", async () => {
    const { close } = await createClosableScenario();

    expect((await close({ status: "in_progress" })).status).toBe(422);
  });

  it.each([
    ["value", (client, woId) => client.putStepResult(woId, "measure", { voltage: 25 }, getTime(9))],
    ["photo", (client, woId) => client.addPhoto(woId)],
    ["flag", (client, woId) => client.putWorkOrder(woId, { flagged: true })],
  ])("answers report_conflict when the report lacks a new %s", async (_, changeOrder) => {
    const { manager, woId, close } = await createClosableScenario();
    await changeOrder(manager, woId);

    expect(await close()).toMatchObject({ status: 409, body: { code: "report_conflict" } });
  });

  it("stores no field of a refused close", async () => {
    const { technician, woId, close } = await createClosableScenario();
    const before = await technician.getWorkOrder(woId);

    await close({ diagnosisNotes: "Not in the digest" });

    expect(await technician.getWorkOrder(woId)).toEqual(before);
  });

  it("accepts the same close again without an idempotency key", async () => {
    const { close } = await createClosableScenario();
    const first = await close();

    expect((await close()).body).toEqual(first.body);
  });

  it("accepts one of two concurrent closes", async () => {
    const { manager, woId, closeBody, close } = await createClosableScenario();

    const responses = await Promise.all([close(), manager.putWorkOrder(woId, closeBody)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe("a closed order", () => {
  async function createClosedScenario() {
    const scenario = await createClosableScenario();
    await scenario.close();
    return scenario;
  }

  it.each([
    ["step result", (client, woId) => client.putStepResult(woId, "measure", { voltage: 29 })],
    ["photo", async (client, woId) => (await client.addPhoto(woId)).response],
    ["field", (client, woId) => client.putWorkOrder(woId, { priority: "low" })],
  ])("refuses a %s and stays unchanged", async (_, write) => {
    const { manager, woId } = await createClosedScenario();
    const before = await manager.getWorkOrder(woId);

    const response = await write(manager, woId);

    expect(response).toMatchObject({
      status: 409,
      body: { code: "order_closed", message: "Order closed elsewhere" },
    });
    expect(await manager.getWorkOrder(woId)).toEqual(before);
  });

  it("keeps refused values in the audit log", async () => {
    const { team, manager, technician, woId } = await createClosedScenario();

    await technician.putStepResult(woId, "measure", { voltage: 29 });

    expect((await manager.getActivity(woId)).at(-1)).toMatchObject({
      outcome: "refused",
      entityId: "measure",
      actorUid: team.technician.uid,
      newValues: { voltage: 29 },
    });
  });

  it("keeps the path of a refused photo in the audit log", async () => {
    const { manager, technician, woId } = await createClosedScenario();

    const { requestBody } = await technician.addPhoto(woId);

    expect((await manager.getActivity(woId)).at(-1)).toMatchObject({
      outcome: "refused",
      newValues: { remotePath: requestBody.remotePath },
    });
  });

  it("does not confirm a refused photo whose file the server lacks", async () => {
    const { orgId, technician, woId } = await createClosedScenario();

    const { response } = await technician.addPhoto(woId, {
      remotePath: `${orgId}/${"0".repeat(64)}.jpg`,
    });

    expect(response.body.code).toBe("media_missing");
  });

  it("forbids a technician who never had it to add to its audit log", async () => {
    const { addTechnician, woId } = await createClosedScenario();

    const response = await (await addTechnician()).putStepResult(woId, "measure", { voltage: 29 });

    expect(response.status).toBe(403);
  });
});
