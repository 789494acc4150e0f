import type { FieldDef, FieldValue } from "@domain/checklist";

/** Returns the file's URL relative to the details page, which also works behind a path prefix. */
export function getMediaUrl(mediaPath: string): string {
  return `media/${mediaPath.split("/")[1]}`;
}

function appendUnit(text: string, { unit }: FieldDef): string {
  return unit ? `${text} ${unit}` : text;
}

export function formatValue(field: FieldDef, value: FieldValue): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return typeof value === "number" ? appendUnit(String(value), field) : value;
}

/** Returns null when the field has no pass range. */
export function formatPassRange(field: FieldDef): string | null {
  const { passMin, passMax } = field;
  if (passMin === undefined) {
    return passMax === undefined ? null : appendUnit(`at most ${passMax}`, field);
  }
  return appendUnit(
    passMax === undefined ? `at least ${passMin}` : `${passMin} to ${passMax}`,
    field,
  );
}

export function formatCheckCount(checkCount: number): string {
  return checkCount === 1 ? "1 check" : `${checkCount} checks`;
}

export function formatByteSize(byteSize: number): string {
  const kilobytes = Math.max(Math.round(byteSize / 1000), 1);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
