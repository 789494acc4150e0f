import { randomUUID } from "node:crypto";

import { and, arrayContains, eq } from "drizzle-orm";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { groups, members } from "../../database/schema/organizations";
import { ApiError, createForbiddenError } from "../../errors";
import type { Group } from "../../schemas/organization";
import { getNameKey } from "../spreadsheets/sheet";

const GROUP_COLUMNS = {
  id: groups.id,
  orgId: groups.orgId,
  name: groups.name,
  active: groups.active,
};

/** Returns the groups that have not been deleted, by name. */
export function listGroups({ db }: OrganizationTransaction): Promise<Group[]> {
  return db.select(GROUP_COLUMNS).from(groups).where(eq(groups.active, true)).orderBy(groups.name);
}

/** Returns `groupIds` without repeats. Throws 403 when one is not a group of the organization. */
export async function checkGroupIds(
  transaction: OrganizationTransaction,
  groupIds: readonly string[],
): Promise<string[]> {
  const activeIds = new Set((await listGroups(transaction)).map((group) => group.id));
  if (!groupIds.every((id) => activeIds.has(id))) throw createForbiddenError();
  return [...new Set(groupIds)];
}

export async function createGroup(
  transaction: OrganizationWriteTransaction,
  name: string,
): Promise<Group> {
  await assertNameAvailable(transaction, name);
  const group = { id: randomUUID(), orgId: transaction.orgId, name, active: true };
  await transaction.db.insert(groups).values({ ...group, revision: transaction.takeRevision() });
  return group;
}

export async function renameGroup(
  transaction: OrganizationWriteTransaction,
  id: string,
  name: string,
): Promise<Group> {
  await checkGroupIds(transaction, [id]);
  await assertNameAvailable(transaction, name, id);
  await transaction.db
    .update(groups)
    .set({ name, revision: transaction.takeRevision() })
    .where(eq(groups.id, id));
  return { id, orgId: transaction.orgId, name, active: true };
}

/** Takes every member out of the group. Its record stays, so that history keeps the name. */
export async function deleteGroup(
  transaction: OrganizationWriteTransaction,
  id: string,
): Promise<void> {
  const { db, orgId } = transaction;
  await checkGroupIds(transaction, [id]);
  await db
    .update(groups)
    .set({ active: false, revision: transaction.takeRevision() })
    .where(eq(groups.id, id));

  const groupMembers = await db
    .select()
    .from(members)
    .where(arrayContains(members.groupIds, [id]));
  for (const member of groupMembers) {
    const groupIds = member.groupIds.filter((groupId) => groupId !== id);
    await db
      .update(members)
      .set({ groupIds, revision: transaction.takeRevision() })
      .where(and(eq(members.orgId, orgId), eq(members.uid, member.uid)));
  }
}

async function assertNameAvailable(
  transaction: OrganizationTransaction,
  name: string,
  ownId?: string,
): Promise<void> {
  const isTaken = (await listGroups(transaction)).some(
    (group) => group.id !== ownId && getNameKey(group.name) === getNameKey(name),
  );
  if (isTaken) throw new ApiError(409, "duplicate_name", `There is already a group named ${name}.`);
}
