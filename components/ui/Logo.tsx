import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useColors } from "./useColors";

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M32 5 55.4 18.5v27L32 59 8.6 45.5v-27z"
        fill={colors.logo}
        stroke={colors.logo}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="m20 33 9 9 16-19"
        fill="none"
        stroke={colors.primary}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
