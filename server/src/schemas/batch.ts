import { z } from "@hono/zod-openapi";

import { LIMITS } from "@domain/limits";

import { assetSchema, assetWriteSchema } from "./asset";
import { evidenceSchema, evidenceWriteSchema } from "./evidence";
import { checklistItemIdSchema, errorSchema, idSchema, timestampSchema } from "./primitives";
import { stepResultSchema, stepResultWriteSchema } from "./stepResult";
import { workOrderSchema, workOrderWriteSchema } from "./workOrder";

export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

const idempotencyKey = idempotencyKeySchema.optional();

export const batchWriteSchema = z
  .discriminatedUnion("entity", [
    z.object({ entity: z.literal("asset"), id: idSchema, idempotencyKey, body: assetWriteSchema }),
    z.object({
      entity: z.literal("workOrder"),
      id: idSchema,
      idempotencyKey,
      body: workOrderWriteSchema,
    }),
    z.object({
      entity: z.literal("stepResult"),
      woId: idSchema,
      stepId: checklistItemIdSchema,
      idempotencyKey,
      body: stepResultWriteSchema,
    }),
    z.object({
      entity: z.literal("evidence"),
      id: idSchema,
      idempotencyKey,
      body: evidenceWriteSchema,
    }),
  ])
  .openapi("BatchWrite");

/** The route validates each write separately, so that an invalid one refuses only itself. */
export const batchRequestSchema = z.object({
  writes: z
    .array(z.unknown().openapi({ allOf: [{ $ref: "#/components/schemas/BatchWrite" }] }))
    .max(LIMITS.batchWriteCount),
  preferReceipts: z.boolean().optional().openapi({
    description: "Lets the server answer a step result that it stored as sent with a receipt.",
  }),
});

const stepResultReceiptSchema = z
  .object(stepResultSchema.shape)
  .omit({ woId: true, stepId: true, values: true })
  .openapi("StepResultReceipt", {
    description: "In place of `stepResult`: the stored record, less what the write itself holds.",
  });

const batchResultSchema = z
  .object({
    status: z.int().openapi({ description: "The status of the equivalent single request." }),
    asset: assetSchema.optional(),
    workOrder: workOrderSchema.optional(),
    stepResult: stepResultSchema.optional(),
    stepResultReceipt: stepResultReceiptSchema.optional(),
    evidence: evidenceSchema.optional(),
    error: errorSchema.optional(),
  })
  .openapi("BatchResult", { description: "The stored record with status 200, otherwise `error`." });

export const batchResponseSchema = z
  .object({ results: z.array(batchResultSchema), serverTime: timestampSchema })
  .openapi("BatchResponse");

export type BatchWrite = z.infer<typeof batchWriteSchema>;
export type BatchResult = z.infer<typeof batchResultSchema>;
