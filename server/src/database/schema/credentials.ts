import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  varchar,
  type PgPolicy,
} from "drizzle-orm/pg-core";

import { isoTimestamp, RESTRICTED_ROLE } from "./columns";
import { users } from "./users";

/** Hides a table from every organization's transaction. */
function createAccountPolicy(): PgPolicy {
  return pgPolicy("account_access", {
    to: RESTRICTED_ROLE,
    using: sql`(select context_org_id()) is null`,
  });
}

/** One sign-in on one device. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    uid: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    currentTokenHash: text().notNull(),
    previousTokenHash: text(),
    refreshedAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.uid), createAccountPolicy()],
);

/** Every recent refresh token of a session, so that the reuse of an old one is recognized. */
export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId, table.createdAt), createAccountPolicy()],
);

export const oneTimeTokens = pgTable(
  "one_time_tokens",
  {
    tokenHash: text().primaryKey(),
    uid: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    purpose: text({ enum: ["totp_challenge", "password_reset"] }).notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.uid), createAccountPolicy()],
);

export const identities = pgTable(
  "identities",
  {
    provider: text({ enum: ["apple", "google"] }).notNull(),
    /** The identity token's `sub` claim. */
    subject: text().notNull(),
    uid: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Apple only: revoked when the account is deleted. */
    encryptedRefreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    unique().on(table.uid, table.provider),
    createAccountPolicy(),
  ],
);

export const authenticators = pgTable(
  "authenticators",
  {
    uid: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    encryptedSecret: text(),
    /** Replaces `encryptedSecret` once the user confirms it with a code. */
    encryptedPendingSecret: text(),
    lastUsedStep: integer().notNull().default(0),
    recoveryCodeHashes: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  () => [createAccountPolicy()],
);

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable(
  "rate_limits",
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: "number" }),
  },
  () => [createAccountPolicy()],
);
