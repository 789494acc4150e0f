import { fork } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

import type { Backend } from "./backend";

export interface RealBackend extends Backend {
  createBackup(): Promise<void>;
  /** Returns the database to the last backup, and runs the operator's `finish-restore` command. */
  restoreBackup(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server on a temporary database of the `DATABASE_URL` server. */
export async function startRealBackend(): Promise<RealBackend> {
  const child = fork("test/support/standaloneServer.ts", {
    cwd: resolve(__dirname, "../../server"),
    execArgv: ["--import", "tsx"],
    env: { ...process.env, TSX_TSCONFIG_PATH: undefined },
  });
  const exit = once(child, "exit");

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, "message"), exit]);
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return message;
  }

  function runCommand(command: object) {
    child.send(command);
    return receiveMessage();
  }

  const { apiUrl } = await receiveMessage();
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createTeam: (steps) => runCommand({ name: "createTeam", steps }),
    createBackup: () => runCommand({ name: "createBackup" }),
    restoreBackup: () => runCommand({ name: "restoreBackup" }),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
