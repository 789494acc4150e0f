import { useMutation } from "@tanstack/react-query";

import { useErrorToast } from "@/hooks/useErrorToast";
import { useWorkspace } from "@/hooks/useSession";
import type { Asset } from "@/services/api/types";
import { listAssets, type AssetFilter } from "@/services/assets/assetQueries";
import { MAX_LABEL_COUNT, printLabels } from "@/services/labels/printLabels";

interface LabelPrinting {
  isPrinting: boolean;
  printLabel(asset: Asset): void;
  printMatchingLabels(filter: AssetFilter): void;
}

export function useLabelPrinting(): LabelPrinting {
  const workspace = useWorkspace();
  const showError = useErrorToast();
  const printing = useMutation({
    mutationFn: async (loadAssets: () => Promise<Asset[]>) =>
      printLabels(workspace, await loadAssets()),
    onError: showError,
  });

  return {
    isPrinting: printing.isPending,
    printLabel: (asset) => printing.mutate(async () => [asset]),
    // One row past the limit makes `printLabels` refuse a larger result instead of cutting it off.
    printMatchingLabels: (filter) =>
      printing.mutate(() =>
        workspace.database.read((reader) =>
          listAssets(reader, workspace.orgId, filter, MAX_LABEL_COUNT + 1),
        ),
      ),
  };
}
