import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { MAX_FONT_SCALE, RADII, SOLID_TONES, SPACING, TONES, type Tone } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./useColors";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
  maxFontScale?: number;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  isSolid = false,
  maxFontScale = MAX_FONT_SCALE,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = (isSolid ? SOLID_TONES : TONES)[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
