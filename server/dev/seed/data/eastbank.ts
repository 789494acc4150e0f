import type { SeedOrganization, SeedSite } from "../seedTypes";
import { defineAsset, MODELS } from "./models";

const MARKET: SeedSite = { customerName: "Quayside Fish Market", lat: 51.9066, lng: 4.4884 };

// prettier-ignore
const ASSETS = [
  defineAsset(MODELS.chiller40, "BG40-7012", "Cold store chiller", "Roof", MARKET, "V-02 O-00 M-06"),
  defineAsset(MODELS.chiller12, "000954", "Ice room chiller", "Rear yard", MARKET, "O-00 E-03"),
  defineAsset(MODELS.p80, "TP80-20418", "Glycol pump", "Plant room", MARKET, "O-00 M-01"),
  defineAsset(MODELS.contactor, "VC32-70128", null, "Plant room, spares cabinet", MARKET),
];

export const EASTBANK: SeedOrganization = {
  name: "Eastbank Refrigeration",
  qrPrefix: "EB",
  membersByGroupName: { "On call": ["technician", "contractor"] },
  technicians: ["technician", "contractor"],
  assets: ASSETS,
  activeOrders: [
    {
      serial: "BG40-7012",
      description: "The cold store reached −12 °C overnight.",
      priority: "emergency",
      hoursUntilDeadline: 4,
      groupName: "On call",
    },
    {
      serial: "TP80-20418",
      description: "Routine inspection.",
      priority: "normal",
      hoursUntilDeadline: 60,
      assignee: "technician",
      completeStepCount: 2,
    },
  ],
};
