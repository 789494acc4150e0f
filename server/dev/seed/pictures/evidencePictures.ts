import type { StepValues } from "@domain/checklist";

import type { SeedModel } from "../seedTypes";
import { drawController, drawGauge, drawLockout } from "./instruments";
import { drawTerminalBox } from "./parts";
import { drawSubject, type Subject } from "./subjects";
import { applyTransform } from "./svg";

const GAUGE_MAX_BAR = 12;

const DRIVE_END_POSITIONS: Partial<Record<Subject, [x: number, y: number]>> = {
  compressor: [480, 240],
  pump: [480, 360],
  motor: [596, 320],
};

function drawDriveEnd({ subject, paint }: SeedModel): string {
  const [x, y] = DRIVE_END_POSITIONS[subject] ?? [320, 360];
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
  return isDriveEnd ? drawDriveEnd(model) : drawSubject(model.subject, model.paint);
}
