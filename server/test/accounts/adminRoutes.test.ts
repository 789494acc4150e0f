import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { insertGroup, insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal, generateEmail } from "./support/accounts";
import { insertInvitation } from "./support/invitations";

const server = await createTestServer();
const { orgId, admin, manager, technician } = await insertTeam(server);
const otherTeam = await insertTeam(server);
const group = await insertGroup(server, orgId);
const invitation = await insertInvitation(server, orgId);

const COLLECTION_ROUTES = [
  { method: "PATCH", path: "", body: { name: "Renamed" } },
  { method: "GET", path: "/members" },
  { method: "GET", path: "/groups" },
  { method: "POST", path: "/groups", body: { name: "Night shift" } },
  { method: "GET", path: "/invitations" },
  { method: "POST", path: "/invitations", body: { email: generateEmail(), role: "admin" } },
];

const RECORD_ROUTES = [
  { method: "PATCH", path: "/members/{id}", id: technician.uid, body: { role: "admin" } },
  { method: "DELETE", path: "/members/{id}", id: technician.uid },
  { method: "DELETE", path: "/members/{id}/totp", id: technician.uid },
  { method: "PATCH", path: "/groups/{id}", id: group.id, body: { name: "Renamed" } },
  { method: "DELETE", path: "/groups/{id}", id: group.id },
  { method: "DELETE", path: "/invitations/{id}", id: invitation.id },
];

function callRoute(
  { method, path, id = "", body }: { method: string; path: string; id?: string; body?: object },
  caller?: { uid: string },
) {
  return server.request(method, `/orgs/${orgId}${path.replace("{id}", id)}`, { as: caller, body });
}

describe.each([...COLLECTION_ROUTES, ...RECORD_ROUTES])("$method $path", (route) => {
  it("refuses a caller who is signed out", async () => {
    expect((await callRoute(route)).status).toBe(401);
  });

  it("refuses a manager", async () => {
    expect(await callRoute(route, manager)).toMatchObject(buildRefusal(403, "forbidden"));
  });

  it("refuses another organization's admin", async () => {
    expect(await callRoute(route, otherTeam.admin)).toMatchObject(buildRefusal(403, "forbidden"));
  });
});

describe.each(RECORD_ROUTES)("the ID of $method $path", (route) => {
  it("gives 403 when it is unknown", async () => {
    expect((await callRoute({ ...route, id: randomUUID() }, admin)).status).toBe(403);
  });

  it("gives 422 when it is malformed", async () => {
    expect((await callRoute({ ...route, id: "1" }, admin)).status).toBe(422);
  });
});
