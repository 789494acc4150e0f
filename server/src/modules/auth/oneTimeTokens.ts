import { and, eq, gt, type SQL } from "drizzle-orm";

import { oneTimeTokens } from "../../database/schema/credentials";
import type { Transaction } from "../../database/transaction";
import { generateSecret, hashSecret } from "./secrets";

type Purpose = typeof oneTimeTokens.$inferSelect.purpose;

const LIFETIME_MS: Record<Purpose, number> = {
  totp_challenge: 10 * 60_000,
  password_reset: 60 * 60_000,
};

export async function createOneTimeToken(
  { db, now }: Transaction,
  purpose: Purpose,
  uid: string,
): Promise<string> {
  const token = generateSecret();
  const expiresAt = new Date(now.getTime() + LIFETIME_MS[purpose]).toISOString();
  await db.insert(oneTimeTokens).values({ tokenHash: hashSecret(token), uid, purpose, expiresAt });
  return token;
}

/** Returns the user of a valid token, and leaves the token valid. */
export async function findOneTimeTokenUid(
  { db, now }: Transaction,
  purpose: Purpose,
  token: string,
): Promise<string | undefined> {
  const [row] = await db
    .select()
    .from(oneTimeTokens)
    .where(buildValidTokenFilter(purpose, token, now));
  return row?.uid;
}

/** Returns false when the token is unknown, expired or already used. */
export async function consumeOneTimeToken(
  { db, now }: Transaction,
  purpose: Purpose,
  token: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(oneTimeTokens)
    .where(buildValidTokenFilter(purpose, token, now));
  return rowCount === 1;
}

function buildValidTokenFilter(purpose: Purpose, token: string, now: Date): SQL | undefined {
  return and(
    eq(oneTimeTokens.tokenHash, hashSecret(token)),
    eq(oneTimeTokens.purpose, purpose),
    gt(oneTimeTokens.expiresAt, now.toISOString()),
  );
}
