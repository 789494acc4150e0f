import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";

import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Text } from "./Text";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** `padded` and `rows` scroll and fit their content. `list` is tall, for a child that scrolls. */
  layout?: "padded" | "rows" | "list";
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The children are mounted only while the sheet is visible, so their state starts fresh. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  layout = "padded",
  footer,
  children,
}: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  if (!isVisible) return null;

  return (
    <Overlay
      placement="flex-end"
      onClose={onClose}
      panelStyle={[
        styles.sheet,
        layout === "list" && styles.tallSheet,
        { paddingBottom: Math.max(bottomInset, SPACING.lg) },
      ]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
      </Row>
      {layout === "list" ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView contentContainerStyle={layout === "padded" && styles.padded}>
          {children}
        </FormScrollView>
      )}
      {footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tallSheet: { flex: 1, maxHeight: 680 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.md },
});
