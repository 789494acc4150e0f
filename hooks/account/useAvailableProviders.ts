import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/contexts/RuntimeContext";
import { listAvailableProviders, type ProviderName } from "@/services/account/identityProviders";

export function useAvailableProviders(): ProviderName[] {
  const { device } = useRuntime();
  const { data } = useQuery({
    queryKey: ["availableProviders"],
    queryFn: () => listAvailableProviders(device),
    staleTime: Infinity,
  });
  return data ?? [];
}
