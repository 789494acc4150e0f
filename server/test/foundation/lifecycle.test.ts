import { expect, it, onTestFinished, vi } from "vitest";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { createDependencies } from "../../src/dependencies";
import { startServer } from "../../src/server";
import { readEventStream } from "../support/eventStream";
import { runMaintenanceQuery } from "../support/postgres";
import { createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer({ environment: { LOG_LEVEL: "silent" } });

function terminateConnections(condition = "true") {
  return runMaintenanceQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = '${server.databaseName}' and ${condition}`,
  );
}

function setDatabaseAvailability(isAvailable: boolean) {
  return runMaintenanceQuery(
    `alter database ${server.databaseName} allow_connections ${isAvailable}`,
  );
}

/** Takes the organization's write lock and returns the function that releases it. */
function holdWriteLock(orgId: string) {
  return new Promise<() => void>((resolveLocked) => {
    void runOperatorWrite(server.dependencies, orgId, () => new Promise<void>(resolveLocked));
  });
}

function waitUntilWriteIsBlocked() {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await runMaintenanceQuery(
        `select from pg_stat_activity
        where datname = '${server.databaseName}' and wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    },
    { timeout: 10_000 },
  );
}

async function startSecondInstance() {
  const instance = await startServer(createDependencies(server.dependencies.config));
  return { ...instance, origin: `http://127.0.0.1:${instance.port}` };
}

it("answers 503 while the database is down, and recovers", async () => {
  const { manager } = await createScenario(server);
  await setDatabaseAvailability(false);
  await terminateConnections();

  const responses = [await server.request("GET", "/health"), await manager.get("/changes")];
  await setDatabaseAvailability(true);
  responses.push(await manager.get("/changes"));

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 200]);
});

it("answers 503 when the connection is lost during a write", async () => {
  const { orgId, technician, woId } = await createScenario(server);
  const releaseLock = await holdWriteLock(orgId);
  onTestFinished(() => releaseLock());
  const response = technician.putStepResult(woId, "measure", { voltage: 24 });
  await waitUntilWriteIsBlocked();

  await terminateConnections("wait_event_type = 'Lock'");

  expect(await response).toMatchObject({ status: 503, body: { code: "unavailable" } });
});

it("serves other organizations while the writes of one wait for its lock", async () => {
  const blocked = await createScenario(server);
  const other = await createScenario(server);
  const releaseLock = await holdWriteLock(blocked.orgId);
  const blockedWrites = Array.from(
    { length: server.dependencies.config.DATABASE_POOL_SIZE * 2 },
    () => blocked.technician.putStepResult(blocked.woId, "measure", {}),
  );
  await waitUntilWriteIsBlocked();

  const response = await other.technician.putStepResult(other.woId, "measure", {});
  releaseLock();
  await Promise.all(blockedWrites);

  expect(response.status).toBe(200);
});

it("finishes a running write before it stops", async () => {
  const { team, orgId, woId } = await createScenario(server);
  const instance = await startSecondInstance();
  const releaseLock = await holdWriteLock(orgId);
  const response = fetch(`${instance.origin}/orgs/${orgId}/step-results/${woId}/measure`, {
    method: "PUT",
    headers: {
      "content-type": "application/json",
      ...(await server.getAuthHeaders(team.technician)),
    },
    body: JSON.stringify({ values: {}, updatedAt: getTime(1) }),
  });
  await waitUntilWriteIsBlocked();

  const stopped = instance.stop();
  releaseLock();
  await stopped;

  expect((await response).status).toBe(200);
});

it("ends its event streams when it stops", async () => {
  const { team, orgId } = await createScenario(server);
  const instance = await startSecondInstance();
  const headers = await server.getAuthHeaders(team.technician);
  const stream = readEventStream(
    await fetch(`${instance.origin}/orgs/${orgId}/events`, { headers }),
  );
  await stream.readEvent();

  await instance.stop();

  expect(await stream.readEvent()).toBeNull();
});
