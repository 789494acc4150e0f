import { and, gt, or, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { equalsAny } from "../../database/lookup";
import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import { workOrders } from "../../database/schema/workOrders";
import { toAsset } from "../assets/assetRecord";
import { isActive, isCompleted, isFollowedBy, isLostBy } from "./conditions";
import type { Cursor, ScanPhase } from "./cursor";
import {
  countOrdersThatFit,
  countRecordsThatFit,
  orderByteCount,
  PAGE_ROW_COUNT,
  PAGE_WHOLE_ORDER_COUNT,
} from "./pageSize";
import { selectAssets, selectResults, selectWorkOrders, type PageRecords } from "./records";
import { selectChangedTemplates } from "./referenceData";

interface ScanPage {
  records: Partial<PageRecords>;
  /** Null when the phase is finished. */
  afterId: string | null;
}

/** A summary has several times the columns of other rows. */
const PAGE_SUMMARY_COUNT = 1000;

/** Returns the last of `sentIds`, or null when the phase has no more rows. */
function getNextAfterId(sentIds: string[], candidateCount: number, limit: number): string | null {
  const isFinished = sentIds.length === candidateCount && candidateCount < limit;
  return isFinished ? null : (sentIds.at(-1) ?? null);
}

function isAfterCursor(idColumn: PgColumn, { afterId }: Cursor): SQL | undefined {
  return afterId === null ? undefined : gt(idColumn, afterId);
}

async function findOrderIds(
  { db }: OrganizationTransaction,
  cursor: Cursor,
  condition: SQL | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(condition, isAfterCursor(workOrders.id, cursor)))
    .orderBy(workOrders.id)
    .limit(limit);
  return rows.map(({ id }) => id);
}

async function readActiveOrders(
  transaction: OrganizationTransaction,
  cursor: Cursor,
): Promise<ScanPage> {
  // An order that closed during the scan is sent whole too: its later results follow as changes.
  const isInScan = or(isActive, gt(workOrders.revision, cursor.revision));
  const condition = and(isInScan, isFollowedBy(transaction.actor));
  const candidateIds = await findOrderIds(transaction, cursor, condition, PAGE_WHOLE_ORDER_COUNT);
  const ids = candidateIds.slice(0, await countOrdersThatFit(transaction, candidateIds));

  const [orders, results, templates] = await Promise.all([
    selectWorkOrders(transaction, equalsAny(workOrders.id, ids)),
    selectResults(transaction, ({ woId }) => equalsAny(woId, ids)),
    selectChangedTemplates(transaction, { after: cursor.revision, upTo: transaction.revision }),
  ]);
  const assetIds = orders.map(({ assetId }) => assetId);
  const orderAssets = await selectAssets(transaction, equalsAny(assets.id, assetIds));

  return {
    records: { ...results, workOrders: orders, assets: orderAssets, templates },
    afterId: getNextAfterId(ids, candidateIds.length, PAGE_WHOLE_ORDER_COUNT),
  };
}

async function readLostOrders(
  transaction: OrganizationTransaction,
  cursor: Cursor,
): Promise<ScanPage> {
  const condition = and(isActive, isLostBy(transaction.actor));
  const ids = await findOrderIds(transaction, cursor, condition, PAGE_ROW_COUNT);
  return { records: { removedWorkOrderIds: ids }, afterId: ids[PAGE_ROW_COUNT - 1] ?? null };
}

async function readAssets({ db }: OrganizationTransaction, cursor: Cursor): Promise<ScanPage> {
  const rows = await db
    .select()
    .from(assets)
    .where(isAfterCursor(assets.id, cursor))
    .orderBy(assets.id)
    .limit(PAGE_ROW_COUNT);
  return { records: { assets: rows.map(toAsset) }, afterId: rows[PAGE_ROW_COUNT - 1]?.id ?? null };
}

async function readCompletedOrders(
  transaction: OrganizationTransaction,
  cursor: Cursor,
): Promise<ScanPage> {
  const candidates = await transaction.db
    .select({ id: workOrders.id, byteCount: orderByteCount })
    .from(workOrders)
    .where(and(isCompleted, isAfterCursor(workOrders.id, cursor)))
    .orderBy(workOrders.id)
    .limit(PAGE_SUMMARY_COUNT);
  const ids = candidates.slice(0, countRecordsThatFit(candidates)).map(({ id }) => id);
  const orders = await selectWorkOrders(transaction, equalsAny(workOrders.id, ids));
  return {
    records: { workOrders: orders },
    afterId: getNextAfterId(ids, candidates.length, PAGE_SUMMARY_COUNT),
  };
}

/**
 * Each phase pages through current rows by ID. A row that changes meanwhile gets a revision above
 * the cursor's, so the changes that follow the scan deliver it.
 */
export const SCAN_READERS: Record<
  ScanPhase,
  (transaction: OrganizationTransaction, cursor: Cursor) => Promise<ScanPage>
> = {
  activeOrders: readActiveOrders,
  lostOrders: readLostOrders,
  assets: readAssets,
  completedOrders: readCompletedOrders,
};
