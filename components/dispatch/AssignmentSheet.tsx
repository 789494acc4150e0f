import type { ReactElement } from "react";

import { Avatar, IconHolder, PickerSheet, type PickerOption } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/labels";
import { NO_ASSIGNMENT, type Assignment, type Team } from "@/services/dispatch/dispatchOptions";
import { formatCount } from "@/utils/formatNumber";

const AVATAR_SIZE = 38;

/** A group order that a member has started is held by that member. */
export function getAssignmentName(team: Team, assignment: Assignment): string | undefined {
  const member = team.members.find(({ uid }) => uid === assignment.assigneeUid);
  return member?.displayName ?? team.groups.find(({ id }) => id === assignment.groupId)?.name;
}

/** The value of an option is a member's UID, a group's ID, or null. */
function listOptions({ members, groups }: Team): PickerOption<string | null>[] {
  const countMembers = (groupId: string): number =>
    members.filter((member) => member.groupIds.includes(groupId)).length;

  return [
    ...members.map((member) => ({
      value: member.uid,
      label: member.displayName,
      description: ROLE_LABELS[member.role],
      leading: <Avatar name={member.displayName} size={AVATAR_SIZE} />,
    })),
    ...groups.map((group) => ({
      value: group.id,
      label: group.name,
      description: `Group of ${formatCount(countMembers(group.id), "person", "people")}`,
      leading: <IconHolder icon="people-outline" tone="info" size={AVATAR_SIZE} />,
    })),
    {
      value: null,
      label: "Unassigned",
      description: "Only managers see the order",
      leading: <IconHolder icon="person-outline" tone="neutral" size={AVATAR_SIZE} />,
    },
  ];
}

interface AssignmentSheetProps {
  team: Team;
  assignment: Assignment;
  onSelect: (assignment: Assignment) => void;
  onClose: () => void;
}

export function AssignmentSheet({
  team,
  assignment,
  onSelect,
  onClose,
}: AssignmentSheetProps): ReactElement {
  function selectOption(value: string | null): void {
    const isGroup = team.groups.some((group) => group.id === value);
    onSelect({ ...NO_ASSIGNMENT, [isGroup ? "groupId" : "assigneeUid"]: value });
  }

  return (
    <PickerSheet
      isVisible
      title="Assign to"
      searchPlaceholder="Search people and groups"
      options={listOptions(team)}
      selectedValue={assignment.assigneeUid ?? assignment.groupId}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
