import type { StepValues } from "@/domain/checklist";
import type { AuditEvent, Evidence } from "@/services/api/types";

import {
  getMemberName,
  type ActivityContext,
  type ActivityDescription,
  type ActivityEntry,
} from "./activityEntry";
import { applyEvidenceEvent, describeEvidenceEvent } from "./describeEvidenceEvent";
import { describeStepEvent } from "./describeStepEvent";
import { describeWorkOrderEvent } from "./describeWorkOrderEvent";
import { foldAutosaves, type FoldedEvent } from "./foldAutosaves";

/** What the server held at one point of the log, rebuilt from the applied events before it. */
interface StoredState {
  orderValues: AuditEvent["newValues"];
  valuesByStepId: Map<string, StepValues>;
  evidenceById: Map<string, Evidence>;
}

function applyEvent(context: ActivityContext, state: StoredState, event: AuditEvent): void {
  const { entity, entityId, newValues } = event;
  if (entity === "workOrder") Object.assign(state.orderValues, newValues);
  if (entity === "stepResult") state.valuesByStepId.set(entityId, newValues as StepValues);
  if (entity === "evidence") {
    const stored = state.evidenceById.get(entityId);
    state.evidenceById.set(entityId, applyEvidenceEvent(context, event, stored));
  }
}

function describeEvent(
  context: ActivityContext,
  state: StoredState,
  event: FoldedEvent,
): ActivityDescription | null {
  switch (event.entity) {
    case "workOrder":
      return describeWorkOrderEvent(context, event, state.orderValues);
    case "stepResult":
      return describeStepEvent(context, event, state.valuesByStepId.get(event.entityId) ?? {});
    case "evidence":
      return describeEvidenceEvent(context, event, state.evidenceById.get(event.entityId));
    case "shareLink": {
      const verb = event.newValues.shared ? "created" : "revoked";
      return { kind: "link", action: `${verb} the report link`, changes: [] };
    }
    case "asset":
      return null;
  }
}

/**
 * Turns audit events, in the server's order, into entries with the latest first. They sort by
 * device time, because work done offline reaches the server long after it happened.
 */
export function buildTimeline(
  context: ActivityContext,
  events: readonly AuditEvent[],
): ActivityEntry[] {
  const state: StoredState = {
    orderValues: {},
    valuesByStepId: new Map(),
    evidenceById: new Map(),
  };
  const entries: ActivityEntry[] = [];

  for (const event of foldAutosaves(events)) {
    const { id, outcome, deviceTime, serverTime } = event;
    const description = describeEvent(context, state, event);
    if (outcome === "applied") applyEvent(context, state, event);
    if (description === null) continue;

    const actorName = getMemberName(context, event.actorUid);
    entries.push({ id, outcome, deviceTime, serverTime, actorName, ...description });
  }
  return entries
    .sort((first, second) => Date.parse(first.deviceTime) - Date.parse(second.deviceTime))
    .reverse();
}
