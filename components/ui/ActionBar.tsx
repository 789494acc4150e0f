import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

import { Text } from "./Text";
import { useBottomInset } from "./useBottomInset";
import { useColors } from "./useColors";

interface ActionBarProps {
  /** Says what is missing while the main action is disabled. */
  hint?: string | null;
  /** Sits on the screen's background, without its own surface. For use above the tab bar. */
  isPlain?: boolean;
  /** Buttons, stacked. Put them in a `Row` to set them side by side. */
  children: ReactNode;
}

/** The fixed bar at the bottom of a screen that holds its main action. */
export function ActionBar({ hint, isPlain = false, children }: ActionBarProps): ReactElement {
  const colors = useColors();
  const bottomInset = useBottomInset();

  return (
    <View
      style={[
        !isPlain && [
          styles.surface,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        { paddingBottom: Math.max(bottomInset, SPACING.md) },
      ]}
    >
      <View style={styles.content}>
        {Boolean(hint) && (
          <Text
            aria-live="polite"
            variant="footnote"
            color="textMuted"
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {hint}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopWidth: 1, paddingTop: 2 },
  content: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
