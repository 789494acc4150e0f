import type { StepValues } from "@domain/checklist";

import type { SeedModel } from "../seedTypes";
import { drawController, drawGauge, drawLockout } from "./instruments";
import { drawTerminalBox } from "./parts";
import { drawSubject } from "./subjects";
import { applyTransform } from "./svg";

const GAUGE_MAX_BAR = 12;

/** Magnifies the subject around the point `x`, `y`. */
function drawCloseUp({ subject, paint }: SeedModel, x: number, y: number): string {
  return applyTransform(
    `translate(400 300) scale(2) translate(${-x} ${-y})`,
    drawSubject(subject, paint),
  );
}

/** Draws what the slot's hint asks for. Equal drawings are rendered and stored once. */
export function drawEvidence(
  slotId: string,
  photoIndex: number,
  model: SeedModel,
  values: StepValues,
): string {
  const pressure = Number(values["discharge-pressure"] ?? values["suction-pressure"]);
  if (slotId === "gauge-photo")
    return drawGauge(Math.round(pressure * 2) / 2, GAUGE_MAX_BAR, "bar");
  if (slotId === "lock-photo") return drawLockout();
  if (slotId === "display-photo") return drawController(String(values["alarm-code"] ?? "-8.5"));
  if (slotId === "terminal-photo") return drawTerminalBox();

  const isDriveEnd = slotId === "coupling-photo" || photoIndex === 1;
  return isDriveEnd ? drawCloseUp(model, 540, 300) : drawSubject(model.subject, model.paint);
}
