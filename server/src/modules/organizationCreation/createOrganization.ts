import { randomUUID } from "node:crypto";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import { organizations } from "../../database/schema/organizations";
import type { RootCause } from "../../schemas/rootCause";
import type { ChecklistTemplate } from "../../schemas/template";
import { saveRootCauses } from "../rootCauses/service";
import { createTemplate } from "../templates/service";
import { STARTER_CHECKLISTS } from "./starterContent/starterChecklists";
import { STARTER_ROOT_CAUSES } from "./starterContent/starterRootCauses";

export interface StarterContent {
  templates: ChecklistTemplate[];
  rootCauses: RootCause[];
}

/**
 * Inserts the organization with the starter checklists and causes. `transaction` comes from
 * `runOperatorWrite` with the new organization's ID.
 */
export async function createOrganization(
  transaction: OrganizationWriteTransaction,
  values: { name: string; requireTotp?: boolean },
): Promise<StarterContent> {
  const { db, orgId, takeRevision } = transaction;
  await db.insert(organizations).values({ ...values, id: orgId, revision: takeRevision() });

  const rootCauses = STARTER_ROOT_CAUSES.map((cause) => ({
    ...cause,
    id: randomUUID(),
    orgId,
    active: true,
  }));
  await saveRootCauses(transaction, rootCauses);

  const templates: ChecklistTemplate[] = [];
  for (const checklist of STARTER_CHECKLISTS)
    templates.push(await createTemplate(transaction, checklist));
  return { templates, rootCauses };
}
