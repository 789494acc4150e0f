import type { EvidenceDef, FieldDef } from "@domain/checklist";

type MeasurementRanges = Pick<FieldDef, "unit" | "min" | "max" | "passMin" | "passMax">;

export function createPassCheck(id: string, label: string): FieldDef {
  return { id, label, type: "bool", required: true, passCheck: true };
}

export function createMeasurement(id: string, label: string, ranges: MeasurementRanges): FieldDef {
  return { id, label, type: "number", required: true, ...ranges };
}

export function createChoice(id: string, label: string, options: string[]): FieldDef {
  return { id, label, type: "choice", required: true, options };
}

export function createPhotoSlot(id: string, hint: string, minCount = 1): EvidenceDef {
  return { id, mediaType: "photo", hint, minCount };
}
