import fc from "fast-check";

import { openApiDocument } from "./openApiOperations";

/** The default seed is fixed, so that `npm test` sends the same requests each time. */
export const RUN_PARAMETERS = {
  numRuns: Number(process.env.GENERATED_REQUEST_COUNT ?? 40),
  seed: Number(process.env.GENERATED_REQUEST_SEED ?? 1),
};

export const UNUSUAL_TEXTS = [
  "",
  " ",
  "\0",
  "\ud800",
  "%",
  "../..",
  "'; --",
  "\r\n",
  "__proto__",
  "constructor",
  "ﷺ".repeat(200),
  "a".repeat(10_001),
];
const UNUSUAL_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 5e-324];
const UNUSUAL_TIMES = [
  "0000-01-01T00:00:00Z",
  "0000-01-01T00:00:00+23:59",
  "1969-12-31T23:59:59-23:59",
  "3000-01-01T00:00:00+23:59",
  "1970-01-01T00:00:00Z",
  "2999-12-31T23:59:59.999999Z",
  "9999-12-31T23:59:59-23:59",
  "2024-01-01T00:00:00+23:59",
];

/** A value of any type, to substitute for a valid one. */
export const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(...UNUSUAL_TEXTS, ...UNUSUAL_NUMBERS, ...UNUSUAL_TIMES, null, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

function buildStringArbitrary(schema, knownTexts: string[]) {
  const known = fc.constantFrom(...knownTexts);
  if (schema.format === "date-time") return fc.constantFrom(...UNUSUAL_TIMES);
  if (schema.format === "email") return fc.emailAddress();
  if (schema.format === "uuid")
    return fc.constantFrom(...knownTexts.filter((text) => text.length === 36));
  if (schema.pattern) return fc.oneof(fc.stringMatching(new RegExp(schema.pattern)), known);
  return fc.oneof(
    fc.string({ unit: "binary", minLength: 1 }),
    fc.constantFrom(...UNUSUAL_TEXTS),
    known,
  );
}

/** Returns values of the shape that an OpenAPI `schema` describes, with `knownTexts` as IDs. */
export function buildArbitrary(schema, knownTexts: string[]): fc.Arbitrary<unknown> {
  const build = (innerSchema) => buildArbitrary(innerSchema, knownTexts);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (schema.$ref) return build(openApiDocument.components.schemas[schema.$ref.split("/").at(-1)]);
  if (alternatives) return fc.oneof(...alternatives.map(build));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => build({ ...schema, type })));
  }

  switch (schema.type) {
    case "string":
      return buildStringArbitrary(schema, knownTexts);
    case "integer":
    case "number":
      return fc.constantFrom(1, schema.minimum ?? 1, schema.maximum ?? 1, ...UNUSUAL_NUMBERS);
    case "boolean":
      return fc.boolean();
    case "array":
      return fc.array(build(schema.items), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? 3, 3),
      });
    case "object": {
      if (!schema.properties) {
        return fc.dictionary(fc.constantFrom(...knownTexts), build(schema.additionalProperties), {
          maxKeys: 2,
        });
      }
      const entries = Object.entries(schema.properties).map(([key, value]) => [key, build(value)]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    default:
      return fc.constant(null);
  }
}
