import { existsSync } from "node:fs";

/** Adds the file's variables to `process.env`. A variable that is already set wins. */
export function loadEnvironmentFile(filePath = ".env"): void {
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
