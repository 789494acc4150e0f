import type { ReactElement } from "react";

import { RootCauseCard } from "@/components/diagnosis/RootCauseCard";
import { WorkOrderMenu } from "@/components/dispatch/WorkOrderMenu";
import { ClosedHeadline } from "@/components/report/ClosedHeadline";
import { ReportFileCard } from "@/components/report/ReportFileCard";
import { ResultTiles } from "@/components/report/ResultTiles";
import { RevokeLinkButton } from "@/components/report/RevokeLinkButton";
import { SignatureCard } from "@/components/signatures/SignatureCard";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, useToast } from "@/components/ui";
import { canCreateShareToken, canManage, canReadShareToken } from "@/domain/permissions";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import {
  useDetailDownload,
  useReportByteSize,
  useWorkOrderRelations,
} from "@/hooks/inspection/useInspectionQueries";
import { useReportedCommand } from "@/hooks/inspection/useReportedCommand";
import { useNow } from "@/hooks/useNow";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import {
  getReportFileName,
  openReportPdf,
  revokeReportLink,
  shareReportLink,
  shareReportPdf,
} from "@/services/report/shareReport";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatDateTime } from "@/utils/formatDate";

/** The Report screen of a completed order. */
export function ClosedReport({ inspection }: { inspection: Inspection }): ReactElement {
  const { workOrder, isClosePending, hasResults, signatures } = inspection;
  const workspace = useWorkspace();
  const { userSession } = useSignedInState();
  const runCommand = useReportedCommand();
  const showToast = useToast();
  const relations = useWorkOrderRelations(workOrder);
  const { data: byteSize = null, refetch: reloadByteSize } = useReportByteSize(workOrder);
  const nowMs = useNow();
  useDetailDownload(inspection);

  const { actor } = workspace;
  const hasLink = workOrder.shareToken !== null;
  const canShareLink = hasLink || canCreateShareToken(actor, workOrder);

  async function runPdfCommand(command: typeof openReportPdf): Promise<void> {
    await runCommand(() => command(workspace, workOrder));
    await reloadByteSize();
  }

  async function revokeLink(): Promise<void> {
    const isRevoked = await runCommand(() => revokeReportLink(workspace, workOrder.id));
    if (isRevoked) showToast({ message: "The link is revoked." });
  }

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
            onPress={() => runCommand(() => shareReportLink(workspace, inspection))}
          />
          <Button
            label="Share PDF"
            icon="share-outline"
            variant="secondary"
            onPress={() => runPdfCommand(shareReportPdf)}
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
        byteSize={byteSize}
        syncState={isClosePending ? inspection.syncState : "synced"}
        onOpen={() => runPdfCommand(openReportPdf)}
      />
      {signatures.map((signature) => (
        <SignatureCard
          key={signature.role}
          role={signature.role}
          signature={signature}
          nowMs={nowMs}
        />
      ))}
      {hasLink && canManage(actor.role) && <RevokeLinkButton onRevoke={revokeLink} />}
    </SignedInScreen>
  );
}
