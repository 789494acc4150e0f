import { rmSync } from "node:fs";
import { join } from "node:path";

import Database from "better-sqlite3";

import type { SqliteConnection, SqliteDriver, SqlValue } from "@/services/device/sqlite";

import type { AppProcess } from "./appProcess";
import type { FakeDisk } from "./fakeDisk";

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|REPLACE|CREATE)\b/i;

/** Real SQLite databases that outlive an app process: in memory, or in `directory` if given. */
export class FakeDatabases {
  /** By file name. A test may query a database directly. */
  readonly byFileName = new Map<string, Database.Database>();
  private readonly openFileNames = new Set<string>();

  constructor(
    private readonly disk: FakeDisk,
    private readonly directory?: string,
  ) {}

  createDriver(appProcess: AppProcess): SqliteDriver {
    appProcess.onKill(() => [...this.openFileNames].forEach((fileName) => this.release(fileName)));
    return appProcess.bindService<SqliteDriver>("sqlite", {
      open: async (fileName) => appProcess.bindService("sqlite", this.connect(fileName)),
      delete: async (fileName) => {
        if (this.openFileNames.has(fileName)) {
          throw new Error(`Unable to delete the database ${fileName} that is currently open`);
        }
        this.byFileName.get(fileName)?.close();
        this.byFileName.delete(fileName);
        if (this.directory) rmSync(join(this.directory, fileName), { force: true });
      },
    });
  }

  closeAll() {
    for (const database of this.byFileName.values()) database.close();
    this.byFileName.clear();
  }

  private release(fileName: string) {
    const database = this.byFileName.get(fileName);
    if (database?.inTransaction) database.exec("ROLLBACK");
    this.openFileNames.delete(fileName);
  }

  private connect(fileName: string): SqliteConnection {
    if (this.openFileNames.has(fileName)) {
      throw new Error(`The database ${fileName} is already open in this process`);
    }
    const database =
      this.byFileName.get(fileName) ??
      new Database(this.directory ? join(this.directory, fileName) : ":memory:");
    this.byFileName.set(fileName, database);
    this.openFileNames.add(fileName);
    // expo-sqlite opens with SQLite's default, which better-sqlite3 changes.
    database.pragma("foreign_keys = OFF");

    const statements = new Map<string, Database.Statement>();
    const prepareStatement = (sql: string) => {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    };

    let isClosed = false;
    const runOperation = async <Result>(sql: string, operation: () => Result) => {
      if (isClosed) throw new Error(`Access to closed resource: ${fileName}`);
      if (this.disk.isFull && GROWING_STATEMENT_PATTERN.test(sql)) {
        throw new Error("Error code 13: database or disk is full");
      }
      try {
        return operation();
      } catch (error) {
        // Jest does not recognize a SqliteError, which comes from another realm, as an Error.
        throw new Error(`${(error as Error).message}, in: ${sql}`);
      }
    };

    return {
      execute: (sql) => runOperation(sql, () => void database.exec(sql)),
      run: (sql, parameters) =>
        runOperation(sql, () => ({
          changeCount: prepareStatement(sql).run(toBindings(sql, parameters)).changes,
        })),
      getAll: <Row>(sql: string, parameters: readonly SqlValue[]) =>
        runOperation(sql, () => {
          const rows = prepareStatement(sql).all(toBindings(sql, parameters)) as Row[];
          return Array.from(rows, (row) => ({ ...row }));
        }),
      close: async () => {
        if (isClosed) throw new Error(`Access to closed resource: ${fileName}`);
        isClosed = true;
        this.release(fileName);
      },
    };
  }
}

/** better-sqlite3 takes numbered parameters (`?1`) by name, where expo-sqlite takes an array. */
function toBindings(sql: string, parameters: readonly SqlValue[]) {
  return /\?\d/.test(sql)
    ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
    : parameters;
}
