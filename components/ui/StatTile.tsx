import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, SPACING, type ColorName } from "@/constants/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

/** Four fit across a small phone at the default font size. */
const MIN_TILE_WIDTH = 68;

interface StatTileProps {
  value: string;
  label: string;
  valueColor?: ColorName;
  /** Makes the tile a tab. */
  onPress?: () => void;
  isSelected?: boolean;
}

/** A figure over its label. Tiles share the width of a `Row`, which should wrap for large text. */
export function StatTile({
  value,
  label,
  valueColor = "text",
  onPress,
  isSelected = false,
}: StatTileProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const tileProps = {
    "aria-label": `${label}, ${value}`,
    style: [
      styles.tile,
      { flexBasis: MIN_TILE_WIDTH * fontScale },
      isSelected
        ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.border },
    ],
  };

  const content = (
    <>
      <Text variant="heading" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text
        variant="caption"
        weight={isSelected ? "semibold" : "medium"}
        color={isSelected ? "primaryText" : "textMuted"}
        align="center"
      >
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable {...tileProps} role="tab" aria-selected={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
