/**
 * Returns the `updatedAt` of an edit. It is always later than `previousUpdatedAt`, so a second
 * edit wins over the first even when the device clock moved backward between them.
 */
export function getNextUpdatedAt(nowMs: number, previousUpdatedAt?: string): string {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Caps a device timestamp at the server's time, so a fast clock cannot win every conflict. */
export function capTimestamp(timestamp: string, serverNowMs: number): string {
  return new Date(Math.min(Date.parse(timestamp), serverNowMs)).toISOString();
}

/** Last write wins. A tie goes to the incoming write, since capped timestamps can be equal. */
export function isLatestWrite(incomingUpdatedAt: string, storedUpdatedAt?: string): boolean {
  return (
    storedUpdatedAt === undefined || Date.parse(incomingUpdatedAt) >= Date.parse(storedUpdatedAt)
  );
}
