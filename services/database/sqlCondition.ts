import type { SqlValue } from "@/services/device/sqlite";

/** A part of a `WHERE` clause, with the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Skips `false` entries, so that an optional condition can be written with `&&`. */
export function joinConditions(
  operator: "AND" | "OR",
  entries: readonly (SqlCondition | false)[],
): SqlCondition {
  const conditions = entries.filter((entry) => entry !== false);
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
