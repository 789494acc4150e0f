import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DrawingSurface } from "@/components/drawing/DrawingSurface";
import { MarkLayer } from "@/components/drawing/MarkLayer";
import type { Mark, MarkTool, Point, Size } from "@/domain/drawing";
import { getContainedSize, getDistance } from "@/domain/strokes";

/** An arrow or a circle shorter than this share of the photo is a stray tap. */
const MIN_SHAPE_LENGTH = 0.02;

function toMark(tool: MarkTool, points: Point[]): Mark {
  return { tool, points: tool === "pen" ? points : [...points.slice(0, 1), ...points.slice(-1)] };
}

interface PhotoCanvasProps {
  uri: string;
  photoSize: Size;
  marks: readonly Mark[];
  tool: MarkTool;
  onAddMark: (mark: Mark) => void;
}

/** Fits the photo into its parent, and draws with `tool` on it. */
export function PhotoCanvas({
  uri,
  photoSize,
  marks,
  tool,
  onAddMark,
}: PhotoCanvasProps): ReactElement {
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });

  function addMark(points: Point[]): void {
    const isStrayTap = tool !== "pen" && getDistance(points[0], points.at(-1)) < MIN_SHAPE_LENGTH;
    if (!isStrayTap) onAddMark(toMark(tool, points));
  }

  return (
    <View onLayout={(event) => setAreaSize(event.nativeEvent.layout)} style={styles.area}>
      <View style={getContainedSize(photoSize, areaSize)}>
        <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
        {marks.length > 0 && <MarkLayer marks={marks} photoSize={photoSize} />}
        <DrawingSurface
          label="Photo to draw on"
          renderStroke={(points) => (
            <MarkLayer marks={[toMark(tool, points)]} photoSize={photoSize} />
          )}
          onStrokeEnd={addMark}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
