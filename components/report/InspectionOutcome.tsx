import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconHolder, Row, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { listFailureReasons } from "@/services/report/reportOutcome";
import type { Inspection } from "@/services/workOrders/inspection";

const OUTCOMES = {
  failed: { label: "Failed", icon: "warning", tone: "danger" },
  passed: { label: "Passed", icon: "checkmark", tone: "success" },
  unfinished: { label: "Not finished", icon: "ellipsis-horizontal", tone: "primary" },
} as const;

/** The outcome that the report will state. */
export function InspectionOutcome({ inspection }: { inspection: Inspection }): ReactElement {
  const reasons = listFailureReasons(inspection);
  const isFailed = reasons.length > 0;
  const isFinished = inspection.stepStatuses.every((status) => status.isComplete);
  const outcomeWithoutFailure = isFinished ? OUTCOMES.passed : OUTCOMES.unfinished;
  const { label, icon, tone } = isFailed ? OUTCOMES.failed : outcomeWithoutFailure;

  return (
    <Card variant="hero">
      <Row gap={SPACING.md}>
        <IconHolder icon={icon} tone={tone} isSolid />
        <View style={styles.texts}>
          <Text variant="footnote" color="onHeroMuted">
            {inspection.template.name}
          </Text>
          <Text variant="heading" color="onHero">
            {label}
          </Text>
        </View>
      </Row>
      {isFailed && (
        <Text variant="label" color="onHero">
          {reasons.join("\n")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
