import { drawCasing, drawWorkbench } from "./backgrounds";
import {
  BRASS,
  drawCircle,
  drawDisc,
  drawPipe,
  drawRadially,
  drawRect,
  drawSeries,
  drawSolid,
  drawStroke,
  IRON,
  STEEL,
} from "./svg";

const DROP_SHADOW = "#00000045";

export function drawBearing(): string {
  return [
    drawWorkbench(),
    drawCircle(412, 294, 204, DROP_SHADOW),
    drawDisc(400, 280, 200, STEEL),
    drawCircle(400, 280, 166, IRON),
    drawCircle(400, 280, 142, "#b88f35"),
    drawCircle(400, 280, 126, IRON),
    drawRadially(11, 400, 280, drawDisc(400, 146, 30, "#e4e9ef") + drawCircle(391, 137, 8, "#fff")),
    drawDisc(400, 280, 104, STEEL),
    drawCircle(400, 280, 72, "#27485c"),
  ].join("");
}

export function drawSeal(color: string): string {
  return [
    drawWorkbench(),
    drawCircle(412, 294, 194, DROP_SHADOW),
    drawDisc(400, 280, 190, color),
    drawCircle(400, 280, 164, "#1b2029"),
    drawRadially(72, 400, 280, drawStroke("m397 140 6 16", STEEL, 4)),
    drawDisc(400, 280, 116, color),
    drawCircle(400, 280, 94, "#27485c"),
  ].join("");
}

export function drawFilter(color: string): string {
  return [
    drawWorkbench(),
    drawRect([162, 164, 500, 260, 20], DROP_SHADOW),
    drawSolid([180, 164, 440, 232], "#f1dfae", "cylinder"),
    drawSeries(19, (index) => drawRect([180, 168 + index * 12, 440, 3], "#8a6d2866")),
    drawSolid([150, 150, 50, 260, 14], color, "cylinder"),
    drawSolid([600, 150, 50, 260, 14], color, "cylinder"),
    drawSolid([648, 232, 34, 96, 6], STEEL, "cylinder"),
  ].join("");
}

export function drawContactor(color: string): string {
  const drawTerminalRow = (y: number): string =>
    drawSeries(4, (index) => {
      const x = 298 + index * 68;
      return drawDisc(x, y, 21, STEEL) + drawStroke(`M${x - 11} ${y}h22m-11-11v22`, IRON, 4);
    });
  return [
    drawWorkbench(),
    drawRect([262, 94, 300, 400, 16], DROP_SHADOW),
    drawSolid([250, 80, 300, 400, 16], IRON),
    drawTerminalRow(132),
    drawTerminalRow(428),
    drawSolid([250, 184, 300, 192, 8], "#eceff3"),
    drawRect([250, 204, 300, 22], color),
    drawSolid([356, 260, 88, 70, 6], color),
    drawSeries(3, (index) => drawRect([272, 268 + index * 20, 60 - index * 12, 6], "#7c8797")),
  ].join("");
}

export function drawTerminalBox(): string {
  const wireColors = ["#8a5a36", "#11151b", "#9aa4b2"];
  return [
    drawCasing(),
    drawSolid([170, 70, 460, 440, 30], "#1f69b3"),
    drawRect([204, 104, 392, 372, 16], "#16212f"),
    drawSolid([240, 150, 320, 200, 12], "#e9e2d0"),
    drawSolid([264, 188, 272, 28, 14], BRASS, "cylinder"),
    ...wireColors.map((wireColor, index) => {
      const x = 300 + index * 100;
      return [
        drawPipe(
          `M${x} 300v90C${x} 450 ${376 + index * 24} 440 ${376 + index * 24} 610`,
          wireColor,
          20,
        ),
        drawDisc(x, 202, 24, BRASS) + drawDisc(x, 202, 11, STEEL),
        drawDisc(x, 300, 24, BRASS) + drawDisc(x, 300, 11, STEEL),
      ].join("");
    }),
    drawSolid([346, 496, 108, 60, 8], STEEL, "column"),
  ].join("");
}
