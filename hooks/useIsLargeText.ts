import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.5;

/** Whether the font size is so large that a word needs the width of the pictures beside it. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
