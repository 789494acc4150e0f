import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { ROLES } from "@domain/permissions";

import { createOrganizationPolicy, isoTimestamp } from "./columns";
import { organizations } from "./organizations";

export const INVITATION_STATUSES = ["pending", "accepted", "revoked"] as const;

export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    groupIds: uuid().array().notNull(),
    secretHash: text().notNull(),
    status: text({ enum: INVITATION_STATUSES }).notNull().default("pending"),
    invitedBy: uuid().notNull(),
    acceptedBy: uuid(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.orgId, table.email), createOrganizationPolicy(table.orgId)],
);
