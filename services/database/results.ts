import type { Evidence, StepResult } from "@/services/api/types";
import { groupByKey } from "@/utils/collections";

import type { Reader, Transaction } from "./database";
import { getStepResultId } from "./editableRecords";
import { insertRows, LIST, selectRecords, toList } from "./sql";

export interface TypedInput {
  woId: string;
  stepId: string;
  fieldId: string;
  text: string;
  isRejected: boolean;
}

export type LocalStepResult = StepResult & { rejectedInputs?: Record<string, string> };

/** What has been recorded for one work order. `evidence` excludes deleted items. */
export interface WorkOrderResults {
  stepResults: LocalStepResult[];
  evidence: Evidence[];
}

export async function listTypedInputs(
  reader: Reader,
  woIds: readonly string[],
  { isRejectedOnly = false } = {},
): Promise<TypedInput[]> {
  const rows = await reader.getAll<TypedInput>(
    `SELECT wo_id AS woId, step_id AS stepId, field_id AS fieldId, text, is_rejected AS isRejected
     FROM typed_inputs WHERE wo_id IN ${LIST} ${isRejectedOnly ? "AND is_rejected = 1" : ""}`,
    [toList(woIds)],
  );
  return rows.map((row) => ({ ...row, isRejected: Boolean(row.isRejected) }));
}

export function saveTypedInputs(
  transaction: Transaction,
  inputs: readonly TypedInput[],
): Promise<void> {
  return insertRows(
    transaction,
    (values) =>
      `INSERT OR REPLACE INTO typed_inputs (wo_id, step_id, field_id, text, is_rejected) ${values}`,
    inputs.map(({ woId, stepId, fieldId, text, isRejected }) => [
      woId,
      stepId,
      fieldId,
      text,
      Number(isRejected),
    ]),
  );
}

export function deleteTypedInputs(
  transaction: Transaction,
  woIds: readonly string[],
): Promise<void> {
  return transaction.run(`DELETE FROM typed_inputs WHERE wo_id IN ${LIST}`, [toList(woIds)]);
}

async function listStepResults(
  reader: Reader,
  woIds: readonly string[],
): Promise<LocalStepResult[]> {
  const sql = `SELECT data FROM step_results WHERE wo_id IN ${LIST}`;
  const stepResults = await selectRecords<StepResult>(reader, sql, [toList(woIds)]);
  const rejectedInputs = await listTypedInputs(reader, woIds, { isRejectedOnly: true });
  const rejectedInputsByResultId = groupByKey(rejectedInputs, getStepResultId);

  return stepResults.map((stepResult) => {
    const inputs = rejectedInputsByResultId.get(getStepResultId(stepResult));
    if (!inputs) return stepResult;
    const entries = inputs.map((input) => [input.fieldId, input.text]);
    return { ...stepResult, rejectedInputs: Object.fromEntries(entries) };
  });
}

/** Loads the results of many work orders with a fixed number of queries. */
export async function loadResults(
  reader: Reader,
  woIds: readonly string[],
): Promise<(woId: string) => WorkOrderResults> {
  const stepResults = await listStepResults(reader, woIds);
  const evidence = await selectRecords<Evidence>(
    reader,
    `SELECT data FROM evidence WHERE wo_id IN ${LIST} AND data ->> 'deletedAt' IS NULL
     ORDER BY data ->> 'capturedAt', id`,
    [toList(woIds)],
  );

  const stepResultsByWoId = groupByKey(stepResults, (stepResult) => stepResult.woId);
  const evidenceByWoId = groupByKey(evidence, (item) => item.woId);
  return (woId) => ({
    stepResults: stepResultsByWoId.get(woId) ?? [],
    evidence: evidenceByWoId.get(woId) ?? [],
  });
}
