import { sql } from "drizzle-orm";
import { customType, pgPolicy, type AnyPgColumn, type PgPolicy } from "drizzle-orm/pg-core";

/** A `timestamptz` that the code reads and writes as an ISO 8601 string in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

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
