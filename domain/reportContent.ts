import type { SlotEvidence, StepAnswers } from "./checklist";
import type { Mark } from "./drawing";

/** The results that a report shows. */
export interface ReportContent {
  workOrder: {
    assetId: string;
    rootCauseId: string | null;
    diagnosisNotes: string;
    flagged: boolean;
  };
  stepResults: readonly StepAnswers[];
  evidence: readonly (SlotEvidence & { id: string; sha256: string; marks: readonly Mark[] })[];
}

/** Compares by UTF-16 code unit, which gives the same order in every locale and runtime. */
function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/**
 * Serializes the results in a canonical order. The SHA-256 of this text, as UTF-8, is the
 * `reportDigest` of a close: the server refuses the close when its own data gives another digest.
 */
export function serializeReportContent(content: ReportContent): string {
  const { assetId, rootCauseId, diagnosisNotes, flagged } = content.workOrder;

  const values = content.stepResults
    .flatMap(({ stepId, values: stepValues }) =>
      Object.entries(stepValues).map((entry) => JSON.stringify([stepId, ...entry])),
    )
    .sort(compareText);

  const evidence = content.evidence
    .filter((item) => item.deletedAt === null)
    .map(({ id, stepId, slotId, sha256, marks }) =>
      JSON.stringify([id, stepId, slotId, sha256, marks.map(({ tool, points }) => [tool, points])]),
    )
    .sort(compareText);

  const header = JSON.stringify([assetId, rootCauseId, diagnosisNotes, flagged]);
  return [header, ...values, ...evidence].join("\n");
}
