import { describe, expect, it } from "vitest";

import { parseInvitationCode } from "@domain/accountLinks";

import {
  insertGroup,
  insertMember,
  insertOrganization,
  insertTeam,
  insertUser,
  type Team,
} from "../support/builders";
import { createTestCli } from "../support/cli";
import { getLink, REJECTED_RECIPIENT, startSmtpInbox } from "../accounts/support/smtpInbox";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const inbox = await startSmtpInbox();
const { runCommand, runForTeam } = createTestCli(server.dependencies.config.DATABASE_URL);

async function getResource(team: Team, name: "members" | "groups" | "invitations") {
  return (await server.request("GET", `/orgs/${team.orgId}/${name}`, { as: team.admin })).body[
    name
  ];
}

describe("member", () => {
  it("invites with a role and a group", async () => {
    const team = await insertTeam(server);
    const group = await insertGroup(server, team.orgId, { name: "North" });

    await runForTeam(
      team,
      "member",
      "invite",
      "New@Example.com",
      "--role",
      "manager",
      "--group",
      "north",
    );

    expect(await getResource(team, "invitations")).toMatchObject([
      { email: "new@example.com", role: "manager", groupIds: [group.id] },
    ]);
  });

  it("invites nobody when a group is unknown", async () => {
    const team = await insertTeam(server);

    const result = await runForTeam(
      team,
      "member",
      "invite",
      "new@example.com",
      "--group",
      "North",
    );

    expect(result.exitCode).toBe(1);
    expect(await getResource(team, "invitations")).toEqual([]);
  });

  it("lists each member's role and groups", async () => {
    const team = await insertTeam(server);
    const group = await insertGroup(server, team.orgId, { name: "North" });
    await insertMember(server, team.orgId, { displayName: "Night Shift", groupIds: [group.id] });

    expect((await runForTeam(team, "member", "list")).output).toMatch(
      /Night Shift +\S+@example.com +technician +North +off/,
    );
  });

  it("changes the role of the member with an email", async () => {
    const team = await insertTeam(server);
    const { uid, email } = await insertUser(server);
    await insertMember(server, team.orgId, { uid });

    await runForTeam(team, "member", "update", email, "--role", "manager");

    expect(await getResource(team, "members")).toContainEqual(
      expect.objectContaining({ uid, role: "manager" }),
    );
  });

  it("adds and removes groups and keeps the others", async () => {
    const team = await insertTeam(server);
    const kept = await insertGroup(server, team.orgId);
    const removed = await insertGroup(server, team.orgId);
    const added = await insertGroup(server, team.orgId);
    const { uid } = await insertMember(server, team.orgId, { groupIds: [kept.id, removed.id] });

    await runForTeam(
      team,
      "member",
      "update",
      uid,
      "--add-group",
      added.name,
      "--remove-group",
      removed.name,
    );

    expect(await getResource(team, "members")).toContainEqual(
      expect.objectContaining({ uid, groupIds: [kept.id, added.id] }),
    );
  });

  it("ends a removed member's access", async () => {
    const team = await insertTeam(server);

    await runForTeam(team, "member", "remove", team.manager.uid);

    const response = await server.request("GET", `/orgs/${team.orgId}/templates`, {
      as: team.manager,
    });
    expect(response.body.code).toBe("membership_removed");
  });

  it("refuses to remove the last admin", async () => {
    const team = await insertTeam(server);

    expect(await runForTeam(team, "member", "remove", team.admin.uid)).toMatchObject({
      exitCode: 1,
      messages: expect.stringContaining("only admin"),
    });
  });

  it("resets the two-factor of a user with two memberships", async () => {
    const team = await insertTeam(server);
    const { uid } = await insertUser(server, { totpEnrolled: true });
    await insertMember(server, team.orgId, { uid });
    await insertMember(server, (await insertOrganization(server)).id, { uid });

    await runForTeam(team, "member", "reset-totp", uid);

    expect(await getResource(team, "members")).toContainEqual(
      expect.objectContaining({ uid, totpEnrolled: false }),
    );
  });
});

describe("member invite with SMTP_URL", () => {
  async function runInvite(email: string, ...options: string[]) {
    const { id } = await insertOrganization(server);
    return runCommand(["member", "invite", email, "--org", id, ...options], {
      SMTP_URL: inbox.url,
    });
  }

  it("emails the link that it prints", async () => {
    const { output } = await runInvite("mailed@example.com");

    expect(output).toContain(getLink(await inbox.takeMessage("mailed@example.com")));
  });

  it("sends nothing with --no-send-email", async () => {
    await runInvite("printed@example.com", "--no-send-email");

    expect(inbox.listMessages("printed@example.com")).toEqual([]);
  });

  it("prints the link and a warning when the email fails", async () => {
    expect(await runInvite(REJECTED_RECIPIENT)).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining("/link/invitation?code="),
      messages: expect.stringContaining("the email failed"),
    });
  });
});

describe("invitation", () => {
  it("lists a pending invitation without its secret", async () => {
    const team = await insertTeam(server);
    const { secret } = parseInvitationCode(
      (await runForTeam(team, "member", "invite", "new@example.com")).output,
    )!;

    const { output } = await runForTeam(team, "invitation", "list");

    expect(output).toMatch(/new@example.com +technician/);
    expect(output).not.toContain(secret);
  });

  it("revokes the invitation of an email", async () => {
    const team = await insertTeam(server);
    await runForTeam(team, "member", "invite", "new@example.com");

    await runForTeam(team, "invitation", "revoke", "new@example.com");

    expect(await getResource(team, "invitations")).toMatchObject([{ status: "revoked" }]);
  });
});

describe("group", () => {
  it("creates a group", async () => {
    const team = await insertTeam(server);

    await runForTeam(team, "group", "create", "North");

    expect(await getResource(team, "groups")).toMatchObject([{ name: "North" }]);
  });

  it("lists each group's member count", async () => {
    const team = await insertTeam(server);
    const group = await insertGroup(server, team.orgId, { name: "North" });
    await insertMember(server, team.orgId, { groupIds: [group.id] });

    expect((await runForTeam(team, "group", "list")).output).toMatch(/North +1 /);
  });

  it("renames a group", async () => {
    const team = await insertTeam(server);
    const { id } = await insertGroup(server, team.orgId, { name: "North" });

    await runForTeam(team, "group", "rename", "North", "South");

    expect(await getResource(team, "groups")).toMatchObject([{ id, name: "South" }]);
  });

  it("deletes a group", async () => {
    const team = await insertTeam(server);
    await insertGroup(server, team.orgId, { name: "North" });

    await runForTeam(team, "group", "delete", "North");

    expect(await getResource(team, "groups")).toEqual([]);
  });
});
