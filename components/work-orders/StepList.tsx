import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  describeRemainingWork,
  formatFieldCounts,
  formatMediaCounts,
} from "@/components/steps/stepDescriptions";
import { IconHolder, ListGroup, ListRow, Text, useColors } from "@/components/ui";
import { RADII } from "@/constants/theme";
import type { TemplateStep } from "@/domain/checklist";
import { getFailedChecks } from "@/domain/checks";
import { getFirstIncompleteStepIndex } from "@/domain/stepStatus";
import type { Inspection } from "@/services/workOrders/inspection";
import { getStepValues } from "@/services/workOrders/stepState";
import { formatFailedCheckCount } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

export const STEP_MARKER_SIZE = 32;

function CurrentStepMarker({ stepNumber }: { stepNumber: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: colors.primary }]}>
      <Text allowFontScaling={false} variant="label" weight="bold" color="onPrimary">
        {stepNumber}
      </Text>
    </View>
  );
}

interface StepSummary {
  failure: string | null;
  counts: string[];
}

function summarizeStep(inspection: Inspection, step: TemplateStep): StepSummary {
  const mediaCounts = formatMediaCounts(
    inspection.evidence.filter((item) => item.stepId === step.id),
  );
  const failedCount = getFailedChecks([step], inspection.stepResults).length;
  if (failedCount > 0) return { failure: formatFailedCheckCount(failedCount), counts: mediaCounts };

  const values = getStepValues(inspection, step.id);
  const answeredFields = step.fields.filter((field) => values[field.id] !== undefined);
  return { failure: null, counts: [...formatFieldCounts(answeredFields), ...mediaCounts] };
}

function renderSummary({ failure, counts }: StepSummary): ReactNode {
  if (failure === null) return joinDetails(...counts) || "Done";
  return (
    <>
      <Text variant="footnote" weight="semibold" color="danger">
        {failure}
      </Text>
      {counts.map((count) => ` · ${count}`).join("")}
    </>
  );
}

interface StepListProps {
  inspection: Inspection;
  onOpenStep: (stepId: string) => void;
}

export function StepList({ inspection, onOpenStep }: StepListProps): ReactElement {
  const { template, stepStatuses } = inspection;
  const currentIndex = getFirstIncompleteStepIndex(stepStatuses);
  const currentStatus = stepStatuses[currentIndex];

  function renderRow(step: TemplateStep, stepIndex: number): ReactElement {
    const rowProps = { title: step.title, onPress: () => onOpenStep(step.id) };
    if (stepIndex < currentIndex) {
      const summary = summarizeStep(inspection, step);
      return (
        <ListRow
          key={step.id}
          {...rowProps}
          aria-label={`${step.title}, complete, ${joinDetails(summary.failure, ...summary.counts)}`}
          subtitle={renderSummary(summary)}
          leading={<IconHolder icon="checkmark" tone="success" isSolid size={STEP_MARKER_SIZE} />}
        />
      );
    }
    if (stepIndex === currentIndex && currentStatus) {
      return (
        <ListRow
          key={step.id}
          {...rowProps}
          subtitle={describeRemainingWork(currentStatus)}
          leading={<CurrentStepMarker stepNumber={stepIndex + 1} />}
          isHighlighted
        />
      );
    }
    // A later step that is already complete waits only for the current one.
    const isPreviousComplete = stepStatuses[stepIndex - 1]?.isComplete;
    return (
      <ListRow
        key={step.id}
        {...rowProps}
        subtitle={`Opens after step ${isPreviousComplete ? currentIndex + 1 : stepIndex}`}
        leading={<IconHolder icon="lock-closed" tone="neutral" size={STEP_MARKER_SIZE} />}
        isDisabled
      />
    );
  }

  return <ListGroup>{template.steps.map(renderRow)}</ListGroup>;
}

const styles = StyleSheet.create({
  marker: {
    width: STEP_MARKER_SIZE,
    height: STEP_MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
