import { expect, it } from "vitest";

import { createDependencies } from "../../src/dependencies";
import { deleteExpiredRows, IDEMPOTENCY_RETENTION_MS } from "../../src/modules/maintenance/cleanup";
import { startServer } from "../../src/server";
import {
  createEnrolledUser,
  createSignedInUser,
  DAY_MS,
  logIn,
  MINUTE_MS,
} from "../accounts/support/accounts";
import { createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

async function countRows(tableName: string, uid: string) {
  const { pool } = server.dependencies;
  return (await pool.query(`select from ${tableName} where uid = $1`, [uid])).rowCount;
}

async function insertSession() {
  return (await createSignedInUser(server)).uid;
}

async function insertChallenge() {
  const user = await createEnrolledUser(server);
  await logIn(server, user);
  return user.uid;
}

async function insertIdempotencyRecord() {
  const { team, technician, woId } = await createScenario(server);
  await technician.putWorkOrder(woId, { status: "in_progress" }, "key");
  return team.technician.uid;
}

it.each([
  ["sessions", 90 * DAY_MS, insertSession],
  ["one_time_tokens", 10 * MINUTE_MS, insertChallenge],
  ["idempotency_records", IDEMPOTENCY_RETENTION_MS, insertIdempotencyRecord],
])("keeps a row of %s until it expires", async (tableName, lifetimeMs, insertRow) => {
  const uid = await insertRow();
  const rowCounts = [];

  for (const durationMs of [lifetimeMs - MINUTE_MS, MINUTE_MS]) {
    server.advanceClock(durationMs);
    await deleteExpiredRows(server.dependencies);
    rowCounts.push(await countRows(tableName, uid));
  }

  expect(rowCounts).toEqual([1, 0]);
});

it("deletes expired rows when the server starts", async () => {
  const uid = await insertSession();
  server.advanceClock(90 * DAY_MS);
  const { config, clock } = server.dependencies;

  await (await startServer(createDependencies(config, { clock }))).stop();

  expect(await countRows("sessions", uid)).toBe(0);
});

it("keeps the later value when a write is replayed after its key has expired", async () => {
  const { technician, woId } = await createScenario(server);
  const body = { values: { voltage: 21 }, updatedAt: getTime(1) };
  const sendFirstWrite = () => technician.put(`/step-results/${woId}/measure`, body, "key");
  await sendFirstWrite();
  await technician.putStepResult(woId, "measure", { voltage: 22 }, getTime(2));
  server.advanceClock(IDEMPOTENCY_RETENTION_MS);
  await deleteExpiredRows(server.dependencies);

  const replay = await sendFirstWrite();

  expect(replay.body.values).toEqual({ voltage: 22 });
});
