import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "@react-navigation/native";

import { useSignedInState } from "@/hooks/useSession";
import { getStorageUsage, type StorageUsage } from "@/services/media/storage";

/** Measures the user's files each time the screen gains the focus. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { context } = useSignedInState().userSession;
  return useQuery({
    queryKey: ["storageUsage", context.uid],
    queryFn: () => getStorageUsage(context),
    enabled: useIsFocused(),
  });
}
