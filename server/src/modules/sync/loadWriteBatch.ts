import { generateQrValue, normalizeSerial } from "@domain/asset";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import type { BatchWrite } from "../../schemas/batch";
import { getChecklistKey, loadChecklists, loadLatestChecklists } from "../workOrders/checklists";
import type { WorkOrderRow } from "../workOrders/workOrderRecord";
import * as lookups from "./lookups";
import type { References, WorkOrderState, WriteBatch } from "./writeBatch";

const FIRST_WORK_ORDER_NUMBER = 1001;

type WritesOf<Entity> = Extract<BatchWrite, { entity: Entity }>[];

interface GroupedWrites {
  assets: WritesOf<"asset">;
  workOrders: WritesOf<"workOrder">;
  stepResults: WritesOf<"stepResult">;
  evidence: WritesOf<"evidence">;
}

function groupWrites(writes: readonly BatchWrite[]): GroupedWrites {
  return {
    assets: writes.filter((write) => write.entity === "asset"),
    workOrders: writes.filter((write) => write.entity === "workOrder"),
    stepResults: writes.filter((write) => write.entity === "stepResult"),
    evidence: writes.filter((write) => write.entity === "evidence"),
  };
}

async function loadReferences(
  transaction: OrganizationWriteTransaction,
  writes: GroupedWrites,
  storedOrders: WorkOrderRow[],
): Promise<References> {
  const { db } = transaction;
  const orderBodies = writes.workOrders.map(({ body }) => body);
  const orders = [...storedOrders, ...orderBodies];
  // The order that follows a close takes its checklist and assignment from the closed one.
  const hasClose = orderBodies.some(({ status }) => status === "completed");
  const assignments = hasClose ? orders : orderBodies;
  const recurs = hasClose && orders.some(({ recurrence }) => recurrence);

  const [members, groups, rootCauses, media, foreignIds, checklistsByKey, latestChecklists] =
    await Promise.all([
      lookups.findMembers(
        db,
        assignments.map(({ assigneeUid }) => assigneeUid),
      ),
      lookups.findGroups(
        db,
        assignments.map(({ groupId }) => groupId),
      ),
      lookups.findRootCauses(
        db,
        orderBodies.map(({ rootCauseId }) => rootCauseId),
      ),
      lookups.findMedia(db, [
        ...writes.assets.map(({ body }) => body.photoPath),
        ...writes.evidence.flatMap(({ body }) => [body.remotePath, body.posterPath]),
        ...orderBodies.map(({ reportPath }) => reportPath),
      ]),
      lookups.findForeignIds(
        db,
        [...writes.assets, ...writes.workOrders, ...writes.evidence].map(({ id }) => id),
      ),
      loadChecklists(transaction, orders),
      loadLatestChecklists(transaction, recurs ? orders.map(({ templateId }) => templateId) : []),
    ]);

  return {
    isMemberActiveByUid: new Map(members.map(({ uid, active }) => [uid, active])),
    isGroupActiveById: new Map(groups.map(({ id, active }) => [id, active])),
    rootCauseIds: new Set(rootCauses.map(({ id }) => id)),
    mediaPaths: new Set(media.map(({ path }) => path)),
    foreignIds: new Set(foreignIds.map(({ id }) => id)),
    checklistsByKey,
    latestChecklistsByTemplateId: latestChecklists,
  };
}

function createWorkOrderState(row: WorkOrderRow, references: References): WorkOrderState {
  const checklistKey = getChecklistKey(row);
  const checklist = references.checklistsByKey.get(checklistKey);
  if (!checklist) throw new Error(`Checklist ${checklistKey} of work order ${row.id} is missing`);
  return { row, checklist, stepResultsByStepId: new Map(), evidenceById: new Map() };
}

/** Loads everything that `allWrites` can read, in two round trips at most. */
export async function loadWriteBatch(
  transaction: OrganizationWriteTransaction,
  allWrites: readonly BatchWrite[],
): Promise<WriteBatch> {
  const { db } = transaction;
  const writes = groupWrites(allWrites);
  const workOrderIds = [
    ...writes.workOrders.flatMap(({ id, body }) => [id, body.followUpOfId]),
    ...writes.stepResults.map(({ woId }) => woId),
    ...writes.evidence.map(({ body }) => body.woId),
  ];

  const [[orderRecords], evidenceOwners, namedAssets, assetsWithCode, lastNumber] =
    await Promise.all([
      lookups.findWorkOrderRecords(db, workOrderIds),
      lookups.findEvidenceOwners(
        db,
        writes.evidence.map(({ id }) => id),
      ),
      lookups.findAssets(db, [
        ...writes.assets.map(({ id }) => id),
        ...writes.workOrders.map(({ body }) => body.assetId),
      ]),
      lookups.findAssetsByCode(
        db,
        writes.assets.flatMap(({ id, body }) => [
          normalizeSerial(body.serial),
          body.qrValue ?? generateQrValue(id),
        ]),
      ),
      writes.workOrders.length > 0 ? lookups.findLastWorkOrderNumber(db) : null,
    ]);
  const { orders = [], stepResults = [], evidence = [] } = orderRecords ?? {};
  const references = await loadReferences(transaction, writes, orders);

  const assets = [...namedAssets, ...assetsWithCode];
  const workOrdersById = new Map(
    orders.map((row) => [row.id, createWorkOrderState(row, references)]),
  );
  for (const row of stepResults) {
    workOrdersById.get(row.woId)?.stepResultsByStepId.set(row.stepId, row);
  }
  for (const row of evidence) workOrdersById.get(row.woId)?.evidenceById.set(row.id, row);

  return {
    transaction,
    references,
    assetsById: new Map(assets.map((asset) => [asset.id, asset])),
    assetIdsBySerial: new Map(assets.map((asset) => [asset.normalizedSerial, asset.id])),
    assetIdsByQrValue: new Map(assets.map((asset) => [asset.qrValue, asset.id])),
    workOrdersById,
    workOrderIdsByEvidenceId: new Map(evidenceOwners.map(({ id, woId }) => [id, woId])),
    lastWorkOrderNumber: lastNumber ?? FIRST_WORK_ORDER_NUMBER - 1,
    changedAssets: new Map(),
    changedWorkOrders: new Map(),
    changedStepResults: new Map(),
    changedEvidence: new Map(),
    auditEvents: [],
  };
}
