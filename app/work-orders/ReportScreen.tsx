import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { useInspection } from "@/hooks/useInspection";

import { ClosedReport } from "./ClosedReport";
import { CloseReview } from "./CloseReview";

export function ReportScreen({ route }: RootScreenProps<"Report">): ReactElement {
  const query = useInspection(route.params.workOrderId);
  if (!query.data) return <InspectionFallback title="Close & report" query={query} />;

  const isCompleted = query.data.workOrder.status === "completed";
  const ReportView = isCompleted ? ClosedReport : CloseReview;
  return <ReportView inspection={query.data} />;
}
