import { sql } from "drizzle-orm";
import type { Pool } from "pg";

import { oneTimeTokens, sessions } from "../../database/schema/credentials";
import { changeCounters } from "../../database/schema/organizations";
import { createOwnerDatabase } from "../../database/transaction";

/**
 * Starts a new epoch in every organization, so that each device downloads its data again. It also
 * ends every sign-in, because the backup holds those that were ended after it was taken.
 */
export function finishRestore(pool: Pool): Promise<void> {
  return createOwnerDatabase(pool).transaction(async (db) => {
    await db.update(changeCounters).set({ epoch: sql`gen_random_uuid()` });
    await db.delete(sessions);
    await db.delete(oneTimeTokens);
  });
}
