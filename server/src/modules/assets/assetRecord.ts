import type { assets } from "../../database/schema/assets";
import type { Asset } from "../../schemas/asset";

export type AssetRow = typeof assets.$inferSelect;

export function toAsset({ normalizedSerial, ...asset }: AssetRow): Asset {
  return asset;
}
