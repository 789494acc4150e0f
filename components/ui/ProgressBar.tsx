import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADII, type ColorName } from "@/constants/theme";

import { useColors } from "./useColors";

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  percent,
  label,
  color = "primary",
  trackColor = "border",
  style,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const value = Math.round(Math.min(Math.max(percent, 0), 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.fill, { width: `${value}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADII.full },
});
