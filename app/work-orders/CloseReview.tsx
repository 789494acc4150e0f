import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RootCauseCard } from "@/components/diagnosis/RootCauseCard";
import { InspectionOutcome } from "@/components/report/InspectionOutcome";
import { ResultTiles } from "@/components/report/ResultTiles";
import { SignatureCard } from "@/components/signatures/SignatureCard";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Notice, ProgressBar, SectionTitle } from "@/components/ui";
import { WithdrawnCloseNotice } from "@/components/work-orders/WorkOrderNotices";
import { getAssetTitle } from "@/domain/asset";
import { SIGNER_ROLES } from "@/domain/drawing";
import { getFirstIncompleteStepIndex } from "@/domain/stepStatus";
import { formatWorkOrderNumber, getCloseBlocker } from "@/domain/workOrder";
import {
  useReportPhotoCheck,
  useWorkOrderRelations,
} from "@/hooks/inspection/useInspectionQueries";
import { useWorkOrderClose } from "@/hooks/inspection/useWorkOrderClose";
import { useIsRecentlyChanged } from "@/hooks/useIsRecentlyChanged";
import { useNow } from "@/hooks/useNow";
import type { Inspection } from "@/services/workOrders/inspection";
import { joinDetails } from "@/utils/formatText";

/** The Report screen of an order that is not closed yet. */
export function CloseReview({ inspection }: { inspection: Inspection }): ReactElement {
  const { workOrder, asset, stepStatuses, signatures } = inspection;
  const workOrderId = workOrder.id;
  const navigation = useNavigation();
  const relations = useWorkOrderRelations(workOrder);
  const photoCheck = useReportPhotoCheck(inspection);
  const nowMs = useNow();
  const closing = useWorkOrderClose(workOrderId);
  const isFocused = useIsFocused();
  // The button that leads here is where "Close order" appears, and a close cannot be undone.
  const isJustOpened = useIsRecentlyChanged(isFocused, false) && isFocused;

  const blocker = getCloseBlocker(stepStatuses, workOrder.rootCauseId);
  const openDiagnosis = (): void => navigation.navigate("Diagnosis", { workOrderId });

  function getHint(): string | null {
    if (closing.isPending) return "Building the report. Keep the app open.";
    if (blocker === "steps_incomplete") {
      return `Still needed: step ${getFirstIncompleteStepIndex(stepStatuses) + 1}`;
    }
    if (photoCheck.data) return "Still needed: every photo on this phone";
    if (blocker === "root_cause_missing") return "Still needed: a root cause";
    return closing.errorMessage ? null : "A closed order can no longer be changed.";
  }

  return (
    <SignedInScreen
      title="Close & report"
      subtitle={joinDetails(formatWorkOrderNumber(workOrder), getAssetTitle(asset))}
      footer={
        <ActionBar hint={getHint()}>
          {closing.isPending && (
            <ProgressBar percent={closing.percent} label="Building the report" />
          )}
          {closing.errorMessage !== null && (
            <Notice tone="danger" title="The order is not closed" message={closing.errorMessage} />
          )}
          <Button
            label="Close order"
            icon="checkmark-done"
            isDisabled={blocker === "steps_incomplete" || Boolean(photoCheck.data)}
            isBusy={isJustOpened && blocker === null}
            onPress={blocker === "root_cause_missing" ? openDiagnosis : closing.closeOrder}
          />
        </ActionBar>
      }
    >
      <WithdrawnCloseNotice inspection={inspection} />
      {photoCheck.data && (
        <Notice
          tone="primary"
          icon="images-outline"
          message={photoCheck.data}
          action={{ label: "Download again", onPress: photoCheck.refetch }}
        />
      )}
      <InspectionOutcome inspection={inspection} />
      <ResultTiles inspection={inspection} />
      {relations && (
        <RootCauseCard
          rootCause={relations.rootCause}
          notes={workOrder.diagnosisNotes}
          onPress={closing.isPending ? undefined : openDiagnosis}
        />
      )}
      {blocker === null && <SectionTitle>Sign-off</SectionTitle>}
      {blocker === null &&
        SIGNER_ROLES.map((role) => (
          <SignatureCard
            key={role}
            role={role}
            signature={signatures.find((signature) => signature.role === role)}
            nowMs={nowMs}
            onPress={
              closing.isPending
                ? undefined
                : () => navigation.navigate("Signature", { workOrderId, role })
            }
          />
        ))}
    </SignedInScreen>
  );
}
