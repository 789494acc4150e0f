import { and, desc, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { FieldDef, TemplateStep } from "@domain/checklist";

import { defineLookup, matchesKeys } from "../../database/lookup";
import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { templateVersions } from "../../database/schema/catalog";
import { createInvalidRequestError } from "../../errors";

export interface ChecklistStep extends TemplateStep {
  fieldsById: Map<string, FieldDef>;
}

/** One template version, indexed for validating values. */
export interface Checklist {
  templateId: string;
  templateVersion: number;
  steps: ChecklistStep[];
  stepsById: Map<string, ChecklistStep>;
}

type ChecklistReference = Pick<Checklist, "templateId" | "templateVersion">;

const CACHED_FIELD_COUNT = 200_000;

/** Template versions are immutable, so no instance ever has to invalidate an entry. */
const checklistCache = new LRUCache<string, Checklist>({
  maxSize: CACHED_FIELD_COUNT,
  sizeCalculation: ({ steps }) => steps.reduce((size, step) => size + 1 + step.fields.length, 1),
});

export function getChecklistKey({ templateId, templateVersion }: ChecklistReference): string {
  return `${templateId}/${templateVersion}`;
}

function toChecklist(row: typeof templateVersions.$inferSelect): Checklist {
  const steps = row.steps.map((step) => ({
    ...step,
    fieldsById: new Map(step.fields.map((field) => [field.id, field])),
  }));
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  return { templateId: row.id, templateVersion: row.version, steps, stepsById };
}

async function loadChecklist(
  { db, orgId }: OrganizationTransaction,
  reference: ChecklistReference,
): Promise<Checklist | undefined> {
  const cacheKey = `${orgId}/${getChecklistKey(reference)}`;
  const cachedChecklist = checklistCache.get(cacheKey);
  if (cachedChecklist) return cachedChecklist;

  const [row] = await db
    .select()
    .from(templateVersions)
    .where(
      and(
        eq(templateVersions.orgId, orgId),
        eq(templateVersions.id, reference.templateId),
        eq(templateVersions.version, reference.templateVersion),
      ),
    );
  const checklist = row && toChecklist(row);
  checklistCache.set(cacheKey, checklist);
  return checklist;
}

/** Returns the checklists that exist among those that `orders` name, by `getChecklistKey`. */
export async function loadChecklists(
  transaction: OrganizationTransaction,
  orders: readonly Partial<ChecklistReference>[],
): Promise<Map<string, Checklist>> {
  const referencesByKey = new Map<string, ChecklistReference>();
  for (const { templateId, templateVersion } of orders) {
    if (templateId === undefined || templateVersion === undefined) continue;
    const reference = { templateId, templateVersion };
    referencesByKey.set(getChecklistKey(reference), reference);
  }

  const checklists = await Promise.all(
    [...referencesByKey.values()].map((reference) => loadChecklist(transaction, reference)),
  );
  return new Map(
    checklists
      .filter((checklist) => checklist !== undefined)
      .map((checklist) => [getChecklistKey(checklist), checklist]),
  );
}

const findLatestTemplateVersions = defineLookup("latest_template_versions", (db) =>
  db
    .selectDistinctOn([templateVersions.id])
    .from(templateVersions)
    .where(matchesKeys(templateVersions.id))
    .orderBy(templateVersions.id, desc(templateVersions.version)),
);

/** Returns the latest version of each template, by template ID. */
export async function loadLatestChecklists(
  { db }: OrganizationTransaction,
  templateIds: readonly (string | undefined)[],
): Promise<Map<string, Checklist>> {
  const rows = await findLatestTemplateVersions(db, templateIds);
  return new Map(rows.map((row) => [row.id, toChecklist(row)]));
}

export function requireStep(checklist: Checklist, stepId: string): ChecklistStep {
  const step = checklist.stepsById.get(stepId);
  if (!step) throw createInvalidRequestError(`This checklist has no step "${stepId}".`);
  return step;
}
