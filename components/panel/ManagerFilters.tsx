import type { ReactElement } from "react";

import { PRIORITY_OPTIONS } from "@/components/dispatch/priorityOptions";
import { FilterChip } from "@/components/ui";
import { useTeam } from "@/hooks/dispatch/useTeam";
import { UNASSIGNED, type PanelFilter } from "@/services/panel/panelFilter";

import { PickerChip } from "./PickerChip";

interface ManagerFiltersProps {
  filter: PanelFilter;
  onChange: (changes: Partial<PanelFilter>) => void;
}

export function ManagerFilters({ filter, onChange }: ManagerFiltersProps): ReactElement {
  const { members, groups } = useTeam();
  return (
    <>
      <FilterChip
        label="Overdue"
        isSelected={filter.isOverdueOnly}
        onPress={() => onChange({ isOverdueOnly: !filter.isOverdueOnly })}
      />
      <PickerChip
        label="Assignee"
        anyLabel="Anyone"
        options={[
          { value: UNASSIGNED, label: "No assignee" },
          ...members.map(({ uid, displayName }) => ({ value: uid, label: displayName })),
        ]}
        value={filter.assigneeUid}
        onChange={(assigneeUid) => onChange({ assigneeUid })}
      />
      <PickerChip
        label="Group"
        anyLabel="Any group"
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.groupId}
        onChange={(groupId) => onChange({ groupId })}
      />
      <PickerChip
        label="Priority"
        anyLabel="Any priority"
        options={PRIORITY_OPTIONS}
        value={filter.priority}
        onChange={(priority) => onChange({ priority })}
      />
    </>
  );
}
