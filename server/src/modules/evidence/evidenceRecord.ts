import type { evidence } from "../../database/schema/results";
import type { Evidence } from "../../schemas/evidence";

export type EvidenceRow = typeof evidence.$inferSelect;

export function toEvidence({ orgId, ...record }: EvidenceRow): Evidence {
  return record;
}
