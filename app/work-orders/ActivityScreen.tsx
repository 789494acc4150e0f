import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { ActivityFreshness } from "@/components/activity/ActivityFreshness";
import { TimelineList } from "@/components/activity/TimelineList";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState, ErrorState, FilterChip, FilterChipRow, SkeletonList } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { getAssetTitle } from "@/domain/asset";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useActivityDownload, useTimeline } from "@/hooks/activity/useActivity";
import { useInspection } from "@/hooks/useInspection";
import { useNow } from "@/hooks/useNow";
import { useSignedInState } from "@/hooks/useSession";
import { ApiError } from "@/services/api/apiError";
import { getErrorMessage } from "@/services/userError";
import type { Inspection } from "@/services/workOrders/inspection";
import { joinDetails } from "@/utils/formatText";

export function ActivityScreen({ route, navigation }: RootScreenProps<"Activity">): ReactElement {
  const { workOrderId, isUnappliedOnly = false } = route.params;
  const query = useInspection(workOrderId);
  if (!query.data) return <InspectionFallback title="Activity" query={query} />;
  return (
    <OrderActivity
      inspection={query.data}
      isUnappliedOnly={isUnappliedOnly}
      onFilter={(value) => navigation.setParams({ isUnappliedOnly: value })}
    />
  );
}

interface OrderActivityProps {
  inspection: Inspection;
  isUnappliedOnly: boolean;
  onFilter: (isUnappliedOnly: boolean) => void;
}

function OrderActivity({
  inspection,
  isUnappliedOnly,
  onFilter,
}: OrderActivityProps): ReactElement {
  const { workOrder, asset } = inspection;
  const navigation = useNavigation();
  const { syncNow } = useSignedInState().userSession;
  const { query, entries } = useTimeline(inspection);
  const download = useActivityDownload(inspection);
  const nowMs = useNow();
  const unappliedEntries = entries.filter((entry) => entry.outcome !== "applied");

  function renderEmptyState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (workOrder.number === null || query.data) {
      return (
        <EmptyState
          icon="time-outline"
          title="No activity yet"
          message="Changes to this order appear here once they have synced."
          action={{ label: "Sync now", icon: "sync-outline", onPress: syncNow }}
        />
      );
    }
    if (download.error instanceof ApiError && download.error.isUnreachable) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Connect to see the activity"
          message="Once you have opened it, it stays on this phone and opens offline."
          action={{ label: "Try again", icon: "refresh", onPress: download.refetch }}
        />
      );
    }
    if (!download.isError) return <SkeletonList count={4} />;
    return <ErrorState message={getErrorMessage(download.error)} onRetry={download.refetch} />;
  }

  const header = query.data && (
    <>
      <ActivityFreshness
        downloadedAt={query.data.downloadedAt}
        isOutdated={download.isError}
        hasUnsentChanges={inspection.syncState !== "synced"}
        nowMs={nowMs}
        onRetry={download.refetch}
      />
      {unappliedEntries.length > 0 && (
        <FilterChipRow>
          <FilterChip label="All" isSelected={!isUnappliedOnly} onPress={() => onFilter(false)} />
          <FilterChip
            label={`Not applied (${unappliedEntries.length})`}
            icon="ban-outline"
            isSelected={isUnappliedOnly}
            onPress={() => onFilter(true)}
          />
        </FilterChipRow>
      )}
    </>
  );

  return (
    <SignedInScreen
      title="Activity"
      subtitle={joinDetails(formatWorkOrderNumber(workOrder), getAssetTitle(asset))}
      isScrollable={false}
    >
      <TimelineList
        entries={isUnappliedOnly ? unappliedEntries : entries}
        header={header}
        emptyState={renderEmptyState()}
        nowMs={nowMs}
        onOpenEvidence={(entryId) =>
          navigation.navigate("ActivityEvidence", { workOrderId: workOrder.id, entryId })
        }
        onRefresh={syncNow}
      />
    </SignedInScreen>
  );
}
