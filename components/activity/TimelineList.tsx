import { FlashList } from "@shopify/flash-list";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionTitle, useRefreshControl } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import type { ActivityEntry } from "@/services/activity/activityEntry";

import { formatDay } from "./activityLabels";
import { TimelineEntry } from "./TimelineEntry";

function isOnSameDay(entry: ActivityEntry, other: ActivityEntry | undefined): boolean {
  return other !== undefined && isSameDay(entry.deviceTime, other.deviceTime);
}

interface TimelineListProps {
  entries: readonly ActivityEntry[];
  header: ReactNode;
  emptyState: ReactElement;
  nowMs: number;
  onOpenEvidence: (entryId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function TimelineList({
  entries,
  header,
  emptyState,
  nowMs,
  onOpenEvidence,
  onRefresh,
}: TimelineListProps): ReactElement {
  function renderEntry({ item, index }: { item: ActivityEntry; index: number }): ReactElement {
    const isFirstOfDay = !isOnSameDay(item, entries[index - 1]);
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionTitle>{formatDay(item.deviceTime, nowMs)}</SectionTitle>}
        <TimelineEntry
          entry={item}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={!isOnSameDay(item, entries[index + 1])}
          nowMs={nowMs}
          onOpenEvidence={() => onOpenEvidence(item.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={useRefreshControl(onRefresh)}
      // Keeping the position would hide an entry that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { gap: 10, paddingBottom: SPACING.sm },
  item: { gap: SPACING.md },
});
