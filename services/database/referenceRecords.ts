import type {
  ChangesPage,
  ChecklistTemplate,
  Group,
  Member,
  Organization,
  RootCause,
} from "@/services/api/types";

import type { Reader, Transaction } from "./database";
import { insertRows, LIST, selectRecord, selectRecords, toList } from "./sql";

export function getTemplateKey(templateId: string, version: number): string {
  return `${templateId}/${version}`;
}

function saveRecords<Value>(
  transaction: Transaction,
  tableName: string,
  records: readonly Value[],
  getId: (record: Value) => string,
): Promise<void> {
  return insertRows(
    transaction,
    (values) => `INSERT OR REPLACE INTO ${tableName} (id, data) ${values}`,
    records.map((record) => [getId(record), JSON.stringify(record)]),
  );
}

/** Stores the records of a page that the phone never edits. */
export async function saveReferenceRecords(
  transaction: Transaction,
  page: ChangesPage,
): Promise<void> {
  const organizations = page.organization ? [page.organization] : [];
  await saveRecords(transaction, "organizations", organizations, ({ id }) => id);
  await saveRecords(transaction, "members", page.members, ({ orgId, uid }) => `${orgId}/${uid}`);
  await saveRecords(transaction, "member_groups", page.groups, ({ id }) => id);
  await saveRecords(transaction, "root_causes", page.rootCauses, ({ id }) => id);
  await saveRecords(transaction, "templates", page.templates, ({ id, version }) =>
    getTemplateKey(id, version),
  );
}

export function findOrganization(reader: Reader, orgId: string): Promise<Organization | null> {
  return selectRecord(reader, "SELECT data FROM organizations WHERE id = ?", [orgId]);
}

/** Includes removed members, whose names history still shows. */
export function listMembers(reader: Reader, orgId: string): Promise<Member[]> {
  const sql = "SELECT data FROM members WHERE org_id = ? ORDER BY lower(data ->> 'displayName')";
  return selectRecords(reader, sql, [orgId]);
}

/** Includes deleted groups, whose names history still shows. */
export function listGroups(reader: Reader, orgId: string): Promise<Group[]> {
  const sql = "SELECT data FROM member_groups WHERE org_id = ? ORDER BY lower(data ->> 'name')";
  return selectRecords(reader, sql, [orgId]);
}

/** Includes inactive causes, which history still shows. */
export function listRootCauses(reader: Reader, orgId: string): Promise<RootCause[]> {
  const sql = "SELECT data FROM root_causes WHERE org_id = ? ORDER BY data ->> 'code'";
  return selectRecords(reader, sql, [orgId]);
}

/** Returns the template versions with these keys, by key. See `getTemplateKey`. */
export async function findTemplates(
  reader: Reader,
  templateKeys: readonly string[],
): Promise<Map<string, ChecklistTemplate>> {
  const sql = `SELECT data FROM templates WHERE id IN ${LIST}`;
  const templates = await selectRecords<ChecklistTemplate>(reader, sql, [toList(templateKeys)]);
  return new Map(
    templates.map((template) => [getTemplateKey(template.id, template.version), template]),
  );
}

export function listLatestTemplates(reader: Reader, orgId: string): Promise<ChecklistTemplate[]> {
  return selectRecords(
    reader,
    `SELECT data FROM templates
     WHERE org_id = ? AND version = (
       SELECT max(version) FROM templates AS other
       WHERE other.template_id = templates.template_id AND other.is_active = 1)
     ORDER BY lower(name)`,
    [orgId],
  );
}
