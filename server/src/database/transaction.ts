import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { escapeLiteral, type Pool, type PoolClient } from "pg";

import type { Clock } from "../clock";

export type Database = NodePgDatabase;

export interface DatabaseDependencies {
  pool: Pool;
  clock: Clock;
}

/** One open transaction under the restricted role. */
export interface Transaction {
  db: Database;
  client: PoolClient;
  /** The server's time when the transaction started. */
  now: Date;
}

/** What the row-level security policies read. */
interface SecurityContext {
  uid?: string | null;
  orgId?: string;
  isOperator?: boolean;
}

/** A statement that switches to the restricted role until the end of the transaction. */
export function buildSecurityContextSql({ uid, orgId, isOperator }: SecurityContext): string {
  return `set local role torquemark_app;
    set local torquemark.uid = ${escapeLiteral(uid ?? "")};
    set local torquemark.org_id = ${escapeLiteral(orgId ?? "")};
    set local torquemark.is_operator = ${isOperator ? "'true'" : "''"}`;
}

const databaseByClient = new WeakMap<PoolClient, Database>();

function getDatabase(client: PoolClient): Database {
  const database = databaseByClient.get(client) ?? drizzle({ client, casing: "snake_case" });
  databaseByClient.set(client, database);
  return database;
}

/** Bypasses row-level security. For work that spans organizations, and never for a request. */
export function createOwnerDatabase(pool: Pool): Database {
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Lends a connection to `operation`, which begins and commits. Rolls back when it throws. */
export async function runOnConnection<Result>(
  pool: Pool,
  operation: (client: PoolClient, db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    return await operation(client, getDatabase(client));
  } catch (error) {
    await client.query("rollback").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/**
 * Runs `operation` outside any organization. It can use the account tables and call the
 * `SECURITY DEFINER` functions. Given a `uid`, it can also read that user's active memberships
 * and their organizations.
 */
export function runAccountTransaction<Result>(
  { pool, clock }: DatabaseDependencies,
  uid: string | null,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (client, db) => {
    await client.query(`begin; ${buildSecurityContextSql({ uid })}`);
    const result = await operation({ db, client, now: clock() });
    await client.query("commit");
    return result;
  });
}
