import { randomUUID } from "node:crypto";

import { and, eq, inArray, lte, ne, type SQL } from "drizzle-orm";

import { oneTimeTokens, refreshTokens, sessions } from "../../database/schema/credentials";
import { runAccountTransaction, type Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { createUnauthorizedError } from "../../errors";
import type { TokenPair } from "../../schemas/account";
import type { SignInResult } from "./credentialSchemas";
import { createOneTimeToken } from "./oneTimeTokens";
import { generateSecret, hashSecret } from "./secrets";
import type { UserRow } from "./users";

const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60_000;

/** Every way of signing in ends here, so that none can skip the second factor. */
export async function startSessionOrChallenge(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserRow,
): Promise<SignInResult> {
  if (!user.totpEnrolled) return startSession(dependencies, transaction, user.id);
  return { totpChallenge: await createOneTimeToken(transaction, "totp_challenge", user.id) };
}

/** Only for a user who has passed the second factor, or whose account was just created. */
export async function startSession(
  { accessTokens }: Dependencies,
  { db, now }: Transaction,
  uid: string,
): Promise<TokenPair> {
  const sessionId = randomUUID();
  const refreshToken = generateSecret();
  const tokenHash = hashSecret(refreshToken);
  const createdAt = now.toISOString();
  await db
    .insert(sessions)
    .values({ id: sessionId, uid, currentTokenHash: tokenHash, refreshedAt: createdAt });
  await db.insert(refreshTokens).values({ tokenHash, sessionId, createdAt });
  return { accessToken: await accessTokens.sign({ uid, sessionId }), refreshToken };
}

/**
 * Exchanges a refresh token for a new pair. The previous token is accepted again, since its
 * response may have been lost. Any other token of the session is a stolen copy, and ends it.
 */
export async function refreshSession(
  dependencies: Dependencies,
  presentedToken: string,
): Promise<TokenPair> {
  const presentedHash = hashSecret(presentedToken);
  const refreshToken = generateSecret();

  const session = await runAccountTransaction(dependencies, null, async (transaction) => {
    const { db, now } = transaction;
    const [row] = await db
      .select()
      .from(sessions)
      .where(buildSessionFilter(transaction, presentedHash))
      .for("update");
    if (!row) return null;

    const isAccepted = [row.currentTokenHash, row.previousTokenHash].includes(presentedHash);
    if (!isAccepted || row.refreshedAt <= getIdleCutoff(now)) {
      await db.delete(sessions).where(eq(sessions.id, row.id));
      return null;
    }
    await rotateToken(transaction, row.id, presentedHash, hashSecret(refreshToken));
    return row;
  });

  // Thrown after the commit, so that an ended session stays ended.
  if (!session) throw createUnauthorizedError("Your sign-in has ended. Sign in again.");
  const subject = { uid: session.uid, sessionId: session.id };
  return { accessToken: await dependencies.accessTokens.sign(subject), refreshToken };
}

export async function endSession(dependencies: Dependencies, refreshToken: string): Promise<void> {
  await runAccountTransaction(dependencies, null, async (transaction) => {
    const filter = buildSessionFilter(transaction, hashSecret(refreshToken));
    await transaction.db.delete(sessions).where(filter);
  });
}

/** Also cancels open two-factor challenges and password resets, which would start new sessions. */
export async function endUserSessions(
  { db }: Transaction,
  uid: string,
  keptSessionId?: string,
): Promise<void> {
  const keptFilter = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await db.delete(sessions).where(and(eq(sessions.uid, uid), keptFilter));
  await db.delete(oneTimeTokens).where(eq(oneTimeTokens.uid, uid));
}

async function rotateToken(
  { db, now }: Transaction,
  sessionId: string,
  previousTokenHash: string,
  currentTokenHash: string,
): Promise<void> {
  const createdAt = now.toISOString();
  await db
    .update(sessions)
    .set({ currentTokenHash, previousTokenHash, refreshedAt: createdAt })
    .where(eq(sessions.id, sessionId));
  await db.insert(refreshTokens).values({ tokenHash: currentTokenHash, sessionId, createdAt });
  await db
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.sessionId, sessionId),
        lte(refreshTokens.createdAt, getIdleCutoff(now)),
        ne(refreshTokens.tokenHash, previousTokenHash),
      ),
    );
}

function buildSessionFilter({ db }: Transaction, tokenHash: string): SQL {
  const sessionIds = db
    .select({ sessionId: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
  return inArray(sessions.id, sessionIds);
}

/** A session that was last refreshed at or before the returned time has expired. */
export function getIdleCutoff(now: Date): string {
  return new Date(now.getTime() - IDLE_TIMEOUT_MS).toISOString();
}
