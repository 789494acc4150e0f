import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { NO_FAULT_FOUND_CODE } from "@domain/rootCause";

import { insertRootCause, insertTeam, type Team } from "../support/builders";
import { followChanges } from "../support/changeFeed";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const BEARING_WEAR = { category: "mechanical", code: "M-01", label: "Bearing wear" } as const;

function requestCauses(team: Team, method: string, body?: object) {
  return server.request(method, `/orgs/${team.orgId}/root-causes`, { as: team.manager, body });
}

function patchCause(team: Team, id: string, body: object) {
  return server.request("PATCH", `/orgs/${team.orgId}/root-causes/${id}`, {
    as: team.manager,
    body,
  });
}

it("adds an active cause to the catalog", async () => {
  const team = await insertTeam(server);

  const created = await requestCauses(team, "POST", BEARING_WEAR);

  expect(created).toMatchObject({ status: 201, body: { ...BEARING_WEAR, active: true } });
  expect((await requestCauses(team, "GET")).body.rootCauses).toContainEqual(created.body);
});

it("refuses a code that differs from another only in case", async () => {
  const team = await insertTeam(server);
  await insertRootCause(server, team.orgId, BEARING_WEAR);

  const response = await requestCauses(team, "POST", { ...BEARING_WEAR, code: "m-01" });

  expect(response).toMatchObject({ status: 409, body: { code: "duplicate_code" } });
});

it("refuses an unknown category", async () => {
  const response = await requestCauses(await insertTeam(server), "POST", {
    ...BEARING_WEAR,
    category: "other",
  });

  expect(response.status).toBe(422);
});

it("changes only the fields that an edit names", async () => {
  const team = await insertTeam(server);

  await patchCause(team, team.rootCause.id, { label: "Burnt terminal" });

  expect((await requestCauses(team, "GET")).body.rootCauses).toMatchObject([
    { code: team.rootCause.code, label: "Burnt terminal", active: true },
  ]);
});

it("refuses an edit to another cause's code", async () => {
  const team = await insertTeam(server);
  await insertRootCause(server, team.orgId, BEARING_WEAR);

  expect((await patchCause(team, team.rootCause.id, { code: "M-01" })).status).toBe(409);
});

it('keeps the code of "No fault found"', async () => {
  const team = await insertTeam(server);
  const cause = await insertRootCause(server, team.orgId, { code: NO_FAULT_FOUND_CODE });

  expect((await patchCause(team, cause.id, { code: "NFF" })).status).toBe(422);
});

it("answers 403 for an unknown ID", async () => {
  expect((await patchCause(await insertTeam(server), randomUUID(), { active: false })).status).toBe(
    403,
  );
});

it("sends a deactivation to technicians", async () => {
  const team = await insertTeam(server);
  const readNextPage = await followChanges(server, team.technician);

  await patchCause(team, team.rootCause.id, { active: false });

  expect((await readNextPage()).rootCauses).toMatchObject([
    { id: team.rootCause.id, active: false },
  ]);
});

it.each([
  ["GET", ""],
  ["POST", ""],
  ["PATCH", "/{id}"],
])("refuses %s root-causes%s to a technician", async (method, suffix) => {
  const team = await insertTeam(server);
  const path = `/orgs/${team.orgId}/root-causes${suffix.replace("{id}", team.rootCause.id)}`;

  const response = await server.request(method, path, {
    as: team.technician,
    body: method === "GET" ? undefined : BEARING_WEAR,
  });

  expect(response.status).toBe(403);
});
