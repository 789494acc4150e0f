import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { getDiscardWarning } from "@/components/sync/describeQueueItem";
import { OrganizationQueueNotices } from "@/components/sync/OrganizationQueueNotices";
import { QueueList } from "@/components/sync/QueueList";
import { QueueSummaryCard } from "@/components/sync/QueueSummaryCard";
import type { RefusalActions } from "@/components/sync/RefusedItemCard";
import type { ReopenedOrderActions } from "@/components/sync/ReopenedOrderNotice";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { Dialog, EmptyState, ErrorState, Notice, SkeletonList } from "@/components/ui";
import { useQueueCommands } from "@/hooks/useQueueCommands";
import { useQueueSummary } from "@/hooks/useQueueSummary";
import { useSignedInState } from "@/hooks/useSession";
import { usePendingEntries, useSyncHistory } from "@/hooks/useSyncQueue";
import type { QueueItem } from "@/services/database/queueItems";

const FRAME = { title: "Sync queue", syncIndicator: "none" } as const;

export function SyncQueueScreen(): ReactElement {
  const navigation = useNavigation();
  const { userSession, orgId } = useSignedInState();
  const commands = useQueueCommands();
  const summary = useQueueSummary();
  const pending = usePendingEntries();
  const history = useSyncHistory();
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);

  if (!pending.query.data || !history.data) {
    const reload = (): Promise<unknown> =>
      Promise.all([pending.query.refetch(), history.refetch()]);
    return (
      <SignedInScreen {...FRAME}>
        {pending.query.isError || history.isError ? (
          <ErrorState onRetry={reload} />
        ) : (
          <SkeletonList />
        )}
      </SignedInScreen>
    );
  }

  const refusalActions: RefusalActions & ReopenedOrderActions = {
    selectedOrgId: orgId,
    onSwitchOrganization: commands.switchOrganization,
    onDismissWithdrawnClose: commands.dismissWithdrawnClose,
    onOpenWorkOrder: (workOrderId) => navigation.navigate("WorkOrder", { workOrderId }),
    onEditAsset: (assetId) => navigation.navigate("AssetForm", { assetId }),
    onUseExistingAsset: commands.switchToExistingAsset,
    onDismiss: commands.discardItems,
    onRequestDiscard: setItemToDiscard,
  };

  const hasItemError = pending.query.data.some(({ item }) => item.lastError !== null);
  const header = (
    <>
      <QueueSummaryCard
        summary={summary}
        syncState={history.data.syncState}
        onRetry={commands.retryNow}
      />
      {summary.errorMessage !== null && !hasItemError && (
        <Notice
          tone="primary"
          icon="cloud-offline-outline"
          message={`${summary.errorMessage} Torquemark keeps trying by itself.`}
        />
      )}
      <OrganizationQueueNotices
        organizations={summary.organizations}
        selectedOrgId={orgId}
        onSwitch={refusalActions.onSwitchOrganization}
        onSetUpTwoFactor={() => navigation.navigate("TwoFactor")}
      />
    </>
  );

  return (
    <SignedInScreen {...FRAME} isScrollable={false}>
      <QueueList
        reopenedWorkOrders={summary.reopenedWorkOrders}
        pendingEntries={pending.query.data}
        syncedItems={history.data.itemsSentToday}
        refusalActions={refusalActions}
        header={header}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="The queue is empty"
            message="What you do without a connection waits here, and is sent when the signal returns."
          />
        }
        onEndReached={pending.loadMore}
        onRefresh={userSession.syncNow}
      />
      {itemToDiscard && (
        <Dialog
          isVisible
          icon="trash-outline"
          tone="danger"
          title="Discard this item?"
          message={getDiscardWarning(itemToDiscard)}
          actions={[
            {
              label: "Discard item",
              variant: "danger",
              onPress: () =>
                commands.discardItems([itemToDiscard]).then(() => setItemToDiscard(null)),
            },
          ]}
          closeLabel="Keep it"
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </SignedInScreen>
  );
}
