import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { listReportChanges } from "@/services/report/reportChanges";
import type { Inspection } from "@/services/workOrders/inspection";

/** Says why the server refused a close, and what differs from the report that it carried. */
export function WithdrawnCloseNotice({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement | null {
  const { withdrawnClose, template } = inspection;
  if (withdrawnClose === null) return null;

  const changes = listReportChanges(template.steps, withdrawnClose.content, inspection);
  const changeList = ["Changed since that report:", ...changes.map((change) => `• ${change}`)];
  const paragraphs = [
    withdrawnClose.reason,
    ...(changes.length > 0 ? [changeList.join("\n")] : []),
  ];

  return (
    <>
      <Notice tone="danger" title="Close this order again" message={paragraphs.join("\n\n")} />
      {withdrawnClose.wasPdfShared && (
        <Notice
          tone="primary"
          message="You shared the earlier PDF, and it is no longer valid. Send the new report after you close."
        />
      )}
    </>
  );
}

interface AssignmentNoticeProps {
  inspection: Inspection;
  uid: string;
  assigneeName: string | null | undefined;
}

/** Warns before the user works on an order that someone else has. */
export function AssignmentNotice({
  inspection: { workOrder, isRevoked },
  uid,
  assigneeName,
}: AssignmentNoticeProps): ReactElement | null {
  if (workOrder.status === "completed") return null;
  if (isRevoked) {
    return (
      <Notice
        tone="primary"
        icon="swap-horizontal-outline"
        title="This order was reassigned"
        message="What you recorded is still sent. The order then leaves this phone."
      />
    );
  }

  const isHeldByOther =
    workOrder.groupId !== null && workOrder.assigneeUid !== uid && workOrder.status !== "open";
  if (!isHeldByOther || !assigneeName) return null;
  return (
    <Notice
      icon="people-outline"
      message={`${assigneeName} holds this order. If you both edit a step, the later edit is kept.`}
    />
  );
}
