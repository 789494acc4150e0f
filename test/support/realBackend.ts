import { fork } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

import type { Backend } from "./backend";

/** Starts the real server on a temporary database of the `DATABASE_URL` server. */
export async function startRealBackend(): Promise<Backend & { stop(): Promise<void> }> {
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

  const { apiUrl } = await receiveMessage();
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createTeam(steps) {
      child.send(steps);
      return receiveMessage();
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
