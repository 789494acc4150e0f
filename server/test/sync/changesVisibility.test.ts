import { describe, expect, it } from "vitest";

import { insertGroup } from "../support/builders";
import { createScenario, getTime, updateMember } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const NOTHING = { workOrders: [], stepResults: [], evidence: [], removedWorkOrderIds: [] };

/** The order has results, and a colleague who can't see it has pulled everything. */
async function createColleagueScenario() {
  const scenario = await createScenario(server);
  const { technician, addTechnician, woId } = scenario;
  await technician.completeSteps(woId);
  const colleague = await addTechnician();
  const wholeOrder = {
    workOrders: [{ id: woId }],
    stepResults: [{ woId }, { woId }],
    evidence: [{ woId }],
  };
  return { ...scenario, colleague, cursor: (await colleague.pull()).cursor, wholeOrder };
}

describe("an order of someone else", () => {
  it("is absent from a first download while it is active", async () => {
    const { colleague } = await createColleagueScenario();

    expect(await colleague.pull()).toMatchObject(NOTHING);
  });

  it("is absent from later changes while it is active", async () => {
    const { manager, woId, colleague, cursor } = await createColleagueScenario();

    await manager.putStepResult(woId, "measure", { voltage: 45 }, getTime(9));
    await manager.putWorkOrder(woId, { assigneeUid: null });

    expect(await colleague.pull(cursor)).toMatchObject(NOTHING);
  });

  it("arrives as a summary when it closes", async () => {
    const { technician, woId, colleague, cursor } = await createColleagueScenario();

    await technician.closeWorkOrder(woId);

    expect(await colleague.pull(cursor)).toMatchObject({ ...NOTHING, workOrders: [{ id: woId }] });
  });
});

describe("earlier results arrive", () => {
  it("after a reassignment", async () => {
    const { manager, woId, colleague, cursor, wholeOrder } = await createColleagueScenario();

    await manager.putWorkOrder(woId, { assigneeUid: colleague.uid });

    expect(await colleague.pull(cursor)).toMatchObject(wholeOrder);
  });

  it("after joining the order's group", async () => {
    const { orgId, manager, woId, colleague, wholeOrder } = await createColleagueScenario();
    const group = await insertGroup(server, orgId);
    await manager.putWorkOrder(woId, { groupId: group.id });
    const { cursor } = await colleague.pull();

    await updateMember(server, colleague, { groupIds: [group.id] });

    expect(await colleague.pull(cursor)).toMatchObject(wholeOrder);
  });

  it("after a promotion", async () => {
    const { colleague, cursor, wholeOrder } = await createColleagueScenario();

    await updateMember(server, colleague, { role: "manager" });

    expect(await colleague.pull(cursor)).toMatchObject(wholeOrder);
  });

  it("for a former assignee when the order closes", async () => {
    const { manager, technician, woId, colleague } = await createColleagueScenario();
    const { cursor } = await technician.pull();
    await manager.putWorkOrder(woId, { assigneeUid: colleague.uid });

    await colleague.closeWorkOrder(woId);

    expect(await technician.pull(cursor)).toMatchObject({
      workOrders: [{ status: "completed" }],
      stepResults: [{ woId }, { woId }],
      removedWorkOrderIds: [],
    });
  });
});

describe("an order is removed", () => {
  it("after a reassignment", async () => {
    const { manager, technician, woId, colleague } = await createColleagueScenario();
    const { cursor } = await technician.pull();

    await manager.putWorkOrder(woId, { assigneeUid: colleague.uid });

    expect(await technician.pull(cursor)).toMatchObject({
      ...NOTHING,
      removedWorkOrderIds: [woId],
    });
  });

  it("after leaving its group", async () => {
    const { orgId, manager, addTechnician, woId } = await createScenario(server);
    const group = await insertGroup(server, orgId);
    await manager.putWorkOrder(woId, { groupId: group.id });
    const groupMember = await addTechnician([group.id]);
    const { cursor } = await groupMember.pull();

    await updateMember(server, groupMember, { groupIds: [] });

    expect((await groupMember.pull(cursor)).removedWorkOrderIds).toEqual([woId]);
  });

  it("after a demotion", async () => {
    const { team, manager, woId } = await createScenario(server);
    const { cursor } = await manager.pull();

    await updateMember(server, team.manager, { role: "technician" });

    expect((await manager.pull(cursor)).removedWorkOrderIds).toEqual([woId]);
  });
});

it("keeps an order that was reassigned and then assigned back", async () => {
  const { team, manager, technician, woId, colleague } = await createColleagueScenario();
  const { cursor } = await technician.pull();

  await manager.putWorkOrder(woId, { assigneeUid: colleague.uid });
  await manager.putWorkOrder(woId, { assigneeUid: team.technician.uid });

  expect((await technician.pull(cursor)).removedWorkOrderIds).toEqual([]);
});

it.each([
  ["technician", true],
  ["manager", true],
  ["colleague", false],
])("shows the share token to the %s: %s", async (clientName, isShown) => {
  const scenario = await createColleagueScenario();
  const { team, technician, woId } = scenario;
  await technician.closeWorkOrder(woId);
  const link = await server.request("POST", `/work-orders/${woId}/share`, { as: team.technician });

  const summary = (await scenario[clientName].pull()).workOrders[0];
  const detail = await scenario[clientName].getWorkOrder(woId);

  const expectedToken = isShown ? link.body.token : null;
  expect([summary.shareToken, detail.shareToken]).toEqual([expectedToken, expectedToken]);
});
