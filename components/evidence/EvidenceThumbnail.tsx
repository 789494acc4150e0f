import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, IconHolder, Row, Text, Touchable, useColors } from "@/components/ui";
import { SYNC_STATE_APPEARANCE } from "@/constants/labels";
import { RADII, SPACING } from "@/constants/theme";
import { formatClipDuration } from "@/domain/displayText";
import type { Evidence } from "@/services/api/types";
import type { SyncState } from "@/services/database/queueItems";
import { MEDIA_TYPE_LABELS } from "@/utils/formatInspection";

import { EvidenceImage } from "./EvidenceImage";

export const THUMBNAIL_HEIGHT = 68;

interface EvidenceThumbnailProps {
  evidence: Evidence;
  /** Counts from 1 within the slot. */
  position: number;
  syncState: SyncState;
  onPress: () => void;
}

export function EvidenceThumbnail({
  evidence,
  position,
  syncState,
  onPress,
}: EvidenceThumbnailProps): ReactElement {
  const colors = useColors();
  const { label, icon, tone } = SYNC_STATE_APPEARANCE[syncState];
  const { mediaType, durationMs } = evidence;

  return (
    <Touchable
      aria-label={`${MEDIA_TYPE_LABELS[mediaType]} ${position}, ${label}`}
      onPress={onPress}
      style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
    >
      <EvidenceImage evidence={evidence} />
      {mediaType === "video" && (
        <Row gap={2} style={[styles.duration, { backgroundColor: colors.mediaScrim }]}>
          <Icon name="play" size={10} color="onSolid" />
          <Text variant="caption" weight="semibold" color="onSolid" allowFontScaling={false}>
            {durationMs === null ? "Play" : formatClipDuration(durationMs)}
          </Text>
        </Row>
      )}
      <View style={styles.syncState}>
        <IconHolder icon={icon} tone={tone} size={22} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 78,
    height: THUMBNAIL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    overflow: "hidden",
  },
  duration: {
    position: "absolute",
    left: SPACING.xs,
    top: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
  },
  syncState: { position: "absolute", right: 3, bottom: 3 },
});
