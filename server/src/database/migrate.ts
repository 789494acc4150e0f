import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

const MIGRATION_LOCK_KEY = 746_701;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Searches upward, because this module sits at different depths in `src/` and in a bundle. */
function findMigrationsDirectory(directory: string): string {
  const candidate = join(directory, "migrations");
  if (existsSync(candidate)) return candidate;
  if (dirname(directory) === directory) {
    throw new Error(`No migrations directory above ${import.meta.url}`);
  }
  return findMigrationsDirectory(dirname(directory));
}

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const migrationsFolder = findMigrationsDirectory(dirname(fileURLToPath(import.meta.url)));
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // The lock is released when the connection ends.
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_KEY]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}
