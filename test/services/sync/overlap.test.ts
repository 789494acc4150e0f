import { LIMITS } from "@/domain/limits";
import type { BatchWrite } from "@/services/api/types";
import { saveAsset } from "@/services/assets/assetCommands";
import { findRecord, getStepResultId, STEP_RESULTS } from "@/services/database/editableRecords";
import { commitEdit } from "@/services/sync/localEdit";
import { pushRecords } from "@/services/sync/pushRecords";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { buildField, buildStep } from "@/test/support/checklists";
import type { Phone } from "@/test/support/phone";
import { createScenario } from "@/test/support/scenario";

/** Three orders of this checklist need two batches, and the third order falls into both. */
const LONG_STEPS = Array.from({ length: LIMITS.checklistStepCount }, (_, order) =>
  buildStep({ id: `step-${order}`, order, fields: [buildField()] }),
);

async function queueLongOrders(orderCount: number) {
  const scenario = await createScenario(LONG_STEPS);
  const woIds: string[] = [];
  while (woIds.length < orderCount) woIds.push((await scenario.createWorkOrder()).id);
  const phone = await scenario.signIn();
  for (const woId of woIds) {
    for (const { id: stepId } of LONG_STEPS) {
      await saveStepInputs(phone.workspace, { woId, stepId }, { voltage: "24" });
    }
  }
  return { phone, woIds };
}

/** Pushes over a slow link, and returns the batches that were sent before the first answer. */
async function listFirstBatches(phone: Phone) {
  const batches: BatchWrite[][] = [];
  const removeInterceptor = phone.device.network.intercept(async (request, send) => {
    batches.push((await request.clone().json()).writes);
    await new Promise((resolve) => setTimeout(resolve, 200));
    removeInterceptor();
    return send(request);
  });
  await pushRecords(phone.workspace);
  return batches;
}

describe("a queue longer than one batch", () => {
  it("sends only other orders while a batch is in flight", async () => {
    const { phone, woIds } = await queueLongOrders(4);

    const batches = await listFirstBatches(phone);

    const batchOrderIds = batches.map((writes) => [
      ...new Set(writes.map((write) => (write.entity === "stepResult" ? write.woId : write.id))),
    ]);
    expect(batchOrderIds).toEqual([woIds.slice(0, 3), woIds.slice(3)]);
  });

  it("sends the rest of an order once its first batch is answered", async () => {
    const { phone } = await queueLongOrders(3);

    await pushRecords(phone.workspace);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("sends assets one batch at a time, since a serial can pass from one to another", async () => {
    const scenario = await createScenario();
    const phone = await scenario.signIn(scenario.team.manager);
    for (let index = 0; index <= LIMITS.batchWriteCount; index++) {
      await saveAsset(phone.workspace, {
        fields: { kind: "part", brand: "Halden", model: "M4", serial: `S-${index}` },
      });
    }

    expect(await listFirstBatches(phone)).toHaveLength(1);
  });
});

it("holds the server's record of a step result after a push, with no pull", async () => {
  const { scenario, phone, woId, measureStep } = await createAssignedOrder();
  await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });

  await pushRecords(phone.workspace);

  const stepResult = await phone.workspace.database.read((reader) =>
    findRecord(reader, STEP_RESULTS, getStepResultId(measureStep)),
  );
  expect([stepResult]).toEqual((await scenario.fetchWorkOrder(woId)).stepResults);
});

it("runs a user's edit before the transactions that are already waiting", async () => {
  const { workspace } = (await createAssignedOrder()).phone;
  const names: string[] = [];

  await Promise.all([
    workspace.database.write(async () => names.push("running")),
    workspace.database.write(async () => names.push("waiting")),
    commitEdit(workspace, async () => names.push("edit")),
  ]);

  expect(names).toEqual(["running", "edit", "waiting"]);
});
