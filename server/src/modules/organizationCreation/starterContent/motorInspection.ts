import type { TemplateStep } from "@domain/checklist";

import {
  createChoice,
  createMeasurement,
  createPassCheck,
  createPhotoSlot,
} from "./checklistItems";

export const MOTOR_INSPECTION_STEPS: TemplateStep[] = [
  {
    id: "isolate",
    order: 0,
    title: "Isolate and prove dead",
    instructions:
      "Lock the isolator, then test every phase at the terminal box before you touch it.",
    fields: [
      createPassCheck("isolator-locked", "Isolator locked and tagged"),
      createPassCheck("proved-dead", "All phases proved dead"),
    ],
    evidence: [createPhotoSlot("nameplate-photo", "Nameplate, straight on, serial readable")],
  },
  {
    id: "mechanical",
    order: 1,
    title: "Frame and coupling",
    instructions: "Turn the shaft by hand and check each mounting bolt against its paint mark.",
    fields: [
      createPassCheck("shaft-turns", "Shaft turns freely"),
      createPassCheck("bolts-tight", "Mounting bolts tight"),
      createChoice("cooling-fins", "Fan cowl and cooling fins", ["Clean", "Dusty", "Blocked"]),
    ],
    evidence: [createPhotoSlot("coupling-photo", "Coupling with the guard off, from the side")],
  },
  {
    id: "windings",
    order: 2,
    title: "Terminals and windings",
    instructions:
      "Disconnect any drive first. Test windings to earth at 500 V DC and read after one minute, then discharge them.",
    fields: [
      createPassCheck("terminals", "Terminals tight and free of heat marks"),
      createMeasurement("insulation-resistance", "Insulation resistance", {
        unit: "MΩ",
        min: 0,
        max: 10000,
        passMin: 5,
      }),
    ],
    evidence: [createPhotoSlot("terminal-photo", "Open terminal box, all terminals visible")],
  },
  {
    id: "run-test",
    order: 3,
    title: "Run under load",
    instructions: "Refit the guards, remove the lock and run at normal load for ten minutes.",
    fields: [
      createMeasurement("running-current", "Running current", { unit: "A", min: 0, max: 500 }),
      createMeasurement("bearing-temperature", "Bearing temperature", {
        unit: "°C",
        min: -20,
        max: 150,
        passMax: 80,
      }),
      createMeasurement("vibration", "Vibration", { unit: "mm/s", min: 0, max: 30, passMax: 4.5 }),
    ],
    evidence: [
      {
        id: "noise-video",
        mediaType: "video",
        hint: "Drive-end bearing, with sound, if it is noisy",
        minCount: 0,
      },
    ],
  },
  {
    id: "restore",
    order: 4,
    title: "Hand over",
    instructions: "Clear the area and tell the operator that the motor is available.",
    fields: [
      createPassCheck("back-in-service", "Motor back in service"),
      { id: "parts-used", label: "Parts and grease used", type: "text", required: false },
    ],
    evidence: [],
  },
];
