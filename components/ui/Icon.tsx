import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { IconName } from "@/constants/labels";
import type { ColorName } from "@/constants/theme";

import { useColors } from "./useColors";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the label of the surrounding control carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
