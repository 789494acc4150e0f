import { useState, type ReactElement } from "react";

import { ChoiceGroup, Field, SelectField } from "@/components/ui";
import { useTeam } from "@/hooks/dispatch/useTeam";
import type { NewWorkOrderState } from "@/hooks/dispatch/useNewWorkOrder";
import { useNow } from "@/hooks/useNow";
import { formatDateTime } from "@/utils/formatDate";
import { formatRecurrence } from "@/utils/formatRecurrence";
import { capitalizeFirstLetter } from "@/utils/formatText";

import { AssignmentSheet, getAssignmentName } from "./AssignmentSheet";
import { DeadlineSheet } from "./DeadlineSheet";
import { PRIORITY_OPTIONS } from "./priorityOptions";
import { RecurrenceSheet } from "./RecurrenceSheet";

/** The fields of a new order that say who does it and when. */
export function ScheduleFields({
  draft,
  changeDraft,
}: Pick<NewWorkOrderState, "draft" | "changeDraft">): ReactElement {
  const team = useTeam();
  const nowMs = useNow();
  const [openSheet, setOpenSheet] = useState<"assignment" | "deadline" | "recurrence" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const assignmentName = getAssignmentName(team, draft);

  return (
    <>
      <SelectField
        label="Assign to"
        icon={draft.groupId === null ? "person-outline" : "people-outline"}
        placeholder="Choose a person or group"
        hint={assignmentName ? undefined : "Technicians see the order once it is assigned."}
        value={assignmentName}
        onPress={() => setOpenSheet("assignment")}
      />
      <Field label="Priority">
        <ChoiceGroup
          label="Priority"
          columnCount={2}
          choices={PRIORITY_OPTIONS}
          value={draft.priority}
          onChange={(priority) => changeDraft({ priority })}
        />
      </Field>
      <SelectField
        label="Deadline"
        icon="calendar-outline"
        placeholder="Choose a deadline"
        value={capitalizeFirstLetter(formatDateTime(draft.deadline, nowMs))}
        onPress={() => setOpenSheet("deadline")}
      />
      <SelectField
        label="Repeat"
        labelDetail="Optional"
        icon="repeat"
        placeholder="Does not repeat"
        value={draft.recurrence && formatRecurrence(draft.recurrence)}
        onPress={() => setOpenSheet("recurrence")}
      />

      {openSheet === "assignment" && (
        <AssignmentSheet
          team={team}
          assignment={draft}
          onSelect={changeDraft}
          onClose={closeSheet}
        />
      )}
      {openSheet === "deadline" && (
        <DeadlineSheet
          deadline={draft.deadline}
          onSelect={(deadline) => changeDraft({ deadline })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "recurrence" && (
        <RecurrenceSheet
          recurrence={draft.recurrence}
          onSelect={(recurrence) => changeDraft({ recurrence })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
