import { useState, type ReactElement } from "react";

import type { TabScreenProps } from "@/app/navigation/routes";
import { CategoryCard } from "@/components/insights/CategoryCard";
import { CauseCard } from "@/components/insights/CauseCard";
import { ClosingSummary } from "@/components/insights/ClosingSummary";
import type { OpenOrders } from "@/components/insights/InsightCard";
import { RepeatAssetCard } from "@/components/insights/RepeatAssetCard";
import { DownloadPlaceholder, DownloadProgress } from "@/components/lists/FirstDownload";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ChoiceGroup, EmptyState, ErrorState, Notice, SkeletonList } from "@/components/ui";
import { useInsights } from "@/hooks/insights/useInsights";
import { useDownloadState } from "@/hooks/useDownloadState";
import { useNow } from "@/hooks/useNow";
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from "@/services/insights/insightConditions";

const PERIOD_CHOICES = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen({ navigation }: TabScreenProps<"Insights">): ReactElement {
  const [dayCount, setDayCount] = useState<PeriodDayCount>(90);
  const query = useInsights(dayCount);
  const download = useDownloadState();
  const nowMs = useNow();

  const openOrders: OpenOrders = (title, filter) =>
    navigation.navigate("InsightOrders", { title, filter, dayCount });

  function renderContent(): ReactElement {
    const insights = query.data;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!insights) return <SkeletonList />;
    if (insights.closedCount === 0 && !download.isComplete) {
      return <DownloadPlaceholder download={download} />;
    }
    if (insights.closedCount === 0) {
      // A placeholder belongs to another period or to the partial download.
      if (query.isPlaceholderData) return <SkeletonList />;
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={`No orders closed in ${dayCount} days`}
          message="Causes, repeat failures and the on-time rate appear here as your team closes orders."
          action={
            dayCount < 365 ? { label: "Show 365 days", onPress: () => setDayCount(365) } : undefined
          }
        />
      );
    }

    return (
      <>
        {!download.isComplete && (
          <Notice message="These figures are incomplete until the history has downloaded." />
        )}
        <ClosingSummary insights={insights} nowMs={nowMs} onOpenOrders={openOrders} />
        {insights.failureCount === 0 ? (
          <Notice
            tone="success"
            title="No failures"
            message="Every order in this period was closed with “No fault found”."
          />
        ) : (
          <>
            <CategoryCard insights={insights} onOpenOrders={openOrders} />
            <CauseCard insights={insights} onOpenOrders={openOrders} />
            <RepeatAssetCard insights={insights} nowMs={nowMs} onOpenOrders={openOrders} />
          </>
        )}
      </>
    );
  }

  return (
    <SignedInScreen title="Insights" onRefresh={download.syncNow}>
      <ChoiceGroup
        label="Period"
        choices={PERIOD_CHOICES}
        value={dayCount}
        onChange={setDayCount}
      />
      <DownloadProgress download={download} />
      {renderContent()}
    </SignedInScreen>
  );
}
