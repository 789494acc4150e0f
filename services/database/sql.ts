import type { SqlValue } from "@/services/device/sqlite";

import type { Reader, Transaction } from "./database";

const INSERT_CHUNK_ROW_COUNT = 250;

/** Use as `WHERE id IN ${LIST}` with `toList(ids)`: one parameter for a list of any length. */
export const LIST = "(SELECT value FROM json_each(?))";

export function toList(values: readonly SqlValue[]): string {
  return JSON.stringify(values);
}

/** Runs a query that selects a JSON column named `data`, and parses it. */
export async function selectRecords<Value>(
  reader: Reader,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await reader.getAll<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data));
}

export async function selectRecord<Value>(
  reader: Reader,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value | null> {
  const [record] = await selectRecords<Value>(reader, sql, parameters);
  return record ?? null;
}

/** Inserts many rows a statement, because each statement is a round trip to native code. */
export async function insertRows(
  transaction: Transaction,
  buildSql: (valuesClause: string) => string,
  rows: readonly SqlValue[][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += INSERT_CHUNK_ROW_COUNT) {
    const chunk = rows.slice(start, start + INSERT_CHUNK_ROW_COUNT);
    const placeholders = chunk.map((row) => `(${row.map(() => "?").join(",")})`);
    await transaction.run(buildSql(`VALUES ${placeholders.join(",")}`), chunk.flat());
  }
}
