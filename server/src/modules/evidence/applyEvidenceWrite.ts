import { isLatestWrite } from "@domain/timestamps";

import { createForbiddenError, createInvalidRequestError } from "../../errors";
import type { Evidence, EvidenceWrite } from "../../schemas/evidence";
import { getChangedFields, getReplacedFields, hasFields } from "../sync/fieldChanges";
import { requireMedia } from "../sync/mediaReferences";
import {
  capDeviceTime,
  recordAuditEvent,
  type AuditSubject,
  type WorkOrderState,
  type WriteBatch,
} from "../sync/writeBatch";
import { requireStep } from "../workOrders/checklists";
import { startOnEdit } from "../workOrders/startWorkOrder";
import { refuseIfClosed, requireWritableWorkOrder } from "../workOrders/workOrderAccess";
import { storeEvidence } from "../workOrders/workOrderState";
import { toEvidence, type EvidenceRow } from "./evidenceRecord";

type EvidenceFields = Pick<EvidenceRow, Exclude<keyof EvidenceWrite, "updatedAt"> | "sha256">;

/** Throws 422 unless the server holds the files that `body` names. */
function getEvidenceFields(batch: WriteBatch, body: EvidenceWrite): EvidenceFields {
  const { sha256 } = requireMedia(batch, body.remotePath, body.mediaType);
  if (body.posterPath) requireMedia(batch, body.posterPath, "photo");
  return {
    woId: body.woId,
    stepId: body.stepId,
    slotId: body.slotId,
    mediaType: body.mediaType,
    remotePath: body.remotePath,
    sha256,
    posterPath: body.posterPath ?? null,
    width: body.width ?? null,
    height: body.height ?? null,
    durationMs: body.durationMs ?? null,
    marks: body.marks ?? [],
    capturedAt: capDeviceTime(batch, body.capturedAt),
    lat: body.lat ?? null,
    lng: body.lng ?? null,
    deletedAt: body.deletedAt ? capDeviceTime(batch, body.deletedAt) : null,
  };
}

function createEvidence(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  subject: AuditSubject,
  fields: EvidenceFields,
): EvidenceRow {
  const step = requireStep(workOrder.checklist, fields.stepId);
  const slot = step.evidence.find(({ id }) => id === fields.slotId);
  if (slot?.mediaType !== fields.mediaType) {
    const { mediaType, slotId } = fields;
    throw createInvalidRequestError(`"${step.title}" has no ${mediaType} slot "${slotId}".`);
  }

  startOnEdit(batch, workOrder, subject.deviceTime);
  recordAuditEvent(batch, subject, "applied", fields);
  return storeEvidence(batch, workOrder, {
    id: subject.entityId,
    orgId: batch.transaction.orgId,
    ...fields,
    assetId: workOrder.row.assetId,
    capturedBy: batch.transaction.actor.uid,
    updatedAt: subject.deviceTime,
  });
}

function updateEvidence(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  subject: AuditSubject,
  { stepId, slotId, mediaType, remotePath, marks, lat, lng, deletedAt }: EvidenceFields,
  stored: EvidenceRow,
): EvidenceRow {
  const identity = { stepId, slotId, mediaType, remotePath };
  if (hasFields(getChangedFields(stored, identity))) {
    throw createInvalidRequestError("The file, step and slot of saved evidence can't be changed.");
  }

  const isLatest = isLatestWrite(subject.deviceTime, stored.updatedAt);
  const changes = getChangedFields(stored, { marks, lat, lng, deletedAt });
  // A deletion wins over any other write in either order, so all devices end in the same state.
  const isApplied = stored.deletedAt === null && (isLatest || deletedAt !== null);
  if (!isApplied) {
    if (hasFields(changes))
      recordAuditEvent(batch, subject, "superseded", { ...identity, ...changes });
    return stored;
  }
  if (stored.updatedAt === subject.deviceTime && !hasFields(changes)) return stored;

  if (hasFields(changes)) {
    const oldValues = getReplacedFields(stored, changes);
    recordAuditEvent(batch, subject, "applied", { ...identity, ...changes }, oldValues);
  }
  const updatedAt = isLatest ? subject.deviceTime : stored.updatedAt;
  return storeEvidence(batch, workOrder, { ...stored, ...changes, updatedAt });
}

export function applyEvidenceWrite(batch: WriteBatch, id: string, body: EvidenceWrite): Evidence {
  const { woId } = body;
  const workOrder = requireWritableWorkOrder(batch, woId);
  const ownerId = batch.workOrderIdsByEvidenceId.get(id) ?? woId;
  if (ownerId !== woId || batch.references.foreignIds.has(id)) throw createForbiddenError();

  // `order_closed` confirms that the server holds the files, so they are checked first.
  const fields = getEvidenceFields(batch, body);
  const deviceTime = capDeviceTime(batch, body.updatedAt);
  const subject = { woId, entity: "evidence", entityId: id, deviceTime } as const;
  refuseIfClosed(batch, workOrder, subject, fields);

  const stored = workOrder.evidenceById.get(id);
  return toEvidence(
    stored
      ? updateEvidence(batch, workOrder, subject, fields, stored)
      : createEvidence(batch, workOrder, subject, fields),
  );
}
