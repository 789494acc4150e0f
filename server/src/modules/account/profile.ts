import { eq } from "drizzle-orm";

import { identities } from "../../database/schema/credentials";
import { members, organizations } from "../../database/schema/organizations";
import { users } from "../../database/schema/users";
import type { Transaction } from "../../database/transaction";
import type { User } from "../../schemas/account";
import type { Membership } from "../../schemas/organization";
import { loadUser } from "../auth/users";

export async function getProfile(transaction: Transaction, uid: string): Promise<User> {
  const user = await loadUser(transaction, uid);
  const identityRows = await transaction.db
    .select({ provider: identities.provider })
    .from(identities)
    .where(eq(identities.uid, uid))
    .orderBy(identities.provider);
  return {
    uid,
    email: user.email,
    displayName: user.displayName,
    totpEnrolled: user.totpEnrolled,
    hasPassword: user.passwordHash !== null,
    providers: identityRows.map((row) => row.provider),
  };
}

export async function renameUser(
  transaction: Transaction,
  uid: string,
  displayName: string,
): Promise<User> {
  await transaction.db.update(users).set({ displayName }).where(eq(users.id, uid));
  return getProfile(transaction, uid);
}

/** Row-level security leaves out memberships that have ended. */
export async function listMemberships(
  transaction: Transaction,
  uid: string,
): Promise<Membership[]> {
  const { totpEnrolled } = await loadUser(transaction, uid);
  const rows = await transaction.db
    .select({
      orgId: members.orgId,
      orgName: organizations.name,
      role: members.role,
      groupIds: members.groupIds,
      requireTotp: organizations.requireTotp,
    })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(eq(members.uid, uid))
    .orderBy(organizations.name, organizations.id);
  return rows.map((row) => ({ ...row, totpEnrolled }));
}
