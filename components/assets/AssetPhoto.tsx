import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import { useMediaUri } from "@/hooks/useMediaUri";

interface AssetPhotoProps {
  /** A photo that has been taken and not saved yet has a URI and no stored path. */
  source: { mediaPath: string } | { uri: string };
}

/** Shows the thumbnail until the original is on the phone. */
export function AssetPhoto({ source }: AssetPhotoProps): ReactElement {
  const colors = useColors();
  const mediaPath = "mediaPath" in source ? source.mediaPath : null;
  const original = useMediaUri(mediaPath, "original");
  const thumbnail = useMediaUri(mediaPath, "thumbnail");
  const uri = "uri" in source ? source.uri : (original.data ?? thumbnail.data);

  function renderContent(): ReactElement {
    if (uri) {
      return (
        <Image
          accessible
          accessibilityLabel="Asset photo"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (!original.isError) {
      return <ActivityIndicator aria-label="Loading photo" color={colors.textMuted} />;
    }
    return (
      <>
        <Icon name="cloud-offline-outline" size={28} color="textMuted" />
        <Text variant="footnote" color="textMuted" align="center">
          The photo loads once you are online.
        </Text>
      </>
    );
  }

  return <View style={[styles.frame, { backgroundColor: colors.border }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
});
