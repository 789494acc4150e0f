import type { Reader, Transaction } from "./database";
import { selectRecord } from "./sql";

/** One JSON value in the user's database. */
export interface Setting<Value> {
  load(reader: Reader): Promise<Value | null>;
  save(transaction: Transaction, value: Value): Promise<void>;
  clear(transaction: Transaction): Promise<void>;
}

export function defineSetting<Value>(key: string): Setting<Value> {
  return {
    load: (reader) => selectRecord(reader, "SELECT data FROM settings WHERE key = ?", [key]),
    save: (transaction, value) =>
      transaction.run("INSERT OR REPLACE INTO settings (key, data) VALUES (?, ?)", [
        key,
        JSON.stringify(value),
      ]),
    clear: (transaction) => transaction.run("DELETE FROM settings WHERE key = ?", [key]),
  };
}
