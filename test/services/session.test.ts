import { createRuntime } from "@/services/runtime";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { DEFAULT_STEPS } from "@/test/support/checklists";
import type { Phone } from "@/test/support/phone";

const getSessionState = (phone: Phone) => phone.runtime.sessionStore.getState();

async function createOrderWithPendingEdit() {
  const order = await createAssignedOrder();
  await saveStepInputs(order.phone.workspace, order.measureStep, { voltage: "24" });
  return order;
}

describe("session", () => {
  it("starts signed in with no connection", async () => {
    const { scenario, phone } = await createAssignedOrder();
    phone.device.setOffline(true);

    await phone.restart();

    expect(getSessionState(phone)).toMatchObject({
      status: "signedIn",
      orgId: scenario.team.orgId,
    });
  });

  it("refreshes an expired access token and goes on", async () => {
    const { scenario, phone } = await createOrderWithPendingEdit();
    scenario.api.accounts.expireAccessTokens();

    await phone.sync();

    expect(await phone.listQueue()).toEqual([]);
  });

  it("refreshes once for requests that fail together", async () => {
    const { scenario, phone } = await createAssignedOrder();
    scenario.api.accounts.expireAccessTokens();

    await phone.runtime.session.refreshAccount();

    const { deliveredRoutes } = phone.device.network;
    expect(deliveredRoutes.filter((route) => route === "POST /auth/refresh")).toHaveLength(1);
  });

  it("stays signed in when the response to a refresh is lost", async () => {
    const { scenario, phone } = await createOrderWithPendingEdit();
    scenario.api.accounts.expireAccessTokens();
    phone.device.network.dropNextResponse("/auth/refresh");
    await phone.sync();

    await phone.sync();

    expect(await phone.listQueue()).toEqual([]);
  });

  it("signs out when the server refuses the refresh token", async () => {
    const { scenario, phone } = await createAssignedOrder();
    const { uid, email } = scenario.team.technician;
    scenario.api.accounts.endSignIns(uid);

    await phone.sync();

    expect(getSessionState(phone)).toEqual({ status: "signedOut", expiredEmail: email });
  });

  it("field case: work of an expired sign-in is hidden from the next user and syncs later", async () => {
    const { scenario, phone, woId } = await createOrderWithPendingEdit();
    const { technician, manager } = scenario.team;
    scenario.api.accounts.endSignIns(technician.uid);
    await phone.sync();

    await phone.signIn(manager);
    const nextUserView = await phone.getInspection(woId);
    await phone.runtime.session.signOut();
    await phone.signIn(technician);

    expect(nextUserView.stepResults).toEqual([]);
    expect(scenario.organization.stepResults.list()).toMatchObject([{ updatedBy: technician.uid }]);
  });

  it("field case: a locked phone fails a background sync and signs nobody out", async () => {
    const { scenario, phone, woId } = await createOrderWithPendingEdit();
    const runtime = createRuntime(phone.device.restart());
    phone.device.secureStore.isLocked = true;
    const isLockedSyncSuccessful = await runtime.syncInBackground();

    phone.device.secureStore.isLocked = false;
    await runtime.syncInBackground();

    expect(isLockedSyncSuccessful).toBe(false);
    expect((await scenario.fetchWorkOrder(woId)).stepResults).toHaveLength(1);
  });

  it("stays signed in when refreshed tokens cannot be saved", async () => {
    const { scenario, phone } = await createOrderWithPendingEdit();
    scenario.api.accounts.expireAccessTokens();
    phone.device.secureStore.isLocked = true;
    await phone.sync();

    phone.device.secureStore.isLocked = false;
    await phone.restart();
    await phone.sync();

    expect(await phone.listQueue()).toEqual([]);
  });

  it("ignores tokens that an earlier installation left in the keychain", async () => {
    const { scenario, phone } = await createAssignedOrder();
    const reinstalledPhone = scenario.createPhone();
    for (const [key, value] of phone.device.secureStore.items) {
      reinstalledPhone.device.secureStore.items.set(key, value);
    }

    await reinstalledPhone.restart();

    expect(getSessionState(reinstalledPhone).status).toBe("signedOut");
    expect(reinstalledPhone.device.secureStore.items.size).toBe(0);
  });

  it("removes the user's tokens, database and files at sign-out", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);

    await phone.runtime.session.signOut();

    const { secureStore, databases, disk } = phone.device;
    expect([secureStore.items.size, databases.byFileName.size, disk.documents.size]).toEqual([
      0, 0, 0,
    ]);
  });

  it("still sends the work of the previous organization after a switch", async () => {
    const { scenario, phone, woId } = await createOrderWithPendingEdit();
    const otherTeam = await scenario.api.createTeam(DEFAULT_STEPS, "Eastbank");
    scenario.api.addMember(otherTeam.orgId, scenario.team.technician.uid, "technician");
    await phone.runtime.session.refreshAccount();

    await phone.runtime.session.selectOrganization(otherTeam.orgId);
    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).stepResults).toHaveLength(1);
  });

  it("learns of a role change from the next pull", async () => {
    const { scenario, phone } = await createAssignedOrder();
    scenario.organization.updateMember(scenario.team.technician.uid, { role: "manager" });

    await phone.state.userSession.scheduler.syncNow();

    expect(phone.workspace.actor.role).toBe("manager");
  });
});
