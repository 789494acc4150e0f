import { Semaphore } from "async-mutex";
import type { Pool } from "pg";

/** One write holds the organization's lock while the next ones wait for it inside PostgreSQL. */
const CONNECTION_COUNT_PER_ORGANIZATION = 3;

const semaphoresByPool = new WeakMap<Pool, Map<string, Semaphore>>();

/**
 * Limits how many connections of `pool` one organization's writes occupy. They run one at a time
 * anyway, and without the limit those behind a long import would starve every other organization.
 */
export async function runInWriteQueue<Result>(
  pool: Pool,
  orgId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const semaphoresByOrgId = semaphoresByPool.get(pool) ?? new Map<string, Semaphore>();
  semaphoresByPool.set(pool, semaphoresByOrgId);
  const semaphore =
    semaphoresByOrgId.get(orgId) ?? new Semaphore(CONNECTION_COUNT_PER_ORGANIZATION);
  semaphoresByOrgId.set(orgId, semaphore);

  try {
    return await semaphore.runExclusive(operation);
  } finally {
    const isUnused = semaphore.getValue() === CONNECTION_COUNT_PER_ORGANIZATION;
    if (isUnused) semaphoresByOrgId.delete(orgId);
  }
}
