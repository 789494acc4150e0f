import type { FieldDef, FieldValue } from "./checklist";
import { LIMITS } from "./limits";
import { parseDecimal } from "./numberParsing";

export type FieldValidation = { isValid: true } | { isValid: false; message: string };

export type ParsedFieldInput =
  | { state: "empty" }
  | { state: "valid"; value: FieldValue }
  | { state: "rejected"; message: string };

/** What a control holds: the raw text of a number or text field, an option, or a boolean. */
export type FieldInput = string | boolean;

const VALID: FieldValidation = { isValid: true };
const NOT_A_NUMBER_MESSAGE = "Enter a valid number";

function reject(message: string): FieldValidation {
  return { isValid: false, message };
}

export function isWithinRange(value: number, min?: number, max?: number): boolean {
  return (min === undefined || value >= min) && (max === undefined || value <= max);
}

function getRangeMessage({ min, max, unit }: FieldDef): string {
  const unitSuffix = unit ? ` ${unit}` : "";
  if (min === undefined) return `Value must be at most ${max}${unitSuffix}`;
  if (max === undefined) return `Value must be at least ${min}${unitSuffix}`;
  return `Value must be between ${min} and ${max}${unitSuffix}`;
}

export function validateFieldValue(field: FieldDef, value: FieldValue): FieldValidation {
  switch (field.type) {
    case "number":
      if (typeof value !== "number") return reject(NOT_A_NUMBER_MESSAGE);
      return isWithinRange(value, field.min, field.max) ? VALID : reject(getRangeMessage(field));
    case "text":
      if (typeof value !== "string") return reject("Enter some text");
      return value.length <= LIMITS.textLength
        ? VALID
        : reject(`Use at most ${LIMITS.textLength} characters`);
    case "bool":
      return typeof value === "boolean" ? VALID : reject("Choose Yes or No");
    case "choice":
      return typeof value === "string" && field.options?.includes(value)
        ? VALID
        : reject("Choose one of the options");
  }
}

/** `0` and `false` are answers; a missing value and blank text are not. */
export function isAnswered(value: FieldValue | undefined): value is FieldValue {
  return typeof value === "string" ? value.trim() !== "" : value !== undefined;
}

export function parseFieldInput(field: FieldDef, input: FieldInput | undefined): ParsedFieldInput {
  if (!isAnswered(input)) return { state: "empty" };

  const value = field.type === "number" && typeof input === "string" ? parseDecimal(input) : input;
  if (value === null) return { state: "rejected", message: NOT_A_NUMBER_MESSAGE };

  const validation = validateFieldValue(field, value);
  return validation.isValid
    ? { state: "valid", value }
    : { state: "rejected", message: validation.message };
}
