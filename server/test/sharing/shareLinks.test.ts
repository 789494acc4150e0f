import { randomUUID } from "node:crypto";

import { asc, eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { auditEvents } from "../../src/database/schema/audit";
import { workOrders } from "../../src/database/schema/workOrders";
import { insertMember, insertTeam, insertWorkOrder } from "../support/builders";
import { createTemporaryDirectory } from "../support/mediaFiles";
import { createTestServer } from "../support/testServer";
import { insertCompletedOrder, insertSharedOrder } from "./sharedOrders";

const server = await createTestServer({
  environment: { MEDIA_DIRECTORY: await createTemporaryDirectory() },
});
const team = await insertTeam(server);
const { technician, manager } = team;
const otherTechnician = await insertMember(server, team.orgId);
const outsider = (await insertTeam(server)).admin;

async function getRevision(workOrderId: string) {
  const [row] = await server.db.select().from(workOrders).where(eq(workOrders.id, workOrderId));
  return row!.revision;
}

describe("POST /work-orders/{id}/share", () => {
  it("returns a 32-character token with both links", async () => {
    const { sharePath } = await insertCompletedOrder(server, team);

    const { body } = await server.request("POST", sharePath, { as: technician });

    expect(body).toEqual({
      token: expect.stringMatching(/^[0-9a-f]{32}$/),
      url: `https://torquemark.example.com/r/${body.token}`,
      detailsUrl: `https://torquemark.example.com/r/${body.token}/details`,
    });
  });

  it("gives concurrent callers the same token", async () => {
    const { sharePath } = await insertCompletedOrder(server, team);

    const [first, second] = await Promise.all(
      [technician, manager].map((as) => server.request("POST", sharePath, { as })),
    );

    expect([first!.status, first!.body]).toEqual([200, second!.body]);
  });

  it("allows the member who closed another technician's order", async () => {
    const { sharePath } = await insertCompletedOrder(server, team, {
      closedBy: otherTechnician.uid,
    });

    expect((await server.request("POST", sharePath, { as: otherTechnician })).status).toBe(200);
  });

  it("advances the order's revision", async () => {
    const { workOrder } = await insertSharedOrder(server, team);

    expect(await getRevision(workOrder.id)).toBeGreaterThan(workOrder.revision);
  });

  it("refuses the assignee after a revocation", async () => {
    const { sharePath, revokeLink } = await insertSharedOrder(server, team);
    await revokeLink();

    expect((await server.request("POST", sharePath, { as: technician })).status).toBe(403);
  });

  it("gives a manager a different token after a revocation", async () => {
    const { sharePath, pdfPath, revokeLink } = await insertSharedOrder(server, team);
    await revokeLink();

    const { status, body } = await server.request("POST", sharePath, { as: manager });

    expect(status).toBe(200);
    expect(pdfPath).not.toContain(body.token);
  });

  it("refuses an order that is not closed", async () => {
    const { id } = await insertWorkOrder(server, team);

    const response = await server.request("POST", `/work-orders/${id}/share`, { as: technician });

    expect(response).toMatchObject({ status: 409, body: { code: "order_not_closed" } });
  });
});

describe("DELETE /work-orders/{id}/share", () => {
  it("answers 204, also when it is repeated", async () => {
    const { revokeLink } = await insertSharedOrder(server, team);

    expect([(await revokeLink()).status, (await revokeLink()).status]).toEqual([204, 204]);
  });

  it("refuses the assignee", async () => {
    const { sharePath } = await insertSharedOrder(server, team);

    expect((await server.request("DELETE", sharePath, { as: technician })).status).toBe(403);
  });

  it("advances the order's revision", async () => {
    const { workOrder, revokeLink } = await insertSharedOrder(server, team);
    const sharedRevision = await getRevision(workOrder.id);

    await revokeLink();

    expect(await getRevision(workOrder.id)).toBeGreaterThan(sharedRevision);
  });

  it("audits the sharing and the revocation without the token", async () => {
    const { workOrder, revokeLink } = await insertSharedOrder(server, team);
    await revokeLink();

    const { entity, actorUid, newValues, woId, id } = auditEvents;
    const events = await server.db
      .select({ entity, actorUid, newValues })
      .from(auditEvents)
      .where(eq(woId, workOrder.id))
      .orderBy(asc(id));

    expect(events).toEqual([
      { entity: "shareLink", actorUid: manager.uid, newValues: { shared: true } },
      { entity: "shareLink", actorUid: manager.uid, newValues: { shared: false } },
    ]);
  });
});

describe.each(["POST", "DELETE"])("%s /work-orders/{id}/share access", (method) => {
  it.each([
    ["a signed-out caller", undefined, 401],
    ["an unrelated technician", otherTechnician, 403],
    ["another organization's admin", outsider, 403],
  ])("refuses %s", async (_description, as, expectedStatus) => {
    const { sharePath } = await insertSharedOrder(server, team);

    expect((await server.request(method, sharePath, { as })).status).toBe(expectedStatus);
  });

  it.each([
    ["an unknown ID", randomUUID(), 403],
    ["a malformed ID", "1042", 422],
  ])("refuses %s", async (_description, id, expectedStatus) => {
    const response = await server.request(method, `/work-orders/${id}/share`, { as: manager });

    expect(response.status).toBe(expectedStatus);
  });
});
