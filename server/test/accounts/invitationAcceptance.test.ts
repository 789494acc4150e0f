import { describe, expect, it } from "vitest";

import { insertGroup, insertMember, insertTeam, insertUser } from "../support/builders";
import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  DAY_MS,
  generatePassword,
  getCaller,
  insertPasswordUser,
  logIn,
} from "./support/accounts";
import {
  acceptAsNewUser,
  acceptAsUser,
  insertInvitation,
  previewInvitation,
} from "./support/invitations";

const server = await createTestServer();
const { orgId, admin } = await insertTeam(server);

async function listMemberships(user: { uid: string }) {
  return (await server.request("GET", "/me/memberships", { as: user })).body.memberships;
}

describe("POST /invitations/{id}/preview", () => {
  it("describes a pending invitation", async () => {
    const invitation = await insertInvitation(server, orgId, { role: "manager" });

    expect((await previewInvitation(server, invitation)).body).toEqual({
      orgName: "Test Services",
      role: "manager",
      email: invitation.email,
      state: "pending",
      hasAccount: false,
      expiresAt: invitation.expiresAt,
    });
  });

  it("says when the invited email has an account", async () => {
    const { email } = await insertPasswordUser(server);
    const invitation = await insertInvitation(server, orgId, { email });

    expect((await previewInvitation(server, invitation)).body.hasAccount).toBe(true);
  });

  it("finds nothing with a wrong secret", async () => {
    const { id } = await insertInvitation(server, orgId);

    const response = await previewInvitation(server, { id, secret: "wrong" });

    expect(response).toMatchObject(buildRefusal(404, "invitation_not_found"));
  });

  it("refuses a malformed ID", async () => {
    expect((await previewInvitation(server, { id: "1", secret: "wrong" })).status).toBe(422);
  });
});

describe.each([
  { state: "expired", endInvitation: async () => server.advanceClock(7 * DAY_MS) },
  {
    state: "revoked",
    endInvitation: ({ id }: { id: string }) =>
      server.request("DELETE", `/orgs/${orgId}/invitations/${id}`, { as: admin }),
  },
  {
    state: "accepted",
    endInvitation: (code: { id: string; secret: string }) => acceptAsNewUser(server, code),
  },
])("an invitation that is $state", ({ state, endInvitation }) => {
  it("shows that state in its preview", async () => {
    const invitation = await insertInvitation(server, orgId);
    await endInvitation(invitation);

    expect((await previewInvitation(server, invitation)).body.state).toBe(state);
  });

  it("cannot be accepted", async () => {
    const invitation = await insertInvitation(server, orgId);
    await endInvitation(invitation);

    const response = await acceptAsNewUser(server, invitation);

    expect(response).toMatchObject(buildRefusal(410, `invitation_${state}`));
  });
});

describe("accepting while signed out", () => {
  it("signs a new member in with the invitation's role and groups", async () => {
    const groupIds = [(await insertGroup(server, orgId)).id];
    const invitation = await insertInvitation(server, orgId, { role: "manager", groupIds });

    const { tokens } = (await acceptAsNewUser(server, invitation)).body;

    const memberships = await listMemberships(await getCaller(server, tokens.accessToken));
    expect(memberships).toMatchObject([{ orgId, role: "manager", groupIds }]);
  });

  it("creates an account with the chosen password", async () => {
    const invitation = await insertInvitation(server, orgId);
    const password = generatePassword();

    await acceptAsNewUser(server, invitation, password);

    expect((await logIn(server, { email: invitation.email, password })).status).toBe(200);
  });

  it("asks an existing account to sign in", async () => {
    const { email } = await insertPasswordUser(server);

    const response = await acceptAsNewUser(
      server,
      await insertInvitation(server, orgId, { email }),
    );

    expect(response).toMatchObject(buildRefusal(409, "sign_in_required"));
  });

  it("never sets an existing account's password", async () => {
    const user = await insertPasswordUser(server);

    await acceptAsNewUser(server, await insertInvitation(server, orgId, { email: user.email }));

    expect((await logIn(server, user)).status).toBe(200);
  });

  it("is not blocked by an Apple or Google account with the invited email", async () => {
    const { email } = await insertUser(server);

    const response = await acceptAsNewUser(
      server,
      await insertInvitation(server, orgId, { email }),
    );

    expect(response.status).toBe(200);
  });

  it("finds nothing with a wrong secret", async () => {
    const { id } = await insertInvitation(server, orgId);

    expect((await acceptAsNewUser(server, { id, secret: "wrong" })).status).toBe(404);
  });

  it("refuses a short password", async () => {
    const invitation = await insertInvitation(server, orgId);

    expect((await acceptAsNewUser(server, invitation, "short")).status).toBe(422);
  });

  it("refuses a request without an account", async () => {
    const { id, secret } = await insertInvitation(server, orgId);

    const response = await server.request("POST", `/invitations/${id}/accept`, {
      body: { secret },
    });

    expect(response.status).toBe(422);
  });
});

describe("accepting while signed in", () => {
  const confirmed = { confirmOtherEmail: true };

  it("adds the membership and returns no tokens", async () => {
    const user = await insertPasswordUser(server);
    const invitation = await insertInvitation(server, orgId, { email: user.email });

    const response = await acceptAsUser(server, invitation, user);

    expect(response.body).toEqual({ orgId, tokens: null });
    expect(await listMemberships(user)).toMatchObject([{ orgId }]);
  });

  it("refuses another account when the invited email has one", async () => {
    const { email } = await insertPasswordUser(server);
    const invitation = await insertInvitation(server, orgId, { email });
    const providerUser = await insertUser(server, { email });

    const response = await acceptAsUser(server, invitation, providerUser, confirmed);

    expect(response).toMatchObject(buildRefusal(409, "wrong_account"));
  });

  it("asks an account with another email to confirm", async () => {
    const invitation = await insertInvitation(server, orgId);

    const response = await acceptAsUser(server, invitation, await insertUser(server));

    expect(response).toMatchObject(buildRefusal(409, "confirmation_required"));
  });

  it("admits only one of two accounts that confirm in parallel", async () => {
    const invitation = await insertInvitation(server, orgId);
    const users = [await insertUser(server), await insertUser(server)];

    const responses = await Promise.all(
      users.map((user) => acceptAsUser(server, invitation, user, confirmed)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it("does not change the role of someone who is already a member", async () => {
    const invitation = await insertInvitation(server, orgId);

    const response = await acceptAsUser(server, invitation, admin, confirmed);

    expect(response).toMatchObject(buildRefusal(409, "already_member"));
  });

  it("restores a removed member with the invitation's role", async () => {
    const member = await insertMember(server, orgId, { role: "admin", active: false });

    await acceptAsUser(server, await insertInvitation(server, orgId), member, confirmed);

    expect(await listMemberships(member)).toMatchObject([{ orgId, role: "technician" }]);
  });

  it("skips a group that was deleted since the invitation", async () => {
    const group = await insertGroup(server, orgId);
    const invitation = await insertInvitation(server, orgId, { groupIds: [group.id] });
    await server.request("DELETE", `/orgs/${orgId}/groups/${group.id}`, { as: admin });
    const user = await insertUser(server);

    await acceptAsUser(server, invitation, user, confirmed);

    expect(await listMemberships(user)).toMatchObject([{ groupIds: [] }]);
  });
});
