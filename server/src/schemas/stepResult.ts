import { z } from "@hono/zod-openapi";

import type { StepValues } from "@domain/checklist";
import { LIMITS } from "@domain/limits";
import { isStorableText } from "@domain/text";

import {
  CHECKLIST_ITEM_ID_PATTERN,
  checklistItemIdSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from "./primitives";

function isFieldValue(value: unknown): boolean {
  if (typeof value === "string") return value.length <= LIMITS.textLength && isStorableText(value);
  return typeof value === "boolean" || Number.isFinite(value);
}

function isStepValues(values: unknown): boolean {
  if (typeof values !== "object" || values === null || Array.isArray(values)) return false;
  return (
    Object.keys(values).every((fieldId) => CHECKLIST_ITEM_ID_PATTERN.test(fieldId)) &&
    Object.values(values).every(isFieldValue)
  );
}

// A batch holds tens of thousands of values, and `z.record` would copy each of them.
const stepValuesSchema = z
  .custom<StepValues>(
    isStepValues,
    `must map field IDs to numbers, booleans or texts of at most ${LIMITS.textLength} characters`,
  )
  .openapi("StepValues", {
    description: "Keyed by field ID.",
    type: "object",
    additionalProperties: {
      anyOf: [
        { type: "number" },
        { type: "boolean" },
        { type: "string", maxLength: LIMITS.textLength },
      ],
    },
  });

export const stepResultSchema = z
  .object({
    woId: idSchema,
    stepId: checklistItemIdSchema,
    values: stepValuesSchema,
    complete: z.boolean(),
    updatedAt: timestampSchema,
    updatedBy: idSchema,
    revision: revisionSchema,
  })
  .openapi("StepResult");

export const stepResultWriteSchema = z
  .object({ values: stepValuesSchema, updatedAt: timestampSchema })
  .openapi("StepResultWrite", { description: "All values of the step. The last write wins." });

export type StepResult = z.infer<typeof stepResultSchema>;
export type StepResultWrite = z.infer<typeof stepResultWriteSchema>;
