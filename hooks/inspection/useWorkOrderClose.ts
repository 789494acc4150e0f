import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useToast } from "@/components/ui";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useWorkspace } from "@/hooks/useSession";
import { closeWorkOrder } from "@/services/report/closeWorkOrder";
import { getErrorMessage } from "@/services/userError";

interface WorkOrderClose {
  /** Never rejects: a failure sets `errorMessage`. */
  closeOrder(): Promise<void>;
  isPending: boolean;
  percent: number;
  errorMessage: string | null;
}

/** Builds the report and closes the order. The screen stays open until that has settled. */
export function useWorkOrderClose(workOrderId: string): WorkOrderClose {
  const workspace = useWorkspace();
  const showToast = useToast();
  const [percent, setPercent] = useState(0);

  const { mutateAsync, isPending, error } = useLocalCommand(async () => {
    setPercent(0);
    await closeWorkOrder(workspace, workOrderId, setPercent);
    workspace.device.haptics.playSuccess();
  });
  // Leaving would hide a failure, and the user would take the order for closed.
  usePreventRemove(isPending, () =>
    showToast({ tone: "primary", message: "The report is still being built." }),
  );

  return {
    closeOrder: () => mutateAsync().catch(() => undefined),
    isPending,
    percent,
    errorMessage: error && getErrorMessage(error),
  };
}
