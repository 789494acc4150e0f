import { generateQrValue, normalizeSerial } from "@domain/asset";
import { pickAssetFields, resolveAssetFields } from "@domain/assetMerge";
import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { canManage } from "@domain/permissions";
import { isLatestWrite } from "@domain/timestamps";

import { ApiError, createForbiddenError } from "../../errors";
import type { Asset, AssetWrite } from "../../schemas/asset";
import { getChangedFields, getReplacedFields, hasFields } from "../sync/fieldChanges";
import { requireMedia } from "../sync/mediaReferences";
import {
  capDeviceTime,
  recordAuditEvent,
  type AuditSubject,
  type WriteBatch,
} from "../sync/writeBatch";
import { toAsset, type AssetRow } from "./assetRecord";

type AssetFields = Pick<AssetRow, Exclude<keyof AssetWrite, "updatedAt" | "previousValues">>;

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

function storeAsset(batch: WriteBatch, asset: Omit<Asset, "revision">): AssetRow {
  const row = {
    ...asset,
    normalizedSerial: normalizeSerial(asset.serial),
    revision: batch.transaction.takeRevision(),
  };
  const previous = batch.assetsById.get(row.id);
  if (previous) {
    batch.assetIdsBySerial.delete(previous.normalizedSerial);
    batch.assetIdsByQrValue.delete(previous.qrValue);
  }
  batch.assetIdsBySerial.set(row.normalizedSerial, row.id);
  batch.assetIdsByQrValue.set(row.qrValue, row.id);
  batch.assetsById.set(row.id, row);
  batch.changedAssets.set(row.id, row);
  return row;
}

function getAuditSubject(id: string, deviceTime: string): AuditSubject {
  return { woId: null, entity: "asset", entityId: id, deviceTime };
}

function createAsset(batch: WriteBatch, id: string, body: AssetWrite): AssetRow {
  const fields = getAssetFields(id, body, undefined);
  assertUniqueCodes(batch, id, fields);

  const createdAt = capDeviceTime(batch, body.updatedAt);
  recordAuditEvent(batch, getAuditSubject(id, createdAt), "applied", fields);
  const { orgId } = batch.transaction;
  return storeAsset(batch, { id, orgId, ...fields, createdAt, updatedAt: createdAt });
}

function updateAsset(batch: WriteBatch, stored: AssetRow, body: AssetWrite): AssetRow {
  const deviceTime = capDeviceTime(batch, body.updatedAt);
  const isLatest = isLatestWrite(deviceTime, stored.updatedAt);
  const fields = getAssetFields(stored.id, body, stored);
  const { winners, losers } = resolveAssetFields(stored, body.previousValues, isLatest);
  const changes = getChangedFields<AssetFields>(stored, pickAssetFields(fields, winners));
  const supersededValues = getChangedFields<AssetFields>(stored, pickAssetFields(fields, losers));
  const updated = { ...stored, ...changes, updatedAt: isLatest ? deviceTime : stored.updatedAt };
  assertUniqueCodes(batch, stored.id, updated);

  const subject = getAuditSubject(stored.id, deviceTime);
  if (hasFields(supersededValues)) recordAuditEvent(batch, subject, "superseded", supersededValues);
  if (hasFields(changes)) {
    const oldValues = getReplacedFields<AssetFields>(stored, changes);
    recordAuditEvent(batch, subject, "applied", changes, oldValues);
  }
  const isUnchanged = !hasFields(changes) && updated.updatedAt === stored.updatedAt;
  return isUnchanged ? stored : storeAsset(batch, updated);
}

export function applyAssetWrite(batch: WriteBatch, id: string, body: AssetWrite): Asset {
  const { actor } = batch.transaction;
  if (!canManage(actor.role)) throw createForbiddenError("Only a manager can edit assets.");
  if (batch.references.foreignIds.has(id)) throw createForbiddenError();
  if (body.photoPath) requireMedia(batch, body.photoPath, "photo");

  const stored = batch.assetsById.get(id);
  return toAsset(stored ? updateAsset(batch, stored, body) : createAsset(batch, id, body));
}
