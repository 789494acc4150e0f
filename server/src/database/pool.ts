import { Socket } from "node:net";

import { Pool } from "pg";
import type { Logger } from "pino";

import type { Config } from "../config";

const CONNECTION_TIMEOUT_MS = 8_000;

/** `pg` corks its socket for each query. Uncorking a tick later sends pipelined ones in one write. */
class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Queries that are awaited together on one client then share a round trip.
    pipeline: true,
    stream: () => new CoalescingSocket(),
  });
  // An `error` event without a listener ends the process, and PostgreSQL emits one on restart.
  // The pool listens only on idle clients; a client in use reports through its next query.
  pool.on("error", (error) => logger.warn({ err: error }, "Idle database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}
