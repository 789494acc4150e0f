import { Client, DatabaseError, escapeIdentifier } from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = "3D000";

function createClient(databaseUrl: string): Client {
  return new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
}

async function createDatabase(databaseUrl: string, databaseName: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = "/postgres";
  const client = createClient(maintenanceUrl.href);
  await client.connect();
  try {
    await client.query(`create database ${escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

/** Creates the database when it is missing. Throws one line when PostgreSQL is unreachable. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE) {
      return await createDatabase(databaseUrl, String(client.database));
    }
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        "Start it, or set DATABASE_URL in the environment or in .env.",
    );
  } finally {
    await client.end();
  }
}
