import type { TemplateStep } from "@domain/checklist";

import {
  createChoice,
  createMeasurement,
  createPassCheck,
  createPhotoSlot,
} from "./checklistItems";

export const QUARTERLY_INSPECTION_STEPS: TemplateStep[] = [
  {
    id: "isolate",
    order: 0,
    title: "Isolate and lock out",
    instructions: "Stop the unit, lock the isolator and vent the receiver.",
    fields: [createPassCheck("isolator-locked", "Isolator locked and tagged")],
    evidence: [createPhotoSlot("lock-photo", "Lock and tag on the isolator, tag readable")],
  },
  {
    id: "visual",
    order: 1,
    title: "Visual inspection",
    instructions: "Walk around the unit with the panels off.",
    fields: [
      createPassCheck("guards", "Guards in position"),
      createPassCheck("oil-leaks", "Free of oil leaks"),
      createChoice("belt-condition", "Belt condition", ["Good", "Worn", "Cracked"]),
    ],
    evidence: [createPhotoSlot("drive-end-photo", "Drive end, showing the shaft seal", 2)],
  },
  {
    id: "oil",
    order: 2,
    title: "Oil and filters",
    instructions: "Read the sight glass with the unit level.",
    fields: [
      { id: "oil-topped-up", label: "Oil topped up", type: "bool", required: true },
      createMeasurement("room-temperature", "Room temperature", { unit: "°C", min: -20, max: 60 }),
      { id: "oil-grade", label: "Oil grade used", type: "text", required: false },
    ],
    evidence: [],
  },
  {
    id: "readings",
    order: 3,
    title: "Pressure and voltage",
    instructions: "Remove the lock. Run loaded for two minutes before you take the readings.",
    fields: [
      createMeasurement("discharge-pressure", "Discharge pressure", {
        unit: "bar",
        min: 0,
        max: 12,
        passMin: 7,
        passMax: 8.5,
      }),
      createMeasurement("control-voltage", "Control voltage", {
        unit: "V",
        min: 0,
        max: 50,
        passMin: 21.6,
        passMax: 26.4,
      }),
    ],
    evidence: [createPhotoSlot("gauge-photo", "Gauge face, straight on, needle readable")],
  },
  {
    id: "run-test",
    order: 4,
    title: "Run test",
    instructions: "Listen through one load and unload cycle.",
    fields: [
      createMeasurement("vibration", "Vibration", { unit: "mm/s", min: 0, max: 30, passMax: 4.5 }),
    ],
    evidence: [
      {
        id: "cycle-video",
        mediaType: "video",
        hint: "One full cycle, with sound, from one meter",
        minCount: 1,
      },
    ],
  },
  {
    id: "restore",
    order: 5,
    title: "Restore and clean up",
    instructions: "Refit the panels and return the unit to service.",
    fields: [createPassCheck("back-in-service", "Unit back in service")],
    evidence: [],
  },
];
