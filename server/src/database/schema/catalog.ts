import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import type { TemplateStep } from "@domain/checklist";
import { ROOT_CAUSE_CATEGORIES } from "@domain/rootCause";

import { createOrganizationPolicy, isoTimestamp } from "./columns";
import { organizations } from "./organizations";

/** Immutable: the restricted role can only insert and select. */
export const templateVersions = pgTable(
  "template_versions",
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    id: uuid().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    steps: json().$type<TemplateStep[]>().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id, table.version] }),
    index().on(table.orgId, table.revision),
    createOrganizationPolicy(table.orgId),
  ],
);

export const rootCauses = pgTable(
  "root_causes",
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    id: uuid().notNull().defaultRandom(),
    category: text({ enum: ROOT_CAUSE_CATEGORIES }).notNull(),
    code: text().notNull(),
    label: text().notNull(),
    active: boolean().notNull().default(true),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    unique("root_causes_code_unique").on(table.orgId, table.code),
    index().on(table.orgId, table.revision),
    createOrganizationPolicy(table.orgId),
  ],
);
