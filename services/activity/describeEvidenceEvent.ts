import type { AuditEvent, Evidence } from "@/services/api/types";

import {
  getQuotedStepTitle,
  type ActivityContext,
  type ActivityDescription,
} from "./activityEntry";

/** Returns the record as the event leaves it. An update holds only the fields that changed. */
export function applyEvidenceEvent(
  { workOrder }: ActivityContext,
  event: AuditEvent,
  stored: Evidence | undefined,
): Evidence {
  return {
    id: event.entityId,
    assetId: workOrder.assetId,
    capturedBy: event.actorUid,
    revision: 0,
    ...stored,
    ...event.newValues,
    updatedAt: event.deviceTime,
  } as Evidence;
}

/** Returns null for a location that was applied, since a fix often arrives after its capture. */
export function describeEvidenceEvent(
  context: ActivityContext,
  event: AuditEvent,
  stored: Evidence | undefined,
): ActivityDescription | null {
  const evidence = applyEvidenceEvent(context, event, stored);
  const { mediaType, marks, deletedAt } = evidence;
  const subject = `a ${mediaType} in ${getQuotedStepTitle(context, evidence.stepId)}`;
  const describe = (verb: string): ActivityDescription => ({
    kind: mediaType,
    action: `${verb} ${subject}`,
    changes: [],
    evidence,
  });

  if (deletedAt && !stored?.deletedAt) return { ...describe("deleted"), kind: "deletion" };
  if (!stored) return describe("added");
  if (JSON.stringify(marks) !== JSON.stringify(stored.marks)) {
    return describe(marks.length > 0 ? "drew on" : "erased the drawing on");
  }
  return event.outcome === "applied" ? null : describe("updated");
}
