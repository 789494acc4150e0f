import { describe, expect, it } from "vitest";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { resetMemberTotp } from "../../src/modules/members/members";
import {
  insertGroup,
  insertMember,
  insertOrganization,
  insertTeam,
  insertUser,
} from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal, createEnrolledUser, logIn, refreshTokens } from "./support/accounts";

const server = await createTestServer();

type Member = { orgId: string; uid: string };

function updateMember(caller: Member, { uid }: Member, body: object) {
  return server.request("PATCH", `/orgs/${caller.orgId}/members/${uid}`, { as: caller, body });
}

function removeMember(caller: Member, { uid }: Member) {
  return server.request("DELETE", `/orgs/${caller.orgId}/members/${uid}`, { as: caller });
}

function resetTotp(caller: Member, { uid }: { uid: string }) {
  return server.request("DELETE", `/orgs/${caller.orgId}/members/${uid}/totp`, { as: caller });
}

async function createEnrolledMember(...orgIds: string[]) {
  const user = await createEnrolledUser(server);
  for (const orgId of orgIds) await insertMember(server, orgId, { uid: user.uid });
  return user;
}

describe("GET /orgs/{org}/members", () => {
  it("lists the active members with their emails", async () => {
    const { id: orgId } = await insertOrganization(server);
    const { uid, email } = await insertUser(server);
    const admin = await insertMember(server, orgId, { uid, role: "admin" });
    await insertMember(server, orgId, { active: false });

    const response = await server.request("GET", `/orgs/${orgId}/members`, { as: admin });

    expect(response.body.members).toMatchObject([{ uid, email, role: "admin" }]);
  });
});

describe("PATCH /orgs/{org}/members/{id}", () => {
  it("changes the role and the groups", async () => {
    const { orgId, admin, technician } = await insertTeam(server);
    const changes = { role: "manager", groupIds: [(await insertGroup(server, orgId)).id] };

    await updateMember(admin, technician, changes);

    const response = await server.request("GET", "/me/memberships", { as: technician });
    expect(response.body.memberships).toMatchObject([changes]);
  });

  it("lets an admin step down when there is another", async () => {
    const { orgId, admin } = await insertTeam(server);
    await insertMember(server, orgId, { role: "admin" });

    expect((await updateMember(admin, admin, { role: "manager" })).body.role).toBe("manager");
  });

  it("refuses to demote the last admin", async () => {
    const { admin } = await insertTeam(server);

    const response = await updateMember(admin, admin, { role: "manager" });

    expect(response).toMatchObject(buildRefusal(409, "last_admin"));
  });

  it("keeps one of two admins who step down in parallel", async () => {
    const { orgId, admin } = await insertTeam(server);
    const admins = [admin, await insertMember(server, orgId, { role: "admin" })];

    const responses = await Promise.all(
      admins.map((member) => updateMember(member, member, { role: "manager" })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("refuses another organization's group", async () => {
    const { admin, technician } = await insertTeam(server);
    const group = await insertGroup(server, (await insertOrganization(server)).id);

    expect((await updateMember(admin, technician, { groupIds: [group.id] })).status).toBe(403);
  });

  it.each([{ role: "owner" }, { rol: "admin" }])("refuses the body %j", async (body) => {
    const { admin, technician } = await insertTeam(server);

    expect((await updateMember(admin, technician, body)).status).toBe(422);
  });
});

describe("DELETE /orgs/{org}/members/{id}", () => {
  it("takes effect on the member's next request", async () => {
    const { orgId, admin, technician } = await insertTeam(server);

    await removeMember(admin, technician);

    const response = await server.request("GET", `/orgs/${orgId}`, { as: technician });
    expect(response).toMatchObject(buildRefusal(403, "membership_removed"));
  });

  it("refuses to remove the last admin", async () => {
    const { admin } = await insertTeam(server);

    expect(await removeMember(admin, admin)).toMatchObject(buildRefusal(409, "last_admin"));
  });

  it("lets an admin leave when there is another", async () => {
    const { orgId, admin } = await insertTeam(server);
    await insertMember(server, orgId, { role: "admin" });

    expect((await removeMember(admin, admin)).status).toBe(204);
  });

  it("keeps one of two admins who remove each other in parallel", async () => {
    const { orgId, admin } = await insertTeam(server);
    const other = await insertMember(server, orgId, { role: "admin" });

    const responses = await Promise.all([removeMember(admin, other), removeMember(other, admin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});

describe("DELETE /orgs/{org}/members/{id}/totp", () => {
  it("lets the member sign in without a code", async () => {
    const { orgId, admin } = await insertTeam(server);
    const user = await createEnrolledMember(orgId);

    await resetTotp(admin, user);

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it("ends the member's sign-ins", async () => {
    const { orgId, admin } = await insertTeam(server);
    const user = await createEnrolledMember(orgId);

    await resetTotp(admin, user);

    expect((await refreshTokens(server, user.refreshToken)).status).toBe(401);
  });

  it("refuses a member of two organizations", async () => {
    const { orgId, admin } = await insertTeam(server);
    const user = await createEnrolledMember(orgId, (await insertOrganization(server)).id);

    expect(await resetTotp(admin, user)).toMatchObject(buildRefusal(403, "operator_required"));
  });

  it("lets the operator reset a member of two organizations", async () => {
    const { orgId } = await insertTeam(server);
    const user = await createEnrolledMember(orgId, (await insertOrganization(server)).id);

    await runOperatorWrite(server.dependencies, orgId, (transaction) =>
      resetMemberTotp(transaction, user.uid),
    );

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it("refuses a removed member", async () => {
    const { orgId, admin } = await insertTeam(server);

    const response = await resetTotp(admin, await insertMember(server, orgId, { active: false }));

    expect(response.status).toBe(403);
  });

  it("refuses the admin's own, which needs a current code", async () => {
    const { admin } = await insertTeam(server);

    expect((await resetTotp(admin, admin)).status).toBe(403);
  });
});
