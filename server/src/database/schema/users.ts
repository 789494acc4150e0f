import { sql } from "drizzle-orm";
import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { isoTimestamp } from "./columns";

/** A trigger publishes changes of `displayName` and `totpEnrolled` to the user's memberships. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Stored in lowercase. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  totpEnrolled: boolean().notNull().default(false),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
});
