import { and, eq, exists, gt, not, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { rootCauses, templateVersions } from "../../database/schema/catalog";
import { groups, members, organizations } from "../../database/schema/organizations";
import { users } from "../../database/schema/users";
import { workOrders } from "../../database/schema/workOrders";
import type { Database } from "../../database/transaction";
import type { ChecklistTemplate } from "../../schemas/template";
import { ORGANIZATION_COLUMNS } from "../organizationSettings/settings";
import { TEMPLATE_COLUMNS } from "../templates/service";
import { isInRange, type RevisionRange } from "./conditions";
import type { PageRecords } from "./records";

/** Selects the organization, members, groups and root causes that changed in `range`. */
export async function selectReferenceData(
  { db }: OrganizationTransaction,
  range: RevisionRange,
): Promise<Pick<PageRecords, "organization" | "members" | "groups" | "rootCauses">> {
  const [[organization = null], memberRows, groupRows, rootCauseRows] = await Promise.all([
    db
      .select(ORGANIZATION_COLUMNS)
      .from(organizations)
      .where(isInRange(organizations.revision, range)),
    db
      .select({
        uid: members.uid,
        orgId: members.orgId,
        role: members.role,
        groupIds: members.groupIds,
        displayName: members.displayName,
        totpEnrolled: sql<boolean>`${members.active} and coalesce(${users.totpEnrolled}, false)`,
        active: members.active,
      })
      .from(members)
      .leftJoin(users, eq(users.id, members.uid))
      .where(isInRange(members.revision, range)),
    db.select().from(groups).where(isInRange(groups.revision, range)),
    db.select().from(rootCauses).where(isInRange(rootCauses.revision, range)),
  ]);

  return {
    organization,
    members: memberRows,
    groups: groupRows.map(({ revision, ...group }) => group),
    rootCauses: rootCauseRows.map(({ revision, ...rootCause }) => rootCause),
  };
}

function hasLaterVersion(db: Database): SQL {
  const later = alias(templateVersions, "later");
  const isLater = and(
    eq(later.id, templateVersions.id),
    gt(later.version, templateVersions.version),
  );
  return exists(db.select({ version: later.version }).from(later).where(isLater));
}

function selectTemplates(db: Database, condition: SQL | undefined): Promise<ChecklistTemplate[]> {
  return db.select(TEMPLATE_COLUMNS).from(templateVersions).where(condition);
}

/** Selects the latest version of each template, and every version that an order uses. */
export function selectCurrentTemplates({
  db,
}: OrganizationTransaction): Promise<ChecklistTemplate[]> {
  // With LIMIT this stays one index probe for each version; EXISTS may scan all orders instead.
  const isInUse = sql`(select true from ${workOrders}
    where work_orders.template_id = template_versions.id
      and work_orders.template_version = template_versions.version
    order by work_orders.template_id, work_orders.template_version limit 1)`;
  return selectTemplates(db, or(not(hasLaterVersion(db)), isInUse));
}

/**
 * Selects the versions created in `range`, and the superseded ones of orders created in it: a
 * manager who was offline can create an order from a version that other devices never received.
 */
export function selectChangedTemplates(
  { db }: OrganizationTransaction,
  range: RevisionRange,
): Promise<ChecklistTemplate[]> {
  const usedVersions = db
    .select({ id: workOrders.templateId, version: workOrders.templateVersion })
    .from(workOrders)
    .where(isInRange(workOrders.assignmentRevision, range));
  const isNewlyUsed = sql`(${templateVersions.id}, ${templateVersions.version}) in ${usedVersions}`;
  return selectTemplates(
    db,
    or(isInRange(templateVersions.revision, range), and(isNewlyUsed, hasLaterVersion(db))),
  );
}
