import type { ReactElement } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";

import { useColors } from "@/components/ui";

const WIDTH = 76;
const HEIGHT = 22;
const DOT_RADIUS = 3;

/** Draws two or more values, oldest first, with a dot on the last. */
export function Sparkline({ values }: { values: readonly number[] }): ReactElement {
  const colors = useColors();
  const minValue = Math.min(...values);
  const spread = Math.max(...values) - minValue;

  const positions = values.map((value, index) => {
    const heightShare = spread === 0 ? 0.5 : (value - minValue) / spread;
    return {
      x: DOT_RADIUS + (index / (values.length - 1)) * (WIDTH - 2 * DOT_RADIUS),
      y: HEIGHT - DOT_RADIUS - heightShare * (HEIGHT - 2 * DOT_RADIUS),
    };
  });
  const lastPosition = positions.at(-1);

  return (
    <Svg aria-hidden testID="sparkline" width={WIDTH} height={HEIGHT}>
      <Polyline
        points={positions.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPosition?.x} cy={lastPosition?.y} r={DOT_RADIUS} fill={colors.primary} />
    </Svg>
  );
}
