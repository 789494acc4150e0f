const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const decimalSeparator = numberFormat.format(0.5).includes(",") ? "," : ".";

const BYTE_UNITS = ["B", "KB", "MB", "GB"];
const BYTES_PER_UNIT = 1000;

/** Formats in the device's locale, with digit grouping and at most one decimal. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns `1 photo` or `3 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Gives each decimal number in `text` the separator of the device's locale. */
export function localizeDecimals(text: string): string {
  return text.replace(/(\d)\.(?=\d)/g, `$1${decimalSeparator}`);
}

/** Keeps every digit and adds no grouping, since `1,200` could be read as 1.2. */
export function formatMeasurement(value: number, unit?: string): string {
  const digits = localizeDecimals(String(value));
  return unit ? `${digits} ${unit}` : digits;
}

/** Returns `0 to 50 V`, `at least 2 bar` or `at most 80 °C`, and null when there is no limit. */
export function formatRange(min?: number, max?: number, unit?: string): string | null {
  if (min === undefined) {
    return max === undefined ? null : `at most ${formatMeasurement(max, unit)}`;
  }
  if (max === undefined) return `at least ${formatMeasurement(min, unit)}`;
  return `${formatMeasurement(min)} to ${formatMeasurement(max, unit)}`;
}

function getByteUnitIndex(byteCount: number): number {
  const unitIndex = Math.floor(Math.log10(Math.max(byteCount, 1)) / Math.log10(BYTES_PER_UNIT));
  return Math.min(unitIndex, BYTE_UNITS.length - 1);
}

function formatInByteUnit(byteCount: number, unitIndex: number): string {
  const value = byteCount / BYTES_PER_UNIT ** unitIndex;
  return formatNumber(value < 10 ? value : Math.round(value));
}

/** Returns `1.2 MB`, in the decimal units that the phone's own settings use. */
export function formatByteSize(byteCount: number): string {
  const unitIndex = getByteUnitIndex(byteCount);
  return `${formatInByteUnit(byteCount, unitIndex)} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns `11 of 18 MB`. */
export function formatByteProgress(sentBytes: number, totalBytes: number): string {
  const sent = formatInByteUnit(sentBytes, getByteUnitIndex(totalBytes));
  return `${sent} of ${formatByteSize(totalBytes)}`;
}
