import { cachedAccount } from "@/services/auth/account";
import type { Reader, Transaction } from "@/services/database/database";
import { getMediaDirectory, getThumbnailDirectory } from "@/services/media/mediaFiles";
import { deleteWorkOrders } from "@/services/workOrders/revokedWorkOrders";
import type { UserContext } from "@/services/workspace";

const ORGANIZATION_TABLES = [
  "assets",
  "members",
  "member_groups",
  "root_causes",
  "templates",
  "synced_items",
  "sync_states",
];

async function listFormerOrgIds(reader: Reader): Promise<string[]> {
  const account = await cachedAccount.load(reader);
  if (account === null) return [];

  const rows = await reader.getAll<{ orgId: string }>(
    `SELECT org_id AS orgId FROM sync_states
     WHERE NOT EXISTS (SELECT 1 FROM queue_items WHERE org_id = sync_states.org_id)`,
  );
  const memberOrgIds = account.memberships.map((membership) => membership.orgId);
  return rows.map((row) => row.orgId).filter((orgId) => !memberOrgIds.includes(orgId));
}

async function deleteOrganizationRows(transaction: Transaction, orgId: string): Promise<void> {
  const workOrders = await transaction.getAll<{ id: string }>(
    "SELECT id FROM work_orders WHERE org_id = ?",
    [orgId],
  );
  await deleteWorkOrders(
    transaction,
    workOrders.map(({ id }) => id),
  );
  for (const tableName of ORGANIZATION_TABLES) {
    await transaction.run(`DELETE FROM ${tableName} WHERE org_id = ?`, [orgId]);
  }
  await transaction.run("DELETE FROM organizations WHERE id = ?", [orgId]);
}

/** Deletes the data of the organizations that the user has left and that have no queue items. */
export async function purgeFormerOrganizations({
  uid,
  device,
  database,
}: UserContext): Promise<void> {
  for (const orgId of await database.read(listFormerOrgIds)) {
    // Rows go last, so that an interrupted purge is repeated.
    await device.files.deleteDirectory(`${getMediaDirectory(uid)}/${orgId}`);
    await device.files.deleteDirectory(`${getThumbnailDirectory(uid)}/${orgId}`);
    await database.write((transaction) => deleteOrganizationRows(transaction, orgId));
  }
}
