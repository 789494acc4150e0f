import { getCurrentTimestamp } from "@/services/sync/localEdit";
import { purgeRevokedWorkOrders } from "@/services/workOrders/revokedWorkOrders";
import { getStepInputs, saveStepInputs } from "@/services/workOrders/stepInputs";
import { saveDiagnosis, updateWorkOrder } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import type { Phone } from "@/test/support/phone";
import { createScenario } from "@/test/support/scenario";

const YEAR_MS = 365 * 86_400_000;

async function getValues(phone: Phone, woId: string) {
  return (await phone.getInspection(woId)).stepResults.map((stepResult) => stepResult.values);
}

const waitForNextMillisecond = () => new Promise((resolve) => setTimeout(resolve, 3));

describe("two phones on one order", () => {
  it("gives both the later edit of a step, whichever syncs last", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await saveStepInputs(phone.workspace, measureStep, { voltage: "10" });
    await waitForNextMillisecond();
    await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "20" });

    await managerPhone.sync();
    await phone.sync();

    expect(await getValues(phone, woId)).toEqual([{ voltage: 20 }]);
    expect(await getValues(managerPhone, woId)).toEqual([{ voltage: 20 }]);
  });

  it("does not let a pull overwrite a pending edit", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "20" });
    await managerPhone.sync();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "10" });

    phone.device.network.dropNextRequest("/batch");
    await phone.sync();

    expect(await getValues(phone, woId)).toEqual([{ voltage: 10 }]);
  });

  it("keeps a newer pulled value when a replayed write returns its first result", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "10" });
    phone.device.network.dropNextResponse("/batch");
    await phone.sync();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "20" });
    await managerPhone.sync();
    phone.device.network.dropNextRequest("/batch");
    await phone.sync();

    await phone.sync();

    expect(await getValues(phone, woId)).toEqual([{ voltage: 20 }]);
  });

  it("shows someone else's value in place of the text that was typed earlier", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "12,50" });
    await phone.sync();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "20" });
    await managerPhone.sync();

    await phone.sync();

    const inspection = await phone.getInspection(woId);
    expect(getStepInputs(inspection, inspection.template.steps[1]!).voltage).toBe("20");
  });

  it("keeps both the manager's priority and the technician's diagnosis", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await saveDiagnosis(phone.workspace, woId, { diagnosisNotes: "Worn belt" });
    await updateWorkOrder(managerPhone.workspace, woId, { priority: "emergency" });

    await managerPhone.sync();
    await phone.sync();

    expect((await phone.getInspection(woId)).workOrder).toMatchObject({
      priority: "emergency",
      diagnosisNotes: "Worn belt",
    });
  });

  it("keeps the work of two group members who both started offline", async () => {
    const scenario = await createScenario();
    const { groupId, technician, secondTechnician } = scenario.team;
    const { id: woId } = await scenario.createWorkOrder({ assigneeUid: null, groupId });
    const firstPhone = await scenario.signIn(technician);
    const secondPhone = await scenario.signIn(secondTechnician);
    await saveStepInputs(firstPhone.workspace, { woId, stepId: "isolate" }, { locked: true });
    await saveStepInputs(secondPhone.workspace, { woId, stepId: "measure" }, { voltage: "24" });

    await firstPhone.sync();
    await secondPhone.sync();

    const { workOrder, stepResults } = await secondPhone.getInspection(woId);
    expect(workOrder.assigneeUid).toBe(technician.uid);
    expect(stepResults).toHaveLength(2);
  });
});

describe("a reassigned order", () => {
  async function reassignWithPendingEdit() {
    const order = await createAssignedOrder();
    const { scenario, phone, woId, measureStep } = order;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await scenario.updateWorkOrder(woId, { assigneeUid: scenario.team.secondTechnician.uid });
    return order;
  }

  it("still receives the work that the former assignee did offline", async () => {
    const { scenario, phone, woId } = await reassignWithPendingEdit();

    await phone.sync();

    expect(await getValues(await scenario.signIn(scenario.team.secondTechnician), woId)).toEqual([
      { voltage: 24 },
    ]);
  });

  it("stays on the former assignee's phone while it has queue items", async () => {
    const { phone, woId } = await reassignWithPendingEdit();
    phone.device.network.dropNextRequest("/batch");
    await phone.sync();

    await phone.workspace.database.write(purgeRevokedWorkOrders);

    expect(await phone.findInspection(woId)).toMatchObject({ isRevoked: true });
  });

  it("leaves the former assignee's phone once its queue is empty", async () => {
    const { phone, woId } = await reassignWithPendingEdit();
    await phone.sync();

    await phone.restart();
    await phone.state.userSession.recoverInterruptedWork();

    expect(await phone.findInspection(woId)).toBeNull();
  });
});

describe("a wrong clock", () => {
  it.each([
    ["synced", true],
    ["not synced", false],
  ])("field case: an edit wins over one made a year ahead and %s", async (_, isSyncedBetween) => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    phone.device.clock.offsetMs = YEAR_MS;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "10" });
    if (isSyncedBetween) await phone.sync();

    phone.device.clock.offsetMs = 0;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "20" });
    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).stepResults[0]!.values).toEqual({ voltage: 20 });
  });

  it("is not inferred from a response that waited while the app was suspended", async () => {
    const { phone } = await createAssignedOrder();
    phone.device.network.interceptNext("/changes", async (request, send) => {
      const response = await send(request);
      phone.device.clock.offsetMs = 3 * 3_600_000;
      return response;
    });
    await phone.sync();

    const correctedTimeMs = Date.parse(await getCurrentTimestamp(phone.workspace));

    expect(phone.device.services.getTime() - correctedTimeMs).toBeLessThan(60_000);
  });

  it("is corrected by the server's time", async () => {
    const { phone, woId, measureStep } = await createAssignedOrder();
    phone.device.clock.offsetMs = -YEAR_MS;
    await phone.sync();

    await saveStepInputs(phone.workspace, measureStep, { voltage: "10" });

    const [stepResult] = (await phone.getInspection(woId)).stepResults;
    expect(new Date(stepResult!.updatedAt).getTime()).toBeGreaterThan(Date.now() - 86_400_000);
  });
});
