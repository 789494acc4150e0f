import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildStep } from "@/test/support/checklists";
import { findText, pressButton } from "@/test/support/pages/controls";
import { stepScreen } from "@/test/support/pages/inspectionScreens";
import { createScenario } from "@/test/support/scenario";
import { stopRealTimers } from "@/test/support/timers";

afterEach(() => jest.useRealTimers());

/** Steps with no field are complete from the start, so their Next button is enabled. */
async function openInstructionSteps() {
  const scenario = await createScenario(
    ["Isolate", "Vent", "Restore"].map((title, order) => buildStep({ id: title, title, order })),
  );
  const { id: woId } = await scenario.createWorkOrder({ status: "in_progress" });
  await stepScreen.open(await scenario.signIn(), woId, "Isolate");
}

it("moves one step for a double tap on Next", async () => {
  await openInstructionSteps();
  stopRealTimers();
  await pressButton("Next");
  await findText("Step 2 of 3");

  await act(async () => fireEvent.press(stepScreen.getNextButton()));

  expect(screen.getByText("Step 2 of 3")).toBeOnTheScreen();
});

it("moves on again after a pause", async () => {
  await openInstructionSteps();
  await pressButton("Next");

  await pressButton("Next");

  expect(await findText("Step 3 of 3")).toBeOnTheScreen();
});

it("announces the step that replaces the previous one", async () => {
  await openInstructionSteps();

  await pressButton("Next");

  await findText("Step 2 of 3");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Step 2 of 3, Vent");
});
