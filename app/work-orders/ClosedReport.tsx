import type { ReactElement } from "react";

import { RootCauseCard } from "@/components/diagnosis/RootCauseCard";
import { WorkOrderMenu } from "@/components/dispatch/WorkOrderMenu";
import { ClosedHeadline } from "@/components/report/ClosedHeadline";
import { ReportFileCard } from "@/components/report/ReportFileCard";
import { ResultTiles } from "@/components/report/ResultTiles";
import { RevokeLinkButton } from "@/components/report/RevokeLinkButton";
import { SignatureCard } from "@/components/signatures/SignatureCard";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button } from "@/components/ui";
import { canCreateShareToken, canManage, canReadShareToken } from "@/domain/permissions";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useDetailDownload, useWorkOrderRelations } from "@/hooks/inspection/useInspectionQueries";
import { useReportSharing } from "@/hooks/inspection/useReportSharing";
import { useNow } from "@/hooks/useNow";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { getReportFileName } from "@/services/report/shareReport";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatDateTime } from "@/utils/formatDate";

/** The Report screen of a completed order. */
export function ClosedReport({ inspection }: { inspection: Inspection }): ReactElement {
  const { workOrder, isClosePending, hasResults, signatures } = inspection;
  const { actor } = useWorkspace();
  const { userSession } = useSignedInState();
  const relations = useWorkOrderRelations(workOrder);
  const sharing = useReportSharing(inspection);
  const nowMs = useNow();
  useDetailDownload(inspection);

  const hasLink = workOrder.shareToken !== null;
  const canShareLink = hasLink || canCreateShareToken(actor, workOrder);

  function getLinkHint(): string | null {
    if (!canReadShareToken(actor, workOrder)) {
      return "Only a manager or this order’s technician can share its link.";
    }
    if (hasLink || !workOrder.shareRevoked) return null;
    const remedy = canShareLink ? "Sharing creates a new one." : "A manager can create a new one.";
    return `The link was revoked. ${remedy}`;
  }

  return (
    <SignedInScreen
      title={`Work order ${formatWorkOrderNumber(workOrder)}`}
      subtitle={`Closed ${formatDateTime(workOrder.closedAt ?? nowMs, nowMs)}`}
      right={<WorkOrderMenu inspection={inspection} />}
      onRefresh={() => userSession.syncNow()}
      footer={
        <ActionBar hint={getLinkHint()}>
          <Button
            label={isClosePending ? "Waiting for sync" : "Share link"}
            icon="link-outline"
            isDisabled={isClosePending || !canShareLink}
            onPress={sharing.shareLink}
          />
          <Button
            label="Share PDF"
            icon="share-outline"
            variant="secondary"
            onPress={sharing.sharePdf}
          />
        </ActionBar>
      }
    >
      <ClosedHeadline
        message={
          isClosePending ? "The report is ready on this phone." : "The report is ready to share."
        }
      />
      {hasResults && <ResultTiles inspection={inspection} />}
      {relations?.rootCause && <RootCauseCard rootCause={relations.rootCause} />}
      <ReportFileCard
        fileName={getReportFileName(workOrder)}
        byteSize={sharing.byteSize}
        syncState={isClosePending ? inspection.syncState : "synced"}
        onOpen={sharing.openPdf}
      />
      {signatures.map((signature) => (
        <SignatureCard
          key={signature.role}
          role={signature.role}
          signature={signature}
          nowMs={nowMs}
        />
      ))}
      {hasLink && canManage(actor.role) && <RevokeLinkButton onRevoke={sharing.revokeLink} />}
    </SignedInScreen>
  );
}
