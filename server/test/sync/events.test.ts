import { eq } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";

import { createApp } from "../../src/app";
import { sessions } from "../../src/database/schema/credentials";
import { closeDependencies, createDependencies } from "../../src/dependencies";
import { ACCESS_TOKEN_LIFETIME_SECONDS } from "../../src/http/accessTokens";
import { insertGroup } from "../support/builders";
import { readEventStream } from "../support/eventStream";
import { createScenario, updateMember } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

async function openStream(member: { orgId: string; uid: string }, app = server.app) {
  const headers = await server.getAuthHeaders(member);
  return readEventStream(await app.request(`/orgs/${member.orgId}/events`, { headers }));
}

/** Opens a stream and consumes its first event, so that the server is listening. */
async function listen(member: { orgId: string; uid: string }, app = server.app) {
  const stream = await openStream(member, app);
  await stream.readEvent();
  return stream;
}

it("starts with a changed event", async () => {
  const { team, orgId } = await createScenario(server);

  const stream = await openStream(team.manager);

  expect(await stream.readEvent()).toEqual({ type: "changed", orgId });
});

it("announces a write", async () => {
  const { team, orgId, technician, woId } = await createScenario(server);
  const stream = await listen(team.manager);

  await technician.putStepResult(woId, "measure", { voltage: 24 });

  expect(await stream.readEvent()).toEqual({ type: "changed", orgId });
});

it("tells the assignee about an assignment", async () => {
  const { team, orgId, manager } = await createScenario(server);
  const stream = await listen(team.technician);

  const { id } = await manager.createWorkOrder();

  expect(await stream.readEvent()).toEqual({ type: "assigned", orgId, workOrderId: id });
});

it("tells a group's member about an assignment to the group", async () => {
  const { orgId, manager, addTechnician } = await createScenario(server);
  const group = await insertGroup(server, orgId);
  const stream = await listen(await addTechnician([group.id]));

  await manager.createWorkOrder({ assigneeUid: null, groupId: group.id });

  expect((await stream.readEvent()).type).toBe("assigned");
});

it("does not tell a technician about the assignment of someone else", async () => {
  const { manager, addTechnician } = await createScenario(server);
  const stream = await listen(await addTechnician());

  await manager.createWorkOrder();

  expect((await stream.readEvent()).type).toBe("changed");
});

it("does not tell a member about an assignment that they made", async () => {
  const { team, manager } = await createScenario(server);
  const stream = await listen(team.manager);

  await manager.createWorkOrder({ assigneeUid: team.manager.uid });

  expect((await stream.readEvent()).type).toBe("changed");
});

it("carries no event of another organization", async () => {
  const { team, manager } = await createScenario(server);
  const stream = await listen(team.technician);

  await createScenario(server);
  await manager.createWorkOrder();

  expect(await stream.readEvent()).toMatchObject({ type: "assigned", orgId: team.orgId });
});

it("delivers a write that another instance accepted", async () => {
  const { team, manager } = await createScenario(server);
  const otherDependencies = createDependencies(server.dependencies.config);
  onTestFinished(() => closeDependencies(otherDependencies));
  const stream = await listen(team.technician, createApp(otherDependencies));

  await manager.createWorkOrder();

  expect((await stream.readEvent()).type).toBe("assigned");
});

it("resumes after PostgreSQL drops the listening connection", async () => {
  const { team, manager } = await createScenario(server);
  const stream = await listen(team.technician);

  await server.dependencies.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`,
  );
  const eventAfterReconnect = await stream.readEvent();
  await manager.createWorkOrder();

  expect([eventAfterReconnect.type, (await stream.readEvent()).type]).toEqual([
    "changed",
    "assigned",
  ]);
});

it("ends when the member is removed", async () => {
  const { team } = await createScenario(server);
  const stream = await listen(team.technician);

  await updateMember(server, team.technician, { active: false });

  expect(await stream.readEvent()).toBeNull();
});

it("ends before its next event when the sign-in has ended", async () => {
  const { team, manager } = await createScenario(server);
  const stream = await listen(team.technician);
  await server.db.delete(sessions).where(eq(sessions.uid, team.technician.uid));

  await manager.createWorkOrder();

  expect(await stream.readEvent()).toBeNull();
});

it("ends when the access token expires", async () => {
  const { team, orgId } = await createScenario(server);
  const headers = await server.getAuthHeaders(team.technician);
  server.advanceClock((ACCESS_TOKEN_LIFETIME_SECONDS - 3) * 1000);
  const stream = readEventStream(await server.app.request(`/orgs/${orgId}/events`, { headers }));

  await stream.readEvent();

  expect(await stream.readEvent()).toBeNull();
});
