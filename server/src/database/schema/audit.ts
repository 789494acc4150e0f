import { bigint, index, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import type { StepValues } from "@domain/checklist";

import type { AuditEvent } from "../../schemas/auditEvent";
import type { BatchResult } from "../../schemas/batch";
import { createOrganizationPolicy, isoTimestamp } from "./columns";

/** Append-only: the restricted role can only insert and select. */
export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid().notNull(),
    /** Null for an asset. */
    woId: uuid(),
    entity: text().$type<AuditEvent["entity"]>().notNull(),
    entityId: text().notNull(),
    outcome: text().$type<AuditEvent["outcome"]>().notNull(),
    actorUid: uuid().notNull(),
    deviceTime: isoTimestamp().notNull(),
    serverTime: isoTimestamp().notNull(),
    oldValues: json().$type<Record<string, unknown>>(),
    newValues: json().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [index().on(table.woId), createOrganizationPolicy(table.orgId)],
);

/** The first result of each write that carried an idempotency key. */
export const idempotencyRecords = pgTable(
  "idempotency_records",
  {
    orgId: uuid().notNull(),
    uid: uuid().notNull(),
    key: text().notNull(),
    /** Identifies the written record, to detect a key that is reused for another record. */
    target: text().notNull(),
    result: json().$type<BatchResult>().notNull(),
    /** The `values` of the result's step result, kept apart so that they are serialized only once. */
    stepValues: json().$type<StepValues>(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.uid, table.orgId] }),
    createOrganizationPolicy(table.orgId),
  ],
);
