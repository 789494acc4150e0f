import { z } from "@hono/zod-openapi";

import { LIMITS } from "@domain/limits";
import { parseMediaPath } from "@domain/media";
import { isStorableText } from "@domain/text";

const UNSTORABLE_TEXT_MESSAGE = "must not contain a NUL character or an unpaired surrogate";

/** Lowercase only, so that an ID has one spelling in digests, media paths and comparisons. */
export const idSchema = z.uuid().lowercase();

export const CHECKLIST_ITEM_ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/;

/** The ID of a step, field or evidence slot inside a checklist template. */
export const checklistItemIdSchema = z.string().regex(CHECKLIST_ITEM_ID_PATTERN);

const MAX_TIMESTAMP_MS = Date.UTC(3000, 0, 1);

function isSupportedTimestamp(timestamp: string): boolean {
  const timeMs = Date.parse(timestamp);
  return timeMs >= 0 && timeMs < MAX_TIMESTAMP_MS;
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedTimestamp, "must be between the years 1970 and 2999");

export const SHA256_PATTERN = /^[0-9a-f]{64}$/;

export const sha256Schema = z.string().regex(SHA256_PATTERN);

export const textSchema = z
  .string()
  .max(LIMITS.textLength)
  .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE);

export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.nameLength)
  .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE);

export const codeSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.codeLength)
  .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE);

export const mediaPathSchema = z
  .string()
  .refine((path) => parseMediaPath(path) !== null, "must be a remotePath returned by POST /media");

/**
 * For a list inside other lists. Zod reports each invalid element, and building the millions of
 * issues that one body can hold blocks the event loop for many seconds.
 */
export function reportAsOneIssue<Schema extends z.ZodType>(
  schema: Schema,
  message: string,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value, context) => {
    if (!z.validate(schema, value)) context.addIssue(message);
    return value;
  }, schema);
}

export const revisionSchema = z.int().openapi({
  description:
    "The organization's change counter at the record's last change. It only grows, until a page has `isReset`.",
});

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    existingAssetId: idSchema
      .optional()
      .openapi({ description: "Set with `duplicate_serial` and `duplicate_qr_value`." }),
  })
  .openapi("Error");
