import { spawn } from "node:child_process";
import { once } from "node:events";

import { SERVER_DIRECTORY } from "@/dev/scripts/environment";
import { getFreePort, waitUntilServing } from "@/dev/scripts/network";

import { getUrlOfDatabase, runSql } from "./databases";

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

/** Starts the dev API on a free port. It migrates the database, and seeds it if it is empty. */
export async function startApiServer(databaseName: string, mediaDirectory: string) {
  const port = await getFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getUrlOfDatabase(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(port),
      PUBLIC_URL: url,
    },
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  const exit = once(child, "close");

  const stop = async () => {
    child.kill("SIGKILL");
    await exit;
  };
  try {
    await waitUntilServing(`${url}/health`, child);
  } catch (error) {
    await stop();
    throw new Error(`${(error as Error).message}\n${output}`);
  }

  return {
    url,
    stop,
    getOutput: () => output,
    /** Runs as the database owner, to arrange a state or to inspect one. */
    runSql: (sql: string, parameters?: unknown[]) => runSql(databaseName, sql, parameters),
    async getMail(): Promise<MailMessage[]> {
      return (await (await fetch(`${url}/dev/mail`)).json()).messages;
    },
  };
}
