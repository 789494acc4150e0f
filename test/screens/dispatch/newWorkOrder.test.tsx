import { randomUUID } from "node:crypto";

import { act } from "@testing-library/react-native";

import { scanScreen } from "@/test/support/pages/assetScreens";
import { fillField, findButton, findText, pressButton } from "@/test/support/pages/controls";
import { newWorkOrderScreen, recurrenceSheet } from "@/test/support/pages/dispatchScreens";
import { chooseOption } from "@/test/support/pages/options";
import type { Phone } from "@/test/support/phone";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

const SHORT_REFERENCE_TITLE = /^Work order [0-9A-F]{4}-[0-9A-F]{4}$/;

/** Offline, with two checklists. The pump has had the quarterly one, which now has a version 2. */
async function openForm() {
  const scenario = await createScenario();
  const { template, manager } = scenario.team;
  const pump = await scenario.createAsset({ model: "Pump", qrValue: "NG-1" });
  await scenario.createAsset({ model: "Chiller" });
  await scenario.createWorkOrder({ assetId: pump.id });
  scenario.organization.templates.save({ ...template, version: 2 });
  scenario.organization.templates.save({ ...template, id: randomUUID(), name: "No cooling" });

  const phone = await scenario.signIn(manager);
  phone.device.setOffline(true);
  renderApp(phone);
  await newWorkOrderScreen.open();
  return { scenario, phone, pump };
}

async function createAndGetPayload(phone: Phone) {
  await newWorkOrderScreen.create();
  await findText(SHORT_REFERENCE_TITLE);
  const [item] = await phone.listQueue();
  return item?.payload;
}

it("says what is missing while Create is disabled", async () => {
  await openForm();

  await newWorkOrderScreen.choose("Asset", "Chiller");

  expect(await findText("Still needed: checklist")).toBeOnTheScreen();
  expect(await findButton("Create work order")).toBeDisabled();
});

it("uses the latest version of the checklist last used on the asset", async () => {
  const { scenario, phone } = await openForm();

  await newWorkOrderScreen.choose("Asset", "Pump");

  expect(await createAndGetPayload(phone)).toMatchObject({
    templateId: scenario.team.template.id,
    templateVersion: 2,
  });
});

it("keeps a checklist that the manager chose when the asset changes", async () => {
  await openForm();

  await newWorkOrderScreen.choose("Checklist", "No cooling");
  await newWorkOrderScreen.choose("Asset", "Pump");

  await findButton("Asset, Corvane Pump");
  expect(await findButton("Checklist, No cooling")).toBeOnTheScreen();
});

it("takes the asset from a scan", async () => {
  const { phone } = await openForm();

  await pressButton("Scan asset");
  await scanScreen.scanCode(phone, "NG-1");

  expect(await findButton("Asset, Corvane Pump")).toBeOnTheScreen();
});

it("queues every entered field while offline", async () => {
  const { scenario, phone, pump } = await openForm();
  const deadline = new Date(Date.now() + 9 * 86_400_000);

  await newWorkOrderScreen.choose("Asset", "Pump");
  await newWorkOrderScreen.choose("Assign to", "Day shift");
  await chooseOption("Emergency");
  await pressButton(/^Deadline,/);
  act(() => phone.device.dateTimePicker.pick(deadline));
  await pressButton("Set deadline");
  await pressButton(/^Repeat,/);
  await recurrenceSheet.setRepeat("2", "Weeks");
  await fillField("Description", "Rattles at start-up");

  expect(await createAndGetPayload(phone)).toMatchObject({
    assetId: pump.id,
    assigneeUid: null,
    groupId: scenario.team.groupId,
    priority: "emergency",
    deadline: deadline.toISOString(),
    recurrence: { interval: 2, unit: "week" },
    description: "Rattles at start-up",
  });
});

it("refuses a deadline in the past", async () => {
  const { phone } = await openForm();

  await pressButton(/^Deadline,/);
  act(() => phone.device.dateTimePicker.pick(new Date(Date.now() - 3_600_000)));

  expect(await findButton("Set deadline")).toBeDisabled();
});

it.each(["0", "366", "1.5", ""])("refuses a repeat interval of %j", async (intervalText) => {
  await openForm();

  await pressButton(/^Repeat,/);
  await fillField("Repeat every", intervalText);

  expect(await findText("Enter a whole number from 1 to 365")).toBeOnTheScreen();
  expect(await findButton("Set repeat")).toBeDisabled();
});

it("asks before it drops a started order", async () => {
  await openForm();
  await fillField("Description", "Rattles");

  await pressButton("Go back");

  expect(await findText("Discard your changes?")).toBeOnTheScreen();
});
