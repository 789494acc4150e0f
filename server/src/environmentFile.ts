import { existsSync } from "node:fs";

const ENVIRONMENT_FILE = ".env";

/** Adds the working directory's `.env` to `process.env`. A variable that is already set wins. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}
