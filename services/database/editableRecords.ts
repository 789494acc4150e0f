import { normalizeSerial } from "@/domain/asset";
import { getPanelRank } from "@/domain/workOrder";
import type { Asset, Evidence, StepResult, WorkOrder } from "@/services/api/types";
import { normalizeSearchText } from "@/utils/searchText";

import type { Reader, Transaction } from "./database";
import { insertRows, LIST, selectRecord, toList } from "./sql";

/** `number` is null until the server assigns it. */
export type LocalWorkOrder = Omit<WorkOrder, "number"> & { number: number | null };

interface EditableRecord {
  revision: number;
}

export interface EditableTable<Value extends EditableRecord> {
  name: string;
  getId(record: Value): string;
  /** Values that SQLite cannot compute. They are stored in the JSON so that it can index them. */
  getIndexedValues?(record: Value): Record<string, string | number>;
}

export function getStepResultId(stepResult: { woId: string; stepId: string }): string {
  return `${stepResult.woId}/${stepResult.stepId}`;
}

export const ASSETS: EditableTable<Asset> = {
  name: "assets",
  getId: (asset) => asset.id,
  getIndexedValues: ({ brand, model, serial, name, location, customerName, qrValue }) => ({
    normalizedSerial: normalizeSerial(serial),
    // It starts with brand and model, so it is also the sort key of asset lists.
    searchText: normalizeSearchText(
      [brand, model, serial, name, location, customerName, qrValue].join(" "),
    ),
  }),
};

export const WORK_ORDERS: EditableTable<LocalWorkOrder> = {
  name: "work_orders",
  getId: (workOrder) => workOrder.id,
  getIndexedValues: (workOrder) => ({ panelRank: getPanelRank(workOrder) }),
};

export const STEP_RESULTS: EditableTable<StepResult> = {
  name: "step_results",
  getId: getStepResultId,
};

export const EVIDENCE: EditableTable<Evidence> = {
  name: "evidence",
  getId: (evidence) => evidence.id,
};

function serializeRecord<Value extends EditableRecord>(
  table: EditableTable<Value>,
  record: Value,
): string {
  return JSON.stringify({ ...record, ...table.getIndexedValues?.(record) });
}

export function findRecord<Value extends EditableRecord>(
  reader: Reader,
  table: EditableTable<Value>,
  id: string,
): Promise<Value | null> {
  return selectRecord(reader, `SELECT data FROM ${table.name} WHERE id = ?`, [id]);
}

/**
 * Stores copies from the server and leaves local copies as they are. An older revision is ignored:
 * a replayed write returns its first result, which a pull may have overtaken.
 */
export function saveServerRecords<Value extends EditableRecord>(
  transaction: Transaction,
  table: EditableTable<Value>,
  records: readonly Value[],
): Promise<void> {
  return insertRows(
    transaction,
    (values) => `
      INSERT INTO ${table.name} (id, revision, server_data) ${values}
      ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, server_data = excluded.server_data
      WHERE excluded.revision >= revision AND server_data IS NOT excluded.server_data`,
    records.map((record) => [table.getId(record), record.revision, serializeRecord(table, record)]),
  );
}

/**
 * Turns local copies that the server stored as they are into server copies. `receiptsById` holds
 * the fields that the server set. An older revision is ignored, as in `saveServerRecords`.
 */
export function promoteLocalRecords<Value extends EditableRecord>(
  transaction: Transaction,
  table: EditableTable<Value>,
  receiptsById: Record<string, Partial<Value> & EditableRecord>,
): Promise<void> {
  return transaction.run(
    `UPDATE ${table.name} AS record SET
       server_data = iif(receipt.value ->> 'revision' >= revision,
         json_patch(local_data, receipt.value), server_data),
       revision = max(revision, receipt.value ->> 'revision'),
       local_data = NULL
     FROM json_each(?) AS receipt WHERE record.id = receipt.key AND local_data IS NOT NULL`,
    [JSON.stringify(receiptsById)],
  );
}

export function saveLocalRecords<Value extends EditableRecord>(
  transaction: Transaction,
  table: EditableTable<Value>,
  records: readonly Value[],
): Promise<void> {
  return insertRows(
    transaction,
    (values) => `
      INSERT INTO ${table.name} (id, local_data) ${values}
      ON CONFLICT (id) DO UPDATE SET local_data = excluded.local_data
      WHERE local_data IS NOT excluded.local_data`,
    records.map((record) => [table.getId(record), serializeRecord(table, record)]),
  );
}

/** Returns records to their server copy. A record that has none is deleted. */
export async function clearLocalRecords(
  transaction: Transaction,
  table: { name: string },
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.run(`DELETE FROM ${table.name} WHERE id IN ${LIST} AND server_data IS NULL`, [
    toList(ids),
  ]);
  await transaction.run(
    `UPDATE ${table.name} SET local_data = NULL WHERE id IN ${LIST} AND local_data IS NOT NULL`,
    [toList(ids)],
  );
}
