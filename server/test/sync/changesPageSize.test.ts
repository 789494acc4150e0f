import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { LIMITS } from "@domain/limits";

import { PAGE_BYTE_COUNT } from "../../src/modules/changes/pageSize";
import { insertTemplate, insertWorkOrder } from "../support/builders";
import { buildWorkOrderBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

const LONGEST_TEXT = "x".repeat(LIMITS.textLength);
const FIELD_IDS = Array.from({ length: LIMITS.stepFieldCount }, (_, index) => `text${index}`);
const LARGE_ORDER_COUNT = 8;
/** The record that fills a page is still part of it. */
const MAX_PAGE_LENGTH = PAGE_BYTE_COUNT + 1.1 * FIELD_IDS.length * LIMITS.textLength;

/** Creates orders that each have one step result of the largest size, and returns their IDs. */
async function createLargeOrders({ orgId, team, manager }, overrides = {}) {
  const fields = FIELD_IDS.map((id) => ({ id, label: id, type: "text" as const, required: true }));
  const steps = [{ id: "notes", order: 1, title: "Notes", instructions: "", fields, evidence: [] }];
  const template = await insertTemplate(server, orgId, { steps });
  const values = Object.fromEntries(FIELD_IDS.map((id) => [id, LONGEST_TEXT]));

  const ids = Array.from({ length: LARGE_ORDER_COUNT }, () => randomUUID());
  for (const id of ids) {
    await manager.putWorkOrder(id, buildWorkOrderBody({ ...team, template }, overrides));
    await manager.put(`/step-results/${id}/notes`, { values, updatedAt: getTime(1) });
  }
  return ids;
}

function getLargestLength(pages: object[]) {
  return Math.max(...pages.map((page) => JSON.stringify(page).length));
}

describe("large step results arrive in pages of bounded size", () => {
  it("in a first download", async () => {
    const scenario = await createScenario(server);
    await createLargeOrders(scenario);

    const { pages, stepResults } = await scenario.technician.pull();

    expect(stepResults).toHaveLength(LARGE_ORDER_COUNT);
    expect(getLargestLength(pages)).toBeLessThan(MAX_PAGE_LENGTH);
  });

  it("as changes", async () => {
    const scenario = await createScenario(server);
    const { cursor } = await scenario.manager.pull();
    await createLargeOrders(scenario);

    const { pages, stepResults } = await scenario.manager.pull(cursor);

    expect(stepResults).toHaveLength(LARGE_ORDER_COUNT);
    expect(getLargestLength(pages)).toBeLessThan(MAX_PAGE_LENGTH);
  });

  it("after a reassignment", async () => {
    const scenario = await createScenario(server);
    const ids = await createLargeOrders(scenario, { assigneeUid: null });
    const { cursor } = await scenario.technician.pull();
    const body = { assigneeUid: scenario.team.technician.uid, updatedAt: getTime(5) };
    for (const id of ids) await scenario.manager.putWorkOrder(id, body);

    const { pages, stepResults } = await scenario.technician.pull(cursor);

    expect(stepResults).toHaveLength(LARGE_ORDER_COUNT);
    expect(getLargestLength(pages)).toBeLessThan(MAX_PAGE_LENGTH);
  });
});

it("sends large summaries of completed orders in pages of bounded size", async () => {
  const { team, technician } = await createScenario(server);
  const readings = Array(4000).fill({ key: "key", label: "x".repeat(LIMITS.nameLength), value: 1 });
  for (let index = 0; index < LARGE_ORDER_COUNT; index++) {
    await insertWorkOrder(server, team, { status: "completed", readings });
  }

  const { pages, workOrders } = await technician.pull();

  expect(workOrders.filter(({ status }) => status === "completed")).toHaveLength(LARGE_ORDER_COUNT);
  expect(getLargestLength(pages)).toBeLessThan(MAX_PAGE_LENGTH);
});
