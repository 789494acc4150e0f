import { Mutex } from "async-mutex";
import type { Pool } from "pg";

const mutexesByPool = new WeakMap<Pool, Map<string, Mutex>>();

/**
 * Gives one organization's writes one connection of `pool` at a time. They run one after another
 * anyway. Waiting inside PostgreSQL costs it CPU time, and the writes behind a long import would
 * starve every other organization.
 */
export async function runInWriteQueue<Result>(
  pool: Pool,
  orgId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mutexesByOrgId = mutexesByPool.get(pool) ?? new Map<string, Mutex>();
  mutexesByPool.set(pool, mutexesByOrgId);
  const mutex = mutexesByOrgId.get(orgId) ?? new Mutex();
  mutexesByOrgId.set(orgId, mutex);

  try {
    return await mutex.runExclusive(operation);
  } finally {
    if (!mutex.isLocked()) mutexesByOrgId.delete(orgId);
  }
}
