import { z } from "@hono/zod-openapi";

import { MARK_TOOLS, SIGNER_ROLES, type Mark } from "@domain/drawing";
import { LIMITS } from "@domain/limits";

import { nameSchema, reportAsOneIssue, timestampSchema } from "./primitives";

const pointSchema = z.array(z.number().min(0).max(1)).length(2);
const strokeSchema = z.array(pointSchema).min(1).max(LIMITS.strokePointCount);

export const markSchema = z
  .object({ tool: z.enum(MARK_TOOLS), points: strokeSchema })
  .openapi("Mark") satisfies z.ZodType<Mark>;

export const signatureSchema = z
  .object({
    role: z.enum(SIGNER_ROLES),
    name: nameSchema,
    strokes: reportAsOneIssue(
      z.array(strokeSchema).min(1).max(LIMITS.strokeCount),
      `must be 1 to ${LIMITS.strokeCount} strokes of at most ${LIMITS.strokePointCount} points each`,
    ),
    signedAt: timestampSchema,
  })
  .openapi("Signature");

export type Signature = z.infer<typeof signatureSchema>;
