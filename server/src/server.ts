import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

import { createApp } from "./app";
import { migrateDatabase } from "./database/migrate";
import { closeDependencies, type Dependencies } from "./dependencies";
import { scheduleCleanup } from "./modules/maintenance/cleanup";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than the 60 s that common proxies keep an idle upstream connection for. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** A 300 MB video on a slow mobile connection outlasts Node's default of 5 minutes. */
const REQUEST_TIMEOUT_MS = 3_600_000;

interface RunningServer {
  port: number;
  /** Stops accepting requests, lets running ones finish, then closes the dependencies. */
  stop(): Promise<void>;
}

/** Migrates the database and listens on the configured `HOST` and `PORT`. */
export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, logger } = dependencies;
  await migrateDatabase(config.DATABASE_URL);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createApp(dependencies).fetch),
  );
  await once(server.listen(config.PORT, config.HOST), "listening");
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, "Listening");
  const stopCleanup = scheduleCleanup(dependencies);

  async function stop(): Promise<void> {
    const closed = once(server.close(), "close");
    // `close` leaves a keep-alive connection open when it becomes idle later.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // Event streams never finish by themselves.
    await dependencies.notificationHub.close();
    await closed;
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    await stopCleanup();
    await closeDependencies(dependencies);
    logger.info("Stopped");
  }

  return { port, stop };
}

export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    // A signal can arrive twice, from the supervisor and through npm, and must not end the process.
    process.on(signal, () => {
      stopping ??= server.stop();
    });
  }
}
