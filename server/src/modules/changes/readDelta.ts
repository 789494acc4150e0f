import { and, or, sql } from "drizzle-orm";

import { canManage } from "@domain/permissions";

import { equalsAny } from "../../database/lookup";
import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import { workOrders } from "../../database/schema/workOrders";
import {
  belongsToFollowedOrder,
  isActive,
  isCompleted,
  isFollowedBy,
  isInRange,
  isLostBy,
  type RevisionRange,
} from "./conditions";
import { countOrdersThatFit, findRangeThatFits, PAGE_WHOLE_ORDER_COUNT } from "./pageSize";
import { selectAssets, selectResults, selectWorkOrders, type PageRecords } from "./records";
import { selectChangedTemplates, selectReferenceData } from "./referenceData";

/**
 * Finds the orders whose earlier results a technician lacks: those assigned to them in `range`, and
 * those closed in `range` after they lost them. Shortens the range when these fill a page.
 */
async function findGainedOrders(
  transaction: OrganizationTransaction,
  range: RevisionRange,
): Promise<{ gainedIds: string[]; range: RevisionRange }> {
  const { db, actor } = transaction;
  if (canManage(actor.role)) return { gainedIds: [], range };

  const gainRevision = sql`case when ${isFollowedBy(actor)}
    then ${workOrders.assignmentRevision} else ${workOrders.revision} end`;
  const candidates = await db
    .select({ id: workOrders.id, gainRevision: gainRevision.mapWith(Number) })
    .from(workOrders)
    .where(
      or(
        and(isInRange(workOrders.assignmentRevision, range), isFollowedBy(actor)),
        and(isInRange(workOrders.revision, range), isCompleted, isLostBy(actor)),
      ),
    )
    .orderBy(gainRevision);

  const ids = candidates.map(({ id }) => id);
  const gainedCount = await countOrdersThatFit(transaction, ids.slice(0, PAGE_WHOLE_ORDER_COUNT));
  const firstDeferred = candidates[gainedCount];
  return {
    gainedIds: ids.slice(0, gainedCount),
    range: firstDeferred ? { ...range, upTo: firstDeferred.gainRevision - 1 } : range,
  };
}

/** Reads one page of the changes after `afterRevision`, up to the returned revision. */
export async function readDelta(
  transaction: OrganizationTransaction,
  afterRevision: number,
): Promise<{ records: PageRecords; revision: number }> {
  const { db, actor } = transaction;
  const largestRange = await findRangeThatFits(transaction, afterRevision);
  const { gainedIds, range } = await findGainedOrders(transaction, largestRange);
  const isVisible = or(isFollowedBy(actor), isCompleted);

  const [referenceData, templates, changedAssets, orders, results, lostOrders] = await Promise.all([
    selectReferenceData(transaction, range),
    selectChangedTemplates(transaction, range),
    selectAssets(transaction, isInRange(assets.revision, range)),
    selectWorkOrders(
      transaction,
      or(
        and(isInRange(workOrders.revision, range), isVisible),
        equalsAny(workOrders.id, gainedIds),
      ),
    ),
    selectResults(transaction, ({ woId, revision }) =>
      or(
        and(isInRange(revision, range), belongsToFollowedOrder(woId, actor)),
        equalsAny(woId, gainedIds),
      ),
    ),
    db
      .select({ id: workOrders.id })
      .from(workOrders)
      .where(and(isInRange(workOrders.assignmentRevision, range), isActive, isLostBy(actor))),
  ]);

  const records = {
    ...referenceData,
    ...results,
    templates,
    assets: changedAssets,
    workOrders: orders,
    removedWorkOrderIds: lostOrders.map(({ id }) => id),
  };
  return { records, revision: range.upTo };
}
