import type { StepAnswers, TemplateStep } from "@domain/checklist";
import { parseMediaPath, type MediaIdentity } from "@domain/media";
import { isStorableText } from "@domain/text";

import { runAccountTransaction, type DatabaseDependencies } from "../../database/transaction";
import type { Asset } from "../../schemas/asset";
import type { Evidence } from "../../schemas/evidence";
import type { RootCause } from "../../schemas/rootCause";

export type SharedEvidence = Pick<
  Evidence,
  | "stepId"
  | "slotId"
  | "mediaType"
  | "remotePath"
  | "sha256"
  | "posterPath"
  | "width"
  | "height"
  | "durationMs"
  | "marks"
  | "capturedAt"
  | "lat"
  | "lng"
>;

/** The result of the `find_shared_report` SQL function. */
export interface SharedReport {
  number: number;
  flagged: boolean;
  diagnosisNotes: string;
  closedAt: string;
  receivedAt: string;
  technicianName: string | null;
  pdf: { sha256: string; byteSize: number };
  organization: { name: string; logoPath: string | null };
  asset: Pick<Asset, "brand" | "model" | "serial" | "location" | "customerName">;
  checklist: { name: string; version: number; steps: TemplateStep[] };
  rootCause: Pick<RootCause, "category" | "code" | "label"> | null;
  stepResults: StepAnswers[];
  /** Without deleted evidence, in order of capture. */
  evidence: SharedEvidence[];
}

/** The visitor has no membership, so each query calls a `SECURITY DEFINER` function. */
async function selectValue<Value>(
  dependencies: DatabaseDependencies,
  functionCall: string,
  parameters: string[],
): Promise<Value | null> {
  if (!parameters.every(isStorableText)) return null;
  const { rows } = await runAccountTransaction(dependencies, null, ({ client }) =>
    client.query<{ value: Value | null }>(`select ${functionCall} as value`, parameters),
  );
  return rows[0]?.value ?? null;
}

/** Returns null when `token` is unknown or revoked. */
export function findSharedReport(
  dependencies: DatabaseDependencies,
  token: string,
): Promise<SharedReport | null> {
  return selectValue(dependencies, "find_shared_report($1)", [token]);
}

/** Returns null when `token` is unknown or revoked. */
export async function findSharedPdf(
  dependencies: DatabaseDependencies,
  token: string,
): Promise<{ identity: MediaIdentity; workOrderNumber: number } | null> {
  const pdf = await selectValue<{ path: string; number: number }>(
    dependencies,
    "find_shared_pdf($1)",
    [token],
  );
  const identity = pdf && parseMediaPath(pdf.path);
  return identity && { identity, workOrderNumber: pdf.number };
}

/** Returns null unless `fileName` is the logo or undeleted evidence of the shared report. */
export async function findSharedMedia(
  dependencies: DatabaseDependencies,
  token: string,
  fileName: string,
): Promise<MediaIdentity | null> {
  const path = await selectValue<string>(dependencies, "find_shared_media_path($1, $2)", [
    token,
    fileName,
  ]);
  return path === null ? null : parseMediaPath(path);
}
