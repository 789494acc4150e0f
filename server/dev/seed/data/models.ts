import type { Subject } from "../pictures/subjects";
import type { Paint } from "../pictures/svg";
import type { ChecklistName, SeedAsset, SeedModel, SeedSite } from "../seedTypes";

function defineEquipment(
  brand: string,
  model: string,
  subject: Subject,
  paint: Paint,
  checklistName?: ChecklistName,
): SeedModel {
  return { kind: "equipment", brand, model, subject, paint, checklistName };
}

function definePart(brand: string, model: string, subject: Subject, paint: Paint): SeedModel {
  return { kind: "part", brand, model, subject, paint };
}

const QUARTERLY = "Quarterly inspection";
const MOTOR = "Motor inspection";
const COOLING = "No cooling";

export const MODELS = {
  cx30: defineEquipment("Corvane", "CX-30 compressor", "compressor", "red", QUARTERLY),
  cx15: defineEquipment("Corvane", "CX-15 compressor", "compressor", "blue", QUARTERLY),
  rs55: defineEquipment(
    "Corvane",
    "RS-55 screw compressor",
    "screwCompressor",
    "yellow",
    QUARTERLY,
  ),
  a22: defineEquipment("Aerlund", "A22 screw compressor", "screwCompressor", "teal", QUARTERLY),
  m4: defineEquipment("Halden", "M4 pump motor", "motor", "blue", MOTOR),
  m11: defineEquipment("Halden", "M11 conveyor motor", "motor", "graphite", MOTOR),
  p80: defineEquipment("Tessmar", "P80 circulation pump", "pump", "green", MOTOR),
  p125: defineEquipment("Tessmar", "P125 booster pump", "pump", "red", MOTOR),
  chiller12: defineEquipment("Brisk", "12 kW chiller", "chiller", "teal", COOLING),
  chiller40: defineEquipment("Brisk", "40 kW glycol chiller", "chiller", "blue", COOLING),
  panel: defineEquipment("Voltern", "MCC-8 control panel", "controlPanel", "ivory"),
  seal: definePart("Halden", "Shaft seal 35 mm", "seal", "red"),
  bearing: definePart("Halden", "Bearing 6308", "bearing", "graphite"),
  filter: definePart("Corvane", "Air filter AF-30", "filter", "blue"),
  contactor: definePart("Voltern", "Contactor 32 A", "contactor", "green"),
};

/** `history` is the root-cause codes of the asset's completed orders, separated by spaces. */
export function defineAsset(
  model: SeedModel,
  serial: string,
  name: string | null,
  location: string,
  site: SeedSite,
  history?: string,
): SeedAsset {
  return { ...model, serial, name, location, site, history: history?.split(" ") ?? [] };
}
