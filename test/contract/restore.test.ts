import { findAsset } from "@/services/assets/assetQueries";
import { listLatestTemplates } from "@/services/database/referenceRecords";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createApiCaller } from "@/test/support/apiCaller";
import { DEFAULT_STEPS } from "@/test/support/checklists";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import type { Phone } from "@/test/support/phone";
import { startRealBackend, type RealBackend } from "@/test/support/realBackend";
import { createScenarioOn } from "@/test/support/scenario";

import { getTimestamp, SERVER_START_TIMEOUT_MS } from "./backends";

jest.setTimeout(SERVER_START_TIMEOUT_MS);

let backend: RealBackend;
beforeAll(async () => {
  backend = await startRealBackend();
});
afterAll(() => backend.stop());

/** A backup that holds one open order, and the technician's phone. */
async function createBackedUpScenario() {
  const scenario = await createScenarioOn(backend);
  const { team } = scenario;
  const workOrder = await scenario.createWorkOrder({ description: "Before the backup" });
  const phone = await scenario.signIn();
  await backend.createBackup();

  /** Restores the backup, and returns a function that calls the API as the manager. */
  async function restoreBackup() {
    await backend.restoreBackup();
    return createApiCaller(backend, team.manager);
  }

  async function restoreAndSignIn() {
    const callAsManager = await restoreBackup();
    await phone.signIn(team.technician);
    await phone.sync();
    return async () => (await callAsManager(`GET ${orderPath}`)).body;
  }

  const orderPath = `/orgs/${team.orgId}/work-orders/${workOrder.id}`;
  return { ...scenario, phone, woId: workOrder.id, orderPath, restoreBackup, restoreAndSignIn };
}

function enterVoltage(phone: Phone, woId: string) {
  return saveStepInputs(phone.workspace, { woId, stepId: "measure" }, { voltage: "24" });
}

async function listOrderIds(phone: Phone) {
  const rows = await phone.workspace.database.read((reader) =>
    reader.getAll<{ id: string }>("SELECT id FROM work_orders WHERE is_listed = 1"),
  );
  return rows.map(({ id }) => id);
}

describe("after the server is restored from a backup, the phone", () => {
  it("asks for a new sign-in", async () => {
    const { phone, restoreBackup } = await createBackedUpScenario();
    await restoreBackup();

    await phone.sync();

    expect(phone.runtime.sessionStore.getState().status).toBe("signedOut");
  });

  it("returns to the restored record when the new counter has passed its cursor", async () => {
    const { team, phone, woId, updateWorkOrder, restoreBackup } = await createBackedUpScenario();
    await updateWorkOrder(woId, { description: "After the backup" });
    await phone.sync();
    const callAsManager = await restoreBackup();
    for (const serial of ["A", "B", "C"]) {
      const asset = {
        kind: "part",
        brand: "Halden",
        model: "M4",
        serial,
        updatedAt: getTimestamp(),
      };
      await callAsManager(`PUT /orgs/${team.orgId}/assets/${crypto.randomUUID()}`, asset);
    }

    await phone.signIn(team.technician);

    expect((await phone.getInspection(woId)).workOrder.description).toBe("Before the backup");
  });

  it("reopens an order whose close was lost", async () => {
    const { phone, woId, restoreAndSignIn } = await createBackedUpScenario();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);
    await phone.sync();

    await restoreAndSignIn();

    expect(await phone.getInspection(woId)).toMatchObject({
      workOrder: { status: "open", progress: 0 },
      stepResults: [],
      evidence: [],
    });
  });

  it("drops an order and an asset that the backup lacks", async () => {
    const { phone, woId, createWorkOrder, restoreAndSignIn } = await createBackedUpScenario();
    const { orgId, assetId } = await createWorkOrder();
    await phone.sync();

    await restoreAndSignIn();

    const asset = await phone.workspace.database.read((reader) =>
      findAsset(reader, orgId, assetId),
    );
    expect([await listOrderIds(phone), asset]).toEqual([[woId], null]);
  });

  it("no longer offers a checklist version that the backup lacks", async () => {
    const { team, phone, callAsManager, restoreAndSignIn } = await createBackedUpScenario();
    const templatePath = `/orgs/${team.orgId}/templates/${team.template.id}`;
    const edit = await callAsManager(`PUT ${templatePath}`, {
      name: "Edited",
      steps: DEFAULT_STEPS,
    });
    await phone.sync();

    await restoreAndSignIn();

    const [latest] = await phone.workspace.database.read((reader) =>
      listLatestTemplates(reader, team.orgId),
    );
    expect([edit.body.version, latest?.version]).toEqual([2, 1]);
  });

  it("delivers an inspection that it closed offline", async () => {
    const { phone, woId, restoreAndSignIn } = await createBackedUpScenario();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);

    const fetchWorkOrder = await restoreAndSignIn();

    expect((await fetchWorkOrder()).status).toBe("completed");
  });

  it("keeps the unsent part of an inspection whose synced part was lost, and can close it", async () => {
    const { phone, woId, restoreAndSignIn } = await createBackedUpScenario();
    await completeSteps(phone, woId, { stepCount: 1 });
    await phone.sync();
    await completeInspection(phone, woId, { inputs: { voltage: "24" } });
    await closeInspection(phone, woId);
    const fetchWorkOrder = await restoreAndSignIn();

    await completeSteps(phone, woId, { stepCount: 1 });
    await closeInspection(phone, woId);
    await phone.sync();

    expect(await fetchWorkOrder()).toMatchObject({
      status: "completed",
      readings: [{ label: "Voltage", value: 24 }, { label: "Pressure" }],
    });
  });

  it("keeps unsent work on an order that the backup lacks, as refused", async () => {
    const { phone, createWorkOrder, restoreAndSignIn } = await createBackedUpScenario();
    const { id: woId } = await createWorkOrder();
    await phone.sync();
    await completeSteps(phone, woId, { stepCount: 1 });
    await enterVoltage(phone, woId);

    await restoreAndSignIn();
    await phone.restart();
    await phone.state.userSession.recoverInterruptedWork();

    const { stepResults, evidence } = await phone.getInspection(woId);
    expect([stepResults.length, evidence.length]).toEqual([2, 1]);
    expect((await phone.listQueue()).map((item) => item.isRefused)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it("sends again what was refused because of a close that is now lost", async () => {
    const { team, phone, woId, signIn, restoreAndSignIn } = await createBackedUpScenario();
    const managerPhone = await signIn(team.manager);
    await completeInspection(managerPhone, woId);
    await closeInspection(managerPhone, woId);
    await managerPhone.sync();
    await completeSteps(phone, woId, { stepCount: 1 });
    await phone.sync();

    const fetchWorkOrder = await restoreAndSignIn();

    expect((await fetchWorkOrder()).stepResults).toMatchObject([
      { updatedBy: team.technician.uid },
    ]);
  });
});
