import { existsSync } from "node:fs";
import path from "node:path";

import { Client } from "pg";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Expo then needs no internet connection, no account and no download. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/torquemark";
const MISSING_DATABASE_ERROR_CODE = "3D000";

/** Variables that are already set win over the file's. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Throws one sentence that says what to do when the API could not start. */
export async function assertServerPrerequisites(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const client = new Client({ connectionString: getDatabaseUrl(), connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // The dev server creates the database.
    if (code === MISSING_DATABASE_ERROR_CODE) return;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        "Start it, or set DATABASE_URL in the environment or in .env.",
    );
  } finally {
    await client.end();
  }
}
