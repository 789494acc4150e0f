import { randomUUID } from "node:crypto";

import { canManage } from "@domain/permissions";

import type { OrganizationWriteTransaction } from "../../src/database/organizationTransaction";
import { groups, members } from "../../src/database/schema/organizations";
import type { MediaStore } from "../../src/modules/media/mediaStore";
import { recordStoredFiles } from "../../src/modules/media/uploadMedia";
import { createOrganization } from "../../src/modules/organizationCreation/createOrganization";
import type { BatchWrite } from "../../src/schemas/batch";
import { planOrders } from "./orderPlans";
import { drawSubject } from "./pictures/subjects";
import { applyWritesAs, getItem, type SeedContext, type SeedMember } from "./seedContext";
import { createSeedFiles } from "./seedFiles";
import { seedOrders } from "./seedOrders";
import type { SeedOrganization } from "./seedTypes";
import type { SeedAccount } from "./seedUsers";

const FIRST_QR_NUMBER = 230;
/** Earlier than every seeded work order. */
const ASSET_AGE_MS = 400 * 24 * 3_600_000;

async function seedMembers(
  { db, orgId, takeRevision }: OrganizationWriteTransaction,
  organization: SeedOrganization,
  accounts: readonly SeedAccount[],
): Promise<Pick<SeedContext, "members" | "groups">> {
  const seedGroups = Object.entries(organization.membersByGroupName).map(([name, usernames]) => ({
    id: randomUUID(),
    name,
    usernames,
  }));
  const organizationMembers = accounts.flatMap((account): SeedMember[] => {
    const { uid, username, displayName, role } = account;
    if (role === null || account.organization !== organization.name) return [];
    const groupIds = seedGroups
      .filter(({ usernames }) => usernames.includes(username))
      .map(({ id }) => id);
    const history = { formerGroupIds: [], hasManaged: canManage(role) };
    return [{ uid, username, displayName, role, groupIds, ...history }];
  });

  await db
    .insert(groups)
    .values(seedGroups.map(({ id, name }) => ({ orgId, id, name, revision: takeRevision() })));
  await db.insert(members).values(
    organizationMembers.map(({ uid, role, displayName, groupIds }) => ({
      orgId,
      uid,
      role,
      displayName,
      groupIds: [...groupIds],
      revision: takeRevision(),
    })),
  );
  return { members: organizationMembers, groups: seedGroups };
}

async function seedAssets(
  { transaction, files, members }: Omit<SeedContext, "assets">,
  { assets, qrPrefix }: SeedOrganization,
): Promise<SeedContext["assets"]> {
  const registeredAt = new Date(transaction.now.getTime() - ASSET_AGE_MS);
  const writes = await Promise.all(
    assets.map(async (asset, assetIndex): Promise<BatchWrite> => {
      const { brand, model, serial, name, location, site } = asset;
      const photo = await files.addPicture(drawSubject(asset.subject, asset.paint));
      return {
        entity: "asset",
        id: randomUUID(),
        body: {
          kind: asset.kind,
          brand,
          model,
          serial,
          name,
          location,
          customerName: site.customerName,
          qrValue: `${qrPrefix}-${String(FIRST_QR_NUMBER + assetIndex).padStart(5, "0")}`,
          photoPath: photo.remotePath,
          updatedAt: registeredAt.toISOString(),
        },
      };
    }),
  );
  await recordStoredFiles(transaction, await files.listFiles());
  const manager = getItem(members, "username", "manager");
  const results = await applyWritesAs(transaction, manager, registeredAt, writes);
  return results.flatMap(({ asset }) => asset ?? []);
}

export async function seedOrganization(
  transaction: OrganizationWriteTransaction,
  mediaStore: MediaStore,
  organization: SeedOrganization,
  accounts: readonly SeedAccount[],
): Promise<void> {
  const context = {
    transaction,
    organizationName: organization.name,
    files: createSeedFiles(mediaStore, transaction.orgId),
    ...(await createOrganization(transaction, { name: organization.name })),
    ...(await seedMembers(transaction, organization, accounts)),
  };
  const assets = await seedAssets(context, organization);
  await seedOrders({ ...context, assets }, planOrders(organization, transaction.now.getTime()));
}
