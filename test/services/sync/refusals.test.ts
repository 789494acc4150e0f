import { saveAsset } from "@/services/assets/assetCommands";
import { markPdfShared } from "@/services/database/closeAttempts";
import { getMediaFilePath } from "@/services/media/mediaFiles";
import { discardQueueItem, switchToExistingAsset } from "@/services/sync/queueCommands";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createWorkOrder } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { closeInspection, completeInspection } from "@/test/support/inspectionActions";
import type { Phone } from "@/test/support/phone";
import { createScenario } from "@/test/support/scenario";

async function listRefusedItems(phone: Phone) {
  return (await phone.listQueue()).filter((item) => item.isRefused);
}

describe("an item that the server refuses", () => {
  async function refuseStepResult() {
    const order = await createAssignedOrder();
    const { scenario, phone, measureStep } = order;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    const otherOrder = await scenario.createWorkOrder();
    phone.device.network.dropNextRequest("/batch");
    await phone.sync();
    await saveStepInputs(
      phone.workspace,
      { ...measureStep, woId: otherOrder.id },
      { voltage: "12" },
    );
    phone.device.network.interceptNext("/batch", async (request, send) => {
      const body = (await request.text()).replace('"voltage":24', '"voltage":2400');
      return send(new Request(request, { body }));
    });
    await phone.sync();
    return order;
  }

  it("field case: stays with its reason while other orders sync", async () => {
    const { phone, woId } = await refuseStepResult();

    expect(await phone.listQueue()).toMatchObject([
      { woId, isRefused: true, lastError: "Value must be between 0 and 50 V" },
    ]);
  });

  it("is not sent again by an ordinary sync", async () => {
    const { phone } = await refuseStepResult();

    await phone.sync();

    expect(await phone.listQueue()).toMatchObject([{ isRefused: true, attempts: 2 }]);
  });

  it("is sent again by Retry now", async () => {
    const { phone } = await refuseStepResult();

    await phone.state.userSession.retryNow();

    expect(await phone.listQueue()).toEqual([]);
  });

  it("is sent again after a new edit", async () => {
    const { phone, measureStep } = await refuseStepResult();

    await saveStepInputs(phone.workspace, measureStep, { voltage: "25" });
    await phone.sync();

    expect(await phone.listQueue()).toEqual([]);
  });
});

describe("an order closed elsewhere", () => {
  async function editOrderClosedElsewhere() {
    const order = await createAssignedOrder();
    const { scenario, phone, woId, measureStep, lockSlot } = order;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await captureEvidence(phone.workspace, lockSlot);
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await completeInspection(managerPhone, woId, { inputs: { voltage: "12" } });
    await closeInspection(managerPhone, woId);
    await managerPhone.sync();
    await phone.sync();
    return order;
  }

  it("keeps the refused values in the queue", async () => {
    const { phone } = await editOrderClosedElsewhere();

    expect(await listRefusedItems(phone)).toContainEqual(
      expect.objectContaining({
        lastError: "Order closed elsewhere",
        payload: expect.objectContaining({ values: { voltage: 24 } }),
      }),
    );
  });

  it("shows the results that were closed", async () => {
    const { phone, woId } = await editOrderClosedElsewhere();

    const { stepResults, evidence } = await phone.getInspection(woId);

    expect(stepResults.find(({ stepId }) => stepId === "measure")!.values.voltage).toBe(12);
    expect(evidence).toHaveLength(1);
  });

  it("leaves the refused photo on the server after the items are dismissed", async () => {
    const { scenario, phone } = await editOrderClosedElsewhere();

    for (const item of await listRefusedItems(phone))
      await discardQueueItem(phone.workspace, item.id);

    const { auditEvents, media } = scenario.organization;
    const refusal = auditEvents.find(
      ({ entity, outcome }) => entity === "evidence" && outcome === "refused",
    );
    expect(media.has(refusal!.newValues.remotePath as string)).toBe(true);
    expect(await phone.listQueue()).toEqual([]);
  });
});

describe("a close whose report no longer matches", () => {
  async function closeWithOutdatedReport() {
    const order = await createAssignedOrder();
    const { scenario, phone, woId } = order;
    await completeInspection(phone, woId);
    await closeInspection(phone, woId);
    await phone.workspace.database.write((transaction) => markPdfShared(transaction, woId));
    await scenario.updateWorkOrder(woId, { flagged: true });
    await phone.sync();
    return order;
  }

  it("returns the order to in progress, with what the report showed", async () => {
    const { phone, woId } = await closeWithOutdatedReport();

    expect(await phone.getInspection(woId)).toMatchObject({
      workOrder: { status: "in_progress", flagged: true },
      withdrawnClose: { wasPdfShared: true, content: { workOrder: { flagged: false } } },
    });
  });

  it("can be closed again", async () => {
    const { scenario, phone, woId } = await closeWithOutdatedReport();

    await closeInspection(phone, woId);
    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).status).toBe("completed");
  });
});

describe("a serial that two offline phones registered", () => {
  async function registerDuplicate() {
    const scenario = await createScenario();
    const firstPhone = await scenario.signIn(scenario.team.admin);
    const phone = await scenario.signIn(scenario.team.manager);
    const fields = { kind: "equipment", brand: "Halden", model: "M4" } as const;
    const existingAssetId = await saveAsset(firstPhone.workspace, {
      fields: { ...fields, serial: "ab-1 " },
    });
    const assetId = await saveAsset(phone.workspace, { fields: { ...fields, serial: "AB-1" } });
    const woId = await createWorkOrder(phone.workspace, {
      assetId,
      templateId: scenario.team.template.id,
      templateVersion: 1,
      priority: "normal",
      deadline: new Date().toISOString(),
    });
    await saveStepInputs(phone.workspace, { woId, stepId: "measure" }, { voltage: "24" });
    await firstPhone.sync();
    await phone.sync();
    return { scenario, phone, woId, fields, assetId, existingAssetId };
  }

  it("field case: lets the second switch to the existing asset, and its order follows", async () => {
    const { scenario, phone, woId, existingAssetId } = await registerDuplicate();
    const [duplicate] = await listRefusedItems(phone);

    await switchToExistingAsset(phone.workspace, duplicate!.id);
    await phone.sync();

    expect(await scenario.fetchWorkOrder(woId)).toMatchObject({
      assetId: existingAssetId,
      stepResults: [{ values: { voltage: 24 } }],
    });
  });

  it("lets the second correct the serial", async () => {
    const { scenario, phone, woId, fields, assetId } = await registerDuplicate();

    await saveAsset(phone.workspace, { assetId, fields: { ...fields, serial: "AB-2" } });
    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).assetId).toBe(assetId);
  });

  it("cannot be discarded while an order depends on it", async () => {
    const { phone } = await registerDuplicate();
    const [duplicate] = await listRefusedItems(phone);

    await expect(discardQueueItem(phone.workspace, duplicate!.id)).rejects.toThrow("depends on");
  });
});

describe("a file that is no longer on the phone", () => {
  it("does not cost the video when the file is only its still", async () => {
    const { scenario, phone, woId, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, { ...lockSlot, mediaType: "video" });
    const [video] = (await phone.getInspection(woId)).evidence;
    await phone.device.services.files.deleteFile(
      getMediaFilePath(phone.workspace.uid, video!.posterPath!),
    );
    await phone.sync();
    const [upload] = await listRefusedItems(phone);

    await discardQueueItem(phone.workspace, upload!.id);
    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).evidence).toMatchObject([
      { id: video!.id, posterPath: null },
    ]);
  });

  it("reopens the closed order and empties the slot when the user removes it", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeInspection(phone, woId);
    phone.device.disk.documents.clear();
    await closeInspection(phone, woId);
    await phone.sync();
    const [upload] = await listRefusedItems(phone);

    await discardQueueItem(phone.workspace, upload!.id);

    expect(await phone.getInspection(woId)).toMatchObject({
      workOrder: { status: "in_progress" },
      evidence: [],
    });
    expect(await phone.listQueue()).toEqual([]);
  });
});

describe("a file that the server has lost", () => {
  it("is uploaded again by Retry now", async () => {
    const { scenario, phone, woId, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.network.interceptNext("/batch", (request, send) => {
      scenario.organization.media.clear();
      return send(request);
    });
    await phone.sync();

    await phone.state.userSession.retryNow();

    expect((await scenario.fetchWorkOrder(woId)).evidence).toHaveLength(1);
  });
});
