import { generateQrValue, getAssetTitle, normalizeSerial } from "@/domain/asset";
import { ASSET_FIELDS, pickAssetFields } from "@/domain/assetMerge";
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

export type AssetFields = Omit<AssetWrite, "photoPath" | "previousValues" | "updatedAt">;

export interface AssetSubmission {
  /** Absent for a new asset. */
  assetId?: string;
  fields: AssetFields;
  /** What the form showed before the edit. A field that still has this value keeps the stored one. */
  initialFields?: AssetFields;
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

/** Returns undefined, which sends every field, while the asset's creation is unconfirmed. */
function getPreviousValues(
  previous: Asset | null,
  asset: Asset,
  pendingWrite: AssetWrite | undefined,
): AssetWrite["previousValues"] {
  if (previous === null || previous.revision === 0) return undefined;
  if (pendingWrite && !pendingWrite.previousValues) return undefined;

  const editedFields = ASSET_FIELDS.filter((field) => asset[field] !== previous[field]);
  return { ...pickAssetFields(previous, editedFields), ...pendingWrite?.previousValues };
}

export async function enqueueAsset(edit: LocalEdit, asset: Asset): Promise<void> {
  const { kind, brand, model, serial, qrValue, photoPath, name, location, customerName } = asset;
  const fields = { kind, brand, model, serial, qrValue, photoPath, name, location, customerName };
  const pending = await findQueueItem(edit.transaction, "asset", asset.id);
  const previous = await findRecord(edit.transaction, ASSETS, asset.id);
  const previousValues = getPreviousValues(previous, asset, pending?.payload);

  await saveLocalRecords(edit.transaction, ASSETS, [asset]);
  await edit.enqueue({
    entity: "asset",
    action: pending?.action ?? (asset.revision === 0 ? "create" : "update"),
    orgId: asset.orgId,
    entityId: asset.id,
    woId: null,
    subject: getAssetTitle(asset),
    prerequisites: getDistinctValues([photoPath]),
    payload: { ...fields, previousValues, updatedAt: asset.updatedAt },
  });
  await deleteUnusedUploads(edit.transaction);
}

function applyFormEdits(stored: Asset, initial: AssetFields, submitted: AssetFields): AssetFields {
  const edits = Object.entries(submitted).filter(
    ([name, value]) => value !== initial[name as keyof AssetFields],
  );
  return { ...stored, ...Object.fromEntries(edits) };
}

/** Registers or edits an asset, and returns its ID. Rejects with `DuplicateAssetError`. */
export async function saveAsset(
  context: OrganizationContext,
  {
    assetId: id = context.device.cryptography.createId(),
    fields: submittedFields,
    initialFields,
    photo,
  }: AssetSubmission,
): Promise<string> {
  const { orgId } = context;

  async function saveRecord(edit: LocalEdit): Promise<void> {
    const previous = await findRecord(edit.transaction, ASSETS, id);
    const updatedAt = getNextUpdatedAt(edit.nowMs, previous?.updatedAt);
    const fields =
      previous && initialFields
        ? applyFormEdits(previous, initialFields, submittedFields)
        : submittedFields;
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
