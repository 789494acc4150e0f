import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { startWorkOrder } from "@/services/workOrders/workOrderCommands";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import { setInitialLink } from "@/test/support/links";
import { findButton, findText, pressButton } from "@/test/support/pages/controls";
import { stepScreen, workOrderScreen } from "@/test/support/pages/inspectionScreens";
import { renderApp } from "@/test/support/renderApp";

/** The second technician has only the summary of an order that the first one closed. */
async function createOrderInHistory() {
  const { scenario, phone, woId } = await createAssignedOrder();
  await completeInspection(phone, woId, { inputs: { pressure: "7.6" } });
  await closeInspection(phone, woId);
  await phone.sync();
  return { woId, phone: await scenario.signIn(scenario.team.secondTechnician) };
}

describe("the primary action", () => {
  it("starts an open order at its first step", async () => {
    const { phone, woId } = await createAssignedOrder();
    await workOrderScreen.open(phone, woId);

    await pressButton("Start");

    expect(await findText("Step 1 of 3")).toBeOnTheScreen();
    expect((await phone.getInspection(woId)).workOrder.status).toBe("in_progress");
  });

  it("continues at the first incomplete step", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId, { stepCount: 1 });
    await workOrderScreen.open(phone, woId);

    await pressButton("Continue step 2");

    expect(await findText("Step 2 of 3")).toBeOnTheScreen();
  });

  it("asks for the diagnosis once every step is complete", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId);

    await workOrderScreen.open(phone, woId);

    expect(screen.getByLabelText("Diagnosis")).toBeEnabled();
  });
});

it("tells a screen reader which steps are complete", async () => {
  const { phone, woId } = await createAssignedOrder();
  await completeSteps(phone, woId, { stepCount: 1 });

  await workOrderScreen.open(phone, woId);

  expect(await workOrderScreen.findStep("Isolate and lock out")).toHaveAccessibleName(
    "Isolate and lock out, complete, 1 check · 1 photo",
  );
});

describe("locked steps", () => {
  it("acceptance 2: does not open step 3 while step 2 is incomplete", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId, { stepCount: 1 });
    await workOrderScreen.open(phone, woId);
    const stepRow = await workOrderScreen.findStep("Restore and clean up");

    await act(async () => fireEvent.press(stepRow));

    expect(stepRow).toHaveTextContent(/Opens after step 2/);
    expect(screen.queryByText("Belt")).toBeNull();
  });

  it("keeps a locked step closed to a link", async () => {
    const { phone, woId } = await createAssignedOrder();

    await stepScreen.open(phone, woId, "restore");

    expect(screen.getByText("This step is locked")).toBeOnTheScreen();
    expect(screen.queryByText("Belt")).toBeNull();
  });

  it("locks the later steps again when an edit makes a step incomplete", async () => {
    const { phone, woId } = await createAssignedOrder();
    await completeSteps(phone, woId);
    await stepScreen.open(phone, woId, "measure");

    await stepScreen.enterMeasurement("Voltage", "");
    await pressButton("Go back");

    await findButton("Continue step 2");
    expect(await workOrderScreen.findStep("Restore and clean up")).toBeDisabled();
  });
});

describe("a completed order", () => {
  it("downloads its answers and shows them read-only", async () => {
    const { phone, woId } = await createOrderInHistory();
    await workOrderScreen.open(phone, woId);

    await workOrderScreen.openStep("Pressure and voltage");

    expect(await findText("7.6 bar")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Pressure")).toBeNull();
  });

  it("shows the readings of its summary while offline", async () => {
    const { phone, woId } = await createOrderInHistory();
    phone.device.setOffline(true);

    await workOrderScreen.open(phone, woId);

    expect(await findText("Only the summary is on this phone")).toBeOnTheScreen();
    expect(screen.getByText("7.6 bar")).toBeOnTheScreen();
  });
});

it("says so when the order is not on this phone", async () => {
  const { phone } = await createAssignedOrder();
  setInitialLink("torquemark://work-orders/unknown");

  renderApp(phone);

  expect(await findText("This order is not on this phone")).toBeOnTheScreen();
});

it("says so when the order is reassigned", async () => {
  const { scenario, phone, woId } = await createAssignedOrder();
  await workOrderScreen.open(phone, woId);

  await scenario.updateWorkOrder(woId, { assigneeUid: scenario.team.secondTechnician.uid });
  await act(() => phone.sync());

  expect(await findText("This order was reassigned")).toBeOnTheScreen();
});

it("names the member who holds a group order", async () => {
  const { scenario, phone } = await createAssignedOrder();
  const { groupId, secondTechnician } = scenario.team;
  const { id: woId } = await scenario.createWorkOrder({ assigneeUid: null, groupId });
  const holderPhone = await scenario.signIn(secondTechnician);
  await startWorkOrder(holderPhone.workspace, woId);
  await holderPhone.sync();
  await phone.sync();

  await workOrderScreen.open(phone, woId);

  const holderName = holderPhone.state.user.displayName;
  expect(await findText(new RegExp(`^${holderName} holds this order`))).toBeOnTheScreen();
});

it("shows what changed since a withdrawn report", async () => {
  const { scenario, phone, woId, measureStep } = await createAssignedOrder();
  await completeInspection(phone, woId, { inputs: { voltage: "24" } });
  await phone.sync();
  await closeInspection(phone, woId);
  const managerPhone = await scenario.signIn(scenario.team.manager);
  await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "26" });
  await managerPhone.sync();

  await workOrderScreen.open(phone, woId);

  expect(await findText(/Voltage: 24 V → 26 V/)).toBeOnTheScreen();
});
