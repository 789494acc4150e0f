import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColorScheme } from "react-native";

import { useColors } from "@/components/ui";

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;

  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [baseTheme, colors],
  );
}
