import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import type { FieldDef, TemplateStep } from "@domain/checklist";

import { insertTeam, type Team } from "../support/builders";
import { followChanges } from "../support/changeFeed";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

function buildField(overrides: Partial<FieldDef> = {}): FieldDef {
  return {
    id: "voltage",
    label: "Voltage",
    type: "number",
    required: true,
    unit: "V",
    ...overrides,
  };
}

function buildStep(overrides: Partial<TemplateStep> = {}): TemplateStep {
  return {
    id: "measure",
    order: 0,
    title: "Measure",
    instructions: "",
    fields: [buildField()],
    evidence: [],
    ...overrides,
  };
}

function buildSteps(stepCount: number) {
  return Array.from({ length: stepCount }, (_, order) =>
    buildStep({ id: `step-${order}`, order, title: `Step ${order}` }),
  );
}

function postTemplate(team: Team, steps: TemplateStep[], name = "Fan check") {
  return server.request("POST", `/orgs/${team.orgId}/templates`, {
    as: team.manager,
    body: { name, steps },
  });
}

function putTemplate(team: Team, steps: TemplateStep[], id = team.template.id) {
  return server.request("PUT", `/orgs/${team.orgId}/templates/${id}`, {
    as: team.manager,
    body: { name: team.template.name, steps },
  });
}

function getVersion(team: Team, version: number | string, id = team.template.id) {
  return server.request("GET", `/orgs/${team.orgId}/templates/${id}/versions/${version}`, {
    as: team.manager,
  });
}

describe("creating a checklist", () => {
  it("stores version 1", async () => {
    const team = await insertTeam(server);

    const created = await postTemplate(team, [buildStep()]);

    expect(created.status).toBe(201);
    expect((await getVersion(team, 1, created.body.id)).body).toEqual({
      id: created.body.id,
      orgId: team.orgId,
      name: "Fan check",
      version: 1,
      steps: [buildStep()],
    });
  });

  it("sorts the steps by order", async () => {
    const steps = buildSteps(3);

    const response = await postTemplate(await insertTeam(server), steps.toReversed());

    expect(response.body.steps).toEqual(steps);
  });

  it("accepts 200 steps that each measure the same quantity", async () => {
    const response = await postTemplate(await insertTeam(server), buildSteps(200));

    expect(response.status).toBe(201);
  });

  it("refuses a name that differs from another only in case", async () => {
    const team = await insertTeam(server);

    const response = await postTemplate(team, [buildStep()], team.template.name.toUpperCase());

    expect(response).toMatchObject({ status: 409, body: { code: "duplicate_name" } });
  });

  it.each([
    ["no step", [], "at least one step"],
    ["201 steps", buildSteps(201), "at most 200 steps"],
    [
      "a repeated step ID",
      [buildStep(), buildStep({ order: 1, title: "Other" })],
      'has the ID "measure"',
    ],
    [
      "a repeated order",
      [buildStep(), buildStep({ id: "other", title: "Other" })],
      "has the order 0",
    ],
    [
      "a repeated title",
      [buildStep(), buildStep({ id: "other", order: 1 })],
      'also titled "Measure"',
    ],
    ["an empty step", [buildStep({ fields: [] })], "at least one field, photo or video"],
  ])("refuses %s", async (_case, steps, expectedMessage) => {
    const response = await postTemplate(await insertTeam(server), steps);

    expect(response.status).toBe(422);
    expect(response.body.message).toContain(expectedMessage);
  });

  it.each<[string, Partial<FieldDef>[], string]>([
    ["a repeated field ID", [{}, { label: "Current" }], 'The ID "voltage" is used twice'],
    ["an ID that every object has", [{ id: "constructor" }], "is reserved"],
    [
      "a minimum above the maximum",
      [{ min: 9, max: 5 }],
      'Step "Measure", "Voltage": The minimum (9) is above the maximum (5).',
    ],
    ["a reversed pass range", [{ passMin: 9, passMax: 5 }], "above the pass maximum"],
    [
      "a pass limit outside the range",
      [{ min: 0, max: 50, passMax: 60 }],
      "The pass limit 60 is outside",
    ],
    ["a choice without options", [{ type: "choice", unit: undefined }], "at least two options"],
    [
      "a repeated option",
      [{ type: "choice", unit: undefined, options: ["A", "A"] }],
      "listed twice",
    ],
    [
      "a range on a text field",
      [{ type: "text", unit: undefined, max: 5 }],
      "Only a number field can have max",
    ],
    [
      "two measurements with one reading key",
      [{}, { id: "other", label: "voltage" }],
      "trends would mix",
    ],
  ])("refuses %s", async (_case, fields, expectedMessage) => {
    const response = await postTemplate(await insertTeam(server), [
      buildStep({ fields: fields.map(buildField) }),
    ]);

    expect(response.status).toBe(422);
    expect(response.body.message).toContain(expectedMessage);
  });
});

describe("editing a checklist", () => {
  it("lists only the new version", async () => {
    const team = await insertTeam(server);
    await putTemplate(team, [buildStep()]);

    const response = await server.request("GET", `/orgs/${team.orgId}/templates`, {
      as: team.manager,
    });

    expect(response.body.templates).toMatchObject([
      { id: team.template.id, version: 2, steps: [buildStep()] },
    ]);
  });

  it("leaves the earlier version as it was", async () => {
    const team = await insertTeam(server);

    await putTemplate(team, [buildStep()]);

    expect((await getVersion(team, 1)).body.steps).toEqual(team.template.steps);
  });

  it("makes no version when nothing changed", async () => {
    const team = await insertTeam(server);

    const response = await putTemplate(team, team.template.steps);

    expect(response.body.version).toBe(1);
  });

  it("gives simultaneous edits consecutive versions", async () => {
    const team = await insertTeam(server);

    const responses = await Promise.all(
      [1, 2, 3].map((stepCount) => putTemplate(team, buildSteps(stepCount))),
    );

    expect(responses.map(({ body }) => body.version).sort()).toEqual([2, 3, 4]);
  });

  it("refuses invalid steps", async () => {
    expect((await putTemplate(await insertTeam(server), [])).status).toBe(422);
  });

  it("answers 403 for an unknown ID", async () => {
    expect((await putTemplate(await insertTeam(server), [buildStep()], randomUUID())).status).toBe(
      403,
    );
  });

  it("sends the new version to technicians", async () => {
    const team = await insertTeam(server);
    const readNextPage = await followChanges(server, team.technician);

    await putTemplate(team, [buildStep()]);

    expect((await readNextPage()).templates).toMatchObject([{ version: 2 }]);
  });
});

describe("reading a version", () => {
  it("answers 403 for an unknown version", async () => {
    expect((await getVersion(await insertTeam(server), 2)).status).toBe(403);
  });

  it("answers 403 for another organization's checklist", async () => {
    const otherTeam = await insertTeam(server);

    expect((await getVersion(await insertTeam(server), 1, otherTeam.template.id)).status).toBe(403);
  });

  it("answers 422 for a version past the integer range", async () => {
    expect((await getVersion(await insertTeam(server), "9999999999")).status).toBe(422);
  });
});

it.each([
  ["GET", ""],
  ["GET", "/{id}/versions/1"],
  ["POST", ""],
  ["PUT", "/{id}"],
])("refuses %s templates%s to a technician", async (method, suffix) => {
  const team = await insertTeam(server);
  const path = `/orgs/${team.orgId}/templates${suffix.replace("{id}", team.template.id)}`;
  const body = method === "GET" ? undefined : { name: "Fan check", steps: [buildStep()] };

  const response = await server.request(method, path, { as: team.technician, body });

  expect(response.status).toBe(403);
});
