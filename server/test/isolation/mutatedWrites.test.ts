import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { expect, it } from "vitest";

import { CHECKLIST_STEPS, insertMedia } from "../support/builders";
import {
  buildAssetBody,
  buildEvidenceBody,
  buildWorkOrderBody,
  createScenario,
  getTime,
} from "../support/syncClient";
import { createTestServer } from "../support/testServer";
import { invalidValueArbitrary, RUN_PARAMETERS, UNUSUAL_TEXTS } from "./schemaArbitrary";

// A generated body is rarely valid far enough down to reach the database. These start out valid.

const POINTS = [[0.25, 0.75]];

const server = await createTestServer();
const { team, orgId, manager, woId } = await createScenario(server);
const photo = await insertMedia(server, orgId);
const closedOrder = await manager.createWorkOrder();
await manager.closeWorkOrder(closedOrder.id);

const mutationArbitrary = fc.record({
  index: fc.nat(),
  value: invalidValueArbitrary,
  /** Renames the property instead of changing its value. */
  key: fc.option(fc.constantFrom(...UNUSUAL_TEXTS, "toString"), { freq: 2 }),
});

/** Returns every property and array element of `value`, at any depth. */
function listProperties(value: unknown): [owner: object, key: string][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[value, key], ...listProperties(child)]);
}

function applyMutation(original: object, { index, value, key }) {
  const copy = JSON.parse(JSON.stringify(original));
  const properties = listProperties(copy);
  const [owner, oldKey] = properties[index % properties.length]!;
  const newValue = key === null ? value : owner[oldKey];
  delete owner[oldKey];
  // An assignment to `__proto__` would create no property.
  Object.defineProperty(owner, key ?? oldKey, { value: newValue, enumerable: true });
  return copy;
}

function buildStepWrite(orderId: string) {
  const body = { values: { voltage: 24, notes: "Warm" }, updatedAt: getTime(1) };
  return { entity: "stepResult", woId: orderId, stepId: "measure", body };
}

function buildEvidenceWrite(orderId: string) {
  const body = buildEvidenceBody(orderId, photo.path, {
    ...{ posterPath: photo.path, width: 4, height: 3, durationMs: 0, lat: 1, lng: 1 },
    marks: [{ tool: "pen", points: POINTS }],
    deletedAt: getTime(2),
  });
  return { entity: "evidence", id: randomUUID(), body };
}

function buildOrderBody() {
  return buildWorkOrderBody(team, {
    ...{ description: "Noise", flagged: true, followUpOfId: woId, diagnosisNotes: "Loose" },
    ...{ status: "in_progress", startedAt: getTime(1), rootCauseId: team.rootCause.id },
    recurrence: { interval: 1, unit: "day" },
  });
}

const BUILD_WRITE_BY_NAME = {
  "an asset": () => {
    const body = buildAssetBody({ qrValue: randomUUID(), photoPath: photo.path, name: "Pump" });
    return { entity: "asset", id: randomUUID(), body };
  },
  "a new order": () => ({ entity: "workOrder", id: randomUUID(), body: buildOrderBody() }),
  "an edit of a closed order": () => ({
    entity: "workOrder",
    id: closedOrder.id,
    body: buildOrderBody(),
  }),
  "a step result": () => buildStepWrite(woId),
  "a step result of a closed order": () => buildStepWrite(closedOrder.id),
  evidence: () => buildEvidenceWrite(woId),
  "evidence of a closed order": () => buildEvidenceWrite(closedOrder.id),
  "the close of a recurring order": async () => {
    const { id } = await manager.createWorkOrder(buildOrderBody());
    const signatures = [
      { role: "customer", name: "Customer", strokes: [POINTS], signedAt: getTime(1) },
    ];
    const body = {
      ...(await manager.prepareClose(id)),
      deadline: getTime(1),
      closedAt: getTime(9),
      signatures,
    };
    return { entity: "workOrder", id, body };
  },
};

it.each(Object.entries(BUILD_WRITE_BY_NAME))(
  "answers %s with one changed property item by item",
  async (_, buildWrite) => {
    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const write = { ...(await buildWrite()), idempotencyKey: randomUUID() };

      const response = await manager.postBatch([applyMutation(write, mutation)]);

      const error = { code: expect.any(String), message: expect.any(String) };
      expect(response.body.results).toEqual([
        expect.toBeOneOf([
          expect.objectContaining({ status: 200 }),
          expect.objectContaining({ error: expect.objectContaining(error) }),
        ]),
      ]);
    });

    await fc.assert(property, RUN_PARAMETERS);
  },
);

it("answers a checklist with one changed property without 5xx", async () => {
  const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
    const body = applyMutation({ name: randomUUID(), steps: CHECKLIST_STEPS }, mutation);

    const response = await server.request("POST", `/orgs/${orgId}/templates`, {
      as: team.manager,
      body,
    });

    expect(response.status).toBeLessThan(500);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

it("can read back everything that those writes stored", async () => {
  const { workOrders } = await manager.pull();

  for (const { id } of workOrders) {
    expect((await manager.get(`/work-orders/${id}`)).status).toBe(200);
    expect((await manager.get(`/work-orders/${id}/activity`)).status).toBe(200);
  }
});
