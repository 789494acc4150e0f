import { z } from "@hono/zod-openapi";

import { SIGNER_ROLES } from "@domain/drawing";
import { LIMITS } from "@domain/limits";
import type { Reading } from "@domain/readings";
import { PRIORITIES, RECURRENCE_UNITS, WORK_ORDER_STATUSES } from "@domain/workOrder";

import { signatureSchema } from "./drawing";
import { evidenceSchema } from "./evidence";
import {
  idSchema,
  mediaPathSchema,
  revisionSchema,
  sha256Schema,
  textSchema,
  timestampSchema,
} from "./primitives";
import { stepResultSchema } from "./stepResult";

const prioritySchema = z.enum(PRIORITIES);
const statusSchema = z.enum(WORK_ORDER_STATUSES);

const recurrenceSchema = z.object({
  interval: z.int().min(1).max(LIMITS.recurrenceInterval),
  unit: z.enum(RECURRENCE_UNITS),
});

const readingSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    value: z.number(),
    unit: z.string().optional(),
    passMin: z.number().optional(),
    passMax: z.number().optional(),
  })
  .openapi("Reading") satisfies z.ZodType<Reading>;

export const workOrderSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    number: z.int(),
    assetId: idSchema,
    templateId: idSchema,
    templateVersion: z.int(),
    assigneeUid: idSchema.nullable(),
    groupId: idSchema.nullable(),
    priority: prioritySchema,
    deadline: timestampSchema,
    status: statusSchema,
    flagged: z.boolean(),
    failed: z.boolean().openapi({ description: "Derived: flagged, or any check fails." }),
    description: z.string(),
    progress: z.int(),
    rootCauseId: idSchema.nullable(),
    diagnosisNotes: z.string(),
    reportPath: z.string().nullable(),
    shareToken: z.string().nullable().openapi({
      description: "Null unless the caller is a manager, the assignee or closed the order.",
    }),
    shareRevoked: z.boolean(),
    recurrence: recurrenceSchema.nullable(),
    followUpOfId: idSchema.nullable(),
    readings: z.array(readingSchema).openapi({ description: "Empty until the order is closed." }),
    createdBy: idSchema,
    createdAt: timestampSchema,
    startedAt: timestampSchema.nullable(),
    closedBy: idSchema.nullable(),
    closedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    revision: revisionSchema,
  })
  .openapi("WorkOrder");

export const workOrderWriteSchema = z
  .object({
    updatedAt: timestampSchema,

    // Set once, by the manager who creates the order.
    assetId: idSchema.optional(),
    templateId: idSchema.optional(),
    templateVersion: z.int32().min(1).optional(),
    followUpOfId: idSchema.nullish(),

    // The manager's fields.
    assigneeUid: idSchema.nullish(),
    groupId: idSchema.nullish(),
    priority: prioritySchema.optional(),
    deadline: timestampSchema.optional(),
    description: textSchema.optional(),
    flagged: z.boolean().optional(),
    recurrence: recurrenceSchema.nullish(),

    // The technician's fields.
    status: statusSchema.optional(),
    startedAt: timestampSchema.optional(),
    rootCauseId: idSchema.nullish(),
    diagnosisNotes: textSchema.optional(),

    // Sent with `status: "completed"`.
    closedAt: timestampSchema.optional(),
    reportPath: mediaPathSchema.optional(),
    reportDigest: sha256Schema.optional().openapi({
      description:
        "The SHA-256 of these compact JSON arrays, joined by line feeds, as UTF-8: " +
        "`[assetId, rootCauseId, diagnosisNotes, flagged]`; then the sorted lines " +
        "`[stepId, fieldId, value]`; then, for evidence that is not deleted, the sorted lines " +
        "`[id, stepId, slotId, sha256, marks]`, with each mark as `[tool, points]`.",
    }),
    signatures: z.array(signatureSchema).max(SIGNER_ROLES.length).optional(),
  })
  .openapi("WorkOrderWrite", {
    description:
      "Only the changed fields; the last write wins for each field. Creating needs `assetId`, " +
      "`templateId`, `templateVersion`, `priority` and `deadline`. Closing needs `status`, " +
      "`reportPath` and `reportDigest`. A technician sends only `updatedAt`, `status`, " +
      "`startedAt`, `rootCauseId`, `diagnosisNotes` and the fields of a close.",
  });

export const workOrderDetailSchema = workOrderSchema
  .extend({
    stepResults: z.array(stepResultSchema),
    evidence: z.array(evidenceSchema),
    signatures: z.array(signatureSchema),
  })
  .openapi("WorkOrderDetail");

export type WorkOrder = z.infer<typeof workOrderSchema>;
export type WorkOrderWrite = z.infer<typeof workOrderWriteSchema>;
export type WorkOrderDetail = z.infer<typeof workOrderDetailSchema>;
