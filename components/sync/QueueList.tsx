import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, SectionTitle, useRefreshControl } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import type { PendingEntry } from "@/hooks/useSyncQueue";
import { isClosedElsewhere, type QueueItem } from "@/services/database/queueItems";
import type { Labeled, SyncedItem } from "@/services/sync/queueQueries";
import type { ReopenedWorkOrder } from "@/services/sync/reopenedWorkOrders";

import { PendingItemCard, SyncedItemCard } from "./QueueItemCard";
import { RefusedItemCard, type RefusalActions } from "./RefusedItemCard";
import { ReopenedOrderNotice, type ReopenedOrderActions } from "./ReopenedOrderNotice";

type QueueRow = { key: string } & (
  | { type: "title"; title: string }
  | { type: "dismissAll"; items: QueueItem[] }
  | { type: "reopened"; workOrder: ReopenedWorkOrder }
  | { type: "refused" | "pending"; entry: PendingEntry }
  | { type: "synced"; item: Labeled<SyncedItem> }
);

function buildSection(title: string | null, rows: QueueRow[]): QueueRow[] {
  if (title === null || rows.length === 0) return rows;
  return [{ key: title, type: "title", title }, ...rows];
}

function buildRows(
  reopenedWorkOrders: readonly ReopenedWorkOrder[],
  pendingEntries: readonly PendingEntry[],
  syncedItems: readonly Labeled<SyncedItem>[],
): QueueRow[] {
  const buildEntryRows = (type: "refused" | "pending"): QueueRow[] =>
    pendingEntries
      .filter(({ item }) => item.isRefused === (type === "refused"))
      .map((entry) => ({ key: `${type}-${entry.item.id}`, type, entry }));
  const refusedRows = [
    ...reopenedWorkOrders.map((workOrder): QueueRow => ({
      key: workOrder.id,
      type: "reopened",
      workOrder,
    })),
    ...buildEntryRows("refused"),
  ];
  const dismissibleItems = pendingEntries.map(({ item }) => item).filter(isClosedElsewhere);
  if (dismissibleItems.length > 1) {
    refusedRows.push({ key: "dismissAll", type: "dismissAll", items: dismissibleItems });
  }

  return [
    ...buildSection("Needs attention", refusedRows),
    ...buildSection(refusedRows.length > 0 ? "Waiting" : null, buildEntryRows("pending")),
    ...buildSection(
      "Sent today",
      syncedItems.map((item) => ({ key: `synced-${item.id}`, type: "synced", item })),
    ),
  ];
}

interface QueueListProps {
  reopenedWorkOrders: readonly ReopenedWorkOrder[];
  pendingEntries: readonly PendingEntry[];
  syncedItems: readonly Labeled<SyncedItem>[];
  refusalActions: RefusalActions & ReopenedOrderActions;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
  onRefresh: () => Promise<void>;
}

export function QueueList({
  reopenedWorkOrders,
  pendingEntries,
  syncedItems,
  refusalActions,
  header,
  emptyState,
  onEndReached,
  onRefresh,
}: QueueListProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  function renderRow(row: QueueRow): ReactElement {
    switch (row.type) {
      case "title":
        return <SectionTitle>{row.title}</SectionTitle>;
      case "reopened":
        return <ReopenedOrderNotice workOrder={row.workOrder} {...refusalActions} />;
      case "refused":
        return <RefusedItemCard {...row.entry} {...refusalActions} />;
      case "dismissAll":
        return (
          <Button
            label={`Dismiss all ${row.items.length} that the server has kept`}
            variant="text"
            onPress={() => refusalActions.onDismiss(row.items)}
          />
        );
      case "pending":
        return <PendingItemCard item={row.entry.item} isBlocked={row.entry.isBlocked} />;
      case "synced":
        return <SyncedItemCard item={row.item} />;
    }
  }

  return (
    <FlashList
      data={buildRows(reopenedWorkOrders, pendingEntries, syncedItems)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
      ListHeaderComponent={<View style={[styles.row, styles.header]}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
});
