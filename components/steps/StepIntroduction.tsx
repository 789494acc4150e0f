import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, Row, Text, useAnnouncement, useColors } from "@/components/ui";
import { MAX_HEADER_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import type { TemplateStep } from "@/domain/checklist";
import { isStepLocked, type StepStatus } from "@/domain/stepStatus";

/** With more steps than this, gaps would take up the bar. */
const MAX_SEPARATED_STEP_COUNT = 20;

/** Approximate widths in the header, in points at the default font size. */
const BACK_BUTTON_WIDTH = 56;
const SYNC_CHIP_WIDTH = 104;
const TITLE_CHARACTER_WIDTH = 10;

/** The header has one line for the title. */
function useIsTitleTruncated(title: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const textWidth = (title.length * TITLE_CHARACTER_WIDTH + SYNC_CHIP_WIDTH) * scale;
  return BACK_BUTTON_WIDTH + textWidth > Math.min(width, SIZES.contentWidth);
}

interface StepIntroductionProps {
  stepStatuses: readonly StepStatus[];
  stepIndex: number;
  step: TemplateStep;
}

/** The step's position in the checklist, and its instructions. */
export function StepIntroduction({
  stepStatuses,
  stepIndex,
  step: { title, instructions },
}: StepIntroductionProps): ReactElement {
  const colors = useColors();
  const isTitleTruncated = useIsTitleTruncated(title);
  // One step replaces another with no screen transition, which a screen reader would not notice.
  useAnnouncement(`Step ${stepIndex + 1} of ${stepStatuses.length}, ${title}`);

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
      {isTitleTruncated && (
        <Text aria-hidden weight="semibold">
          {title}
        </Text>
      )}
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
