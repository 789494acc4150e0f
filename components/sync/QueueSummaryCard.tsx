import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Icon, ProgressBar, Row, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import type { QueueSummary } from "@/hooks/useQueueSummary";
import type { OrganizationSyncState } from "@/services/database/syncStates";
import { formatTimeOrDate } from "@/utils/formatDate";
import { capitalizeFirstLetter, joinDetails } from "@/utils/formatText";

import { describeBacklog, describeSyncStatus } from "./describeSyncStatus";

interface QueueSummaryCardProps {
  summary: QueueSummary;
  syncState: OrganizationSyncState;
  onRetry: () => Promise<void>;
}

export function QueueSummaryCard({
  summary,
  syncState: { lastSyncedAt, downloadPercent },
  onRetry,
}: QueueSummaryCardProps): ReactElement {
  const nowMs = useNow();
  const hasItems = summary.pendingCount > 0;
  const lastSync =
    lastSyncedAt === null
      ? "not synced yet"
      : `last synced ${formatTimeOrDate(lastSyncedAt, nowMs)}`;

  return (
    <Card variant="hero">
      <Row>
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="heading" color="onHero">
            {describeBacklog(summary) ?? "Nothing to send"}
          </Text>
          <Text variant="footnote" color="onHeroMuted">
            {capitalizeFirstLetter(joinDetails(hasItems && "Safe on this phone", lastSync))}
          </Text>
        </View>
        <Icon name={describeSyncStatus(summary).icon} size={32} color="primary" />
      </Row>
      {downloadPercent !== null && (
        <>
          <Text variant="footnote" color="onHeroMuted">
            {`Downloading assets and history · ${downloadPercent}%`}
          </Text>
          <ProgressBar label="Download" percent={downloadPercent} trackColor="heroTrack" />
        </>
      )}
      <Button label={hasItems ? "Retry now" : "Sync now"} icon="refresh" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
