import { sumFailures, type RankedCause } from "@/services/insights/failureRanking";
import { formatCause } from "@/utils/formatInspection";
import { formatCount } from "@/utils/formatNumber";

/** Six columns are still 48 points wide each on a 360-point screen. */
const MAX_COLUMN_COUNT = 6;

export interface ParetoColumn {
  /** Short enough for the axis. */
  label: string;
  title: string;
  rootCauseIds: string[];
  failureCount: number;
  cumulativeShare: number;
}

export function toParetoColumn({ rootCause, ...figures }: RankedCause): ParetoColumn {
  const { id, code } = rootCause;
  return { label: code, title: formatCause(rootCause), rootCauseIds: [id], ...figures };
}

/** When the causes do not all fit, the last column sums those that have none of their own. */
export function getParetoColumns(causes: readonly RankedCause[]): ParetoColumn[] {
  if (causes.length <= MAX_COLUMN_COUNT) return causes.map(toParetoColumn);

  const otherCauses = causes.slice(MAX_COLUMN_COUNT - 1);
  return [
    ...causes.slice(0, MAX_COLUMN_COUNT - 1).map(toParetoColumn),
    {
      label: "Other",
      title: formatCount(otherCauses.length, "other cause"),
      rootCauseIds: otherCauses.map(({ rootCause }) => rootCause.id),
      failureCount: sumFailures(otherCauses),
      cumulativeShare: 1,
    },
  ];
}
