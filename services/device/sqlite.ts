export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<{ changeCount: number }>;
  getAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  open(fileName: string): Promise<SqliteConnection>;
  /** Deletes a closed database, with its write-ahead log. */
  delete(fileName: string): Promise<void>;
}
