import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Card,
  EmptyState,
  ErrorState,
  Icon,
  ProgressBar,
  Row,
  SkeletonList,
  Text,
} from "@/components/ui";
import type { DownloadState } from "@/hooks/useDownloadState";

interface FirstDownloadProps {
  download: DownloadState;
}

/** Stands in for a list whose records the first download has not delivered yet. */
export function DownloadPlaceholder({ download }: FirstDownloadProps): ReactElement {
  if (download.isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Connect to download your work"
        message="This phone needs a connection once. After that it works offline."
        action={{ label: "Try again", icon: "refresh", onPress: download.syncNow }}
      />
    );
  }
  if (download.errorMessage !== null) {
    return (
      <ErrorState
        title="The download stopped"
        message={download.errorMessage}
        onRetry={download.syncNow}
      />
    );
  }
  return <SkeletonList />;
}

function describeDownload({ isOffline, errorMessage, isActiveWorkLoaded }: DownloadState): string {
  if (isOffline || errorMessage !== null) return "Download paused. It resumes by itself.";
  return isActiveWorkLoaded ? "Downloading assets and history" : "Downloading active work";
}

export function DownloadProgress({ download }: FirstDownloadProps): ReactElement | null {
  if (download.percent === null) return null;
  return (
    <Card>
      <Row>
        <Icon name="cloud-download-outline" size={18} color="info" />
        <Text variant="footnote" weight="semibold" style={styles.label}>
          {describeDownload(download)}
        </Text>
        <Text variant="footnote" weight="bold">{`${download.percent}%`}</Text>
      </Row>
      <ProgressBar label="First download" percent={download.percent} color="info" />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
