const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const UNICODE_MINUS = "\u2212";

/**
 * Parses a decimal number with a point or a comma as its decimal separator. Returns null for any
 * other text, including digit grouping and exponents, so `12abc` never becomes 12.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(UNICODE_MINUS, "-");
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;

  const value = Number(normalizedText.replace(",", "."));
  if (!Number.isFinite(value)) return null;
  // JSON has no negative zero, so the device and the server would store different values.
  return value === 0 ? 0 : value;
}
