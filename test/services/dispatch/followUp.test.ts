import type { WorkOrderWrite } from "@/services/api/types";
import { createFollowUp } from "@/services/dispatch/followUp";
import { createCompletedOrder } from "@/test/support/completedOrder";
import { createScenario } from "@/test/support/scenario";

/** The manager's phone holds only a summary of the order, which failed two checks. */
async function createFailedOrder(fields: Partial<WorkOrderWrite> = {}) {
  const scenario = await createScenario();
  const failed = await createCompletedOrder(scenario, fields, {
    inputs: { locked: false, pressure: "9.5" },
  });
  return { scenario, failed, phone: await scenario.signIn(scenario.team.manager) };
}

it("lists the failed checks of an order that was only a summary", async () => {
  const { phone, failed } = await createFailedOrder();

  const followUpId = await createFollowUp(phone.workspace, failed.id);

  expect((await phone.getInspection(followUpId)).workOrder.description.split("\n")).toEqual([
    `Follow-up of #${failed.number}. Failed checks:`,
    "• Isolate and lock out, Isolator locked: No",
    "• Pressure and voltage, Pressure: 9.5 bar (should be 7 to 8.5 bar)",
  ]);
});

it("sends a high-priority order for the same asset and assignee, with no repeat", async () => {
  const { scenario, phone, failed } = await createFailedOrder({
    recurrence: { interval: 1, unit: "month" },
  });

  const followUpId = await createFollowUp(phone.workspace, failed.id);
  await phone.sync();

  expect(await scenario.fetchWorkOrder(followUpId)).toMatchObject({
    followUpOfId: failed.id,
    assetId: failed.assetId,
    assigneeUid: failed.assigneeUid,
    priority: "high",
    recurrence: null,
  });
});

it("creates one follow-up for two requests at once", async () => {
  const { phone, failed } = await createFailedOrder();

  const [firstId, secondId] = await Promise.all([
    createFollowUp(phone.workspace, failed.id),
    createFollowUp(phone.workspace, failed.id),
  ]);

  expect(secondId).toBe(firstId);
});

it("asks for a connection when the failed checks are not on the phone", async () => {
  const { phone, failed } = await createFailedOrder();
  phone.device.setOffline(true);

  await expect(createFollowUp(phone.workspace, failed.id)).rejects.toThrow("Connect and try again");
  expect(await phone.listQueue()).toEqual([]);
});

it("leaves the follow-up unassigned when the assignee has been removed", async () => {
  const { scenario, phone, failed } = await createFailedOrder();
  scenario.organization.updateMember(scenario.team.technician.uid, { active: false });
  await phone.sync();

  const followUpId = await createFollowUp(phone.workspace, failed.id);

  expect((await phone.getInspection(followUpId)).workOrder.assigneeUid).toBeNull();
});
