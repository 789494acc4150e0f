import { deleteDatabaseAsync } from "expo-sqlite";

import { openSqliteConnection } from "@/services/device/expo/sqliteConnection";
import type { SqliteDriver } from "@/services/device/sqlite";
import { UserError } from "@/services/userError";

const TAB_LOCK_NAME = "torquemark-sqlite";
/** After a reload, the previous page can hold the lock for a moment. */
const TAB_LOCK_TIMEOUT_MS = 3000;

let hasTabLock = false;

/** expo-sqlite works in one tab at a time. The tab holds the lock until it closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(TAB_LOCK_NAME, { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        hasTabLock = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new UserError("The preview is open in another tab. Close that tab.")));
  });
}

/** The real expo-sqlite. A browser has no write-ahead log files to delete. */
export const browserSqlite: SqliteDriver = {
  async open(fileName) {
    if (!hasTabLock) await acquireTabLock();
    return openSqliteConnection(fileName);
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
