import { randomUUID } from "node:crypto";

import { getNextDeadline } from "@domain/recurrence";

import { createForbiddenError, createInvalidRequestError } from "../../errors";
import type { WorkOrderWrite } from "../../schemas/workOrder";
import { recordAuditEvent, type WorkOrderState, type WriteBatch } from "../sync/writeBatch";
import { getChecklistKey, type Checklist } from "./checklists";
import { getAuditSubject, publishAssignment } from "./workOrderChanges";
import { MANAGER_FIELDS, pickFields, type ManagerFields } from "./workOrderFields";
import type { WorkOrderRow } from "./workOrderRecord";
import { storeWorkOrder } from "./workOrderState";

type InitialFields = ManagerFields &
  Pick<WorkOrderRow, "id" | "orgId" | "assetId" | "followUpOfId" | "createdBy" | "createdAt">;

/** `insertWorkOrder` gives the order its number and revisions. */
function buildOpenWorkOrder(fields: InitialFields, checklist: Checklist): WorkOrderState {
  const row: WorkOrderRow = {
    ...fields,
    number: 0,
    templateId: checklist.templateId,
    templateVersion: checklist.templateVersion,
    status: "open",
    failed: false,
    progress: 0,
    rootCauseId: null,
    diagnosisNotes: "",
    reportPath: null,
    reportDigest: null,
    shareToken: null,
    shareRevoked: false,
    readings: [],
    signatures: [],
    startedAt: null,
    closedBy: null,
    closedAt: null,
    closeReceivedAt: null,
    updatedAt: fields.createdAt,
    fieldUpdatedAt: Object.fromEntries(MANAGER_FIELDS.map((field) => [field, fields.createdAt])),
    isClaimed: false,
    pastAssigneeUids: [],
    pastGroupIds: [],
    assignmentRevision: 0,
    revision: 0,
  };
  return { row, checklist, stepResultsByStepId: new Map(), evidenceById: new Map() };
}

/** Checks the fields that are set once and returns the new order, without storing it. */
export function buildRequestedWorkOrder(
  batch: WriteBatch,
  id: string,
  body: WorkOrderWrite,
): WorkOrderState {
  const { transaction, references } = batch;
  const { assetId, templateId, templateVersion, priority, deadline, followUpOfId = null } = body;
  // Without an asset and a template, the write is an edit of an order that the caller can't see.
  if (references.foreignIds.has(id) || (!assetId && !templateId)) throw createForbiddenError();
  if (!assetId || !templateId || !templateVersion || !priority || !deadline) {
    throw createInvalidRequestError(
      "A new work order needs assetId, templateId, templateVersion, priority and deadline.",
    );
  }

  const checklistKey = getChecklistKey({ templateId, templateVersion });
  const checklist = references.checklistsByKey.get(checklistKey);
  if (!checklist) throw createForbiddenError("This checklist is not in your organization.");
  if (!batch.assetsById.has(assetId)) {
    throw createForbiddenError("This asset is not in your organization.");
  }
  if (followUpOfId !== null && !batch.workOrdersById.has(followUpOfId)) {
    throw createForbiddenError("The earlier work order is not in your organization.");
  }

  const fields = {
    id,
    orgId: transaction.orgId,
    assetId,
    followUpOfId,
    assigneeUid: body.assigneeUid ?? null,
    groupId: body.groupId ?? null,
    priority,
    deadline,
    description: body.description ?? "",
    flagged: body.flagged ?? false,
    recurrence: body.recurrence ?? null,
    createdBy: transaction.actor.uid,
    createdAt: body.updatedAt,
  };
  return buildOpenWorkOrder(fields, checklist);
}

export function insertWorkOrder(batch: WriteBatch, workOrder: WorkOrderState): void {
  storeWorkOrder(batch, workOrder, { number: ++batch.lastWorkOrderNumber });
  publishAssignment(batch, workOrder);

  const { row } = workOrder;
  const values = pickFields(row, ["assetId", "templateId", "templateVersion", ...MANAGER_FIELDS]);
  recordAuditEvent(batch, getAuditSubject(row.id, row.createdAt), "applied", values);
}

/** Creates the order that follows `closedOrder` in its series, if it has one. */
export function insertNextRecurrence(batch: WriteBatch, closedOrder: WorkOrderState): void {
  const { row } = closedOrder;
  if (row.recurrence === null) return;

  const { now } = batch.transaction;
  const { isMemberActiveByUid, isGroupActiveById, latestChecklistsByTemplateId } = batch.references;
  const keepsAssignee = !row.isClaimed && isMemberActiveByUid.get(row.assigneeUid ?? "");
  const fields = {
    ...pickFields(row, ["orgId", "assetId", "priority", "description", "recurrence", "createdBy"]),
    id: randomUUID(),
    followUpOfId: null,
    assigneeUid: keepsAssignee ? row.assigneeUid : null,
    groupId: isGroupActiveById.get(row.groupId ?? "") ? row.groupId : null,
    deadline: getNextDeadline(row.deadline, row.recurrence, now.getTime()),
    flagged: false,
    createdAt: now.toISOString(),
  };
  const checklist = latestChecklistsByTemplateId.get(row.templateId) ?? closedOrder.checklist;
  insertWorkOrder(batch, buildOpenWorkOrder(fields, checklist));
}
