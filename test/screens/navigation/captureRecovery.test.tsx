import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { findText, pressButton } from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";

it("leads to the step of a photo that was recovered at start", async () => {
  const { phone, lockSlot } = await createAssignedOrder();
  phone.device.camera.queueCapture("hang");
  await new Promise<void>((resolve) => {
    phone.device.interceptCalls(({ name }) => (name === "camera.capture" ? resolve() : undefined));
    void captureEvidence(phone.workspace, lockSlot);
  });
  await phone.restart();
  phone.device.camera.setPendingCapture("photo");
  renderApp(phone);

  await pressButton("Open step");

  expect(await findText("Lock and tag on the isolator")).toBeOnTheScreen();
});
