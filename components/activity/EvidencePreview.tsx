import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EvidenceImage } from "@/components/evidence/EvidenceImage";
import { IconHolder, Touchable, useColors } from "@/components/ui";
import { RADII } from "@/constants/theme";
import type { Evidence } from "@/services/api/types";

interface EvidencePreviewProps {
  evidence: Evidence;
  onPress: () => void;
}

export function EvidencePreview({ evidence, onPress }: EvidencePreviewProps): ReactElement {
  const colors = useColors();
  const { mediaType } = evidence;

  return (
    <Touchable
      aria-label={`Open ${mediaType}`}
      onPress={onPress}
      style={[styles.preview, { backgroundColor: colors.border }]}
    >
      <EvidenceImage evidence={evidence} />
      {mediaType === "video" && (
        <View style={styles.playIcon}>
          <IconHolder icon="play" tone="neutral" isSolid size={32} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  playIcon: { position: "absolute" },
  preview: {
    width: 64,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    overflow: "hidden",
  },
});
