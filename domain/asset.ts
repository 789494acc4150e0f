export const ASSET_KINDS = ["equipment", "part"] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

/**
 * Returns the form in which serials are compared. It is computed here and indexed, because
 * SQLite's `lower()` and `NOCASE` handle ASCII only.
 */
export function normalizeSerial(serial: string): string {
  return serial.normalize("NFKC").trim().toUpperCase();
}

/** Derives the QR value of an asset that was registered without one, as in `TM-7F3A91C2B04E`. */
export function generateQrValue(assetId: string): string {
  return `TM-${assetId.replace(/-/g, "").slice(0, 12).toUpperCase()}`;
}

export function getAssetTitle(asset: { brand: string; model: string }): string {
  return `${asset.brand} ${asset.model}`;
}
