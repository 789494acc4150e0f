import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { createAssignedOrder } from "@/test/support/assignedOrder";

describe("a capture that the end of the app interrupts", () => {
  it.each([
    ["photo", "imageProcessor.scaleToFile"],
    ["photo", "files.getDigest"],
    ["photo", "files.moveIn"],
    ["video", "imageProcessor.createVideoPoster"],
    ["video", "files.moveIn"],
    ["video", "files.deleteTemporaryFile"],
  ] as const)(
    "saves the %s exactly once when the app dies after %s",
    async (mediaType, callName) => {
      const { phone, woId, lockSlot } = await createAssignedOrder();
      await new Promise<void>((resolve) => {
        const stopIntercepting = phone.device.interceptCalls(({ name, phase }) => {
          if (name !== callName || phase !== "after") return;
          stopIntercepting();
          resolve(phone.restart());
        });
        void captureEvidence(phone.workspace, { ...lockSlot, mediaType });
      });

      await phone.state.userSession.recoverInterruptedWork();

      expect((await phone.getInspection(woId)).evidence).toMatchObject([
        { mediaType, slotId: "lock" },
      ]);
    },
  );
});
