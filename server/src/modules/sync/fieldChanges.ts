import { isDeepStrictEqual } from "node:util";

/** Returns the defined fields of `incoming` whose values differ from those in `stored`. */
export function getChangedFields<Row extends object>(
  stored: Row,
  incoming: Partial<Row>,
): Partial<Row> {
  const entries = Object.entries(incoming).filter(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, stored[field as keyof Row]),
  );
  return Object.fromEntries(entries) as Partial<Row>;
}

/** Returns the values in `stored` that `changes` replaces. */
export function getReplacedFields<Row extends object>(
  stored: Row,
  changes: Partial<Row>,
): Partial<Row> {
  const entries = Object.keys(changes).map((field) => [field, stored[field as keyof Row]]);
  return Object.fromEntries(entries) as Partial<Row>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
