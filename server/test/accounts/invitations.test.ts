import { describe, expect, it } from "vitest";

import { formatInvitationCode, parseInvitationCode } from "@domain/accountLinks";

import { createLogger } from "../../src/logger";
import { insertGroup, insertMember, insertOrganization, insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal, dumpTable, generateEmail, insertPasswordUser } from "./support/accounts";
import { acceptAsNewUser, insertInvitation, previewInvitation } from "./support/invitations";
import { getLink, REJECTED_RECIPIENT, startSmtpInbox } from "./support/smtpInbox";

const logLines: string[] = [];
const inbox = await startSmtpInbox();
const server = await createTestServer({
  environment: { SMTP_URL: inbox.url },
  overrides: { logger: createLogger("debug", { write: (line) => void logLines.push(line) }) },
});
const team = await insertTeam(server);
const path = `/orgs/${team.orgId}/invitations`;

function inviteEmail(email: string, overrides = {}) {
  const body = { email, role: "technician", ...overrides };
  return server.request("POST", path, { as: team.admin, body });
}

async function receiveCode(email: string) {
  return parseInvitationCode(getLink(await inbox.takeMessage(email)))!;
}

async function inviteToOrganizationNamed(name: string) {
  const organization = await insertOrganization(server, { name });
  const admin = await insertMember(server, organization.id, { role: "admin" });
  const body = { email: generateEmail(), role: "technician" };
  await server.request("POST", `/orgs/${organization.id}/invitations`, { as: admin, body });
  return inbox.takeMessage(body.email);
}

describe("POST /orgs/{org}/invitations", () => {
  it("emails a link that can be accepted", async () => {
    const email = generateEmail();

    await inviteEmail(` ${email.toUpperCase()} `);

    expect((await acceptAsNewUser(server, await receiveCode(email))).status).toBe(200);
  });

  it("returns the invitation without its secret", async () => {
    const email = generateEmail();

    const response = await inviteEmail(email);

    expect(response.body).toEqual({
      id: (await receiveCode(email)).id,
      orgId: team.orgId,
      email,
      role: "technician",
      groupIds: [],
      status: "pending",
      expiresAt: expect.any(String),
    });
  });

  it("does not store the secret", async () => {
    const email = generateEmail();

    await inviteEmail(email);

    expect(await dumpTable(server, "invitations")).not.toContain((await receiveCode(email)).secret);
  });

  it("does not log the secret when its link is opened and accepted", async () => {
    const email = generateEmail();
    await inviteEmail(email);
    const code = await receiveCode(email);

    await server.request("GET", `/link/invitation?code=${formatInvitationCode(code)}`);
    await acceptAsNewUser(server, code);

    expect(logLines.join()).toContain("/link/invitation");
    expect(logLines.join()).not.toContain(code.secret);
  });

  it("revokes the email's earlier invitation", async () => {
    const earlier = await insertInvitation(server, team.orgId, { role: "admin" });

    await inviteEmail(earlier.email);

    expect((await previewInvitation(server, earlier)).body.state).toBe("revoked");
  });

  it("refuses the email of a member", async () => {
    const user = await insertPasswordUser(server);
    await insertMember(server, team.orgId, { uid: user.uid });

    expect(await inviteEmail(user.email)).toMatchObject(buildRefusal(409, "already_member"));
  });

  it("refuses another organization's group", async () => {
    const group = await insertGroup(server, (await insertOrganization(server)).id);

    expect((await inviteEmail(generateEmail(), { groupIds: [group.id] })).status).toBe(403);
  });

  it.each(["a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "refuses the email %j",
    async (email) => {
      expect((await inviteEmail(email)).status).toBe(422);
    },
  );

  it("leaves no pending invitation when the mail server refuses the email", async () => {
    const response = await inviteEmail(REJECTED_RECIPIENT);

    const { invitations } = (await server.request("GET", path, { as: team.admin })).body;
    expect(response).toMatchObject(buildRefusal(503, "mail_unavailable"));
    expect(invitations).toContainEqual(
      expect.objectContaining({ email: REJECTED_RECIPIENT, status: "revoked" }),
    );
  });

  it("field case: shows markup in the organization's name as literal text", async () => {
    const message = await inviteToOrganizationNamed('<img src=x> & "ñ" 温度');

    expect(message.subject).toBe('Join <img src=x> & "ñ" 温度 on Torquemark');
    expect(message.html).toContain("&lt;img src=x&gt; &amp; &quot;ñ&quot; 温度");
    expect(message.html).not.toContain("<img");
  });

  it("keeps a line break in the organization's name out of the headers", async () => {
    const message = await inviteToOrganizationNamed("Pumps\r\nX-Extra: yes");

    expect(message.headers.has("x-extra")).toBe(false);
  });
});

describe("GET /orgs/{org}/invitations", () => {
  it("lists only the organization's invitations", async () => {
    const { orgId, admin } = await insertTeam(server);
    const { secret, ...invitation } = await insertInvitation(server, orgId);
    await insertInvitation(server, team.orgId);

    const response = await server.request("GET", `/orgs/${orgId}/invitations`, { as: admin });

    expect(response.body).toEqual({ invitations: [invitation] });
  });
});

describe("DELETE /orgs/{org}/invitations/{id}", () => {
  it("refuses an invitation that was accepted", async () => {
    const invitation = await insertInvitation(server, team.orgId);
    await acceptAsNewUser(server, invitation);

    const response = await server.request("DELETE", `${path}/${invitation.id}`, { as: team.admin });

    expect(response).toMatchObject(buildRefusal(409, "invitation_accepted"));
  });

  it("refuses another organization's invitation", async () => {
    const { id } = await insertInvitation(server, (await insertOrganization(server)).id);

    expect((await server.request("DELETE", `${path}/${id}`, { as: team.admin })).status).toBe(403);
  });
});

describe("a pending invitation", () => {
  async function inviteAsSecondAdmin() {
    const admin = await insertMember(server, team.orgId, { role: "admin" });
    const body = { email: generateEmail(), role: "admin" };
    await server.request("POST", path, { as: admin, body });
    const adminPath = `/orgs/${team.orgId}/members/${admin.uid}`;
    return { adminPath, code: await receiveCode(body.email) };
  }

  it("is revoked when its sender is removed", async () => {
    const { adminPath, code } = await inviteAsSecondAdmin();

    await server.request("DELETE", adminPath, { as: team.admin });

    expect((await previewInvitation(server, code)).body.state).toBe("revoked");
  });

  it("is revoked when its sender is demoted", async () => {
    const { adminPath, code } = await inviteAsSecondAdmin();

    await server.request("PATCH", adminPath, { as: team.admin, body: { role: "manager" } });

    expect((await previewInvitation(server, code)).body.state).toBe("revoked");
  });

  it("stays valid when its sender's groups change", async () => {
    const { adminPath, code } = await inviteAsSecondAdmin();

    await server.request("PATCH", adminPath, { as: team.admin, body: { groupIds: [] } });

    expect((await previewInvitation(server, code)).body.state).toBe("pending");
  });
});
