import { PRIORITY_APPEARANCE } from "@/constants/labels";
import type { AuditEvent, WorkOrderWrite } from "@/services/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { formatCause } from "@/utils/formatInspection";
import { formatRecurrence } from "@/utils/formatRecurrence";
import { capitalizeFirstLetter } from "@/utils/formatText";

import {
  getMemberName,
  type ActivityContext,
  type ActivityDescription,
  type ValueChange,
} from "./activityEntry";
import { isDiagnosisEdit } from "./foldAutosaves";

type OrderValues = Partial<WorkOrderWrite>;

interface OrderField {
  name: keyof OrderValues;
  label: string;
  /** Returns a falsy value when the field is empty. */
  format(values: OrderValues, context: ActivityContext): string | null | undefined;
}

const ORDER_FIELDS: OrderField[] = [
  {
    name: "assigneeUid",
    label: "Assignee",
    format: ({ assigneeUid }, context) => assigneeUid && getMemberName(context, assigneeUid),
  },
  {
    name: "groupId",
    label: "Group",
    format: ({ groupId }, { groups }) => groups.find(({ id }) => id === groupId)?.name,
  },
  {
    name: "priority",
    label: "Priority",
    format: ({ priority }) => priority && PRIORITY_APPEARANCE[priority].label,
  },
  {
    name: "deadline",
    label: "Deadline",
    format: ({ deadline }, { nowMs }) =>
      deadline && capitalizeFirstLetter(formatDateTime(deadline, nowMs)),
  },
  {
    name: "recurrence",
    label: "Repeats",
    format: ({ recurrence }) => recurrence && formatRecurrence(recurrence),
  },
  { name: "description", label: "Description", format: ({ description }) => description },
  { name: "flagged", label: "Flag", format: ({ flagged }) => (flagged ? "Failed" : null) },
  {
    name: "rootCauseId",
    label: "Root cause",
    format: ({ rootCauseId }, { rootCauses }) => {
      const rootCause = rootCauses.find(({ id }) => id === rootCauseId);
      return rootCause && formatCause(rootCause);
    },
  },
  { name: "diagnosisNotes", label: "Notes", format: ({ diagnosisNotes }) => diagnosisNotes },
  {
    name: "signatures",
    label: "Signed by",
    format: ({ signatures }) => signatures?.map(({ name }) => name).join(", "),
  },
];

function listChanges(
  context: ActivityContext,
  event: AuditEvent,
  storedValues: OrderValues,
): ValueChange[] {
  const isApplied = event.outcome === "applied";
  const previousValues = isApplied ? (event.oldValues ?? {}) : storedValues;

  return ORDER_FIELDS.filter(({ name }) => name in event.newValues).flatMap(({ label, format }) => {
    const newValue = format(event.newValues, context) || undefined;
    const previousValue = format(previousValues, context) || undefined;
    const isUnchanged = newValue === previousValue;
    if (isUnchanged && (isApplied || newValue === undefined)) return [];

    const change = { label, newValue: newValue ?? "None" };
    if (isUnchanged) return [change];
    return [{ ...change, [isApplied ? "oldValue" : "keptValue"]: previousValue }];
  });
}

function describeAction(
  { workOrder }: ActivityContext,
  event: AuditEvent,
): Pick<ActivityDescription, "kind" | "action"> {
  const values: OrderValues = event.newValues;
  if (values.assetId) {
    // The server creates the next order of a series in the name of whoever closed the last one.
    const isRecurrence = event.actorUid !== workOrder.createdBy;
    const action = isRecurrence ? "closed the order that this one repeats" : "created the order";
    return { kind: "creation", action };
  }
  if (values.status === "completed") return { kind: "close", action: "closed the order" };
  if (values.status === "in_progress") return { kind: "start", action: "started the order" };
  if (isDiagnosisEdit(event)) return { kind: "diagnosis", action: "recorded the diagnosis" };
  if ("assigneeUid" in values || "groupId" in values) {
    return { kind: "assignment", action: "changed the assignment" };
  }
  if ("flagged" in values) {
    return { kind: "flag", action: values.flagged ? "flagged the order" : "removed the flag" };
  }
  return { kind: "edit", action: "edited the order" };
}

/** `storedValues` is what the order held when the server received the event. */
export function describeWorkOrderEvent(
  context: ActivityContext,
  event: AuditEvent,
  storedValues: OrderValues,
): ActivityDescription {
  return { ...describeAction(context, event), changes: listChanges(context, event, storedValues) };
}
