import { fileURLToPath } from "node:url";

import { loadEnvironmentFile } from "../src/environmentFile";

const ROOT_ENVIRONMENT_FILE = fileURLToPath(new URL("../../.env", import.meta.url));
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/torquemark";
const DEFAULT_PORT = "3000";
/** Constant, so that sign-ins and two-factor enrollments survive a restart. */
const DEV_SECRET_KEY = "development-only-secret-key-0123456789";

/** The environment wins over the repository's `.env`, which wins over the defaults here. */
export function loadDevEnvironment(): NodeJS.ProcessEnv & { DATABASE_URL: string } {
  loadEnvironmentFile(ROOT_ENVIRONMENT_FILE);
  const { env } = process;
  const port = env.PORT || DEFAULT_PORT;
  return {
    ...env,
    DATABASE_URL: env.DATABASE_URL || DEFAULT_DATABASE_URL,
    PORT: port,
    PUBLIC_URL: env.PUBLIC_URL || `http://localhost:${port}`,
    SECRET_KEY: env.SECRET_KEY || DEV_SECRET_KEY,
    LOG_LEVEL: env.LOG_LEVEL || "warn",
  };
}
