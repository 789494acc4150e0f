import { useQuery } from "@tanstack/react-query";

import { useToast } from "@/components/ui";
import { useWorkspace } from "@/hooks/useSession";
import {
  findReportByteSize,
  openReportPdf,
  revokeReportLink,
  shareReportLink,
  shareReportPdf,
} from "@/services/report/shareReport";
import type { Inspection } from "@/services/workOrders/inspection";

import { useReportedCommand } from "./useReportedCommand";

interface ReportSharing {
  /** Null while the PDF is not on the phone. */
  byteSize: number | null;
  openPdf(): Promise<void>;
  sharePdf(): Promise<void>;
  shareLink(): Promise<unknown>;
  revokeLink(): Promise<void>;
}

/** The commands on a closed order's report. Each shows its failure in a toast. */
export function useReportSharing(inspection: Inspection): ReportSharing {
  const { workOrder } = inspection;
  const { reportPath } = workOrder;
  const workspace = useWorkspace();
  const runCommand = useReportedCommand();
  const showToast = useToast();
  const { data: byteSize = null, refetch: reloadByteSize } = useQuery({
    queryKey: ["reportByteSize", workspace.uid, reportPath],
    queryFn: () => (reportPath === null ? null : findReportByteSize(workspace, reportPath)),
  });

  async function runPdfCommand(command: typeof openReportPdf): Promise<void> {
    await runCommand(() => command(workspace, workOrder));
    // The command downloads a PDF that is not on the phone.
    await reloadByteSize();
  }

  return {
    byteSize,
    openPdf: () => runPdfCommand(openReportPdf),
    sharePdf: () => runPdfCommand(shareReportPdf),
    shareLink: () => runCommand(() => shareReportLink(workspace, inspection)),
    async revokeLink() {
      const isRevoked = await runCommand(() => revokeReportLink(workspace, workOrder.id));
      if (isRevoked) showToast({ message: "The link is revoked." });
    },
  };
}
