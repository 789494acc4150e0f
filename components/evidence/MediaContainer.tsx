import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { ErrorState, useColors } from "@/components/ui";
import { useMediaUri } from "@/hooks/useMediaUri";
import type { Evidence } from "@/services/api/types";
import { getErrorMessage } from "@/services/userError";

interface MediaContainerProps {
  evidence: Evidence;
  renderMedia: (uri: string) => ReactNode;
}

/** A black area for a photo or a video, which is downloaded first if it is not on the phone. */
export function MediaContainer({ evidence, renderMedia }: MediaContainerProps): ReactElement {
  const colors = useColors();
  const query = useMediaUri(evidence.remotePath, "original");

  if (query.isError) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState
          title={`This ${evidence.mediaType} is not on this phone`}
          message={`${getErrorMessage(query.error)} Connect to download it.`}
          onRetry={query.refetch}
        />
      </ScrollView>
    );
  }
  return (
    <View style={[styles.container, { backgroundColor: colors.media }]}>
      {query.data ? (
        renderMedia(query.data)
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.onSolid} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
  container: { flex: 1, justifyContent: "center" },
});
