import type { Point } from "@domain/drawing";

import type { Signature } from "../../src/schemas/drawing";
import { getStableFraction } from "./stableFraction";

const STROKE_POINT_COUNT = 90;

/** Draws loops that shrink from left to right. The same name gives the same stroke. */
function drawSignatureStroke(name: string): Point[] {
  const loopCount = 4 + 2 * getStableFraction(name);
  return Array.from({ length: STROKE_POINT_COUNT }, (_, index) => {
    const fraction = index / STROKE_POINT_COUNT;
    const angle = 2 * Math.PI * loopCount * fraction;
    const amplitude = 0.34 * (1 - fraction) ** 1.5;
    const x = 0.12 + 0.74 * fraction + 0.2 * amplitude * Math.sin(angle);
    const y = 0.54 + amplitude * Math.cos(angle);
    return [Number(x.toFixed(3)), Number(y.toFixed(3))];
  });
}

export function buildSignatures(technicianName: string, signedAt: string): Signature[] {
  const signers = [
    { role: "technician", name: technicianName },
    { role: "customer", name: "Site supervisor" },
  ] as const;
  return signers.map(({ role, name }) => ({
    role,
    name,
    signedAt,
    strokes: [drawSignatureStroke(name)],
  }));
}
