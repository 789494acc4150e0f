import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import type { WorkOrderWrite } from "@/services/api/types";
import { fillField, findText, pressButton, waitUntil } from "@/test/support/pages/controls";
import { recurrenceSheet, workOrderMenu } from "@/test/support/pages/dispatchScreens";
import { chooseOption } from "@/test/support/pages/options";
import { panelScreen } from "@/test/support/pages/panelScreen";
import type { Phone } from "@/test/support/phone";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

async function openOrderOffline(
  fields: Partial<WorkOrderWrite> = {},
  role: "manager" | "technician" = "manager",
) {
  const scenario = await createScenario();
  const { number } = await scenario.createWorkOrder(fields);
  const phone = await scenario.signIn(scenario.team[role]);
  phone.device.setOffline(true);
  renderApp(phone);
  await panelScreen.openFirstOrder();
  await findText(`Work order #${number}`);
  return { team: scenario.team, phone, number };
}

/** Waits until the queue holds one write, with these fields and no other. */
function waitForQueuedChanges(phone: Phone, changes: object) {
  return waitUntil(async () =>
    expect((await phone.listQueue()).map((item) => item.payload)).toEqual([
      { ...changes, updatedAt: expect.any(String) },
    ]),
  );
}

it("is not offered to a technician", async () => {
  await openOrderOffline({}, "technician");

  expect(screen.queryByRole("button", { name: "Manage work order" })).toBeNull();
});

it("reassigns an order from a person to a group", async () => {
  const { phone, team } = await openOrderOffline();

  await workOrderMenu.choose("Reassign");
  await chooseOption("Day shift");

  await waitForQueuedChanges(phone, { assigneeUid: null, groupId: team.groupId });
});

it("changes the priority", async () => {
  const { phone } = await openOrderOffline();

  await workOrderMenu.choose("Change priority");
  await chooseOption("Emergency");

  await waitForQueuedChanges(phone, { priority: "emergency" });
});

it("changes the deadline to a preset", async () => {
  const { phone } = await openOrderOffline();
  const expectedDeadline = new Date();
  expectedDeadline.setDate(expectedDeadline.getDate() + 7);
  expectedDeadline.setHours(17, 0, 0, 0);

  await workOrderMenu.choose("Change deadline");
  await pressButton("In a week");
  await pressButton("Set deadline");

  await waitForQueuedChanges(phone, { deadline: expectedDeadline.toISOString() });
});

it.each([
  ["Flag as failed", true],
  ["Remove failed flag", false],
])("%s sets the flag to %s", async (actionLabel, flagged) => {
  const { phone } = await openOrderOffline({ flagged: !flagged });

  await workOrderMenu.choose(actionLabel);

  await waitForQueuedChanges(phone, { flagged });
});

describe("description", () => {
  it("saves a new one", async () => {
    const { phone } = await openOrderOffline();

    await workOrderMenu.choose("Edit description");
    await fillField("Description", "Bring a ladder");
    await pressButton("Save description");

    await waitForQueuedChanges(phone, { description: "Bring a ladder" });
  });

  it("asks before it drops typed text", async () => {
    await openOrderOffline();

    await workOrderMenu.choose("Edit description");
    await fillField("Description", "Bring a ladder");
    await pressButton("Close");

    expect(await findText("Discard your changes?")).toBeOnTheScreen();
  });

  it("asks inside the sheet, since iOS cannot dismiss two modals at once", async () => {
    await openOrderOffline();

    await workOrderMenu.choose("Edit description");
    await fillField("Description", "Bring a ladder");
    await pressButton("Close");

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});

describe("repeat", () => {
  it("starts a series", async () => {
    const { phone } = await openOrderOffline();

    await workOrderMenu.choose("Repeat this order");
    await recurrenceSheet.setRepeat("3", "Months");

    await waitForQueuedChanges(phone, { recurrence: { interval: 3, unit: "month" } });
  });

  it("stops a series", async () => {
    const { phone } = await openOrderOffline({ recurrence: { interval: 1, unit: "week" } });

    await workOrderMenu.choose("Change or stop repeat");
    await pressButton("Stop repeating");

    await waitForQueuedChanges(phone, { recurrence: null });
  });
});

describe("follow-up", () => {
  it("opens a new follow-up of a failed order", async () => {
    const { number } = await openOrderOffline({ flagged: true });

    await workOrderMenu.choose("Create follow-up");

    expect(await findText(new RegExp(`^Follow-up of #${number}\\.`))).toBeOnTheScreen();
  });

  it("is not offered for an order that has not failed", async () => {
    await openOrderOffline();

    await pressButton("Manage work order");

    expect(screen.queryByRole("button", { name: "Create follow-up" })).toBeNull();
  });
});
