import { randomUUID } from "node:crypto";

import { NO_FAULT_FOUND_CODE } from "@domain/rootCause";

import { FINDINGS, type Finding } from "./data/findings";
import type { ChecklistName, SeedActiveOrder, SeedAsset, SeedOrganization } from "./seedTypes";
import { getStableFraction } from "./stableFraction";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** The oldest order starts most of an interval inside this span, about one year ago. */
const HISTORY_DAY_COUNT = 390;

/** One work order, with everything that its writes and its report are built from. */
export interface OrderPlan extends Omit<SeedActiveOrder, "serial" | "hoursUntilDeadline"> {
  id: string;
  /** The same in every run, unlike `id`. */
  key: string;
  asset: SeedAsset;
  checklistName: ChecklistName;
  causeCode: string;
  finding: Finding;
  inspectionsSinceRepair: number;
  completeStepCount: number;
  createdAt: Date;
  deadline: Date;
  startedAt: Date;
  closedAt: Date | null;
}

function planInspection(
  asset: SeedAsset,
  inspectionIndex: number,
  causeCode: string,
): Pick<
  OrderPlan,
  "id" | "key" | "asset" | "checklistName" | "causeCode" | "finding" | "inspectionsSinceRepair"
> {
  const { checklistName, serial, history } = asset;
  const finding = checklistName && FINDINGS[checklistName][causeCode];
  if (!finding) throw new Error(`FINDINGS has no causeCode ${causeCode} for serial ${serial}`);

  const lastRepairIndex = history
    .slice(0, inspectionIndex)
    .findLastIndex((code) => code !== NO_FAULT_FOUND_CODE);
  return {
    id: randomUUID(),
    key: `${serial}/${inspectionIndex}`,
    asset,
    checklistName,
    causeCode,
    finding,
    inspectionsSinceRepair: inspectionIndex - lastRepairIndex - 1,
  };
}

/** Spreads the asset's history evenly over the last year, during working hours. */
function getHistoryStartMs(asset: SeedAsset, inspectionIndex: number, nowMs: number): number {
  const intervalDayCount = HISTORY_DAY_COUNT / asset.history.length;
  const intervalsAgo =
    asset.history.length - 1 - inspectionIndex + getStableFraction(asset.serial) * 0.6;
  const day = new Date(nowMs - (1 + intervalsAgo * intervalDayCount) * DAY_MS);
  return day.setHours(8, getStableFraction(`${asset.serial}/${inspectionIndex}/start`) * 360, 0, 0);
}

function planHistory(organization: SeedOrganization, nowMs: number): OrderPlan[] {
  const { assets, technicians } = organization;
  return assets.flatMap((asset, assetIndex) =>
    asset.history.map((causeCode, inspectionIndex): OrderPlan => {
      const inspection = planInspection(asset, inspectionIndex, causeCode);
      const isRoutine = causeCode === NO_FAULT_FOUND_CODE;
      const startedAtMs = getHistoryStartMs(asset, inspectionIndex, nowMs);
      const leadTimeMs = (4 + 90 * getStableFraction(`${inspection.key}/lead`)) * HOUR_MS;
      const durationMs = (50 + 70 * getStableFraction(`${inspection.key}/duration`)) * MINUTE_MS;
      return {
        ...inspection,
        description: isRoutine ? "Scheduled visit." : "The customer reported a fault.",
        priority: isRoutine ? "normal" : "high",
        assignee: technicians[(assetIndex + inspectionIndex) % technicians.length],
        completeStepCount: Infinity,
        createdAt: new Date(startedAtMs - leadTimeMs),
        // About one order in six has a lead time longer than this, and so closes late.
        deadline: new Date(startedAtMs - leadTimeMs + 80 * HOUR_MS),
        startedAt: new Date(startedAtMs),
        closedAt: new Date(startedAtMs + durationMs),
      };
    }),
  );
}

function planActiveOrders({ assets, activeOrders }: SeedOrganization, nowMs: number): OrderPlan[] {
  const currentHourMs = new Date(nowMs).setMinutes(0, 0, 0);
  return activeOrders.map(({ serial, hoursUntilDeadline, ...order }, orderIndex) => {
    const asset = assets.find((candidate) => candidate.serial === serial);
    if (!asset) throw new Error(`assets has no serial ${serial}`);
    const deadlineMs = currentHourMs + hoursUntilDeadline * HOUR_MS;
    return {
      ...order,
      ...planInspection(asset, asset.history.length, order.causeCode ?? NO_FAULT_FOUND_CODE),
      completeStepCount: order.completeStepCount ?? 0,
      createdAt: new Date(Math.min(nowMs, deadlineMs) - 20 * HOUR_MS + orderIndex * MINUTE_MS),
      deadline: new Date(deadlineMs),
      startedAt: new Date(nowMs - 55 * MINUTE_MS),
      closedAt: null,
    };
  });
}

/** Returns the organization's orders in order of creation, which is the order of their numbers. */
export function planOrders(organization: SeedOrganization, nowMs: number): OrderPlan[] {
  const history = planHistory(organization, nowMs).sort(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );
  return [...history, ...planActiveOrders(organization, nowMs)];
}
