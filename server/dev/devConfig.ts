import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { parseConfig, type Config } from "../src/config";
import { getDatabaseName } from "./ensureDatabase";

const ENVIRONMENT_FILE = fileURLToPath(new URL("../../.env", import.meta.url));
const MEDIA_ROOT_DIRECTORY = fileURLToPath(new URL("../.data/media", import.meta.url));
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/torquemark";
const DEFAULT_PORT = "3000";
/** Constant, so that sign-ins and two-factor enrollments survive a restart. */
const DEV_SECRET_KEY = "development-only-secret-key-0123456789";

/** The environment wins over the repository's `.env`, which wins over the defaults here. */
export function loadDevConfig(): Config {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  const { env } = process;
  const databaseUrl = env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const port = env.PORT || DEFAULT_PORT;
  const databaseName = encodeURIComponent(getDatabaseName(databaseUrl));
  return parseConfig({
    ...env,
    DATABASE_URL: databaseUrl,
    PORT: port,
    PUBLIC_URL: env.PUBLIC_URL || `http://localhost:${port}`,
    SECRET_KEY: env.SECRET_KEY || DEV_SECRET_KEY,
    MEDIA_DIRECTORY: env.MEDIA_DIRECTORY || `${MEDIA_ROOT_DIRECTORY}/${databaseName}`,
    LOG_LEVEL: env.LOG_LEVEL || "warn",
  });
}
