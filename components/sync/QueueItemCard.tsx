import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconHolder, ProgressBar, Row, SyncBadge, Text, useColors } from "@/components/ui";
import { RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus } from "@/hooks/useSession";
import type { QueueItem, SyncState } from "@/services/database/queueItems";
import type { Labeled, SyncedItem } from "@/services/sync/queueQueries";
import { formatDuration, formatTime } from "@/utils/formatDate";
import { formatByteProgress, formatCount } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

import { getItemType } from "./describeQueueItem";

const COUNTDOWN_INTERVAL_MS = 1000;

interface QueueItemCardProps {
  item: Labeled<QueueItem | SyncedItem>;
  state: SyncState;
  detail: string;
  children?: ReactNode;
}

export function QueueItemCard({ item, state, detail, children }: QueueItemCardProps): ReactElement {
  const { label, icon } = getItemType(item);
  return (
    <Card testID="queue-item" style={styles.card}>
      <Row gap={10}>
        <IconHolder icon={icon} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {joinDetails(label, item.subject)}
          </Text>
          <Row isWrapping gap={SPACING.xs} style={styles.statusRow}>
            <Text variant="footnote" color="textMuted">
              {joinDetails(item.workOrderLabel, detail)}
            </Text>
            <SyncBadge state={state} />
          </Row>
        </View>
      </Row>
      {children}
    </Card>
  );
}

export function ItemError({
  tone = "danger",
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.error, { backgroundColor: colors[tint] }]}>
      <Text variant="footnote" color={foreground}>
        {children}
      </Text>
    </View>
  );
}

function RetryCountdown({ item }: { item: QueueItem }): ReactElement {
  const remainingMs = item.nextAttemptAt - useNow(COUNTDOWN_INTERVAL_MS);
  // Working without a signal is normal, and a reconnect does not wait for the delay.
  const isOffline = useSyncStatus((status) => status.isOffline);
  if (remainingMs < COUNTDOWN_INTERVAL_MS) {
    return <ItemError tone="neutral">{`${item.lastError} Trying again.`}</ItemError>;
  }

  const nextTry = `${item.lastError} Next try in ${formatDuration(remainingMs)}`;
  return isOffline ? (
    <ItemError tone="neutral">{`${nextTry}, or when the signal returns.`}</ItemError>
  ) : (
    <ItemError>{`${nextTry}.`}</ItemError>
  );
}

interface PendingItemCardProps {
  item: Labeled<QueueItem>;
  isBlocked: boolean;
}

export function PendingItemCard({ item, isBlocked }: PendingItemCardProps): ReactElement {
  const upload = useSyncStatus(({ upload }) => (upload?.itemId === item.id ? upload : null));

  if (upload) {
    const { sentBytes, totalBytes } = upload;
    return (
      <QueueItemCard item={item} state="syncing" detail={formatByteProgress(sentBytes, totalBytes)}>
        <ProgressBar label="Upload" color="info" percent={(100 * sentBytes) / (totalBytes || 1)} />
      </QueueItemCard>
    );
  }

  if (isBlocked) {
    return (
      <QueueItemCard item={item} state="local" detail="on hold">
        <Text variant="footnote" color="textMuted">
          Waits for an item that needs attention.
        </Text>
      </QueueItemCard>
    );
  }

  return (
    <QueueItemCard item={item} state={item.state} detail={formatCount(item.attempts, "attempt")}>
      {item.lastError !== null && item.state === "local" && <RetryCountdown item={item} />}
    </QueueItemCard>
  );
}

export function SyncedItemCard({ item }: { item: Labeled<SyncedItem> }): ReactElement {
  return <QueueItemCard item={item} state="synced" detail={formatTime(item.syncedAt)} />;
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  texts: { flex: 1, gap: 2 },
  statusRow: { justifyContent: "space-between" },
  error: { paddingHorizontal: 10, paddingVertical: SPACING.sm, borderRadius: RADII.small },
});
