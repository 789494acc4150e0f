export const FIELD_TYPES = ["number", "text", "bool", "choice"] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const MEDIA_TYPES = ["photo", "video"] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export interface FieldDef {
  id: string;
  label: string;
  type: FieldType;
  required: boolean;
  unit?: string;
  /** A number outside `min`..`max` is impossible and is rejected. */
  min?: number;
  max?: number;
  /** A number outside `passMin`..`passMax` is accepted and fails the work order. */
  passMin?: number;
  passMax?: number;
  options?: string[];
  /** On a bool field: the value `false` fails the work order. */
  passCheck?: boolean;
}

export interface EvidenceDef {
  id: string;
  mediaType: MediaType;
  hint: string;
  minCount: number;
}

export interface TemplateStep {
  id: string;
  order: number;
  title: string;
  instructions: string;
  fields: FieldDef[];
  evidence: EvidenceDef[];
}

export type FieldValue = string | number | boolean;

/** Values of one step, keyed by field ID. */
export type StepValues = Record<string, FieldValue>;

/** The part of a step result that the rules read. */
export interface StepAnswers {
  stepId: string;
  values: StepValues;
  /**
   * Text that failed validation, keyed by field ID. It exists only on the device, and leaves the
   * step incomplete even when the field is optional.
   */
  rejectedInputs?: Record<string, string>;
}

/** The part of an evidence record that the completeness rules read. */
export interface SlotEvidence {
  stepId: string;
  slotId: string;
  deletedAt: string | null;
}

export function indexAnswersByStepId<Answers extends StepAnswers>(
  stepResults: readonly Answers[],
): Map<string, Answers> {
  return new Map(stepResults.map((stepResult) => [stepResult.stepId, stepResult]));
}
