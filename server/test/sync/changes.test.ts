import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { changeCounters } from "../../src/database/schema/organizations";
import { users } from "../../src/database/schema/users";
import { changesPageSchema } from "../../src/schemas/changes";
import { insertAsset, insertTemplate } from "../support/builders";
import { createScenario } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

describe("a first download", () => {
  it("starts with reference data and the active orders with all they refer to", async () => {
    const { team, technician, woId } = await createScenario(server);
    await technician.completeSteps(woId);
    await insertAsset(server, team.orgId);

    const page = changesPageSchema.parse((await technician.get("/changes")).body);

    expect(page).toMatchObject({
      hasMore: true,
      snapshotProgress: { isActiveWorkComplete: true },
      organization: { id: team.orgId },
      members: [{}, {}, {}],
      rootCauses: [{ id: team.rootCause.id }],
      templates: [{ id: team.template.id }],
      assets: [{ id: team.asset.id }],
      workOrders: [{ id: woId }],
      stepResults: [{ woId }, { woId }],
      evidence: [{ woId }],
    });
  });

  it("includes assets that have no order", async () => {
    const { orgId, technician } = await createScenario(server);
    const asset = await insertAsset(server, orgId);

    const { assets } = await technician.pull();

    expect(assets.map(({ id }) => id)).toContain(asset.id);
  });

  it("gives a completed order as a summary", async () => {
    const { technician, woId } = await createScenario(server);
    await technician.closeWorkOrder(woId);

    expect(await technician.pull()).toMatchObject({
      workOrders: [{ id: woId, readings: [{ value: 24 }] }],
      stepResults: [],
      evidence: [],
    });
  });

  it("gives the template versions in use and the latest one", async () => {
    const { team, technician } = await createScenario(server);
    await insertTemplate(server, team.orgId, { id: team.template.id, version: 2 });
    await insertTemplate(server, team.orgId, { id: team.template.id, version: 3 });

    const { templates } = await technician.pull();

    expect(templates.map(({ version }) => version).sort()).toEqual([1, 3]);
  });

  it("reports progress that ends at 100", async () => {
    const { technician } = await createScenario(server);

    const { pages } = await technician.pull();

    expect(pages.map(({ snapshotProgress }) => snapshotProgress.percent)).toEqual([20, 45, 100]);
  });

  it("is followed by what changed during it", async () => {
    const { manager, technician, woId } = await createScenario(server);
    const firstPage = (await technician.get("/changes")).body;
    await manager.putWorkOrder(woId, { priority: "high" });

    const { workOrders } = await technician.pull(firstPage.cursor);

    expect(workOrders).toMatchObject([{ id: woId, priority: "high" }]);
  });

  it("starts again for a cursor from before a database restore", async () => {
    const { orgId, technician } = await createScenario(server);
    const { cursor } = await technician.pull();
    await server.db
      .update(changeCounters)
      .set({ revision: 1 })
      .where(eq(changeCounters.orgId, orgId));

    const page = (await technician.get(`/changes?since=${cursor}`)).body;

    expect(page).toMatchObject({ isReset: true, snapshotProgress: expect.any(Object) });
  });
});

describe("later changes", () => {
  it("are empty when nothing changed", async () => {
    const { technician } = await createScenario(server);
    const { cursor } = await technician.pull();

    expect((await technician.pull(cursor)).pages).toMatchObject([
      { cursor, snapshotProgress: null, organization: null, workOrders: [], members: [] },
    ]);
  });

  it("hold only the changed records", async () => {
    const { manager, technician, woId } = await createScenario(server);
    await technician.putStepResult(woId, "visual", { intact: true });
    const { cursor } = await manager.pull();

    await technician.putStepResult(woId, "measure", { voltage: 24 });

    expect(await manager.pull(cursor)).toMatchObject({
      workOrders: [{ progress: 50 }],
      stepResults: [{ stepId: "measure" }],
      assets: [],
      templates: [],
    });
  });

  it("hold the results of an order that has closed since", async () => {
    const { manager, technician, woId } = await createScenario(server);
    const { cursor } = await technician.pull();

    await manager.closeWorkOrder(woId);

    expect(await technician.pull(cursor)).toMatchObject({
      workOrders: [{ status: "completed" }],
      stepResults: [{ woId }, { woId }],
    });
  });

  it("hold a superseded template version once an order uses it", async () => {
    const { orgId, manager, technician } = await createScenario(server);
    const templateId = randomUUID();
    await insertTemplate(server, orgId, { id: templateId, version: 1 });
    await insertTemplate(server, orgId, { id: templateId, version: 2 });
    const { cursor } = await technician.pull();

    await manager.createWorkOrder({ templateId, templateVersion: 1 });

    expect((await technician.pull(cursor)).templates).toMatchObject([
      { id: templateId, version: 1 },
    ]);
  });

  it("hold a member whose account was renamed", async () => {
    const { team, manager } = await createScenario(server);
    const { uid } = team.technician;
    const { cursor } = await manager.pull();

    await server.db.update(users).set({ displayName: "Renamed" }).where(eq(users.id, uid));

    expect((await manager.pull(cursor)).members).toMatchObject([{ uid, displayName: "Renamed" }]);
  });
});

it.each(["0", "not-a-cursor", "e30"])("refuses the cursor %s", async (cursor) => {
  const { technician } = await createScenario(server);

  const response = await technician.get(`/changes?since=${cursor}`);

  expect(response).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

it("refuses the cursor of another organization", async () => {
  const { technician } = await createScenario(server);
  const { cursor } = await (await createScenario(server)).technician.pull();

  expect((await technician.get(`/changes?since=${cursor}`)).status).toBe(422);
});
