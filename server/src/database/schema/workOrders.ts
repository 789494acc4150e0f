import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { Reading } from "@domain/readings";
import { PRIORITIES, WORK_ORDER_STATUSES, type RecurrenceUnit } from "@domain/workOrder";

import type { Signature } from "../../schemas/drawing";
import { assets } from "./assets";
import { rootCauses, templateVersions } from "./catalog";
import { createOrganizationPolicy, createRangeIndex, isoTimestamp } from "./columns";
import { groups, members } from "./organizations";

export const workOrders = pgTable(
  "work_orders",
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    number: integer().notNull(),
    assetId: uuid().notNull(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    assigneeUid: uuid(),
    groupId: uuid(),
    priority: text({ enum: PRIORITIES }).notNull(),
    deadline: isoTimestamp().notNull(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull().default("open"),
    flagged: boolean().notNull().default(false),
    failed: boolean().notNull().default(false),
    description: text().notNull().default(""),
    progress: integer().notNull().default(0),
    rootCauseId: uuid(),
    diagnosisNotes: text().notNull().default(""),
    reportPath: text(),
    reportDigest: text(),
    shareToken: text(),
    shareRevoked: boolean().notNull().default(false),
    recurrence: json().$type<{ interval: number; unit: RecurrenceUnit }>(),
    followUpOfId: uuid(),
    readings: json().$type<Reading[]>().notNull().default([]),
    signatures: json().$type<Signature[]>().notNull().default([]),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
    startedAt: isoTimestamp(),
    closedBy: uuid(),
    /** Device time. */
    closedAt: isoTimestamp(),
    /** Server time at which the close was accepted. */
    closeReceivedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
    /** The `updatedAt` of the last write to each field, for last-write-wins. */
    fieldUpdatedAt: json().$type<Record<string, string>>().notNull().default({}),
    /** True when the assignee got the order by starting it, and not from a manager. */
    isClaimed: boolean().notNull().default(false),
    /** Each assignee so far, and each member who left its group. They may write until it closes. */
    pastAssigneeUids: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Every group that has or had the order. */
    pastGroupIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** The revision at which the order was created or last assigned by a manager. */
    assignmentRevision: bigint({ mode: "number" }).notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    unique("work_orders_org_id_id_unique").on(table.orgId, table.id),
    // Partial for the same reason as `createRangeIndex`.
    uniqueIndex()
      .on(table.orgId, table.number)
      .where(sql`${table.number} is not null`),
    uniqueIndex()
      .on(table.shareToken)
      .where(sql`${table.shareToken} is not null`),
    createRangeIndex(table.orgId, table.revision),
    index()
      .on(table.reportPath)
      .where(sql`${table.reportPath} is not null`),
    createRangeIndex(table.orgId, table.assignmentRevision),
    index().on(table.templateId, table.templateVersion),
    index("work_orders_active_index")
      .on(table.orgId, table.id)
      .where(sql`${table.status} <> 'completed'`),
    foreignKey({
      name: "work_orders_asset_fk",
      columns: [table.orgId, table.assetId],
      foreignColumns: [assets.orgId, assets.id],
    }),
    foreignKey({
      name: "work_orders_template_fk",
      columns: [table.orgId, table.templateId, table.templateVersion],
      foreignColumns: [templateVersions.orgId, templateVersions.id, templateVersions.version],
    }),
    foreignKey({
      name: "work_orders_assignee_fk",
      columns: [table.orgId, table.assigneeUid],
      foreignColumns: [members.orgId, members.uid],
    }),
    foreignKey({
      name: "work_orders_group_fk",
      columns: [table.orgId, table.groupId],
      foreignColumns: [groups.orgId, groups.id],
    }),
    foreignKey({
      name: "work_orders_root_cause_fk",
      columns: [table.orgId, table.rootCauseId],
      foreignColumns: [rootCauses.orgId, rootCauses.id],
    }),
    foreignKey({
      name: "work_orders_follow_up_fk",
      columns: [table.orgId, table.followUpOfId],
      foreignColumns: [table.orgId, table.id],
    }),
    createOrganizationPolicy(table.orgId),
  ],
);
