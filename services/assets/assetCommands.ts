import { generateQrValue, getAssetTitle, normalizeSerial } from "@/domain/asset";
import { toStorableText } from "@/domain/text";
import { getNextUpdatedAt } from "@/domain/timestamps";
import type { Asset, AssetWrite } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import { ASSETS, findRecord, saveLocalRecords } from "@/services/database/editableRecords";
import { deleteUnusedUploads, findQueueItem } from "@/services/database/queueItems";
import { selectRecord } from "@/services/database/sql";
import { enqueueUpload, storeFiles, type PreparedFile } from "@/services/media/mediaFiles";
import { commitEdit, type LocalEdit } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

export type AssetFields = Omit<AssetWrite, "photoPath" | "updatedAt">;

export interface AssetSubmission {
  /** Absent for a new asset. */
  assetId?: string;
  fields: AssetFields;
  /** A file from `prepareCapture` replaces the photo, null removes it, and undefined keeps it. */
  photo?: PreparedFile | null;
}

export class DuplicateAssetError extends UserError {
  constructor(
    readonly field: "serial" | "qrValue",
    readonly existingAsset: Asset,
  ) {
    const fieldLabel = field === "serial" ? "serial" : "QR value";
    super(`${getAssetTitle(existingAsset)} already has this ${fieldLabel}.`);
  }
}

function normalizeText(text: string | null | undefined): string {
  return toStorableText(text ?? "").trim();
}

async function assertUnique(reader: Reader, asset: Asset): Promise<void> {
  const findOther = (column: string, value: string): Promise<Asset | null> =>
    selectRecord(reader, `SELECT data FROM assets WHERE org_id = ? AND ${column} = ? AND id <> ?`, [
      asset.orgId,
      value,
      asset.id,
    ]);

  const sameSerial = await findOther("normalized_serial", normalizeSerial(asset.serial));
  if (sameSerial) throw new DuplicateAssetError("serial", sameSerial);
  const sameQrValue = await findOther("qr_value", asset.qrValue);
  if (sameQrValue) throw new DuplicateAssetError("qrValue", sameQrValue);
}

export async function enqueueAsset(edit: LocalEdit, asset: Asset): Promise<void> {
  const { kind, brand, model, serial, qrValue, photoPath, name, location, customerName } = asset;
  const fields = { kind, brand, model, serial, qrValue, photoPath, name, location, customerName };
  const pending = await findQueueItem(edit.transaction, "asset", asset.id);

  await saveLocalRecords(edit.transaction, ASSETS, [asset]);
  await edit.enqueue({
    entity: "asset",
    action: pending?.action ?? (asset.revision === 0 ? "create" : "update"),
    orgId: asset.orgId,
    entityId: asset.id,
    woId: null,
    subject: getAssetTitle(asset),
    prerequisites: getDistinctValues([photoPath]),
    payload: { ...fields, updatedAt: asset.updatedAt },
  });
  await deleteUnusedUploads(edit.transaction);
}

/** Registers or edits an asset, and returns its ID. Rejects with `DuplicateAssetError`. */
export async function saveAsset(
  context: OrganizationContext,
  { assetId: id = context.device.cryptography.createId(), fields, photo }: AssetSubmission,
): Promise<string> {
  const { orgId } = context;

  async function saveRecord(edit: LocalEdit): Promise<void> {
    const previous = await findRecord(edit.transaction, ASSETS, id);
    const updatedAt = getNextUpdatedAt(edit.nowMs, previous?.updatedAt);
    const asset: Asset = {
      id,
      orgId,
      kind: fields.kind,
      brand: normalizeText(fields.brand),
      model: normalizeText(fields.model),
      serial: normalizeText(fields.serial),
      qrValue: normalizeText(fields.qrValue) || generateQrValue(id),
      name: normalizeText(fields.name) || null,
      location: normalizeText(fields.location) || null,
      customerName: normalizeText(fields.customerName) || null,
      photoPath: photo === undefined ? (previous?.photoPath ?? null) : (photo?.mediaPath ?? null),
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
      revision: previous?.revision ?? 0,
    };

    await assertUnique(edit.transaction, asset);
    if (photo)
      await enqueueUpload(edit, photo, { orgId, woId: null, subject: getAssetTitle(asset) });
    await enqueueAsset(edit, asset);
  }

  await storeFiles(context, photo ? [photo] : [], () => commitEdit(context, saveRecord));
  return id;
}
