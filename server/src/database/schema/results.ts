import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { MEDIA_TYPES, type StepValues } from "@domain/checklist";
import type { Mark } from "@domain/drawing";

import { createOrganizationPolicy, createRangeIndex, isoTimestamp } from "./columns";
import { media } from "./media";
import { workOrders } from "./workOrders";

export const stepResults = pgTable(
  "step_results",
  {
    orgId: uuid().notNull(),
    woId: uuid().notNull(),
    stepId: text().notNull(),
    /** `json`, because values are only read whole and `jsonb` converts them in both directions. */
    values: json().$type<StepValues>().notNull(),
    complete: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
    updatedBy: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.woId, table.stepId] }),
    createRangeIndex(table.orgId, table.revision),
    foreignKey({
      name: "step_results_work_order_fk",
      columns: [table.orgId, table.woId],
      foreignColumns: [workOrders.orgId, workOrders.id],
    }),
    createOrganizationPolicy(table.orgId),
  ],
);

export const evidence = pgTable(
  "evidence",
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    woId: uuid().notNull(),
    stepId: text().notNull(),
    slotId: text().notNull(),
    assetId: uuid().notNull(),
    mediaType: text({ enum: MEDIA_TYPES }).notNull(),
    remotePath: text().notNull(),
    sha256: text().notNull(),
    posterPath: text(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    marks: json().$type<Mark[]>().notNull().default([]),
    capturedAt: isoTimestamp().notNull(),
    capturedBy: uuid().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    deletedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    index().on(table.woId),
    index().on(table.remotePath),
    index()
      .on(table.posterPath)
      .where(sql`${table.posterPath} is not null`),
    createRangeIndex(table.orgId, table.revision),
    foreignKey({
      name: "evidence_work_order_fk",
      columns: [table.orgId, table.woId],
      foreignColumns: [workOrders.orgId, workOrders.id],
    }),
    foreignKey({
      name: "evidence_media_fk",
      columns: [table.orgId, table.remotePath],
      foreignColumns: [media.orgId, media.path],
    }),
    createOrganizationPolicy(table.orgId),
  ],
);
