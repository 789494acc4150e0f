import type { SignerRole } from "@/domain/drawing";
import type { Signature } from "@/services/api/types";

import type { Reader, Transaction } from "./database";
import { LIST, selectRecords, toList } from "./sql";

export function listSignatures(reader: Reader, woId: string): Promise<Signature[]> {
  const sql = "SELECT data FROM signatures WHERE wo_id = ? ORDER BY role DESC";
  return selectRecords(reader, sql, [woId]);
}

/** `signedContent` is the serialized results at signing, or null for a completed order. */
export function saveSignature(
  transaction: Transaction,
  woId: string,
  signature: Signature,
  signedContent: string | null,
): Promise<void> {
  return transaction.run(
    "INSERT OR REPLACE INTO signatures (wo_id, role, data, signed_content) VALUES (?, ?, ?, ?)",
    [woId, signature.role, JSON.stringify(signature), signedContent],
  );
}

/** Deletes the signature of one role, or all of them. */
export function deleteSignatures(
  transaction: Transaction,
  woId: string,
  role?: SignerRole,
): Promise<void> {
  return transaction.run("DELETE FROM signatures WHERE wo_id = ? AND role = coalesce(?, role)", [
    woId,
    role ?? null,
  ]);
}

export function listSignedContents(
  reader: Reader,
  woIds: readonly string[],
): Promise<{ woId: string; signedContent: string }[]> {
  return reader.getAll(
    `SELECT DISTINCT wo_id AS woId, signed_content AS signedContent FROM signatures
     WHERE wo_id IN ${LIST} AND signed_content IS NOT NULL`,
    [toList(woIds)],
  );
}
