import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row, SyncBadge, Text } from "@/components/ui";
import { MAX_HEADER_FONT_SCALE, SPACING } from "@/constants/theme";
import type { Evidence } from "@/services/api/types";
import type { SyncState } from "@/services/database/queueItems";
import { formatDateTime } from "@/utils/formatDate";
import { formatCoordinates } from "@/utils/formatInspection";
import { capitalizeFirstLetter, joinDetails } from "@/utils/formatText";

interface EvidenceCaptionProps {
  evidence: Evidence;
  hint: string;
  syncState: SyncState;
  nowMs: number;
}

/** It does not scroll, so its text grows only as much as the header's. */
export function EvidenceCaption({
  evidence,
  hint,
  syncState,
  nowMs,
}: EvidenceCaptionProps): ReactElement {
  const time = capitalizeFirstLetter(formatDateTime(evidence.capturedAt, nowMs));
  return (
    <View style={styles.caption}>
      <Row isWrapping style={styles.row}>
        <Text
          variant="label"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
        <SyncBadge state={syncState} />
      </Row>
      <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {joinDetails(time, formatCoordinates(evidence))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingVertical: SPACING.xs },
  row: { rowGap: 2 },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
