import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, Row, Text, useColors } from "@/components/ui";
import { RADII, SPACING, TONES } from "@/constants/theme";
import type { ActivityEntry } from "@/services/activity/activityEntry";

import { UNAPPLIED_APPEARANCE } from "./activityLabels";

/** Says why a change was not applied. It renders nothing for one that was. */
export function OutcomeLabel({ outcome }: Pick<ActivityEntry, "outcome">): ReactElement | null {
  const colors = useColors();
  if (outcome === "applied") return null;

  const { label, tone } = UNAPPLIED_APPEARANCE[outcome];
  const { foreground, tint } = TONES[tone];
  return (
    <Row gap={6} style={[styles.label, { backgroundColor: colors[tint] }]}>
      <Icon name="ban-outline" size={16} color={foreground} />
      <Text variant="footnote" weight="semibold" color={foreground} style={styles.text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.sm, paddingVertical: 6, borderRadius: RADII.small },
  text: { flex: 1 },
});
