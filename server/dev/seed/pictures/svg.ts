import sharp from "sharp";

/** Pictures are drawn on an 800 × 600 canvas and rendered at this size. */
export const PICTURE_SIZE = { width: 960, height: 720 };

export const PAINT_COLORS = {
  blue: "#1f69b3",
  green: "#24805f",
  red: "#c2402f",
  yellow: "#e9a820",
  teal: "#17808f",
  graphite: "#55616f",
  ivory: "#e3e6e4",
} as const;
export type Paint = keyof typeof PAINT_COLORS;

export const STEEL = "#c5ccd6";
export const IRON = "#2e3642";
export const BRASS = "#cda23f";

const GRADIENTS = `
  <linearGradient id="cylinder" x2="0" y2="1">
    <stop stop-color="#fff" stop-opacity=".1"/><stop offset=".2" stop-color="#fff" stop-opacity=".36"/>
    <stop offset=".48" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".42"/>
  </linearGradient>
  <linearGradient id="column" href="#cylinder" x2="1" y2="0"/>
  <linearGradient id="sheet" x2="1" y2="1">
    <stop stop-color="#fff" stop-opacity=".2"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".22"/>
  </linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" r=".75">
    <stop offset=".55" stop-color="#0a1228" stop-opacity="0"/>
    <stop offset="1" stop-color="#0a1228" stop-opacity=".3"/>
  </radialGradient>`;

/** The lighting of a shape: a horizontal cylinder, a vertical one, or sheet metal. */
type Shading = "cylinder" | "column" | "sheet";
type Box = [x: number, y: number, width: number, height: number, cornerRadius?: number];

export function drawRect([x, y, width, height, cornerRadius = 0]: Box, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawSolid(box: Box, fill: string, shading: Shading = "sheet"): string {
  return drawRect(box, fill) + drawRect(box, `url(#${shading})`);
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawDisc(x: number, y: number, radius: number, fill: string): string {
  return drawCircle(x, y, radius, fill) + drawCircle(x, y, radius, "url(#sheet)");
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawPipe(pathData: string, color: string, width: number): string {
  return drawStroke(pathData, color, width) + drawStroke(pathData, "#ffffff40", width / 3);
}

export function drawShadow(x: number, y: number, radius: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 9}" fill="url(#shadow)"/>`;
}

export function drawText(text: string, x: number, y: number, size: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="middle" font-weight="bold" font-family="Helvetica, Arial, sans-serif">${text}</text>`;
}

export function drawSeries(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

export function applyTransform(transform: string, content: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

/** Repeats `content` at equal angles around the point `x`, `y`. */
export function drawRadially(count: number, x: number, y: number, content: string): string {
  return drawSeries(count, (index) =>
    applyTransform(`rotate(${(360 * index) / count} ${x} ${y})`, content),
  );
}

export function renderJpeg(content: string): Promise<Buffer> {
  const { width, height } = PICTURE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 800 600">
    <defs>${GRADIENTS}</defs>${content}${drawRect([0, 0, 800, 600], "url(#vignette)")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}
