import { drawCircle, drawPipe, drawRect, drawSeries, drawSolid, drawStroke } from "./svg";

export function drawPlantRoom(): string {
  return [
    drawSolid([0, 0, 800, 430], "#d9dee6"),
    drawSeries(4, (index) => drawRect([100 + index * 200, 0, 2, 430], "#00000012")),
    drawRect([0, 330, 800, 100], "#b4bdca"),
    drawPipe("M-10 44H810", "#9aa6b5", 20),
    drawPipe("M-10 78H700Q730 78 730 108V430", "#aab4c1", 12),
    drawSeries(3, (index) => drawRect([140 + index * 230, 26, 10, 66, 3], "#76828f")),
    drawSolid([0, 430, 800, 170], "#8f98a5"),
    drawRect([0, 424, 800, 10], "#6f7987"),
    drawRect([0, 556, 800, 12], "#e7b83a"),
  ].join("");
}

export function drawRoof(): string {
  const buildingHeights = [90, 150, 70, 120, 180, 100, 140, 80];
  return [
    drawSolid([0, 0, 800, 400], "#b9dcf5"),
    drawStroke("M70 90h130M110 66h60M590 70h140M640 48h50", "#f4faff", 34),
    ...buildingHeights.map((height, index) =>
      drawRect([index * 102 - 6, 390 - height, 92, height], "#9dbdd6"),
    ),
    drawRect([0, 372, 800, 60], "#c9ced4"),
    drawRect([0, 366, 800, 12], "#e8ebee"),
    drawSolid([0, 430, 800, 170], "#8b929b"),
  ].join("");
}

export function drawWorkbench(): string {
  return [
    drawSolid([0, 0, 800, 600], "#35607a"),
    drawSeries(16, (index) => drawRect([index * 50 + 24, 0, 1.5, 600], "#ffffff22")),
    drawSeries(12, (index) => drawRect([0, index * 50 + 24, 800, 1.5], "#ffffff22")),
    drawSolid([60, 536, 680, 38, 4], "#d7dce2"),
    drawSeries(66, (index) =>
      drawRect([74 + index * 10, 536, 1.5, index % 5 ? 10 : 20], "#39424e"),
    ),
  ].join("");
}

export function drawCasing(): string {
  return [
    drawSolid([0, 0, 800, 600], "#3c4a60"),
    drawRect([88, 0, 3, 600], "#00000040"),
    drawRect([710, 0, 3, 600], "#00000040"),
    drawSeries(4, (index) => drawCircle(56, 80 + index * 140, 8, "#8693a6")),
    drawSeries(4, (index) => drawCircle(746, 80 + index * 140, 8, "#8693a6")),
  ].join("");
}
