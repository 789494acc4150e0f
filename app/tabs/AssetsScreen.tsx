import { useCallback, useState, type ReactElement } from "react";

import type { TabScreenProps } from "@/app/navigation/routes";
import { AssetCard } from "@/components/assets/AssetCard";
import { AssetListToolbar } from "@/components/assets/AssetListToolbar";
import { CardList } from "@/components/lists/CardList";
import { DownloadPlaceholder, DownloadProgress } from "@/components/lists/FirstDownload";
import { NoMatchCard } from "@/components/lists/NoMatchCard";
import { ScanActionBar } from "@/components/scan/ScanActionBar";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState, ErrorState, SkeletonList } from "@/components/ui";
import { canManage } from "@/domain/permissions";
import { useAssetCount, useAssetList } from "@/hooks/assets/useAssets";
import { useDownloadState } from "@/hooks/useDownloadState";
import { useWorkspace } from "@/hooks/useSession";
import type { AssetFilter } from "@/services/assets/assetQueries";

const EMPTY_FILTER: AssetFilter = { searchText: "", kind: null };

export function AssetsScreen({ navigation }: TabScreenProps<"Assets">): ReactElement {
  const isManager = canManage(useWorkspace().actor.role);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { query, loadMore } = useAssetList(filter);
  const assetCount = useAssetCount(filter);
  const download = useDownloadState();

  const openAsset = useCallback(
    (assetId: string) => navigation.navigate("AssetDetail", { assetId }),
    [navigation],
  );
  const openImport = isManager ? () => navigation.navigate("AssetImport") : undefined;
  const createAction = { label: "New asset", onPress: () => navigation.navigate("AssetForm") };

  function renderEmptyState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!download.isComplete) return <DownloadPlaceholder download={download} />;
    if (assetCount !== 0) return <SkeletonList />;
    if (filter.searchText.trim() !== "" || filter.kind !== null) {
      return (
        <NoMatchCard
          title="No matching assets"
          message="Search by serial, brand, model, name, location or customer."
          action={{ label: "Show all assets", onPress: () => setFilter(EMPTY_FILTER) }}
        />
      );
    }
    return (
      <EmptyState
        icon="cube-outline"
        title="No assets yet"
        message={
          isManager
            ? "Tap New asset to register one, or import your whole list."
            : "Equipment and parts appear here once a manager registers them."
        }
        action={
          openImport && { label: "Import assets", icon: "download-outline", onPress: openImport }
        }
      />
    );
  }

  const header = (
    <>
      <DownloadProgress download={download} />
      <AssetListToolbar
        filter={filter}
        assetCount={assetCount ?? 0}
        onChangeFilter={setFilter}
        onImport={openImport}
      />
    </>
  );

  return (
    <SignedInScreen
      title="Assets"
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
        data={query.data}
        keyExtractor={(asset) => asset.id}
        renderItem={({ item }) => <AssetCard asset={item} onOpen={openAsset} />}
        onEndReached={loadMore}
        onRefresh={download.syncNow}
      />
    </SignedInScreen>
  );
}
