import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/labels";
import { RADII, SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";
import { useGuardedPress, type PressHandler } from "./useGuardedPress";

const PALETTES = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "surface", border: "borderStrong", content: "text" },
  danger: { fill: "dangerSolid", border: "dangerSolid", content: "onSolid" },
  apple: { fill: "appleButton", border: "appleButton", content: "onAppleButton" },
  text: { fill: "transparent", border: "transparent", content: "primaryText" },
  /** For the sign-in backdrop, on which `primaryText` lacks contrast. */
  plainText: { fill: "transparent", border: "transparent", content: "text" },
  dangerText: { fill: "transparent", border: "transparent", content: "danger" },
} as const satisfies Record<string, Record<"fill" | "border" | "content", ColorName>>;

const DISABLED_PALETTE = { fill: "disabled", border: "disabled", content: "textMuted" } as const;
const DISABLED_TEXT_PALETTE = { ...PALETTES.text, content: "textMuted" } as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof PALETTES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, when `label` is ambiguous without the content around it. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  "aria-label": accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { handlePress, isPending } = useGuardedPress(onPress);
  // Large text needs the icon's width, but Apple and Google require their logos.
  const isIconShown = !useIsLargeText() || icon?.startsWith("logo-");
  const isWorking = isBusy || isPending;
  const isTextOnly = PALETTES[variant].fill === "transparent";
  const disabledPalette = isTextOnly ? DISABLED_TEXT_PALETTE : DISABLED_PALETTE;
  const palette = isDisabled ? disabledPalette : PALETTES[variant];

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      style={[
        styles.button,
        isTextOnly && styles.textButton,
        { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
        style,
      ]}
    >
      {isWorking && <ActivityIndicator aria-hidden color={colors[palette.content]} />}
      {!isWorking && isIconShown && icon && <Icon name={icon} color={palette.content} />}
      <Text
        variant={isTextOnly ? "label" : "body"}
        weight={isTextOnly ? "semibold" : "bold"}
        color={palette.content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  textButton: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1 },
});
