import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { applyWrites } from "../../src/modules/sync/applyWrites";
import { buildAssetBody, buildWorkOrderBody, createScenario, getTime } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();

function applyAsOperator(orgId: string, writes) {
  return runOperatorWrite(server.dependencies, orgId, (transaction) =>
    applyWrites(transaction, writes),
  );
}

function generateIds(count: number) {
  return Array.from({ length: count }, () => randomUUID());
}

function countDistinct(records, key = "id") {
  return new Set(records.map((record) => record[key])).size;
}

/** Creates orders with one step result each, and returns their IDs. */
async function createStartedOrders(team, count: number, overrides = {}) {
  const ids = generateIds(count);
  const resultBody = { values: { voltage: 24 }, updatedAt: getTime(1) };
  await applyAsOperator(
    team.orgId,
    ids.flatMap((id) => [
      { entity: "workOrder", id, body: buildWorkOrderBody(team, overrides) },
      { entity: "stepResult", woId: id, stepId: "measure", body: resultBody },
    ]),
  );
  return ids;
}

it.each(["first download", "delta"])(
  "pages 4,500 assets of one transaction in a %s",
  async (kind) => {
    const { orgId, technician } = await createScenario(server);
    const cursor = kind === "delta" ? (await technician.pull()).cursor : "";
    const ids = generateIds(4500);
    await applyAsOperator(
      orgId,
      ids.map((id) => ({ entity: "asset", id, body: buildAssetBody() })),
    );

    const { pages, assets } = await technician.pull(cursor);

    const receivedIds = new Set(assets.map(({ id }) => id));
    expect(ids.filter((id) => !receivedIds.has(id))).toEqual([]);
    expect(Math.max(...pages.map((page) => page.assets.length))).toBe(2000);
  },
);

it("reports active work as complete only with the last page of active orders", async () => {
  const { team, technician } = await createScenario(server);
  await createStartedOrders(team, 450);

  const { pages } = await technician.pull();

  expect(
    pages
      .slice(0, 3)
      .map((page) => [page.workOrders.length, page.snapshotProgress.isActiveWorkComplete]),
  ).toEqual([
    [200, false],
    [200, false],
    [51, true],
  ]);
});

it("sends the results of an order that closes before the first download reaches it", async () => {
  const { team, technician } = await createScenario(server);
  const lastId = (await createStartedOrders(team, 250)).sort().at(-1);
  const closeBody = await technician.prepareClose(lastId);
  const firstPage = (await technician.get("/changes")).body;
  await technician.putWorkOrder(lastId, closeBody);

  const { stepResults } = await technician.pull(firstPage.cursor);

  expect(stepResults.filter(({ woId }) => woId === lastId)).toHaveLength(2);
});

it("pages the earlier results of many reassigned orders", async () => {
  const { team, technician } = await createScenario(server);
  const ids = await createStartedOrders(team, 450, { assigneeUid: null });
  const { cursor } = await technician.pull();
  const body = { assigneeUid: team.technician.uid, updatedAt: getTime(5) };
  await applyAsOperator(
    team.orgId,
    ids.map((id) => ({ entity: "workOrder", id, body })),
  );

  const { pages, stepResults } = await technician.pull(cursor);

  expect(pages).toHaveLength(3);
  expect(countDistinct(stepResults, "woId")).toBe(450);
});

it("misses no row while 32 clients write", async () => {
  const { manager } = await createScenario(server);
  const received = [];
  let { cursor } = await manager.pull();
  let isWriting = true;

  const writing = Promise.all(
    Array.from({ length: 32 }, async () => {
      for (const id of generateIds(10)) await manager.put(`/assets/${id}`, buildAssetBody());
    }),
  ).finally(() => (isWriting = false));
  let isLastPull;
  do {
    isLastPull = !isWriting;
    const changes = await manager.pull(cursor);
    received.push(...changes.assets);
    cursor = changes.cursor;
  } while (!isLastPull);
  await writing;

  expect(received).toHaveLength(320);
  expect(countDistinct(received)).toBe(320);
});
