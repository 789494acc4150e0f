import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier, type PoolClient } from "pg";

type BulkWrite<Row> = (client: PoolClient, rows: readonly Row[]) => Promise<void>;

function getSqlName(column: PgColumn): string {
  return escapeIdentifier(toSnakeCase(column.name));
}

function buildConflictClause(columns: PgColumn[], keyColumns: PgColumn[]): string {
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${getSqlName(column)} = excluded.${getSqlName(column)}`);
  return `on conflict (${keyColumns.map(getSqlName).join()}) do update set ${assignments.join()}`;
}

/**
 * Returns a function that writes any number of complete rows with one prepared statement. The rows
 * travel as one JSON parameter; Drizzle's insert builds SQL and a parameter for every value, which
 * is many times slower. With `upsertKey`, a row replaces the stored row that has the same key.
 */
export function defineBulkWrite<Table extends PgTable>(
  table: Table,
  upsertKey?: PgColumn[],
): BulkWrite<Required<Table["$inferInsert"]>> {
  const columns = Object.values(getTableColumns(table)).filter(
    (column) => !column.generatedIdentity,
  );
  const fields = columns.map((column) => `${escapeIdentifier(column.name)} ${column.getSQLType()}`);
  const name = `bulk_write_${getTableName(table)}`;
  const text = `insert into ${getTableName(table)} (${columns.map(getSqlName).join()})
    select * from json_to_recordset($1) as input(${fields.join()})
    ${upsertKey ? buildConflictClause(columns, upsertKey) : ""}`;

  return async (client, rows) => {
    if (rows.length > 0) await client.query({ name, text, values: [JSON.stringify(rows)] });
  };
}
