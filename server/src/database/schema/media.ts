import { sql } from "drizzle-orm";
import { bigint, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import type { MediaContentType } from "@domain/media";

import { createOrganizationPolicy, isoTimestamp } from "./columns";
import { organizations } from "./organizations";

/** One row for each file that the media store holds completely. */
export const media = pgTable(
  "media",
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** The value of `getMediaPath`. */
    path: text().notNull(),
    sha256: text().notNull(),
    contentType: text().$type<MediaContentType>().notNull(),
    byteSize: bigint({ mode: "number" }).notNull(),
    uploadedBy: uuid().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.path] }),
    createOrganizationPolicy(table.orgId),
  ],
);
