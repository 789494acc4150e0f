import { loadMediaUri } from "@/services/media/mediaFiles";
import { downloadWorkOrderDetail } from "@/services/workOrders/workOrderDetail";
import { sendRequest } from "@/test/support/apiCaller";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";

import { describeContract, getTimestamp } from "./backends";

describeContract("an inspection from the phone", (createFixture) => {
  async function closeOrderOffline() {
    const fixture = await createFixture();
    const phone = await fixture.signIn();
    const woId = fixture.workOrder.id;
    await completeInspection(phone, woId, { inputs: { voltage: "24,5", remarks: '温度 "ñ" 💧' } });
    await closeInspection(phone, woId);
    return { ...fixture, phone, woId };
  }

  async function closeOrder() {
    const fixture = await closeOrderOffline();
    await fixture.phone.sync();
    return fixture;
  }

  it("accepts the close and stores the readings", async () => {
    const { team, woId, fetchWorkOrder } = await closeOrder();

    expect(await fetchWorkOrder(woId)).toMatchObject({
      status: "completed",
      closedBy: team.technician.uid,
      readings: [{ label: "Voltage", value: 24.5, unit: "V" }, { label: "Pressure" }],
    });
  });

  it("leaves the phone with the server's record", async () => {
    const { phone, woId, fetchWorkOrder } = await closeOrder();

    const { stepResults, evidence, signatures, ...serverRecord } = await fetchWorkOrder(woId);

    expect((await phone.getInspection(woId)).workOrder).toMatchObject(serverRecord);
  });

  it("refuses a close whose report shows other results", async () => {
    const { phone, woId, updateWorkOrder } = await closeOrderOffline();
    await updateWorkOrder(woId, { flagged: true });

    await phone.sync();

    expect((await phone.getInspection(woId)).withdrawnClose).not.toBeNull();
  });

  it("refuses a later write and keeps it in the activity", async () => {
    const { stepPath, orderPath, callAsManager } = await closeOrder();

    const response = await callAsManager(`PUT ${stepPath}`, {
      values: { voltage: 1 },
      updatedAt: getTimestamp(),
    });

    expect(response).toEqual({
      status: 409,
      body: { code: "order_closed", message: "Order closed elsewhere" },
    });
    expect((await callAsManager(`GET ${orderPath}/activity`)).body.events.at(-1)).toMatchObject({
      outcome: "refused",
      newValues: { voltage: 1 },
    });
  });

  it("gives another technician the completed order as a summary", async () => {
    const { team, woId, signIn } = await closeOrder();

    const otherPhone = await signIn(team.secondTechnician);

    expect(await otherPhone.getInspection(woId)).toMatchObject({
      hasResults: false,
      stepResults: [],
    });
  });

  it("gives another technician its detail and photos on demand", async () => {
    const { team, woId, signIn } = await closeOrder();
    const otherPhone = await signIn(team.secondTechnician);

    await downloadWorkOrderDetail(otherPhone.workspace, woId);

    const { hasResults, evidence } = await otherPhone.getInspection(woId);
    expect(hasResults).toBe(true);
    await expect(loadMediaUri(otherPhone.workspace, evidence[0]!.remotePath)).resolves.toBeTruthy();
  });

  it("moves a reassigned order, with its results, from one phone to the other", async () => {
    const { team, workOrder, signIn, updateWorkOrder } = await createFixture();
    const [phone, nextPhone] = [await signIn(), await signIn(team.secondTechnician)];
    await completeSteps(phone, workOrder.id, { stepCount: 1 });
    await phone.sync();
    await nextPhone.sync();

    await updateWorkOrder(workOrder.id, { assigneeUid: team.secondTechnician.uid });
    await phone.sync();
    await nextPhone.sync();

    expect((await phone.getInspection(workOrder.id)).isRevoked).toBe(true);
    expect((await nextPhone.getInspection(workOrder.id)).stepStatuses[0]!.isComplete).toBe(true);
  });

  it("serves the report at its share link without a sign-in", async () => {
    const { backend, woId, callAsTechnician } = await closeOrder();

    const { body: link } = await callAsTechnician(`POST /work-orders/${woId}/share`);

    expect((await sendRequest(backend, `GET /r/${link.token}`)).body).toMatch(/^%PDF-/);
  });

  it("ends a revoked link, and lets only a manager create the next", async () => {
    const { backend, woId, callAsTechnician, callAsManager } = await closeOrder();
    const { body: link } = await callAsTechnician(`POST /work-orders/${woId}/share`);

    await callAsManager(`DELETE /work-orders/${woId}/share`);

    expect((await sendRequest(backend, `GET /r/${link.token}`)).status).toBe(404);
    expect((await callAsTechnician(`POST /work-orders/${woId}/share`)).status).toBe(403);
  });
});
