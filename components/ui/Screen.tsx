import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";

import { FormScrollView } from "./FormScrollView";
import { useBottomInset } from "./useBottomInset";
import { useColors } from "./useColors";
import { useRefreshControl } from "./useRefreshControl";

export interface ScreenProps {
  header: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. It then fills the screen, with no padding. */
  isScrollable?: boolean;
  /** Lets a photo or video that does not scroll use the whole width of a tablet. */
  isFullWidth?: boolean;
  /** Turns on pull to refresh, on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Keeps the content clear of the system bars and the keyboard, and narrow on a tablet. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const contentInset = footer ? 0 : bottomInset;

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { paddingBottom: SPACING.lg + contentInset },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, !isFullWidth && styles.column, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: SIZES.contentWidth, alignSelf: "center" },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
