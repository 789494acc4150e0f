import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useWorkspace } from "@/hooks/useSession";
import type { Asset } from "@/services/api/types";
import { findAssetByCode } from "@/services/assets/assetQueries";
import { getErrorMessage } from "@/services/userError";

export interface AssetCode {
  value: string;
  source: "scanned" | "typed";
}

interface AssetLookup {
  lookUp(code: AssetCode): void;
  /** The latest code, when no asset has it. */
  unmatchedCode: AssetCode | null;
  errorMessage: string | null;
}

/** Calls `onFound` at most once, also when several labels are in view. */
export function useAssetLookup(onFound: (asset: Asset) => void): AssetLookup {
  const { database, orgId } = useWorkspace();
  const hasFoundRef = useRef(false);
  const lookup = useMutation({
    mutationFn: ({ value }: AssetCode) =>
      database.read((reader) => findAssetByCode(reader, orgId, value)),
    onSuccess(asset) {
      if (asset === null || hasFoundRef.current) return;
      hasFoundRef.current = true;
      onFound(asset);
    },
  });

  return {
    lookUp: lookup.mutate,
    unmatchedCode: lookup.isSuccess && lookup.data === null ? lookup.variables : null,
    errorMessage: lookup.isError ? getErrorMessage(lookup.error) : null,
  };
}
