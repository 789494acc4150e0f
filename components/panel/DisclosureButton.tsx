import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CountBadge, Icon, Touchable, useColors } from "@/components/ui";
import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING } from "@/constants/theme";

interface DisclosureButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** The number of filters that are on. */
  activeCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** Shows and hides the row of filter chips. */
export function DisclosureButton({
  icon,
  label,
  activeCount,
  isExpanded,
  onPress,
}: DisclosureButtonProps): ReactElement {
  const colors = useColors();
  const isHighlighted = isExpanded || activeCount > 0;
  return (
    <Touchable
      aria-label={activeCount > 0 ? `${label}, ${activeCount} on` : label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.button,
        isHighlighted
          ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} size={22} color={isHighlighted ? "primaryText" : "text"} />
      <CountBadge count={activeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.button,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  badge: { top: -SPACING.xs, right: -SPACING.xs },
});
