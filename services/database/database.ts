import { Mutex } from "async-mutex";

import type { SqliteConnection, SqliteDriver, SqlValue } from "@/services/device/sqlite";
import type { Unsubscribe } from "@/services/device/syncTriggers";

import { MIGRATIONS } from "./migrations";

export interface Reader {
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

/** One connection behind a mutex. A callback must not call `read` or `write` again. */
export interface Database {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** An urgent write waits only for the transaction that is running, and for other urgent ones. */
  write<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    options?: { isUrgent: boolean },
  ): Promise<Result>;
  /** Calls `listener` after each transaction that changed a row. */
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

// With `synchronous = FULL`, a commit survives a power loss and not only a crash of the app.
// The cache, in KiB, holds the indexes that a large organization's searches scan.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;
`;

async function runInTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAll<{ user_version: number }>("PRAGMA user_version", []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, found ${appliedCount}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

function createDatabase(connection: SqliteConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();

  const reader: Reader = {
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    async getFirst<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const [row] = await connection.getAll<Row>(sql, parameters);
      return row ?? null;
    },
  };

  return {
    read: (callback) => mutex.runExclusive(() => callback(reader)),

    async write(callback, options) {
      let changeCount = 0;
      const transaction: Transaction = {
        ...reader,
        async run(sql, parameters = []) {
          const result = await connection.run(sql, parameters);
          changeCount += result.changeCount;
        },
      };
      const result = await mutex.runExclusive(
        () => runInTransaction(connection, () => callback(transaction)),
        options?.isUrgent ? 1 : 0,
      );
      if (changeCount > 0) listeners.forEach((listener) => listener());
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function openDatabase(driver: SqliteDriver, fileName: string): Promise<Database> {
  const connection = await driver.open(fileName);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
