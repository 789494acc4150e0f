import { generateQrValue, normalizeSerial } from "@domain/asset";
import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { canManage } from "@domain/permissions";
import { isLatestWrite } from "@domain/timestamps";

import { ApiError, createForbiddenError } from "../../errors";
import type { Asset, AssetWrite } from "../../schemas/asset";
import { getChangedFields, getReplacedFields, hasFields } from "../sync/fieldChanges";
import { requireMedia } from "../sync/mediaReferences";
import { capDeviceTime, recordAuditEvent, type WriteBatch } from "../sync/writeBatch";
import { toAsset, type AssetRow } from "./assetRecord";

type AssetFields = Pick<AssetRow, Exclude<keyof AssetWrite, "updatedAt">>;

function getAssetFields(id: string, body: AssetWrite, stored: AssetRow | undefined): AssetFields {
  // The stored value is printed on a label, so only an explicit value or null replaces it.
  const qrValue = body.qrValue === undefined ? stored?.qrValue : body.qrValue;
  return {
    kind: body.kind,
    brand: body.brand,
    model: body.model,
    serial: body.serial,
    qrValue: qrValue ?? generateQrValue(id),
    photoPath: body.photoPath ?? null,
    name: body.name ?? null,
    location: body.location ?? null,
    customerName: body.customerName ?? null,
  };
}

function assertUniqueCodes(batch: WriteBatch, id: string, { serial, qrValue }: AssetFields): void {
  const serialOwnerId = batch.assetIdsBySerial.get(normalizeSerial(serial)) ?? id;
  if (serialOwnerId !== id) {
    const message = "Another asset already has this serial number.";
    throw new ApiError(409, SYNC_ERROR_CODES.duplicateSerial, message, {
      existingAssetId: serialOwnerId,
    });
  }
  const qrValueOwnerId = batch.assetIdsByQrValue.get(qrValue) ?? id;
  if (qrValueOwnerId !== id) {
    const message = "Another asset already has this QR code.";
    throw new ApiError(409, SYNC_ERROR_CODES.duplicateQrValue, message, {
      existingAssetId: qrValueOwnerId,
    });
  }
}

function storeAsset(batch: WriteBatch, row: AssetRow): void {
  const previous = batch.assetsById.get(row.id);
  if (previous) {
    batch.assetIdsBySerial.delete(previous.normalizedSerial);
    batch.assetIdsByQrValue.delete(previous.qrValue);
  }
  batch.assetIdsBySerial.set(row.normalizedSerial, row.id);
  batch.assetIdsByQrValue.set(row.qrValue, row.id);
  batch.assetsById.set(row.id, row);
  batch.changedAssets.set(row.id, row);
}

export function applyAssetWrite(batch: WriteBatch, id: string, body: AssetWrite): Asset {
  const { actor, orgId, takeRevision } = batch.transaction;
  if (!canManage(actor.role)) throw createForbiddenError("Only a manager can edit assets.");
  if (batch.references.foreignIds.has(id)) throw createForbiddenError();
  if (body.photoPath) requireMedia(batch, body.photoPath, "photo");

  const stored = batch.assetsById.get(id);
  const updatedAt = capDeviceTime(batch, body.updatedAt);
  const fields = getAssetFields(id, body, stored);
  const changes = stored ? getChangedFields<AssetFields>(stored, fields) : fields;
  const subject = { woId: null, entity: "asset", entityId: id, deviceTime: updatedAt } as const;

  if (stored && !isLatestWrite(updatedAt, stored.updatedAt)) {
    if (hasFields(changes)) recordAuditEvent(batch, subject, "superseded", changes);
    return toAsset(stored);
  }
  if (stored?.updatedAt === updatedAt && !hasFields(changes)) return toAsset(stored);
  assertUniqueCodes(batch, id, fields);

  const row = {
    id,
    orgId,
    ...fields,
    normalizedSerial: normalizeSerial(fields.serial),
    createdAt: stored?.createdAt ?? updatedAt,
    updatedAt,
    revision: takeRevision(),
  };
  storeAsset(batch, row);
  if (hasFields(changes)) {
    const oldValues = stored && getReplacedFields<AssetFields>(stored, changes);
    recordAuditEvent(batch, subject, "applied", changes, oldValues);
  }
  return toAsset(row);
}
