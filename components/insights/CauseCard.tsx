import type { ReactElement } from "react";

import { Text } from "@/components/ui";
import { getLeadingCauses, type RankedCause } from "@/services/insights/failureRanking";
import type { Insights } from "@/services/insights/loadInsights";
import { formatShare } from "@/utils/formatShare";
import { joinDetails } from "@/utils/formatText";

import { ExpandableRows } from "./ExpandableRows";
import { FigureRow } from "./FigureRow";
import { InsightCard, type OpenOrders } from "./InsightCard";
import { ParetoChart } from "./ParetoChart";
import { getParetoColumns, toParetoColumn, type ParetoColumn } from "./paretoColumns";

function describeRanking(causes: readonly RankedCause[]): string {
  const definition = "Failures by root cause, most frequent first.";
  const leadingCauses = getLeadingCauses(causes);
  if (leadingCauses.length === causes.length) return definition;

  const share = formatShare(leadingCauses.at(-1)?.cumulativeShare ?? 0);
  const verb = leadingCauses.length === 1 ? "accounts" : "account";
  return `${definition} ${leadingCauses.length} of ${causes.length} causes ${verb} for ${share}.`;
}

interface CauseCardProps {
  insights: Insights;
  onOpenOrders: OpenOrders;
}

export function CauseCard({ insights, onOpenOrders }: CauseCardProps): ReactElement {
  const { causes, failureCount: totalCount } = insights;
  const openColumn = ({ title, rootCauseIds }: ParetoColumn): void =>
    onOpenOrders(title, { type: "causes", rootCauseIds });

  return (
    <InsightCard title="Top causes" definition={describeRanking(causes)}>
      <ParetoChart columns={getParetoColumns(causes)} onSelect={openColumn} />
      <ExpandableRows>
        {causes.map((cause) => {
          const { rootCause, failureCount, cumulativeShare } = cause;
          const description = joinDetails(
            rootCause.code,
            formatShare(failureCount / totalCount),
            `cumulative ${formatShare(cumulativeShare)}`,
          );
          return (
            <FigureRow
              key={rootCause.id}
              title={rootCause.label}
              failureCount={failureCount}
              description={description}
              onPress={() => openColumn(toParetoColumn(cause))}
            >
              <Text variant="footnote" color="textMuted">
                {description}
              </Text>
            </FigureRow>
          );
        })}
      </ExpandableRows>
    </InsightCard>
  );
}
