import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { LIMITS } from "@domain/limits";

import { signatureSchema } from "../../src/schemas/drawing";
import { evidenceWriteSchema } from "../../src/schemas/evidence";
import { templateStepSchema, templateWriteSchema } from "../../src/schemas/template";
import { createSignedInUser } from "../accounts/support/accounts";
import { CHECKLIST_STEPS } from "../support/builders";
import { buildAssetBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { team, orgId, manager, woId } = await createScenario(server);

const buildText = (length: number) => "a".repeat(length);
const buildPoints = (count: number) => Array(count).fill([0.5, 0.5]);

function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function postTemplate(steps: unknown[]) {
  const body = { name: randomUUID(), steps };
  return server.request("POST", `/orgs/${orgId}/templates`, { as: team.manager, body });
}

function buildStep(index: number, overrides = {}) {
  return {
    ...CHECKLIST_STEPS[0],
    id: `s${index}`,
    order: index,
    title: `Step ${index}`,
    ...overrides,
  };
}

function buildField(index: number, overrides = {}) {
  return { id: `f${index}`, label: `Field ${index}`, type: "text", required: true, ...overrides };
}

function buildSlot(index: number) {
  return { id: `e${index}`, mediaType: "photo", hint: "The whole unit", minCount: 1 };
}

function putAsset(overrides: object) {
  return manager.put(`/assets/${randomUUID()}`, buildAssetBody(overrides));
}

async function putMarks(marks: unknown[]) {
  return (await manager.addPhoto(woId, { marks })).response;
}

async function closeWithStrokes(strokes: unknown[]) {
  const { id } = await manager.createWorkOrder();
  const signatures = [{ role: "customer", name: "Customer", strokes, signedAt: getTime(1) }];
  return manager.putWorkOrder(id, { ...(await manager.prepareClose(id)), signatures });
}

async function changePassword(newPassword: string) {
  const user = await createSignedInUser(server);
  const body = { currentPassword: user.password, newPassword };
  return server.request("POST", "/me/password", { as: user, body });
}

const STEP_WRITE = {
  entity: "stepResult",
  woId,
  stepId: "measure",
  body: { values: {}, updatedAt: getTime(1) },
};

const SEND_BY_LIMIT_NAME = {
  batchWriteCount: (count) => manager.postBatch(Array(count).fill(STEP_WRITE)),
  checklistStepCount: (count) => postTemplate(buildList(count, buildStep)),
  stepFieldCount: (count) => postTemplate([buildStep(0, { fields: buildList(count, buildField) })]),
  stepEvidenceSlotCount: (count) =>
    postTemplate([buildStep(0, { evidence: buildList(count, buildSlot) })]),
  textLength: (length) => manager.putStepResult(woId, "measure", { notes: buildText(length) }),
  nameLength: (length) => putAsset({ serial: buildText(length) }),
  codeLength: (length) => putAsset({ qrValue: buildText(length) }),
  passwordMaxLength: (length) => changePassword(buildText(length)),
  markCount: (count) => putMarks(Array(count).fill({ tool: "pen", points: buildPoints(2) })),
  strokePointCount: (count) => putMarks([{ tool: "pen", points: buildPoints(count) }]),
  strokeCount: (count) => closeWithStrokes(Array(count).fill(buildPoints(2))),
  reportedVideoDurationMs: async (durationMs) =>
    (await manager.addPhoto(woId, { durationMs })).response,
  choiceOptionCount: (count) => {
    const field = buildField(0, { type: "choice", options: buildList(count, String) });
    return postTemplate([buildStep(0, { fields: [field] })]);
  },
  evidenceMinCount: (minCount) =>
    postTemplate([buildStep(0, { evidence: [{ ...buildSlot(0), minCount }] })]),
  recurrenceInterval: (interval) =>
    manager.putWorkOrder(woId, { recurrence: { interval, unit: "month" } }),
} satisfies Record<string, (size: number) => Promise<{ status: number }>>;

describe.each(Object.entries(SEND_BY_LIMIT_NAME))("LIMITS.%s", (limitName, sendRequest) => {
  const limit = LIMITS[limitName as keyof typeof LIMITS];

  it("accepts the limit", async () => {
    expect((await sendRequest(limit)).status).toBeLessThan(300);
  });

  it("refuses one more", async () => {
    expect(await sendRequest(limit + 1)).toMatchObject({
      status: 422,
      body: { code: "invalid_request" },
    });
  });
});

it("refuses a password below LIMITS.passwordMinLength", async () => {
  expect((await changePassword(buildText(LIMITS.passwordMinLength - 1))).status).toBe(422);
});

it("stores a serial of the longest length whose normalized form is many times longer", async () => {
  // NFKC expands each of these CJK compatibility characters to several.
  const serial = buildList(LIMITS.nameLength, (index) =>
    String.fromCodePoint(0x3300 + ((index * index + 7 * index) % 88)),
  ).join("");

  expect((await putAsset({ serial })).status).toBe(200);
});

// Validation runs on the event loop, so building millions of issues would stop every request.
it.each([
  ["steps", templateWriteSchema, { steps: Array(10_000).fill({}) }],
  [
    "options",
    templateStepSchema,
    { fields: [{ options: Array(LIMITS.choiceOptionCount).fill(0) }] },
  ],
  ["marks", evidenceWriteSchema, { marks: Array(LIMITS.markCount).fill({ points: [0, 0] }) }],
  ["strokes", signatureSchema, { strokes: Array(LIMITS.strokeCount).fill([0, 0]) }],
])("builds few issues for invalid elements in %s", (_, schema, value) => {
  expect(schema.safeParse(value).error?.issues.length).toBeLessThan(20);
});
