import { useState, type ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { AssetDetailsCard } from "@/components/assets/AssetDetailsCard";
import { AssetPhoto } from "@/components/assets/AssetPhoto";
import { AssetUnavailable } from "@/components/assets/AssetUnavailable";
import { ActiveWorkOrders, AssetHistory } from "@/components/assets/AssetWorkOrders";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { AssetTrends } from "@/components/trends/AssetTrends";
import { ActionBar, Button, Dialog, IconButton } from "@/components/ui";
import { ASSET_KIND_APPEARANCE } from "@/constants/labels";
import { getAssetTitle } from "@/domain/asset";
import { canManage } from "@/domain/permissions";
import { useActiveWorkOrders, useAsset } from "@/hooks/assets/useAssets";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { joinDetails } from "@/utils/formatText";

export function AssetDetailScreen({
  navigation,
  route,
}: RootScreenProps<"AssetDetail">): ReactElement {
  const { assetId } = route.params;
  const isManager = canManage(useWorkspace().actor.role);
  const { syncNow } = useSignedInState().userSession;
  const assetQuery = useAsset(assetId);
  const { data: activeItems = [], isPending } = useActiveWorkOrders(assetId);
  const [isNoOrderDialogOpen, setIsNoOrderDialogOpen] = useState(false);

  const asset = assetQuery.data;
  if (!asset) return <AssetUnavailable query={assetQuery} />;

  const openWorkOrder = (workOrderId: string): void =>
    navigation.navigate("WorkOrder", { workOrderId });
  const openNewWorkOrder = (): void => navigation.navigate("NewWorkOrder", { assetId });

  function openMostUrgentWorkOrder(): void {
    const [mostUrgent] = activeItems;
    if (mostUrgent) openWorkOrder(mostUrgent.workOrder.id);
    else if (isManager) openNewWorkOrder();
    else setIsNoOrderDialogOpen(true);
  }

  return (
    <SignedInScreen
      title={getAssetTitle(asset)}
      subtitle={joinDetails(ASSET_KIND_APPEARANCE[asset.kind].label, asset.location)}
      right={
        isManager && (
          <IconButton
            icon="create-outline"
            label="Edit asset"
            onPress={() => navigation.navigate("AssetForm", { assetId })}
          />
        )
      }
      onRefresh={syncNow}
      footer={
        <ActionBar>
          <Button
            label="Open work order"
            icon="clipboard-outline"
            isBusy={isPending}
            onPress={openMostUrgentWorkOrder}
          />
        </ActionBar>
      }
    >
      {asset.photoPath !== null && <AssetPhoto source={{ mediaPath: asset.photoPath }} />}
      <AssetDetailsCard asset={asset} />
      <ActiveWorkOrders
        items={activeItems}
        onOpen={openWorkOrder}
        onCreate={isManager ? openNewWorkOrder : undefined}
      />
      <AssetTrends assetId={assetId} onOpen={openWorkOrder} />
      <AssetHistory assetId={assetId} onOpen={openWorkOrder} />
      <Dialog
        isVisible={isNoOrderDialogOpen}
        icon="clipboard-outline"
        title="No work order assigned"
        message="You have no active work order for this asset. Ask a manager to assign one."
        onClose={() => setIsNoOrderDialogOpen(false)}
      />
    </SignedInScreen>
  );
}
