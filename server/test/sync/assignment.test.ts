import { expect, it } from "vitest";

import { insertGroup } from "../support/builders";
import { createScenario, getTime, updateMember } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

async function createGroupScenario() {
  const { orgId, manager, addTechnician } = await createScenario(server);
  const group = await insertGroup(server, orgId);
  const { id } = await manager.createWorkOrder({ assigneeUid: null, groupId: group.id });
  const first = await addTechnician([group.id]);
  const second = await addTechnician([group.id]);
  return { manager, first, second, woId: id };
}

it("forbids a technician who never had the order to write to it", async () => {
  const { addTechnician, woId } = await createScenario(server);

  const response = await (await addTechnician()).putStepResult(woId, "measure", { voltage: 24 });

  expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
});

it("accepts the work of a former assignee", async () => {
  const { manager, technician, addTechnician, woId } = await createScenario(server);
  await manager.putWorkOrder(woId, { assigneeUid: (await addTechnician()).uid });

  const response = await technician.putStepResult(woId, "measure", { voltage: 24 });

  expect(response.status).toBe(200);
});

it("assigns a group order to the first member who starts it", async () => {
  const { first, second, woId } = await createGroupScenario();
  await first.putWorkOrder(woId, { status: "in_progress" });

  const response = await second.putWorkOrder(woId, { status: "in_progress" });

  expect(response).toMatchObject({ status: 200, body: { assigneeUid: first.uid } });
});

it("keeps the work of both members who started a group order offline", async () => {
  const { first, second, woId } = await createGroupScenario();

  await first.putStepResult(woId, "visual", { intact: true });
  await second.putStepResult(woId, "measure", { voltage: 24 });

  expect(await second.getWorkOrder(woId)).toMatchObject({
    assigneeUid: first.uid,
    stepResults: [{ updatedBy: second.uid }, { updatedBy: first.uid }],
  });
});

it("lets an earlier assignment by a manager replace a claim", async () => {
  const { manager, first, second, woId } = await createGroupScenario();
  await first.putWorkOrder(woId, { status: "in_progress", updatedAt: getTime(9) });

  const response = await manager.putWorkOrder(woId, {
    assigneeUid: second.uid,
    updatedAt: getTime(2),
  });

  expect(response.body.assigneeUid).toBe(second.uid);
});

it("does not let earlier work claim an order that a manager handed back to the group", async () => {
  const { manager, first, woId } = await createGroupScenario();
  await first.putWorkOrder(woId, { status: "in_progress", updatedAt: getTime(1) });
  await manager.putWorkOrder(woId, { assigneeUid: null, updatedAt: getTime(5) });

  await first.putStepResult(woId, "measure", { voltage: 24 }, getTime(2));

  expect((await manager.getWorkOrder(woId)).assigneeUid).toBeNull();
});

it("does not assign a group order to a manager outside the group", async () => {
  const { manager, woId } = await createGroupScenario();

  const response = await manager.putWorkOrder(woId, { status: "in_progress" });

  expect(response.body.assigneeUid).toBeNull();
});

it("accepts the work of the order's former group", async () => {
  const { manager, first, woId } = await createGroupScenario();
  await manager.putWorkOrder(woId, { groupId: null });

  const response = await first.putStepResult(woId, "measure", { voltage: 24 });

  expect(response.status).toBe(200);
});

it("accepts the work of a member who has left the group", async () => {
  const { first, woId } = await createGroupScenario();
  await updateMember(server, first, { groupIds: [] });

  const response = await first.putStepResult(woId, "measure", { voltage: 24 });

  expect(response.status).toBe(200);
});

it("forbids a member to write to an order that the group got after they left it", async () => {
  const { manager, first } = await createGroupScenario();
  await updateMember(server, first, { groupIds: [] });
  const { id } = await manager.createWorkOrder({ assigneeUid: null, groupId: first.groupIds[0] });

  const response = await first.putStepResult(id, "measure", { voltage: 24 });

  expect(response.status).toBe(403);
});

it("keeps the work of a member who left the group after its order closed", async () => {
  const { first, second, woId } = await createGroupScenario();
  await second.closeWorkOrder(woId);
  await updateMember(server, first, { groupIds: [] });

  const response = await first.putStepResult(woId, "measure", { voltage: 25 });

  expect(response.body.code).toBe("order_closed");
});
