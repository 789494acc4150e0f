import type { UseQueryResult } from "@tanstack/react-query";

import { findInspection, type Inspection } from "@/services/workOrders/inspection";

import { useLocalQuery } from "./useLocalQuery";
import { useWorkspace } from "./useSession";

/** The data is null when the work order is not on the phone. */
export function useInspection(woId: string): UseQueryResult<Inspection | null> {
  const { orgId } = useWorkspace();
  return useLocalQuery(["inspection", woId], (reader) => findInspection(reader, orgId, woId));
}
