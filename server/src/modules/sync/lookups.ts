import { and, eq, max, or, sql } from "drizzle-orm";

import { aggregateRows, defineLookup, matchesKeys } from "../../database/lookup";
import { assets } from "../../database/schema/assets";
import { idempotencyRecords } from "../../database/schema/audit";
import { rootCauses } from "../../database/schema/catalog";
import { media } from "../../database/schema/media";
import { groups, members } from "../../database/schema/organizations";
import { evidence, stepResults } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import type { Database } from "../../database/transaction";

// Row-level security confines each of these queries to the transaction's organization.

export const findAssets = defineLookup("assets", (db) =>
  db.select().from(assets).where(matchesKeys(assets.id)),
);

export const findAssetsByCode = defineLookup("assets_by_code", (db) =>
  db
    .select()
    .from(assets)
    .where(or(matchesKeys(assets.normalizedSerial), matchesKeys(assets.qrValue))),
);

/** Selects one row. Every write needs all three tables, and a query costs more than its few rows. */
export const findWorkOrderRecords = defineLookup("work_order_records", (db) =>
  db
    .select({
      orders: aggregateRows(workOrders, matchesKeys(workOrders.id)),
      stepResults: aggregateRows(stepResults, matchesKeys(stepResults.woId)),
      evidence: aggregateRows(evidence, matchesKeys(evidence.woId)),
    })
    .from(sql`(select) as one_row`),
);

export const findEvidenceOwners = defineLookup("evidence_owners", (db) =>
  db
    .select({ id: evidence.id, woId: evidence.woId })
    .from(evidence)
    .where(matchesKeys(evidence.id)),
);

export const findMembers = defineLookup("members", (db) =>
  db
    .select({ uid: members.uid, active: members.active })
    .from(members)
    .where(matchesKeys(members.uid)),
);

export const findGroups = defineLookup("groups", (db) =>
  db.select({ id: groups.id, active: groups.active }).from(groups).where(matchesKeys(groups.id)),
);

export const findRootCauses = defineLookup("root_causes", (db) =>
  db.select({ id: rootCauses.id }).from(rootCauses).where(matchesKeys(rootCauses.id)),
);

export const findMedia = defineLookup("media", (db) =>
  db.select({ path: media.path }).from(media).where(matchesKeys(media.path)),
);

export const findForeignIds = defineLookup("foreign_ids", (db) =>
  db.select({ id: sql<string>`id` }).from(sql`find_foreign_ids(${sql.placeholder("keys")}) as id`),
);

export const findIdempotencyRecords = defineLookup("idempotency_records", (db) =>
  db
    .select()
    .from(idempotencyRecords)
    .where(
      and(matchesKeys(idempotencyRecords.key), eq(idempotencyRecords.uid, sql`context_uid()`)),
    ),
);

export async function findLastWorkOrderNumber(db: Database): Promise<number | null> {
  const [row] = await db.select({ number: max(workOrders.number) }).from(workOrders);
  return row?.number ?? null;
}
