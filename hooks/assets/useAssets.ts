import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalList, useLocalQuery, type LocalList } from "@/hooks/useLocalQuery";
import { useWorkspace } from "@/hooks/useSession";
import type { Asset } from "@/services/api/types";
import {
  countPastWorkOrders,
  listActiveWorkOrders,
  listPastWorkOrders,
  type AssetWorkOrder,
} from "@/services/assets/assetHistory";
import {
  countAssets,
  findAsset,
  listAssets,
  type AssetFilter,
} from "@/services/assets/assetQueries";

/** The data is null when there is no `assetId`, or the asset is not on the phone. */
export function useAsset(assetId: string | undefined): UseQueryResult<Asset | null> {
  const { orgId } = useWorkspace();
  return useLocalQuery(["asset", assetId], async (reader) =>
    assetId === undefined ? null : findAsset(reader, orgId, assetId),
  );
}

export function useAssetList(filter: AssetFilter): LocalList<Asset> {
  const { orgId } = useWorkspace();
  return useLocalList(["assets", filter], (reader, limit) =>
    listAssets(reader, orgId, filter, limit),
  );
}

export function useAssetCount(filter: AssetFilter): number | undefined {
  const { orgId } = useWorkspace();
  return useLocalQuery(["assetCount", filter], (reader) => countAssets(reader, orgId, filter), {
    keepsPreviousResult: true,
  }).data;
}

export function useActiveWorkOrders(assetId: string): UseQueryResult<AssetWorkOrder[]> {
  return useLocalQuery(["activeWorkOrders", assetId], (reader) =>
    listActiveWorkOrders(reader, assetId),
  );
}

export function useAssetHistory(
  assetId: string,
): LocalList<AssetWorkOrder> & { totalCount: number } {
  const list = useLocalList(["assetHistory", assetId], (reader, limit) =>
    listPastWorkOrders(reader, assetId, limit),
  );
  const { data: totalCount = 0 } = useLocalQuery(["assetHistoryCount", assetId], (reader) =>
    countPastWorkOrders(reader, assetId),
  );
  return { ...list, totalCount };
}
