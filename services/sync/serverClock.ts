import type { Reader, Transaction } from "@/services/database/database";
import { defineSetting } from "@/services/database/settings";

/** Smaller offsets are within the latency of a request, and would only add noise. */
const MIN_OFFSET_MS = 2_000;

interface ClockSample {
  serverTimeMs: number;
  offsetMs: number;
}

const clockSample = defineSetting<ClockSample>("clockSample");

export function saveServerTime(
  transaction: Transaction,
  serverTime: string,
  deviceTimeMs: number,
): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  const offsetMs = serverTimeMs - deviceTimeMs;
  return clockSample.save(transaction, {
    serverTimeMs,
    offsetMs: Math.abs(offsetMs) < MIN_OFFSET_MS ? 0 : offsetMs,
  });
}

/** Returns the device time corrected by the last known offset to the server's clock. */
export async function getCorrectedTime(reader: Reader, deviceTimeMs: number): Promise<number> {
  const sample = await clockSample.load(reader);
  if (sample === null) return deviceTimeMs;

  const correctedTimeMs = deviceTimeMs + sample.offsetMs;
  const wasClockSetBack = correctedTimeMs < sample.serverTimeMs;
  return wasClockSetBack ? Math.max(deviceTimeMs, sample.serverTimeMs) : correctedTimeMs;
}
