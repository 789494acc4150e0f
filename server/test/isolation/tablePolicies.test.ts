import { expect, it } from "vitest";

import { createTestServer } from "../support/testServer";

const server = await createTestServer();

/** Policies are combined with OR, so each further one can widen access and needs a review. */
const REVIEWED_POLICIES = [
  "members.own_memberships",
  "organizations.own_organizations",
  "users.account_access",
  "users.organization_members",
];

const MEMBERSHIP_RULE = "^\\((org_)?id = \\( SELECT authorized_org_id\\(\\) AS \\w+\\)\\)$";
const ACCOUNT_RULE = "^\\(\\( SELECT context_org_id\\(\\) AS \\w+\\) IS NULL\\)$";

/** A view runs with its owner's rights, and has no row-level security, so any view is listed. */
const UNPROTECTED_TABLES_SQL = `
  select relname from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm') and (
    not relrowsecurity
    or not exists (select from pg_policies where tablename = relname)
    or exists (
      select from pg_policies
      where tablename = relname and tablename || '.' || policyname <> all ($1) and (
        with_check is null and qual ~ case
          when relname = 'organizations'
            or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'org_id')
          then $2 else $3 end
      ) is not true
    )
  )`;

/** Lists the tables that are unprotected after `schemaChange`, which is then rolled back. */
async function listUnprotectedTables(schemaChange = "") {
  const client = await server.dependencies.pool.connect();
  try {
    await client.query(`begin; ${schemaChange}`);
    const parameters = [REVIEWED_POLICIES, MEMBERSHIP_RULE, ACCOUNT_RULE];
    return (await client.query(UNPROTECTED_TABLES_SQL, parameters)).rows.map((row) => row.relname);
  } finally {
    await client.query("rollback");
    client.release();
  }
}

it("finds no table without a policy", async () => {
  expect(await listUnprotectedTables()).toEqual([]);
});

it.each([
  ["notes", "create table notes (org_id uuid)"],
  ["notes", "create table notes (wo_id uuid references work_orders)"],
  ["notes", "create view notes as select description from work_orders"],
  ["assets", "alter table assets disable row level security"],
  ["assets", "drop policy organization_isolation on assets"],
  ["assets", "create policy everyone on assets using (true)"],
  ["assets", "alter policy organization_isolation on assets with check (true)"],
])("finds %s after `%s`", async (tableName, schemaChange) => {
  expect(await listUnprotectedTables(schemaChange)).toEqual([tableName]);
});
