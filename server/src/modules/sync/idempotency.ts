import { SYNC_ERROR_CODES } from "@domain/errorCodes";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import type { idempotencyRecords } from "../../database/schema/audit";
import type { BatchResult, BatchWrite } from "../../schemas/batch";
import { findIdempotencyRecords } from "./lookups";

export type IdempotencyRecord = typeof idempotencyRecords.$inferSelect;

interface IdempotencyLog {
  /** Returns the first result under the write's key, or calls `apply` and remembers its result. */
  applyOnce(write: BatchWrite, apply: () => BatchResult): BatchResult;
  newRecords: readonly IdempotencyRecord[];
}

const KEY_REUSED_RESULT: BatchResult = {
  status: 422,
  error: {
    code: "idempotency_key_reused",
    message: "This idempotency key was already used for another record.",
  },
};

function getTarget(write: BatchWrite): string {
  const id = write.entity === "stepResult" ? `${write.woId}/${write.stepId}` : write.id;
  return `${write.entity}/${id}`;
}

/** Other refusals change nothing and can succeed later, so a replay evaluates them again. */
function isFinalResult({ status, error }: BatchResult): boolean {
  return status === 200 || error?.code === SYNC_ERROR_CODES.orderClosed;
}

type StoredResult = Pick<IdempotencyRecord, "result" | "stepValues">;

function toStoredResult(result: BatchResult): StoredResult {
  const { stepResult } = result;
  if (!stepResult) return { result, stepValues: null };
  return {
    result: { ...result, stepResult: { ...stepResult, values: {} } },
    stepValues: stepResult.values,
  };
}

function fromStoredResult({ result, stepValues }: StoredResult): BatchResult {
  if (!result.stepResult || !stepValues) return result;
  return { ...result, stepResult: { ...result.stepResult, values: stepValues } };
}

/** The transaction holds the organization's lock, so a concurrent replay waits and then hits. */
export async function loadIdempotencyLog(
  { db, orgId, actor, now }: OrganizationWriteTransaction,
  writes: readonly BatchWrite[],
): Promise<IdempotencyLog> {
  const keys = writes.map((write) => write.idempotencyKey);
  const storedRecords = await findIdempotencyRecords(db, keys);
  const recordsByKey = new Map(storedRecords.map((record) => [record.key, record]));
  const newRecords: IdempotencyRecord[] = [];
  const createdAt = now.toISOString();

  return {
    applyOnce(write, apply) {
      const key = write.idempotencyKey;
      if (key === undefined) return apply();

      const target = getTarget(write);
      const firstRecord = recordsByKey.get(key);
      if (firstRecord) {
        return firstRecord.target === target ? fromStoredResult(firstRecord) : KEY_REUSED_RESULT;
      }

      const result = apply();
      if (isFinalResult(result)) {
        const record = { orgId, uid: actor.uid, key, target, createdAt, ...toStoredResult(result) };
        recordsByKey.set(key, record);
        newRecords.push(record);
      }
      return result;
    },

    newRecords,
  };
}
