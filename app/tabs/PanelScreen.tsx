import { useCallback, type ReactElement } from "react";

import type { TabScreenProps } from "@/app/navigation/routes";
import { CardList } from "@/components/lists/CardList";
import { DownloadPlaceholder, DownloadProgress } from "@/components/lists/FirstDownload";
import { PanelEmptyState } from "@/components/panel/PanelEmptyState";
import { PanelTabs } from "@/components/panel/PanelTabs";
import { PanelToolbar } from "@/components/panel/PanelToolbar";
import { WorkOrderCard } from "@/components/panel/WorkOrderCard";
import { ScanActionBar } from "@/components/scan/ScanActionBar";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ErrorState, SkeletonList } from "@/components/ui";
import { canManage } from "@/domain/permissions";
import { usePanel } from "@/hooks/panel/usePanel";
import { useDownloadState } from "@/hooks/useDownloadState";
import { useNow } from "@/hooks/useNow";
import { useWorkspace } from "@/hooks/useSession";
import { EMPTY_PANEL_FILTER } from "@/services/panel/panelFilter";
import type { PanelTab } from "@/services/panel/panelQueries";

export function PanelScreen({ navigation }: TabScreenProps<"Panel">): ReactElement {
  const { actor } = useWorkspace();
  const { view, counts, list, selectTab, changeFilter, toggleSort } = usePanel();
  const download = useDownloadState();
  const nowMs = useNow();
  const isManager = canManage(actor.role);
  const isSearchShown = download.isActiveWorkLoaded || !download.isPartial;

  const openWorkOrder = useCallback(
    (workOrderId: string) => navigation.navigate("WorkOrder", { workOrderId }),
    [navigation],
  );
  const createAction = { label: "New order", onPress: () => navigation.navigate("NewWorkOrder") };

  function isTabDownloaded(tab: PanelTab): boolean {
    return tab === "completed" ? download.isComplete : download.isActiveWorkLoaded;
  }

  function renderEmptyState(): ReactElement {
    if (list.query.isError) return <ErrorState onRetry={list.query.refetch} />;
    if (!isTabDownloaded(view.tab)) return <DownloadPlaceholder download={download} />;
    if (!counts || counts[view.tab] > 0) return <SkeletonList />;
    return (
      <PanelEmptyState
        view={view}
        counts={counts}
        isManager={isManager}
        onSelectTab={selectTab}
        onClearFilter={() => changeFilter(EMPTY_PANEL_FILTER)}
      />
    );
  }

  const header = (
    <>
      <PanelTabs
        getCount={(tab) => (isTabDownloaded(tab) ? counts?.[tab] : undefined)}
        selectedTab={view.tab}
        onSelect={selectTab}
      />
      {isSearchShown && (
        <PanelToolbar
          view={view}
          isManager={isManager}
          onChangeFilter={changeFilter}
          onToggleSort={toggleSort}
        />
      )}
      <DownloadProgress download={download} />
    </>
  );

  return (
    <SignedInScreen
      title="Work orders"
      isScrollable={false}
      footer={
        <ScanActionBar
          onScan={() => navigation.navigate("Scan")}
          createAction={isManager ? createAction : null}
        />
      }
    >
      <CardList
        header={header}
        emptyState={renderEmptyState()}
        data={download.isActiveWorkLoaded ? list.query.data : undefined}
        keyExtractor={(item) => item.workOrder.id}
        renderItem={({ item }) => (
          <WorkOrderCard item={item} actor={actor} nowMs={nowMs} onOpen={openWorkOrder} />
        )}
        onEndReached={list.loadMore}
        onRefresh={download.syncNow}
      />
    </SignedInScreen>
  );
}
