import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconHolder, Row, Text, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import type { ActivityEntry } from "@/services/activity/activityEntry";

import { formatEntryTime, KIND_APPEARANCE, UNAPPLIED_APPEARANCE } from "./activityLabels";
import { EvidencePreview } from "./EvidencePreview";
import { OutcomeLabel } from "./OutcomeLabel";
import { ValueChangeRow } from "./ValueChangeRow";

const MARKER_SIZE = 30;
const MARKER_OFFSET = 10;

interface TimelineEntryProps {
  entry: ActivityEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  nowMs: number;
  onOpenEvidence: () => void;
}

export function TimelineEntry({
  entry,
  isFirstOfDay,
  isLastOfDay,
  nowMs,
  onOpenEvidence,
}: TimelineEntryProps): ReactElement {
  const colors = useColors();
  const { outcome, evidence, changes } = entry;
  const { icon, tone } = KIND_APPEARANCE[entry.kind];
  const line = { backgroundColor: colors.borderStrong };

  return (
    <View testID="activity-entry" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.lineAbove, !isFirstOfDay && line]} />
        <View style={[styles.marker, { borderColor: colors.surface }]}>
          <IconHolder
            icon={icon}
            size={MARKER_SIZE}
            tone={outcome === "applied" ? tone : UNAPPLIED_APPEARANCE[outcome].tone}
            isSolid={outcome !== "applied" || entry.kind === "close"}
          />
        </View>
        <View style={[styles.lineBelow, !isLastOfDay && line]} />
      </View>

      <Card style={styles.card}>
        <Row style={styles.heading}>
          <View accessible style={styles.sentence}>
            <Text variant="label">
              <Text variant="label" weight="semibold">
                {entry.actorName}
              </Text>
              {` ${entry.action}`}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatEntryTime(entry, nowMs)}
            </Text>
          </View>
          {evidence && <EvidencePreview evidence={evidence} onPress={onOpenEvidence} />}
        </Row>
        <OutcomeLabel outcome={outcome} />
        {changes.length > 0 && (
          <View style={[styles.changes, { borderColor: colors.border }]}>
            {changes.map((change, index) => (
              <ValueChangeRow key={index} change={change} />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: SPACING.sm },
  rail: { alignItems: "center" },
  marker: { borderWidth: 2, borderRadius: RADII.full },
  lineAbove: { width: 2, height: MARKER_OFFSET },
  lineBelow: { width: 2, flex: 1 },
  card: { flex: 1, marginBottom: SPACING.sm },
  heading: { alignItems: "flex-start" },
  sentence: { flex: 1, gap: 2 },
  changes: { gap: SPACING.sm, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
