import { createEventStreamGateway } from "@/services/device/expo/eventStreamGateway";

const ORG_ID = "org-a";
const CHANGED = { type: "changed", orgId: ORG_ID };
const ASSIGNED = { type: "assigned", orgId: ORG_ID, workOrderId: "order-1" };

function createConnection(url: string, headers: Record<string, string>, signal: AbortSignal) {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  return {
    url,
    headers,
    signal,
    response: new Response(readable, { headers: { "Content-Type": "text/event-stream" } }),
    send: (text: string) => void writer.write(new TextEncoder().encode(text)),
    close: () => void writer.close(),
  };
}

function createGateway() {
  const connections: ReturnType<typeof createConnection>[] = [];
  const events: unknown[] = [];
  const fetch = jest.fn(async (url, { headers, signal }) => {
    const connection = createConnection(url, headers, signal);
    connections.push(connection);
    return connection.response;
  });
  const gateway = createEventStreamGateway("https://api.example.com", fetch);
  gateway.onMessage((event) => events.push(event));

  let tokenCount = 0;
  const register = async (orgId = ORG_ID) => {
    gateway.register({ orgId, getAccessToken: async () => `token-${(tokenCount += 1)}` });
    await advanceTime(0);
  };
  return { gateway, fetch, connections, events, register };
}

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

it("emits `changed` on connecting, to cover missed events", async () => {
  const { events, register } = createGateway();

  await register();

  expect(events).toEqual([CHANGED]);
});

it("delivers an event that arrives in two chunks", async () => {
  const { connections, events, register } = createGateway();
  await register();
  const message = `data: ${JSON.stringify(ASSIGNED)}\n\n`;

  connections[0]?.send(message.slice(0, 20));
  connections[0]?.send(message.slice(20));
  await advanceTime(0);

  expect(events).toEqual([CHANGED, ASSIGNED]);
});

it("reconnects with a new access token when the server ends the stream", async () => {
  const { connections, register } = createGateway();
  await register();

  connections[0]?.close();
  await advanceTime(1000);

  const authorizations = connections.map(({ headers }) => headers.Authorization);
  expect(authorizations).toEqual(["Bearer token-1", "Bearer token-2"]);
});

it("replaces a connection that has gone silent", async () => {
  const { connections, register } = createGateway();
  await register();

  await advanceTime(72_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("keeps a connection that carries only heartbeats", async () => {
  const { connections, register } = createGateway();
  await register();

  for (let heartbeatCount = 0; heartbeatCount < 10; heartbeatCount += 1) {
    await advanceTime(25_000);
    connections[0]?.send(": heartbeat\n\n");
  }

  expect(connections).toHaveLength(1);
});

it("backs off while the server is unreachable", async () => {
  const { fetch, register } = createGateway();
  fetch.mockRejectedValue(new Error("Network request failed"));
  await register();

  await advanceTime(60_000);

  expect(fetch.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(fetch.mock.calls.length).toBeLessThanOrEqual(9);
});

it("does not take a Wi-Fi login page for the stream", async () => {
  const { fetch, events, register } = createGateway();
  fetch.mockResolvedValue(new Response("<html>", { headers: { "Content-Type": "text/html" } }));

  await register();

  expect(events).toEqual([]);
});

it("drops events of the previous organization after a switch", async () => {
  const { connections, events, register } = createGateway();
  await register();
  await register("org-b");

  connections[0]?.send(`data: ${JSON.stringify(ASSIGNED)}\n\n`);
  await advanceTime(0);

  expect(events).not.toContainEqual(ASSIGNED);
});

it("stops for good when the registration is removed", async () => {
  const { gateway, connections, register } = createGateway();
  await register();

  gateway.register(null);
  await advanceTime(300_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
