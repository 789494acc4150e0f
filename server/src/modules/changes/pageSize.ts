import { eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { MEBIBYTE } from "@domain/limits";

import { equalsAny } from "../../database/lookup";
import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { templateVersions } from "../../database/schema/catalog";
import { evidence, stepResults } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import { isInRange, type RevisionRange } from "./conditions";

// A page ends with the record that reaches a limit, or with the order that is sent whole.
export const PAGE_ROW_COUNT = 2000;
/** Counts only the columns that users can make large. */
export const PAGE_BYTE_COUNT = 2 * MEBIBYTE;
/** The most orders that one page sends whole, with all their results. */
export const PAGE_WHOLE_ORDER_COUNT = 200;

interface RecordSize {
  rowCount?: number;
  byteCount: number;
}

function sumByteCounts(...columns: PgColumn[]): SQL<number> {
  const byteCounts = columns.map((column) => sql`octet_length(${column}::text)`);
  return sql<number>`(${sql.join(byteCounts, sql` + `)})`;
}

export const orderByteCount = sumByteCounts(
  workOrders.readings,
  workOrders.description,
  workOrders.diagnosisNotes,
);
const stepResultByteCount = sumByteCounts(stepResults.values);
const evidenceByteCount = sumByteCounts(evidence.marks);
const templateByteCount = sumByteCounts(templateVersions.steps);

/** Counts from the first record. The first always fits, so that paging advances. */
export function countRecordsThatFit(sizes: readonly RecordSize[]): number {
  let totalRowCount = 0;
  let totalByteCount = 0;
  for (const [index, { rowCount = 1, byteCount }] of sizes.entries()) {
    totalRowCount += rowCount;
    totalByteCount += byteCount;
    if (totalRowCount >= PAGE_ROW_COUNT || totalByteCount >= PAGE_BYTE_COUNT) return index + 1;
  }
  return sizes.length;
}

/** Like `countRecordsThatFit`, for orders together with their results. */
export async function countOrdersThatFit(
  { db }: OrganizationTransaction,
  workOrderIds: readonly string[],
): Promise<number> {
  if (workOrderIds.length <= 1) return workOrderIds.length;

  const { rows } = await db.execute<Required<RecordSize>>(sql`
    select count(*)::int as "rowCount", sum(byte_count)::float as "byteCount"
    from ${workOrders}, lateral (
      select ${orderByteCount} as byte_count
      union all
      select ${stepResultByteCount} from ${stepResults} where ${eq(stepResults.woId, workOrders.id)}
      union all
      select ${evidenceByteCount} from ${evidence} where ${eq(evidence.woId, workOrders.id)}
    ) as sizes
    where ${equalsAny(workOrders.id, workOrderIds)}
    group by ${workOrders.id}
    order by array_position(${sql.param(workOrderIds)}::uuid[], ${workOrders.id})`);
  return countRecordsThatFit(rows);
}

/** Returns the revisions after `after` that fit in one page. Each changed row has its own. */
export async function findRangeThatFits(
  { db, revision }: OrganizationTransaction,
  after: number,
): Promise<RevisionRange> {
  const range = { after, upTo: Math.min(revision, after + PAGE_ROW_COUNT) };
  const selectSizes = (revisionColumn: PgColumn, byteCount: SQL<number>): SQL =>
    sql`select ${revisionColumn}, ${byteCount} as byte_count from ${revisionColumn.table}
      where ${isInRange(revisionColumn, range)}`;

  const { rows } = await db.execute<{ revision: string | null }>(sql`
    select min(revision) as revision from (
      select revision, sum(byte_count) over (order by revision) as total_byte_count from (
        ${selectSizes(workOrders.revision, orderByteCount)}
        union all ${selectSizes(stepResults.revision, stepResultByteCount)}
        union all ${selectSizes(evidence.revision, evidenceByteCount)}
        union all ${selectSizes(templateVersions.revision, templateByteCount)}
      ) as sizes
    ) as totals
    where total_byte_count >= ${PAGE_BYTE_COUNT}`);
  return { after, upTo: Number(rows[0]?.revision ?? range.upTo) };
}
