import { useRuntime } from "@/contexts/RuntimeContext";
import type { QueueItem } from "@/services/database/queueItems";
import { discardQueueItem, switchToExistingAsset } from "@/services/sync/queueCommands";
import { dismissWithdrawnClose } from "@/services/sync/reopenedWorkOrders";

import { useErrorToast } from "./useErrorToast";
import { useSignedInState } from "./useSession";

/** None of these rejects: a failure shows as a toast. */
interface QueueCommands {
  retryNow(): Promise<void>;
  discardItems(items: readonly QueueItem[]): Promise<void>;
  switchToExistingAsset(item: QueueItem): Promise<void>;
  dismissWithdrawnClose(workOrderId: string): Promise<void>;
  switchOrganization(orgId: string): Promise<void>;
}

export function useQueueCommands(): QueueCommands {
  const { session } = useRuntime();
  const { userSession } = useSignedInState();
  const { context } = userSession;
  const showError = useErrorToast();

  return {
    retryNow: () => userSession.retryNow().catch(showError),
    async discardItems(items) {
      await Promise.all(items.map((item) => discardQueueItem(context, item.id))).catch(showError);
    },
    switchToExistingAsset: (item) => switchToExistingAsset(context, item.id).catch(showError),
    dismissWithdrawnClose: (workOrderId) =>
      dismissWithdrawnClose(context, workOrderId).catch(showError),
    switchOrganization: (orgId) => session.selectOrganization(orgId).catch(showError),
  };
}
