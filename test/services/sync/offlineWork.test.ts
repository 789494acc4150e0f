import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { deleteEvidence } from "@/services/workOrders/evidenceCommands";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createWorkOrder, saveDiagnosis } from "@/services/workOrders/workOrderCommands";
import { saveAsset } from "@/services/assets/assetCommands";
import { closeInspection, completeInspection } from "@/test/support/inspectionActions";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { createScenario } from "@/test/support/scenario";

describe("work done offline", () => {
  it("completes the order on the server once the phone reconnects", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    phone.device.setOffline(true);
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);

    phone.device.setOffline(false);
    await phone.sync();

    expect(await scenario.fetchWorkOrder(woId)).toMatchObject({
      status: "completed",
      progress: 100,
    });
    expect(await phone.listQueue()).toEqual([]);
  });

  it("survives a restart before the sync", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });

    await phone.restart();
    await phone.sync();

    const { stepResults } = await scenario.fetchWorkOrder(woId);
    expect(stepResults).toMatchObject([{ values: { voltage: 24 } }]);
  });

  it("starts the order at the first edit", async () => {
    const { phone, woId, measureStep } = await createAssignedOrder();

    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });

    expect((await phone.getInspection(woId)).workOrder.status).toBe("in_progress");
  });

  it("shares one queue item between edits to one step", async () => {
    const { phone, measureStep } = await createAssignedOrder();

    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await saveStepInputs(phone.workspace, measureStep, { pressure: "8" });

    const stepItems = (await phone.listQueue()).filter((item) => item.entity === "stepResult");
    expect(stepItems).toMatchObject([{ payload: { values: { voltage: 24, pressure: 8 } } }]);
  });

  it("uploads media before any record", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);

    await phone.sync();

    const posts = phone.device.network.deliveredRoutes.filter((route) => /media|batch/.test(route));
    expect(posts).toEqual(["POST /media", expect.stringContaining("/batch")]);
  });

  it("cancels the upload of evidence that is deleted before it is sent", async () => {
    const { scenario, phone, woId, lockSlot } = await createAssignedOrder();
    const evidenceId = await captureEvidence(phone.workspace, lockSlot);

    await deleteEvidence(phone.workspace, { id: evidenceId!, woId });
    await phone.sync();

    expect(scenario.organization.media.size).toBe(0);
    expect(scenario.organization.evidence.list()).toEqual([]);
  });

  it("sends a new asset, its order, the results and the close in dependency order", async () => {
    const scenario = await createScenario();
    const phone = await scenario.signIn(scenario.team.manager);
    const fields = { kind: "equipment", brand: "Halden", model: "M4", serial: "HM4-1" } as const;
    const woId = await createWorkOrder(phone.workspace, {
      assetId: await saveAsset(phone.workspace, { fields }),
      templateId: scenario.team.template.id,
      templateVersion: 1,
      priority: "high",
      deadline: new Date().toISOString(),
    });
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);

    await phone.sync();

    expect((await phone.getInspection(woId)).workOrder).toMatchObject({
      number: 1001,
      status: "completed",
    });
    expect(await phone.listQueue()).toEqual([]);
  });

  it("refuses an edit to an order that the user has closed", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);

    const edit = saveDiagnosis(phone.workspace, woId, { diagnosisNotes: "Too late" });

    await expect(edit).rejects.toThrow("This work order is closed");
  });
});
