import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStore, useStore } from "zustand";

import type { Point, Size } from "@/domain/drawing";
import { limitStroke, toPoint } from "@/domain/strokes";

interface DrawingSurfaceProps {
  /** Read by screen readers. */
  label: string;
  /** Renders the stroke that the finger is drawing. */
  renderStroke: (points: Point[]) => ReactNode;
  onStrokeEnd: (points: Point[]) => void;
}

/** Covers its parent, and turns each drag into the points of one stroke. */
export function DrawingSurface({
  label,
  renderStroke,
  onStrokeEnd,
}: DrawingSurfaceProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  // Touches arrive faster than renders, so the handlers read the points from a store.
  const [strokeStore] = useState(() => createStore<{ points: Point[] }>(() => ({ points: [] })));
  const points = useStore(strokeStore, (state) => state.points);

  function addPoint(touch: { x: number; y: number }): void {
    strokeStore.setState((state) => ({ points: [...state.points, toPoint(touch, size)] }));
  }

  function endStroke(): void {
    const stroke = strokeStore.getState().points;
    strokeStore.setState({ points: [] });
    if (stroke.length > 0) onStrokeEnd(limitStroke(stroke));
  }

  // With no minimum distance, the drag wins over a scroll view around the surface.
  const drag = Gesture.Pan()
    .withTestId("drawing-gesture")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        {points.length > 0 && renderStroke(points)}
      </View>
    </GestureDetector>
  );
}
