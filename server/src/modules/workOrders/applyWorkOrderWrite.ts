import { isDeepStrictEqual } from "node:util";

import { canManage } from "@domain/permissions";

import { createForbiddenError, createInvalidRequestError } from "../../errors";
import type { WorkOrder, WorkOrderWrite } from "../../schemas/workOrder";
import { getChangedFields, hasFields } from "../sync/fieldChanges";
import {
  capDeviceTime,
  recordAuditEvent,
  type WorkOrderState,
  type WriteBatch,
} from "../sync/writeBatch";
import { assertClosable, closeWorkOrder, isRepeatedClose } from "./closeWorkOrder";
import { buildRequestedWorkOrder, insertWorkOrder } from "./createWorkOrder";
import { startWorkOrder } from "./startWorkOrder";
import { refuseIfClosed, requireWritableWorkOrder } from "./workOrderAccess";
import { changeWorkOrder, getAuditSubject, publishAssignment } from "./workOrderChanges";
import {
  CLOSE_FIELDS,
  CREATION_FIELDS,
  DIAGNOSIS_FIELDS,
  hasAnyField,
  MANAGER_FIELDS,
  mergeFields,
  pickFields,
  type FieldMerge,
} from "./workOrderFields";
import { toWorkOrder, type WorkOrderRow } from "./workOrderRecord";
import { refreshDerivedFields } from "./workOrderState";

function normalizeTimes(batch: WriteBatch, body: WorkOrderWrite): WorkOrderWrite {
  return {
    ...body,
    updatedAt: capDeviceTime(batch, body.updatedAt),
    startedAt: body.startedAt && capDeviceTime(batch, body.startedAt),
    deadline: body.deadline && new Date(body.deadline).toISOString(),
  };
}

/** An inactive member, group or cause passes: a device that was offline can't know about it. */
function assertReferencesExist({ references }: WriteBatch, body: WorkOrderWrite): void {
  if (body.assigneeUid && !references.isMemberActiveByUid.has(body.assigneeUid)) {
    throw createForbiddenError("The assignee is not in your organization.");
  }
  if (body.groupId && !references.isGroupActiveById.has(body.groupId)) {
    throw createForbiddenError("This group is not in your organization.");
  }
  if (body.rootCauseId && !references.rootCauseIds.has(body.rootCauseId)) {
    throw createForbiddenError("This root cause is not in your organization.");
  }
}

function assertFieldsAreSettable(row: WorkOrderRow, body: WorkOrderWrite): void {
  if (hasFields(getChangedFields(row, pickFields(body, CREATION_FIELDS)))) {
    throw createInvalidRequestError("The asset and checklist of a work order can't be changed.");
  }
  if (body.status !== "completed" && hasAnyField(body, CLOSE_FIELDS)) {
    throw createInvalidRequestError(`${CLOSE_FIELDS.join(", ")} need status "completed".`);
  }
}

function applyFieldMerge(
  batch: WriteBatch,
  workOrder: WorkOrderState,
  updatedAt: string,
  { changes, supersededValues, fieldUpdatedAt }: FieldMerge,
): void {
  const previous = workOrder.row;
  if (hasFields(supersededValues)) {
    const subject = getAuditSubject(previous.id, updatedAt);
    recordAuditEvent(batch, subject, "superseded", supersededValues);
  }
  if (!hasFields(changes) && isDeepStrictEqual(fieldUpdatedAt, previous.fieldUpdatedAt)) return;

  const isClaimed = previous.isClaimed && changes.assigneeUid === undefined;
  changeWorkOrder(batch, workOrder, updatedAt, changes, { fieldUpdatedAt, isClaimed });
  publishAssignment(batch, workOrder, previous);
}

export function applyWorkOrderWrite(
  batch: WriteBatch,
  id: string,
  deviceBody: WorkOrderWrite,
): WorkOrder {
  const { actor } = batch.transaction;
  const body = normalizeTimes(batch, deviceBody);
  const { updatedAt, ...values } = body;
  const isManager = canManage(actor.role);
  if (!isManager && hasAnyField(body, [...CREATION_FIELDS, ...MANAGER_FIELDS])) {
    throw createForbiddenError("Only a manager can create, assign or plan a work order.");
  }

  const isNew = isManager && !batch.workOrdersById.has(id);
  const workOrder = isNew
    ? buildRequestedWorkOrder(batch, id, body)
    : requireWritableWorkOrder(batch, id);
  if (isRepeatedClose(workOrder.row, body, actor.uid)) return toWorkOrder(workOrder.row, actor);
  refuseIfClosed(batch, workOrder, getAuditSubject(id, updatedAt), values);
  assertReferencesExist(batch, body);
  assertFieldsAreSettable(workOrder.row, body);

  const merge = mergeFields(workOrder.row, body);
  const isClose = body.status === "completed";
  if (isClose) {
    assertClosable(batch, { ...workOrder, row: { ...workOrder.row, ...merge.changes } }, body);
  }

  if (isNew) insertWorkOrder(batch, workOrder);
  applyFieldMerge(batch, workOrder, updatedAt, merge);
  // No branch handles the status "open", because status never moves backward.
  if (isClose || body.status === "in_progress" || hasAnyField(merge.changes, DIAGNOSIS_FIELDS)) {
    startWorkOrder(batch, workOrder, body.startedAt ?? updatedAt);
  }
  refreshDerivedFields(batch, workOrder);
  if (isClose) closeWorkOrder(batch, workOrder, body);
  return toWorkOrder(workOrder.row, actor);
}
