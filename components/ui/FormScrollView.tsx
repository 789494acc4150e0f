import { createContext, useContext, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface FocusTracker {
  /** Scrolls `field` into view, and keeps it there while the viewport or the content resizes. */
  trackField(field: View | null): void;
  untrackField(field: View | null): void;
}

const FocusTrackerContext = createContext<FocusTracker | null>(null);

/** Returns null outside a `FormScrollView`. */
export function useFocusTracker(): FocusTracker | null {
  return useContext(FocusTrackerContext);
}

type FormScrollViewProps = Pick<
  ScrollViewProps,
  "contentContainerStyle" | "refreshControl" | "children"
>;

/**
 * Keeps the focused field, with its label and error, above the keyboard and the action bar. The
 * system reveals at most the input itself, and iOS does so before the keyboard has resized the view.
 */
export function FormScrollView({
  contentContainerStyle,
  refreshControl,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  function revealFocusedField(): void {
    if (contentRef.current === null || viewportRef.current.height === 0) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.md - viewport.height;
      const maxOffset = Math.max(top - SPACING.md, 0);
      // A field that is taller than the viewport shows its end, where the caret usually is.
      const offset = Math.max(Math.min(viewport.top, maxOffset), minOffset);
      if (offset !== viewport.top) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  const [focusTracker] = useState<FocusTracker>(() => ({
    trackField(field) {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    untrackField(field) {
      if (focusedFieldRef.current === field) focusedFieldRef.current = null;
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FocusTrackerContext value={focusTracker}>{children}</FocusTrackerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
