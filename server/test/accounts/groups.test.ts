import { describe, expect, it } from "vitest";

import { insertGroup, insertMember, insertTeam } from "../support/builders";
import { createTestServer } from "../support/testServer";
import { buildRefusal } from "./support/accounts";

const server = await createTestServer();

async function createAdmin() {
  const { orgId, admin } = await insertTeam(server);

  function requestGroups(method: string, path = "", body?: object) {
    return server.request(method, `/orgs/${orgId}/groups${path}`, { as: admin, body });
  }

  return { orgId, requestGroups };
}

describe("groups", () => {
  it("lists a created group", async () => {
    const { requestGroups } = await createAdmin();

    const created = await requestGroups("POST", "", { name: "Night shift" });

    expect((await requestGroups("GET")).body.groups).toEqual([created.body]);
  });

  it("refuses a name that differs from another only in case", async () => {
    const { orgId, requestGroups } = await createAdmin();
    await insertGroup(server, orgId, { name: "Électrique" });

    const response = await requestGroups("POST", "", { name: "éLECTRIQUE" });

    expect(response).toMatchObject(buildRefusal(409, "duplicate_name"));
  });

  it("refuses a blank name", async () => {
    const { requestGroups } = await createAdmin();

    expect((await requestGroups("POST", "", { name: " " })).status).toBe(422);
  });

  it("renames a group to another case of its own name", async () => {
    const { orgId, requestGroups } = await createAdmin();
    const { id } = await insertGroup(server, orgId, { name: "hvac" });

    await requestGroups("PATCH", `/${id}`, { name: "HVAC" });

    expect((await requestGroups("GET")).body.groups).toMatchObject([{ id, name: "HVAC" }]);
  });

  it("does not list a deleted group", async () => {
    const { orgId, requestGroups } = await createAdmin();
    const { id } = await insertGroup(server, orgId);

    await requestGroups("DELETE", `/${id}`);

    expect((await requestGroups("GET")).body.groups).toEqual([]);
  });

  it("takes the members out of a deleted group", async () => {
    const { orgId, requestGroups } = await createAdmin();
    const [deleted, kept] = [await insertGroup(server, orgId), await insertGroup(server, orgId)];
    const member = await insertMember(server, orgId, { groupIds: [deleted.id, kept.id] });

    await requestGroups("DELETE", `/${deleted.id}`);

    const response = await server.request("GET", "/me/memberships", { as: member });
    expect(response.body.memberships).toMatchObject([{ groupIds: [kept.id] }]);
  });
});
