import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconHolder, Row, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { listFailureReasons } from "@/services/report/reportOutcome";
import type { Inspection } from "@/services/workOrders/inspection";

/** The outcome that the report will state. */
export function InspectionOutcome({ inspection }: { inspection: Inspection }): ReactElement {
  const reasons = listFailureReasons(inspection);
  const isFailed = reasons.length > 0;

  return (
    <Card variant="hero">
      <Row gap={SPACING.md}>
        <IconHolder
          icon={isFailed ? "warning" : "checkmark"}
          tone={isFailed ? "danger" : "success"}
          isSolid
        />
        <View style={styles.texts}>
          <Text variant="footnote" color="onHeroMuted">
            {inspection.template.name}
          </Text>
          <Text variant="heading" color="onHero">
            {isFailed ? "Failed" : "Passed"}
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
