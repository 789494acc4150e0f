import { parseDecimal } from "@domain/numberParsing";

type ParsedNumber = { value: number } | { message: string };

const EXPONENT_PATTERN = /^(.+)e([+-]?\d{1,3})$/i;
/** `1,234` is 1234 in some regions and 1.234 in others. */
const POSSIBLE_GROUPING_PATTERN = /^[+\-\u2212]?[1-9]\d{0,2}([.,])\d{3}$/;

export function parseNumberText(text: string, hasDecimalPoint: boolean): ParsedNumber {
  const separator = POSSIBLE_GROUPING_PATTERN.exec(text)?.[1];
  if (separator === "," || (separator === "." && !hasDecimalPoint)) {
    const integerText = text.replace(separator, "");
    return {
      message: `"${text}" is ambiguous: "${separator}" can mark thousands or decimals. Write ${integerText} or ${text}0.`,
    };
  }

  const [, mantissaText = text, exponentText = "0"] = EXPONENT_PATTERN.exec(text) ?? [];
  const mantissa = parseDecimal(mantissaText);
  const value = exponentText === "0" ? mantissa : Number(`${mantissa}e${exponentText}`);
  return value !== null && Number.isFinite(value)
    ? { value }
    : {
        message: `"${text}" is not a number. Write it as 12.5 or -20, with no unit or thousands separator.`,
      };
}
