import { and, eq, inArray, isNull, or } from "drizzle-orm";

import { parseMediaPath, type MediaIdentity } from "@domain/media";
import { canManage } from "@domain/permissions";
import { canViewWorkOrder } from "@domain/visibility";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import { media } from "../../database/schema/media";
import { organizations } from "../../database/schema/organizations";
import { evidence } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import { createForbiddenError } from "../../errors";

async function isAssetPhotoOrLogo({ db }: OrganizationTransaction, path: string): Promise<boolean> {
  const assetCount = await db.$count(assets, eq(assets.photoPath, path));
  return assetCount > 0 || (await db.$count(organizations, eq(organizations.logoPath, path))) > 0;
}

async function isUsedByVisibleOrder(
  { db, actor }: OrganizationTransaction,
  path: string,
): Promise<boolean> {
  const usesPath = or(eq(evidence.remotePath, path), eq(evidence.posterPath, path));
  const orderIds = db
    .select({ id: evidence.woId })
    .from(evidence)
    .where(and(usesPath, isNull(evidence.deletedAt)))
    .union(
      db.select({ id: workOrders.id }).from(workOrders).where(eq(workOrders.reportPath, path)),
    );
  const { status, assigneeUid, groupId } = workOrders;
  const orders = await db
    .select({ status, assigneeUid, groupId })
    .from(workOrders)
    .where(inArray(workOrders.id, orderIds));
  return orders.some((order) => canViewWorkOrder(actor, order));
}

async function canReadMedia(transaction: OrganizationTransaction, path: string): Promise<boolean> {
  const { db, actor } = transaction;
  const [file] = await db.select().from(media).where(eq(media.path, path));
  if (!file) return false;
  return (
    canManage(actor.role) ||
    file.uploadedBy === actor.uid ||
    (await isAssetPhotoOrLogo(transaction, path)) ||
    isUsedByVisibleOrder(transaction, path)
  );
}

/** Throws 403 unless the actor is a manager, uploaded the file or can see a record that uses it. */
export async function authorizeMediaRead(
  transaction: OrganizationTransaction,
  path: string,
): Promise<MediaIdentity> {
  const identity = parseMediaPath(path);
  if (!identity || !(await canReadMedia(transaction, path))) throw createForbiddenError();
  return identity;
}
