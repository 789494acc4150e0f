import { randomBytes, randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import { normalizeSerial } from "@domain/asset";
import type { TemplateStep } from "@domain/checklist";
import { getMediaPath } from "@domain/media";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { assets } from "../../src/database/schema/assets";
import { rootCauses, templateVersions } from "../../src/database/schema/catalog";
import { media } from "../../src/database/schema/media";
import { groups, members, organizations } from "../../src/database/schema/organizations";
import { users } from "../../src/database/schema/users";
import { workOrders } from "../../src/database/schema/workOrders";
import type { TestServer } from "./testServer";

type Overrides<Table extends PgTable> = Partial<Table["$inferInsert"]>;

const CREATED_AT = "2020-01-01T00:00:00.000Z";

export const CHECKLIST_STEPS: TemplateStep[] = [
  {
    id: "visual",
    order: 1,
    title: "Visual check",
    instructions: "Inspect the housing.",
    fields: [{ id: "intact", label: "Intact", type: "bool", required: true, passCheck: true }],
    evidence: [{ id: "overview", mediaType: "photo", hint: "The whole unit", minCount: 1 }],
  },
  {
    id: "measure",
    order: 2,
    title: "Measurements",
    instructions: "Measure at the terminals.",
    fields: [
      {
        id: "voltage",
        label: "Voltage",
        type: "number",
        required: true,
        unit: "V",
        min: 0,
        max: 50,
        passMin: 20,
        passMax: 30,
      },
      { id: "notes", label: "Notes", type: "text", required: false },
    ],
    evidence: [],
  },
];

function insertRow<Table extends PgTable>(
  server: TestServer,
  orgId: string,
  table: Table,
  values: object,
) {
  return runOperatorWrite(server.dependencies, orgId, async ({ db, takeRevision }) => {
    const revision = takeRevision();
    const row = { orgId, revision, assignmentRevision: revision, ...values };
    const rows = await db
      .insert(table)
      .values(row as never)
      .returning();
    return rows[0] as Table["$inferSelect"];
  });
}

export async function insertUser(server: TestServer, overrides: Overrides<typeof users> = {}) {
  const [user] = await server.db
    .insert(users)
    .values({ email: `${randomUUID()}@example.com`, displayName: "Test User", ...overrides })
    .returning();
  return { ...user!, uid: user!.id };
}

export function insertOrganization(
  server: TestServer,
  overrides: Overrides<typeof organizations> = {},
) {
  const id = randomUUID();
  return insertRow(server, id, organizations, { id, name: "Test Services", ...overrides });
}

/** Also inserts a user, unless `overrides.uid` names one. */
export async function insertMember(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof members> = {},
) {
  const { role = "technician", displayName = `Test ${role}` } = overrides;
  const uid = overrides.uid ?? (await insertUser(server, { displayName })).id;
  return insertRow(server, orgId, members, { ...overrides, uid, role, displayName });
}

export function insertGroup(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof groups> = {},
) {
  return insertRow(server, orgId, groups, { name: `Crew ${randomUUID()}`, ...overrides });
}

export function insertAsset(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof assets> = {},
) {
  const id = randomUUID();
  const { serial = `SN-${id}` } = overrides;
  return insertRow(server, orgId, assets, {
    id,
    kind: "equipment",
    brand: "Acme",
    model: "P-100",
    serial,
    normalizedSerial: normalizeSerial(serial),
    qrValue: `QR-${id}`,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  });
}

export function insertTemplate(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof templateVersions> = {},
) {
  const values = { id: randomUUID(), version: 1, name: "Pump check", steps: CHECKLIST_STEPS };
  return insertRow(server, orgId, templateVersions, { ...values, ...overrides });
}

export function insertRootCause(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof rootCauses> = {},
) {
  const values = { category: "electrical", code: randomUUID(), label: "Loose terminal" };
  return insertRow(server, orgId, rootCauses, { ...values, ...overrides });
}

/** Inserts only the row; the media store gets no file. */
export function insertMedia(
  server: TestServer,
  orgId: string,
  overrides: Overrides<typeof media> = {},
) {
  const { contentType = "image/jpeg", sha256 = randomBytes(32).toString("hex") } = overrides;
  const path = getMediaPath({ orgId, sha256, contentType });
  const values = { path, sha256, contentType, byteSize: 1000, uploadedBy: randomUUID() };
  return insertRow(server, orgId, media, { ...values, ...overrides });
}

/** Inserts an organization with one member of each role, an asset, a checklist and a cause. */
export async function insertTeam(server: TestServer) {
  const organization = await insertOrganization(server);
  const orgId = organization.id;
  return {
    orgId,
    organization,
    admin: await insertMember(server, orgId, { role: "admin" }),
    manager: await insertMember(server, orgId, { role: "manager" }),
    technician: await insertMember(server, orgId, { role: "technician" }),
    asset: await insertAsset(server, orgId),
    template: await insertTemplate(server, orgId),
    rootCause: await insertRootCause(server, orgId),
  };
}

export type Team = Awaited<ReturnType<typeof insertTeam>>;

/** Inserts an open order that is assigned to the team's technician. */
export function insertWorkOrder(
  server: TestServer,
  team: Team,
  overrides: Overrides<typeof workOrders> = {},
) {
  const { assigneeUid = team.technician.uid, groupId = null } = overrides;
  return insertRow(server, team.orgId, workOrders, {
    id: randomUUID(),
    number: sql`(select coalesce(max(number), 1000) + 1 from work_orders)`,
    assetId: team.asset.id,
    templateId: team.template.id,
    templateVersion: team.template.version,
    assigneeUid,
    pastAssigneeUids: assigneeUid ? [assigneeUid] : [],
    pastGroupIds: groupId ? [groupId] : [],
    priority: "normal",
    deadline: "2030-01-01T00:00:00.000Z",
    createdBy: team.manager.uid,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  });
}
