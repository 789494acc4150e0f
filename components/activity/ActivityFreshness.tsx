import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, Notice, Row, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { formatDateTime } from "@/utils/formatDate";

interface ActivityFreshnessProps {
  downloadedAt: string;
  /** The latest download failed. */
  isOutdated: boolean;
  hasUnsentChanges: boolean;
  nowMs: number;
  onRetry: () => Promise<unknown>;
}

/** Says how old the timeline is, and what it cannot show yet. */
export function ActivityFreshness({
  downloadedAt,
  isOutdated,
  hasUnsentChanges,
  nowMs,
  onRetry,
}: ActivityFreshnessProps): ReactElement {
  const asOf = `As of ${formatDateTime(downloadedAt, nowMs)}`;
  return (
    <>
      {isOutdated ? (
        <Notice
          tone="primary"
          icon="cloud-offline-outline"
          title={asOf}
          message="Anything newer couldn’t be downloaded."
          action={{ label: "Try again", onPress: onRetry }}
        />
      ) : (
        <Row gap={6} style={styles.status}>
          <Icon name="cloud-done-outline" size={16} color="textMuted" />
          <Text variant="footnote" color="textMuted" style={styles.text}>
            {asOf}
          </Text>
        </Row>
      )}
      {hasUnsentChanges && (
        <Notice
          icon="phone-portrait-outline"
          message="Changes saved on this phone appear here once they sync."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
