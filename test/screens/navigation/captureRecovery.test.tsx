import { act, screen } from "@testing-library/react-native";

import type { CaptureRecovery } from "@/services/auth/userSession";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { findTab, findText, pressButton } from "@/test/support/pages/controls";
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

it("shows no error for a recovery that fails after a sign-out", async () => {
  const { phone } = await createAssignedOrder();
  let finishRecovery!: (recovery: CaptureRecovery) => void;
  jest
    .spyOn(phone.state.userSession, "recoverInterruptedWork")
    .mockReturnValue(new Promise((resolve) => (finishRecovery = resolve)));
  renderApp(phone);
  await findTab("Panel");
  await act(() => phone.runtime.session.signOut());

  await act(async () => finishRecovery({ errorMessage: "The recovery failed." }));

  expect(screen.queryByText("The recovery failed.")).not.toBeOnTheScreen();
});
