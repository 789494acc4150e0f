import { generateQrValue, normalizeSerial } from "@/domain/asset";
import { pickAssetFields, resolveAssetFields } from "@/domain/assetMerge";
import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { validateFieldValue } from "@/domain/fieldValidation";
import { parseMediaPath } from "@/domain/media";
import { canManage } from "@/domain/permissions";
import { getStepStatus } from "@/domain/stepStatus";
import { capTimestamp, isLatestWrite } from "@/domain/timestamps";
import type { Asset, AssetWrite, EvidenceWrite, StepResultWrite } from "@/services/api/types";

import { createForbiddenError, createInvalidError, HttpError } from "./http";
import { markStarted, saveWorkOrder } from "./workOrderWrites";
import {
  assertMediaStored,
  getOpenWorkOrder,
  recordAuditEvent,
  type WriteContext,
} from "./writeContext";

function assertUniqueAsset({ organization }: WriteContext, asset: Asset) {
  for (const other of organization.assets.list().filter(({ id }) => id !== asset.id)) {
    const details = { existingAssetId: other.id };
    if (normalizeSerial(other.serial) === normalizeSerial(asset.serial)) {
      throw new HttpError(
        409,
        SYNC_ERROR_CODES.duplicateSerial,
        "Another asset has this serial.",
        details,
      );
    }
    if (other.qrValue === asset.qrValue) {
      throw new HttpError(
        409,
        SYNC_ERROR_CODES.duplicateQrValue,
        "Another asset has this QR value.",
        details,
      );
    }
  }
}

export function writeAsset(
  context: WriteContext,
  id: string,
  { previousValues, ...body }: AssetWrite,
) {
  const { organization, actor, nowMs } = context;
  if (!canManage(actor.role)) throw createForbiddenError();
  assertMediaStored(context, [body.photoPath]);

  const previous = organization.assets.get(id);
  const updatedAt = capTimestamp(body.updatedAt, nowMs);

  let asset: Asset = {
    photoPath: null,
    name: null,
    location: null,
    customerName: null,
    ...body,
    id,
    orgId: organization.id,
    serial: body.serial.trim(),
    qrValue: body.qrValue ?? previous?.qrValue ?? generateQrValue(id),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    revision: 0,
  };
  if (previous) {
    const isLatest = isLatestWrite(updatedAt, previous.updatedAt);
    const { winners } = resolveAssetFields(previous, previousValues, isLatest);
    if (winners.length === 0) return previous;
    asset = { ...previous, ...pickAssetFields(asset, winners), ...(isLatest && { updatedAt }) };
  }
  assertUniqueAsset(context, asset);
  return organization.assets.save(asset);
}

export function writeStepResult(
  context: WriteContext,
  { woId, stepId }: { woId: string; stepId: string },
  { values, updatedAt: deviceTime }: StepResultWrite,
) {
  const { organization, actor, nowMs } = context;
  const write = {
    entity: "stepResult",
    entityId: stepId,
    woId,
    deviceTime,
    newValues: values,
  } as const;
  const workOrder = getOpenWorkOrder(context, write);
  const step = organization.getSteps(workOrder).find(({ id }) => id === stepId);
  if (!step) throw createInvalidError(`The checklist has no step ${stepId}.`);

  for (const [fieldId, value] of Object.entries(values)) {
    const field = step.fields.find(({ id }) => id === fieldId);
    if (!field) throw createInvalidError(`The step has no field ${fieldId}.`);
    const validation = validateFieldValue(field, value);
    if (!validation.isValid) throw createInvalidError(validation.message);
  }

  const previous = organization.stepResults.get(`${woId}/${stepId}`);
  const updatedAt = capTimestamp(deviceTime, nowMs);
  if (previous && !isLatestWrite(updatedAt, previous.updatedAt)) {
    recordAuditEvent(context, write, "superseded");
    return previous;
  }

  const complete = getStepStatus(
    step,
    { stepId, values },
    organization.getResults(woId).evidence,
  ).isComplete;
  const stepResult = {
    woId,
    stepId,
    values,
    complete,
    updatedAt,
    updatedBy: actor.uid,
    revision: 0,
  };
  const saved = organization.stepResults.save(stepResult);
  recordAuditEvent(context, write, "applied", previous?.values);
  saveWorkOrder(context, markStarted(context, workOrder, updatedAt));
  return saved;
}

export function writeEvidence(context: WriteContext, id: string, body: EvidenceWrite) {
  const { organization, actor, nowMs } = context;
  const { updatedAt: deviceTime, ...newValues } = body;
  const write = {
    entity: "evidence",
    entityId: id,
    woId: body.woId,
    deviceTime,
    newValues,
  } as const;
  if (!organization.canWrite(actor, body.woId)) throw createForbiddenError();
  assertMediaStored(context, [body.remotePath, body.posterPath]);
  const workOrder = getOpenWorkOrder(context, write);

  const previous = organization.evidence.get(id);
  const updatedAt = capTimestamp(deviceTime, nowMs);
  const isOutdated = !body.deletedAt && !isLatestWrite(updatedAt, previous?.updatedAt);
  if (previous && (previous.deletedAt || isOutdated)) {
    recordAuditEvent(context, write, "superseded");
    return previous;
  }

  const saved = organization.evidence.save({
    ...{ posterPath: null, width: null, height: null, durationMs: null },
    ...{ marks: [], lat: null, lng: null, deletedAt: null },
    ...body,
    id,
    assetId: workOrder.assetId,
    sha256: parseMediaPath(body.remotePath)!.sha256,
    capturedBy: previous?.capturedBy ?? actor.uid,
    updatedAt,
    revision: 0,
  });
  recordAuditEvent(context, write, "applied", previous);
  saveWorkOrder(context, markStarted(context, workOrder, updatedAt));
  return saved;
}
