import { drawCasing } from "./backgrounds";
import {
  applyTransform,
  BRASS,
  drawCircle,
  drawDisc,
  drawRect,
  drawSeries,
  drawSolid,
  drawStroke,
  drawText,
  IRON,
  PAINT_COLORS,
  STEEL,
} from "./svg";

const DIAL_START_DEGREES = -135;
const DIAL_SWEEP_DEGREES = 270;

function getDialAngle(fraction: number): number {
  return DIAL_START_DEGREES + DIAL_SWEEP_DEGREES * fraction;
}

/** A dial of radius 200 around the origin. `fraction` is the needle position, from 0 to 1. */
export function drawDial(fraction: number): string {
  return [
    drawDisc(0, 0, 200, STEEL),
    drawCircle(0, 0, 182, "#7d8896"),
    drawCircle(0, 0, 176, "#fbfaf5"),
    drawSeries(31, (index) =>
      applyTransform(
        `rotate(${getDialAngle(index / 30)})`,
        index % 5 ? drawStroke("M0-162v12", IRON, 2.5) : drawStroke("M0-162v24", IRON, 6),
      ),
    ),
    applyTransform(
      `rotate(${getDialAngle(fraction)})`,
      `<path d="M-7 34 0-146 7 34z" fill="#dc2626"/>`,
    ),
    drawDisc(0, 0, 18, IRON),
  ].join("");
}

export function drawGauge(value: number, maxValue: number, unit: string): string {
  const scaleLabels = drawSeries(7, (index) => {
    const radians = (getDialAngle(index / 6) * Math.PI) / 180;
    const label = String(Math.round((maxValue * index) / 6));
    return drawText(label, 112 * Math.sin(radians), 9 - 112 * Math.cos(radians), 26, IRON);
  });
  return [
    drawCasing(),
    drawSolid([0, 520, 800, 110], PAINT_COLORS.blue, "cylinder"),
    drawSolid([378, 440, 44, 84], BRASS, "column"),
    drawSolid([360, 482, 80, 34, 4], BRASS, "column"),
    applyTransform(
      "translate(400 258)",
      drawDial(value / maxValue) + scaleLabels + drawText(unit, 0, 132, 30, "#5b6478"),
    ),
  ].join("");
}

export function drawController(displayText: string): string {
  return [
    drawCasing(),
    drawSolid([140, 150, 520, 290, 26], "#dfe3e8"),
    drawSolid([164, 174, 472, 242, 14], "#171c24"),
    drawRect([188, 198, 340, 194, 8], "#0a0d12"),
    drawText(displayText, 358, 332, 104, "#ff5a47"),
    drawSeries(3, (index) => drawSolid([548, 198 + index * 68, 66, 58, 10], "#4b5666")),
    drawStroke("m569 233 12-12 12 12M569 357l12 12 12-12", "#fff", 5),
    drawText("SET", 581, 302, 20, "#fff"),
  ].join("");
}

export function drawLockout(): string {
  return [
    drawCasing(),
    drawSolid([372, 0, 56, 80], STEEL, "column"),
    drawSolid([230, 60, 340, 380, 22], "#dfe3e8"),
    drawSolid([280, 104, 240, 240, 18], "#f3c623"),
    drawText("ON", 400, 134, 22, IRON),
    drawDisc(400, 228, 82, "#c9302a"),
    drawSolid([304, 206, 192, 44, 20], "#e2433b", "cylinder"),
    drawStroke("M440 330v-76a28 28 0 0 1 56 0v76", "#8e99a8", 13),
    drawSolid([420, 316, 96, 108, 14], PAINT_COLORS.blue, "column"),
    drawStroke("M442 280 352 356", "#f8fafc", 4),
    applyTransform(
      "rotate(12 350 350)",
      [
        drawSolid([280, 340, 140, 220, 12], "#fff"),
        drawCircle(350, 358, 7, IRON),
        drawRect([290, 376, 120, 46, 6], "#c9302a"),
        drawText("DANGER", 350, 408, 24, "#fff"),
        drawText("DO NOT", 350, 458, 22, IRON),
        drawText("OPERATE", 350, 486, 22, IRON),
        drawStroke("M298 516h104M298 538h104", "#9aa4b2", 2),
      ].join(""),
    ),
  ].join("");
}
