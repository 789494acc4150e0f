import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Row, Text, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import { isStepLocked, type StepStatus } from "@/domain/stepStatus";

/** With more steps than this, gaps would take up the bar. */
const MAX_SEPARATED_STEP_COUNT = 20;

interface StepIntroductionProps {
  stepStatuses: readonly StepStatus[];
  stepIndex: number;
  instructions: string;
}

/** The step's position in the checklist, and its instructions. */
export function StepIntroduction({
  stepStatuses,
  stepIndex,
  instructions,
}: StepIntroductionProps): ReactElement {
  const colors = useColors();

  function getSegmentColor(status: StepStatus, index: number): string {
    if (index === stepIndex) return colors.primary;
    const isDone = status.isComplete && !isStepLocked(stepStatuses, index);
    return isDone ? colors.success : colors.borderStrong;
  }

  return (
    <>
      <Row aria-hidden gap={stepStatuses.length > MAX_SEPARATED_STEP_COUNT ? 0 : SPACING.xs}>
        {stepStatuses.map((status, index) => (
          <View
            key={status.stepId}
            style={[styles.segment, { backgroundColor: getSegmentColor(status, index) }]}
          />
        ))}
      </Row>
      {instructions.trim() !== "" && (
        <Row style={styles.instructions}>
          <Icon name="information-circle-outline" color="primaryText" />
          <Text variant="label" style={styles.text}>
            {instructions}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: RADII.full },
  instructions: { alignItems: "flex-start" },
  text: { flex: 1 },
});
