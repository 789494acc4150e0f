import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Card, Icon, Row, Text } from "@/components/ui";
import type { IconName } from "@/constants/labels";
import { SPACING, type ColorName } from "@/constants/theme";
import type { Inspection } from "@/services/workOrders/inspection";
import type { WorkOrderRelations } from "@/services/workOrders/workOrderRelations";
import { formatDateTime, formatDeadline, isOverdue } from "@/utils/formatDate";
import { formatRecurrence } from "@/utils/formatRecurrence";
import { joinDetails } from "@/utils/formatText";

/** A longer description is collapsed, so that the steps stay in view. */
const MAX_UNCOLLAPSED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

interface DetailProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function Detail({ icon, text, color = "textMuted" }: DetailProps): ReactElement | null {
  if (text === "") return null;
  return (
    <Row gap={6} style={styles.detail}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="footnote" color={color} style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

function Description({ text }: { text: string }): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);
  return (
    <>
      <Text variant="label" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setIsCollapsed(false)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

function getScheduleDetail({ workOrder }: Inspection, nowMs: number): DetailProps {
  const { closedAt, deadline } = workOrder;
  if (closedAt) return { icon: "time-outline", text: `Closed ${formatDateTime(closedAt, nowMs)}` };
  return isOverdue(deadline, nowMs)
    ? { icon: "alarm-outline", text: formatDeadline(deadline, nowMs), color: "danger" }
    : { icon: "time-outline", text: `Due ${formatDateTime(deadline, nowMs)}` };
}

function describeAssignment(relations: WorkOrderRelations): string {
  const { closedByName, assigneeName, groupName } = relations;
  if (closedByName) return closedByName;
  if (groupName) return joinDetails(groupName, assigneeName ?? "not taken yet");
  return assigneeName ?? "Unassigned";
}

interface WorkOrderBriefProps {
  inspection: Inspection;
  relations: WorkOrderRelations | undefined;
  nowMs: number;
}

/** What is asked, when, where and of whom. */
export function WorkOrderBrief({
  inspection,
  relations,
  nowMs,
}: WorkOrderBriefProps): ReactElement {
  const { workOrder, asset } = inspection;
  return (
    <Card>
      {workOrder.description.trim() !== "" && <Description text={workOrder.description} />}
      <Row isWrapping gap={6}>
        <Detail {...getScheduleDetail(inspection, nowMs)} />
        {relations && <Detail icon="person-outline" text={describeAssignment(relations)} />}
        <Detail icon="location-outline" text={joinDetails(asset.customerName, asset.location)} />
        {workOrder.recurrence && (
          <Detail icon="repeat-outline" text={formatRecurrence(workOrder.recurrence)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  detail: { flexShrink: 1, paddingRight: SPACING.sm },
  expandButton: { alignSelf: "flex-start", marginVertical: -SPACING.md },
});
