import { afterAll, describe, expect, it } from "vitest";

import { migrateDatabase } from "../../src/database/migrate";
import { readEventStream } from "../support/eventStream";
import { createScenario } from "../support/syncClient";
import { createTestServer } from "../support/testServer";
import { startInstance } from "./instance";
import { isPostgresInstalled, startPrivatePostgres } from "./privatePostgres";
import { startWriteLoad } from "./writeLoad";

// Vitest runs the body of a skipped `describe`, and this one starts processes.
if (isPostgresInstalled("the PostgreSQL crash tests")) {
  describe("when PostgreSQL crashes and restarts", { timeout: 120_000 }, defineTests);
} else {
  it.skip("when PostgreSQL crashes and restarts");
}

async function defineTests() {
  const postgres = await startPrivatePostgres();
  await migrateDatabase(postgres.url);
  const server = await createTestServer({
    database: postgres,
    environment: { LOG_LEVEL: "silent" },
  });
  const instances = await Promise.all([1, 2].map(() => startInstance(server.environment)));
  afterAll(() => Promise.all(instances.map((instance) => instance.kill())));

  async function restartPostgres() {
    await postgres.crash();
    await postgres.start();
  }

  async function crashDuringWrites() {
    const load = await startWriteLoad(server, instances);
    await load.waitForWrites(50);
    await restartPostgres();
    await load.waitForWrites(50);
    return load.stop();
  }

  it("keeps every acknowledged write, and applies a repeated one once", async () => {
    const { acknowledgedIds, deliveredIds, auditedIds } = await crashDuringWrites();

    expect(deliveredIds).toEqual(acknowledgedIds);
    expect(auditedIds).toEqual(acknowledgedIds);
  });

  it("answers 503 meanwhile, and no instance exits", async () => {
    const { failures } = await crashDuringWrites();

    expect(new Set(failures)).toEqual(new Set([503]));
  });

  it("delivers later events on a stream that stayed open", async () => {
    const { team, orgId, manager } = await createScenario(server);
    const headers = await server.getAuthHeaders(team.technician);
    const url = `${instances[0]!.origin}/orgs/${orgId}/events`;
    const { readEvent } = readEventStream(await fetch(url, { headers }));
    await readEvent();
    await restartPostgres();
    const eventAfterRestart = await readEvent();

    const { id: workOrderId } = await manager.createWorkOrder();

    expect([eventAfterRestart, await readEvent()]).toEqual([
      { type: "changed", orgId },
      { type: "assigned", orgId, workOrderId },
    ]);
  });
}
