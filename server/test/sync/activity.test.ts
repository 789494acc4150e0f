import { expect, it } from "vitest";

import { auditEventSchema } from "../../src/schemas/auditEvent";
import { createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

it("lists an inspection from creation to close, oldest first", async () => {
  const { manager, technician, woId } = await createScenario(server);
  await technician.closeWorkOrder(woId);

  const events = auditEventSchema
    .strict()
    .array()
    .parse(await manager.getActivity(woId));

  expect(events).toMatchObject([
    { entity: "workOrder", oldValues: null },
    { entity: "workOrder", newValues: { status: "in_progress" } },
    { entity: "stepResult", entityId: "visual" },
    { entity: "evidence" },
    { entity: "stepResult", entityId: "measure" },
    { entity: "workOrder", oldValues: { rootCauseId: null } },
    { entity: "workOrder", newValues: { status: "completed" } },
  ]);
});

it("keeps the values that a write replaced", async () => {
  const { technician, woId } = await createScenario(server);
  await technician.putStepResult(woId, "measure", { voltage: 21 }, getTime(1));

  await technician.putStepResult(woId, "measure", { voltage: 25 }, getTime(2));

  expect((await technician.getActivity(woId)).at(-1)).toMatchObject({
    outcome: "applied",
    deviceTime: getTime(2),
    oldValues: { voltage: 21 },
    newValues: { voltage: 25 },
  });
});

it("keeps the values of a step result that lost to a later one", async () => {
  const { technician, woId } = await createScenario(server);
  await technician.putStepResult(woId, "measure", { voltage: 25 }, getTime(2));

  await technician.putStepResult(woId, "measure", { voltage: 21 }, getTime(1));

  expect((await technician.getActivity(woId)).at(-1)).toMatchObject({
    outcome: "superseded",
    newValues: { voltage: 21 },
  });
});

it("records the winning and the losing fields of one write separately", async () => {
  const { manager, woId } = await createScenario(server);
  await manager.putWorkOrder(woId, { priority: "high", updatedAt: getTime(9) });

  await manager.putWorkOrder(woId, {
    priority: "low",
    description: "Noisy",
    updatedAt: getTime(2),
  });

  const events = (await manager.getActivity(woId)).slice(-2);
  expect(events.map(({ outcome, newValues }) => [outcome, newValues])).toEqual([
    ["superseded", { priority: "low" }],
    ["applied", { description: "Noisy" }],
  ]);
});

it("records nothing for a write that changes no value", async () => {
  const { manager, woId } = await createScenario(server);

  await manager.putWorkOrder(woId, { priority: "normal" });

  expect(await manager.getActivity(woId)).toHaveLength(1);
});
