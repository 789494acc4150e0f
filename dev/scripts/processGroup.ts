import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Starts a command in its own process group, so that `stopProcessGroup` reaches its children. */
export function startProcessGroup(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  return spawn(command, commandArguments, { ...options, detached: true });
}

function signalProcessGroup({ pid }: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (pid) process.kill(-pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
  }
}

export async function stopProcessGroup(child: ChildProcess): Promise<void> {
  const isRunning = child.exitCode === null && child.signalCode === null;
  signalProcessGroup(child, "SIGTERM");
  if (!isRunning) return;
  const timer = setTimeout(() => signalProcessGroup(child, "SIGKILL"), SHUTDOWN_TIMEOUT_MS);
  await once(child, "exit");
  clearTimeout(timer);
}
