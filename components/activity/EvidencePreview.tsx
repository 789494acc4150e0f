import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MarkLayer } from "@/components/drawing/MarkLayer";
import { Icon, IconHolder, Touchable, useColors } from "@/components/ui";
import { RADII } from "@/constants/theme";
import { getPhotoSize } from "@/domain/drawing";
import { useMediaUri } from "@/hooks/useMediaUri";
import type { Evidence } from "@/services/api/types";
import { getImagePath } from "@/services/report/reportImages";

interface EvidencePreviewProps {
  evidence: Evidence;
  onPress: () => void;
}

export function EvidencePreview({ evidence, onPress }: EvidencePreviewProps): ReactElement {
  const colors = useColors();
  const { data: uri } = useMediaUri(getImagePath(evidence), "thumbnail");
  const { mediaType, marks } = evidence;

  return (
    <Touchable
      aria-label={`Open ${mediaType}`}
      onPress={onPress}
      style={[styles.preview, { backgroundColor: colors.border }]}
    >
      {uri && <Image recyclingKey={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
      {uri && marks.length > 0 && (
        <MarkLayer marks={marks} photoSize={getPhotoSize(evidence)} fit="cover" />
      )}
      {mediaType === "video" && <IconHolder icon="play" tone="neutral" isSolid size={32} />}
      {mediaType === "photo" && !uri && <Icon name="image-outline" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 64,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    overflow: "hidden",
  },
});
