import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/constants/theme";

import { Text } from "./Text";
import { useColors } from "./useColors";

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Its offsets inside the control that it overlays. */
  style: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The control's own label tells screen readers the count. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <Text variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
});
