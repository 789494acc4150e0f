import { z } from "@hono/zod-openapi";

import { FIELD_TYPES, MEDIA_TYPES, type TemplateStep } from "@domain/checklist";
import { LIMITS } from "@domain/limits";

import {
  checklistItemIdSchema,
  codeSchema,
  idSchema,
  nameSchema,
  reportAsOneIssue,
  textSchema,
} from "./primitives";

export const mediaTypeSchema = z.enum(MEDIA_TYPES);

const fieldDefSchema = z
  .object({
    id: checklistItemIdSchema,
    label: nameSchema,
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    unit: nameSchema.optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    passMin: z.number().optional(),
    passMax: z.number().optional(),
    options: reportAsOneIssue(
      z.array(nameSchema).max(LIMITS.choiceOptionCount),
      `must be at most ${LIMITS.choiceOptionCount} texts of 1 to ${LIMITS.nameLength} characters`,
    ).optional(),
    passCheck: z.boolean().optional(),
  })
  .openapi("FieldDef");

const evidenceDefSchema = z
  .object({
    id: checklistItemIdSchema,
    mediaType: mediaTypeSchema,
    hint: codeSchema,
    minCount: z.int().min(0).max(LIMITS.evidenceMinCount),
  })
  .openapi("EvidenceDef");

export const templateStepSchema = z
  .object({
    id: checklistItemIdSchema,
    order: z.int().min(0),
    title: nameSchema,
    instructions: textSchema,
    fields: z.array(fieldDefSchema).max(LIMITS.stepFieldCount),
    evidence: z.array(evidenceDefSchema).max(LIMITS.stepEvidenceSlotCount),
  })
  .openapi("TemplateStep") satisfies z.ZodType<TemplateStep>;

export const templateSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    version: z.int(),
    steps: z.array(templateStepSchema).openapi({ description: "Sorted by `order`." }),
  })
  .openapi("ChecklistTemplate", { description: "One immutable version of a checklist." });

export const templateWriteSchema = z
  .object({
    name: nameSchema,
    // An array without a maximum has every element validated, however many there are.
    steps: z
      .array(templateStepSchema)
      .max(LIMITS.checklistStepCount, `must hold at most ${LIMITS.checklistStepCount} steps`),
  })
  .openapi("ChecklistTemplateWrite", {
    description: `The whole checklist, with 1 to ${LIMITS.checklistStepCount} steps.`,
  });

export type TemplateWrite = z.infer<typeof templateWriteSchema>;
export type ChecklistTemplate = z.infer<typeof templateSchema>;
