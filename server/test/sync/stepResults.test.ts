import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { stepResultSchema } from "../../src/schemas/stepResult";
import { createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const YEAR_MS = 365 * 86_400_000;

it("stores the values with their author", async () => {
  const { team, technician, woId } = await createScenario(server);

  const response = await technician.putStepResult(woId, "measure", { voltage: 24.5 });

  expect(stepResultSchema.strict().parse(response.body)).toMatchObject({
    values: { voltage: 24.5 },
    complete: true,
    updatedBy: team.technician.uid,
  });
});

it("starts the order on the first edit", async () => {
  const { technician, woId } = await createScenario(server);

  await technician.putStepResult(woId, "measure", {}, getTime(3));

  expect(await technician.getWorkOrder(woId)).toMatchObject({
    status: "in_progress",
    startedAt: getTime(3),
  });
});

it("recomputes progress under a new revision of the order", async () => {
  const { technician, woId } = await createScenario(server);
  const started = await technician.putWorkOrder(woId, { status: "in_progress" });

  await technician.putStepResult(woId, "measure", { voltage: 24 });

  const workOrder = await technician.getWorkOrder(woId);
  expect(workOrder.progress).toBe(50);
  expect(workOrder.revision).toBeGreaterThan(started.body.revision);
});

it("ignores a `complete` that the client claims", async () => {
  const { technician, woId } = await createScenario(server);

  const response = await technician.put(`/step-results/${woId}/measure`, {
    values: {},
    complete: true,
    updatedAt: getTime(1),
  });

  expect(response.body.complete).toBe(false);
});

it("field case: counts 0 as an answer", async () => {
  const { technician, woId } = await createScenario(server);

  const response = await technician.putStepResult(woId, "measure", { voltage: 0 });

  expect(response.body.complete).toBe(true);
});

it("fails the order for a reading outside the pass range", async () => {
  const { technician, woId } = await createScenario(server);

  await technician.putStepResult(woId, "measure", { voltage: 45 });

  expect((await technician.getWorkOrder(woId)).failed).toBe(true);
});

it.each([false, true])(
  "field case: after a pass check goes from No to Yes, failed equals flagged (%s)",
  async (flagged) => {
    const { technician, woId } = await createScenario(server, { flagged });
    await technician.putStepResult(woId, "visual", { intact: false }, getTime(1));

    await technician.putStepResult(woId, "visual", { intact: true }, getTime(2));

    expect((await technician.getWorkOrder(woId)).failed).toBe(flagged);
  },
);

it("answers an older write with the stored result", async () => {
  const { technician, woId } = await createScenario(server);
  const latest = await technician.putStepResult(woId, "measure", { voltage: 25 }, getTime(2));

  const response = await technician.putStepResult(woId, "measure", { voltage: 21 }, getTime(1));

  expect(response.body).toEqual(latest.body);
});

it("field case: lets a later edit win over one made with the clock a year ahead", async () => {
  const { technician, woId } = await createScenario(server);
  const futureTime = new Date(Date.now() + YEAR_MS).toISOString();
  await technician.putStepResult(woId, "measure", { voltage: 21 }, futureTime);

  const response = await technician.putStepResult(
    woId,
    "measure",
    { voltage: 25 },
    new Date().toISOString(),
  );

  expect(response.body.values).toEqual({ voltage: 25 });
});

it("field case: stores markup and non-Latin text literally", async () => {
  const { technician, woId } = await createScenario(server);
  const notes = `<img src=x> & "ñ" 温度 \\ ' 🔧`;

  await technician.putStepResult(woId, "measure", { notes });

  expect((await technician.getWorkOrder(woId)).stepResults[0].values).toEqual({ notes });
});

it("refuses a number outside min and max with the field's range", async () => {
  const { technician, woId } = await createScenario(server);

  const response = await technician.putStepResult(woId, "measure", { voltage: 80 });

  expect(response).toMatchObject({
    status: 422,
    body: { message: "Voltage: Value must be between 0 and 50 V" },
  });
});

it.each([
  ["a number as text", { voltage: "12,5" }],
  ["an unknown field", { current: 3 }],
  ["null", { voltage: null }],
  ["a NUL character", { notes: "a\0b" }],
  ["an unpaired surrogate", { notes: "\ud83d" }],
  ["10,001 characters", { notes: "a".repeat(10_001) }],
  ["an array", []],
  ["no values", undefined],
])("refuses %s and leaves the order unchanged", async (_, values) => {
  const { technician, workOrder } = await createScenario(server);

  const response = await technician.putStepResult(workOrder.id, "measure", values);

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  expect(await technician.getWorkOrder(workOrder.id)).toMatchObject({
    ...workOrder,
    stepResults: [],
  });
});

it("refuses a step that the checklist lacks", async () => {
  const { technician, woId } = await createScenario(server);

  expect((await technician.putStepResult(woId, "unknown", {})).status).toBe(422);
});

it("answers 403 for an unknown order", async () => {
  const { technician } = await createScenario(server);

  expect((await technician.putStepResult(randomUUID(), "measure", {})).status).toBe(403);
});
