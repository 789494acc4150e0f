import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Database } from "./transaction";

interface PreparedSelect<Row> {
  execute(placeholderValues: { keys: string[] }): Promise<Row[]>;
}

/** Like Drizzle's `inArray`, with one array parameter however many `values` there are. */
export function equalsAny(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The condition of a query passed to `defineLookup`. */
export function matchesKeys(column: PgColumn): SQL {
  return sql`${column} = any(${sql.placeholder("keys")})`;
}

/** The rows of `table` as one field, so that a single query can read several tables. */
export function aggregateRows<Table extends PgTable>(
  table: Table,
  condition: SQL,
): SQL<Table["$inferSelect"][]> {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    sqlName: toSnakeCase(column.name),
  }));

  function decodeRow(jsonRow: Record<string, unknown>): Table["$inferSelect"] {
    const row: Record<string, unknown> = {};
    for (const { field, column, sqlName } of columns) {
      const value = jsonRow[sqlName];
      row[field] = value === null ? null : column.mapFromDriverValue(value);
    }
    return row;
  }

  return sql`(select coalesce(json_agg(${table}), '[]') from ${table} where ${condition})`.mapWith(
    (jsonRows: Record<string, unknown>[]) => jsonRows.map(decodeRow),
  );
}

/**
 * Returns a function that selects rows by a list of keys, skipping absent ones. The query is built
 * and prepared once for each connection, and is not sent for an empty list.
 */
export function defineLookup<Row>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): PreparedSelect<Row> },
): (db: Database, keys: readonly (string | null | undefined)[]) => Promise<Row[]> {
  const queryByDatabase = new WeakMap<Database, PreparedSelect<Row>>();

  return async (db, optionalKeys) => {
    const keys = [...new Set(optionalKeys)].filter((key) => typeof key === "string");
    if (keys.length === 0) return [];

    const query = queryByDatabase.get(db) ?? buildQuery(db).prepare(name);
    queryByDatabase.set(db, query);
    return query.execute({ keys });
  };
}
