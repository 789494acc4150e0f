import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import type { FieldDef } from "@/domain/checklist";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import { buildField, buildStep } from "@/test/support/checklists";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import { findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import { stepScreen } from "@/test/support/pages/inspectionScreens";
import { createScenario } from "@/test/support/scenario";

const VOLTAGE = buildField({ unit: "V", min: 0, max: 50 });
const PASS_CHECK = buildField({ id: "guards", label: "Guards", type: "bool", passCheck: true });

async function openStepWith(...fields: FieldDef[]) {
  const scenario = await createScenario([buildStep({ fields })]);
  const { id: woId } = await scenario.createWorkOrder();
  const phone = await scenario.signIn();
  await stepScreen.open(phone, woId, "step");

  const waitForValues = (values: object) =>
    waitUntil(async () =>
      expect((await phone.getInspection(woId)).stepResults[0]?.values).toEqual(values),
    );
  return { scenario, phone, woId, waitForValues };
}

describe("a number field", () => {
  it("acceptance 4: rejects 80 V in a field of 0 to 50 V and keeps the step incomplete", async () => {
    const { phone, woId, waitForValues } = await openStepWith(VOLTAGE);

    await stepScreen.enterMeasurement("Voltage", "80");

    expect(screen.getByText("Value must be between 0 and 50 V")).toBeOnTheScreen();
    expect(stepScreen.getNextButton()).toBeDisabled();
    await waitForValues({});
    expect((await phone.getInspection(woId)).workOrder).toMatchObject({
      progress: 0,
      failed: false,
    });
  });

  it.each(["12,5", " 12.5 "])("field case: stores %p as 12.5", async (text) => {
    const { waitForValues } = await openStepWith(VOLTAGE);

    await stepScreen.enterMeasurement("Voltage", text);
    await stepScreen.leaveField("Voltage");

    await waitForValues({ voltage: 12.5 });
  });

  it.each(["1,2,3", "12abc"])("field case: shows an error for %p", async (text) => {
    await openStepWith(VOLTAGE);

    await stepScreen.enterMeasurement("Voltage", text);

    expect(screen.getByText("Enter a valid number")).toBeOnTheScreen();
    expect(stepScreen.getNextButton()).toBeDisabled();
  });

  it("field case: takes −18.5 °C from the keypad and the sign button", async () => {
    const field = buildField({ id: "coil", label: "Coil", unit: "°C", min: -30, max: -10 });
    const { waitForValues } = await openStepWith(field);

    await stepScreen.enterMeasurement("Coil", "18.5");
    await pressButton("Change the sign of Coil");

    await waitForValues({ coil: -18.5 });
  });

  it("has no sign button when its range has no negative value", async () => {
    await openStepWith(VOLTAGE);

    expect(screen.queryByLabelText("Change the sign of Voltage")).toBeNull();
  });

  it("accepts a value outside the pass range, and fails the order", async () => {
    await openStepWith({ ...VOLTAGE, passMin: 21, passMax: 26 });

    await stepScreen.enterMeasurement("Voltage", "30");

    expect(screen.getByText(/^Out of tolerance/)).toBeOnTheScreen();
    expect(stepScreen.getNextButton()).toBeEnabled();
    await pressButton("Back");
    expect(await findText("Failed")).toBeOnTheScreen();
  });

  it("blocks the step with rejected text even when it is optional", async () => {
    await openStepWith({ ...VOLTAGE, required: false });

    await stepScreen.enterMeasurement("Voltage", "80");

    expect(screen.getByText("Still needed: voltage")).toBeOnTheScreen();
  });

  it("shows the asset's previous reading with a trend", async () => {
    const { scenario, phone, woId } = await createAssignedOrder();
    await completeInspection(phone, woId, { inputs: { pressure: "7.6" } });
    await closeInspection(phone, woId);
    const { assetId } = (await phone.getInspection(woId)).workOrder;
    const nextOrder = await scenario.createWorkOrder({ assetId });
    await phone.sync();
    await completeSteps(phone, nextOrder.id, { stepCount: 1 });
    await stepScreen.open(phone, nextOrder.id, "measure");

    await stepScreen.enterMeasurement("Pressure", "8.2");

    expect(await findText(/^Last time 7.6 bar · /)).toBeOnTheScreen();
    expect(screen.getByTestId("sparkline", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("passes the focus to the next field with a text input", async () => {
    await openStepWith(VOLTAGE, PASS_CHECK, buildField({ id: "current", label: "Current" }));
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    fireEvent(screen.getByLabelText("Voltage"), "submitEditing");

    await waitUntil(() => expect(focus).toHaveBeenCalled());
    expect(focus.mock.contexts[0]).toMatchObject({ props: { "aria-label": "Current" } });
  });
});

describe("empty values", () => {
  it("field case: takes spaces for no answer", async () => {
    await openStepWith(buildField({ label: "Remarks", type: "text" }));

    await stepScreen.enterMeasurement("Remarks", "   ");

    expect(screen.getByText("Still needed: remarks")).toBeOnTheScreen();
  });

  it("field case: takes 0 and No for answers", async () => {
    const { waitForValues } = await openStepWith(VOLTAGE, PASS_CHECK);

    await stepScreen.enterMeasurement("Voltage", "0");
    await stepScreen.chooseAnswer("Guards", "No");

    expect(stepScreen.getNextButton()).toBeEnabled();
    await waitForValues({ voltage: 0, guards: false });
  });

  it("clears an optional choice that is chosen again", async () => {
    const belt = buildField({ label: "Belt", type: "choice", options: ["Good"], required: false });
    await openStepWith(belt);
    await stepScreen.chooseAnswer("Belt", "Good");

    await stepScreen.chooseAnswer("Belt", "Good");

    expect(screen.getByRole("radio", { name: "Good" })).not.toBeChecked();
  });
});

describe("a pass check set to No, then Yes", () => {
  async function correctPassCheck({ flagged }: { flagged: boolean }) {
    const { scenario, phone, woId, waitForValues } = await openStepWith(PASS_CHECK);
    await scenario.updateWorkOrder(woId, { flagged });
    await stepScreen.chooseAnswer("Guards", "No");
    await waitForValues({ guards: false });
    await stepScreen.chooseAnswer("Guards", "Yes");
    await pressButton("Back");
    await findText("1 check");
    await waitUntil(async () => expect(await phone.listQueue()).toEqual([]));
  }

  it("field case: clears the failure", async () => {
    await correctPassCheck({ flagged: false });

    expect(screen.queryByText("Failed")).toBeNull();
  });

  it("field case: keeps the failure of an order that a manager flagged", async () => {
    await correctPassCheck({ flagged: true });

    expect(await findText("Failed")).toBeOnTheScreen();
  });
});

it("renders only the edited field of a 40-field step, through typing and saving", async () => {
  const labels = Array.from({ length: 40 }, (_, index) => `Reading ${index}`);
  await openStepWith(...labels.map((label, index) => buildField({ id: `field-${index}`, label })));
  // React gives an element a new props object each time that its parent renders.
  const getProps = () => labels.map((label) => screen.getByLabelText(label).props);
  const initialProps = getProps();

  await stepScreen.enterMeasurement("Reading 1", "12");
  await findText(/Step 1 of 1 · (Saved locally|Synced)/);

  const renderedLabels = getProps()
    .filter((props, index) => props !== initialProps[index])
    .map((props) => props["aria-label"]);
  expect(renderedLabels).toEqual(["Reading 1"]);
});
