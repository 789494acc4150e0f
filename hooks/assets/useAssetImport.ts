import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { ApiError } from "@/services/api/apiError";
import type { AssetImportResult } from "@/services/api/types";
import { importAssets } from "@/services/assets/importAssets";
import type { PickedDocument } from "@/services/device/documentPicker";
import { getErrorMessage } from "@/services/userError";

export interface AssetImport {
  document: PickedDocument | null;
  /** The server's latest answer for `document`. */
  result: AssetImportResult | null;
  errorMessage: string | null;
  isBusy: boolean;
  /** Opens the file picker, then previews the chosen file. */
  chooseFile(): void;
  previewAgain(): void;
  apply(): void;
}

function describeError(error: Error): string {
  const isUnreachable = error instanceof ApiError && error.isUnreachable;
  const message = getErrorMessage(error);
  return isUnreachable ? `${message} Try again. Repeating an import adds nothing twice.` : message;
}

export function useAssetImport(): AssetImport {
  const workspace = useWorkspace();
  const { userSession } = useSignedInState();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [result, setResult] = useState<AssetImportResult | null>(null);
  const task = useMutation({ mutationFn: (run: () => Promise<void>) => run() });

  async function sendFile(file: PickedDocument | null, isDryRun: boolean): Promise<void> {
    if (file === null) return;
    const answer = await importAssets(workspace, file, { isDryRun });
    setResult(answer);
    if (answer.applied) void userSession.syncNow();
  }

  async function chooseFile(): Promise<void> {
    const file = await workspace.device.documentPicker.pickSpreadsheet();
    if (file === null) return;
    setDocument(file);
    setResult(null);
    await sendFile(file, true);
  }

  return {
    document,
    result,
    errorMessage: task.error && describeError(task.error),
    isBusy: task.isPending,
    chooseFile: () => task.mutate(chooseFile),
    previewAgain: () => task.mutate(() => sendFile(document, true)),
    apply: () => task.mutate(() => sendFile(document, false)),
  };
}
