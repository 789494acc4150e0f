import { createHash, randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { serializeReportContent } from "@domain/reportContent";

import { runOperatorWrite } from "../../src/database/organizationTransaction";
import { members } from "../../src/database/schema/organizations";
import { insertMedia, insertMember, insertTeam, type Team } from "./builders";
import type { TestServer } from "./testServer";

/** Returns a time in the past. A larger `minuteCount` is later. */
export function getTime(minuteCount: number) {
  return new Date(Date.UTC(2024, 0, 1, 0, minuteCount)).toISOString();
}

export function buildAssetBody(overrides = {}) {
  const body = { kind: "equipment", brand: "Acme", model: "P-200", serial: randomUUID() };
  return { ...body, updatedAt: getTime(0), ...overrides };
}

export function buildWorkOrderBody(team: Team, overrides = {}) {
  return {
    assetId: team.asset.id,
    templateId: team.template.id,
    templateVersion: team.template.version,
    assigneeUid: team.technician.uid,
    priority: "normal",
    deadline: "2100-01-31T09:00:00.000Z",
    updatedAt: getTime(0),
    ...overrides,
  };
}

export function buildEvidenceBody(woId: string, remotePath: string, overrides = {}) {
  return {
    woId,
    stepId: "visual",
    slotId: "overview",
    mediaType: "photo",
    remotePath,
    capturedAt: getTime(1),
    updatedAt: getTime(1),
    ...overrides,
  };
}

export function updateMember(
  server: TestServer,
  member: { orgId: string; uid: string },
  changes: Partial<typeof members.$inferInsert>,
) {
  return runOperatorWrite(server.dependencies, member.orgId, ({ db, takeRevision }) =>
    db
      .update(members)
      .set({ ...changes, revision: takeRevision() })
      .where(eq(members.uid, member.uid)),
  );
}

/** Calls the sync routes of the team's organization as `user`. */
export function createSyncClient(server: TestServer, team: Team, user: { uid: string }) {
  const basePath = `/orgs/${team.orgId}`;

  function get(path: string) {
    return server.request("GET", `${basePath}${path}`, { as: user });
  }

  function put(path: string, body: unknown, idempotencyKey?: string) {
    const headers = idempotencyKey ? { "idempotency-key": idempotencyKey } : undefined;
    return server.request("PUT", `${basePath}${path}`, { as: user, body, headers });
  }

  function putWorkOrder(id: string, body: object, idempotencyKey?: string) {
    return put(`/work-orders/${id}`, { updatedAt: getTime(5), ...body }, idempotencyKey);
  }

  function putStepResult(woId: string, stepId: string, values: unknown, updatedAt = getTime(1)) {
    return put(`/step-results/${woId}/${stepId}`, { values, updatedAt });
  }

  async function getWorkOrder(id: string) {
    return (await get(`/work-orders/${id}`)).body;
  }

  async function addPhoto(woId: string, overrides = {}) {
    const id = randomUUID();
    const body = buildEvidenceBody(woId, (await insertMedia(server, team.orgId)).path, overrides);
    return { id, requestBody: body, response: await put(`/evidence/${id}`, body) };
  }

  async function completeSteps(woId: string) {
    await putStepResult(woId, "visual", { intact: true });
    await addPhoto(woId);
    await putStepResult(woId, "measure", { voltage: 24 });
  }

  /** Completes the steps and the diagnosis, and returns the body that closes the order. */
  async function prepareClose(woId: string) {
    await completeSteps(woId);
    await putWorkOrder(woId, { rootCauseId: team.rootCause.id });
    const workOrder = await getWorkOrder(woId);
    const content = serializeReportContent({ workOrder, ...workOrder });
    return {
      status: "completed",
      reportPath: (await insertMedia(server, team.orgId, { contentType: "application/pdf" })).path,
      reportDigest: createHash("sha256").update(content).digest("hex"),
      updatedAt: getTime(30),
    };
  }

  /** Follows `hasMore` and returns the pages with their records joined. */
  async function pull(since = "") {
    const pages = [];
    let cursor = since;
    do {
      const response = await get(`/changes?since=${cursor}`);
      if (response.status !== 200) throw new Error(`GET /changes answered ${response.text}`);
      pages.push(response.body);
      cursor = response.body.cursor;
    } while (pages.at(-1).hasMore);

    const join = (key: string) => pages.flatMap((page) => page[key]);
    return {
      pages,
      cursor,
      workOrders: join("workOrders"),
      stepResults: join("stepResults"),
      evidence: join("evidence"),
      assets: join("assets"),
      templates: join("templates"),
      members: join("members"),
      removedWorkOrderIds: join("removedWorkOrderIds"),
    };
  }

  return {
    get,
    put,
    putWorkOrder,
    putStepResult,
    getWorkOrder,
    addPhoto,
    completeSteps,
    prepareClose,
    pull,
    async createWorkOrder(overrides = {}) {
      const response = await putWorkOrder(randomUUID(), buildWorkOrderBody(team, overrides));
      if (response.status !== 200) throw new Error(`PUT work order answered ${response.text}`);
      return response.body;
    },
    closeWorkOrder: async (woId: string) => putWorkOrder(woId, await prepareClose(woId)),
    getActivity: async (woId: string) => (await get(`/work-orders/${woId}/activity`)).body.events,
    postBatch: (writes: unknown[]) =>
      server.request("POST", `${basePath}/batch`, { as: user, body: { writes } }),
  };
}

/** Inserts a team, and one order that its manager assigns to its technician. */
export async function createScenario(server: TestServer, workOrderOverrides = {}) {
  const team = await insertTeam(server);
  const manager = createSyncClient(server, team, team.manager);
  const technician = createSyncClient(server, team, team.technician);
  const workOrder = await manager.createWorkOrder(workOrderOverrides);

  async function addTechnician(groupIds: string[] = []) {
    const member = await insertMember(server, team.orgId, { groupIds });
    return { ...member, ...createSyncClient(server, team, member) };
  }

  return {
    team,
    orgId: team.orgId,
    manager,
    technician,
    workOrder,
    woId: workOrder.id,
    addTechnician,
  };
}
