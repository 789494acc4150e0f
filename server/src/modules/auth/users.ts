import { and, eq, isNotNull } from "drizzle-orm";

import { sessions } from "../../database/schema/credentials";
import { users } from "../../database/schema/users";
import {
  runAccountTransaction,
  type DatabaseDependencies,
  type Transaction,
} from "../../database/transaction";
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

/** Throws 401 when the caller's sign-in has ended, which its access token does not show. */
async function assertSignedIn({ db }: Transaction, { sessionId }: Caller): Promise<void> {
  const sessionCount = await db.$count(sessions, eq(sessions.id, sessionId));
  if (sessionCount === 0) throw createUnauthorizedError();
}

/** Like `lockUser`, and throws 401 when the caller's sign-in has ended. */
export async function lockSignedInUser(transaction: Transaction, caller: Caller): Promise<UserRow> {
  const user = await lockUser(transaction, caller.uid);
  await assertSignedIn(transaction, caller);
  return user;
}

/** Like `runAccountTransaction`, and throws 401 when the caller's sign-in has ended. */
export function runSignedInTransaction<Result>(
  dependencies: DatabaseDependencies,
  caller: Caller,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runAccountTransaction(dependencies, caller.uid, async (transaction) => {
    await assertSignedIn(transaction, caller);
    return operation(transaction);
  });
}
