import { normalizeSerial, type AssetKind } from "@/domain/asset";
import type { Asset } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import { selectRecord, selectRecords } from "@/services/database/sql";
import { joinConditions, type SqlCondition } from "@/services/database/sqlCondition";
import { getSearchTerms } from "@/utils/searchText";

export interface AssetFilter {
  searchText: string;
  kind: AssetKind | null;
}

/** `instr` has no wildcards, so `%` and `_` in a search are plain characters. */
function getFilterCondition(orgId: string, { searchText, kind }: AssetFilter): SqlCondition {
  return joinConditions("AND", [
    { sql: "org_id = ?", parameters: [orgId] },
    kind !== null && { sql: "kind = ?", parameters: [kind] },
    ...getSearchTerms(searchText).map((term) => ({
      sql: "instr(search_text, ?) > 0",
      parameters: [term],
    })),
  ]);
}

export function listAssets(
  reader: Reader,
  orgId: string,
  filter: AssetFilter,
  limit: number,
): Promise<Asset[]> {
  const { sql, parameters } = getFilterCondition(orgId, filter);
  return selectRecords(
    reader,
    `SELECT data FROM assets WHERE ${sql} ORDER BY search_text LIMIT ?`,
    [...parameters, limit],
  );
}

export async function countAssets(
  reader: Reader,
  orgId: string,
  filter: AssetFilter,
): Promise<number> {
  const { sql, parameters } = getFilterCondition(orgId, filter);
  const row = await reader.getFirst<{ assetCount: number }>(
    `SELECT count(*) AS assetCount FROM assets WHERE ${sql}`,
    parameters,
  );
  return row?.assetCount ?? 0;
}

function findAssetBy(
  reader: Reader,
  orgId: string,
  column: "id" | "qr_value" | "normalized_serial",
  value: string,
): Promise<Asset | null> {
  const sql = `SELECT data FROM assets WHERE org_id = ? AND ${column} = ? LIMIT 1`;
  return selectRecord(reader, sql, [orgId, value]);
}

export function findAsset(reader: Reader, orgId: string, assetId: string): Promise<Asset | null> {
  return findAssetBy(reader, orgId, "id", assetId);
}

/** Matches a scanned or typed code against QR values first, then against serials. */
export async function findAssetByCode(
  reader: Reader,
  orgId: string,
  code: string,
): Promise<Asset | null> {
  return (
    (await findAssetBy(reader, orgId, "qr_value", code.trim())) ??
    (await findAssetBy(reader, orgId, "normalized_serial", normalizeSerial(code)))
  );
}
