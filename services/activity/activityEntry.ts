import type { TemplateStep } from "@/domain/checklist";
import type { AuditEvent, Evidence } from "@/services/api/types";
import type { LocalWorkOrder } from "@/services/database/editableRecords";

import type { ActivityLog } from "./activityLog";

export type ActivityKind =
  | "creation"
  | "start"
  | "assignment"
  | "flag"
  | "edit"
  | "step"
  | "photo"
  | "video"
  | "deletion"
  | "diagnosis"
  | "close"
  | "link";

/** One field of an entry. Every value is text for the user. */
export interface ValueChange {
  label: string;
  newValue: string;
  /** What an applied change replaced. */
  oldValue?: string;
  /** Why `newValue` fails its check. */
  failure?: string;
  /** Values that were saved and then replaced within the same entry. */
  interimValues?: string[];
  /** What the order held instead, when the change was not applied. */
  keptValue?: string;
}

export interface ActivityDescription {
  kind: ActivityKind;
  /** Follows the actor's name, as in `closed the order`. */
  action: string;
  changes: ValueChange[];
  evidence?: Evidence;
}

export interface ActivityEntry
  extends ActivityDescription, Pick<AuditEvent, "id" | "outcome" | "deviceTime" | "serverTime"> {
  actorName: string;
}

/** What it takes to turn the IDs and values of an event into words. */
export interface ActivityContext extends Pick<ActivityLog, "members" | "groups" | "rootCauses"> {
  workOrder: Pick<LocalWorkOrder, "id" | "assetId" | "createdBy">;
  steps: readonly TemplateStep[];
  nowMs: number;
}

export function getMemberName({ members }: ActivityContext, uid: string): string {
  return members.find((member) => member.uid === uid)?.displayName ?? "A former member";
}

/** A refused write is stored without validation, so it can name a step that does not exist. */
export function getQuotedStepTitle({ steps }: ActivityContext, stepId: string): string {
  const step = steps.find(({ id }) => id === stepId);
  return step ? `“${step.title}”` : "an unknown step";
}
