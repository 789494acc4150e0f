import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { organizations } from "../../src/database/schema/organizations";
import { buildSecurityContextSql } from "../../src/database/transaction";
import { insertInvitation } from "../accounts/support/invitations";
import { insertGroup, insertMember } from "../support/builders";
import { createScenario, updateMember } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { pool } = server.dependencies;

const { rows: organizationTables } = await pool.query(
  `select relname as name,
    case relname when 'organizations' then 'id' else 'org_id' end as "orgIdColumn"
  from pg_class
  where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace and (
    relname = 'organizations'
    or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'org_id')
  )`,
);

/** Creates an organization with a row in every organization table. */
async function createFilledScenario() {
  const scenario = await createScenario(server);
  const { team, orgId, technician, woId } = scenario;
  await insertGroup(server, orgId);
  await technician.putWorkOrder(woId, await technician.prepareClose(woId), "key");
  await insertInvitation(server, orgId);
  return { ...scenario, context: { orgId, uid: team.admin.uid } };
}

/** Runs `text` under the restricted role with none of the application's checks, then rolls back. */
async function runRestricted(context: { orgId?: string; uid?: string }, text: string) {
  const client = await pool.connect();
  try {
    await client.query(`begin; ${buildSecurityContextSql(context)}`);
    return await client.query(text);
  } finally {
    await client.query("rollback");
    client.release();
  }
}

const own = await createFilledScenario();
const other = await createFilledScenario();

describe.each(organizationTables)("$name", ({ name, orgIdColumn }) => {
  const selectOrgIds = `select distinct ${orgIdColumn} as "orgId" from ${name}`;

  it("acceptance 11: shows only the member's organization to a query with no filter", async () => {
    const { rows } = await runRestricted(own.context, selectOrgIds);

    expect(rows).toEqual([{ orgId: own.orgId }]);
  });

  it("shows nothing when the transaction names an organization that the user is not in", async () => {
    const { rows } = await runRestricted({ ...own.context, orgId: other.orgId }, selectOrgIds);

    expect(rows).toEqual([]);
  });

  it("shows nothing without a user", async () => {
    expect((await runRestricted({}, selectOrgIds)).rows).toEqual([]);
  });
});

it("acceptance 11: returns no row for the ID of another organization's work order", async () => {
  const { rows } = await runRestricted(
    own.context,
    `select * from work_orders where id = '${other.woId}'`,
  );

  expect(rows).toEqual([]);
});

it("hides a member's other organization inside an organization's transaction", async () => {
  const { uid } = await insertMember(server, own.orgId);
  await insertMember(server, other.orgId, { uid });

  const { rows } = await runRestricted({ orgId: own.orgId, uid }, "select id from organizations");

  expect(rows).toEqual([{ id: own.orgId }]);
});

it("hides the organization from a removed member", async () => {
  const member = await insertMember(server, own.orgId);
  await updateMember(server, member, { active: false });

  expect((await runRestricted(member, "select from work_orders")).rowCount).toBe(0);
});

it("hides the organization from a member who has not enrolled the required second factor", async () => {
  const { team, orgId } = await createScenario(server);
  await server.db
    .update(organizations)
    .set({ requireTotp: true })
    .where(eq(organizations.id, orgId));

  expect((await runRestricted(team.admin, "select from work_orders")).rowCount).toBe(0);
});

it("updates only the member's organization when a statement has no filter", async () => {
  const { rowCount } = await runRestricted(own.context, "update work_orders set priority = 'low'");

  expect(rowCount).toBe(1);
});

it("refuses an insert into another organization", async () => {
  const text = `insert into groups (org_id, name, revision) values ('${other.orgId}', 'Crew', 1)`;

  await expect(runRestricted(own.context, text)).rejects.toThrow("row-level security");
});

it("refuses a reference to a row of another organization", async () => {
  const text = `update work_orders set asset_id = '${other.team.asset.id}'`;

  await expect(runRestricted(own.context, text)).rejects.toThrow("foreign key");
});

it.each([
  "update audit_events set outcome = 'applied'",
  "delete from audit_events",
  "update template_versions set name = 'Changed'",
  "delete from step_results",
])("denies `%s`", async (text) => {
  await expect(runRestricted(own.context, text)).rejects.toThrow("permission denied");
});
