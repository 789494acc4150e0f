import { randomUUID } from "node:crypto";

import { ASSET_KINDS, generateQrValue, normalizeSerial } from "@domain/asset";
import { LIMITS } from "@domain/limits";

import type { Asset } from "../../schemas/asset";
import type { Table, TableFormat } from "../spreadsheets/readTable";
import { mergeText } from "../spreadsheets/sheet";
import type { TableRow } from "../spreadsheets/tableRow";
import type { ImportChange } from "./importResult";

export const ASSET_COLUMNS = [
  "kind",
  "brand",
  "model",
  "serial",
  "qr_value",
  "name",
  "location",
  "customer_name",
] as const;
export type AssetColumn = (typeof ASSET_COLUMNS)[number];

export const ASSET_FORMAT: TableFormat<AssetColumn> = {
  columns: ASSET_COLUMNS,
  requiredColumns: ["brand", "model", "serial"],
  aliases: { "serial number": "serial", "qr code": "qr_value", customer: "customer_name" },
};

const IMPORTED_PROPERTIES = [
  "kind",
  "brand",
  "model",
  "qrValue",
  "name",
  "location",
  "customerName",
] as const;

export type ImportedAsset = Pick<Asset, "id" | "serial" | (typeof IMPORTED_PROPERTIES)[number]>;
type AssetRow = TableRow<AssetColumn>;

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;

function rejectDamagedIdentifier(row: AssetRow, column: AssetColumn, text: string): void {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    row.addError(
      column,
      `The spreadsheet turned this value into ${text} and lost digits. Format the column as text and type it again.`,
    );
  } else if (FORMULA_ERROR_PATTERN.test(text)) {
    row.addError(column, `The cell's formula gives ${text}. Correct it or type the value.`);
  }
}

function createDefaultAsset(serial: string): ImportedAsset {
  const id = randomUUID();
  return {
    id,
    serial,
    kind: "equipment",
    brand: "",
    model: "",
    qrValue: generateQrValue(id),
    name: null,
    location: null,
    customerName: null,
  };
}

function mergeRow(row: AssetRow, base: ImportedAsset): ImportedAsset {
  return {
    ...base,
    kind: row.readKeyword("kind", ASSET_KINDS) ?? base.kind,
    brand: mergeText(row.readText("brand", LIMITS.nameLength), base.brand),
    model: mergeText(row.readText("model", LIMITS.nameLength), base.model),
    qrValue: mergeText(row.readText("qr_value", LIMITS.codeLength), base.qrValue),
    name: mergeText(row.readText("name", LIMITS.nameLength), base.name),
    location: mergeText(row.readText("location", LIMITS.nameLength), base.location),
    customerName: mergeText(row.readText("customer_name", LIMITS.nameLength), base.customerName),
  };
}

/** Matches rows to `storedAssets` by serial. A row with an error yields no change. */
export function planAssetChanges(
  table: Table<AssetColumn>,
  storedAssets: readonly ImportedAsset[],
): ImportChange<ImportedAsset>[] {
  const storedBySerial = new Map(
    storedAssets.map((asset) => [normalizeSerial(asset.serial), asset]),
  );
  const storedByQrValue = new Map(storedAssets.map((asset) => [asset.qrValue, asset]));
  const serialRowNumbers = new Map<string, number>();
  const qrValueRowNumbers = new Map<string, number>();

  return table.rows.flatMap((row): ImportChange<ImportedAsset>[] => {
    const serial = row.readText("serial", LIMITS.nameLength) ?? "";
    const stored = storedBySerial.get(normalizeSerial(serial));
    const record = mergeRow(row, stored ?? createDefaultAsset(serial));

    if (!stored) {
      row.requireValues(ASSET_FORMAT.requiredColumns);
      rejectDamagedIdentifier(row, "serial", serial);
    }
    row.requireUnique("serial", normalizeSerial(serial), serialRowNumbers);
    if (record.qrValue !== stored?.qrValue) {
      const owner = storedByQrValue.get(record.qrValue);
      if (owner)
        row.addError(
          "qr_value",
          `The asset with serial ${owner.serial} already has this QR value.`,
        );
      rejectDamagedIdentifier(row, "qr_value", record.qrValue);
      row.requireUnique("qr_value", record.qrValue, qrValueRowNumbers);
    }
    if (row.hasErrors) return [];

    if (!stored) return [{ rowNumber: row.rowNumber, action: "create", record }];
    const isUnchanged = IMPORTED_PROPERTIES.every(
      (property) => record[property] === stored[property],
    );
    return [{ rowNumber: row.rowNumber, action: isUnchanged ? "unchanged" : "update", record }];
  });
}
