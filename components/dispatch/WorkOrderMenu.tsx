import { useState, type ReactElement } from "react";

import { ActionSheet, IconButton, PickerSheet, useToast, type SheetAction } from "@/components/ui";
import { PRIORITY_APPEARANCE } from "@/constants/labels";
import { canManage } from "@/domain/permissions";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useFollowUp } from "@/hooks/dispatch/useFollowUp";
import { useTeam } from "@/hooks/dispatch/useTeam";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useNow } from "@/hooks/useNow";
import { useWorkspace } from "@/hooks/useSession";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import type { Inspection } from "@/services/workOrders/inspection";
import { updateWorkOrder, type ManagerChanges } from "@/services/workOrders/workOrderCommands";
import { formatDateTime } from "@/utils/formatDate";
import { formatRecurrence } from "@/utils/formatRecurrence";

import { AssignmentSheet, getAssignmentName } from "./AssignmentSheet";
import { DeadlineSheet } from "./DeadlineSheet";
import { DescriptionSheet } from "./DescriptionSheet";
import { PRIORITY_OPTIONS } from "./priorityOptions";
import { RecurrenceSheet } from "./RecurrenceSheet";

type SheetName = "actions" | "assignment" | "priority" | "deadline" | "description" | "recurrence";

/** The header button for a manager's actions. It renders nothing when there are none to offer. */
export function WorkOrderMenu({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { actor } = useWorkspace();
  const { workOrder } = inspection;
  const hasActions = workOrder.status !== "completed" || workOrder.failed;
  return canManage(actor.role) && hasActions ? <ManagerMenu workOrder={workOrder} /> : null;
}

function ManagerMenu({ workOrder }: { workOrder: LocalWorkOrder }): ReactElement {
  const workspace = useWorkspace();
  const team = useTeam();
  const nowMs = useNow();
  const showToast = useToast();
  const showError = useErrorToast();
  const followUpAction = useFollowUp(workOrder);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const update = useLocalCommand((changes: ManagerChanges) =>
    updateWorkOrder(workspace, workOrder.id, changes),
  );

  function saveChanges(changes: ManagerChanges, message: string): void {
    update.mutate(changes, {
      onSuccess: () => showToast({ message, tone: "success" }),
      onError: showError,
    });
  }

  const { flagged, recurrence } = workOrder;
  const editActions: SheetAction[] = [
    {
      label: "Reassign",
      description: getAssignmentName(team, workOrder) ?? "Unassigned",
      icon: "person-outline",
      onPress: () => setOpenSheet("assignment"),
    },
    {
      label: "Change priority",
      description: PRIORITY_APPEARANCE[workOrder.priority].label,
      icon: "flash-outline",
      onPress: () => setOpenSheet("priority"),
    },
    {
      label: "Change deadline",
      description: `Due ${formatDateTime(workOrder.deadline, nowMs)}`,
      icon: "time-outline",
      onPress: () => setOpenSheet("deadline"),
    },
    {
      label: recurrence ? "Change or stop repeat" : "Repeat this order",
      description: recurrence ? formatRecurrence(recurrence) : undefined,
      icon: "repeat",
      onPress: () => setOpenSheet("recurrence"),
    },
    {
      label: "Edit description",
      icon: "create-outline",
      onPress: () => setOpenSheet("description"),
    },
    {
      label: flagged ? "Remove failed flag" : "Flag as failed",
      icon: "flag-outline",
      isDestructive: !flagged,
      onPress: () =>
        saveChanges({ flagged: !flagged }, flagged ? "Flag removed" : "Flagged as failed"),
    },
  ];
  const actions: SheetAction[] = [
    ...(workOrder.failed ? [{ ...followUpAction, icon: "return-down-forward" } as const] : []),
    ...(workOrder.status === "completed" ? [] : editActions),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Manage work order"
        onPress={() => setOpenSheet("actions")}
      />
      <ActionSheet
        isVisible={openSheet === "actions"}
        title={`Manage ${formatWorkOrderNumber(workOrder)}`}
        actions={actions}
        onClose={closeSheet}
      />
      <PickerSheet
        isVisible={openSheet === "priority"}
        title="Priority"
        options={PRIORITY_OPTIONS}
        selectedValue={workOrder.priority}
        onSelect={(priority) => saveChanges({ priority }, "Priority changed")}
        onClose={closeSheet}
      />
      {openSheet === "assignment" && (
        <AssignmentSheet
          team={team}
          assignment={workOrder}
          onSelect={(assignment) => saveChanges(assignment, "Assignment changed")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "deadline" && (
        <DeadlineSheet
          deadline={workOrder.deadline}
          onSelect={(deadline) => saveChanges({ deadline }, "Deadline changed")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "recurrence" && (
        <RecurrenceSheet
          recurrence={recurrence}
          onSelect={(selected) =>
            saveChanges({ recurrence: selected }, selected ? "Repeat set" : "Repeat stopped")
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "description" && (
        <DescriptionSheet
          description={workOrder.description}
          onSave={(description) => update.mutateAsync({ description })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
