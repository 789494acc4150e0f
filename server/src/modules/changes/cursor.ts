import { createHash } from "node:crypto";

import { z } from "zod";

import type { Actor } from "@domain/permissions";

import { createInvalidRequestError } from "../../errors";
import { idSchema } from "../../schemas/primitives";

export const SCAN_PHASES = ["activeOrders", "lostOrders", "assets", "completedOrders"] as const;
export type ScanPhase = (typeof SCAN_PHASES)[number];

/** A cursor only selects among rows that the caller may read, so it needs no signature. */
const cursorSchema = z.object({
  orgId: idSchema,
  /** The epoch of the change counter. Revisions of different epochs cannot be compared. */
  epoch: idSchema,
  /** The device has every change up to this revision, except what the pending scan will send. */
  revision: z.int().min(0),
  /** The caller's access when the cursor was issued. A change of either starts a new scan. */
  isManager: z.boolean(),
  groupsHash: z.string(),
  /** The phases of the scan that remain, the current one first. Each reads rows in ID order. */
  phases: z.array(z.enum(SCAN_PHASES)).max(SCAN_PHASES.length),
  /** The last ID that the current phase sent. */
  afterId: idSchema.nullable(),
  isFirstDownload: z.boolean(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function hashGroups({ groupIds }: Actor): string {
  return createHash("sha256").update(groupIds.toSorted().join()).digest("base64url").slice(0, 16);
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeCursor(since: string, orgId: string): Cursor {
  const cursor = cursorSchema.safeParse(parseJson(Buffer.from(since, "base64url").toString())).data;
  if (cursor?.orgId !== orgId) {
    throw createInvalidRequestError(
      "since must be absent, or the cursor of an earlier page of this organization's changes.",
    );
  }
  return cursor;
}
