import type { ReactElement } from "react";

import { AssetThumbnail } from "@/components/assets/AssetThumbnail";
import { Notice, Text } from "@/components/ui";
import { getAssetTitle } from "@/domain/asset";
import { MIN_REPEAT_FAILURE_COUNT, type RepeatFailures } from "@/services/insights/loadInsights";
import { formatDate } from "@/utils/formatDate";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

import { ExpandableRows } from "./ExpandableRows";
import { FigureRow } from "./FigureRow";
import { InsightCard, type OpenOrders } from "./InsightCard";

const NO_BREAK_SPACE = "\u00a0";

function describeRanking({ repeatAssets, repeatAssetCount }: RepeatFailures): string {
  const definition = `Assets with ${MIN_REPEAT_FAILURE_COUNT} or more failures in this period.`;
  if (repeatAssetCount <= repeatAssets.length) return definition;
  return `${definition} These are the top ${repeatAssets.length} of ${formatNumber(repeatAssetCount)}.`;
}

interface RepeatAssetCardProps {
  insights: RepeatFailures;
  nowMs: number;
  onOpenOrders: OpenOrders;
}

export function RepeatAssetCard({
  insights,
  nowMs,
  onOpenOrders,
}: RepeatAssetCardProps): ReactElement {
  return (
    <InsightCard title="Repeat failures" definition={describeRanking(insights)}>
      {insights.repeatAssetCount === 0 && (
        <Notice tone="success" message="No asset failed more than once." />
      )}
      <ExpandableRows>
        {insights.repeatAssets.map(({ asset, failureCount, lastFailedAt }) => {
          const title = getAssetTitle(asset);
          const lastFailure = `last ${formatDate(lastFailedAt, nowMs)}`;
          const description = joinDetails(asset.serial, lastFailure.replace(/ /g, NO_BREAK_SPACE));
          return (
            <FigureRow
              key={asset.id}
              title={title}
              failureCount={failureCount}
              description={description}
              leading={<AssetThumbnail asset={asset} size={40} />}
              onPress={() => onOpenOrders(title, { type: "asset", assetId: asset.id })}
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
