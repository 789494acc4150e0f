import { describe, expect, it } from "vitest";

import { insertMember, insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { createSignedInUser, enrollTotp } from "./support/accounts";
import { acceptAsNewUser, insertInvitation } from "./support/invitations";

const server = await createTestServer();

/** Returns a team, one signed-in member, and a function that pulls what changed since. */
async function startWatching() {
  const { orgId, admin } = await insertTeam(server);
  const user = await createSignedInUser(server);
  await insertMember(server, orgId, { uid: user.uid, displayName: "Test User" });

  async function pullPage(since?: string) {
    const query = since ? `?since=${encodeURIComponent(since)}` : "";
    return (await server.request("GET", `/orgs/${orgId}/changes${query}`, { as: admin })).body;
  }

  let page = await pullPage();
  while (page.hasMore) page = await pullPage(page.cursor);
  return { orgId, admin, user, pullChanges: () => pullPage(page.cursor) };
}

describe("the change feed", () => {
  it("carries a member's new name", async () => {
    const { user, pullChanges } = await startWatching();

    await server.request("PATCH", "/me", { as: user, body: { displayName: "Renamed" } });

    expect((await pullChanges()).members).toMatchObject([
      { uid: user.uid, displayName: "Renamed" },
    ]);
  });

  it("carries a member's enrollment", async () => {
    const { user, pullChanges } = await startWatching();

    await enrollTotp(server, user);

    expect((await pullChanges()).members).toMatchObject([{ uid: user.uid, totpEnrolled: true }]);
  });

  it("carries a member who accepted an invitation", async () => {
    const { orgId, pullChanges } = await startWatching();

    await acceptAsNewUser(server, await insertInvitation(server, orgId));

    expect((await pullChanges()).members).toMatchObject([{ displayName: "New Technician" }]);
  });

  it("keeps the name of a deleted account", async () => {
    const { user, pullChanges } = await startWatching();

    await server.request("POST", "/me/delete", { as: user, body: { password: user.password } });

    expect((await pullChanges()).members).toMatchObject([
      { uid: user.uid, displayName: "Test User", active: false },
    ]);
  });

  it("carries a new group", async () => {
    const { orgId, admin, pullChanges } = await startWatching();

    await server.request("POST", `/orgs/${orgId}/groups`, { as: admin, body: { name: "HVAC" } });

    expect((await pullChanges()).groups).toMatchObject([{ name: "HVAC" }]);
  });

  it("carries the organization's new name", async () => {
    const { orgId, admin, pullChanges } = await startWatching();

    await server.request("PATCH", `/orgs/${orgId}`, { as: admin, body: { name: "Pump Works" } });

    expect((await pullChanges()).organization.name).toBe("Pump Works");
  });
});
