import { z } from "@hono/zod-openapi";

import {
  checklistItemIdSchema,
  idSchema,
  revisionSchema,
  textSchema,
  timestampSchema,
} from "./primitives";

export const stepValuesSchema = z
  .record(checklistItemIdSchema, z.union([z.number(), z.boolean(), textSchema]))
  .openapi("StepValues", { description: "Keyed by field ID." });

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
