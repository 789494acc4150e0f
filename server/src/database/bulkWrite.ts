import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier, type PoolClient } from "pg";

/** Rows for one table, to pass to `executeBulkWrites`. */
interface BulkWrite {
  rowCount: number;
  /** Returns the statement. It passes each value to `addParameter`, which returns its placeholder. */
  buildSql(addParameter: (value: string) => string, serialize: (value: unknown) => string): string;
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

/**
 * With `upsertKey`, a row replaces the stored row that has the same key.
 *
 * The rows travel as one JSON parameter, because Drizzle's insert builds SQL and a parameter for
 * every value. Each `json` column travels apart, one value a line: inside the rows, PostgreSQL would
 * parse it three times.
 */
export function defineBulkWrite<Table extends PgTable>(
  table: Table,
  upsertKey?: PgColumn[],
): (rows: readonly Required<Table["$inferInsert"]>[]) => BulkWrite {
  const columns = Object.values(getTableColumns(table)).filter(
    (column) => !column.generatedIdentity,
  );
  const jsonColumns = columns.filter((column) => column.dataType === "json");
  const plainColumns = columns.filter((column) => column.dataType !== "json");
  const plainFields = plainColumns.map((column) => column.name);
  const plainFieldList = plainColumns
    .map((column) => `${escapeIdentifier(column.name)} ${column.getSQLType()}`)
    .join();
  const columnList = [...plainColumns, ...jsonColumns].map(getSqlName).join();
  const selectList = [
    ...plainColumns.map(getSqlName),
    ...jsonColumns.map((column) => `nullif(${getSqlName(column)}, 'null')::json`),
  ].join();
  const conflictClause = upsertKey ? buildConflictClause(columns, upsertKey) : "";

  return (rows: readonly Record<string, unknown>[]) => ({
    rowCount: rows.length,
    buildSql(addParameter, serialize) {
      const plainRows = addParameter(JSON.stringify(rows, plainFields));
      const sources = [
        `json_to_recordset(${plainRows}) as (${plainFieldList})`,
        ...jsonColumns.map(({ name }) => {
          const lines = rows.map((row) => serialize(row[name])).join("\n");
          return `string_to_table(${addParameter(lines)}, chr(10))`;
        }),
      ];
      return `insert into ${getTableName(table)} (${columnList})
        select ${selectList} from rows from (${sources.join()}) as input(${columnList})
        ${conflictClause}`;
    },
  });
}

/**
 * Writes any number of rows to several tables with one prepared statement, whose foreign keys are
 * checked at its end.
 */
export async function executeBulkWrites(
  client: PoolClient,
  allWrites: readonly BulkWrite[],
): Promise<void> {
  const writes = allWrites.filter(({ rowCount }) => rowCount > 0);
  if (writes.length === 0) return;

  const values: string[] = [];
  const addParameter = (value: string): string => `$${values.push(value)}`;
  // The values of a step are in its result, its audit event and its idempotency record.
  const jsonByValue = new Map<unknown, string>();
  function serializeOnce(value: unknown): string {
    const json = jsonByValue.get(value) ?? JSON.stringify(value ?? null);
    jsonByValue.set(value, json);
    return json;
  }

  const clauses = writes.map(
    (write, index) => `write_${index} as (${write.buildSql(addParameter, serializeOnce)})`,
  );
  const text = `with ${clauses.join()} select`;
  const name = statementNamesByText.get(text) ?? `bulk_write_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  await client.query({ name, text, values });
}
