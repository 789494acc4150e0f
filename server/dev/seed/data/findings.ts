import type { StepValues } from "@domain/checklist";

import type { ChecklistName } from "../seedTypes";

/** What a technician records for one root cause. Values are keyed by field ID. */
export interface Finding {
  notes: string;
  values: StepValues;
}

/** A healthy reading, and how far it moves with each inspection until a repair resets it. */
export const READING_TRENDS: Record<string, { baseline: number; drift: number } | undefined> = {
  "room-temperature": { baseline: 19, drift: 1.6 },
  "discharge-pressure": { baseline: 8.1, drift: -0.2 },
  "control-voltage": { baseline: 24.2, drift: -0.2 },
  vibration: { baseline: 1.9, drift: 0.6 },
  "insulation-resistance": { baseline: 480, drift: -55 },
  "running-current": { baseline: 14.2, drift: 0.4 },
  "bearing-temperature": { baseline: 54, drift: 4.5 },
  "evaporating-temperature": { baseline: -18.5, drift: 0.7 },
  "suction-pressure": { baseline: 2.3, drift: -0.15 },
  "outlet-temperature": { baseline: -9, drift: 0.6 },
};

export const FINDINGS: Record<ChecklistName, Record<string, Finding | undefined>> = {
  "Quarterly inspection": {
    "O-00": {
      notes: "All readings in range. Drained the receiver and cleaned the intake filter.",
      values: { "oil-grade": "ISO VG 46" },
    },
    "M-01": {
      notes: "Drive-end bearing is rough when turned by hand. Replacement ordered.",
      values: { vibration: 6.1 },
    },
    "M-02": {
      notes: "Belt cracked and slipping under load. Fitted a new belt and set the tension.",
      values: { "belt-condition": "Cracked", "discharge-pressure": 6.6 },
    },
    "M-03": {
      notes: "Shaft seal weeping at the drive end. Replaced the seal and topped up 0.4 L of oil.",
      values: { "oil-leaks": false, "belt-condition": "Worn", "oil-grade": "ISO VG 46" },
    },
    "M-05": {
      notes: "Unloader valve sticking, so the unit overshoots. Cleaned and lubricated it.",
      values: { "discharge-pressure": 8.9 },
    },
    "E-04": {
      notes: "Control transformer was on the wrong tap. Moved it to the 400 V tap.",
      values: { "control-voltage": 20.8 },
    },
  },
  "Motor inspection": {
    "O-00": {
      notes: "Runs smoothly under load. Greased both bearings.",
      values: { "parts-used": "20 g lithium grease" },
    },
    "M-01": {
      notes: "Drive-end bearing noisy and running hot. Replaced both bearings.",
      values: { vibration: 6.4, "bearing-temperature": 86, "parts-used": "2 × bearing 6308" },
    },
    "M-04": {
      notes: "Two mounting bolts had moved off their paint marks. Realigned and torqued them.",
      values: { "bolts-tight": false, vibration: 5.2 },
    },
    "E-01": {
      notes: "Terminal V1 loose and discolored. Fitted a new lug and torqued all terminals.",
      values: { terminals: false, "parts-used": "1 × 6 mm² ring lug" },
    },
    "E-02": {
      notes: "Insulation resistance is below the limit after drying. The motor needs a rewind.",
      values: { "insulation-resistance": 2.4 },
    },
    "V-01": {
      notes: "Condensation in the terminal box. Dried it and replaced the gland and gasket.",
      values: { "insulation-resistance": 38, "cooling-fins": "Dusty" },
    },
    "O-01": {
      notes: "Discharge valve left fully open, so the pump ran off its curve. Throttled it back.",
      values: { "running-current": 19.6, "bearing-temperature": 83 },
    },
  },
  "No cooling": {
    "O-00": { notes: "Cooling normally on arrival. No alarm in the controller log.", values: {} },
    "M-06": {
      notes: "Leak at the flare nut of the expansion valve. Remade the joint and recharged.",
      values: { "alarm-code": "LP-1", "suction-pressure": 1.1, "evaporating-temperature": -26.5 },
    },
    "V-02": {
      notes: "Condenser coil blocked with leaves and dust. Washed it and reset the alarm.",
      values: { "alarm-code": "HP-2", "condenser-coil": "Blocked", "suction-pressure": 3.3 },
    },
    "E-03": {
      notes: "Main contactor coil was open circuit. Replaced the contactor.",
      values: { "power-on": false },
    },
    "O-02": {
      notes: "The set point had been raised by 8 °C. Restored it and locked the keypad.",
      values: { "outlet-temperature": -5.5 },
    },
  },
};
