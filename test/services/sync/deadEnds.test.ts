import { saveAsset } from "@/services/assets/assetCommands";
import { discardQueueItem } from "@/services/sync/queueCommands";
import { listBlockedItemIds } from "@/services/sync/queueQueries";
import { dismissWithdrawnClose, listReopenedWorkOrders } from "@/services/sync/reopenedWorkOrders";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createWorkOrder } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { DEFAULT_STEPS } from "@/test/support/checklists";
import { closeInspection, completeInspection } from "@/test/support/inspectionActions";
import type { Phone } from "@/test/support/phone";
import { createScenario } from "@/test/support/scenario";

async function restartAndRecover(phone: Phone) {
  await phone.restart();
  await phone.state.userSession.recoverInterruptedWork();
}

async function listBlockedActions(phone: Phone) {
  const blockedItemIds = await phone.workspace.database.read(listBlockedItemIds);
  const items = (await phone.listQueue()).filter(({ id }) => blockedItemIds.has(id));
  return items.map(({ entity, action }) => `${action} ${entity}`);
}

describe("a manager who is demoted with a new asset and its order in the queue", () => {
  async function demoteWithQueuedCreations() {
    const { team, organization, signIn } = await createScenario();
    const phone = await signIn(team.manager);
    const assetId = await saveAsset(phone.workspace, {
      fields: { kind: "equipment", brand: "Halden", model: "M4", serial: "AB-1" },
    });
    const woId = await createWorkOrder(phone.workspace, {
      assetId,
      templateId: team.template.id,
      templateVersion: 1,
      priority: "normal",
      deadline: new Date().toISOString(),
    });
    await saveStepInputs(phone.workspace, { woId, stepId: "measure" }, { voltage: "24" });
    organization.updateMember(team.manager.uid, { role: "technician" });
    await phone.sync();
    return phone;
  }

  it("sees that the order and its work wait for the refused asset", async () => {
    const phone = await demoteWithQueuedCreations();

    expect(await listBlockedActions(phone)).toEqual([
      "create workOrder",
      "update workOrder",
      "update stepResult",
    ]);
  });

  it("can empty the queue by discarding the asset", async () => {
    const phone = await demoteWithQueuedCreations();
    const [assetItem] = await phone.listQueue();

    await discardQueueItem(phone.workspace, assetItem!.id);

    expect(await phone.listQueue()).toEqual([]);
  });
});

describe("a close whose photo is no longer on the phone", () => {
  async function closeWithoutPhoto() {
    const order = await createAssignedOrder();
    await completeInspection(order.phone, order.woId);
    order.phone.device.disk.documents.clear();
    await closeInspection(order.phone, order.woId);
    return order;
  }

  it("waits visibly for the refused file", async () => {
    const { phone } = await closeWithoutPhoto();

    await phone.sync();

    expect(await listBlockedActions(phone)).toEqual(["update evidence", "close workOrder"]);
  });

  it("can leave the queue when the order was also closed elsewhere", async () => {
    const { scenario, phone, woId } = await closeWithoutPhoto();
    const managerPhone = await scenario.signIn(scenario.team.manager);
    await completeInspection(managerPhone, woId);
    await closeInspection(managerPhone, woId);
    await managerPhone.sync();
    await phone.sync();

    for (const { id } of await phone.listQueue()) await discardQueueItem(phone.workspace, id);

    expect(await phone.listQueue()).toEqual([]);
  });
});

describe("a close that the server refuses", () => {
  const listReopenedOrders = (phone: Phone) =>
    phone.workspace.database.read(listReopenedWorkOrders);

  async function closeWithOutdatedReport() {
    const order = await createAssignedOrder();
    await completeInspection(order.phone, order.woId);
    await closeInspection(order.phone, order.woId);
    await order.scenario.updateWorkOrder(order.woId, { flagged: true });
    return order;
  }

  async function syncAfterReassignment() {
    const order = await closeWithOutdatedReport();
    const { scenario, phone, woId } = order;
    await scenario.updateWorkOrder(woId, { assigneeUid: scenario.team.secondTechnician.uid });
    await phone.sync();
    return order;
  }

  it("is reported while another organization is selected", async () => {
    const { scenario, phone, woId } = await closeWithOutdatedReport();
    const otherTeam = await scenario.api.createTeam(DEFAULT_STEPS, "Eastbank");
    scenario.api.addMember(otherTeam.orgId, scenario.team.technician.uid, "technician");
    await phone.runtime.session.refreshAccount(otherTeam.orgId);

    await phone.sync();

    expect(await listReopenedOrders(phone)).toMatchObject([
      { id: woId, orgId: scenario.team.orgId },
    ]);
  });

  it("is reported to a former assignee, also after a restart", async () => {
    const { phone, woId } = await syncAfterReassignment();

    await restartAndRecover(phone);

    expect(await listReopenedOrders(phone)).toMatchObject([{ id: woId, isRevoked: true }]);
  });

  it("leaves the former assignee's phone once they have dismissed it", async () => {
    const { phone, woId } = await syncAfterReassignment();

    await dismissWithdrawnClose(phone.workspace, woId);
    await restartAndRecover(phone);

    expect(await phone.findInspection(woId)).toBeNull();
  });
});

describe("an order that the same user closed on another phone", () => {
  it("sends a photo that was being taken to the audit log", async () => {
    const { scenario, phone, woId, lockSlot } = await createAssignedOrder();
    const otherPhone = await scenario.signIn();
    await completeInspection(otherPhone, woId);
    await closeInspection(otherPhone, woId);
    await otherPhone.sync();
    await phone.sync();

    const evidenceId = await captureEvidence(phone.workspace, lockSlot);
    await phone.sync();

    expect(scenario.organization.auditEvents).toContainEqual(
      expect.objectContaining({ entityId: evidenceId, outcome: "refused" }),
    );
  });
});

describe("a removed member", () => {
  function countStoredData({ device }: Phone) {
    const [database] = device.databases.byFileName.values();
    const countRows = (tableName: string) =>
      database!.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();
    return {
      workOrderCount: countRows("work_orders"),
      assetCount: countRows("assets"),
      memberCount: countRows("members"),
      fileCount: device.disk.documents.size,
    };
  }

  async function removeMember({ isWorkSynced }: { isWorkSynced: boolean }) {
    const order = await createAssignedOrder();
    const { scenario, phone, lockSlot } = order;
    await captureEvidence(phone.workspace, lockSlot);
    if (isWorkSynced) await phone.sync();
    scenario.organization.updateMember(scenario.team.technician.uid, { active: false });
    await phone.sync();
    await restartAndRecover(phone);
    return order;
  }

  it("keeps none of the organization's data once the queue is empty", async () => {
    const { phone } = await removeMember({ isWorkSynced: true });

    expect(countStoredData(phone)).toEqual({
      workOrderCount: 0,
      assetCount: 0,
      memberCount: 0,
      fileCount: 0,
    });
  });

  it("keeps the organization's data while there is unsent work", async () => {
    const { phone } = await removeMember({ isWorkSynced: false });

    expect(countStoredData(phone)).toMatchObject({ workOrderCount: 1, fileCount: 1 });
  });

  it("downloads the organization again after a new invitation", async () => {
    const { scenario, phone, woId } = await removeMember({ isWorkSynced: true });

    scenario.organization.updateMember(scenario.team.technician.uid, { active: true });
    await phone.runtime.session.refreshAccount();
    await phone.sync();

    expect((await phone.getInspection(woId)).evidence).toHaveLength(1);
  });
});
