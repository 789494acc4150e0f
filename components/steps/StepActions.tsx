import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ActionBar, Button, Row } from "@/components/ui";
import type { SlotEvidence, TemplateStep } from "@/domain/checklist";
import type { AutosavedForm } from "@/hooks/inspection/useAutosavedForm";
import { getDraftStatus } from "@/services/workOrders/stepState";

import { describeMissingInputs } from "./stepDescriptions";

interface StepActionsProps {
  onBack: () => unknown;
  onNext: () => unknown;
  nextLabel?: string;
  isNextDisabled?: boolean;
  hint: string | null;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function StepActions({
  onBack,
  onNext,
  nextLabel = "Next",
  isNextDisabled,
  hint,
  children,
}: StepActionsProps): ReactElement {
  return (
    <ActionBar hint={hint}>
      {children}
      <Row>
        <Button label="Back" variant="secondary" onPress={onBack} style={styles.back} />
        <Button
          label={nextLabel}
          isDisabled={isNextDisabled}
          onPress={onNext}
          style={styles.next}
        />
      </Row>
    </ActionBar>
  );
}

interface DraftStepActionsProps extends Omit<StepActionsProps, "hint"> {
  form: AutosavedForm;
  step: TemplateStep;
  evidence: readonly SlotEvidence[];
}

/** Follows the form and not the database, so Next is enabled by the keystroke that completes the step. */
export function DraftStepActions({
  form,
  step,
  evidence,
  isNextDisabled,
  ...actionProps
}: DraftStepActionsProps): ReactElement {
  const status = getDraftStatus(step, useWatch({ control: form.control }), evidence);
  return (
    <StepActions
      {...actionProps}
      hint={describeMissingInputs(status)}
      isNextDisabled={isNextDisabled || !status.isComplete}
    />
  );
}

const styles = StyleSheet.create({
  back: { flex: 1 },
  next: { flex: 2 },
});
