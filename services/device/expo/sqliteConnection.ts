import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "../sqlite";

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      const { changes } = await database.runAsync(sql, [...parameters]);
      return { changeCount: changes };
    },
    getAll: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
