import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/useLocalQuery";
import { listTrends, type Trend } from "@/services/insights/trends";

export function useTrends(assetId: string): UseQueryResult<Trend[]> {
  return useLocalQuery(["trends", assetId], (reader) => listTrends(reader, assetId));
}
