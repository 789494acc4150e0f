import type { FieldDef } from "@/domain/checklist";
import { getMeasurementFields } from "@/domain/readings";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { loadReadingSeries, type ReadingSeries } from "@/services/readings/readingSeries";
import type { Inspection } from "@/services/workOrders/inspection";

/** Maps each number field to its readings in the asset's orders that closed before this one. */
export function useFieldSeries({
  workOrder: { assetId, closedAt },
  template,
}: Inspection): Map<FieldDef, ReadingSeries | undefined> {
  const { data: seriesByKey } = useLocalQuery(["readingSeries", assetId, closedAt], (reader) =>
    loadReadingSeries(reader, assetId, closedAt),
  );
  return new Map(
    getMeasurementFields(template.steps).map(({ field, readingKey }) => [
      field,
      seriesByKey?.[readingKey],
    ]),
  );
}
