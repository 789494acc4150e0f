import { findLocalMediaUri, loadMediaUri } from "@/services/media/mediaFiles";
import { freeStorage } from "@/services/media/storage";
import { getErrorMessage, STORAGE_FULL_MESSAGE } from "@/services/userError";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { closeInspection, completeInspection } from "@/test/support/inspectionActions";

async function createClosedOrder() {
  const order = await createAssignedOrder();
  await completeInspection(order.phone, order.woId);
  await closeInspection(order.phone, order.woId);
  const [photo] = (await order.phone.getInspection(order.woId)).evidence;
  return { ...order, photoPath: photo!.remotePath };
}

describe("freeing storage", () => {
  it("keeps the uploaded photos of an order that is still active", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    await phone.sync();

    expect(await freeStorage(phone.workspace)).toBe(0);
  });

  it("keeps the files of a close that the server has not accepted", async () => {
    const { phone } = await createClosedOrder();
    phone.device.network.dropNextRequest("/batch");
    await phone.sync();

    expect(await freeStorage(phone.workspace)).toBe(0);
  });

  it("deletes the files of a closed and synced order", async () => {
    const { phone } = await createClosedOrder();
    await phone.sync();

    await freeStorage(phone.workspace);

    expect(phone.device.disk.documents.size).toBe(0);
  });
});

describe("downloading media", () => {
  async function createOrderWithFreedPhoto() {
    const order = await createClosedOrder();
    await order.phone.sync();
    await freeStorage(order.phone.workspace);
    return order;
  }

  it("brings a freed photo back", async () => {
    const { scenario, phone, photoPath } = await createOrderWithFreedPhoto();

    const uri = await loadMediaUri(phone.workspace, photoPath);

    expect(phone.device.disk.readFile(uri)).toEqual(scenario.organization.media.get(photoPath));
  });

  it("does not cache bytes with another hash", async () => {
    const { phone, photoPath } = await createOrderWithFreedPhoto();
    phone.device.network.replaceNextResponse("GET /media", new Response("<html>Log in</html>"));

    await expect(loadMediaUri(phone.workspace, photoPath)).rejects.toThrow("Wi-Fi");

    expect(await findLocalMediaUri(phone.workspace, photoPath)).toBeNull();
  });

  it("says that the disk is full, and not that the phone is offline", async () => {
    const { phone, photoPath } = await createOrderWithFreedPhoto();
    phone.device.disk.isFull = true;

    const message = await loadMediaUri(phone.workspace, photoPath).catch(getErrorMessage);

    expect(message).toBe(STORAGE_FULL_MESSAGE);
  });

  it("stores nothing when the user signs out before the file arrives", async () => {
    const { phone, photoPath } = await createOrderWithFreedPhoto();
    phone.device.network.interceptNext("GET /media", async (request, send) => {
      const response = await send(request);
      await phone.runtime.session.signOut();
      return response;
    });

    await Promise.allSettled([loadMediaUri(phone.workspace, photoPath)]);

    expect(phone.device.disk.documents.size).toBe(0);
  });

  it("gives a new assignee the earlier photos during the sync", async () => {
    const { scenario, phone, woId, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    await phone.sync();
    await scenario.updateWorkOrder(woId, { assigneeUid: scenario.team.secondTechnician.uid });

    const nextPhone = await scenario.signIn(scenario.team.secondTechnician);

    expect(nextPhone.device.disk.documents.size).toBe(1);
  });
});

describe("a full disk", () => {
  it("fails a save with a clear message and keeps the earlier value", async () => {
    const { phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    phone.device.disk.isFull = true;

    const message = await saveStepInputs(phone.workspace, measureStep, { voltage: "25" }).catch(
      getErrorMessage,
    );

    expect(message).toBe(STORAGE_FULL_MESSAGE);
    expect((await phone.getInspection(woId)).stepResults[0]!.values).toEqual({ voltage: 24 });
  });

  it("fails a capture with a clear message", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    phone.device.disk.isFull = true;

    expect(await captureEvidence(phone.workspace, lockSlot).catch(getErrorMessage)).toBe(
      STORAGE_FULL_MESSAGE,
    );
  });
});
