import { StackActions, useNavigation } from "@react-navigation/native";

import { useToast } from "@/components/ui";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useWorkspace } from "@/hooks/useSession";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { createFollowUp, findFollowUp } from "@/services/dispatch/followUp";

interface FollowUpAction {
  label: string;
  onPress: () => Promise<void>;
}

/** Returns the action that opens an order's follow-up, and first creates it if there is none. */
export function useFollowUp(workOrder: LocalWorkOrder): FollowUpAction {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const command = useLocalCommand(() => createFollowUp(workspace, workOrder.id));
  const { data: followUp } = useLocalQuery(["followUp", workOrder.id], (reader) =>
    findFollowUp(reader, workOrder),
  );

  async function openFollowUp(): Promise<void> {
    try {
      const workOrderId = followUp?.id ?? (await command.mutateAsync());
      if (!followUp) showToast({ message: "Follow-up created", tone: "success" });
      navigation.dispatch(StackActions.push("WorkOrder", { workOrderId }));
    } catch (error) {
      showError(error);
    }
  }

  return { label: followUp ? "Open follow-up" : "Create follow-up", onPress: openFollowUp };
}
