/** `[x, y]` as fractions from 0 to 1 of the drawing's width and height. */
export type Point = number[];

export const MARK_TOOLS = ["arrow", "circle", "pen"] as const;
export type MarkTool = (typeof MARK_TOOLS)[number];

/**
 * One shape drawn on a photo. Marks are stored beside the photo, so its bytes and hash never
 * change. An arrow points from its first point to its last; a circle fits the box between them.
 */
export interface Mark {
  tool: MarkTool;
  points: Point[];
}

export interface Size {
  width: number;
  height: number;
}

/** Width over height of the area in which a signature is drawn. */
export const SIGNATURE_ASPECT_RATIO = 2.5;

export const SIGNER_ROLES = ["technician", "customer"] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

/** The width of a mark's outline, as a multiple of its stroke width. */
export const MARK_OUTLINE_SCALE = 1.6;

const ARROW_HEAD_ANGLE = Math.PI / 7;

interface Position {
  x: number;
  y: number;
}

function scalePoint([x = 0, y = 0]: Point = [], size: Size): Position {
  return { x: x * size.width, y: y * size.height };
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the stroke width of marks on a photo of `size`, in the same units. */
export function getMarkStrokeWidth(size: Size): number {
  return Math.max(size.width, size.height) / 120;
}

/** Returns SVG path data for a freehand stroke. With round caps, a single point draws a dot. */
function getStrokePath(points: readonly Point[], size: Size): string {
  const positions = points.map((point) => formatPosition(scalePoint(point, size)));
  return positions.length === 0 ? "" : `M${positions[0]}L${positions.join("L")}`;
}

function getArrowPath(tail: Position, tip: Position, headLength: number): string {
  const shaftAngle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const [leftBarb, rightBarb] = [-ARROW_HEAD_ANGLE, ARROW_HEAD_ANGLE].map((offset) =>
    formatPosition({
      x: tip.x - headLength * Math.cos(shaftAngle + offset),
      y: tip.y - headLength * Math.sin(shaftAngle + offset),
    }),
  );
  const tipText = formatPosition(tip);
  return `M${formatPosition(tail)}L${tipText}M${leftBarb}L${tipText}L${rightBarb}`;
}

function getEllipsePath(start: Position, end: Position): string {
  const centerY = (start.y + end.y) / 2;
  const radii = formatPosition({
    x: Math.abs(end.x - start.x) / 2,
    y: Math.abs(end.y - start.y) / 2,
  });
  const left = formatPosition({ x: start.x, y: centerY });
  const right = formatPosition({ x: end.x, y: centerY });
  return `M${left}A${radii} 0 1 0 ${right}A${radii} 0 1 0 ${left}Z`;
}

/** Returns SVG path data for `mark` on a photo of `size`. */
export function getMarkPath(mark: Mark, size: Size): string {
  if (mark.tool === "pen") return getStrokePath(mark.points, size);

  const start = scalePoint(mark.points[0], size);
  const end = scalePoint(mark.points[mark.points.length - 1], size);
  return mark.tool === "arrow"
    ? getArrowPath(start, end, getMarkStrokeWidth(size) * 5)
    : getEllipsePath(start, end);
}

/** The coordinate system of `getSignaturePath`. */
export const SIGNATURE_SIZE: Size = { width: 100 * SIGNATURE_ASPECT_RATIO, height: 100 };

export function getSignaturePath(strokes: readonly Point[][]): string {
  return strokes.map((stroke) => getStrokePath(stroke, SIGNATURE_SIZE)).join("");
}

/** Returns the size of a photo, or 4:3 when it was not recorded. */
export function getPhotoSize({ width, height }: Record<keyof Size, number | null>): Size {
  return width === null || height === null ? { width: 1200, height: 900 } : { width, height };
}
