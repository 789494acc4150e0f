import type { ReactElement } from "react";

import { Row, StatTile } from "@/components/ui";
import { getFailedChecks } from "@/domain/checks";
import { countCompleteSteps } from "@/domain/stepStatus";
import type { Inspection } from "@/services/workOrders/inspection";

export function ResultTiles({ inspection }: { inspection: Inspection }): ReactElement {
  const { template, stepResults, stepStatuses, evidence } = inspection;
  const photoCount = evidence.filter((item) => item.mediaType === "photo").length;
  const failedCount = getFailedChecks(template.steps, stepResults).length;

  return (
    <Row>
      <StatTile
        value={`${countCompleteSteps(stepStatuses)}/${stepStatuses.length}`}
        label="Steps"
      />
      <StatTile value={String(photoCount)} label={photoCount === 1 ? "Photo" : "Photos"} />
      <StatTile
        value={String(failedCount)}
        label={failedCount === 1 ? "Failed check" : "Failed checks"}
        valueColor={failedCount > 0 ? "danger" : "text"}
      />
    </Row>
  );
}
