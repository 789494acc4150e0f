import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ErrorState, useColors } from "@/components/ui";
import { useMediaUri } from "@/hooks/useMediaUri";
import type { Evidence } from "@/services/api/types";
import { getErrorMessage } from "@/services/userError";

interface MediaStageProps {
  evidence: Evidence;
  renderMedia: (uri: string) => ReactNode;
}

/** A black area for a photo or a video, which is downloaded first if it is not on the phone. */
export function MediaStage({ evidence, renderMedia }: MediaStageProps): ReactElement {
  const colors = useColors();
  const query = useMediaUri(evidence.remotePath, "original");

  if (query.isError) {
    return (
      <ErrorState
        title={`This ${evidence.mediaType} is not on this phone`}
        message={`${getErrorMessage(query.error)} Connect to download it.`}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <View style={[styles.stage, { backgroundColor: colors.media }]}>
      {query.data ? (
        renderMedia(query.data)
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.onSolid} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center" },
});
