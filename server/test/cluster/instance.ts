import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Starts the production entry point as a process of its own. */
export async function startInstance(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    void exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  const origin = `http://127.0.0.1:${port}`;

  return {
    origin,
    sendJson(method: string, path: string, body: unknown, headers = {}) {
      return fetch(`${origin}${path}`, {
        method,
        body: JSON.stringify(body),
        headers: { "content-type": "application/json", ...headers },
      });
    },
    /** Ends the process without a shutdown, as a crash does. */
    async kill() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}

export type Instance = Awaited<ReturnType<typeof startInstance>>;
