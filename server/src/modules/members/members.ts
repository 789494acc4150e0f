import { and, eq, ne, type SQL } from "drizzle-orm";

import { ACCOUNT_ERROR_CODES } from "@domain/account";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { members } from "../../database/schema/organizations";
import { users } from "../../database/schema/users";
import { ApiError, createForbiddenError } from "../../errors";
import { checkGroupIds } from "../groups/groups";
import { revokeInvitationsSentBy } from "../invitations/invitations";
import type { MemberChanges, MemberDetail } from "./schemas";

/** Returns the active members, by name. */
export function listMembers(transaction: OrganizationTransaction): Promise<MemberDetail[]> {
  return selectActiveMembers(transaction);
}

export async function updateMember(
  transaction: OrganizationWriteTransaction,
  uid: string,
  changes: MemberChanges,
): Promise<MemberDetail> {
  const member = await loadMember(transaction, uid);
  const role = changes.role ?? member.role;
  if (role !== "admin") {
    await assertNotLastAdmin(transaction, member);
    await revokeInvitationsSentBy(transaction, uid);
  }
  const groupIds = await checkGroupIds(transaction, changes.groupIds ?? member.groupIds);

  await transaction.db
    .update(members)
    .set({ role, groupIds, revision: transaction.takeRevision() })
    .where(eq(members.uid, uid));
  return { ...member, role, groupIds };
}

export async function removeMember(
  transaction: OrganizationWriteTransaction,
  uid: string,
): Promise<void> {
  await assertNotLastAdmin(transaction, await loadMember(transaction, uid));
  await revokeInvitationsSentBy(transaction, uid);
  await transaction.db
    .update(members)
    .set({ active: false, groupIds: [], revision: transaction.takeRevision() })
    .where(eq(members.uid, uid));
}

/**
 * Removes the member's second factor and ends their sign-ins. A trigger takes the revision, so
 * this needs a transaction of its own: `takeRevision` would hand out the same number again.
 */
export async function resetMemberTotp(
  transaction: OrganizationWriteTransaction,
  uid: string,
): Promise<void> {
  await loadMember(transaction, uid);
  if (uid === transaction.actor.uid) {
    throw createForbiddenError("Change your own two-factor in Settings, with a current code.");
  }
  const { rows } = await transaction.client.query<{ is_reset: boolean }>(
    "select reset_member_totp($1) as is_reset",
    [uid],
  );
  if (!rows[0]?.is_reset) {
    const message =
      "This member also belongs to another organization, so only the server's operator can reset their two-factor.";
    throw new ApiError(403, "operator_required", message);
  }
}

async function loadMember(
  transaction: OrganizationTransaction,
  uid: string,
): Promise<MemberDetail> {
  const [member] = await selectActiveMembers(transaction, eq(members.uid, uid));
  if (!member) throw createForbiddenError();
  return member;
}

function selectActiveMembers(
  { db }: OrganizationTransaction,
  filter?: SQL,
): Promise<MemberDetail[]> {
  return db
    .select({
      uid: members.uid,
      orgId: members.orgId,
      role: members.role,
      groupIds: members.groupIds,
      displayName: members.displayName,
      active: members.active,
      totpEnrolled: users.totpEnrolled,
      email: users.email,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.uid))
    .where(and(eq(members.active, true), filter))
    .orderBy(members.displayName, members.uid);
}

/** The write transaction holds the organization's lock, so two admins cannot both pass this. */
async function assertNotLastAdmin(
  { db }: OrganizationWriteTransaction,
  member: MemberDetail,
): Promise<void> {
  if (member.role !== "admin") return;
  const otherAdminCount = await db.$count(
    members,
    and(eq(members.role, "admin"), eq(members.active, true), ne(members.uid, member.uid)),
  );
  if (otherAdminCount === 0) {
    const message = `${member.displayName} is the only admin. Make another member an admin first.`;
    throw new ApiError(409, ACCOUNT_ERROR_CODES.lastAdmin, message);
  }
}
