import { sql } from "drizzle-orm";
import { boolean, pgPolicy, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { isoTimestamp, RESTRICTED_ROLE } from "./columns";

/** A trigger publishes changes of `displayName` and `totpEnrolled` to the user's memberships. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /**
     * Stored in lowercase. It identifies the account only when there is a password: the address
     * that Apple or Google reports is a label, and reserves nothing.
     */
    email: text().notNull(),
    displayName: text().notNull(),
    passwordHash: text(),
    totpEnrolled: boolean().notNull().default(false),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    uniqueIndex("users_sign_in_email_unique")
      .on(table.email)
      .where(sql`${table.passwordHash} is not null`),
    pgPolicy("account_access", {
      to: RESTRICTED_ROLE,
      using: sql`(select context_org_id() is null or context_is_operator())`,
    }),
    pgPolicy("organization_members", {
      for: "select",
      to: RESTRICTED_ROLE,
      using: sql`${table.id} in (select uid from members)`,
    }),
  ],
);
