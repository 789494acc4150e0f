import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Shows that the chip opens a picker. */
  hasMenu?: boolean;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  hasMenu = false,
}: FilterChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? "primaryText" : "text";
  const leadingIcon = isSelected ? "checkmark" : icon;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={16} color={contentColor} />}
        <Text variant="footnote" weight="semibold" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** Scrolls its chips sideways, out to the screen's edges. */
export function FilterChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -6 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
