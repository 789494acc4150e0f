import type { Transaction } from "@/services/database/database";
import { saveQueueItem, type NewQueueItem } from "@/services/database/queueItems";
import type { UserContext } from "@/services/workspace";

import { getCorrectedTime } from "./serverClock";

/** One transaction that changes local records together with their queue items. */
export interface LocalEdit {
  uid: string;
  transaction: Transaction;
  /** The device time, corrected to the server's clock. */
  nowMs: number;
  enqueue(item: NewQueueItem): Promise<void>;
}

/** Every change that the user makes goes through here, and is followed by a sync. */
export async function commitEdit<Result>(
  context: UserContext,
  callback: (edit: LocalEdit) => Promise<Result>,
): Promise<Result> {
  const { uid, device, database } = context;

  async function runEdit(transaction: Transaction): Promise<Result> {
    const nowMs = await getCorrectedTime(transaction, device.getTime());
    const enqueue = (item: NewQueueItem): Promise<void> =>
      saveQueueItem(transaction, item, {
        idempotencyKey: device.cryptography.createId(),
        createdAt: new Date(nowMs).toISOString(),
      });
    return callback({ uid, transaction, nowMs, enqueue });
  }

  const result = await database.write(runEdit, { isUrgent: true });
  context.requestSync();
  return result;
}

/** Returns the device time, corrected to the server's clock, as an ISO 8601 string. */
export async function getCurrentTimestamp({ device, database }: UserContext): Promise<string> {
  const nowMs = await database.read((reader) => getCorrectedTime(reader, device.getTime()));
  return new Date(nowMs).toISOString();
}
