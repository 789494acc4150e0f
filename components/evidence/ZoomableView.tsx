import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Size } from "@/domain/drawing";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  scale: number;
  x: number;
  y: number;
}

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Keeps the content from moving out of the view. */
function clampZoom(zoom: Zoom, size: Size): Zoom {
  const scale = clampValue(zoom.scale, 1, MAX_SCALE);
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clampValue(zoom.x, -maxX, maxX), y: clampValue(zoom.y, -maxY, maxY) };
}

/** Fills its parent. A pinch or a double tap zooms, and a drag moves the zoomed content. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(NO_ZOOM);

  function changeZoom(scaleFactor: number, changeX: number, changeY: number): void {
    setZoom(({ scale, x, y }) =>
      clampZoom({ scale: scale * scaleFactor, x: x + changeX, y: y + changeY }, size),
    );
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => changeZoom(event.scaleChange, 0, 0));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoom.scale > 1)
    .onChange((event) => changeZoom(1, event.changeX, event.changeY));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const shift = DOUBLE_TAP_SCALE - 1;
      if (zoom.scale > 1) setZoom(NO_ZOOM);
      else
        changeZoom(DOUBLE_TAP_SCALE, (size.width / 2 - x) * shift, (size.height / 2 - y) * shift);
    });

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.viewport}>
        <View style={[styles.content, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
