import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 180_000;

/** Returns `port` if it is free, or any free port for 0. Rejects when it is in use. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer();
  await once(server.listen(port), "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

/** Waits until `url` answers 2xx. Rejects as soon as `child`, which serves it, has exited. */
export async function waitUntilServing(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The process that serves ${url} exited before it was ready`);
    }
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
}
