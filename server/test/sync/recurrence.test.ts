import { expect, it } from "vitest";

import { getNextDeadline } from "@domain/recurrence";

import { insertGroup, insertTemplate } from "../support/builders";
import { createScenario, updateMember } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const MONTHLY = { interval: 1, unit: "month" } as const;

async function createSeries() {
  const scenario = await createScenario(server, { recurrence: MONTHLY, description: "Service" });
  async function listOpenOrders() {
    const { workOrders } = await scenario.manager.pull();
    return workOrders.filter(({ status }) => status === "open");
  }
  return { ...scenario, listOpenOrders };
}

it("creates the next order when the close is accepted", async () => {
  const { team, technician, woId, listOpenOrders } = await createSeries();

  await technician.closeWorkOrder(woId);

  expect(await listOpenOrders()).toMatchObject([
    {
      number: 1002,
      assetId: team.asset.id,
      assigneeUid: team.technician.uid,
      description: "Service",
      recurrence: MONTHLY,
      deadline: "2100-02-28T09:00:00.000Z",
    },
  ]);
});

it("creates one order when the close is sent several times at once", async () => {
  const { technician, woId, listOpenOrders } = await createSeries();
  const body = await technician.prepareClose(woId);

  await Promise.all(
    ["a", "a", "b", undefined].map((key) => technician.putWorkOrder(woId, body, key)),
  );

  expect(await listOpenOrders()).toHaveLength(1);
});

it("uses the latest template version", async () => {
  const { team, technician, woId, listOpenOrders } = await createSeries();
  await insertTemplate(server, team.orgId, { id: team.template.id, version: 2 });

  await technician.closeWorkOrder(woId);

  expect(await listOpenOrders()).toMatchObject([{ templateVersion: 2 }]);
});

it("returns a claimed order to its group", async () => {
  const { orgId, manager, addTechnician, woId, listOpenOrders } = await createSeries();
  const group = await insertGroup(server, orgId);
  await manager.putWorkOrder(woId, { assigneeUid: null, groupId: group.id });

  await (await addTechnician([group.id])).closeWorkOrder(woId);

  expect(await listOpenOrders()).toMatchObject([{ assigneeUid: null, groupId: group.id }]);
});

it("leaves the next order unassigned when the assignee has been removed", async () => {
  const { team, manager, woId, listOpenOrders } = await createSeries();
  await updateMember(server, team.technician, { active: false });

  await manager.closeWorkOrder(woId);

  expect(await listOpenOrders()).toMatchObject([{ assigneeUid: null }]);
});

it("creates nothing after a manager stops the series", async () => {
  const { manager, technician, woId, listOpenOrders } = await createSeries();
  await manager.putWorkOrder(woId, { recurrence: null });

  await technician.closeWorkOrder(woId);

  expect(await listOpenOrders()).toEqual([]);
});

it.each([
  { interval: 10, unit: "day", expected: "2024-04-10" },
  { interval: 2, unit: "week", expected: "2024-04-10" },
  { interval: 1, unit: "month", expected: "2024-04-30" },
  { interval: 13, unit: "month", expected: "2025-02-28" },
] as const)(
  "skips the occurrences that a late close missed: every $interval $unit",
  ({ expected, ...recurrence }) => {
    const deadline = getNextDeadline("2024-01-31T09:00:00.000Z", recurrence, Date.UTC(2024, 3, 1));

    expect(deadline).toBe(`${expected}T09:00:00.000Z`);
  },
);
