import { deleteDatabaseAsync } from "expo-sqlite";

import { openSqliteConnection } from "@/services/device/expo/sqliteConnection";
import type { SqliteDriver } from "@/services/device/sqlite";

/** The real expo-sqlite. A browser has no write-ahead log files to delete. */
export const browserSqlite: SqliteDriver = {
  open: openSqliteConnection,
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
