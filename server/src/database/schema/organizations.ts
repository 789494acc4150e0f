import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { ROLES } from "@domain/permissions";

import { createOrganizationPolicy, isoTimestamp, RESTRICTED_ROLE } from "./columns";

export const organizations = pgTable(
  "organizations",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    requireTotp: boolean().notNull().default(false),
    logoPath: text(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    createOrganizationPolicy(table.id),
    pgPolicy("own_organizations", {
      for: "select",
      to: RESTRICTED_ROLE,
      using: sql`${table.id} in (select org_id from members where uid = (select account_uid()))`,
    }),
  ],
);

/**
 * The change counter, created by a trigger. It has its own table because it changes with every
 * write, while foreign key checks keep locking the organization's row.
 */
export const changeCounters = pgTable(
  "change_counters",
  {
    orgId: uuid()
      .primaryKey()
      .references(() => organizations.id),
    revision: bigint({ mode: "number" }).notNull(),
    /** Replaced after a restore, which makes the counter repeat revisions that devices have seen. */
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [createOrganizationPolicy(table.orgId)],
);

export const members = pgTable(
  "members",
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** No foreign key: the row outlives a deleted account, so that history keeps the name. */
    uid: uuid().notNull(),
    role: text({ enum: ROLES }).notNull(),
    groupIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
    /** Maintained by a trigger. */
    formerGroupIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Maintained by a trigger. */
    hasManaged: boolean().notNull().default(false),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.uid] }),
    index().on(table.uid),
    index().on(table.orgId, table.revision),
    createOrganizationPolicy(table.orgId),
    pgPolicy("own_memberships", {
      for: "select",
      to: RESTRICTED_ROLE,
      using: sql`${table.uid} = (select account_uid()) and ${table.active}`,
    }),
  ],
);

export const groups = pgTable(
  "groups",
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index().on(table.orgId, table.revision),
    createOrganizationPolicy(table.orgId),
  ],
);
