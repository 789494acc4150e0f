import { File } from "expo-file-system";
import { defaultDatabaseDirectory, deleteDatabaseAsync } from "expo-sqlite";

import type { SqliteDriver } from "../sqlite";
import { deleteIfExists } from "./fileStore";
import { openSqliteConnection } from "./sqliteConnection";

const getDatabaseFile = (fileName: string): File =>
  new File(`file://${defaultDatabaseDirectory}`, fileName);

export const expoSqlite: SqliteDriver = {
  open: openSqliteConnection,

  async delete(fileName) {
    // expo-sqlite rejects a missing database, and leaves the write-ahead log behind.
    if (getDatabaseFile(fileName).exists) await deleteDatabaseAsync(fileName);
    deleteIfExists(getDatabaseFile(`${fileName}-wal`));
    deleteIfExists(getDatabaseFile(`${fileName}-shm`));
  },
};
