import type { TemplateStep } from "@/domain/checklist";
import type { ClosedContent } from "@/services/database/closeAttempts";
import { getStepValues } from "@/services/workOrders/stepState";
import { formatFieldValue } from "@/utils/formatInspection";
import { formatCount } from "@/utils/formatNumber";

function listValueChanges(
  step: TemplateStep,
  before: ClosedContent,
  after: ClosedContent,
): string[] {
  const oldValues = getStepValues(before, step.id);
  const newValues = getStepValues(after, step.id);
  return step.fields
    .filter(({ id }) => oldValues[id] !== newValues[id])
    .map((field) => {
      const oldText = formatFieldValue(field, oldValues[field.id]);
      return `${field.label}: ${oldText} → ${formatFieldValue(field, newValues[field.id])}`;
    });
}

function listEvidenceChanges(
  step: TemplateStep,
  before: ClosedContent,
  after: ClosedContent,
): string[] {
  const getMarksById = ({ evidence }: ClosedContent): Map<string, string> =>
    new Map(
      evidence
        .filter((item) => item.stepId === step.id)
        .map(({ id, marks }) => [
          id,
          JSON.stringify(marks.map((mark) => [mark.tool, mark.points])),
        ]),
    );
  const oldMarks = getMarksById(before);
  const newMarks = getMarksById(after);

  const idsByChange = {
    added: [...newMarks.keys()].filter((id) => !oldMarks.has(id)),
    removed: [...oldMarks.keys()].filter((id) => !newMarks.has(id)),
    "drawn on": [...newMarks.keys()].filter(
      (id) => oldMarks.has(id) && oldMarks.get(id) !== newMarks.get(id),
    ),
  };
  return Object.entries(idsByChange)
    .filter(([, ids]) => ids.length > 0)
    .map(([change, ids]) => {
      const count = formatCount(ids.length, "photo or video", "photos or videos");
      return `${step.title}: ${count} ${change}`;
    });
}

/** Describes, for the user, how the current results differ from those of a withdrawn report. */
export function listReportChanges(
  steps: readonly TemplateStep[],
  before: ClosedContent,
  after: ClosedContent,
): string[] {
  const { workOrder } = after;
  const flagChange = workOrder.flagged ? "flagged the order as failed" : "removed the failed flag";
  const orderChanges = [
    ["assetId", "The order now belongs to another asset"],
    ["rootCauseId", "The root cause changed"],
    ["diagnosisNotes", "The diagnosis notes changed"],
    ["flagged", `A manager ${flagChange}`],
  ] as const;

  return [
    ...steps.flatMap((step) => [
      ...listValueChanges(step, before, after),
      ...listEvidenceChanges(step, before, after),
    ]),
    ...orderChanges
      .filter(([name]) => before.workOrder[name] !== workOrder[name])
      .map(([, description]) => description),
  ];
}
