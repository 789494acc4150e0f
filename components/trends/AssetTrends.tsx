import { useState, type ReactElement } from "react";

import { Button, ErrorState, SectionTitle } from "@/components/ui";
import { useTrends } from "@/hooks/insights/useTrends";
import { useNow } from "@/hooks/useNow";

import { ReadingsSheet } from "./ReadingsSheet";
import { TrendCard } from "./TrendCard";

/** Keeps the history below the charts within a short scroll. */
const COLLAPSED_TREND_COUNT = 2;

interface AssetTrendsProps {
  assetId: string;
  onOpen: (workOrderId: string) => void;
}

/** A chart for each measurement of the asset. It renders nothing until there is a reading. */
export function AssetTrends({ assetId, onOpen }: AssetTrendsProps): ReactElement | null {
  const { data: trends = [], isError, refetch } = useTrends(assetId);
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedTrend = trends.find(({ key }) => key === selectedKey);

  if (isError) return <ErrorState title="The trends didn’t load" onRetry={refetch} />;
  if (trends.length === 0) return null;
  return (
    <>
      <SectionTitle>Trends</SectionTitle>
      {(isExpanded ? trends : trends.slice(0, COLLAPSED_TREND_COUNT)).map((trend) => (
        <TrendCard
          key={trend.key}
          trend={trend}
          nowMs={nowMs}
          onPress={() => setSelectedKey(trend.key)}
        />
      ))}
      {trends.length > COLLAPSED_TREND_COUNT && (
        <Button
          variant="secondary"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={isExpanded ? "Show fewer" : `Show all ${trends.length} measurements`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {selectedTrend && (
        <ReadingsSheet
          trend={selectedTrend}
          nowMs={nowMs}
          onOpenWorkOrder={onOpen}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}
