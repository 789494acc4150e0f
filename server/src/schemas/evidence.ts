import { z } from "@hono/zod-openapi";

import { LIMITS } from "@domain/limits";

import { markSchema } from "./drawing";
import {
  checklistItemIdSchema,
  idSchema,
  mediaPathSchema,
  reportAsOneIssue,
  revisionSchema,
  sha256Schema,
  timestampSchema,
} from "./primitives";
import { mediaTypeSchema } from "./template";

export const evidenceSchema = z
  .object({
    id: idSchema,
    woId: idSchema,
    stepId: checklistItemIdSchema,
    slotId: checklistItemIdSchema,
    assetId: idSchema,
    mediaType: mediaTypeSchema,
    remotePath: z.string(),
    sha256: sha256Schema,
    posterPath: z.string().nullable().openapi({ description: "A still of a video." }),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
    marks: z.array(markSchema),
    capturedAt: timestampSchema,
    capturedBy: idSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    deletedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    revision: revisionSchema,
  })
  .openapi("Evidence");

export const evidenceWriteSchema = z
  .object({
    woId: idSchema,
    stepId: checklistItemIdSchema,
    slotId: checklistItemIdSchema,
    mediaType: mediaTypeSchema,
    remotePath: mediaPathSchema,
    posterPath: mediaPathSchema.nullish(),
    width: z.int32().min(1).nullish(),
    height: z.int32().min(1).nullish(),
    durationMs: z.int().min(0).max(LIMITS.reportedVideoDurationMs).nullish(),
    marks: reportAsOneIssue(
      z.array(markSchema).max(LIMITS.markCount),
      `must be at most ${LIMITS.markCount} marks of at most ${LIMITS.strokePointCount} points each`,
    ).optional(),
    capturedAt: timestampSchema,
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    deletedAt: timestampSchema.nullish(),
    updatedAt: timestampSchema,
  })
  .openapi("EvidenceWrite", {
    description:
      "The whole record. After the first write only `marks`, `lat`, `lng` and `deletedAt` " +
      "change, and the last write wins. A deletion is final.",
  });

export type Evidence = z.infer<typeof evidenceSchema>;
export type EvidenceWrite = z.infer<typeof evidenceWriteSchema>;
