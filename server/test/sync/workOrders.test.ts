import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { workOrderDetailSchema, workOrderSchema } from "../../src/schemas/workOrder";
import {
  insertAsset,
  insertGroup,
  insertMember,
  insertRootCause,
  insertTemplate,
} from "../support/builders";
import { buildWorkOrderBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

describe("creating", () => {
  it("stores an open order with the number 1001", async () => {
    const { team, workOrder } = await createScenario(server);

    expect(workOrderSchema.strict().parse(workOrder)).toMatchObject({
      number: 1001,
      status: "open",
      progress: 0,
      createdBy: team.manager.uid,
    });
  });

  it("numbers concurrent orders without a duplicate or a gap", async () => {
    const { manager } = await createScenario(server);

    const orders = await Promise.all(Array.from({ length: 20 }, () => manager.createWorkOrder()));

    expect(orders.map(({ number }) => number).sort()).toEqual(
      Array.from({ length: 20 }, (_, index) => 1002 + index),
    );
  });

  it("changes nothing when the same creation is sent again", async () => {
    const { team, manager, workOrder } = await createScenario(server);

    const response = await manager.putWorkOrder(workOrder.id, buildWorkOrderBody(team));

    expect(response.body).toEqual(workOrder);
  });

  it("returns the deadline in UTC", async () => {
    const { workOrder } = await createScenario(server, { deadline: "2100-01-01T23:30:00-03:00" });

    expect(workOrder.deadline).toBe("2100-01-02T02:30:00.000Z");
  });

  it("links a follow-up to the earlier order", async () => {
    const { manager, woId } = await createScenario(server);

    const followUp = await manager.createWorkOrder({ followUpOfId: woId });

    expect(followUp.followUpOfId).toBe(woId);
  });

  it("accepts an assignee who has been removed and a group that has been deleted", async () => {
    const { orgId, manager } = await createScenario(server);
    const { uid } = await insertMember(server, orgId, { active: false });
    const group = await insertGroup(server, orgId, { active: false });

    const workOrder = await manager.createWorkOrder({ assigneeUid: uid, groupId: group.id });

    expect(workOrder).toMatchObject({ assigneeUid: uid, groupId: group.id });
  });

  it("refuses a creation without a deadline", async () => {
    const { team, manager } = await createScenario(server);

    const response = await manager.putWorkOrder(
      randomUUID(),
      buildWorkOrderBody(team, { deadline: undefined }),
    );

    expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  it("forbids a technician to create an order", async () => {
    const { team, technician } = await createScenario(server);

    const response = await technician.putWorkOrder(randomUUID(), buildWorkOrderBody(team));

    expect(response.status).toBe(403);
  });
});

describe("editing", () => {
  it("applies an older write to a field that the newer write did not touch", async () => {
    const { manager, technician, woId } = await createScenario(server);
    await manager.putWorkOrder(woId, { priority: "high", updatedAt: getTime(9) });

    const response = await technician.putWorkOrder(woId, {
      diagnosisNotes: "Worn",
      updatedAt: getTime(2),
    });

    expect(response.body).toMatchObject({ priority: "high", diagnosisNotes: "Worn" });
  });

  it("keeps the newer value of a field", async () => {
    const { manager, woId } = await createScenario(server);
    await manager.putWorkOrder(woId, { priority: "high", updatedAt: getTime(9) });

    const response = await manager.putWorkOrder(woId, { priority: "low", updatedAt: getTime(2) });

    expect(response).toMatchObject({ status: 200, body: { priority: "high" } });
  });

  it("never moves the status backward", async () => {
    const { technician, woId } = await createScenario(server);
    await technician.putWorkOrder(woId, { status: "in_progress" });

    const response = await technician.putWorkOrder(woId, { status: "open", updatedAt: getTime(9) });

    expect(response.body.status).toBe("in_progress");
  });

  it("keeps the earliest start time", async () => {
    const { technician, woId } = await createScenario(server);
    await technician.putStepResult(woId, "measure", { voltage: 24 }, getTime(8));

    const response = await technician.putWorkOrder(woId, {
      status: "in_progress",
      startedAt: getTime(3),
    });

    expect(response.body.startedAt).toBe(getTime(3));
  });

  it("leaves the order open when a manager replans it", async () => {
    const { manager, woId } = await createScenario(server);

    const response = await manager.putWorkOrder(woId, { priority: "emergency" });

    expect(response.body.status).toBe("open");
  });

  it("fails an order that a manager flags", async () => {
    const { manager, woId } = await createScenario(server);

    const response = await manager.putWorkOrder(woId, { flagged: true });

    expect(response.body.failed).toBe(true);
  });

  it("accepts a cause that has been deactivated", async () => {
    const { orgId, technician, woId } = await createScenario(server);
    const rootCause = await insertRootCause(server, orgId, { active: false });

    const response = await technician.putWorkOrder(woId, { rootCauseId: rootCause.id });

    expect(response.body.rootCauseId).toBe(rootCause.id);
  });

  it("keeps its checklist when the template gets a new version", async () => {
    const { team, technician, woId } = await createScenario(server);
    await insertTemplate(server, team.orgId, { id: team.template.id, version: 2, steps: [] });

    const response = await technician.putStepResult(woId, "measure", { voltage: 24 });

    expect(response.status).toBe(200);
  });

  it("refuses to change the asset", async () => {
    const { orgId, manager, woId } = await createScenario(server);
    const asset = await insertAsset(server, orgId);

    const response = await manager.putWorkOrder(woId, { assetId: asset.id });

    expect(response.status).toBe(422);
  });

  it.each([
    { priority: "low" },
    { deadline: getTime(0) },
    { description: "Mine" },
    { flagged: false },
    { assigneeUid: null },
    { groupId: null },
    { recurrence: null },
  ])("forbids a technician to write %j", async (body) => {
    const { technician, woId } = await createScenario(server);

    const response = await technician.putWorkOrder(woId, body);

    expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
  });

  it("answers 403 for an unknown order", async () => {
    const { manager } = await createScenario(server);

    const response = await manager.putWorkOrder(randomUUID(), { priority: "low" });

    expect(response.status).toBe(403);
  });
});

describe.each(["", "/activity"])("GET /work-orders/{id}%s", (suffix) => {
  it("forbids a technician to read an active order of someone else", async () => {
    const { addTechnician, woId } = await createScenario(server);

    const response = await (await addTechnician()).get(`/work-orders/${woId}${suffix}`);

    expect(response.status).toBe(403);
  });

  it("lets any technician read a completed order", async () => {
    const { technician, addTechnician, woId } = await createScenario(server);
    await technician.closeWorkOrder(woId);

    const response = await (await addTechnician()).get(`/work-orders/${woId}${suffix}`);

    expect(response.status).toBe(200);
  });

  it("answers 403 for an unknown order", async () => {
    const { manager } = await createScenario(server);

    expect((await manager.get(`/work-orders/${randomUUID()}${suffix}`)).status).toBe(403);
  });

  it("answers 422 for a malformed ID", async () => {
    const { manager } = await createScenario(server);

    expect((await manager.get(`/work-orders/1001${suffix}`)).status).toBe(422);
  });
});

it("returns the detail with step results and evidence", async () => {
  const { technician, woId } = await createScenario(server);
  await technician.completeSteps(woId);

  const detail = workOrderDetailSchema.strict().parse(await technician.getWorkOrder(woId));

  expect(detail).toMatchObject({
    stepResults: [{ stepId: "measure" }, { stepId: "visual" }],
    evidence: [{ slotId: "overview" }],
  });
});
