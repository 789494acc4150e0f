import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useColors } from "@/components/ui";
import {
  getMarkPath,
  getMarkStrokeWidth,
  MARK_OUTLINE_SCALE,
  type Mark,
  type Size,
} from "@/domain/drawing";

interface MarkLayerProps {
  marks: readonly Mark[];
  photoSize: Size;
  /** The same as the `contentFit` of the photo under the layer. */
  fit?: "contain" | "cover";
}

/** Covers its parent. The white outline keeps a mark visible on a red or a dark photo. */
export function MarkLayer({ marks, photoSize, fit = "contain" }: MarkLayerProps): ReactElement {
  const colors = useColors();
  const path = marks.map((mark) => getMarkPath(mark, photoSize)).join("");
  const strokeWidth = getMarkStrokeWidth(photoSize);

  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
        preserveAspectRatio={fit === "cover" ? "xMidYMid slice" : "xMidYMid meet"}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={colors.onSolid} strokeWidth={strokeWidth * MARK_OUTLINE_SCALE} />
          <Path d={path} stroke={colors.dangerSolid} strokeWidth={strokeWidth} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
