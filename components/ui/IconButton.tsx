import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, type ColorName } from "@/constants/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useGuardedPress, type PressHandler } from "./useGuardedPress";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  size = 24,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { handlePress } = useGuardedPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
  disabled: { opacity: 0.4 },
});
