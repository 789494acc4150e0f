import { randomBytes } from "node:crypto";

import { Pool } from "pg";
import { expect, it, onTestFinished } from "vitest";

import journal from "../../migrations/meta/_journal.json";
import { systemClock } from "../../src/clock";
import { migrateDatabase } from "../../src/database/migrate";
import { runAccountTransaction } from "../../src/database/transaction";
import { createTemporaryDatabase, generateName, runMaintenanceQuery } from "../support/postgres";

function connect(databaseUrl: string) {
  const pool = new Pool({ connectionString: databaseUrl });
  onTestFinished(() => pool.end());
  return pool;
}

async function createEmptyDatabase(options?: string) {
  const database = await createTemporaryDatabase(options);
  onTestFinished(database.drop);
  return database;
}

/** Creates a role that is no superuser, and returns the URLs of `databaseCount` databases it owns. */
async function createOwnedDatabases(databaseCount: number) {
  const username = generateName();
  const password = randomBytes(16).toString("hex");
  await runMaintenanceQuery(`create role ${username} login createrole password '${password}'`);
  onTestFinished(async () => void (await runMaintenanceQuery(`drop role ${username}`)));
  // Only a superuser can give a database to a role that it is not a member of.
  await runMaintenanceQuery(`grant ${username} to current_user`);
  // From PostgreSQL 16, CREATEROLE covers only roles that the owner created itself.
  const { rows } = await runMaintenanceQuery("show server_version_num");
  if (Number(rows[0].server_version_num) >= 160_000) {
    await runMaintenanceQuery(`grant torquemark_app to ${username} with admin true, set false`);
  }

  const urls = [];
  while (urls.length < databaseCount) {
    const database = await createEmptyDatabase(`owner ${username}`);
    urls.push(Object.assign(new URL(database.url), { username, password }).href);
  }
  return urls;
}

it("applies each migration once when instances start together", async () => {
  const { url } = await createEmptyDatabase();

  await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);

  const { rowCount } = await connect(url).query("select from drizzle.__drizzle_migrations");
  expect(rowCount).toBe(journal.entries.length);
});

it("lets an owner that is no superuser migrate two databases at once and switch roles", async () => {
  const urls = await createOwnedDatabases(2);

  await Promise.all(urls.map(migrateDatabase));

  const { rows } = await runAccountTransaction(
    { pool: connect(urls[1]), clock: systemClock },
    null,
    ({ client }) => client.query("select current_user, count(*) from work_orders"),
  );
  expect(rows).toEqual([{ current_user: "torquemark_app", count: "0" }]);
});
