import type { Reading } from "@/domain/readings";

import type { Scenario } from "./scenario";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface PastOrder {
  assetId: string;
  daysAgo: number;
  causeCode?: string;
  hoursToClose?: number;
  /** Negative for an order that closed before its deadline. */
  hoursLate?: number;
  readings?: Reading[];
}

/** Stores a completed order on the fake server, with times that the API would not accept. */
export async function addPastOrder(scenario: Scenario, order: PastOrder) {
  const { assetId, daysAgo, causeCode = "O-00", hoursToClose = 1, hoursLate = -1 } = order;
  const closedAtMs = Date.now() - daysAgo * DAY_MS;
  return scenario.organization.workOrders.save({
    ...(await scenario.createWorkOrder({ assetId })),
    status: "completed",
    rootCauseId: scenario.team.rootCauses.find(({ code }) => code === causeCode)!.id,
    createdAt: new Date(closedAtMs - hoursToClose * HOUR_MS).toISOString(),
    deadline: new Date(closedAtMs - hoursLate * HOUR_MS).toISOString(),
    closedAt: new Date(closedAtMs).toISOString(),
    readings: order.readings ?? [],
  });
}

/** Adds one order a day up to yesterday, each with the next list of readings. */
export async function addReadingHistory(scenario: Scenario, readingsByOrder: Reading[][]) {
  const asset = await scenario.createAsset();
  for (const [index, readings] of readingsByOrder.entries()) {
    const daysAgo = readingsByOrder.length - index;
    await addPastOrder(scenario, { assetId: asset.id, daysAgo, readings });
  }
  return asset;
}

export function buildReading(value: number, overrides: Partial<Reading> = {}): Reading {
  const measurement = { label: "Pressure", unit: "bar", passMin: 7, passMax: 8.5, ...overrides };
  return { key: `${measurement.label}|${measurement.unit}`, ...measurement, value };
}

/** Ten completed orders, numbered 1001 to 1010 from the top, and one that is still open. */
export async function addYearOfOrders(scenario: Scenario) {
  const pump = await scenario.createAsset({ brand: "Tessmar", model: "P80 pump" });
  const motor = await scenario.createAsset({ brand: "Halden", model: "M4 motor" });
  const chiller = await scenario.createAsset({ brand: "Brisk", model: "12 kW chiller" });

  // prettier-ignore
  const orders: PastOrder[] = [
    { assetId: pump.id,    daysAgo: 2,   causeCode: "M-01", hoursToClose: 2,   hoursLate: -5 },
    { assetId: pump.id,    daysAgo: 10,  causeCode: "M-01", hoursToClose: 4,   hoursLate: 3 },
    { assetId: motor.id,   daysAgo: 15,  causeCode: "O-00", hoursToClose: 10,  hoursLate: 0 },
    { assetId: motor.id,   daysAgo: 20,  causeCode: "E-01", hoursToClose: 30,  hoursLate: -1 },
    { assetId: chiller.id, daysAgo: 45,  causeCode: "O-00", hoursToClose: 1,   hoursLate: 2 },
    { assetId: pump.id,    daysAgo: 60,  causeCode: "M-03", hoursToClose: 20,  hoursLate: -1 },
    { assetId: chiller.id, daysAgo: 80,  causeCode: "M-01", hoursToClose: 100, hoursLate: 48 },
    { assetId: motor.id,   daysAgo: 200, causeCode: "V-01", hoursToClose: 12,  hoursLate: -1 },
    { assetId: pump.id,    daysAgo: 300, causeCode: "E-01", hoursToClose: 40,  hoursLate: -1 },
    { assetId: chiller.id, daysAgo: 400, causeCode: "M-01", hoursToClose: 500, hoursLate: 9 },
  ];
  for (const order of orders) await addPastOrder(scenario, order);

  const { id } = await scenario.createWorkOrder({ assetId: chiller.id });
  await scenario.updateWorkOrder(id, { rootCauseId: scenario.team.rootCauses[0]!.id });
  return { pump, motor, chiller };
}
