import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { insertGroup, insertMedia } from "../support/builders";
import {
  buildAssetBody,
  buildEvidenceBody,
  buildWorkOrderBody,
  createScenario,
  getTime,
} from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const own = await createScenario(server);
const other = await createScenario(server);
const ownPhoto = await insertMedia(server, own.orgId);
const otherGroup = await insertGroup(server, other.orgId);
const otherEvidence = (await other.technician.addPhoto(other.woId)).response.body;
const ownCloseBody = await own.technician.prepareClose(own.woId);
const otherReport = await insertMedia(server, other.orgId, { contentType: "application/pdf" });

it.each([
  ["its own organization", own.orgId],
  ["the other organization", other.orgId],
])(
  "acceptance 11: denies another organization's work order under the path of %s",
  async (_, orgId) => {
    const response = await server.request("GET", `/orgs/${orgId}/work-orders/${other.woId}`, {
      as: own.team.admin,
    });

    expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
  },
);

it("answers the same for another organization's order and an unknown one", async () => {
  const foreign = await own.manager.get(`/work-orders/${other.woId}`);
  const unknown = await own.manager.get(`/work-orders/${randomUUID()}`);

  expect(foreign.text).toBe(unknown.text);
});

const buildOrderWrite = (overrides: object, id = randomUUID()) => ({
  entity: "workOrder",
  id,
  body: buildWorkOrderBody(own.team, overrides),
});
const buildAssetWrite = (overrides: object, id = randomUUID()) => ({
  entity: "asset",
  id,
  body: buildAssetBody(overrides),
});
const buildEvidenceWrite = (overrides: object, id = randomUUID()) => ({
  entity: "evidence",
  id,
  body: buildEvidenceBody(own.woId, ownPhoto.path, overrides),
});

describe("a write that names a record of another organization", () => {
  it.each([
    ["order ID", buildOrderWrite({}, other.woId)],
    ["assetId", buildOrderWrite({ assetId: other.team.asset.id })],
    ["templateId", buildOrderWrite({ templateId: other.team.template.id })],
    ["assigneeUid", buildOrderWrite({ assigneeUid: other.team.technician.uid })],
    ["groupId", buildOrderWrite({ groupId: otherGroup.id })],
    ["rootCauseId", buildOrderWrite({ rootCauseId: other.team.rootCause.id })],
    ["followUpOfId", buildOrderWrite({ followUpOfId: other.woId })],
    ["asset ID", buildAssetWrite({}, other.team.asset.id)],
    ["evidence ID", buildEvidenceWrite({}, otherEvidence.id)],
    ["evidence woId", buildEvidenceWrite({ woId: other.woId })],
    [
      "step result woId",
      {
        entity: "stepResult",
        woId: other.woId,
        stepId: "measure",
        body: { values: {}, updatedAt: getTime(1) },
      },
    ],
  ])("as its %s is forbidden", async (_, write) => {
    const response = await own.manager.postBatch([write]);

    expect(response.body.results).toMatchObject([{ status: 403, error: { code: "forbidden" } }]);
  });

  it.each([
    ["photoPath", buildAssetWrite({ photoPath: otherEvidence.remotePath })],
    ["remotePath", buildEvidenceWrite({ remotePath: otherEvidence.remotePath })],
    ["posterPath", buildEvidenceWrite({ posterPath: otherEvidence.remotePath })],
    [
      "reportPath",
      {
        entity: "workOrder",
        id: own.woId,
        body: { ...ownCloseBody, reportPath: otherReport.path },
      },
    ],
  ])("as its %s finds no file", async (_, write) => {
    const response = await own.manager.postBatch([write]);

    expect(response.body.results).toMatchObject([{ error: { code: "media_missing" } }]);
  });
});
