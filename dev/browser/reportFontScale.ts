import { Dimensions } from "react-native";

const DEFAULT_ROOT_FONT_SIZE = 16;

/**
 * react-native-web always reports a `fontScale` of 1. This derives it from the root font size,
 * which the large-text screenshots raise. Call it before the first render, so that its listener
 * runs before those of `useWindowDimensions`.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}
