import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/components/ui";
import type { ColorName } from "@/constants/theme";
import { getSignaturePath, SIGNATURE_SIZE, type Point } from "@/domain/drawing";

interface SignatureStrokesProps {
  strokes: readonly Point[][];
  color?: ColorName;
  /** In hundredths of the signature's height. */
  strokeWidth?: number;
}

/** Covers its parent, which has the signature's aspect ratio. */
export function SignatureStrokes({
  strokes,
  color = "ink",
  strokeWidth = 2,
}: SignatureStrokesProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
      >
        <Path
          d={getSignaturePath(strokes)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
