import type { SeedActiveOrder, SeedOrganization, SeedSite } from "../seedTypes";
import { defineAsset, MODELS } from "./models";

const BAKERY: SeedSite = { customerName: "Harbor Bakery", lat: 52.3702, lng: 4.8952 };
const HOTEL: SeedSite = { customerName: "Hotel München", lat: 52.3584, lng: 4.8811 };
const DAIRY: SeedSite = { customerName: "Meadow Dairy", lat: 52.4219, lng: 4.8327 };
const PRINTER: SeedSite = { customerName: "Canal Print Works", lat: 52.3931, lng: 4.8398 };
const WORKSHOP: SeedSite = { customerName: null, lat: 52.4012, lng: 4.8934 };

// prettier-ignore
const ASSETS = [
  defineAsset(MODELS.cx30, "00417-B", "Main air compressor", "Plant room 2", BAKERY, "O-00 M-03 O-00 M-03 O-00"),
  defineAsset(MODELS.m4, "HM4-002918", null, "Pump room B", BAKERY, "O-00 M-01 E-01 O-00 M-01"),
  defineAsset(MODELS.chiller12, "000123", "Roof chiller", "Roof, east side", HOTEL, "V-02 O-00 M-06 V-02"),
  defineAsset(MODELS.cx15, "00562-A", "Standby compressor", "Plant room 2", BAKERY, "O-00 O-00 M-02 O-00"),
  defineAsset(MODELS.m11, "HM11-00764", "Oven conveyor drive", "Line 1", BAKERY, "O-00 M-04 O-00 M-01"),
  defineAsset(MODELS.m11, "HM11-00791", "Cooling spiral drive", "Line 2", BAKERY, "O-00 O-00 O-00"),
  defineAsset(MODELS.chiller40, "BG40-5521", "Dough room chiller", "Rear yard", BAKERY, "O-00 O-02 O-00"),
  defineAsset(MODELS.p80, "TP80-11204", "Heating loop pump", "Basement plant room", HOTEL, "O-00 O-00 V-01 O-00"),
  defineAsset(MODELS.p125, "TP125-0387", "Water booster", "Basement plant room", HOTEL, "M-01 O-00 M-01 M-01"),
  defineAsset(MODELS.p80, "TP80-11377", "Pool circulation pump", "Spa level", HOTEL, "V-01 O-00 E-02"),
  defineAsset(MODELS.chiller12, "000186", "Kitchen cold room", "Loading dock", HOTEL, "O-00 E-03 O-00"),
  defineAsset(MODELS.rs55, "RS55-20931", "Filling line air", "Compressor house", DAIRY, "O-00 O-00 M-05 O-00"),
  defineAsset(MODELS.rs55, "RS55-20958", "Packaging air", "Compressor house", DAIRY, "O-00 E-04 O-00 O-00"),
  defineAsset(MODELS.chiller40, "BG40-5604", "Milk tank chiller", "Tank farm", DAIRY, "M-06 V-02 M-06 O-00"),
  defineAsset(MODELS.p125, "TP125-0412", "Wash-down pump", "Process hall", DAIRY, "O-00 O-01 O-00"),
  defineAsset(MODELS.m4, "HM4-003140", "Separator feed motor", "Process hall", DAIRY, "O-00 O-00 E-01 O-00"),
  defineAsset(MODELS.a22, "A22-774019", "Press hall air", "Mezzanine", PRINTER, "O-00 M-03 O-00 M-01"),
  defineAsset(MODELS.cx30, "00433-B", "Bindery compressor", "Bindery", PRINTER, "M-02 O-00 O-00 M-03"),
  defineAsset(MODELS.m11, "HM11-00852", "Folder drive", "Bindery", PRINTER, "O-00 O-00 O-00"),
  defineAsset(MODELS.chiller12, "000207", "Ink roller chiller", "Roof, north side", PRINTER),
  defineAsset(MODELS.panel, "VM8-40115", "Pump room panel", "Pump room B", BAKERY),
  defineAsset(MODELS.panel, "VM8-40162", "Process hall panel", "Switch room", DAIRY),
  defineAsset(MODELS.seal, "SS35-8841", null, "Stores, shelf A2", WORKSHOP),
  defineAsset(MODELS.seal, "SS35-8907", null, "Van 2", WORKSHOP),
  defineAsset(MODELS.bearing, "B6308-2217", null, "Stores, shelf A4", WORKSHOP),
  defineAsset(MODELS.bearing, "B6308-2240", null, "Van 1", WORKSHOP),
  defineAsset(MODELS.filter, "AF30-10592", null, "Stores, shelf C1", WORKSHOP),
  defineAsset(MODELS.contactor, "VC32-66310", null, "Stores, shelf D3", WORKSHOP),
];

const ACTIVE_ORDERS: SeedActiveOrder[] = [
  {
    serial: "00417-B",
    description: "The operator reports oil on the floor under the drive end.",
    priority: "high",
    hoursUntilDeadline: -2,
    assignee: "technician",
    completeStepCount: 3,
    causeCode: "M-03",
  },
  {
    serial: "HM4-002918",
    description: "Check the new bearings after their first month of service.",
    priority: "normal",
    hoursUntilDeadline: 5,
    assignee: "technician",
    completeStepCount: 1,
  },
  {
    serial: "000123",
    description: "The conference floor is not cooling. Collect the roof key at reception.",
    priority: "emergency",
    hoursUntilDeadline: 22,
    assignee: "technician",
  },
  {
    serial: "RS55-20931",
    description: "Routine inspection. The line stops for cleaning from 13:00 to 15:00.",
    priority: "normal",
    hoursUntilDeadline: 72,
    assignee: "technician",
    recurrence: { interval: 3, unit: "month" },
  },
  {
    serial: "HM11-00852",
    description: "Moved from last week at the customer's request.",
    priority: "low",
    hoursUntilDeadline: -50,
    assignee: "technician",
  },
  {
    serial: "TP80-11204",
    description: "Pre-season check of the heating loop.",
    priority: "normal",
    hoursUntilDeadline: 30,
    assignee: "technician",
    completeStepCount: 5,
  },
  {
    serial: "TP125-0387",
    description: "Guests on the top floor hear a rumble at night.",
    priority: "high",
    hoursUntilDeadline: 48,
    groupName: "Mechanical crew",
  },
  {
    serial: "BG40-5604",
    description: "The tank takes twice as long to cool as it did last month.",
    priority: "high",
    hoursUntilDeadline: 8,
    assignee: "technician2",
    completeStepCount: 2,
    causeCode: "M-06",
  },
  {
    serial: "000207",
    description: "First visit since installation. Record baseline readings.",
    priority: "normal",
    hoursUntilDeadline: 120,
    groupName: "Refrigeration crew",
  },
  {
    serial: "TP80-11377",
    description: "Tripped its breaker twice. Keep it isolated until it has been inspected.",
    priority: "high",
    hoursUntilDeadline: 26,
    assignee: "technician2",
    isFlagged: true,
  },
  {
    serial: "00562-A",
    description: "Routine inspection of the standby unit.",
    priority: "normal",
    hoursUntilDeadline: 96,
    assignee: "contractor",
    completeStepCount: 2,
  },
  {
    serial: "HM11-00791",
    description: "Schedule this with the next planned stop of line 2.",
    priority: "low",
    hoursUntilDeadline: 288,
  },
];

export const NORTHGATE: SeedOrganization = {
  name: "Northgate Service",
  qrPrefix: "NG",
  membersByGroupName: {
    "Mechanical crew": ["technician", "technician2"],
    "Refrigeration crew": ["technician2", "contractor"],
  },
  technicians: ["technician", "technician2", "technician", "contractor", "technician2"],
  assets: ASSETS,
  activeOrders: ACTIVE_ORDERS,
};
