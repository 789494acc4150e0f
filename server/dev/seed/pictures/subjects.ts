import {
  drawChiller,
  drawCompressor,
  drawControlPanel,
  drawMotor,
  drawPump,
  drawScrewCompressor,
} from "./equipment";
import { drawBearing, drawContactor, drawFilter, drawSeal } from "./parts";
import { PAINT_COLORS, type Paint } from "./svg";

const SUBJECT_DRAWINGS = {
  compressor: drawCompressor,
  screwCompressor: drawScrewCompressor,
  motor: drawMotor,
  pump: drawPump,
  chiller: drawChiller,
  controlPanel: drawControlPanel,
  bearing: drawBearing,
  seal: drawSeal,
  filter: drawFilter,
  contactor: drawContactor,
} satisfies Record<string, (color: string) => string>;

export type Subject = keyof typeof SUBJECT_DRAWINGS;

export function drawSubject(subject: Subject, paint: Paint): string {
  return SUBJECT_DRAWINGS[subject](PAINT_COLORS[paint]);
}
