import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier, type PoolClient } from "pg";

/** Rows for one table, to pass to `executeBulkWrites`. */
export interface BulkWrite {
  rows: readonly object[];
  buildSql(parameterNumber: number): string;
}

const statementNamesByText = new Map<string, string>();

function getSqlName(column: PgColumn): string {
  return escapeIdentifier(toSnakeCase(column.name));
}

function buildConflictClause(columns: PgColumn[], keyColumns: PgColumn[]): string {
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${getSqlName(column)} = excluded.${getSqlName(column)}`);
  return `on conflict (${keyColumns.map(getSqlName).join()}) do update set ${assignments.join()}`;
}

/** With `upsertKey`, a row replaces the stored row that has the same key. */
export function defineBulkWrite<Table extends PgTable>(
  table: Table,
  upsertKey?: PgColumn[],
): (rows: readonly Required<Table["$inferInsert"]>[]) => BulkWrite {
  const tableName = getTableName(table);
  const columns = Object.values(getTableColumns(table)).filter(
    (column) => !column.generatedIdentity,
  );
  const columnList = columns.map(getSqlName).join();
  const fieldList = columns
    .map((column) => `${escapeIdentifier(column.name)} ${column.getSQLType()}`)
    .join();
  const conflictClause = upsertKey ? buildConflictClause(columns, upsertKey) : "";

  function buildSql(parameterNumber: number): string {
    return `insert into ${tableName} (${columnList})
      select * from json_to_recordset($${parameterNumber}) as input(${fieldList}) ${conflictClause}`;
  }

  return (rows) => ({ rows, buildSql });
}

/**
 * Writes any number of rows to several tables with one prepared statement, whose foreign keys are
 * checked at its end. Each table's rows travel as one JSON parameter; Drizzle's insert builds SQL
 * and a parameter for every value, which is many times slower.
 */
export async function executeBulkWrites(
  client: PoolClient,
  allWrites: readonly BulkWrite[],
): Promise<void> {
  const writes = allWrites.filter(({ rows }) => rows.length > 0);
  if (writes.length === 0) return;

  const clauses = writes.map((write, index) => `write_${index} as (${write.buildSql(index + 1)})`);
  const text = `with ${clauses.join()} select`;
  const name = statementNamesByText.get(text) ?? `bulk_write_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  await client.query({ name, text, values: writes.map(({ rows }) => JSON.stringify(rows)) });
}
