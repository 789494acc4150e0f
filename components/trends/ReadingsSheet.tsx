import { Fragment, type ReactElement } from "react";

import { BottomSheet, Divider, ListRow } from "@/components/ui";
import type { Trend } from "@/services/insights/trends";
import { formatDate } from "@/utils/formatDate";
import { formatMeasurement } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

interface ReadingsSheetProps {
  trend: Trend;
  nowMs: number;
  onOpenWorkOrder: (workOrderId: string) => void;
  onClose: () => void;
}

/** The points of a chart as rows, the latest first. Each leads to the order that measured it. */
export function ReadingsSheet({
  trend,
  nowMs,
  onOpenWorkOrder,
  onClose,
}: ReadingsSheetProps): ReactElement {
  function openWorkOrder(woId: string): void {
    onClose();
    onOpenWorkOrder(woId);
  }

  return (
    <BottomSheet isVisible layout="rows" title={trend.label} onClose={onClose}>
      {[...trend.points].reverse().map(({ woId, value, closedAt, isOutOfTolerance }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            title={formatMeasurement(value, trend.unit)}
            titleColor={isOutOfTolerance ? "danger" : "text"}
            subtitle={joinDetails(
              formatDate(closedAt, nowMs),
              isOutOfTolerance && "out of tolerance",
            )}
            onPress={() => openWorkOrder(woId)}
          />
        </Fragment>
      ))}
    </BottomSheet>
  );
}
