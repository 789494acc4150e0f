import { freeStorage } from "@/services/media/storage";
import { STORAGE_FULL_MESSAGE } from "@/services/userError";
import {
  captureEvidence,
  resumeCapture,
  type UnsavedCaptureError,
} from "@/services/workOrders/captureEvidence";
import { discardCapture } from "@/services/workOrders/pendingCapture";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import type { Phone } from "@/test/support/phone";

/** Runs `action` once, after the next device call named `callName`. */
function runAfterCall(phone: Phone, callName: string, action: () => void | Promise<void>) {
  const stopIntercepting = phone.device.interceptCalls(({ name, phase }) => {
    if (name !== callName || phase !== "after") return;
    stopIntercepting();
    return action();
  });
}

function fillDiskAfterCall(phone: Phone, callName: string) {
  runAfterCall(phone, callName, () => {
    phone.device.disk.isFull = true;
  });
}

function restartAfterCall(phone: Phone, callName: string) {
  return new Promise<void>((resolve) =>
    runAfterCall(phone, callName, () => resolve(phone.restart())),
  );
}

const countFiles = ({ device: { disk } }: Phone) => disk.documents.size + disk.temporaryFiles.size;

describe.each(["camera.capture", "imageProcessor.scaleToFile", "files.moveIn"])(
  "a disk that fills after %s",
  (callName) => {
    async function failCapture() {
      const order = await createAssignedOrder();
      fillDiskAfterCall(order.phone, callName);
      const error = await captureEvidence(order.phone.workspace, order.lockSlot).catch(
        (rejection) => rejection,
      );
      order.phone.device.disk.isFull = false;
      return { ...order, error: error as UnsavedCaptureError };
    }

    it("saves the same photo once there is space", async () => {
      const { phone, woId, error } = await failCapture();

      await resumeCapture(phone.workspace, error.pending);

      expect((await phone.getInspection(woId)).evidence).toHaveLength(1);
      expect(phone.device.camera.captureCount).toBe(1);
    });

    it("leaves no file when the user discards the photo", async () => {
      const { phone, error } = await failCapture();

      await discardCapture(phone.workspace, error.pending);

      expect(countFiles(phone)).toBe(0);
    });
  },
);

describe("the recovery of a capture", () => {
  async function interruptCapture(callName: string) {
    const order = await createAssignedOrder();
    const restart = restartAfterCall(order.phone, callName);
    void captureEvidence(order.phone.workspace, order.lockSlot);
    await restart;
    return order;
  }

  it("keeps the photo for the next start while the disk is full", async () => {
    const { phone, woId } = await interruptCapture("files.moveIn");
    phone.device.disk.isFull = true;
    const recovery = await phone.state.userSession.recoverInterruptedWork();

    await freeStorage(phone.workspace);
    phone.device.disk.isFull = false;
    await phone.restart();
    await phone.state.userSession.recoverInterruptedWork();
    await phone.sync();

    expect(recovery).toEqual({ errorMessage: STORAGE_FULL_MESSAGE });
    expect((await phone.getInspection(woId)).evidence).toMatchObject([{ slotId: "lock" }]);
    expect(await phone.listQueue()).toEqual([]);
  });

  it("tells the user to capture again when the system has purged the file", async () => {
    const { phone } = await interruptCapture("imageProcessor.scaleToFile");
    phone.device.disk.purgeCache();

    const recovery = await phone.state.userSession.recoverInterruptedWork();

    expect(recovery).toEqual({
      errorMessage: "Your last photo could not be recovered. Capture it again.",
    });
  });

  it("does not erase the target of a capture that starts meanwhile", async () => {
    const { phone, woId, lockSlot } = await interruptCapture("imageProcessor.scaleToFile");
    phone.device.camera.queueCapture("hang");
    const cameraOpening = new Promise<void>((resolve) =>
      runAfterCall(phone, "location.requestPermission", resolve),
    );
    runAfterCall(phone, "files.moveIn", () => void captureEvidence(phone.workspace, lockSlot));
    await phone.state.userSession.recoverInterruptedWork();
    await cameraOpening;

    phone.device.camera.setPendingCapture("photo");
    await phone.restart();
    await phone.state.userSession.recoverInterruptedWork();

    expect((await phone.getInspection(woId)).evidence).toHaveLength(2);
  });
});

describe("the files of a capture", () => {
  it("deletes a clip that is too long", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    phone.device.camera.queueCapture({ durationMs: 75_000 });

    const capture = captureEvidence(phone.workspace, { ...lockSlot, mediaType: "video" });

    await expect(capture).rejects.toThrow("75 s long");
    expect(countFiles(phone)).toBe(0);
  });

  it("deletes the photo that a retake replaces", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    const replacedEvidenceId = (await captureEvidence(phone.workspace, lockSlot))!;

    await captureEvidence(phone.workspace, { ...lockSlot, replacedEvidenceId });

    expect(countFiles(phone)).toBe(1);
  });
});
