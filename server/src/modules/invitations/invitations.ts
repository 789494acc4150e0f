import { randomUUID } from "node:crypto";

import { and, desc, eq, isNotNull } from "drizzle-orm";

import { ACCOUNT_ERROR_CODES } from "@domain/account";
import { formatInvitationCode } from "@domain/accountLinks";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { invitations } from "../../database/schema/invitations";
import { members } from "../../database/schema/organizations";
import { users } from "../../database/schema/users";
import { ApiError, createForbiddenError } from "../../errors";
import { generateSecret, hashSecret } from "../auth/secrets";
import { checkGroupIds } from "../groups/groups";
import { getOrganization } from "../organizationSettings/settings";
import type { Invitation, InvitationWrite } from "./schemas";

export const INVITATION_LIFETIME_DAYS = 7;

const DAY_MS = 24 * 60 * 60_000;

const INVITATION_COLUMNS = {
  id: invitations.id,
  orgId: invitations.orgId,
  email: invitations.email,
  role: invitations.role,
  groupIds: invitations.groupIds,
  status: invitations.status,
  expiresAt: invitations.expiresAt,
};

export interface CreatedInvitation {
  invitation: Invitation;
  orgName: string;
  /** Holds the secret, so it goes only to the invited mailbox or the operator's terminal. */
  code: string;
}

/** Revokes earlier pending invitations of the same email. Sends no email. */
export async function createInvitation(
  transaction: OrganizationWriteTransaction,
  { email, role, groupIds = [] }: InvitationWrite,
): Promise<CreatedInvitation> {
  const { db, now, orgId } = transaction;
  await assertNotMember(transaction, email);
  const invitation: Invitation = {
    id: randomUUID(),
    orgId,
    email,
    role,
    groupIds: await checkGroupIds(transaction, groupIds),
    status: "pending",
    expiresAt: new Date(now.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS).toISOString(),
  };
  const { name: orgName } = await getOrganization(transaction);
  const secret = generateSecret();

  await db
    .update(invitations)
    .set({ status: "revoked" })
    .where(and(eq(invitations.email, email), eq(invitations.status, "pending")));
  await db.insert(invitations).values({
    ...invitation,
    secretHash: hashSecret(secret),
    invitedBy: transaction.actor.uid,
    createdAt: now.toISOString(),
  });
  return { invitation, orgName, code: formatInvitationCode({ id: invitation.id, secret }) };
}

/** Returns every invitation, newest first. */
export function listInvitations({ db }: OrganizationTransaction): Promise<Invitation[]> {
  return db.select(INVITATION_COLUMNS).from(invitations).orderBy(desc(invitations.createdAt));
}

export async function revokeInvitation(
  { db }: OrganizationWriteTransaction,
  id: string,
): Promise<void> {
  const [invitation] = await db.select().from(invitations).where(eq(invitations.id, id));
  if (!invitation) throw createForbiddenError();
  if (invitation.status === "accepted") {
    const message = "This invitation was already accepted. Remove the member instead.";
    throw new ApiError(409, "invitation_accepted", message);
  }
  await db.update(invitations).set({ status: "revoked" }).where(eq(invitations.id, id));
}

/** An admin who loses the role must not get it back through an invitation that they sent. */
export async function revokeInvitationsSentBy(
  { db }: OrganizationWriteTransaction,
  uid: string,
): Promise<void> {
  await db
    .update(invitations)
    .set({ status: "revoked" })
    .where(and(eq(invitations.invitedBy, uid), eq(invitations.status, "pending")));
}

async function assertNotMember({ db }: OrganizationTransaction, email: string): Promise<void> {
  const [member] = await db
    .select({ uid: members.uid })
    .from(members)
    .innerJoin(users, eq(users.id, members.uid))
    .where(and(eq(members.active, true), eq(users.email, email), isNotNull(users.passwordHash)));
  if (member) {
    throw new ApiError(409, ACCOUNT_ERROR_CODES.alreadyMember, `${email} is already a member.`);
  }
}
