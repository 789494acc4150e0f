import type { EvidenceDef, FieldDef, TemplateStep } from "@/domain/checklist";

export function buildField(overrides: Partial<FieldDef> = {}): FieldDef {
  return { id: "voltage", label: "Voltage", type: "number", required: true, ...overrides };
}

export function buildSlot(overrides: Partial<EvidenceDef> = {}): EvidenceDef {
  return { id: "photo", mediaType: "photo", hint: "Gauge face", minCount: 1, ...overrides };
}

export function buildStep(overrides: Partial<TemplateStep> = {}): TemplateStep {
  return {
    id: "step",
    order: 0,
    title: "Step",
    instructions: "",
    fields: [],
    evidence: [],
    ...overrides,
  };
}

/** The checklist of a scenario that names none. */
export const DEFAULT_STEPS: TemplateStep[] = [
  buildStep({
    id: "isolate",
    order: 0,
    title: "Isolate and lock out",
    instructions: "Stop the unit and lock the isolator.",
    fields: [buildField({ id: "locked", label: "Isolator locked", type: "bool", passCheck: true })],
    evidence: [buildSlot({ id: "lock", hint: "Lock and tag on the isolator" })],
  }),
  buildStep({
    id: "measure",
    order: 1,
    title: "Pressure and voltage",
    fields: [
      buildField({ id: "voltage", label: "Voltage", unit: "V", min: 0, max: 50 }),
      buildField({
        id: "pressure",
        label: "Pressure",
        unit: "bar",
        min: 0,
        max: 12,
        passMin: 7,
        passMax: 8.5,
      }),
    ],
  }),
  buildStep({
    id: "restore",
    order: 2,
    title: "Restore and clean up",
    fields: [
      buildField({ id: "belt", label: "Belt", type: "choice", options: ["Good", "Worn"] }),
      buildField({ id: "remarks", label: "Remarks", type: "text", required: false }),
    ],
  }),
];
