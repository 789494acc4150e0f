import { screen } from "@testing-library/react-native";

import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import {
  closeInspection,
  completeInspection,
  completeSteps,
} from "@/test/support/inspectionActions";
import {
  findButton,
  findField,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { diagnosisScreen } from "@/test/support/pages/inspectionScreens";
import { stopRealTimers } from "@/test/support/timers";

afterEach(() => jest.useRealTimers());

async function openDiagnosis() {
  const { scenario, phone, woId } = await createAssignedOrder();
  await completeSteps(phone, woId);
  await diagnosisScreen.open(phone, woId);
  const { rootCauses } = scenario.team;
  const cause = rootCauses.find(({ category }) => category === "operational")!;
  return { phone, woId, cause, rootCauses };
}

it("lists only the causes of the chosen category", async () => {
  const { cause, rootCauses } = await openDiagnosis();

  await diagnosisScreen.chooseCategory(CAUSE_CATEGORY_APPEARANCE[cause.category].label);

  expect(rootCauses.filter(({ label }) => screen.queryByText(label))).toEqual(
    rootCauses.filter(({ category }) => category === cause.category),
  );
});

it("finds a cause of another category by its code", async () => {
  const { cause } = await openDiagnosis();

  await diagnosisScreen.searchCauses(cause.code.toLowerCase());

  expect(screen.getByText(cause.label)).toBeOnTheScreen();
});

it("keeps the review disabled until a cause is chosen", async () => {
  await openDiagnosis();

  expect(await findButton("Review and close")).toBeDisabled();
});

it("carries the cause to the review", async () => {
  const { cause } = await openDiagnosis();
  await diagnosisScreen.searchCauses(cause.label);
  await diagnosisScreen.chooseCause(cause.label);

  await pressButton("Review and close");

  await findText("Sign-off");
  expect(await findText(`${cause.code} ${cause.label}`)).toBeOnTheScreen();
});

it("keeps the second tap of a double tap on Review and close from closing", async () => {
  const { cause } = await openDiagnosis();
  await diagnosisScreen.searchCauses(cause.label);
  await diagnosisScreen.chooseCause(cause.label);
  stopRealTimers();

  await pressButton("Review and close");

  expect(await findField("Close order")).toBeDisabled();
});

it("saves the notes by itself", async () => {
  const { phone, woId } = await openDiagnosis();

  await diagnosisScreen.enterNotes("Replaced the seal.");

  await waitUntil(async () =>
    expect((await phone.getInspection(woId)).workOrder.diagnosisNotes).toBe("Replaced the seal."),
  );
});

it("marks a cause that was found before on this asset", async () => {
  const { scenario, phone, woId } = await createAssignedOrder();
  const cause = scenario.team.rootCauses.at(-1)!;
  await completeInspection(phone, woId, { rootCauseId: cause.id });
  await closeInspection(phone, woId);
  const { assetId } = (await phone.getInspection(woId)).workOrder;
  const nextOrder = await scenario.createWorkOrder({ assetId });
  await phone.sync();
  await completeSteps(phone, nextOrder.id);

  await diagnosisScreen.open(phone, nextOrder.id);

  expect(screen.getByRole("radio", { name: new RegExp(cause.label) })).toHaveTextContent(
    /Found once before on this asset/,
  );
});
