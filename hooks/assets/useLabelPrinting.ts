import { useMutation } from "@tanstack/react-query";

import { useToast } from "@/components/ui";
import { useWorkspace } from "@/hooks/useSession";
import type { Asset } from "@/services/api/types";
import { listAssets, type AssetFilter } from "@/services/assets/assetQueries";
import { MAX_LABEL_COUNT, printLabels } from "@/services/labels/printLabels";
import { getErrorMessage } from "@/services/userError";

interface LabelPrinting {
  isPrinting: boolean;
  printLabel(asset: Asset): void;
  printMatchingLabels(filter: AssetFilter): void;
}

export function useLabelPrinting(): LabelPrinting {
  const workspace = useWorkspace();
  const showToast = useToast();
  const printing = useMutation({
    mutationFn: async (loadAssets: () => Promise<Asset[]>) =>
      printLabels(workspace, await loadAssets()),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: "danger" }),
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
