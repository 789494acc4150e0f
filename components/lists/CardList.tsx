import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRefreshControl } from "@/components/ui";
import { SPACING } from "@/constants/theme";

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "onEndReached"
> {
  /** Scrolls with the cards, which leaves them the whole screen on a small phone. */
  header: ReactNode;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with pull to refresh, for a screen that does not scroll itself. */
export function CardList<Item>({
  header,
  emptyState,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      {...listProps}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={CardSeparator}
      refreshControl={useRefreshControl(onRefresh)}
      // Keeping the position would hide a card that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { gap: 10, paddingBottom: 10 },
  separator: { height: 10 },
});
