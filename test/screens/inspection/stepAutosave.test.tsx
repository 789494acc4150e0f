import { act, screen } from "@testing-library/react-native";

import { STORAGE_FULL_MESSAGE } from "@/services/userError";
import { getInspection } from "@/services/workOrders/inspection";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { getStepValues } from "@/services/workOrders/stepState";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { DEFAULT_STEPS } from "@/test/support/checklists";
import { completeSteps } from "@/test/support/inspectionActions";
import { findField, findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import { stepScreen } from "@/test/support/pages/inspectionScreens";

async function openMeasureStep() {
  const order = await createAssignedOrder();
  const { phone, woId } = order;
  await completeSteps(phone, woId, { stepCount: 1 });
  await phone.sync();
  phone.device.setOffline(true);
  await stepScreen.open(phone, woId, "measure");
  const getValues = async () => getStepValues(await phone.getInspection(woId), "measure");
  return { ...order, getValues };
}

it("acceptance 3: keeps a typed measurement when the app is killed", async () => {
  const { phone, woId } = await openMeasureStep();
  await stepScreen.enterMeasurement("Voltage", "24,10");
  await findText("Step 2 of 3 · Saved locally");

  await stepScreen.killAndReopen(phone, woId);

  expect(await findField("Voltage")).toHaveDisplayValue("24,10");
});

it("keeps rejected text and its error when the app is killed", async () => {
  const { phone, woId } = await openMeasureStep();
  await stepScreen.enterMeasurement("Voltage", "80");
  await findText("Step 2 of 3 · Saved locally");

  await stepScreen.killAndReopen(phone, woId);

  expect(await findText("Value must be between 0 and 50 V")).toBeOnTheScreen();
});

it.each([
  ["the field loses the focus", () => stepScreen.leaveField("Voltage")],
  ["the user goes back", () => pressButton("Go back")],
  ["the screen unmounts", async () => act(async () => screen.unmount())],
])("saves at once when %s", async (_, leave) => {
  const { getValues } = await openMeasureStep();
  await stepScreen.enterMeasurement("Voltage", "24");

  await leave();

  expect(await getValues()).toEqual({ voltage: 24 });
});

it("saves at once when the app goes to the background", async () => {
  const { phone, getValues } = await openMeasureStep();
  await stepScreen.enterMeasurement("Voltage", "24");

  await act(async () => phone.device.syncTriggers.emitAppStateChange(false));

  expect(await getValues()).toEqual({ voltage: 24 });
});

it("keeps the text being typed when the sign-in expires", async () => {
  const { scenario, phone, woId } = await openMeasureStep();
  const { database, orgId, uid } = phone.workspace;
  await stepScreen.enterMeasurement("Voltage", "24");

  scenario.api.accounts.endSignIns(uid);
  await act(async () => phone.device.setOffline(false));
  await findField("Password");

  const inspection = await database.read((reader) => getInspection(reader, orgId, woId));
  expect(getStepValues(inspection, "measure")).toEqual({ voltage: 24 });
});

it("keeps the text being typed when the organization changes", async () => {
  const { scenario, phone, woId } = await openMeasureStep();
  const { database, orgId, uid } = phone.workspace;
  const otherTeam = await scenario.api.createTeam(DEFAULT_STEPS, "Eastbank");
  scenario.api.addMember(otherTeam.orgId, uid, "technician");
  await stepScreen.enterMeasurement("Voltage", "24");

  phone.device.network.isOffline = false;
  await act(() => phone.runtime.session.refreshAccount(otherTeam.orgId));
  await findText("Eastbank");

  const inspection = await database.read((reader) => getInspection(reader, orgId, woId));
  expect(getStepValues(inspection, "measure")).toEqual({ voltage: 24 });
});

it("opens the next step straight after the last keystroke", async () => {
  await openMeasureStep();
  await stepScreen.enterMeasurement("Voltage", "24");
  await stepScreen.enterMeasurement("Pressure", "8");

  await pressButton("Next");

  expect(await findText("Step 3 of 3")).toBeOnTheScreen();
});

it("shows another device's value in an untouched field, and keeps the field being typed", async () => {
  const { scenario, phone, measureStep } = await openMeasureStep();
  const managerPhone = await scenario.signIn(scenario.team.manager);
  await saveStepInputs(managerPhone.workspace, measureStep, { voltage: "12", pressure: "8" });
  await managerPhone.sync();
  await stepScreen.enterMeasurement("Voltage", "24");

  await act(async () => phone.device.setOffline(false));

  await waitUntil(() => expect(screen.getByLabelText("Pressure")).toHaveDisplayValue("8"));
  expect(screen.getByLabelText("Voltage")).toHaveDisplayValue("24");
});

describe("on a full disk", () => {
  async function failToSave() {
    const order = await openMeasureStep();
    order.phone.device.disk.isFull = true;
    await stepScreen.enterMeasurement("Voltage", "24");
    await stepScreen.leaveField("Voltage");
    await findText(STORAGE_FULL_MESSAGE);
    return order;
  }

  it("saves the value once there is space", async () => {
    const { phone, getValues } = await failToSave();
    phone.device.disk.isFull = false;

    await pressButton("Save again");

    await findText("Step 2 of 3 · Saved locally");
    expect(await getValues()).toEqual({ voltage: 24 });
  });

  it("asks before the user leaves", async () => {
    await failToSave();

    await pressButton("Go back");

    expect(await findText("Leave without saving?")).toBeOnTheScreen();
  });
});
