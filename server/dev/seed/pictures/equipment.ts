import { drawPlantRoom, drawRoof } from "./backgrounds";
import { drawDial } from "./instruments";
import {
  applyTransform,
  BRASS,
  drawCircle,
  drawDisc,
  drawPipe,
  drawRadially,
  drawRect,
  drawSeries,
  drawShadow,
  drawSolid,
  drawStroke,
  IRON,
  STEEL,
} from "./svg";

function drawNameplate(x: number, y: number): string {
  return (
    drawSolid([x, y, 96, 58, 5], "#eef1f5") +
    drawRect([x + 10, y + 10, 44, 9, 2], "#11224e") +
    drawSeries(3, (index) => drawRect([x + 10, y + 27 + index * 9, 76 - index * 14, 3], "#7c8797"))
  );
}

function drawWarningSign(x: number, y: number): string {
  return applyTransform(
    `translate(${x} ${y})`,
    `<path d="M0-26 30 26h-60z" fill="#f6c915" stroke="${IRON}" stroke-width="4" stroke-linejoin="round"/>
     <path d="m3-10-10 18h7l-3 13L8 3H1z" fill="${IRON}"/>`,
  );
}

function drawMotorBody(color: string): string {
  return [
    drawSolid([620, 302, 96, 36, 4], STEEL, "cylinder"),
    drawRect([654, 308, 48, 7, 3], "#77828f"),
    drawSolid([596, 274, 36, 92, 8], IRON, "cylinder"),
    drawSolid([548, 222, 58, 196, 22], color, "cylinder"),
    drawSolid([120, 204, 120, 232, 48], color, "cylinder"),
    drawSeries(5, (index) => drawRect([140, 252 + index * 30, 52, 10, 5], "#00000055")),
    drawSolid([316, 140, 136, 74, 10], color),
    drawSolid([306, 130, 156, 20, 7], color, "cylinder"),
    drawSolid([262, 420, 64, 44, 6], color),
    drawSolid([462, 420, 64, 44, 6], color),
    drawSolid([220, 200, 340, 240, 22], color, "cylinder"),
    drawSeries(10, (index) => drawRect([236, 216 + index * 22, 308, 8, 4], "#00000045")),
    drawSeries(3, (index) => drawDisc(578, 250 + index * 70, 7, STEEL)),
    drawNameplate(342, 290),
  ].join("");
}

export function drawMotor(color: string): string {
  return [
    drawPlantRoom(),
    drawShadow(400, 506, 350),
    drawPipe("M316 176H280Q250 176 250 146V-10", IRON, 12),
    drawSolid([190, 460, 420, 44, 6], IRON),
    drawSeries(2, (index) => drawDisc(220 + index * 360, 482, 8, STEEL)),
    drawMotorBody(color),
  ].join("");
}

export function drawPump(color: string): string {
  return [
    drawPlantRoom(),
    drawShadow(400, 506, 380),
    drawSolid([574, 54, 60, 230], "#9aa6b5", "column"),
    drawSolid([554, 190, 100, 18, 4], IRON, "column"),
    drawSolid([554, 210, 100, 18, 4], color, "column"),
    drawSolid([680, 326, 130, 62], "#9aa6b5", "cylinder"),
    drawSolid([716, 304, 22, 106, 4], color, "cylinder"),
    drawSolid([90, 460, 620, 44, 6], IRON),
    applyTransform("translate(10 134) scale(.7)", drawMotorBody(color)),
    drawSolid([450, 322, 66, 74, 10], "#f0b323", "cylinder"),
    drawSolid([560, 430, 90, 32, 4], color),
    drawDisc(604, 356, 98, color),
    drawCircle(604, 356, 56, "#00000030"),
    drawDisc(604, 356, 44, color),
    drawRadially(8, 604, 356, drawCircle(604, 278, 7, STEEL)),
  ].join("");
}

export function drawCompressor(color: string): string {
  return [
    drawPlantRoom(),
    drawShadow(400, 520, 360),
    drawSeries(2, (index) => drawSolid([210 + index * 320, 470, 60, 48, 6], IRON)),
    drawSolid([190, 284, 380, 30, 5], IRON),
    drawSolid([110, 304, 580, 182, 90], color, "cylinder"),
    drawSeries(2, (index) => drawRect([206 + index * 384, 304, 4, 182], "#00000030")),
    drawNameplate(352, 366),
    applyTransform("translate(140 98) scale(.4)", drawMotorBody("#55616f")),
    drawSolid([446, 130, 84, 90, 6], IRON),
    drawSeries(6, (index) => drawSolid([430, 126 + index * 14, 116, 8, 4], STEEL, "cylinder")),
    drawDisc(488, 240, 62, IRON),
    drawCircle(488, 240, 48, "#566170"),
    drawRadially(5, 488, 240, drawStroke("M488 240v-46", IRON, 11)),
    drawDisc(488, 240, 13, STEEL),
    drawPipe("M546 144h12q20 0 20 20V304", "#c4773b", 10),
    drawSolid([622, 256, 14, 58], BRASS, "column"),
    applyTransform("translate(629 232) scale(.2)", drawDial(0.66)),
  ].join("");
}

export function drawScrewCompressor(color: string): string {
  return [
    drawPlantRoom(),
    drawShadow(400, 516, 340),
    drawPipe("M560 140V50", "#9aa6b5", 22),
    drawSolid([170, 480, 460, 34, 4], IRON),
    drawSolid([160, 126, 480, 362, 16], color),
    drawSolid([470, 126, 170, 362, 16], IRON),
    drawSolid([494, 160, 122, 74, 8], "#8fd3e8"),
    drawStroke("m506 214 22-16 20 8 26-26 28 6", "#11224e", 4),
    drawDisc(512, 266, 12, "#34c77b"),
    drawDisc(550, 266, 12, STEEL),
    drawDisc(596, 266, 17, "#e2433b"),
    drawSeries(8, (index) => drawRect([190, 290 + index * 22, 250, 10, 5], "#00000055")),
    drawNameplate(190, 160),
    drawWarningSign(555, 420),
  ].join("");
}

function drawFan(x: number, y: number): string {
  const blade = `<path d="M${x} ${y}q-46-50-6-82q52 10 6 82" fill="#7e8a99"/>`;
  return [
    drawDisc(x, y, 100, STEEL),
    drawCircle(x, y, 92, "#1d242e"),
    drawRadially(5, x, y, blade),
    drawSeries(
      4,
      (index) =>
        `<circle cx="${x}" cy="${y}" r="${34 + index * 16}" fill="none" stroke="#d8dee6" stroke-opacity=".6" stroke-width="1.5"/>`,
    ),
    drawDisc(x, y, 20, STEEL),
  ].join("");
}

export function drawChiller(color: string): string {
  return [
    drawRoof(),
    drawShadow(400, 512, 390),
    drawPipe("M690 400h40q24 0 24 24V500", "#2f78c4", 20),
    drawPipe("M690 350h66q30 0 30 30V500", "#c2402f", 20),
    drawSeries(2, (index) => drawSolid([130 + index * 440, 470, 90, 40, 4], IRON)),
    drawSolid([90, 170, 610, 308, 12], "#e9ecee"),
    drawSolid([82, 154, 626, 32, 8], color, "cylinder"),
    drawFan(214, 326),
    drawFan(430, 326),
    drawRect([552, 186, 3, 292], "#00000025"),
    drawNameplate(578, 216),
    drawSeries(7, (index) => drawRect([578, 316 + index * 20, 96, 8, 4], "#00000045")),
  ].join("");
}

export function drawControlPanel(color: string): string {
  const lampColors = ["#34c77b", "#f6c915", "#e2433b"];
  return [
    drawPlantRoom(),
    drawShadow(400, 520, 300),
    drawSeries(4, (index) => drawSolid([270 + index * 80, 50, 20, 70], "#7c8797", "column")),
    drawSolid([200, 486, 400, 32, 3], IRON),
    drawSolid([190, 108, 420, 384, 10], color),
    drawRect([398, 108, 4, 384], "#00000050"),
    drawSeries(2, (index) =>
      applyTransform(`translate(${250 + index * 92} 180) scale(.19)`, drawDial(0.4 + index * 0.25)),
    ),
    ...lampColors.map(
      (lampColor, index) =>
        drawCircle(240 + index * 56, 270, 18, IRON) +
        drawDisc(240 + index * 56, 270, 13, lampColor),
    ),
    drawSolid([440, 144, 132, 84, 8], IRON),
    drawSolid([450, 154, 112, 64, 4], "#8fd3e8"),
    drawSolid([412, 276, 14, 70, 7], IRON, "column"),
    drawWarningSign(506, 306),
    drawNameplate(248, 326),
    drawSeries(4, (index) => drawRect([446, 400 + index * 18, 120, 8, 4], "#00000045")),
  ].join("");
}
