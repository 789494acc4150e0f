import { EventEmitter, setMaxListeners } from "node:events";

import { Client } from "pg";
import type { Logger } from "pino";

import { NOTIFICATION_CHANNEL, type OrganizationNotification } from "../../database/notifications";

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 8_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Passes the notifications of all server instances to this instance's subscribers. */
export interface NotificationHub {
  /** Resolves with the unsubscribe function once PostgreSQL is listening. */
  subscribe(
    orgId: string,
    listener: (notification: OrganizationNotification) => void,
  ): Promise<() => void>;
  /** Aborts when the hub closes. */
  closeSignal: AbortSignal;
  close(): Promise<void>;
}

/** Uses one connection outside the pool, opened for the first subscriber. */
export function createNotificationHub(databaseUrl: string, logger: Logger): NotificationHub {
  const emitter = new EventEmitter().setMaxListeners(0);
  const closeController = new AbortController();
  setMaxListeners(0, closeController.signal);
  let connection: Promise<Client> | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function dispatch(payload = ""): void {
    try {
      const notification = JSON.parse(payload) as OrganizationNotification;
      emitter.emit(notification.orgId, notification);
    } catch (error) {
      logger.warn({ err: error }, "Invalid notification payload");
    }
  }

  function scheduleReconnect(): void {
    connection = undefined;
    clearTimeout(reconnectTimer);
    if (closeController.signal.aborted || emitter.eventNames().length === 0) return;
    // A failed attempt schedules the next one.
    reconnectTimer = setTimeout(() => void connectOnce().catch(() => {}), RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<Client> {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on("error", (error) => logger.warn({ err: error }, "Notification connection lost"));
    client.on("notification", ({ payload }) => dispatch(payload));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      scheduleReconnect();
      await client.end();
      throw error;
    }
    client.once("end", scheduleReconnect);

    // Notifications that were sent without a connection are lost, so anything may have changed.
    for (const orgId of emitter.eventNames()) emitter.emit(orgId, { type: "changed", orgId });
    return client;
  }

  function connectOnce(): Promise<Client> {
    return (connection ??= connect());
  }

  return {
    closeSignal: closeController.signal,

    async subscribe(orgId, listener) {
      if (!closeController.signal.aborted) await connectOnce();
      emitter.on(orgId, listener);
      return () => void emitter.off(orgId, listener);
    },

    async close() {
      closeController.abort();
      clearTimeout(reconnectTimer);
      const client = await connection?.catch(() => undefined);
      await client?.end();
    },
  };
}
