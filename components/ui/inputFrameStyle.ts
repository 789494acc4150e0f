import type { ViewStyle } from "react-native";

import { RADII, SIZES } from "@/constants/theme";

/** The bordered box of a text field and of a select field. */
export const INPUT_FRAME_STYLE: ViewStyle = {
  minHeight: SIZES.input,
  flexDirection: "row",
  alignItems: "center",
  gap: 10,
  paddingHorizontal: 14,
  borderRadius: RADII.control,
  borderWidth: 1,
};
