import type { AuditEvent } from "@/services/api/types";

/** After a longer pause, the next save starts a new entry. */
const MAX_SAVE_INTERVAL_MS = 5 * 60_000;

const DIAGNOSIS_FIELDS = ["rootCauseId", "diagnosisNotes"];

/** One event, or a run of autosaves from the values before its first to those of its last. */
export interface FoldedEvent extends AuditEvent {
  /** The `newValues` of every save but the last. */
  interimValues: AuditEvent["newValues"][];
}

export function isDiagnosisEdit({ entity, newValues }: AuditEvent): boolean {
  const fieldNames = Object.keys(newValues);
  return entity === "workOrder" && fieldNames.every((name) => DIAGNOSIS_FIELDS.includes(name));
}

function isAutosave(event: AuditEvent): boolean {
  return event.outcome === "applied" && (event.entity === "stepResult" || isDiagnosisEdit(event));
}

function isContinuation(previous: AuditEvent, event: AuditEvent): boolean {
  return (
    isAutosave(previous) &&
    isAutosave(event) &&
    previous.entityId === event.entityId &&
    previous.actorUid === event.actorUid &&
    Date.parse(event.deviceTime) - Date.parse(previous.deviceTime) <= MAX_SAVE_INTERVAL_MS
  );
}

/** A step's event holds all of its values, and an order's event only the changed ones. */
function mergeSaves(previous: FoldedEvent, event: AuditEvent): FoldedEvent {
  const isComplete = event.entity === "stepResult";
  return {
    ...event,
    id: previous.id,
    oldValues: isComplete ? previous.oldValues : { ...event.oldValues, ...previous.oldValues },
    newValues: isComplete ? event.newValues : { ...previous.newValues, ...event.newValues },
    interimValues: [...previous.interimValues, previous.newValues],
  };
}

/** Folds each run of autosaves by one person on one form. A capture does not end a run. */
export function foldAutosaves(events: readonly AuditEvent[]): FoldedEvent[] {
  const foldedEvents: FoldedEvent[] = [];
  let previousIndex = -1;

  for (const event of events) {
    const previous = foldedEvents[previousIndex];
    if (previous && isContinuation(previous, event)) {
      foldedEvents[previousIndex] = mergeSaves(previous, event);
      continue;
    }
    if (event.entity !== "evidence") previousIndex = foldedEvents.length;
    foldedEvents.push({ ...event, interimValues: [] });
  }
  return foldedEvents;
}
