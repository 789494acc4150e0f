import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centered on the cross axis. */
export function Row({
  gap = SPACING.sm,
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.row, isWrapping && styles.wrapping, { gap }, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
