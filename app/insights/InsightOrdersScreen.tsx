import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { InsightOrderCard } from "@/components/insights/InsightOrderCard";
import { CardList } from "@/components/lists/CardList";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState, ErrorState, SectionTitle, SkeletonList } from "@/components/ui";
import { useInsightOrders } from "@/hooks/insights/useInsights";
import { useNow } from "@/hooks/useNow";
import { useSignedInState } from "@/hooks/useSession";
import { formatCount } from "@/utils/formatNumber";

export function InsightOrdersScreen({
  navigation,
  route,
}: RootScreenProps<"InsightOrders">): ReactElement {
  const { title, filter, dayCount } = route.params;
  const { query, loadMore, totalCount = 0 } = useInsightOrders(dayCount, filter);
  const { syncNow } = useSignedInState().userSession;
  const nowMs = useNow();

  function renderEmptyState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <SkeletonList />;
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No orders in this period"
        action={{ label: "Back to Insights", onPress: () => navigation.goBack() }}
      />
    );
  }

  const summary = `${formatCount(totalCount, "order")}, latest first`;
  return (
    <SignedInScreen title={title} subtitle={`Last ${dayCount} days`} isScrollable={false}>
      <CardList
        header={totalCount > 0 && <SectionTitle>{summary}</SectionTitle>}
        emptyState={renderEmptyState()}
        data={query.data}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <InsightOrderCard
            order={item}
            nowMs={nowMs}
            onPress={() => navigation.navigate("WorkOrder", { workOrderId: item.id })}
          />
        )}
        onEndReached={loadMore}
        onRefresh={syncNow}
      />
    </SignedInScreen>
  );
}
