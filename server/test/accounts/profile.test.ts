import { describe, expect, it } from "vitest";

import { runOrganizationRead } from "../../src/database/organizationTransaction";
import { insertMember, insertOrganization, insertTeam, insertUser } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal, createEnrolledUser, insertPasswordUser } from "./support/accounts";

const server = await createTestServer();

describe("GET /me", () => {
  it("describes the user", async () => {
    const user = await insertPasswordUser(server);

    expect((await server.request("GET", "/me", { as: user })).body).toEqual({
      uid: user.uid,
      email: user.email,
      displayName: "Test User",
      totpEnrolled: false,
      hasPassword: true,
      providers: [],
    });
  });

  it("refuses a caller who is signed out", async () => {
    expect(await server.request("GET", "/me")).toMatchObject(buildRefusal(401, "unauthorized"));
  });
});

describe("PATCH /me", () => {
  const body = { displayName: " Lead Technician " };

  it("changes the name", async () => {
    const response = await server.request("PATCH", "/me", { as: await insertUser(server), body });

    expect(response.body.displayName).toBe("Lead Technician");
  });

  it("refuses a blank name", async () => {
    const options = { as: await insertUser(server), body: { displayName: "  " } };

    expect((await server.request("PATCH", "/me", options)).status).toBe(422);
  });
});

describe("GET /me/memberships", () => {
  it("lists the user's own memberships by organization name", async () => {
    const user = await insertUser(server);
    const second = await insertOrganization(server, { name: "B Services", requireTotp: true });
    const first = await insertOrganization(server, { name: "A Services" });
    await insertMember(server, second.id, { uid: user.uid, role: "manager" });
    await insertMember(server, first.id, { uid: user.uid });
    await insertMember(server, first.id);

    const response = await server.request("GET", "/me/memberships", { as: user });

    const shared = { groupIds: [], totpEnrolled: false };
    expect(response.body.memberships).toEqual([
      { ...shared, orgId: first.id, orgName: "A Services", role: "technician", requireTotp: false },
      { ...shared, orgId: second.id, orgName: "B Services", role: "manager", requireTotp: true },
    ]);
  });

  it("leaves out a membership that has ended", async () => {
    const organization = await insertOrganization(server);
    const member = await insertMember(server, organization.id, { active: false });

    const response = await server.request("GET", "/me/memberships", { as: member });

    expect(response.body).toEqual({ memberships: [] });
  });

  it("refuses a caller who is signed out", async () => {
    expect((await server.request("GET", "/me/memberships")).status).toBe(401);
  });
});

describe("an organization's transaction", () => {
  async function selectAsAdmin(query: string) {
    const { orgId, admin } = await insertTeam(server);
    const { rows } = await runOrganizationRead(
      server.dependencies,
      { orgId, uid: admin.uid, sessionId: await server.insertSession(admin.uid) },
      ({ client }) => client.query(query),
    );
    return rows;
  }

  it("sees only the users who are its members", async () => {
    await insertUser(server);

    expect(await selectAsAdmin("select id from users")).toHaveLength(3);
  });

  it.each(["sessions", "refresh_tokens", "authenticators"])("sees no %s", async (tableName) => {
    await createEnrolledUser(server);

    expect(await selectAsAdmin(`table ${tableName}`)).toEqual([]);
  });
});
