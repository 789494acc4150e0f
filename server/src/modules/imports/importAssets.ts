import { eq } from "drizzle-orm";

import { normalizeSerial } from "@domain/asset";

import type {
  OrganizationTransaction,
  OrganizationWriteTransaction,
} from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import type { Table } from "../spreadsheets/readTable";
import { completeImport, type ImportOptions, type ImportResult } from "./importResult";
import { planAssetChanges, type AssetColumn, type ImportedAsset } from "./planAssetChanges";

const SAVE_ASSETS_SQL = `
  with incoming as (
    select * from json_to_recordset($1) as incoming (
      id uuid, asset json, old_values json, normalized_serial text, revision bigint
    )
  ), saved as (
    insert into assets (
      id, org_id, kind, brand, model, serial, normalized_serial, qr_value,
      name, location, customer_name, created_at, updated_at, revision
    )
    select
      id, $2::uuid, kind, brand, model, serial, normalized_serial, "qrValue",
      name, location, "customerName", $3::timestamptz, $3::timestamptz, revision
    from incoming, json_to_record(asset) as properties (
      kind text, brand text, model text, serial text, "qrValue" text,
      name text, location text, "customerName" text
    )
    on conflict (id) do update set
      kind = excluded.kind, brand = excluded.brand, model = excluded.model,
      qr_value = excluded.qr_value, name = excluded.name, location = excluded.location,
      customer_name = excluded.customer_name, revision = excluded.revision,
      updated_at = greatest(excluded.updated_at, assets.updated_at)
  )
  insert into audit_events (
    org_id, entity, entity_id, outcome, actor_uid, device_time, server_time, old_values, new_values
  )
  select $2, 'asset', id::text, 'applied', $4::uuid, $3, $3, old_values, asset from incoming`;

export function listAssets({ db, orgId }: OrganizationTransaction): Promise<ImportedAsset[]> {
  return db
    .select({
      id: assets.id,
      kind: assets.kind,
      brand: assets.brand,
      model: assets.model,
      serial: assets.serial,
      qrValue: assets.qrValue,
      name: assets.name,
      location: assets.location,
      customerName: assets.customerName,
    })
    .from(assets)
    .where(eq(assets.orgId, orgId))
    .orderBy(assets.normalizedSerial);
}

/** Writes the assets and their audit events in one statement. */
async function saveAssets(
  { client, orgId, actor, now, takeRevision }: OrganizationWriteTransaction,
  changedAssets: readonly ImportedAsset[],
  storedById: ReadonlyMap<string, ImportedAsset>,
): Promise<void> {
  const rows = changedAssets.map((asset) => ({
    id: asset.id,
    asset,
    old_values: storedById.get(asset.id),
    normalized_serial: normalizeSerial(asset.serial),
    revision: takeRevision(),
  }));
  await client.query(SAVE_ASSETS_SQL, [JSON.stringify(rows), orgId, now, actor.uid]);
}

export async function importAssets(
  transaction: OrganizationWriteTransaction,
  table: Table<AssetColumn>,
  options: ImportOptions,
): Promise<ImportResult<ImportedAsset>> {
  const storedAssets = await listAssets(transaction);
  const storedById = new Map(storedAssets.map((asset) => [asset.id, asset]));
  const changes = planAssetChanges(table, storedAssets);
  return completeImport(table, changes, options, (batch) =>
    saveAssets(transaction, batch, storedById),
  );
}
