import { z } from "@hono/zod-openapi";
import { eq } from "drizzle-orm";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { MEDIA_FORMATS, parseMediaPath } from "@domain/media";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { media } from "../../database/schema/media";
import { organizations } from "../../database/schema/organizations";
import { ApiError, createForbiddenError, createInvalidRequestError } from "../../errors";
import type { Organization } from "../../schemas/organization";
import { mediaPathSchema, nameSchema } from "../../schemas/primitives";

export const organizationChangesSchema = z
  .strictObject({
    name: nameSchema,
    requireTotp: z.boolean(),
    logoPath: mediaPathSchema.nullable(),
  })
  .partial();

type OrganizationChanges = z.infer<typeof organizationChangesSchema>;

export const ORGANIZATION_COLUMNS = {
  id: organizations.id,
  name: organizations.name,
  requireTotp: organizations.requireTotp,
  logoPath: organizations.logoPath,
  createdAt: organizations.createdAt,
};

export async function getOrganization({
  db,
  orgId,
}: OrganizationTransaction): Promise<Organization> {
  const [organization] = await db
    .select(ORGANIZATION_COLUMNS)
    .from(organizations)
    .where(eq(organizations.id, orgId));
  if (!organization) throw createForbiddenError();
  return organization;
}

export async function updateOrganization(
  transaction: OrganizationWriteTransaction,
  changes: OrganizationChanges,
): Promise<Organization> {
  if (changes.logoPath) await assertStoredImage(transaction, changes.logoPath);
  // The update returns the row itself, because `requireTotp` can end the caller's own access.
  const [organization] = await transaction.db
    .update(organizations)
    .set({ ...changes, revision: transaction.takeRevision() })
    .where(eq(organizations.id, transaction.orgId))
    .returning(ORGANIZATION_COLUMNS);
  if (!organization) throw createForbiddenError();
  return organization;
}

async function assertStoredImage(
  { db, orgId }: OrganizationTransaction,
  logoPath: string,
): Promise<void> {
  const identity = parseMediaPath(logoPath);
  if (identity?.orgId !== orgId) throw createForbiddenError();
  if (MEDIA_FORMATS[identity.contentType].kind !== "photo") {
    throw createInvalidRequestError("The logo must be a JPEG or PNG image.");
  }
  if ((await db.$count(media, eq(media.path, logoPath))) === 0) {
    throw new ApiError(422, SYNC_ERROR_CODES.mediaMissing, "Upload the logo first.");
  }
}
