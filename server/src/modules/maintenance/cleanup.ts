import { lte } from "drizzle-orm";

import { idempotencyRecords } from "../../database/schema/audit";
import { oneTimeTokens, sessions } from "../../database/schema/credentials";
import { createOwnerDatabase, type DatabaseDependencies } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { getIdleCutoff } from "../auth/sessions";

const HOUR_MS = 3_600_000;
const CLEANUP_INTERVAL_MS = 6 * HOUR_MS;

/** A later replay is evaluated as a new write, which last-write-wins makes harmless. */
export const IDEMPOTENCY_RETENTION_MS = 30 * 24 * HOUR_MS;

/** rate-limiter-flexible deletes the expired rows of `rate_limits` itself. */
export async function deleteExpiredRows({ pool, clock }: DatabaseDependencies): Promise<void> {
  const db = createOwnerDatabase(pool);
  const now = clock();
  const idempotencyCutoff = new Date(now.getTime() - IDEMPOTENCY_RETENTION_MS).toISOString();

  await db.delete(sessions).where(lte(sessions.refreshedAt, getIdleCutoff(now)));
  await db.delete(oneTimeTokens).where(lte(oneTimeTokens.expiresAt, now.toISOString()));
  await db.delete(idempotencyRecords).where(lte(idempotencyRecords.createdAt, idempotencyCutoff));
}

/** Deletes expired rows now and periodically. The returned function waits for a running cleanup. */
export function scheduleCleanup(dependencies: Dependencies): () => Promise<void> {
  function runCleanup(): Promise<void> {
    return deleteExpiredRows(dependencies).catch((error: unknown) =>
      dependencies.logger.warn({ err: error }, "Cleanup failed"),
    );
  }

  let latestCleanup = runCleanup();
  const timer = setInterval(() => void (latestCleanup = runCleanup()), CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latestCleanup;
  };
}
