import type { FieldDef, StepValues } from "@/domain/checklist";
import { isFailingValue } from "@/domain/checks";
import { getDistinctValues } from "@/utils/collections";
import { formatFieldValue, getFailureLabel } from "@/utils/formatInspection";

import {
  getQuotedStepTitle,
  type ActivityContext,
  type ActivityDescription,
  type ValueChange,
} from "./activityEntry";
import type { FoldedEvent } from "./foldAutosaves";

/** A refused write can hold a field that the step lacks. Its value is shown under its ID. */
function listFields({ steps }: ActivityContext, event: FoldedEvent): FieldDef[] {
  const fields = steps.find(({ id }) => id === event.entityId)?.fields ?? [];
  const unknownFields = Object.keys(event.newValues)
    .filter((id) => !fields.some((field) => field.id === id))
    .map((id): FieldDef => ({ id, label: id, type: "text", required: false }));
  return [...fields, ...unknownFields];
}

function describeValue(field: FieldDef, values: StepValues): ValueChange {
  return {
    label: field.label,
    newValue: formatFieldValue(field, values[field.id]),
    failure: isFailingValue(field, values[field.id]) ? getFailureLabel(field) : undefined,
  };
}

function describeAppliedValue(field: FieldDef, event: FoldedEvent): ValueChange | null {
  const newValues = event.newValues as StepValues;
  const oldValue = (event.oldValues as StepValues | null)?.[field.id];
  // The interim values of a text are only its unfinished versions.
  const interimSaves = field.type === "text" ? [] : (event.interimValues as StepValues[]);
  const interimValues = getDistinctValues(interimSaves.map((values) => values[field.id]))
    .filter((value) => value !== oldValue && value !== newValues[field.id])
    .map((value) => formatFieldValue(field, value));
  if (oldValue === newValues[field.id] && interimValues.length === 0) return null;

  const isReplaced = oldValue !== undefined && oldValue !== newValues[field.id];
  return {
    ...describeValue(field, newValues),
    oldValue: isReplaced ? formatFieldValue(field, oldValue) : undefined,
    interimValues: interimValues.length > 0 ? interimValues : undefined,
  };
}

function describeUnappliedValue(
  field: FieldDef,
  values: StepValues,
  storedValues: StepValues,
): ValueChange | null {
  const storedValue = storedValues[field.id];
  if (values[field.id] === undefined && storedValue === undefined) return null;

  const isDifferent = values[field.id] !== storedValue;
  const keptValue = isDifferent ? formatFieldValue(field, storedValue) : undefined;
  return { ...describeValue(field, values), keptValue };
}

/** `storedValues` is what the step held when the server received the event. */
export function describeStepEvent(
  context: ActivityContext,
  event: FoldedEvent,
  storedValues: StepValues,
): ActivityDescription | null {
  const changes = listFields(context, event)
    .map((field) =>
      event.outcome === "applied"
        ? describeAppliedValue(field, event)
        : describeUnappliedValue(field, event.newValues as StepValues, storedValues),
    )
    .filter((change) => change !== null);
  if (changes.length === 0) return null;

  // A write holds the whole step, and the values that the order has anyway would hide the others.
  const lostChanges = changes.filter((change) => change.keptValue !== undefined);
  const verb = changes.some((change) => change.oldValue !== undefined) ? "edited" : "filled in";
  const action = `${verb} ${getQuotedStepTitle(context, event.entityId)}`;
  return { kind: "step", action, changes: lostChanges.length > 0 ? lostChanges : changes };
}
