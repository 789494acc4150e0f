import type { TemplateStep } from "@domain/checklist";

import {
  createChoice,
  createMeasurement,
  createPassCheck,
  createPhotoSlot,
} from "./checklistItems";

export const NO_COOLING_STEPS: TemplateStep[] = [
  {
    id: "controller",
    order: 0,
    title: "Power and alarms",
    instructions: "Read the controller before you reset anything.",
    fields: [
      createPassCheck("power-on", "Supply on and controller lit"),
      { id: "alarm-code", label: "Alarm code shown", type: "text", required: false },
    ],
    evidence: [createPhotoSlot("display-photo", "Controller display, alarm readable")],
  },
  {
    id: "circuit",
    order: 1,
    title: "Refrigerant circuit",
    instructions:
      "Run the compressor for five minutes, then take the readings at the service ports.",
    fields: [
      createMeasurement("evaporating-temperature", "Evaporating temperature", {
        unit: "°C",
        min: -30,
        max: -10,
        passMin: -22,
        passMax: -14,
      }),
      createMeasurement("suction-pressure", "Suction pressure", {
        unit: "bar",
        min: 0,
        max: 10,
        passMin: 1.5,
        passMax: 3,
      }),
      createChoice("condenser-coil", "Condenser coil", ["Clean", "Dusty", "Blocked"]),
    ],
    evidence: [createPhotoSlot("gauge-photo", "Gauge set, straight on, both needles readable")],
  },
  {
    id: "confirm",
    order: 2,
    title: "Confirm cooling",
    instructions: "Refit the panels and let the unit run until the outlet temperature settles.",
    fields: [
      createMeasurement("outlet-temperature", "Glycol outlet temperature", {
        unit: "°C",
        min: -25,
        max: 40,
        passMax: -5,
      }),
      createPassCheck("cooling-restored", "Cooling restored"),
    ],
    evidence: [],
  },
];
