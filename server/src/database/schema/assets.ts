import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { ASSET_KINDS } from "@domain/asset";

import { createOrganizationPolicy, createRangeIndex, isoTimestamp } from "./columns";
import { organizations } from "./organizations";

export const assets = pgTable(
  "assets",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    kind: text({ enum: ASSET_KINDS }).notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    serial: text().notNull(),
    /** The value of `normalizeSerial(serial)`. */
    normalizedSerial: text().notNull(),
    qrValue: text().notNull(),
    photoPath: text(),
    name: text(),
    location: text(),
    customerName: text(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    unique("assets_org_id_id_unique").on(table.orgId, table.id),
    // A migration makes these two deferrable, so that one statement can exchange two values.
    unique("assets_serial_unique").on(table.orgId, table.normalizedSerial),
    unique("assets_qr_value_unique").on(table.orgId, table.qrValue),
    createRangeIndex(table.orgId, table.revision),
    index()
      .on(table.photoPath)
      .where(sql`${table.photoPath} is not null`),
    createOrganizationPolicy(table.orgId),
  ],
);
