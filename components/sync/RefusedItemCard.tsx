import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Row, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { isClosedElsewhere, type QueueItem } from "@/services/database/queueItems";
import { LOCAL_FILE_MISSING } from "@/services/sync/pushUploads";
import type { Labeled } from "@/services/sync/queueQueries";
import type { UnappliedValue } from "@/services/sync/unappliedValues";
import { formatCount } from "@/utils/formatNumber";

import { ItemError, QueueItemCard } from "./QueueItemCard";

export interface RefusalActions {
  onOpenWorkOrder: (workOrderId: string) => void;
  onEditAsset: (assetId: string) => void;
  onUseExistingAsset: (item: QueueItem) => Promise<void>;
  /** For items that the server holds, so it needs no confirmation. */
  onDismiss: (items: readonly QueueItem[]) => Promise<void>;
  onRequestDiscard: (item: QueueItem) => void;
}

interface RefusedItemCardProps extends RefusalActions {
  item: Labeled<QueueItem>;
  unappliedValues: readonly UnappliedValue[];
}

export function RefusedItemCard(props: RefusedItemCardProps): ReactElement {
  const { item } = props;
  return (
    <QueueItemCard item={item} state="local" detail={formatCount(item.attempts, "attempt")}>
      {isClosedElsewhere(item) ? <ClosedElsewhere {...props} /> : <CorrectableRefusal {...props} />}
    </QueueItemCard>
  );
}

function ClosedElsewhere({
  item,
  unappliedValues,
  onOpenWorkOrder,
  onDismiss,
}: RefusedItemCardProps): ReactElement {
  return (
    <>
      <ItemError>
        <Text variant="footnote" weight="bold" color="danger">
          Order closed elsewhere
        </Text>
        {
          "\nThis is not in the report. The server has kept it, and managers can see it on the order."
        }
      </ItemError>
      {unappliedValues.length > 0 && (
        <View style={styles.values}>
          {unappliedValues.map(({ label, value }, valueIndex) => (
            <Row key={valueIndex} isWrapping style={styles.valueRow}>
              <Text variant="footnote" color="textMuted" style={styles.valueText}>
                {label}
              </Text>
              <Text variant="footnote" weight="semibold" style={styles.valueText}>
                {value}
              </Text>
            </Row>
          ))}
        </View>
      )}
      <Row isWrapping>
        <OpenOrderButton woId={item.woId} onOpen={onOpenWorkOrder} />
        <Button
          label="Dismiss"
          variant="secondary"
          onPress={() => onDismiss([item])}
          style={styles.button}
        />
      </Row>
    </>
  );
}

function CorrectableRefusal({
  item,
  onOpenWorkOrder,
  onEditAsset,
  onUseExistingAsset,
  onRequestDiscard,
}: RefusedItemCardProps): ReactElement {
  const isDuplicate = item.action === "create" && item.existingAssetId !== null;
  const isFileMissing = item.errorCode === LOCAL_FILE_MISSING;

  return (
    <>
      <ItemError>{item.lastError}</ItemError>
      {isDuplicate && (
        <Button
          label="Use the existing asset"
          variant="secondary"
          icon="swap-horizontal"
          onPress={() => onUseExistingAsset(item)}
        />
      )}
      <Row isWrapping>
        <OpenOrderButton woId={item.woId} onOpen={onOpenWorkOrder} />
        {item.entity === "asset" && (
          <Button
            label="Correct this asset"
            variant="text"
            onPress={() => onEditAsset(item.entityId)}
            style={styles.button}
          />
        )}
        <Button
          label={isFileMissing ? "Remove and redo" : "Discard"}
          variant="dangerText"
          onPress={() => onRequestDiscard(item)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

interface OpenOrderButtonProps {
  woId: string | null;
  onOpen: (workOrderId: string) => void;
}

function OpenOrderButton({ woId, onOpen }: OpenOrderButtonProps): ReactElement | null {
  if (woId === null) return null;
  return (
    <Button label="Open order" variant="text" onPress={() => onOpen(woId)} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  valueRow: { justifyContent: "space-between" },
  valueText: { flexShrink: 1 },
  button: { flexGrow: 1, flexBasis: 120 },
});
