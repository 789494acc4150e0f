import { randomBytes, randomUUID } from "node:crypto";

import { drizzle } from "drizzle-orm/node-postgres";
import { afterAll, afterEach, inject } from "vitest";

import { createApp } from "../../src/app";
import { parseConfig } from "../../src/config";
import { closeDependencies, createDependencies, type Dependencies } from "../../src/dependencies";
import { createTemporaryDatabase } from "./postgres";

interface TestServerOptions {
  environment?: Record<string, string>;
  overrides?: Partial<Dependencies>;
  /** A migrated database to use in place of a new one on the `DATABASE_URL` server. */
  database?: Awaited<ReturnType<typeof createTemporaryDatabase>>;
}

interface RequestOptions {
  /** Sends a valid access token of this user. */
  as?: { uid: string; sessionId?: string };
  /** Sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function buildEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "10",
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://torquemark.example.com",
    SECRET_KEY: randomBytes(32).toString("hex"),
    LOG_LEVEL: "error",
  };
}

/** Call once, at the top level of a test file. The file gets its own database. */
export async function createTestServer(options: TestServerOptions = {}) {
  const database =
    options.database ??
    (await createTemporaryDatabase(`template ${inject("templateDatabaseName")}`));
  const environment = { ...buildEnvironment(database.url), ...options.environment };
  let clockOffsetMs = 0;
  const dependencies = createDependencies(parseConfig(environment), {
    clock: () => new Date(Date.now() + clockOffsetMs),
    ...options.overrides,
  });
  const app = createApp(dependencies);

  afterEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(async () => {
    await closeDependencies(dependencies);
    await database.drop();
  });

  async function insertSession(uid: string) {
    const sessionId = randomUUID();
    await dependencies.pool.query(
      `insert into sessions (id, uid, current_token_hash, refreshed_at)
      select $1, id, '', now() from users where id = $2`,
      [sessionId, uid],
    );
    return sessionId;
  }

  const sessionIdsByUid = new Map<string, Promise<string>>();

  /** Without `sessionId`, all requests of a user share one sign-in. */
  async function getAuthHeaders({ uid, sessionId }: RequestOptions["as"] & {}) {
    if (!sessionId && !sessionIdsByUid.has(uid)) sessionIdsByUid.set(uid, insertSession(uid));
    sessionId ??= await sessionIdsByUid.get(uid)!;
    return { authorization: `Bearer ${await dependencies.accessTokens.sign({ uid, sessionId })}` };
  }

  async function request(method: string, path: string, options: RequestOptions = {}) {
    const response = await app.request(path, {
      method,
      body: options.body === undefined ? undefined : JSON.stringify(options.body),
      headers: {
        ...(options.body !== undefined && { "content-type": "application/json" }),
        ...(options.as && (await getAuthHeaders(options.as))),
        ...options.headers,
      },
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  return {
    app,
    dependencies,
    environment,
    databaseName: database.name,
    /** Connects as the owner, which bypasses row-level security. */
    db: drizzle({ client: dependencies.pool, casing: "snake_case" }),
    request,
    insertSession,
    getAuthHeaders,
    /** Moves the server's clock until the end of the test. */
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
