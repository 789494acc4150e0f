import { ROOT_CAUSE_CATEGORIES, type RootCauseCategory } from "@/domain/rootCause";
import type { RootCause } from "@/services/api/types";

/** The share of failures that the leading causes of a Pareto chart must reach. */
const PARETO_SHARE = 0.8;

export interface CauseCount {
  rootCause: RootCause;
  failureCount: number;
}

export interface RankedCause extends CauseCount {
  /** From 0 to 1: the share of all failures that this cause and those before it have. */
  cumulativeShare: number;
}

export interface CategoryCount {
  category: RootCauseCategory;
  failureCount: number;
}

export function sumFailures(counts: readonly { failureCount: number }[]): number {
  return counts.reduce((total, { failureCount }) => total + failureCount, 0);
}

/** Sorts the most frequent cause first. Ties sort by code. */
export function rankCauses(causeCounts: readonly CauseCount[]): RankedCause[] {
  const totalCount = sumFailures(causeCounts);
  const sortedCounts = [...causeCounts].sort(
    (first, second) =>
      second.failureCount - first.failureCount ||
      first.rootCause.code.localeCompare(second.rootCause.code),
  );

  let cumulativeCount = 0;
  return sortedCounts.map((causeCount) => {
    cumulativeCount += causeCount.failureCount;
    return { ...causeCount, cumulativeShare: cumulativeCount / totalCount };
  });
}

/** Returns the fewest causes that together reach `PARETO_SHARE`. */
export function getLeadingCauses(causes: readonly RankedCause[]): RankedCause[] {
  return causes.slice(0, causes.findIndex((cause) => cause.cumulativeShare >= PARETO_SHARE) + 1);
}

/** Returns every category, also one with no failure, the most frequent first. */
export function rankCategories(causeCounts: readonly CauseCount[]): CategoryCount[] {
  return ROOT_CAUSE_CATEGORIES.map((category) => ({
    category,
    failureCount: sumFailures(
      causeCounts.filter(({ rootCause }) => rootCause.category === category),
    ),
  })).sort((first, second) => second.failureCount - first.failureCount);
}
