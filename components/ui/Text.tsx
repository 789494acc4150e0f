import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from "@/constants/theme";

import { useColors } from "./useColors";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
