import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";

import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface CardProps extends ViewProps {
  /** `hero` is navy: use the colors `onHero` and `onHeroMuted` inside it. */
  variant?: "surface" | "hero";
  onPress?: () => void;
}

export function Card({
  variant = "surface",
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    variant === "hero" && styles.hero,
    {
      backgroundColor: colors[variant],
      borderColor: variant === "hero" ? colors.hero : colors.border,
      boxShadow: `0 1px 4px ${colors.shadow}`,
    },
    style,
  ];

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  hero: { gap: SPACING.md, paddingVertical: 14 },
});
