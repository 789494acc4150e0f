import type { Reader, Transaction } from "@/services/database/database";
import { defineSetting } from "@/services/database/settings";

/** Smaller offsets would only add noise. */
const MIN_OFFSET_MS = 2_000;

interface ClockSample {
  serverTimeMs: number;
  offsetMs: number;
}

const clockSample = defineSetting<ClockSample>("clockSample");

/** The device times between which the server handled a request. */
export interface RoundTrip {
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * Stores the smallest offset that puts `serverTime` inside the round trip. The round trip can last
 * hours, because a response waits while the app is suspended.
 */
export function saveServerTime(
  transaction: Transaction,
  serverTime: string,
  { sentAtMs, receivedAtMs }: RoundTrip,
): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  const offsetMs = serverTimeMs - Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs);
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
