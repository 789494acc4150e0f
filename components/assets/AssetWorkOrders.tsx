import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  Button,
  ErrorState,
  FailedBadge,
  IconHolder,
  ListGroup,
  ListRow,
  SectionTitle,
  SkeletonList,
  StatusBadge,
  useColors,
} from "@/components/ui";
import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { RADII } from "@/constants/theme";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useAssetHistory } from "@/hooks/assets/useAssets";
import { useDownloadState } from "@/hooks/useDownloadState";
import { useNow } from "@/hooks/useNow";
import type { AssetWorkOrder } from "@/services/assets/assetHistory";
import { formatDate, formatDeadline } from "@/utils/formatDate";
import { joinDetails } from "@/utils/formatText";

interface ActiveWorkOrdersProps {
  items: readonly AssetWorkOrder[];
  onOpen: (workOrderId: string) => void;
  /** Absent unless the user can create orders. */
  onCreate?: () => void;
}

export function ActiveWorkOrders({
  items,
  onOpen,
  onCreate,
}: ActiveWorkOrdersProps): ReactElement | null {
  const nowMs = useNow();
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle>Active</SectionTitle>
      <ListGroup>
        {items.map(({ workOrder, checklistName }) => (
          <ListRow
            key={workOrder.id}
            title={checklistName ?? "Work order"}
            subtitle={joinDetails(
              formatWorkOrderNumber(workOrder),
              formatDeadline(workOrder.deadline, nowMs),
            )}
            trailing={
              workOrder.failed ? <FailedBadge /> : <StatusBadge status={workOrder.status} />
            }
            onPress={() => onOpen(workOrder.id)}
          />
        ))}
        {onCreate && <Button label="New order" icon="add" variant="text" onPress={onCreate} />}
      </ListGroup>
    </>
  );
}

interface AssetHistoryProps {
  assetId: string;
  onOpen: (workOrderId: string) => void;
}

export function AssetHistory({ assetId, onOpen }: AssetHistoryProps): ReactElement {
  const colors = useColors();
  const nowMs = useNow();
  const { isPartial } = useDownloadState();
  const { query, loadMore, totalCount } = useAssetHistory(assetId);

  function renderRow({ workOrder, rootCause, checklistName }: AssetWorkOrder): ReactElement {
    const dotColor = workOrder.failed ? colors.dangerSolid : colors.success;
    return (
      <ListRow
        key={workOrder.id}
        title={rootCause?.label ?? checklistName ?? "Work order"}
        subtitle={joinDetails(
          formatWorkOrderNumber(workOrder),
          rootCause && CAUSE_CATEGORY_APPEARANCE[rootCause.category].label,
          workOrder.failed && "failed",
        )}
        leading={<View style={[styles.dot, { backgroundColor: dotColor }]} />}
        trailing={formatDate(workOrder.closedAt ?? workOrder.updatedAt, nowMs)}
        onPress={() => onOpen(workOrder.id)}
      />
    );
  }

  if (query.isError) return <ErrorState title="The history didn’t load" onRetry={query.refetch} />;
  if (!query.data) return <SkeletonList count={1} />;
  return (
    <>
      <SectionTitle>History</SectionTitle>
      <ListGroup>
        {query.data.map(renderRow)}
        {(query.data.length === 0 || isPartial) && (
          <ListRow
            title={isPartial ? "History is still downloading" : "No past work orders"}
            subtitle="Closed orders and their causes go here."
            leading={<IconHolder icon="time-outline" tone="neutral" size={40} />}
          />
        )}
      </ListGroup>
      {query.data.length < totalCount && (
        <Button label="Show earlier orders" variant="text" onPress={loadMore} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADII.full },
});
