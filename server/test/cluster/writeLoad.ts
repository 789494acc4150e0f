import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { eq } from "drizzle-orm";
import { vi } from "vitest";

import { auditEvents } from "../../src/database/schema/audit";
import { insertTeam } from "../support/builders";
import { buildAssetBody, createSyncClient } from "../support/syncClient";
import type { TestServer } from "../support/testServer";
import type { Instance } from "./instance";

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 50;

/**
 * Registers new assets through the batch route until it is stopped. As a phone does, it repeats a
 * failed write under the same key, and sends each attempt to the next of `instances`.
 */
export async function startWriteLoad(server: TestServer, instances: Instance[]) {
  const team = await insertTeam(server);
  const { orgId } = team;
  const authHeaders = await server.getAuthHeaders(team.manager);
  const feed = createSyncClient(server, team, team.manager);
  const { cursor } = await feed.pull();

  const acknowledgedIds: string[] = [];
  /** The HTTP status of each failed attempt, or null when it got no response. */
  const failures: (number | null)[] = [];
  let attemptCount = 0;
  let isStopping = false;

  async function sendWrite(write: object) {
    const instance = instances[attemptCount++ % instances.length]!;
    try {
      const body = { writes: [write] };
      const response = await instance.sendJson("POST", `/orgs/${orgId}/batch`, body, authHeaders);
      const { results } = await response.json();
      return results?.[0].status ?? response.status;
    } catch {
      return null;
    }
  }

  async function runWriter() {
    while (!isStopping) {
      const id = randomUUID();
      const write = { entity: "asset", id, idempotencyKey: id, body: buildAssetBody() };
      for (let status = await sendWrite(write); status !== 200; status = await sendWrite(write)) {
        failures.push(status);
        await delay(RETRY_DELAY_MS);
      }
      acknowledgedIds.push(id);
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  return {
    /** Resolves once `count` further writes have been acknowledged. */
    waitForWrites(count: number) {
      const expectedCount = acknowledgedIds.length + count;
      return vi.waitUntil(() => acknowledgedIds.length >= expectedCount, { timeout: 60_000 });
    },
    async stop() {
      isStopping = true;
      await Promise.all(writers);
      const { assets } = await feed.pull(cursor);
      const events = await server.db.select().from(auditEvents).where(eq(auditEvents.orgId, orgId));
      return {
        failures,
        acknowledgedIds: acknowledgedIds.toSorted(),
        /** What the change feed delivers to a device that last pulled before the load. */
        deliveredIds: assets.map(({ id }) => id).toSorted(),
        /** One entry for each time that a write was applied. */
        auditedIds: events.map(({ entityId }) => entityId).toSorted(),
      };
    },
  };
}
