export const ASSET_FIELDS = [
  "kind",
  "brand",
  "model",
  "serial",
  "qrValue",
  "photoPath",
  "name",
  "location",
  "customerName",
] as const;

type AssetField = (typeof ASSET_FIELDS)[number];
type AssetValues = Record<AssetField, string | null>;

export function pickAssetFields<Values extends AssetValues>(
  values: Values,
  fields: readonly AssetField[],
): Partial<Pick<Values, AssetField>> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<
    Pick<Values, AssetField>
  >;
}

/**
 * Splits the fields that a write edits into those that replace the stored value and those that
 * lose to it. A write with no `previousValues` edits every field. A write that is older than the
 * stored asset still wins each field that nobody else has changed.
 */
export function resolveAssetFields(
  stored: AssetValues,
  previousValues: Partial<AssetValues> | undefined,
  isLatest: boolean,
): { winners: AssetField[]; losers: AssetField[] } {
  const editedFields = ASSET_FIELDS.filter(
    (field) => previousValues === undefined || previousValues[field] !== undefined,
  );
  const winners = editedFields.filter(
    (field) => isLatest || previousValues?.[field] === stored[field],
  );
  return { winners, losers: editedFields.filter((field) => !winners.includes(field)) };
}
