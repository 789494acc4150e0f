import { randomUUID } from "node:crypto";

import {
  OPERATOR_UID,
  type OrganizationActor,
  type OrganizationWriteTransaction,
} from "../../src/database/organizationTransaction";
import { organizations } from "../../src/database/schema/organizations";
import { users } from "../../src/database/schema/users";
import {
  buildSecurityContextSql,
  runOnConnection,
  type Transaction,
} from "../../src/database/transaction";
import type { Dependencies } from "../../src/dependencies";
import { EASTBANK } from "./data/eastbank";
import { NORTHGATE } from "./data/northgate";
import { seedOrganization } from "./seedOrganization";
import { seedUsers } from "./seedUsers";

const SEED_LOCK_KEY = 746_702;

const OPERATOR: OrganizationActor = {
  uid: OPERATOR_UID,
  role: "admin",
  groupIds: [],
  formerGroupIds: [],
  hasManaged: true,
};

/** Like `runOperatorWrite` for a new organization, but inside a transaction that is already open. */
async function runInNewOrganization(
  transaction: Transaction,
  operation: (transaction: OrganizationWriteTransaction) => Promise<void>,
): Promise<void> {
  const { client } = transaction;
  const orgId = randomUUID();
  let lastRevision = 0;
  await client.query(buildSecurityContextSql({ uid: OPERATOR_UID, orgId, isOperator: true }));
  await operation({
    ...transaction,
    orgId,
    actor: OPERATOR,
    revision: 0,
    takeRevision: () => ++lastRevision,
    // No device can be listening to an organization that is not committed yet.
    notify: () => {},
  });
  await client.query("select advance_revision($1)", [lastRevision]);
}

/**
 * Seeds a database that has no user and no organization, in one transaction, so an interrupted
 * seed leaves it empty. Returns whether it seeded.
 */
export function seedEmptyDatabase({ pool, clock, mediaStore }: Dependencies): Promise<boolean> {
  return runOnConnection(pool, async (client, db) => {
    await client.query(`begin; select pg_advisory_xact_lock(${SEED_LOCK_KEY})`);
    const isEmpty = (await db.$count(users)) + (await db.$count(organizations)) === 0;
    if (isEmpty) {
      const accounts = await seedUsers(db);
      for (const organization of [NORTHGATE, EASTBANK]) {
        await runInNewOrganization({ db, client, now: clock() }, (transaction) =>
          seedOrganization(transaction, mediaStore, organization, accounts),
        );
      }
    }
    await client.query("commit");
    return isEmpty;
  });
}
