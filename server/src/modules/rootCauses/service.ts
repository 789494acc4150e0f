import { randomUUID } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import { NO_FAULT_FOUND_CODE } from "@domain/rootCause";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { rootCauses } from "../../database/schema/catalog";
import { ApiError, createForbiddenError, createInvalidRequestError } from "../../errors";
import type { RootCause, RootCauseCreate, RootCauseUpdate } from "../../schemas/rootCause";
import { getNameKey } from "../spreadsheets/sheet";

export type RootCauseValues = Omit<RootCause, "orgId">;

/** Includes deactivated causes. Sorted by code. */
export function listRootCauses({ db, orgId }: OrganizationTransaction): Promise<RootCause[]> {
  return db
    .select({
      id: rootCauses.id,
      orgId: rootCauses.orgId,
      category: rootCauses.category,
      code: rootCauses.code,
      label: rootCauses.label,
      active: rootCauses.active,
    })
    .from(rootCauses)
    .where(eq(rootCauses.orgId, orgId))
    .orderBy(rootCauses.code);
}

/** Inserts or updates, by ID, causes whose codes the caller has checked. */
export async function saveRootCauses(
  { db, orgId, takeRevision }: OrganizationWriteTransaction,
  causes: readonly RootCauseValues[],
): Promise<void> {
  await db
    .insert(rootCauses)
    .values(causes.map((cause) => ({ ...cause, orgId, revision: takeRevision() })))
    .onConflictDoUpdate({
      target: [rootCauses.orgId, rootCauses.id],
      set: {
        category: sql`excluded.category`,
        code: sql`excluded.code`,
        label: sql`excluded.label`,
        active: sql`excluded.active`,
        revision: sql`excluded.revision`,
      },
    });
}

function assertUniqueCode({ id, code }: RootCause, causes: readonly RootCause[]): void {
  const owner = causes.find(
    (cause) => cause.id !== id && getNameKey(cause.code) === getNameKey(code),
  );
  if (owner)
    throw new ApiError(
      409,
      "duplicate_code",
      `"${owner.label}" already has the code ${owner.code}.`,
    );
}

export async function createRootCause(
  transaction: OrganizationWriteTransaction,
  values: RootCauseCreate,
): Promise<RootCause> {
  const cause = { id: randomUUID(), orgId: transaction.orgId, ...values, active: true };
  assertUniqueCode(cause, await listRootCauses(transaction));
  await saveRootCauses(transaction, [cause]);
  return cause;
}

export async function updateRootCause(
  transaction: OrganizationWriteTransaction,
  id: string,
  changes: RootCauseUpdate,
): Promise<RootCause> {
  const causes = await listRootCauses(transaction);
  const stored = causes.find((cause) => cause.id === id);
  if (!stored) throw createForbiddenError();

  const cause = { ...stored, ...changes };
  if (stored.code === NO_FAULT_FOUND_CODE && cause.code !== stored.code) {
    throw createInvalidRequestError(
      `The code ${stored.code} cannot change, because failure statistics use it to leave out healthy equipment.`,
    );
  }
  assertUniqueCode(cause, causes);
  await saveRootCauses(transaction, [cause]);
  return cause;
}
