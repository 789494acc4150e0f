import { randomUUID } from "node:crypto";

import { and, desc, eq } from "drizzle-orm";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { templateVersions } from "../../database/schema/catalog";
import { ApiError, createForbiddenError, createInvalidRequestError } from "../../errors";
import type { ChecklistTemplate, TemplateWrite } from "../../schemas/template";
import { getNameKey } from "../spreadsheets/sheet";
import { hasSameContent } from "./checklistTable";
import { describeProblem, validateSteps } from "./validateSteps";

const MAX_REPORTED_PROBLEM_COUNT = 5;

export const TEMPLATE_COLUMNS = {
  id: templateVersions.id,
  orgId: templateVersions.orgId,
  name: templateVersions.name,
  version: templateVersions.version,
  steps: templateVersions.steps,
};

/** Returns the latest version of each checklist, sorted by name. */
export async function listTemplates({
  db,
  orgId,
}: OrganizationTransaction): Promise<ChecklistTemplate[]> {
  const templates = await db
    .selectDistinctOn([templateVersions.id], TEMPLATE_COLUMNS)
    .from(templateVersions)
    .where(eq(templateVersions.orgId, orgId))
    .orderBy(templateVersions.id, desc(templateVersions.version));
  return templates.sort((first, second) => first.name.localeCompare(second.name));
}

export async function getTemplateVersion(
  { db, orgId }: OrganizationTransaction,
  id: string,
  version: number,
): Promise<ChecklistTemplate> {
  const [template] = await db
    .select(TEMPLATE_COLUMNS)
    .from(templateVersions)
    .where(
      and(
        eq(templateVersions.orgId, orgId),
        eq(templateVersions.id, id),
        eq(templateVersions.version, version),
      ),
    );
  if (!template) throw createForbiddenError();
  return template;
}

/** Stores versions whose steps and names the caller has validated. */
export async function insertTemplateVersions(
  { db, takeRevision }: OrganizationWriteTransaction,
  templates: readonly ChecklistTemplate[],
): Promise<void> {
  await db
    .insert(templateVersions)
    .values(templates.map((template) => ({ ...template, revision: takeRevision() })));
}

function validateTemplate(
  { name, steps }: TemplateWrite,
  otherTemplates: readonly ChecklistTemplate[],
): TemplateWrite {
  const problems = validateSteps(steps).slice(0, MAX_REPORTED_PROBLEM_COUNT);
  if (problems.length > 0) throw createInvalidRequestError(problems.map(describeProblem).join(" "));
  // An import finds its checklist by name.
  if (otherTemplates.some((template) => getNameKey(template.name) === getNameKey(name))) {
    throw new ApiError(409, "duplicate_name", `A checklist named "${name}" already exists.`);
  }
  return { name, steps: steps.toSorted((first, second) => first.order - second.order) };
}

export async function createTemplate(
  transaction: OrganizationWriteTransaction,
  write: TemplateWrite,
): Promise<ChecklistTemplate> {
  const content = validateTemplate(write, await listTemplates(transaction));
  const template = { id: randomUUID(), orgId: transaction.orgId, version: 1, ...content };
  await insertTemplateVersions(transaction, [template]);
  return template;
}

/** Stores `write` as the next version. Returns the latest version when nothing differs from it. */
export async function updateTemplate(
  transaction: OrganizationWriteTransaction,
  id: string,
  write: TemplateWrite,
): Promise<ChecklistTemplate> {
  const templates = await listTemplates(transaction);
  const latest = templates.find((template) => template.id === id);
  if (!latest) throw createForbiddenError();

  const content = validateTemplate(
    write,
    templates.filter((template) => template !== latest),
  );
  if (content.name === latest.name && hasSameContent(content.steps, latest.steps)) return latest;

  const template = { ...latest, ...content, version: latest.version + 1 };
  await insertTemplateVersions(transaction, [template]);
  return template;
}
