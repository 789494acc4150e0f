import { MEDIA_TYPES, type FieldDef, type FieldType, type MediaType } from "@/domain/checklist";
import type { StepStatus } from "@/domain/stepStatus";
import { getDistinctValues } from "@/utils/collections";
import { formatCount } from "@/utils/formatNumber";

const MAX_NAMED_FIELD_COUNT = 3;

const FIELD_NOUNS: Record<FieldType, string> = {
  number: "reading",
  bool: "check",
  choice: "check",
  text: "note",
};

/** Returns, for example, `["2 readings", "1 check"]`. */
export function formatFieldCounts(fields: readonly FieldDef[]): string[] {
  const nouns = fields.map((field) => FIELD_NOUNS[field.type]);
  return getDistinctValues(nouns).map((noun) =>
    formatCount(nouns.filter((other) => other === noun).length, noun),
  );
}

/** Returns, for example, `["2 photos", "1 video"]`. */
export function formatMediaCounts(items: readonly { mediaType: MediaType }[]): string[] {
  return MEDIA_TYPES.flatMap((mediaType) => {
    const count = items.filter((item) => item.mediaType === mediaType).length;
    return count === 0 ? [] : [formatCount(count, mediaType)];
  });
}

function formatMissingMedia({ missingEvidence }: StepStatus): string[] {
  return formatMediaCounts(
    missingEvidence.flatMap(({ slot, missingCount }) =>
      Array.from({ length: missingCount }, () => slot),
    ),
  );
}

/** Returns, for example, `1 reading and 1 photo to go`. */
export function describeRemainingWork(status: StepStatus): string {
  const parts = [...formatFieldCounts(status.missingFields), ...formatMissingMedia(status)];
  const leadingParts = parts.slice(0, -1).join(", ");
  return `${leadingParts && `${leadingParts} and `}${parts.at(-1)} to go`;
}

/** Lowers the first letter for use inside a sentence, unless it starts a word such as `DC`. */
function lowerFirstLetter(label: string): string {
  return label.replace(/^[A-Z](?=[a-z]+\b)/, (letter) => letter.toLowerCase());
}

/** Returns, for example, `Still needed: control voltage, 1 photo`. Null for a complete step. */
export function describeMissingInputs(status: StepStatus): string | null {
  if (status.isComplete) return null;

  const labels = status.missingFields.map((field) => lowerFirstLetter(field.label));
  const unnamedCount = labels.length - MAX_NAMED_FIELD_COUNT;
  const parts = [
    ...labels.slice(0, MAX_NAMED_FIELD_COUNT),
    ...(unnamedCount > 0 ? [formatCount(unnamedCount, "more answer")] : []),
    ...formatMissingMedia(status),
  ];
  return `Still needed: ${parts.join(", ")}`;
}
