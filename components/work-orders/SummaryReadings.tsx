import type { ReactElement } from "react";

import { ListGroup, ListRow, Notice, SectionTitle, SkeletonList, Text } from "@/components/ui";
import { isWithinRange } from "@/domain/fieldValidation";
import { useDetailDownload } from "@/hooks/inspection/useInspectionQueries";
import { getErrorMessage } from "@/services/userError";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatMeasurement } from "@/utils/formatNumber";

/** Stands in for the results of a completed order: it downloads them, or shows the summary. */
export function SummaryReadings({ inspection }: { inspection: Inspection }): ReactElement {
  const download = useDetailDownload(inspection);
  const { readings } = inspection.workOrder;
  if (!download.isError) return <SkeletonList count={3} />;

  return (
    <>
      <Notice
        icon="cloud-offline-outline"
        title="Only the summary is on this phone"
        message={`${getErrorMessage(download.error)} Connect to see every answer and photo.`}
        action={{ label: "Try again", onPress: download.refetch }}
      />
      {readings.length > 0 && (
        <>
          <SectionTitle>Readings</SectionTitle>
          <ListGroup>
            {readings.map(({ label, value, unit, passMin, passMax }, index) => {
              const isPassing = isWithinRange(value, passMin, passMax);
              return (
                <ListRow
                  key={index}
                  title={label}
                  subtitle={isPassing ? undefined : "Out of tolerance"}
                  trailing={
                    <Text weight="semibold" color={isPassing ? "text" : "danger"}>
                      {formatMeasurement(value, unit)}
                    </Text>
                  }
                />
              );
            })}
          </ListGroup>
        </>
      )}
    </>
  );
}
