import { and, eq, isNotNull } from "drizzle-orm";

import { sessions } from "../../database/schema/credentials";
import { users } from "../../database/schema/users";
import type { Transaction } from "../../database/transaction";
import { createUnauthorizedError } from "../../errors";

export type UserRow = typeof users.$inferSelect;

export interface Caller {
  uid: string;
  sessionId: string;
}

/** Returns the account that signs in with `email`. One made by Apple or Google never matches. */
export async function findPasswordUser(
  { db }: Transaction,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNotNull(users.passwordHash)));
  return user;
}

/** Throws 401 when the account has been deleted. */
export async function loadUser({ db }: Transaction, uid: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, uid));
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Like `loadUser`, and makes the changes to one account's credentials run one at a time. */
export async function lockUser({ db }: Transaction, uid: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, uid)).for("no key update");
  if (!user) throw createUnauthorizedError();
  return user;
}

/**
 * Like `lockUser`, and throws 401 when the caller's sign-in has ended. An access token outlives
 * its sign-in by some minutes, which must not be enough to give itself a new way in.
 */
export async function lockSignedInUser(transaction: Transaction, caller: Caller): Promise<UserRow> {
  const user = await lockUser(transaction, caller.uid);
  const sessionCount = await transaction.db.$count(sessions, eq(sessions.id, caller.sessionId));
  if (sessionCount === 0) throw createUnauthorizedError();
  return user;
}
