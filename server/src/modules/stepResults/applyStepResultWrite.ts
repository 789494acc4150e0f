import { isDeepStrictEqual } from "node:util";

import type { StepValues } from "@domain/checklist";
import { validateFieldValue } from "@domain/fieldValidation";
import { isLatestWrite } from "@domain/timestamps";

import { createInvalidRequestError } from "../../errors";
import type { StepResult, StepResultWrite } from "../../schemas/stepResult";
import { capDeviceTime, recordAuditEvent, type WriteBatch } from "../sync/writeBatch";
import { requireStep, type ChecklistStep } from "../workOrders/checklists";
import { startOnEdit } from "../workOrders/startWorkOrder";
import { refuseIfClosed, requireWritableWorkOrder } from "../workOrders/workOrderAccess";
import { storeStepResult } from "../workOrders/workOrderState";
import { toStepResult } from "./stepResultRecord";

function assertValidValues(step: ChecklistStep, values: StepValues): void {
  for (const [fieldId, value] of Object.entries(values)) {
    const field = step.fieldsById.get(fieldId);
    if (!field) throw createInvalidRequestError(`"${step.title}" has no field "${fieldId}".`);

    const validation = validateFieldValue(field, value);
    if (!validation.isValid) {
      throw createInvalidRequestError(`${field.label}: ${validation.message}`);
    }
  }
}

export function applyStepResultWrite(
  batch: WriteBatch,
  woId: string,
  stepId: string,
  { values, updatedAt: deviceUpdatedAt }: StepResultWrite,
): StepResult {
  const { actor, orgId } = batch.transaction;
  const workOrder = requireWritableWorkOrder(batch, woId);
  const updatedAt = capDeviceTime(batch, deviceUpdatedAt);
  const subject = { woId, entity: "stepResult", entityId: stepId, deviceTime: updatedAt } as const;
  refuseIfClosed(batch, workOrder, subject, values);
  assertValidValues(requireStep(workOrder.checklist, stepId), values);

  const stored = workOrder.stepResultsByStepId.get(stepId);
  const isChanged = !isDeepStrictEqual(values, stored?.values);
  if (stored && !isLatestWrite(updatedAt, stored.updatedAt)) {
    if (isChanged) recordAuditEvent(batch, subject, "superseded", values);
    return toStepResult(stored);
  }
  if (stored?.updatedAt === updatedAt && !isChanged) return toStepResult(stored);

  startOnEdit(batch, workOrder, updatedAt);
  if (isChanged) recordAuditEvent(batch, subject, "applied", values, stored?.values);
  const fields = { orgId, woId, stepId, values, updatedAt, updatedBy: actor.uid };
  return toStepResult(storeStepResult(batch, workOrder, fields));
}
