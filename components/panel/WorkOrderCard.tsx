import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AssetThumbnail } from "@/components/assets/AssetThumbnail";
import {
  Card,
  FailedBadge,
  Icon,
  PriorityBadge,
  ProgressBar,
  Row,
  StatusBadge,
  SyncBadge,
  Text,
} from "@/components/ui";
import type { IconName } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { getAssetTitle } from "@/domain/asset";
import { canManage, type Actor } from "@/domain/permissions";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import type { PanelItem } from "@/services/panel/panelQueries";
import { formatDate, formatDeadline, isOverdue } from "@/utils/formatDate";
import { joinDetails } from "@/utils/formatText";

const MISSING_ASSET = { kind: "equipment", photoPath: null } as const;

interface DetailProps {
  icon: IconName;
  text: string;
  isAlert?: boolean;
}

function Detail({ icon, text, isAlert = false }: DetailProps): ReactElement {
  const color = isAlert ? "danger" : "textMuted";
  return (
    <Row gap={SPACING.xs}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="footnote"
        weight={isAlert ? "semibold" : "regular"}
        color={color}
        numberOfLines={1}
        style={styles.shrink}
      >
        {text}
      </Text>
    </Row>
  );
}

function describeTiming({ closedAt, deadline }: LocalWorkOrder, nowMs: number): DetailProps {
  if (closedAt !== null) {
    return { icon: "calendar-clear-outline", text: formatDate(closedAt, nowMs) };
  }
  const text = formatDeadline(deadline, nowMs);
  return { icon: "time-outline", text, isAlert: isOverdue(deadline, nowMs) };
}

function describeAssignment({ assigneeName, groupName }: PanelItem): DetailProps {
  const isGroupOnly = assigneeName === null && groupName !== null;
  return {
    icon: isGroupOnly ? "people-outline" : "person-outline",
    text: joinDetails(assigneeName, groupName) || "Unassigned",
  };
}

interface WorkOrderCardProps {
  item: PanelItem;
  actor: Actor;
  nowMs: number;
  onOpen: (workOrderId: string) => void;
}

export const WorkOrderCard = memo(function WorkOrderCard({
  item,
  actor,
  nowMs,
  onOpen,
}: WorkOrderCardProps): ReactElement {
  const { workOrder, asset } = item;
  const isAssignmentShown = canManage(actor.role) || workOrder.assigneeUid !== actor.uid;

  return (
    <Card testID="work-order-card" onPress={() => onOpen(workOrder.id)}>
      <Row gap={10}>
        <AssetThumbnail asset={asset ?? MISSING_ASSET} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={2}>
            {asset ? getAssetTitle(asset) : "Asset not downloaded yet"}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {joinDetails(formatWorkOrderNumber(workOrder), item.checklistName)}
          </Text>
          {isAssignmentShown && <Detail {...describeAssignment(item)} />}
        </View>
      </Row>

      <Row isWrapping gap={6}>
        {workOrder.failed && <FailedBadge />}
        {!workOrder.failed && workOrder.status !== "open" && (
          <StatusBadge status={workOrder.status} />
        )}
        <PriorityBadge priority={workOrder.priority} />
        <View style={styles.timing}>
          <Detail {...describeTiming(workOrder, nowMs)} />
        </View>
      </Row>

      <Row>
        <ProgressBar
          label="Progress"
          percent={workOrder.progress}
          color={workOrder.status === "completed" ? "success" : "primary"}
          style={styles.fill}
        />
        <Text variant="footnote" weight="bold">{`${workOrder.progress}%`}</Text>
        <SyncBadge state={item.syncState} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  timing: { marginLeft: "auto" },
});
