import { sql, type SQL } from "drizzle-orm";
import {
  customType,
  index,
  pgPolicy,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type IndexBuilder,
  type PgPolicy,
} from "drizzle-orm/pg-core";

/** A `timestamptz` that the code reads and writes as an ISO 8601 string in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Formats an `isoTimestamp` column inside a query, as `Date.toISOString` does. */
export function formatIsoTimestamp(column: AnyPgColumn): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const RESTRICTED_ROLE = "torquemark_app";

/**
 * Confines a table to the organization that the transaction has access to. The subquery makes
 * PostgreSQL check the membership once for each statement instead of once for each row.
 */
export function createOrganizationPolicy(orgIdColumn: AnyPgColumn): PgPolicy {
  return pgPolicy("organization_isolation", {
    to: RESTRICTED_ROLE,
    using: sql`${orgIdColumn} = (select authorized_org_id())`,
  });
}

/**
 * An index for reading one organization's rows by a range of `column`. The predicate is always
 * true, and makes the index eligible only for queries that constrain `column`. Otherwise a planner
 * without fresh statistics picks it for the policy's `org_id` alone, and a lookup by ID reads the
 * whole organization.
 */
export function createRangeIndex(
  orgIdColumn: ExtraConfigColumn,
  column: ExtraConfigColumn,
): IndexBuilder {
  return index()
    .on(orgIdColumn, column)
    .where(sql`${column} is not null`);
}
