import type { Point, Size } from "./drawing";
import { LIMITS } from "./limits";

/** A thousandth of the side is finer than a finger, and keeps stored drawings small. */
const COORDINATE_STEP_COUNT = 1000;

function toFraction(position: number, length: number): number {
  const fraction = Math.min(Math.max(position / length, 0), 1);
  return Math.round(fraction * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT;
}

/** Converts a touch on a surface of `size`. A touch outside the surface moves to its edge. */
export function toPoint({ x, y }: { x: number; y: number }, size: Size): Point {
  return [toFraction(x, size.width), toFraction(y, size.height)];
}

export function getDistance([x1 = 0, y1 = 0]: Point = [], [x2 = 0, y2 = 0]: Point = []): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** Keeps evenly spread points of a stroke that is over the limit, including its first and last. */
export function limitStroke(points: readonly Point[]): Point[] {
  const interval = Math.ceil(points.length / (LIMITS.strokePointCount - 1));
  return points.filter((_, index) => index % interval === 0 || index === points.length - 1);
}

/** Returns the largest size with the proportions of `content` that fits in `container`. */
export function getContainedSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
