import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { canManage } from "@domain/permissions";

import { equalsAny } from "../../database/lookup";
import type { OrganizationActor } from "../../database/organizationTransaction";
import { workOrders } from "../../database/schema/workOrders";

/** Revisions above `after`, up to and including `upTo`. */
export interface RevisionRange {
  after: number;
  upTo: number;
}

export function isInRange(column: PgColumn, { after, upTo }: RevisionRange): SQL {
  return sql`(${column} > ${after} and ${column} <= ${upTo})`;
}

// The status is a literal, because the partial index of active orders can't match a parameter.
export const isActive = sql`${workOrders.status} <> 'completed'`;
export const isCompleted = sql`${workOrders.status} = 'completed'`;

/** True for the orders whose results `actor` receives as they change. */
export function isFollowedBy(actor: OrganizationActor): SQL {
  if (canManage(actor.role)) return sql`true`;
  return sql`((${workOrders.assigneeUid} = ${actor.uid}
    or ${equalsAny(workOrders.groupId, actor.groupIds)}) is true)`;
}

/** True for the orders that `actor` no longer follows but may still hold on a device. */
export function isLostBy(actor: OrganizationActor): SQL {
  const groupIds = [...actor.groupIds, ...actor.formerGroupIds];
  const wasFollowed = actor.hasManaged
    ? sql`true`
    : sql`(${actor.uid} = any(${workOrders.pastAssigneeUids})
      or ${workOrders.pastGroupIds} && ${sql.param(groupIds)})`;
  return sql`(${wasFollowed} and not ${isFollowedBy(actor)})`;
}

export function belongsToFollowedOrder(woIdColumn: PgColumn, actor: OrganizationActor): SQL {
  if (canManage(actor.role)) return sql`true`;
  return sql`(select ${isFollowedBy(actor)} from ${workOrders} where ${workOrders.id} = ${woIdColumn})`;
}
