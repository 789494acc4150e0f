import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier, type PoolClient } from "pg";

/** Rows for one table, to pass to `executeBulkWrites`. */
export interface BulkWrite {
  /** Equal for the writes that have the same SQL. */
  definitionId: number;
  rowCount: number;
  buildSql(takePlaceholder: () => string): string;
  getParameters(serializeJson: (value: unknown) => string): string[];
}

let definitionCount = 0;
const statementsByKey = new Map<string, { name: string; text: string }>();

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
  const definitionId = definitionCount++;

  function buildSql(takePlaceholder: () => string): string {
    const sources = [
      `json_to_recordset(${takePlaceholder()}) as (${plainFieldList})`,
      ...jsonColumns.map(() => `string_to_table(${takePlaceholder()}, chr(10))`),
    ];
    return `insert into ${getTableName(table)} (${columnList})
      select ${selectList} from rows from (${sources.join()}) as input(${columnList})
      ${conflictClause}`;
  }

  return (rows: readonly Record<string, unknown>[]) => ({
    definitionId,
    rowCount: rows.length,
    buildSql,
    getParameters: (serializeJson) => [
      JSON.stringify(rows, plainFields),
      ...jsonColumns.map(({ name }) => rows.map((row) => serializeJson(row[name])).join("\n")),
    ],
  });
}

function buildStatement(writes: readonly BulkWrite[]): { name: string; text: string } {
  let parameterCount = 0;
  const clauses = writes.map(
    (write, index) => `write_${index} as (${write.buildSql(() => `$${++parameterCount}`)})`,
  );
  return { name: `bulk_write_${statementsByKey.size}`, text: `with ${clauses.join()} select` };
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

  const key = writes.map(({ definitionId }) => definitionId).join();
  const statement = statementsByKey.get(key) ?? buildStatement(writes);
  statementsByKey.set(key, statement);

  // The values of a step are in its result, its audit event and its idempotency record.
  const jsonByValue = new Map<unknown, string>();
  function serializeOnce(value: unknown): string {
    const json = jsonByValue.get(value) ?? JSON.stringify(value ?? null);
    jsonByValue.set(value, json);
    return json;
  }

  const values = writes.flatMap((write) => write.getParameters(serializeOnce));
  await client.query({ ...statement, values });
}
