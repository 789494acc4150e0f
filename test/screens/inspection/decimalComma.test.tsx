import { screen } from "@testing-library/react-native";

import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { buildField, buildStep } from "@/test/support/checklists";
import { findField } from "@/test/support/pages/controls";
import { stepScreen } from "@/test/support/pages/inspectionScreens";
import { createScenario } from "@/test/support/scenario";

// The module reads the device's locale once, as it loads.
jest.mock("@/utils/formatNumber", () => {
  const germanFormat = new Intl.NumberFormat("de-DE", { maximumFractionDigits: 1 });
  jest.spyOn(Intl, "NumberFormat").mockReturnValueOnce(germanFormat);
  return jest.requireActual("@/utils/formatNumber");
});

async function createOrder() {
  const fields = [buildField({ unit: "V", min: 0.5, max: 26.4 })];
  const scenario = await createScenario([buildStep({ fields })]);
  return { scenario, woId: (await scenario.createWorkOrder()).id };
}

it("writes the range error with a decimal comma", async () => {
  const { scenario, woId } = await createOrder();
  await stepScreen.open(await scenario.signIn(), woId, "step");

  await stepScreen.enterMeasurement("Voltage", "80");

  expect(screen.getByText("Value must be between 0,5 and 26,4 V")).toBeOnTheScreen();
});

it("shows a value from another phone with a decimal comma", async () => {
  const { scenario, woId } = await createOrder();
  const managerPhone = await scenario.signIn(scenario.team.manager);
  await saveStepInputs(managerPhone.workspace, { woId, stepId: "step" }, { voltage: "24.1" });
  await managerPhone.sync();

  await stepScreen.open(await scenario.signIn(), woId, "step");

  expect(await findField("Voltage")).toHaveDisplayValue("24,1");
});
