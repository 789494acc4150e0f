import { createParser } from "eventsource-parser";

import type { OrganizationEvent } from "@/services/api/types";

import type { PushGateway, PushToken } from "../pushGateway";
import { runWithStallTimeout } from "./timeout";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** More than two of the server's heartbeats. A dead mobile connection gives no error. */
const IDLE_TIMEOUT_MS = 70_000;

/** A `fetch` that streams its response body. */
export type StreamingFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, "headers" | "body">>;

/** Listens to the server's event stream, and reconnects until the registration is replaced. */
export function createEventStreamGateway(apiUrl: string, fetch: StreamingFetch): PushGateway {
  const handlers = new Set<(event: OrganizationEvent) => void>();
  let currentConnection: AbortController | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function readStream(token: PushToken, connection: AbortController): Promise<void> {
    const emit = (event: OrganizationEvent): void => {
      if (connection === currentConnection) handlers.forEach((handler) => handler(event));
    };
    const parser = createParser({
      onEvent: ({ data }) => {
        if (data) emit(JSON.parse(data) as OrganizationEvent);
      },
    });

    await runWithStallTimeout(
      IDLE_TIMEOUT_MS,
      async ({ signal, reportProgress }) => {
        const accessToken = await token.getAccessToken();
        const { headers, body } = await fetch(`${apiUrl}/orgs/${token.orgId}/events`, {
          headers: { Accept: "text/event-stream", Authorization: `Bearer ${accessToken}` },
          signal,
        });
        // An error, or a Wi-Fi login page that answers 200, has another content type.
        if (!body || !headers.get("content-type")?.startsWith("text/event-stream")) return;
        emit({ type: "changed", orgId: token.orgId });

        const reader = body.getReader();
        const decoder = new TextDecoder();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          failureCount = 0;
          reportProgress();
          parser.feed(decoder.decode(chunk.value, { stream: true }));
        }
      },
      connection,
    );
  }

  async function connect(token: PushToken): Promise<void> {
    const connection = new AbortController();
    currentConnection = connection;
    try {
      await readStream(token, connection);
    } catch {
      // Being offline is normal in the field, and every failure has the same remedy.
    }
    connection.abort();
    if (connection !== currentConnection) return;
    reconnectTimer = setTimeout(() => void connect(token), getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  return {
    register(token) {
      clearTimeout(reconnectTimer);
      currentConnection?.abort();
      currentConnection = null;
      failureCount = 0;
      if (token) void connect(token);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

/** The jitter keeps all phones from reconnecting at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}
