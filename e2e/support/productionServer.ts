import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import { SERVER_DIRECTORY } from "@/dev/scripts/environment";
import { getFreePort, waitUntilServing } from "@/dev/scripts/network";

import { createDatabase, dropDatabase, getUrlOfDatabase } from "./databases";
import { getRunEnvironment } from "./runEnvironment";

const runFile = promisify(execFile);

/** Builds the server for production, and starts it on an empty database. */
export async function startProductionServer() {
  // Under the server's directory, so that the build finds the server's packages.
  const dataDirectory = path.join(SERVER_DIRECTORY, ".data");
  await mkdir(dataDirectory, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(dataDirectory, "build-"));
  await runFile("npm", ["run", "build", "--", buildDirectory], { cwd: SERVER_DIRECTORY });

  const databaseName = await createDatabase();
  const port = await getFreePort();
  const url = `http://localhost:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: getUrlOfDatabase(databaseName),
    PORT: String(port),
    PUBLIC_URL: url,
    SECRET_KEY: randomBytes(32).toString("hex"),
    MEDIA_DIRECTORY: path.join(buildDirectory, "media"),
    CORS_ORIGINS: getRunEnvironment().previewUrl,
    LOG_LEVEL: "error",
  };
  const child = spawn("npm", ["start", "--silent"], { cwd: buildDirectory, env, stdio: "inherit" });
  const exit = once(child, "exit");
  await waitUntilServing(`${url}/health`, child);

  return {
    url,
    /** Runs the operator's command line, and returns the last line that it printed. */
    async runAdminCommand(...commandArguments: string[]) {
      const npmArguments = ["run", "admin", "--silent", "--prefix", buildDirectory, "--"];
      const { stdout } = await runFile("npm", [...npmArguments, ...commandArguments], { env });
      return stdout.trim().split("\n").at(-1)!;
    },
    async stop() {
      child.kill("SIGTERM");
      await exit;
      await dropDatabase(databaseName);
      await rm(buildDirectory, { recursive: true });
    },
  };
}
